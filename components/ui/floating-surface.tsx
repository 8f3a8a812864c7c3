import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { useColors } from "@/hooks/use-theme";

type FloatingSurfaceProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** The background of a control over a map or photo: glass where iOS has it, otherwise a card. */
export function FloatingSurface({ style, children }: FloatingSurfaceProps): ReactElement {
  const colors = useColors();
  if (isLiquidGlassAvailable()) return <GlassView style={style}>{children}</GlassView>;
  // The ring marks the edge on a dark map, where the shadow does not show.
  const boxShadow = `0 0 0 1px ${colors.separator}, 0 2px 12px ${colors.shadow}`;
  return <View style={[{ backgroundColor: colors.card, boxShadow }, style]}>{children}</View>;
}
