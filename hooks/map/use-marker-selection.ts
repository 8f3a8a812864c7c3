import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

import { createMarkerCamera, type MapCamera, type MapMarker, type MapViewport } from "@/model/map";

export type MarkerSelection = {
  selectedShrineId: string | undefined;
  /** Selects a pin, or zooms in on a cluster. */
  pressMarker(marker: MapMarker): void;
  clearSelection(): void;
};

export function useMarkerSelection(
  viewport: MapViewport | null,
  setCamera: (camera: MapCamera) => void,
): MarkerSelection {
  const isFocused = useIsFocused();
  const [selectedShrineId, setSelectedShrineId] = useState<string>();

  // Android's Back closes the pin card before it leaves the screen.
  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused || selectedShrineId === undefined) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setSelectedShrineId(undefined);
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, selectedShrineId]);

  return {
    selectedShrineId,
    pressMarker(marker) {
      setSelectedShrineId(marker.kind === "shrine" ? marker.id : undefined);
      const nextCamera = viewport && createMarkerCamera(marker, viewport);
      if (nextCamera) setCamera(nextCamera);
    },
    clearSelection: () => setSelectedShrineId(undefined),
  };
}
