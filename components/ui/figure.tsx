import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { SPACING, type ColorName } from "@/constants/theme";

type FigureProps = { value: number; suffix?: string; caption?: string; color?: ColorName };

/** A large number with the words that explain it. */
export function Figure({ value, suffix, caption, color }: FigureProps): ReactElement {
  return (
    <View accessible>
      <View style={styles.line}>
        <AppText variant="figure" color={color} isMincho maxFontSizeMultiplier={1.3}>
          {value.toLocaleString("en")}
        </AppText>
        {suffix && (
          <AppText color="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </View>
      {caption && <AppText color="textSecondary">{caption}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
  suffix: { flexShrink: 1 },
});
