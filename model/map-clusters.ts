import type { PinStatus } from "@/model/map";
import { isInCellRange, locateCell, STREET_ZOOM, type MapGrid } from "@/model/map-grid";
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

/** The widest marker, in screen points. */
export const MARKER_POINTS = 40;

/** At most the cell size, so that groups merge only with those of adjacent cells. */
const MERGE_POINTS = 60;
const DISPLACEMENT_STEP_POINTS = 14;
/** A red pin keeps its position before a blue one, and a blue one before a grey one. */
const STATUS_PRIORITY: PinStatus[] = ["visited", "saved", "unvisited"];

/** Finds the groups near a point without scanning all of them. */
function createGroupIndex(cellSize: number): {
  addGroup(group: ShrineGroup): void;
  findNearestGroup(point: MapPoint, maxDistance: number): ShrineGroup | undefined;
} {
  const groupsByCell = new Map<number, ShrineGroup[]>();
  const getCellKey = (cellX: number, cellY: number): number => cellX * 2 ** 26 + cellY;
  return {
    addGroup(group) {
      const { cellX, cellY } = locateCell(group, cellSize);
      const key = getCellKey(cellX, cellY);
      groupsByCell.set(key, [...(groupsByCell.get(key) ?? []), group]);
    },
    findNearestGroup(point, maxDistance) {
      const { cellX, cellY } = locateCell(point, cellSize);
      let nearestGroup: ShrineGroup | undefined;
      let nearestDistance = maxDistance;
      for (let x = cellX - 1; x <= cellX + 1; x += 1) {
        for (let y = cellY - 1; y <= cellY + 1; y += 1) {
          groupsByCell.get(getCellKey(x, y))?.forEach((group) => {
            const distance = calculateMapDistance(point, group);
            if (distance < nearestDistance) [nearestGroup, nearestDistance] = [group, distance];
          });
        }
      }
      return nearestGroup;
    },
  };
}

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

function mergeNeighbours(groups: ShrineGroup[], grid: MapGrid): ShrineGroup[] {
  const mergeDistance = convertToMapUnits(MERGE_POINTS, grid.zoom);
  const index = createGroupIndex(grid.cellSize);
  const mergedGroups: ShrineGroup[] = [];
  for (const group of groups) {
    const neighbour = index.findNearestGroup(group, mergeDistance);
    if (neighbour) {
      neighbour.shrineCount += group.shrineCount;
    } else {
      const copy = { ...group };
      index.addGroup(copy);
      mergedGroups.push(copy);
    }
  }
  return mergedGroups;
}

/** Returns the first free position on rings of growing radius around `origin`. */
function findFreePosition(
  origin: MapPoint,
  stepLength: number,
  isFree: (point: MapPoint) => boolean,
): MapPoint {
  for (let ring = 1; ; ring += 1) {
    const positionCount = ring * 6;
    for (let index = 0; index < positionCount; index += 1) {
      const angle = (2 * Math.PI * index) / positionCount;
      const point = {
        mapX: origin.mapX + Math.cos(angle) * ring * stepLength,
        mapY: origin.mapY + Math.sin(angle) * ring * stepLength,
      };
      if (isFree(point)) return point;
    }
  }
}

function separateGroups(groups: ShrineGroup[], grid: MapGrid): PlacedGroup[] {
  const markerSize = convertToMapUnits(MARKER_POINTS, grid.zoom);
  const stepLength = convertToMapUnits(DISPLACEMENT_STEP_POINTS, grid.zoom);
  const index = createGroupIndex(grid.cellSize);
  const isFree = (point: MapPoint): boolean => !index.findNearestGroup(point, markerSize);
  return groups.map((group) => {
    const placedGroup = isFree(group)
      ? { ...group, isDisplaced: false }
      : { ...group, ...findFreePosition(group, stepLength, isFree), isDisplaced: true };
    index.addGroup(placedGroup);
    return placedGroup;
  });
}

/**
 * Turns the groups of a grid's loaded cells into the markers of its visible cells. Neighbours of
 * one status merge below street zoom; markers that would still overlap are moved apart.
 */
export function arrangeGroups(groups: ShrineGroup[], grid: MapGrid): PlacedGroup[] {
  const sortedGroups = sortByCellParity(groups, grid.cellSize);
  const mergedGroups = STATUS_PRIORITY.flatMap((status) => {
    const statusGroups = sortedGroups.filter((group) => group.status === status);
    return grid.zoom >= STREET_ZOOM ? statusGroups : mergeNeighbours(statusGroups, grid);
  });
  return separateGroups(mergedGroups, grid).filter((group) =>
    isInCellRange(group, grid.visibleCells, grid.cellSize),
  );
}
