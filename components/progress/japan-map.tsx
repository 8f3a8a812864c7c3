import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { ClipPath, Defs, G, Path, Rect } from "react-native-svg";

import { AppText } from "@/components/ui/app-text";
import {
  OKINAWA_CODE,
  PREFECTURE_OUTLINES,
  type PrefectureOutline,
} from "@/constants/prefecture-outlines";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import type { PrefectureVisitCounts } from "@/model/progress";

/** The main islands, in the outlines' own coordinates. */
const VIEW_BOX = { x: 92, y: -2, width: 348, height: 392 };

/** Okinawa's islands in the same coordinates, and the move that brings them into the view box. */
const INSET = { x: -6, y: 450, width: 104, height: 72 };
const INSET_TRANSFORM = "translate(338 -135)";

/** In ascending order. */
const SHADES = [
  { minShrineCount: 1, opacity: 0.4 },
  { minShrineCount: 3, opacity: 0.7 },
  { minShrineCount: 10, opacity: 1 },
];

/** Explains the shades of `JapanMap`. Screen readers skip it, as they cannot read the shades. */
export function JapanMapLegend(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      {SHADES.map(({ minShrineCount, opacity }) => (
        <View key={minShrineCount} style={styles.legendItem}>
          <View style={[styles.swatch, { backgroundColor: colors.accent, opacity }]} />
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {t("progress.legend", { minimum: minShrineCount })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

type JapanMapProps = { visitCounts: PrefectureVisitCounts[] };

/** Japan with each prefecture shaded by the number of shrines visited there. */
export function JapanMap({ visitCounts }: JapanMapProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  function renderPrefecture({ code, path }: PrefectureOutline): ReactElement {
    const shrineCount = visitCounts.find((row) => row.prefectureCode === code)?.shrineCount ?? 0;
    const shade = SHADES.filter(({ minShrineCount }) => shrineCount >= minShrineCount).at(-1);
    const color = shade ? colors.accent : colors.separator;
    return (
      <Path
        key={code}
        d={path}
        fill={color}
        opacity={shade?.opacity ?? 1}
        // Okinawa's islands are so small that they need an outline of their own colour to show.
        stroke={code === OKINAWA_CODE ? color : colors.card}
        strokeWidth={code === OKINAWA_CODE ? 2 : 0.6}
        strokeLinejoin="round"
      />
    );
  }

  const { x, y, width, height } = VIEW_BOX;
  return (
    <View accessible role="img" aria-label={t("progress.map")} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        <Defs>
          <ClipPath id="inset">
            <Rect {...INSET} />
          </ClipPath>
        </Defs>
        {PREFECTURE_OUTLINES.filter(({ code }) => code !== OKINAWA_CODE).map(renderPrefecture)}
        <G transform={INSET_TRANSFORM}>
          <Rect {...INSET} rx={10} fill="none" stroke={colors.separator} />
          <G clipPath="url(#inset)">
            {PREFECTURE_OUTLINES.filter(({ code }) => code === OKINAWA_CODE).map(renderPrefecture)}
          </G>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", aspectRatio: VIEW_BOX.width / VIEW_BOX.height },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: SPACING.sm,
  },
  legendItem: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  swatch: { width: SPACING.md, height: SPACING.md, borderRadius: RADIUS.pill },
});
