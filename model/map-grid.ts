import type { MapViewport } from "@/model/map";
import { convertToMapUnits, projectToMap, type MapPoint } from "@/model/map-projection";

/** Inclusive cell indexes. */
export type CellRange = { minX: number; maxX: number; minY: number; maxY: number };

/** The square cells that cover a viewport. They are fixed to the world, not to the screen. */
export type MapGrid = {
  /** The whole level nearest to `markerZoom`; it sizes the cells. */
  zoom: number;
  /** The camera's zoom rounded down to a quarter level; it sizes and merges the markers. */
  markerZoom: number;
  /** In map units. */
  cellSize: number;
  /** The viewport with its padding; markers are returned for these cells. */
  visibleCells: CellRange;
  /** Also holds the outer cells that can affect a visible marker. */
  loadedCells: CellRange;
};

/** Up to this zoom, cell totals are computed when a catalogue is installed. */
export const MAX_PRECOMPUTED_ZOOM = 10;
/** From this zoom, every shrine has its own pin. */
export const UNCLUSTERED_ZOOM = 17;

const MAX_ZOOM = 22;
const CELL_POINTS = 72;
const PADDING_CELL_COUNT = 1;
const MARGIN_CELL_COUNT = 4;
/** Bounds the work for a tilted camera, whose bounds reach the horizon. */
const MAX_CELL_RADIUS = 12;

export function calculateCellSize(zoom: number): number {
  return convertToMapUnits(CELL_POINTS, zoom);
}

export function locateCell(point: MapPoint, cellSize: number): { cellX: number; cellY: number } {
  return { cellX: Math.floor(point.mapX / cellSize), cellY: Math.floor(point.mapY / cellSize) };
}

export function isInCellRange(point: MapPoint, range: CellRange, cellSize: number): boolean {
  const { cellX, cellY } = locateCell(point, cellSize);
  return cellX >= range.minX && cellX <= range.maxX && cellY >= range.minY && cellY <= range.maxY;
}

function expandRange({ minX, maxX, minY, maxY }: CellRange, cellCount: number): CellRange {
  return {
    minX: minX - cellCount,
    maxX: maxX + cellCount,
    minY: minY - cellCount,
    maxY: maxY + cellCount,
  };
}

export function createMapGrid({ bounds, center, zoom: cameraZoom }: MapViewport): MapGrid {
  const markerZoom = Math.max(0, Math.min(MAX_ZOOM, Math.floor(cameraZoom * 4) / 4));
  const zoom = Math.round(markerZoom);
  const cellSize = calculateCellSize(zoom);
  const northWest = locateCell(projectToMap({ lat: bounds.north, lng: bounds.west }), cellSize);
  const southEast = locateCell(projectToMap({ lat: bounds.south, lng: bounds.east }), cellSize);
  const { cellX, cellY } = locateCell(projectToMap(center), cellSize);
  const viewportCells = {
    minX: Math.max(northWest.cellX, cellX - MAX_CELL_RADIUS),
    maxX: Math.min(southEast.cellX, cellX + MAX_CELL_RADIUS),
    minY: Math.max(northWest.cellY, cellY - MAX_CELL_RADIUS),
    maxY: Math.min(southEast.cellY, cellY + MAX_CELL_RADIUS),
  };
  const visibleCells = expandRange(viewportCells, PADDING_CELL_COUNT);
  return {
    zoom,
    markerZoom,
    cellSize,
    visibleCells,
    loadedCells: expandRange(visibleCells, MARGIN_CELL_COUNT),
  };
}
