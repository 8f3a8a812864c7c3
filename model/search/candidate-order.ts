import { convertToUnitVector, type UnitVector } from "@/model/catalogue-blocks";
import type { Language } from "@/model/language";
import { getSortOrigin, type ShrineQuery } from "@/model/search/shrine-query";

/** What orders shrines without reading their rows. Each array is indexed by `number - 1`. */
export type CandidateKeys = {
  nameRanks: Record<Language, number[]>;
  /** The unit vectors times `VECTOR_SCALE`, truncated to integers. */
  scaledVectors: Record<keyof UnitVector, number[]>;
};

export const VECTOR_SCALE = 1e9;

/** Truncation moves a chord by less than √3 / `VECTOR_SCALE`, so closer keys may be out of order. */
const KEY_TOLERANCE = 4 / VECTOR_SCALE;
const BATCH_GROWTH_FACTOR = 4;

/** Returns the function that gives a shrine's rank by name, or its chord to the query's origin. */
export function createKeyGetter(
  { nameRanks, scaledVectors }: CandidateKeys,
  query: ShrineQuery,
): (number: number) => number {
  const position = getSortOrigin(query);
  const ranks = nameRanks[query.language];
  if (!position) return (number) => ranks[number - 1] ?? 0;

  const origin = convertToUnitVector(position);
  const { x, y, z } = scaledVectors;
  return (number) => {
    const dx = (x[number - 1] ?? 0) / VECTOR_SCALE - origin.x;
    const dy = (y[number - 1] ?? 0) / VECTOR_SCALE - origin.y;
    const dz = (z[number - 1] ?? 0) / VECTOR_SCALE - origin.z;
    return Math.sqrt(dx * dx + dy * dy + dz * dz);
  };
}

/**
 * Splits shrine `numbers` into batches of growing size. Every shrine of a batch sorts before
 * every shrine of the next; within a batch they are unsorted.
 */
export function* splitIntoOrderedBatches(
  numbers: number[],
  getKey: (number: number) => number,
  firstBatchSize: number,
): Generator<number[]> {
  const keys = numbers.map(getKey);
  const sortedKeys = new Float64Array(keys).sort();
  const getSortedKey = (index: number): number => sortedKeys[index] ?? Infinity;

  for (let start = 0, size = firstBatchSize; start < keys.length; size *= BATCH_GROWTH_FACTOR) {
    let end = start + size;
    while (getSortedKey(end) - getSortedKey(end - 1) <= KEY_TOLERANCE) end += 1;
    const [minKey, nextKey] = [getSortedKey(start), getSortedKey(end)];
    yield numbers.filter((_, index) => {
      const key = keys[index] ?? Infinity;
      return key >= minKey && key < nextKey;
    });
    start = end;
  }
}
