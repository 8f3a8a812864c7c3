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

/** Returns the camera that a press on `cluster` moves to from `viewport`. */
export function createClusterCamera({ lat, lng }: ClusterMarker, viewport: MapViewport): MapCamera {
  return { center: { lat, lng }, zoom: viewport.zoom + CLUSTER_ZOOM_STEP };
}

export function createShrineMarker(shrine: ShrineSummary, label: string): ShrineMarker {
  const unvisitedStatus = shrine.isSaved ? "saved" : "unvisited";
  const status = shrine.isVisited ? "visited" : unvisitedStatus;
  return { kind: "shrine", id: shrine.id, lat: shrine.lat, lng: shrine.lng, status, label };
}
