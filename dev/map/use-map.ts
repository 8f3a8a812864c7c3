import { Map as MapLibreMap, setWorkerUrl, type MapMouseEvent } from "maplibre-gl";
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from "react";

import type { MapViewport } from "@/model/map";
import type { MapViewProps } from "@/platform/views";

import { createMapStyle, drawGridTile } from "./map-style";

setWorkerUrl("/maplibre/maplibre-gl-worker.mjs");

const CAMERA_ANIMATION_MS = 400;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

type MapState = { map: MapLibreMap | null; zoom: number; isIdle: boolean };

function getViewport(map: MapLibreMap): MapViewport {
  const { lat, lng } = map.getCenter();
  const bounds = map.getBounds();
  return {
    center: { lat, lng },
    zoom: map.getZoom(),
    bounds: {
      south: bounds.getSouth(),
      west: bounds.getWest(),
      north: bounds.getNorth(),
      east: bounds.getEast(),
    },
  };
}

function moveCamera(map: MapLibreMap, props: MapViewProps, duration: number): void {
  const { camera, contentInsets: insets = NO_INSETS } = props;
  if ("bounds" in camera) {
    const { west, south, east, north } = camera.bounds;
    map.fitBounds([west, south, east, north], { duration, padding: insets, linear: true });
  } else {
    const offsetX = (insets.left - insets.right) / 2;
    const offsetY = (insets.top - insets.bottom) / 2;
    map.easeTo({ ...camera, duration, offset: [offsetX, offsetY] });
  }
}

function isMarkerEvent({ originalEvent }: MapMouseEvent): boolean {
  return (originalEvent.target as Element).closest(".map-pin") !== null;
}

/** Creates a MapLibre map in `containerRef` and keeps its style and camera in line with `props`. */
export function useMap(
  containerRef: RefObject<HTMLDivElement | null>,
  props: MapViewProps,
): MapState {
  const { camera, isInteractive, themeName, route } = props;
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [zoom, setZoom] = useState(0);
  const [isIdle, setIsIdle] = useState(false);
  const hasCamera = useRef(false);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current!;
    const newMap = new MapLibreMap({
      container,
      interactive: isInteractive,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
      maxZoom: 20,
      renderWorldCopies: false,
    });
    newMap.on("style.load", () => {
      for (const name of ["light", "dark"] as const) {
        if (!newMap.hasImage(name)) newMap.addImage(name, drawGridTile(name));
      }
    });
    newMap.on("click", (event) => isMarkerEvent(event) || getProps().onMapPress?.());
    // A right click stands in for a long press.
    newMap.on("contextmenu", ({ lngLat: { lat, lng } }) =>
      getProps().onMapLongPress?.({ lat, lng }),
    );
    newMap.on("moveend", () => {
      // A map on a hidden screen has no size.
      if (!hasCamera.current || container.clientWidth === 0) return;
      setZoom(newMap.getZoom());
      getProps().onViewportChange?.(getViewport(newMap));
    });
    // Screenshots resize the window, and a static map should look as if it had opened at that size.
    if (!isInteractive) newMap.on("resize", () => moveCamera(newMap, getProps(), 0));
    newMap.on("movestart", () => setIsIdle(false));
    newMap.on("styledata", () => setIsIdle(false));
    newMap.on("idle", () => setIsIdle(true));
    hasCamera.current = false;
    setMap(newMap);
    return () => newMap.remove();
  }, [containerRef, isInteractive]);

  useEffect(() => {
    map?.setStyle(createMapStyle(themeName, route ?? []), { validate: false });
  }, [map, themeName, route]);

  useEffect(() => {
    if (!map) return;
    const duration = hasCamera.current ? CAMERA_ANIMATION_MS : 0;
    hasCamera.current = true;
    moveCamera(map, { ...getProps(), camera }, duration);
  }, [map, camera]);

  return { map, zoom, isIdle };
}
