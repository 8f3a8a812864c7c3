import { maxBy, minBy, range, sumBy } from "es-toolkit";

import type { PinStatus } from "@/model/map";
import { isInCellRange, locateCell, UNCLUSTERED_ZOOM, type MapGrid } from "@/model/map-grid";
import { createPointIndex, type PointIndex } from "@/model/map-point-index";
import { calculateMapDistance, convertToMapUnits, type MapPoint } from "@/model/map-projection";

/** Shrines of one status at their mean position. */
export type ShrineGroup = MapPoint & {
  status: PinStatus;
  shrineCount: number;
  /** Identifies the shrine while `shrineCount` is 1: a catalogue number or a custom shrine's id. */
  shrineKey: number | string;
};

/** `isDisplaced` is true when the group was moved off its position to clear another marker. */
export type PlacedGroup = ShrineGroup & { isDisplaced: boolean };

/** Groups that merge, indexed by the position of the first. */
type Cluster = MapPoint & { members: [ShrineGroup, ...ShrineGroup[]] };

/** The widest marker, in screen points. */
export const MARKER_POINTS = 40;

/** At most the smallest cell on screen, so that groups merge only with those of adjacent cells. */
const MERGE_POINTS = 48;
const DISPLACEMENT_STEP_POINTS = 14;
/** A red pin keeps its position before a blue one, and a blue one before a grey one. */
const STATUS_PRIORITY: PinStatus[] = ["visited", "saved", "unvisited"];

/**
 * Orders groups by the parity of their cell. Cells of one parity are never adjacent, so a group's
 * outcome depends only on cells a few steps away, and stays the same while the map pans.
 */
function sortByCellParity(groups: ShrineGroup[], cellSize: number): ShrineGroup[] {
  return groups
    .map((group) => {
      const { cellX, cellY } = locateCell(group, cellSize);
      return { group, parity: (cellX & 1) * 2 + ((cellX + cellY) & 1) };
    })
    .sort(
      (left, right) =>
        left.parity - right.parity ||
        right.group.shrineCount - left.group.shrineCount ||
        left.group.mapX - right.group.mapX ||
        left.group.mapY - right.group.mapY,
    )
    .map(({ group }) => group);
}

/** Returns one group at the mean position of all shrines in `members`. */
function combineMembers({ members }: Cluster): ShrineGroup {
  const shrineCount = sumBy(members, (group) => group.shrineCount);
  const calculateMean = (axis: keyof MapPoint): number =>
    sumBy(members, (group) => group[axis] * group.shrineCount) / shrineCount;
  return { ...members[0], shrineCount, mapX: calculateMean("mapX"), mapY: calculateMean("mapY") };
}

function mergeNeighbours(groups: ShrineGroup[], grid: MapGrid): ShrineGroup[] {
  const mergeDistance = convertToMapUnits(MERGE_POINTS, grid.markerZoom);
  const index = createPointIndex<Cluster>(grid.cellSize);
  const clusters: Cluster[] = [];
  for (const group of groups) {
    const neighbour = minBy(index.listNearbyPoints(group), (other) =>
      calculateMapDistance(group, other),
    );
    if (neighbour && calculateMapDistance(group, neighbour) < mergeDistance) {
      neighbour.members.push(group);
    } else {
      const cluster: Cluster = { mapX: group.mapX, mapY: group.mapY, members: [group] };
      index.addPoint(cluster);
      clusters.push(cluster);
    }
  }
  return clusters.map(combineMembers);
}

function isFreePosition(point: MapPoint, index: PointIndex<ShrineGroup>, grid: MapGrid): boolean {
  const markerSize = convertToMapUnits(MARKER_POINTS, grid.markerZoom);
  return index
    .listNearbyPoints(point)
    .every((other) => calculateMapDistance(point, other) >= markerSize);
}

/**
 * Searches rings of growing radius around `origin`. Of a ring's free positions it takes the one
 * with the most shrines around it, which keeps markers off the sea.
 */
function findFreePosition(
  origin: MapPoint,
  index: PointIndex<ShrineGroup>,
  grid: MapGrid,
): MapPoint {
  const stepLength = convertToMapUnits(DISPLACEMENT_STEP_POINTS, grid.markerZoom);
  const measureDensity = (point: MapPoint): number =>
    sumBy(
      index.listNearbyPoints(point),
      (other) => other.shrineCount / calculateMapDistance(point, other),
    );

  for (let ring = 1; ; ring += 1) {
    const positionCount = ring * 6;
    const freePositions = range(positionCount)
      .map((step) => (2 * Math.PI * step) / positionCount)
      .map((angle) => ({
        mapX: origin.mapX + Math.cos(angle) * ring * stepLength,
        mapY: origin.mapY + Math.sin(angle) * ring * stepLength,
      }))
      .filter((point) => isFreePosition(point, index, grid));
    const position = maxBy(freePositions, measureDensity);
    if (position) return position;
  }
}

/** Groups that fit are placed first, so that a displaced one never displaces another. */
function separateGroups(groups: ShrineGroup[], grid: MapGrid): PlacedGroup[] {
  const index = createPointIndex<ShrineGroup>(grid.cellSize);
  const placedGroups: PlacedGroup[] = [];
  const coveredGroups: ShrineGroup[] = [];
  function placeGroup(group: PlacedGroup): void {
    index.addPoint(group);
    placedGroups.push(group);
  }

  for (const group of groups) {
    if (isFreePosition(group, index, grid)) placeGroup({ ...group, isDisplaced: false });
    else coveredGroups.push(group);
  }
  for (const group of coveredGroups) {
    placeGroup({ ...group, ...findFreePosition(group, index, grid), isDisplaced: true });
  }
  return placedGroups;
}

/**
 * Turns the groups of a grid's loaded cells into the markers of its visible cells. Neighbours of
 * one status merge below `UNCLUSTERED_ZOOM`; markers that would still overlap are moved apart.
 */
export function arrangeGroups(groups: ShrineGroup[], grid: MapGrid): PlacedGroup[] {
  const sortedGroups = sortByCellParity(groups, grid.cellSize);
  const mergedGroups = STATUS_PRIORITY.flatMap((status) => {
    const statusGroups = sortedGroups.filter((group) => group.status === status);
    return grid.zoom >= UNCLUSTERED_ZOOM ? statusGroups : mergeNeighbours(statusGroups, grid);
  });
  return separateGroups(mergedGroups, grid).filter((group) =>
    isInCellRange(group, grid.visibleCells, grid.cellSize),
  );
}
