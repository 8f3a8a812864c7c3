import { MercatorCoordinate } from "maplibre-gl";

import type { MapMarker } from "@/model/map";

type Box = { left: number; right: number; top: number; bottom: number };

const PIN_RADIUS = 16;
const SELECTED_PIN_RADIUS = 23;
const LABEL_GAP = 4;
const LABEL_LINE_HEIGHT = 13;
/** The `max-width` of a label in map.css. */
const LABEL_MAX_WIDTH = 104;

function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

function estimateLabelBox(label: string, centerX: number, top: number): Box {
  const textWidth = label.length * (/\p{Script=Latin}/u.test(label) ? 6 : 11);
  const halfWidth = Math.min(textWidth, LABEL_MAX_WIDTH) / 2;
  const bottom = top + LABEL_GAP + Math.ceil(textWidth / LABEL_MAX_WIDTH) * LABEL_LINE_HEIGHT;
  return { left: centerX - halfWidth, right: centerX + halfWidth, top, bottom };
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
    const box = estimateLabelBox(marker.label, x, top);
    if (occupiedBoxes.some((occupiedBox) => hasOverlap(box, occupiedBox))) continue;
    occupiedBoxes.push(box);
    labelledIds.add(marker.id);
  }
  return labelledIds;
}
