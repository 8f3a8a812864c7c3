import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

import { useUserLocation, type UserLocation } from "@/hooks/location/use-user-location";
import { useMapCamera } from "@/hooks/map/use-map-camera";
import { useMapMarkers } from "@/hooks/map/use-map-markers";
import { useMapProblem, type MapProblem } from "@/hooks/map/use-map-problem";
import { useViewport } from "@/hooks/map/use-viewport";
import { createMarkerCamera, type MapCamera, type MapMarker, type MapViewport } from "@/model/map";
import type { VisitedFilter } from "@/model/shrine";
import type { MapLoadState } from "@/platform/views";

export type MapScreenState = {
  camera: MapCamera;
  viewport: MapViewport | null;
  markers: MapMarker[];
  hasMarkerError: boolean;
  mapProblem: MapProblem | null;
  visitedFilter: VisitedFilter;
  selectedShrineId: string | undefined;
  location: UserLocation;
  /** True from a press of "Near me" until its notice is dismissed. */
  isLocationNoticeVisible: boolean;
  setViewport(viewport: MapViewport): void;
  setLoadState(state: MapLoadState): void;
  setVisitedFilter(filter: VisitedFilter): void;
  reloadMarkers(): void;
  pressMarker(marker: MapMarker): void;
  clearSelection(): void;
  showNearby(): void;
  showJapan(): void;
  dismissLocationNotice(): void;
};

export function useMapScreen(): MapScreenState {
  const isFocused = useIsFocused();
  const location = useUserLocation({ isTracking: isFocused });
  const { camera, setCamera, showJapan, showNearby } = useMapCamera(location);
  const [viewport, setViewport] = useViewport();
  const [visitedFilter, setVisitedFilter] = useState<VisitedFilter>("all");
  const [selectedShrineId, setSelectedShrineId] = useState<string>();
  const [isLocationNoticeVisible, setIsLocationNoticeVisible] = useState(false);
  const { markers, isError, reload } = useMapMarkers(viewport, visitedFilter);
  const { problem, setLoadState } = useMapProblem();

  // Android's Back closes the pin card before it leaves the app.
  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused || selectedShrineId === undefined) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setSelectedShrineId(undefined);
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, selectedShrineId]);

  return {
    camera,
    viewport,
    markers,
    hasMarkerError: isError,
    mapProblem: problem,
    visitedFilter,
    selectedShrineId,
    location,
    isLocationNoticeVisible,
    setViewport,
    setLoadState,
    reloadMarkers: reload,
    setVisitedFilter(filter) {
      setVisitedFilter(filter);
      setSelectedShrineId(undefined);
    },
    pressMarker(marker) {
      setSelectedShrineId(marker.kind === "shrine" ? marker.id : undefined);
      const nextCamera = viewport && createMarkerCamera(marker, viewport);
      if (nextCamera) setCamera(nextCamera);
    },
    clearSelection: () => setSelectedShrineId(undefined),
    showNearby() {
      setIsLocationNoticeVisible(true);
      showNearby();
    },
    showJapan() {
      setIsLocationNoticeVisible(false);
      showJapan();
    },
    dismissLocationNotice: () => setIsLocationNoticeVisible(false),
  };
}
