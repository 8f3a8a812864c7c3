import { useState } from "react";

import { useMapProblem, type MapProblem } from "@/hooks/map/use-map-problem";
import { useMarkerSelection, type MarkerSelection } from "@/hooks/map/use-marker-selection";
import { useViewport } from "@/hooks/map/use-viewport";
import { useLanguage } from "@/hooks/use-language";
import { calculateEnclosingBounds, type Coordinates } from "@/model/geo";
import type { MapCamera } from "@/model/map";
import type { ShrineSummary } from "@/model/shrine";
import { arrangeShrineMarkers, snapRouteToMarkers } from "@/model/shrine-markers";
import type { MapViewProps } from "@/platform/views";

const MIN_MARGIN_METRES = 500;

type ShrinesMapState = {
  mapProps: Pick<
    MapViewProps,
    "camera" | "markers" | "route" | "onViewportChange" | "onLoadStateChange"
  >;
  problem: MapProblem | null;
  dismissProblem(): void;
  selection: MarkerSelection;
};

/** The state of a map that opens on all of `shrines`. */
export function useShrinesMap(shrines: ShrineSummary[], route?: Coordinates[]): ShrinesMapState {
  const language = useLanguage();
  const [viewport, setViewport] = useViewport();
  const { problem, setLoadState, dismissProblem } = useMapProblem();
  const [camera, setCamera] = useState<MapCamera>(() => ({
    bounds: calculateEnclosingBounds(shrines, MIN_MARGIN_METRES),
  }));
  const selection = useMarkerSelection(viewport, setCamera);
  const markers = viewport ? arrangeShrineMarkers(shrines, viewport, language) : [];
  return {
    mapProps: {
      camera,
      markers,
      route: route && viewport ? snapRouteToMarkers(route, markers, viewport.zoom) : route,
      onViewportChange: setViewport,
      onLoadStateChange: setLoadState,
    },
    problem,
    dismissProblem,
    selection,
  };
}
