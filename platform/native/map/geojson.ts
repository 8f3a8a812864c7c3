import type { Feature, FeatureCollection, Geometry, Position } from "geojson";

import type { Coordinates } from "@/model/geo";

export function convertToPosition({ lat, lng }: Coordinates): Position {
  return [lng, lat];
}

export function convertFromPosition([lng = 0, lat = 0]: Position): Coordinates {
  return { lat, lng };
}

export function createFeature(geometry: Geometry, properties: object = {}): Feature {
  return { type: "Feature", geometry, properties };
}

export function createPointFeature(point: Coordinates, properties?: object): Feature {
  return createFeature({ type: "Point", coordinates: convertToPosition(point) }, properties);
}

export function createFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: "FeatureCollection", features };
}
