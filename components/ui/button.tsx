import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING, type ColorName } from "@/constants/theme";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { useColors } from "@/hooks/use-theme";

const VARIANT_COLORS = {
  primary: { background: "accent", foreground: "onAccent" },
  secondary: { background: "card", foreground: "accent" },
  tinted: { background: "accentTint", foreground: "accent" },
  destructive: { background: "card", foreground: "error" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type ButtonProps = {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  /** The size for headers, where the label also stops growing with the system's text size. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

export function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const colors = useColors();
  // An icon would be stranded at the edge beside a label that wraps.
  const hasRoomForIcon = !useIsTextLarge();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isCompact && styles.regular,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && hasRoomForIcon && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant={isCompact ? "label" : "headline"}
        color={foreground}
        maxFontSizeMultiplier={isCompact ? 1.4 : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  regular: { minHeight: 52, paddingHorizontal: SPACING.xl },
  label: { flexShrink: 1, textAlign: "center" },
});
