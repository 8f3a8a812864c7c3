import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FloatingSurface } from "@/components/ui/floating-surface";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, RADIUS, type ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

type IconCircleProps = {
  icon: IconName;
  color?: ColorName;
  /** Set over a map or photo. */
  isFloating?: boolean;
};

/** The look of an `IconButton` without its press handling, for the trigger of a menu. */
export function IconCircle({ icon, color, isFloating = false }: IconCircleProps): ReactElement {
  const colors = useColors();
  const glyph = <Icon name={icon} size={24} color={color} />;
  if (isFloating) return <FloatingSurface style={styles.circle}>{glyph}</FloatingSurface>;
  return <View style={[styles.circle, { backgroundColor: colors.card }]}>{glyph}</View>;
}

type IconButtonProps = IconCircleProps & { label: string; onPress(): void };

export function IconButton({ label, onPress, ...circleProps }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      <IconCircle {...circleProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
