import { and, sql, type SQL } from "drizzle-orm";

import { convertToUnitVector, type UnitVector } from "@/model/catalogue-blocks";
import { getSortOrigin, type ShrineCursor, type ShrineQuery } from "@/model/search/shrine-query";
import { shrines } from "@/store/catalogue/catalogue-tables";
import type { QueryPlan } from "@/store/catalogue/query-plan";
import { buildFilterCondition, buildPatternCondition } from "@/store/catalogue/shrine-conditions";
import { SUMMARY_FIELDS, type SortedShrine } from "@/store/catalogue/shrine-summary";
import type { QueryBuilder } from "@/store/database";

export type PageRequest = {
  query: ShrineQuery;
  plan: QueryPlan;
  cursor: ShrineCursor | null;
  limit: number;
};

const MIN_BLOCK_COUNT = 6;
const BLOCK_GROWTH_FACTOR = 4;

export function buildMatchCondition(query: ShrineQuery, { patterns }: QueryPlan): SQL | undefined {
  return and(
    patterns.length > 0 ? buildPatternCondition(shrines.nameTerms, patterns) : undefined,
    buildFilterCondition(shrines, query),
  );
}

/** Sums `buildTerm` squared over the three axes. */
function buildSquareSum(buildTerm: (axis: keyof UnitVector) => SQL): SQL {
  const terms = (["x", "y", "z"] as const).map(buildTerm);
  return sql.join(
    terms.map((term) => sql`${term} * ${term}`),
    sql` + `,
  );
}

function buildSquaredChord(origin: UnitVector): SQL {
  return buildSquareSum((axis) => sql`(${shrines[axis]} - ${origin[axis]})`);
}

/**
 * Restricts a query to the `blockCount` nearest blocks that reach past `cursor`, and to shrines
 * nearer than the last of those blocks: no shrine in another block can come before them.
 */
function buildBlockCondition(
  origin: UnitVector,
  cursor: ShrineCursor | null,
  blockCount: number,
): { source: SQL; condition: SQL } {
  const buildOffset = (axis: keyof UnitVector): SQL => sql`abs(${sql.raw(axis)} - ${origin[axis]})`;
  const minDistance = buildSquareSum(
    (axis) => sql`max(${buildOffset(axis)} - ${sql.raw(`half_${axis}`)}, 0)`,
  );
  const maxDistance = buildSquareSum(
    (axis) => sql`(${buildOffset(axis)} + ${sql.raw(`half_${axis}`)})`,
  );
  return {
    source: sql`(
      select first_number, last_number, max(min_distance) over () as distance_limit from (
        select first_number, last_number, ${minDistance} as min_distance from shrine_blocks
        where ${cursor ? sql`${maxDistance} >= ${cursor.sortValue}` : sql`true`}
        order by min_distance limit ${blockCount}))`,
    condition: sql`${shrines.number} between first_number and last_number
      and ${buildSquaredChord(origin)} < distance_limit`,
  };
}

function selectPage(
  reader: QueryBuilder,
  { query, plan, cursor, limit }: PageRequest,
  { sortValue, condition, source }: { sortValue: SQL; condition?: SQL; source?: SQL },
): Promise<SortedShrine[]> {
  const selection = reader.select({
    shrine: SUMMARY_FIELDS,
    sortValue: sql<SortedShrine["sortValue"]>`${sortValue}`.as("sort_value"),
  });
  // SQLite never reorders a cross join, so `source` drives the query.
  const rows = source ? selection.from(source).crossJoin(shrines) : selection.from(shrines);
  const cursorCondition = cursor
    ? sql`(sort_value, ${shrines.id}) > (${cursor.sortValue}, ${cursor.id})`
    : undefined;
  return rows
    .where(and(condition, buildMatchCondition(query, plan), cursorCondition))
    .orderBy(sql`sort_value`, shrines.id)
    .limit(limit);
}

/** Widens the search by blocks until the page is full; the last round reads every shrine. */
async function selectNearestPage(
  reader: QueryBuilder,
  request: PageRequest,
  origin: UnitVector,
): Promise<SortedShrine[]> {
  const { plan, cursor, limit } = request;
  const sortValue = buildSquaredChord(origin);
  const matchesPerBlock = (plan.selectivity * plan.shrineCount) / plan.blockCount;
  let blockCount = MIN_BLOCK_COUNT + Math.ceil((2 * limit) / matchesPerBlock);
  for (; blockCount < plan.blockCount; blockCount *= BLOCK_GROWTH_FACTOR) {
    const rows = await selectPage(reader, request, {
      sortValue,
      ...buildBlockCondition(origin, cursor, blockCount),
    });
    if (rows.length === limit) return rows;
  }
  return selectPage(reader, request, { sortValue });
}

/**
 * Returns the catalogue's matches after `cursor`. Few candidates are read and sorted; otherwise the
 * shrines are scanned in order until the page is full.
 */
export function selectCataloguePage(
  reader: QueryBuilder,
  request: PageRequest,
): Promise<SortedShrine[]> {
  const { query, plan, limit } = request;
  const origin = getSortOrigin(query);
  const sortKey = query.language === "ja" ? shrines.sortKeyJa : shrines.sortKeyEn;
  const expectedScanLength = limit / plan.selectivity;
  // Rare text may match far fewer shrines than its gram does, which would make a scan long.
  const isScanRisky = plan.textCandidates !== null || query.prefectureCode !== null;

  if (plan.candidates && (isScanRisky || plan.candidates.shrineCount < expectedScanLength)) {
    // The unary plus keeps SQLite from scanning the sort key's index instead.
    const sortValue = origin ? buildSquaredChord(convertToUnitVector(origin)) : sql`+${sortKey}`;
    return selectPage(reader, request, { sortValue, condition: plan.candidates.condition });
  }
  return origin
    ? selectNearestPage(reader, request, convertToUnitVector(origin))
    : selectPage(reader, request, { sortValue: sql`${sortKey}` });
}
