import { minBy } from "es-toolkit";

import { calculateDistance, type Coordinates } from "@/model/geo";
import type { Completion } from "@/model/progress";
import type { GlossaryEntry, ShrineSummary } from "@/model/shrine";

export type CollectionProgress = GlossaryEntry &
  Completion & { id: string; shrines: ShrineSummary[] };

type CollectionGoal = { collection: CollectionProgress; nextShrine: ShrineSummary };

export function countRemaining({ visitedCount, totalCount }: Completion): number {
  return totalCount - visitedCount;
}

/** Of the started collections, the one with the fewest shrines left; else the most local one. */
function selectCollection(
  collections: CollectionProgress[],
  position: Coordinates | null,
): CollectionProgress | undefined {
  const unfinishedCollections = collections.filter((collection) => countRemaining(collection) > 0);
  const startedCollections = unfinishedCollections.filter(
    (collection) => collection.visitedCount > 0,
  );
  if (startedCollections.length > 0) return minBy(startedCollections, countRemaining);
  if (!position) return minBy(unfinishedCollections, countRemaining);
  return minBy(unfinishedCollections, ({ shrines }) =>
    Math.max(...shrines.map((shrine) => calculateDistance(position, shrine))),
  );
}

/** Picks a collection and its unvisited shrine nearest to `position`, or its first without one. */
export function selectCollectionGoal(
  collections: CollectionProgress[],
  position: Coordinates | null,
): CollectionGoal | null {
  const collection = selectCollection(collections, position);
  if (!collection) return null;

  const unvisitedShrines = collection.shrines.filter((shrine) => !shrine.isVisited);
  const nextShrine = position
    ? minBy(unvisitedShrines, (shrine) => calculateDistance(position, shrine))
    : unvisitedShrines[0];
  return nextShrine ? { collection, nextShrine } : null;
}
