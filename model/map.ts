import type { Bounds, Coordinates } from "@/model/geo";
import type { ShrineSummary } from "@/model/shrine";

export type PinStatus = "visited" | "saved" | "unvisited";

export type ShrineMarker = Coordinates & {
  kind: "shrine";
  /** The shrine's id. */
  id: string;
  status: PinStatus;
  label: string;
};

export type ClusterMarker = Coordinates & {
  kind: "cluster";
  id: string;
  status: PinStatus;
  shrineCount: number;
};

export type MapMarker = ShrineMarker | ClusterMarker;

export type MapCamera = { center: Coordinates; zoom: number } | { bounds: Bounds };

/** At `zoom` the world is 512 × 2^zoom points wide. */
export type MapViewport = { center: Coordinates; bounds: Bounds; zoom: number };

/** The zoom at which single buildings can be told apart. */
export const STREET_ZOOM = 15;

const CLUSTER_ZOOM_STEP = 2;

/** The share of a viewport's height, from its bottom, that a pin's card can cover. */
const CARD_HEIGHT_FRACTION = 1 / 3;

/** Zooms in on a pressed cluster, or centres a pin that its card would cover. Null for no move. */
export function createMarkerCamera(marker: MapMarker, viewport: MapViewport): MapCamera | null {
  const center = { lat: marker.lat, lng: marker.lng };
  if (marker.kind === "cluster") return { center, zoom: viewport.zoom + CLUSTER_ZOOM_STEP };
  const { south, north } = viewport.bounds;
  const isCovered = marker.lat < south + (north - south) * CARD_HEIGHT_FRACTION;
  return isCovered ? { center, zoom: viewport.zoom } : null;
}

export function createShrineMarker(shrine: ShrineSummary, label: string): ShrineMarker {
  const unvisitedStatus = shrine.isSaved ? "saved" : "unvisited";
  const status = shrine.isVisited ? "visited" : unvisitedStatus;
  return { kind: "shrine", id: shrine.id, lat: shrine.lat, lng: shrine.lng, status, label };
}
