import { yieldIfDue } from "@/model/catalogue-batches";
import { convertToRadians, type Coordinates } from "@/model/geo";

export type UnitVector = { x: number; y: number; z: number };

const MAX_BLOCK_SIZE = 128;

/**
 * The straight-line distance between unit vectors grows with the haversine distance and needs only
 * multiplication, so SQLite can sort by it without math functions.
 */
export function convertToUnitVector({ lat, lng }: Coordinates): UnitVector {
  const latRadians = convertToRadians(lat);
  const lngRadians = convertToRadians(lng);
  return {
    x: Math.cos(latRadians) * Math.cos(lngRadians),
    y: Math.cos(latRadians) * Math.sin(lngRadians),
    z: Math.sin(latRadians),
  };
}

export function calculateSquaredChord(from: UnitVector, to: UnitVector): number {
  return (from.x - to.x) ** 2 + (from.y - to.y) ** 2 + (from.z - to.z) ** 2;
}

function measureAxis(
  points: Coordinates[],
  axis: keyof Coordinates,
): { axis: keyof Coordinates; extent: number; midpoint: number } {
  let min = Infinity;
  let max = -Infinity;
  for (const point of points) {
    min = Math.min(min, point[axis]);
    max = Math.max(max, point[axis]);
  }
  return { axis, extent: max - min, midpoint: (min + max) / 2 };
}

/** Returns the leaves of a k-d tree over `points`: small groups of neighbours. */
export async function partitionIntoBlocks<Point extends Coordinates>(
  points: Point[],
): Promise<Point[][]> {
  if (points.length <= MAX_BLOCK_SIZE) return [points];
  await yieldIfDue();

  const lat = measureAxis(points, "lat");
  const lng = measureAxis(points, "lng");
  const { axis, midpoint } = lat.extent > lng.extent ? lat : lng;
  const lower = points.filter((point) => point[axis] < midpoint);
  // Points that share one position cannot be split.
  if (lower.length === 0) return [points];
  const upper = points.filter((point) => point[axis] >= midpoint);
  return [...(await partitionIntoBlocks(lower)), ...(await partitionIntoBlocks(upper))];
}
