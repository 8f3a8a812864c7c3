import { throttle } from "es-toolkit";
import { useEffect, useState } from "react";

import type { MapViewport } from "@/model/map";

const VIEWPORT_INTERVAL_MS = 200;

/** Holds a map's viewport, updated a few times a second although the map reports every frame. */
export function useViewport(): [MapViewport | null, (viewport: MapViewport) => void] {
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [setViewportThrottled] = useState(() =>
    throttle((nextViewport: MapViewport) => setViewport(nextViewport), VIEWPORT_INTERVAL_MS),
  );
  useEffect(() => setViewportThrottled.cancel, [setViewportThrottled]);
  return [viewport, setViewportThrottled];
}
