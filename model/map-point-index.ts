import { locateCell } from "@/model/map-grid";
import type { MapPoint } from "@/model/map-projection";

export type PointIndex<Point extends MapPoint> = {
  addPoint(point: Point): void;
  /** Returns the points of the nine cells around `centre`: all within a cell's width, and more. */
  listNearbyPoints(centre: MapPoint): Point[];
};

/** More than the number of cells along an axis at the highest zoom. */
const ROW_STRIDE = 2 ** 26;

export function createPointIndex<Point extends MapPoint>(cellSize: number): PointIndex<Point> {
  const pointsByCell = new Map<number, Point[]>();
  return {
    addPoint(point) {
      const { cellX, cellY } = locateCell(point, cellSize);
      const key = cellY * ROW_STRIDE + cellX;
      pointsByCell.set(key, [...(pointsByCell.get(key) ?? []), point]);
    },
    listNearbyPoints(centre) {
      const { cellX, cellY } = locateCell(centre, cellSize);
      const points: Point[] = [];
      for (let y = cellY - 1; y <= cellY + 1; y += 1) {
        for (let x = cellX - 1; x <= cellX + 1; x += 1) {
          pointsByCell.get(y * ROW_STRIDE + x)?.forEach((point) => points.push(point));
        }
      }
      return points;
    },
  };
}
