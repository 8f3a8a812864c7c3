import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppMap } from "@/components/ui/app-map";
import { Badge } from "@/components/ui/badge";
import { SPACING } from "@/constants/theme";
import { useMapProblem } from "@/hooks/map/use-map-problem";
import { createShrineMarker, STREET_ZOOM } from "@/model/map";
import type { ShrineSummary } from "@/model/shrine";

type ShrineMapProps = { shrine: ShrineSummary; height: number; topInset?: number };

/** The small, fixed map of one shrine. */
export function ShrineMap({ shrine, height, topInset = 0 }: ShrineMapProps): ReactElement {
  const { t } = useTranslation();
  const { problem, setLoadState } = useMapProblem();
  const { lat, lng } = shrine;
  return (
    <View style={{ height }}>
      <AppMap
        isInteractive={false}
        camera={{ center: { lat, lng }, zoom: STREET_ZOOM }}
        markers={[createShrineMarker(shrine, "")]}
        contentInsets={{ top: topInset, right: 0, bottom: 0, left: 0 }}
        onLoadStateChange={setLoadState}
      />
      {problem && (
        <View style={styles.notice}>
          <Badge tone="neutral" icon="cloud-off-outline" label={t(`map.${problem}.title`)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.xxl,
    alignItems: "center",
  },
});
