import { Camera, type CameraStop } from "@rnmapbox/maps";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import type { EdgeInsets } from "react-native-safe-area-context";

import type { Coordinates } from "@/model/geo";
import type { MapCamera } from "@/model/map";
import { convertToMapUnits, projectFromMap, projectToMap } from "@/model/map-projection";
import { convertToPosition } from "@/platform/native/map/geojson";

const ANIMATION_DURATION_MS = 600;

type CameraControllerProps = { camera: MapCamera; contentInsets: EdgeInsets };

/** Returns the view's centre that puts `target` in the middle of the area inside `insets`. */
function calculateViewCenter(target: Coordinates, zoom: number, insets: EdgeInsets): Coordinates {
  const { mapX, mapY } = projectToMap(target);
  return projectFromMap({
    mapX: mapX + convertToMapUnits((insets.right - insets.left) / 2, zoom),
    mapY: mapY + convertToMapUnits((insets.bottom - insets.top) / 2, zoom),
  });
}

function createCameraStop(camera: MapCamera, insets: EdgeInsets): CameraStop {
  if ("center" in camera) {
    // Mapbox would keep the `padding` of this stop and add it to that of every later `bounds`.
    const center = calculateViewCenter(camera.center, camera.zoom, insets);
    return { centerCoordinate: convertToPosition(center), zoomLevel: camera.zoom };
  }
  const { south, west, north, east } = camera.bounds;
  return {
    bounds: { ne: [east, north], sw: [west, south] },
    padding: {
      paddingTop: insets.top,
      paddingRight: insets.right,
      paddingBottom: insets.bottom,
      paddingLeft: insets.left,
    },
  };
}

/**
 * Moves the camera by command. As props, an equal target would not bring the map back after a
 * pan, and a change of `contentInsets` alone would undo the pan.
 */
export function CameraController({ camera, contentInsets }: CameraControllerProps): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const appliedCameraRef = useRef(camera);
  const [initialStop] = useState(() => createCameraStop(camera, contentInsets));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (camera === appliedCameraRef.current) return;
    appliedCameraRef.current = camera;
    cameraRef.current?.setCamera({
      ...createCameraStop(camera, contentInsets),
      animationMode: "easeTo",
      animationDuration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
    });
  }, [camera, contentInsets, isMotionReduced]);

  return <Camera ref={cameraRef} defaultSettings={initialStop} />;
}
