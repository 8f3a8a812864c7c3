import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { IconButton, IconCircle } from "@/components/ui/icon-button";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import type { ShrineActions } from "@/hooks/shrine/use-shrine-actions";
import { useShrineLabels } from "@/hooks/shrine/use-shrine-labels";
import { useGoBack } from "@/hooks/use-go-back";
import { useColors } from "@/hooks/use-theme";
import type { ShrineDetail } from "@/model/shrine";
import { useServices } from "@/platform/services-context";

type ShrineTopBarProps = {
  shrine: ShrineDetail;
  actions: ShrineActions;
  /** The buttons float over the cover; past it the bar is solid and names the shrine. */
  isOverCover: boolean;
};

export function ShrineTopBar({ shrine, actions, isOverCover }: ShrineTopBarProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { Menu } = useServices().views;
  const labels = useShrineLabels(shrine);

  function editShrine(): void {
    router.navigate({ pathname: "/custom-shrine-editor", params: { shrineId: shrine.id } });
  }

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top + SPACING.sm },
        isOverCover ? styles.transparent : { backgroundColor: colors.background },
      ]}
    >
      <IconButton
        isFloating={isOverCover}
        icon="chevron-left"
        label={t("common.back")}
        onPress={goBack}
      />
      <View style={styles.title}>
        {!isOverCover && (
          <AppText
            variant="headline"
            isMincho={labels.isTitleJapanese}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {labels.title}
          </AppText>
        )}
      </View>
      {shrine.origin !== "unlisted" && (
        <IconButton
          isFloating={isOverCover}
          icon={shrine.isSaved ? "bookmark" : "bookmark-outline"}
          color={shrine.isSaved ? "saved" : "text"}
          label={t(shrine.isSaved ? "detail.unsave" : "detail.save")}
          onPress={actions.toggleSaved}
        />
      )}
      {shrine.origin === "custom" ? (
        <Menu
          accessibilityLabel={t("common.more")}
          items={[
            { id: "edit", label: t("common.edit"), onSelect: editShrine },
            { id: "share", label: t("common.share"), onSelect: actions.shareShrine },
            {
              id: "delete",
              label: t("common.delete"),
              isDestructive: true,
              onSelect: actions.deleteShrine,
            },
          ]}
        >
          <IconCircle isFloating={isOverCover} icon="dots-horizontal" />
        </Menu>
      ) : (
        <IconButton
          isFloating={isOverCover}
          icon="export-variant"
          label={t("common.share")}
          onPress={actions.shareShrine}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
  // A drag that starts between the buttons scrolls the page underneath.
  transparent: { pointerEvents: "box-none" },
  title: { flex: 1, pointerEvents: "none" },
});
