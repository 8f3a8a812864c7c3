import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ShrinesMap, type ShrinesMapProps } from "@/components/map/shrines-map";
import { AppMap } from "@/components/ui/app-map";
import { Badge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/icon-button";
import { QueryView } from "@/components/ui/query-view";
import { RADIUS, SPACING } from "@/constants/theme";
import { useVisitedShrines } from "@/hooks/journal/use-journeys";
import { useShrinesMap } from "@/hooks/map/use-shrines-map";
import { useColors } from "@/hooks/use-theme";
import type { DateRange } from "@/model/date-range";

const MAP_HEIGHT = 260;

/** Padding for the pins and labels at the edge of the camera's bounds. */
const CARD_INSETS = { top: 32, right: 64, bottom: 44, left: 64 };

type RangeMapProps = { range: DateRange; hasRoute: boolean };

/** The interactive map of the shrines visited in `range`. It fills the rest of a screen. */
export function RangeMap({ range, hasRoute }: RangeMapProps): ReactElement {
  const query = useVisitedShrines(range, hasRoute);
  return <QueryView query={query}>{(data) => <ShrinesMap {...data} />}</QueryView>;
}

function FixedMap({ shrines, route }: ShrinesMapProps): ReactElement {
  const { t } = useTranslation();
  const { mapProps, problem } = useShrinesMap(shrines, route);
  return (
    <>
      <View style={styles.map}>
        <AppMap {...mapProps} isInteractive={false} contentInsets={CARD_INSETS} />
      </View>
      {problem && (
        <View style={styles.notice}>
          <Badge tone="neutral" icon="cloud-off-outline" label={t(`map.${problem}.title`)} />
        </View>
      )}
    </>
  );
}

type RangeMapCardProps = RangeMapProps & { onExpand(): void };

/** The small form of `RangeMap`. It is fixed, so that a drag on it scrolls the page. */
export function RangeMapCard({ range, hasRoute, onExpand }: RangeMapCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const query = useVisitedShrines(range, hasRoute);
  return (
    <View style={[styles.card, { backgroundColor: colors.fill, borderColor: colors.separator }]}>
      <QueryView query={query}>
        {/* The key frames the map again when a shrine is added or removed. */}
        {(data) => <FixedMap key={data.shrines.length} {...data} />}
      </QueryView>
      <View style={styles.expandButton}>
        <IconButton
          isFloating
          icon="arrow-expand"
          label={t("journey.openMap")}
          onPress={onExpand}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MAP_HEIGHT,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  expandButton: { position: "absolute", top: SPACING.sm, right: SPACING.sm },
  map: { height: MAP_HEIGHT },
  notice: { alignItems: "center", padding: SPACING.sm },
});
