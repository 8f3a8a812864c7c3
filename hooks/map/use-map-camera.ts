import { useState } from "react";

import type { UserLocation } from "@/hooks/location/use-user-location";
import {
  calculateDistance,
  calculateRadiusBounds,
  isNearJapan,
  MAIN_ISLANDS_BOUNDS,
  type Coordinates,
} from "@/model/geo";
import type { MapCamera } from "@/model/map";

const NEAR_ME_RADIUS_METRES = 5000;

/** A new fix this close to the last known one is not worth moving the map a second time. */
const MIN_RECENTER_METRES = 300;

type MapCameraState = {
  camera: MapCamera;
  setCamera(camera: MapCamera): void;
  showJapan(): void;
  showNearby(): void;
};

function createNearbyCamera(position: Coordinates): MapCamera {
  return { bounds: calculateRadiusBounds(position, NEAR_ME_RADIUS_METRES) };
}

/** Starts on Japan, and moves to the user's first known position if that is in Japan. */
export function useMapCamera({ position, requestLocation }: UserLocation): MapCameraState {
  const [camera, setCamera] = useState<MapCamera>({ bounds: MAIN_ISLANDS_BOUNDS });
  const [hasSeenPosition, setHasSeenPosition] = useState(false);

  if (position && !hasSeenPosition) {
    setHasSeenPosition(true);
    if (isNearJapan(position)) setCamera(createNearbyCamera(position));
  }

  function showNearby(): void {
    let center: Coordinates | null = null;
    requestLocation((newPosition) => {
      if (center && calculateDistance(center, newPosition) < MIN_RECENTER_METRES) return;
      center = newPosition;
      setCamera(createNearbyCamera(newPosition));
    });
  }

  return {
    camera,
    setCamera,
    showJapan: () => setCamera({ bounds: MAIN_ISLANDS_BOUNDS }),
    showNearby,
  };
}
