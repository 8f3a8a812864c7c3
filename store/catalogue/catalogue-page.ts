import { sql, type SQL } from "drizzle-orm";

import { convertToUnitVector, type UnitVector } from "@/model/catalogue-blocks";
import { getSortOrigin, type ShrineCursor, type ShrineQuery } from "@/model/search/shrine-query";
import type { QueryPlan } from "@/store/catalogue/query-plan";
import { buildFilterCondition, buildPatternCondition } from "@/store/catalogue/shrine-conditions";
import { createCursor, selectSummaries, type SortedShrine } from "@/store/catalogue/shrine-summary";
import type { QueryBuilder } from "@/store/database";

export type PageRequest = {
  query: ShrineQuery;
  plan: QueryPlan;
  cursor: ShrineCursor | null;
  limit: number;
};

/** Fewer would need a second round from far away, where many blocks are equally near. */
const MIN_BLOCK_COUNT = 8;
/** Names are regional, so the nearest blocks may hold fewer matches than the average. */
const BLOCK_MARGIN_FACTOR = 3;
const BLOCK_GROWTH_FACTOR = 2;

export function buildMatchCondition(query: ShrineQuery, { patterns }: QueryPlan): SQL {
  const filterCondition = buildFilterCondition("shrines", query);
  if (patterns.length === 0) return filterCondition;
  return sql`${buildPatternCondition("name_terms", patterns)} and ${filterCondition}`;
}

function buildSquaredChord({ x, y, z }: UnitVector): SQL {
  return sql`(x - ${x}) * (x - ${x}) + (y - ${y}) * (y - ${y}) + (z - ${z}) * (z - ${z})`;
}

/**
 * Joins the shrines of the `blockCount` nearest blocks that reach past `cursor`. It keeps those
 * nearer than the last of these blocks, since no shrine in another block can come before them.
 */
function buildBlockSource(
  origin: UnitVector,
  cursor: ShrineCursor | null,
  blockCount: number,
): SQL {
  const reachesCursor = cursor
    ? sql`(dx + half_x) * (dx + half_x) + (dy + half_y) * (dy + half_y)
        + (dz + half_z) * (dz + half_z) >= ${cursor.sortValue}`
    : sql`true`;
  return sql`(
    select first_number, last_number, max(min_distance) over () as distance_limit from (
      select first_number, last_number,
        iif(dx > half_x, (dx - half_x) * (dx - half_x), 0)
        + iif(dy > half_y, (dy - half_y) * (dy - half_y), 0)
        + iif(dz > half_z, (dz - half_z) * (dz - half_z), 0) as min_distance
      from (select *, abs(x - ${origin.x}) as dx, abs(y - ${origin.y}) as dy,
        abs(z - ${origin.z}) as dz from shrine_blocks)
      where ${reachesCursor} order by min_distance limit ${blockCount}))
    cross join shrines on number between first_number and last_number
      and ${buildSquaredChord(origin)} < distance_limit`;
}

function selectPage(
  reader: QueryBuilder,
  { query, plan, cursor, limit }: PageRequest,
  sortValue: SQL,
  source: SQL = sql`shrines`,
): Promise<SortedShrine[]> {
  const cursorCondition = cursor
    ? sql`and (sort_value, id) > (${cursor.sortValue}, ${cursor.id})`
    : undefined;
  // The subquery sorts only keys, so that summaries are built for one page and no more.
  return selectSummaries(
    reader,
    sql`sort_value`,
    sql`from (
      select number, ${sortValue} as sort_value from ${source}
      where ${buildMatchCondition(query, plan)} ${cursorCondition}
      order by sort_value, id limit ${limit}
    ) cross join shrines using (number) order by sort_value, id`,
  );
}

/**
 * Widens the search by blocks until the page is full. Each round continues after the rows found so
 * far, and the last reads every shrine.
 */
async function selectNearestPage(
  reader: QueryBuilder,
  request: PageRequest,
  origin: UnitVector,
  blockCount: number,
): Promise<SortedShrine[]> {
  const { plan, cursor, limit } = request;
  const sortValue = buildSquaredChord(origin);
  if (blockCount >= plan.blockCount) return selectPage(reader, request, sortValue);

  const rows = await selectPage(
    reader,
    request,
    sortValue,
    buildBlockSource(origin, cursor, blockCount),
  );
  if (rows.length === limit) return rows;
  const lastRow = rows.at(-1);
  const laterRows = await selectNearestPage(
    reader,
    { ...request, cursor: lastRow ? createCursor(lastRow) : cursor, limit: limit - rows.length },
    origin,
    blockCount * BLOCK_GROWTH_FACTOR,
  );
  return [...rows, ...laterRows];
}

function estimateBlockCount({ plan, limit }: PageRequest): number {
  const matchesPerBlock = plan.matchCount / plan.blockCount;
  return MIN_BLOCK_COUNT + Math.ceil((BLOCK_MARGIN_FACTOR * limit) / matchesPerBlock);
}

/**
 * Returns the catalogue's matches after `cursor`. The plan's candidates are read and sorted;
 * without candidates, the shrines are scanned in order until the page is full.
 */
export function selectCataloguePage(
  reader: QueryBuilder,
  request: PageRequest,
): Promise<SortedShrine[]> {
  const source = request.plan.candidates?.source;
  const position = getSortOrigin(request.query);
  if (!position) {
    const sortKey = sql.raw(`sort_key_${request.query.language}`);
    // The unary plus keeps SQLite from scanning the sort key's index instead of the candidates.
    return selectPage(reader, request, source ? sql`+${sortKey}` : sortKey, source);
  }
  const origin = convertToUnitVector(position);
  return source
    ? selectPage(reader, request, buildSquaredChord(origin), source)
    : selectNearestPage(reader, request, origin, estimateBlockCount(request));
}
