import sql, { type Sql } from "sql-template-tag";

import type { PinStatus } from "@/model/map";
import type { ShrineGroup } from "@/model/map-clusters";
import { MAX_PRECOMPUTED_ZOOM, UNCLUSTERED_ZOOM, type MapGrid } from "@/model/map-grid";
import type { VisitedFilter } from "@/model/shrine";
import {
  buildSavedCondition,
  buildVisitedCondition,
  SAVED_SHRINE_IDS,
  VISITED_SHRINE_IDS,
} from "@/store/catalogue/shrine-conditions";
import type { QueryBuilder } from "@/store/database";

type GroupRow = [status: PinStatus, count: number, mapX: number, mapY: number, numberSum: number];

const PIN_STATUS = sql`case
  when ${buildVisitedCondition("shrines.id")} then 'visited'
  when ${buildSavedCondition("shrines.id")} then 'saved'
  else 'unvisited' end`;

/** Selects the shrines of the loaded cells from `source`, as rows shaped like `map_cells`. */
function buildShrineCells({ loadedCells, cellSize }: MapGrid, source: Sql): Sql {
  const size = sql`cast(${cellSize} as integer)`;
  return sql`select ${PIN_STATUS} as status, map_x / ${size} as cell_x, map_y / ${size} as cell_y,
      1 as shrine_count, map_x as map_x_sum, map_y as map_y_sum, number as number_sum
    from ${source}
      and cell_x between ${loadedCells.minX} and ${loadedCells.maxX}
      and cell_y between ${loadedCells.minY} and ${loadedCells.maxY}`;
}

/** Zoomed in, the viewport holds few shrines, so they are read from the blocks that it touches. */
function buildNearCells(grid: MapGrid): Sql {
  const { loadedCells, cellSize } = grid;
  return buildShrineCells(
    grid,
    sql`shrine_blocks cross join shrines on number between first_number and last_number
      where max_map_x >= ${loadedCells.minX * cellSize} and min_map_x < ${(loadedCells.maxX + 1) * cellSize}
      and max_map_y >= ${loadedCells.minY * cellSize} and min_map_y < ${(loadedCells.maxY + 1) * cellSize}`,
  );
}

/** Zoomed out, the grey cells are the precomputed totals minus the visited and saved shrines. */
function buildFarCells(grid: MapGrid): Sql {
  const { zoom, loadedCells } = grid;
  const markedShrines = sql`shrines where id in (${VISITED_SHRINE_IDS} union all ${SAVED_SHRINE_IDS})`;
  return sql`with marked as materialized (${buildShrineCells(grid, markedShrines)})
    select * from marked
    union all
    select 'unvisited', cell_x, cell_y, -1, -map_x_sum, -map_y_sum, -number_sum from marked
    union all
    select 'unvisited', cell_x, cell_y, shrine_count, map_x_sum, map_y_sum, number_sum
    from map_cells where zoom = ${zoom}
      and cell_x between ${loadedCells.minX} and ${loadedCells.maxX}
      and cell_y between ${loadedCells.minY} and ${loadedCells.maxY}`;
}

/** Returns a group per cell and status, or per shrine from `UNCLUSTERED_ZOOM`. */
export async function listCatalogueGroups(
  reader: QueryBuilder,
  grid: MapGrid,
  visitedFilter: VisitedFilter,
): Promise<ShrineGroup[]> {
  const cells = grid.zoom > MAX_PRECOMPUTED_ZOOM ? buildNearCells(grid) : buildFarCells(grid);
  const rows = await reader.selectRows<GroupRow>(sql`
    select status, sum(shrine_count), sum(map_x_sum) / sum(shrine_count),
      sum(map_y_sum) / sum(shrine_count), sum(number_sum)
    from (${cells})
    where ${visitedFilter} != iif(status = 'visited', 'unvisited', 'visited')
    group by ${grid.zoom >= UNCLUSTERED_ZOOM ? sql`number_sum` : sql`cell_x, cell_y, status`}
    having sum(shrine_count) > 0`);
  // The sum of the shrine numbers of a group of one is that shrine's number.
  return rows.map(([status, shrineCount, mapX, mapY, shrineKey]) => ({
    status,
    shrineCount,
    mapX,
    mapY,
    shrineKey,
  }));
}
