import { useIsFocused } from "expo-router";
import { useState } from "react";

import { useUserLocation, type UserLocation } from "@/hooks/location/use-user-location";
import { useMapCamera } from "@/hooks/map/use-map-camera";
import { useMapMarkers } from "@/hooks/map/use-map-markers";
import { useMapProblem, type MapProblem } from "@/hooks/map/use-map-problem";
import { useMarkerSelection, type MarkerSelection } from "@/hooks/map/use-marker-selection";
import { useViewport } from "@/hooks/map/use-viewport";
import type { MapCamera, MapMarker, MapViewport } from "@/model/map";
import type { VisitedFilter } from "@/model/shrine";
import type { MapLoadState } from "@/platform/views";

export type MapScreenState = MarkerSelection & {
  camera: MapCamera;
  viewport: MapViewport | null;
  markers: MapMarker[];
  hasMarkerError: boolean;
  mapProblem: MapProblem | null;
  visitedFilter: VisitedFilter;
  location: UserLocation;
  /** True from a press of "Near me" until its notice is dismissed. */
  isLocationNoticeVisible: boolean;
  setViewport(viewport: MapViewport): void;
  setLoadState(state: MapLoadState): void;
  setVisitedFilter(filter: VisitedFilter): void;
  reloadMarkers(): void;
  showNearby(): void;
  showJapan(): void;
  dismissLocationNotice(): void;
  dismissMapProblem(): void;
};

export function useMapScreen(): MapScreenState {
  const isFocused = useIsFocused();
  const location = useUserLocation({ isTracking: isFocused });
  const { camera, setCamera, showJapan, showNearby } = useMapCamera(location);
  const [viewport, setViewport] = useViewport();
  const [visitedFilter, setVisitedFilter] = useState<VisitedFilter>("all");
  const selection = useMarkerSelection(viewport, setCamera);
  const [isLocationNoticeVisible, setIsLocationNoticeVisible] = useState(false);
  const { markers, isError, reload } = useMapMarkers(viewport, visitedFilter);
  const { problem, setLoadState, dismissProblem } = useMapProblem();

  return {
    ...selection,
    camera,
    viewport,
    markers,
    hasMarkerError: isError,
    mapProblem: problem,
    visitedFilter,
    location,
    isLocationNoticeVisible,
    setViewport,
    setLoadState,
    reloadMarkers: reload,
    setVisitedFilter(filter) {
      setVisitedFilter(filter);
      selection.clearSelection();
    },
    showNearby() {
      setIsLocationNoticeVisible(true);
      showNearby();
    },
    showJapan() {
      setIsLocationNoticeVisible(false);
      showJapan();
    },
    dismissLocationNotice: () => setIsLocationNoticeVisible(false),
    dismissMapProblem: dismissProblem,
  };
}
