import { minBy, sortBy } from "es-toolkit";

import { calculateDistance, type Coordinates } from "@/model/geo";
import type { Completion } from "@/model/progress";
import type { GlossaryEntry, ShrineSummary } from "@/model/shrine";

export type CollectionProgress = GlossaryEntry &
  Completion & { id: string; shrines: ShrineSummary[] };

export type CollectionGoal = { collection: CollectionProgress; nextShrine: ShrineSummary };

export function countRemaining({ visitedCount, totalCount }: Completion): number {
  return totalCount - visitedCount;
}

/**
 * Picks the unfinished collection with the fewest shrines left, preferring one that is begun, and
 * its unvisited shrine nearest to `position`, or its first when there is no position.
 */
export function selectCollectionGoal(
  collections: CollectionProgress[],
  position: Coordinates | null,
): CollectionGoal | null {
  const [collection] = sortBy(
    collections.filter((candidate) => countRemaining(candidate) > 0),
    [(candidate) => (candidate.visitedCount > 0 ? 0 : 1), countRemaining],
  );
  if (!collection) return null;

  const unvisitedShrines = collection.shrines.filter((shrine) => !shrine.isVisited);
  const nextShrine = position
    ? minBy(unvisitedShrines, (shrine) => calculateDistance(position, shrine))
    : unvisitedShrines[0];
  return nextShrine ? { collection, nextShrine } : null;
}
