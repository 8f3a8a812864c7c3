import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { ClipPath, Defs, G, Path, Rect } from "react-native-svg";

import {
  OKINAWA_CODE,
  PREFECTURE_OUTLINES,
  type PrefectureOutline,
} from "@/constants/prefecture-outlines";
import { useColors } from "@/hooks/use-theme";
import type { PrefectureVisitCounts } from "@/model/progress";

/** The main islands, in the outlines' own coordinates. */
const VIEW_BOX = { x: 92, y: -2, width: 348, height: 392 };

/** Okinawa's islands in the same coordinates, and the move that brings them into the view box. */
const INSET = { x: -6, y: 450, width: 104, height: 72 };
const INSET_TRANSFORM = "translate(338 -135)";

function calculateShadeOpacity(shrineCount: number): number {
  if (shrineCount >= 10) return 1;
  return shrineCount >= 3 ? 0.7 : 0.4;
}

type JapanMapProps = { visitCounts: PrefectureVisitCounts[] };

/** Japan with each prefecture shaded by the number of shrines visited there. */
export function JapanMap({ visitCounts }: JapanMapProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  function renderPrefecture({ code, path }: PrefectureOutline): ReactElement {
    const shrineCount = visitCounts.find((row) => row.prefectureCode === code)?.shrineCount;
    const color = shrineCount ? colors.accent : colors.separator;
    return (
      <Path
        key={code}
        d={path}
        fill={color}
        opacity={shrineCount ? calculateShadeOpacity(shrineCount) : 1}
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
});
