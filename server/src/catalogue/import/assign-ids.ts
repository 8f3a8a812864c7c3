import type { Catalogue } from "../catalogue-schema.js";
import { getStemKey } from "../names/fold-name.js";
import { calculateDistanceMetres, SpatialIndex, type Position } from "./spatial-index.js";

export type IdRequest = Position & {
  name: string;
  /** Most reliable first. */
  sourceIds: string[];
  featuredId?: string;
};

/** What earlier imports left in the database. */
export type IdHistory = Pick<Catalogue, "redirects"> & {
  shrines: (Position & { id: string; name: string })[];
  shrineIdsBySourceId: Map<string, string>;
};

type IdAssignment<Request> = Pick<IdHistory, "redirects" | "shrineIdsBySourceId"> & {
  shrineIds: Map<Request, string>;
};

const REDRAWN_RADIUS_METRES = 200;
const REDRAWN_AND_RENAMED_RADIUS_METRES = 20;

/** An id that a merge retired points at the shrine that now has its records. */
function createRedirects(
  history: IdHistory,
  shrineIdsBySourceId: Map<string, string>,
  listedIds: Set<string>,
): Catalogue["redirects"] {
  const targets = new Map<string, string>();
  for (const [sourceId, toId] of shrineIdsBySourceId) {
    const fromId = history.shrineIdsBySourceId.get(sourceId);
    if (fromId !== undefined && !listedIds.has(fromId)) targets.set(fromId, toId);
  }
  for (const { fromId, toId } of history.redirects) {
    const finalId = listedIds.has(toId) ? toId : targets.get(toId);
    if (finalId !== undefined && !listedIds.has(fromId)) targets.set(fromId, finalId);
  }
  return [...targets]
    .map(([fromId, toId]) => ({ fromId, toId }))
    .sort((first, second) => (first.fromId < second.fromId ? -1 : 1));
}

/** Gives each shrine the id that it had before, or else one derived from its first source id. */
export function assignIds<Request extends IdRequest>(
  requests: Request[],
  history: IdHistory,
): IdAssignment<Request> {
  const previousShrineIndex = new SpatialIndex(history.shrines);
  const listPreviousIds = (request: Request): string[] =>
    request.sourceIds.flatMap((sourceId) => history.shrineIdsBySourceId.get(sourceId) ?? []);
  const sourcedIds = new Set(requests.flatMap(listPreviousIds));

  /** Shrines whose records are all gone, and that `request` may be a redrawing of. */
  function listReplacedIds(request: Request): string[] {
    return previousShrineIndex
      .findNearby(request, REDRAWN_RADIUS_METRES, Infinity, ({ id }) => !sourcedIds.has(id))
      .filter(
        (shrine) =>
          getStemKey(shrine.name) === getStemKey(request.name) ||
          calculateDistanceMetres(shrine, request) <= REDRAWN_AND_RENAMED_RADIUS_METRES,
      )
      .map((shrine) => shrine.id);
  }

  // Each rule runs for every shrine before the next, so a stronger claim to an id always wins.
  const candidateRules: ((request: Request) => string[])[] = [
    (request) => (request.featuredId ? [request.featuredId] : []),
    // After a split, an id stays with the record that it was derived from.
    (request) => listPreviousIds(request).filter((id) => request.sourceIds.includes(id)),
    listPreviousIds,
    listReplacedIds,
    (request) => request.sourceIds,
  ];
  const shrineIds = new Map<Request, string>();
  const listedIds = new Set<string>();
  for (const listCandidateIds of candidateRules) {
    for (const request of requests.filter((request) => !shrineIds.has(request))) {
      const id = listCandidateIds(request).find((candidateId) => !listedIds.has(candidateId));
      if (id === undefined) continue;
      shrineIds.set(request, id);
      listedIds.add(id);
    }
  }

  const shrineIdsBySourceId = new Map(
    [...shrineIds].flatMap(([request, id]) => request.sourceIds.map((sourceId) => [sourceId, id])),
  );
  const redirects = createRedirects(history, shrineIdsBySourceId, listedIds);
  return { shrineIds, shrineIdsBySourceId, redirects };
}
