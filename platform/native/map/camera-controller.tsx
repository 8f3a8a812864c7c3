import { Camera, type CameraStop } from "@rnmapbox/maps";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import type { EdgeInsets } from "react-native-safe-area-context";

import type { MapCamera } from "@/model/map";
import { convertToPosition } from "@/platform/native/map/geojson";

const ANIMATION_DURATION_MS = 600;

type CameraControllerProps = { camera: MapCamera; contentInsets: EdgeInsets };

function createCameraStop(camera: MapCamera, insets: EdgeInsets): CameraStop {
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  if ("center" in camera) {
    return { centerCoordinate: convertToPosition(camera.center), zoomLevel: camera.zoom, padding };
  }
  const { south, west, north, east } = camera.bounds;
  return { bounds: { ne: [east, north], sw: [west, south] }, padding };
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
