import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import {
  MINCHO_FONT_FAMILY,
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** For Japanese shrine names and large figures. */
  isMincho?: boolean;
};

export function AppText({
  variant = "body",
  color = "text",
  isMincho = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      // Both avoid a last line of one word or kana. "balanced" also narrows a running paragraph.
      lineBreakStrategyIOS="standard"
      textBreakStrategy={variant === "body" ? "highQuality" : "balanced"}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isMincho && styles.mincho, style]}
    />
  );
}

const styles = StyleSheet.create({
  // The font ships in one weight; asking for another makes Android use the system font.
  mincho: { fontFamily: MINCHO_FONT_FAMILY, fontWeight: "normal" },
});
