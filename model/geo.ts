export type Coordinates = { lat: number; lng: number };

export type Bounds = { south: number; west: number; north: number; east: number };

export const EARTH_RADIUS_METRES = 6_371_008.8;

const JAPAN_BOUNDS: Bounds = { south: 24, west: 122.9, north: 45.6, east: 146 };

export const MAIN_ISLANDS_BOUNDS: Bounds = { south: 30.6, west: 128.8, north: 45.6, east: 146 };

const METRES_PER_DEGREE = (EARTH_RADIUS_METRES * Math.PI) / 180;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance in metres. */
export function calculateDistance(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Formats a distance as metres below 1 km and as kilometres with one decimal from there. */
export function formatDistance(metres: number): string {
  const roundedMetres = Math.round(metres);
  if (roundedMetres < 1000) return `${roundedMetres} m`;
  const kilometres = (metres / 1000).toLocaleString("en", {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  return `${kilometres} km`;
}

/** Returns camera bounds that show `radiusMetres` in each direction from `center`. */
export function calculateRadiusBounds(center: Coordinates, radiusMetres: number): Bounds {
  const latDelta = radiusMetres / METRES_PER_DEGREE;
  const lngDelta = latDelta / Math.cos(convertToRadians(center.lat));
  return {
    south: center.lat - latDelta,
    west: center.lng - lngDelta,
    north: center.lat + latDelta,
    east: center.lng + lngDelta,
  };
}

/** Returns camera bounds that show each of `points` with `marginMetres` around it. */
export function calculateEnclosingBounds(points: Coordinates[], marginMetres: number): Bounds {
  if (points.length === 0) return MAIN_ISLANDS_BOUNDS;
  return points
    .map((point) => calculateRadiusBounds(point, marginMetres))
    .reduce((union, bounds) => ({
      south: Math.min(union.south, bounds.south),
      west: Math.min(union.west, bounds.west),
      north: Math.max(union.north, bounds.north),
      east: Math.max(union.east, bounds.east),
    }));
}

/** Tests the country's bounding box, which also takes in the nearest foreign coasts. */
export function isNearJapan({ lat, lng }: Coordinates): boolean {
  const { south, west, north, east } = JAPAN_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
