import type { MapMarker } from "@/model/map";

/** Returns a marker's accessible name: "Yasaka Jinja, visited" or "14 shrines, unvisited". */
export function getMarkerName(marker: MapMarker): string {
  const subject = marker.kind === "shrine" ? marker.label : `${marker.shrineCount} shrines`;
  return `${subject}, ${marker.status}`;
}
