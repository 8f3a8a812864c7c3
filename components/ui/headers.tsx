import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useGoBack } from "@/hooks/use-go-back";

const MAX_TITLE_SCALE = 1.3;
const ACTIONS_WIDTH = 72;

type HeaderProps = {
  title: string;
  /** The buttons at the right. */
  children?: ReactNode;
};

/** The large title of a tab. */
export function TabHeader({ title, children }: HeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      <AppText
        role="heading"
        variant="largeTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.largeTitle}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

type StackHeaderProps = Partial<HeaderProps> & {
  /** Shows a close button in place of the back button. */
  isModal?: boolean;
  /** Replaces going back, for a step that is not a route. */
  onClose?(): void;
};

/** The header of a pushed or modal screen. */
export function StackHeader({
  title,
  isModal = false,
  onClose,
  children,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  // Equal sides keep the title centred; without actions they leave it more room.
  const sideWidth = { minWidth: children ? ACTIONS_WIDTH : MIN_TOUCH_SIZE };
  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      <View style={[styles.side, sideWidth]}>
        <IconButton
          icon={isModal ? "close" : "chevron-left"}
          label={t(isModal ? "common.close" : "common.back")}
          onPress={onClose ?? goBack}
        />
      </View>
      <AppText
        role={title ? "heading" : undefined}
        variant="headline"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, sideWidth, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE + SPACING.sm + SPACING.md,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  largeTitle: { flex: 1 },
  title: { flex: 1, textAlign: "center" },
  side: { flexDirection: "row", gap: SPACING.sm },
  actions: { justifyContent: "flex-end" },
});
