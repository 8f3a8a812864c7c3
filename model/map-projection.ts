import { convertToRadians, type Coordinates } from "@/model/geo";

/** A Web Mercator position in integer map units, from the world's north-west corner. */
export type MapPoint = { mapX: number; mapY: number };

const WORLD_SIZE = 2 ** 31;
const WORLD_POINTS_AT_ZOOM_ZERO = 512;
const MAX_LATITUDE = 85;

export function projectToMap({ lat, lng }: Coordinates): MapPoint {
  const latRadians = convertToRadians(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)));
  return {
    mapX: Math.round((lng / 360 + 0.5) * WORLD_SIZE),
    mapY: Math.round((0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)) * WORLD_SIZE),
  };
}

export function projectFromMap({ mapX, mapY }: MapPoint): Coordinates {
  const latRadians = Math.atan(Math.sinh((0.5 - mapY / WORLD_SIZE) * 2 * Math.PI));
  return { lat: (latRadians * 180) / Math.PI, lng: (mapX / WORLD_SIZE - 0.5) * 360 };
}

/** Returns the map units that `points` screen points cover at `zoom`. */
export function convertToMapUnits(points: number, zoom: number): number {
  return (points * WORLD_SIZE) / (WORLD_POINTS_AT_ZOOM_ZERO * 2 ** zoom);
}

export function calculateMapDistance(from: MapPoint, to: MapPoint): number {
  return Math.hypot(from.mapX - to.mapX, from.mapY - to.mapY);
}
