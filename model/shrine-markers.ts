import { keyBy, minBy } from "es-toolkit";

import type { Coordinates } from "@/model/geo";
import type { Language } from "@/model/language";
import { createShrineMarker, type MapMarker, type MapViewport } from "@/model/map";
import { arrangeGroups, type PlacedGroup } from "@/model/map-clusters";
import { createMapGrid, isInCellRange } from "@/model/map-grid";
import {
  calculateMapDistance,
  convertToMapUnits,
  projectFromMap,
  projectToMap,
} from "@/model/map-projection";
import type { ShrineSummary } from "@/model/shrine";
import { selectShrineTitle } from "@/model/shrine-labels";

/** The farthest that merging moves a shrine from its position, in screen points. */
const MAX_SNAP_POINTS = 96;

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

/** Moves each stop of `route` onto the nearest of `markers`. A stop out of view has none, and stays. */
export function snapRouteToMarkers(
  route: Coordinates[],
  markers: MapMarker[],
  zoom: number,
): Coordinates[] {
  const maxDistance = convertToMapUnits(MAX_SNAP_POINTS, zoom);
  const markerPoints = markers.map(projectToMap);
  return route.map((stop) => {
    const stopPoint = projectToMap(stop);
    const nearest = minBy(markerPoints, (point) => calculateMapDistance(stopPoint, point));
    const isNear = nearest && calculateMapDistance(stopPoint, nearest) <= maxDistance;
    return isNear ? { ...stop, ...projectFromMap(nearest) } : stop;
  });
}
