import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

type BadgeProps = { label: string; icon?: IconName; tone?: "accent" | "neutral" };

export function Badge({ label, icon, tone = "accent" }: BadgeProps): ReactElement {
  const colors = useColors();
  const color = tone === "accent" ? "accent" : "textSecondary";
  const backgroundColor = tone === "accent" ? colors.accentTint : colors.fill;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
