import { Marker, type Map as MapLibreMap } from "maplibre-gl";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { createPortal } from "react-dom";

import type { Coordinates } from "@/model/geo";

type MapOverlayProps = {
  map: MapLibreMap;
  position: Coordinates;
  layer: "location" | "pin" | "selection";
  children: ReactNode;
};

/** Keeps `children` centred on `position` while the map moves. */
export function MapOverlay({ map, position, layer, children }: MapOverlayProps): ReactElement {
  const [element] = useState(() => document.createElement("div"));
  const { lat, lng } = position;

  useEffect(() => {
    const marker = new Marker({ element }).setLngLat({ lat, lng }).addTo(map);
    // MapLibre labels the element as a button, but the button is one of the children.
    element.removeAttribute("role");
    element.removeAttribute("aria-label");
    return () => void marker.remove();
  }, [map, element, lat, lng]);

  useEffect(() => element.setAttribute("data-layer", layer), [element, layer]);

  return createPortal(children, element);
}
