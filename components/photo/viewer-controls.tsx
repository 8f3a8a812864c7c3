import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { MIN_TOUCH_SIZE, PHOTO_COLORS, SCREEN_MARGIN, SPACING } from "@/constants/theme";
import type { PhotoViewerActions, ViewerPosition } from "@/hooks/photo/use-photo-viewer";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useGoBack } from "@/hooks/use-go-back";
import { useLanguage } from "@/hooks/use-language";
import { formatCalendarDate } from "@/model/calendar-date";

const MAX_TEXT_SCALE = 1.4;

type ViewerControlsProps = { position: ViewerPosition; actions: PhotoViewerActions };

export function ViewerControls({ position, actions }: ViewerControlsProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const language = useLanguage();
  const goBack = useGoBack();
  const { photo, photos, index } = position;
  const counts = { number: index + 1, total: photos.length };
  useAnnouncement(t("photo.position", counts));

  return (
    <>
      <View style={[styles.bar, styles.top, { paddingTop: insets.top + SPACING.sm }]}>
        <IconButton icon="close" label={t("common.close")} onPress={goBack} />
        <AppText
          role="heading"
          variant="headline"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.text, styles.counter]}
        >
          {t("photo.viewer.counter", counts)}
        </AppText>
        <View style={styles.shareSlot}>
          {photo.hasLocalFile && (
            <IconButton
              icon="export-variant"
              label={t("common.share")}
              onPress={() => actions.sharePhoto(photo)}
            />
          )}
        </View>
      </View>
      <View style={[styles.bar, styles.bottom, { paddingBottom: insets.bottom + SPACING.sm }]}>
        <AppText variant="label" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.text}>
          {formatCalendarDate(photo.visitDate, "medium", language)}
        </AppText>
        <Chip
          role="checkbox"
          label={t("tag.goshuin")}
          icon={photo.isGoshuin ? "check" : "plus"}
          isSelected={photo.isGoshuin}
          onPress={() => actions.toggleGoshuin(photo)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: PHOTO_COLORS.scrim,
  },
  top: { top: 0, paddingBottom: SPACING.sm },
  bottom: { bottom: 0, flexWrap: "wrap", paddingTop: SPACING.sm },
  text: { color: PHOTO_COLORS.foreground },
  counter: { fontVariant: ["tabular-nums"] },
  shareSlot: { width: MIN_TOUCH_SIZE },
});
