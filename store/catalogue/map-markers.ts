import { inArray } from "drizzle-orm";

import type { Language } from "@/model/language";
import type { MapMarker, MapViewport, PinStatus } from "@/model/map";
import { arrangeGroups, type PlacedGroup, type ShrineGroup } from "@/model/map-clusters";
import { createMapGrid, isInCellRange } from "@/model/map-grid";
import { projectFromMap, projectToMap } from "@/model/map-projection";
import { matchesVisitedFilter } from "@/model/search/shrine-query";
import type { ShrineIdentity, ShrineSummary, VisitedFilter } from "@/model/shrine";
import { shrines } from "@/store/catalogue/catalogue-tables";
import { listCatalogueGroups } from "@/store/catalogue/map-groups";
import { buildList } from "@/store/catalogue/shrine-conditions";
import { listCustomSummaries } from "@/store/catalogue/shrine-summary";
import type { QueryBuilder } from "@/store/database";

type MarkerRequest = { viewport: MapViewport; visitedFilter: VisitedFilter; language: Language };

type PinShrine = Pick<ShrineIdentity, "id" | "name" | "nameEn" | "lat" | "lng">;

function getPinStatus({ isVisited, isSaved }: ShrineSummary): PinStatus {
  if (isVisited) return "visited";
  return isSaved ? "saved" : "unvisited";
}

function createCustomGroup(shrine: ShrineSummary): ShrineGroup {
  const status = getPinStatus(shrine);
  return { ...projectToMap(shrine), status, shrineCount: 1, shrineKey: shrine.id };
}

async function listPinShrines(
  reader: QueryBuilder,
  groups: ShrineGroup[],
): Promise<(PinShrine & { number: number })[]> {
  const keys = groups.filter((group) => group.shrineCount === 1).map((group) => group.shrineKey);
  const numbers = keys.filter((key) => typeof key === "number");
  if (numbers.length === 0) return [];
  const { number, id, name, nameEn, lat, lng } = shrines;
  return reader
    .select({ number, id, name, nameEn, lat, lng })
    .from(shrines)
    .where(inArray(number, buildList(numbers)));
}

function createClusterMarker(group: PlacedGroup, zoom: number): MapMarker {
  const { status, shrineCount, shrineKey } = group;
  const id = `cluster:${zoom}:${status}:${Math.round(group.mapX)}:${shrineKey}`;
  return { kind: "cluster", id, status, shrineCount, ...projectFromMap(group) };
}

function createShrineMarker(group: PlacedGroup, shrine: PinShrine, language: Language): MapMarker {
  const { lat, lng } = group.isDisplaced ? projectFromMap(group) : shrine;
  const label = (language === "en" && shrine.nameEn) || shrine.name;
  return { kind: "shrine", id: shrine.id, status: group.status, label, lat, lng };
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

  const shrinesByKey = new Map<ShrineGroup["shrineKey"], PinShrine>([
    ...(await listPinShrines(reader, groups)).map((shrine) => [shrine.number, shrine] as const),
    ...customShrines.map((shrine) => [shrine.id, shrine] as const),
  ]);
  return groups.flatMap((group) => {
    if (group.shrineCount > 1) return createClusterMarker(group, grid.zoom);
    // A catalogue swap between the statements can remove a shrine; the screen then reloads.
    const shrine = shrinesByKey.get(group.shrineKey);
    return shrine ? createShrineMarker(group, shrine, language) : [];
  });
}
