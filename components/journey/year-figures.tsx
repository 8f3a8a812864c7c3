import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/theme";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { formatEraYears } from "@/model/japanese-era";
import type { YearSummary } from "@/model/journey";

/** The least window width, at the default text size, that fits the totals side by side. */
const MIN_ONE_LINE_WIDTH = 375;

type YearFiguresProps = { summary: YearSummary; accessory?: ReactNode };

/** The year, in both calendars, over its four totals. */
export function YearFigures({ summary, accessory }: YearFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const fitsOneLine = width / fontScale >= MIN_ONE_LINE_WIDTH;
  const { year, visitCount, newShrineCount, newPrefectureCodes, goshuinCount } = summary;
  const totals = [
    { value: visitCount, caption: t("year.visits", { count: visitCount }) },
    { value: newShrineCount, caption: t("year.newShrines", { count: newShrineCount }) },
    {
      value: newPrefectureCodes.length,
      caption: t("year.newPrefectures", { count: newPrefectureCodes.length }),
    },
    { value: goshuinCount, caption: t("year.goshuin") },
  ];
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.names}>
          <AppText variant="largeTitle" color="accent" isMincho maxFontSizeMultiplier={1.5}>
            {year}
          </AppText>
          <AppText color="textSecondary" isMincho>
            {formatEraYears(year)}
          </AppText>
        </View>
        {accessory}
      </View>
      <View style={styles.totals}>
        {totals.map(({ value, caption }) => (
          <View
            key={caption}
            accessible
            style={isTextLarge ? styles.fullWidth : !fitsOneLine && styles.halfWidth}
          >
            <AppText variant="title" isMincho>
              {value.toLocaleString("en")}
            </AppText>
            <AppText variant="caption" color="textSecondary" style={styles.caption}>
              {caption}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center" },
  names: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  totals: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  caption: { flexShrink: 1 },
  halfWidth: { width: "47%" },
  // The caption leads, because Japanese cannot read a figure and its caption as one phrase.
  fullWidth: {
    width: "100%",
    flexDirection: "row-reverse",
    justifyContent: "space-between",
    alignItems: "baseline",
    columnGap: SPACING.md,
  },
});
