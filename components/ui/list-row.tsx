import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useIsTextLarge } from "@/hooks/use-is-text-large";

type ListRowProps = {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  /** Replaces the chevron that a pressable row shows. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
};

/** A row of a `CardGroup`. */
export function ListRow({
  label,
  description,
  value,
  icon,
  accessory,
  isDestructive = false,
  isDisabled = false,
  onPress,
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {icon && !isTextLarge && (
        <Icon name={icon} size={24} color={isDestructive ? "error" : "accent"} />
      )}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <AppText variant="row" color={isDestructive ? "error" : "text"} style={styles.shrinkable}>
            {label}
          </AppText>
          {value && (
            <AppText color="textSecondary" style={styles.shrinkable}>
              {value}
            </AppText>
          )}
        </View>
        {description && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {accessory ?? (onPress && <Icon name="chevron-right" color="textSecondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  labelLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  shrinkable: { flexShrink: 1 },
});
