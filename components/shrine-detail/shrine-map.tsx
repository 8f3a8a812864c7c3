import type { ReactElement } from "react";
import { View } from "react-native";

import { MapProblemBadge } from "@/components/map/map-problem-badge";
import { AppMap } from "@/components/ui/app-map";
import { useMapProblem } from "@/hooks/map/use-map-problem";
import { createShrineMarker, STREET_ZOOM } from "@/model/map";
import type { ShrineSummary } from "@/model/shrine";

type ShrineMapProps = { shrine: ShrineSummary; height: number; topInset?: number };

/** The small, fixed map of one shrine. */
export function ShrineMap({ shrine, height, topInset = 0 }: ShrineMapProps): ReactElement {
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
      {problem && <MapProblemBadge problem={problem} />}
    </View>
  );
}
