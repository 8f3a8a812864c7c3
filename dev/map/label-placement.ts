import { MercatorCoordinate } from "maplibre-gl";

import type { MapMarker } from "@/model/map";

type Box = { left: number; right: number; top: number; bottom: number };

const PIN_RADIUS = 16;
const SELECTED_PIN_RADIUS = 23;
const LABEL_HEIGHT = 18;
const LABEL_MAX_WIDTH = 150;

function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

function estimateLabelWidth(label: string): number {
  const characterWidth = /\p{Script=Latin}/u.test(label) ? 6.5 : 11;
  return Math.min(label.length * characterWidth, LABEL_MAX_WIDTH);
}

/** Returns the ids of the shrines whose label covers no pin and no other label at `zoom`. */
export function selectLabelledIds(
  markers: MapMarker[],
  zoom: number,
  selectedId?: string,
): Set<string> {
  const worldSize = 512 * 2 ** zoom;
  const pins = markers.map((marker) => {
    const point = MercatorCoordinate.fromLngLat(marker);
    const [x, y] = [point.x * worldSize, point.y * worldSize];
    const radius = marker.id === selectedId ? SELECTED_PIN_RADIUS : PIN_RADIUS;
    return { marker, x, left: x - radius, right: x + radius, top: y - radius, bottom: y + radius };
  });

  const occupiedBoxes: Box[] = [...pins];
  const labelledIds = new Set<string>();
  for (const { marker, x, bottom: top } of pins) {
    if (marker.kind === "cluster") continue;
    const halfWidth = estimateLabelWidth(marker.label) / 2;
    const box = { left: x - halfWidth, right: x + halfWidth, top, bottom: top + LABEL_HEIGHT };
    if (occupiedBoxes.some((occupiedBox) => hasOverlap(box, occupiedBox))) continue;
    occupiedBoxes.push(box);
    labelledIds.add(marker.id);
  }
  return labelledIds;
}
