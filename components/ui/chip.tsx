import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View, type PressableProps } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

type ChipLabelProps = {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
};

/** The look of a `Chip` without its press handling, for a static value or a menu's trigger. */
export function ChipLabel({
  label,
  icon,
  trailingIcon,
  isSelected = false,
}: ChipLabelProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? "accent" : "text";
  return (
    <View style={styles.target}>
      <View
        style={[styles.pill, { backgroundColor: isSelected ? colors.accentTint : colors.card }]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant={isSelected ? "label" : "body"} color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </View>
  );
}

type ChipProps = ChipLabelProps & {
  role?: Extract<PressableProps["role"], "button" | "checkbox" | "radio">;
  accessibilityLabel?: string;
  onPress(): void;
};

export function Chip({
  role = "button",
  accessibilityLabel,
  onPress,
  ...labelProps
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? labelProps.label}
      aria-checked={role === "button" ? undefined : Boolean(labelProps.isSelected)}
      onPress={() => onPress()}
      style={styles.touchable}
    >
      <ChipLabel {...labelProps} />
    </Touchable>
  );
}

/** Lays chips out in lines that wrap. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

/** Lays chips out in one line, which scrolls from edge to edge of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { alignItems: "center", gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  group: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  touchable: { maxWidth: "100%" },
  target: { maxWidth: "100%", minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
