import quickselect from "quickselect";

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
/** Bounds the rows that a batch returns beyond the end of a page. */
const MAX_BATCH_SIZE = 400;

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

/** Returns a key that at least `count` of `keys` do not exceed, and that no greater one is near. */
function findUpperBound(keys: number[], count: number): number {
  if (count >= keys.length) return Infinity;
  const partitionedKeys = keys.slice();
  quickselect(partitionedKeys, count - 1);
  let bound = partitionedKeys[count - 1] ?? Infinity;
  while (keys.some((key) => key > bound && key <= bound + KEY_TOLERANCE)) bound += KEY_TOLERANCE;
  return bound;
}

/**
 * Splits shrine `numbers` into batches that double in size. Every shrine of a batch sorts before every
 * shrine of the next; within a batch they are unsorted.
 */
export function* splitIntoOrderedBatches(
  numbers: number[],
  getKey: (number: number) => number,
  firstBatchSize: number,
): Generator<number[]> {
  const keys = numbers.map(getKey);
  let lowerBound = -Infinity;
  let yieldedCount = 0;
  for (let size = firstBatchSize; yieldedCount < numbers.length; size *= 2) {
    const upperBound = findUpperBound(keys, yieldedCount + Math.min(size, MAX_BATCH_SIZE));
    const batch = numbers.filter((_, index) => {
      const key = keys[index] ?? Infinity;
      return key > lowerBound && key <= upperBound;
    });
    yield batch;
    lowerBound = upperBound;
    yieldedCount += batch.length;
  }
}
