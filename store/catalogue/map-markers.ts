import sql from "sql-template-tag";

import type { Language } from "@/model/language";
import { createShrineMarker, type MapMarker, type MapViewport } from "@/model/map";
import { arrangeGroups, type ShrineGroup } from "@/model/map-clusters";
import { createMapGrid, isInCellRange } from "@/model/map-grid";
import { projectFromMap, projectToMap } from "@/model/map-projection";
import { matchesVisitedFilter } from "@/model/search/shrine-query";
import type { ShrineSummary, VisitedFilter } from "@/model/shrine";
import { selectShrineTitle } from "@/model/shrine-labels";
import { createClusterMarker } from "@/model/shrine-markers";
import { listCatalogueGroups } from "@/store/catalogue/map-groups";
import { buildList } from "@/store/catalogue/shrine-conditions";
import { listCustomSummaries, selectSummaries } from "@/store/catalogue/shrine-summary";
import type { QueryBuilder } from "@/store/database";

type MarkerRequest = { viewport: MapViewport; visitedFilter: VisitedFilter; language: Language };

function createCustomGroup(shrine: ShrineSummary): ShrineGroup {
  const { status } = createShrineMarker(shrine, shrine.name);
  return { ...projectToMap(shrine), status, shrineCount: 1, shrineKey: shrine.id };
}

/** Returns the catalogue shrines that are a group on their own, each with its number. */
async function listUnclusteredShrines(
  reader: QueryBuilder,
  groups: ShrineGroup[],
): Promise<[number, ShrineSummary][]> {
  const numbers = groups
    .filter((group) => group.shrineCount === 1 && typeof group.shrineKey === "number")
    .map((group) => group.shrineKey);
  const clauses = sql`from shrines where number in ${buildList(numbers)}`;
  const rows = await selectSummaries<number>(reader, sql`number`, clauses);
  return rows.map(({ value, shrine }) => [value, shrine]);
}

/** Returns the pins and clusters of the padded viewport; none overlaps another. */
export async function listMapMarkers(
  reader: QueryBuilder,
  { viewport, visitedFilter, language }: MarkerRequest,
): Promise<MapMarker[]> {
  const grid = createMapGrid(viewport);
  const customShrines = await listCustomSummaries(reader);
  const customGroups = customShrines
    .filter((shrine) => matchesVisitedFilter(shrine.isVisited, visitedFilter))
    .map(createCustomGroup)
    .filter((group) => isInCellRange(group, grid.loadedCells, grid.cellSize));
  const catalogueGroups = await listCatalogueGroups(reader, grid, visitedFilter);
  const groups = arrangeGroups([...catalogueGroups, ...customGroups], grid);

  const shrinesByKey = new Map<ShrineGroup["shrineKey"], ShrineSummary>([
    ...(await listUnclusteredShrines(reader, groups)),
    ...customShrines.map((shrine) => [shrine.id, shrine] as const),
  ]);
  return groups.flatMap((group) => {
    if (group.shrineCount > 1) return createClusterMarker(group, grid.zoom);
    // A catalogue swap between the statements can remove a shrine; the screen then reloads.
    const shrine = shrinesByKey.get(group.shrineKey);
    if (!shrine) return [];
    const pin = createShrineMarker(shrine, selectShrineTitle(shrine, language));
    return group.isDisplaced ? { ...pin, ...projectFromMap(group) } : pin;
  });
}
