import { keyBy } from "es-toolkit";

import type { Language } from "@/model/language";
import { createShrineMarker, type MapMarker, type MapViewport } from "@/model/map";
import { arrangeGroups, type PlacedGroup } from "@/model/map-clusters";
import { createMapGrid, isInCellRange } from "@/model/map-grid";
import { projectFromMap, projectToMap } from "@/model/map-projection";
import type { ShrineSummary } from "@/model/shrine";
import { selectShrineTitle } from "@/model/shrine-labels";

export function createClusterMarker(group: PlacedGroup, zoom: number): MapMarker {
  const { status, shrineCount, shrineKey } = group;
  const id = `cluster:${zoom}:${status}:${Math.round(group.mapX)}:${shrineKey}`;
  return { kind: "cluster", id, status, shrineCount, ...projectFromMap(group) };
}

/** Returns the pins and clusters of `shrines` in the padded `viewport`; none overlaps another. */
export function arrangeShrineMarkers(
  shrines: ShrineSummary[],
  viewport: MapViewport,
  language: Language,
): MapMarker[] {
  const pins = shrines.map((shrine) =>
    createShrineMarker(shrine, selectShrineTitle(shrine, language)),
  );
  const grid = createMapGrid(viewport);
  const pinsById = keyBy(pins, (pin) => pin.id);
  const groups = pins
    .map((pin) => ({ ...projectToMap(pin), status: pin.status, shrineCount: 1, shrineKey: pin.id }))
    .filter((group) => isInCellRange(group, grid.loadedCells, grid.cellSize));
  return arrangeGroups(groups, grid).map((group) => {
    const pin = group.shrineCount === 1 && pinsById[group.shrineKey];
    return pin ? { ...pin, ...projectFromMap(group) } : createClusterMarker(group, grid.zoom);
  });
}
