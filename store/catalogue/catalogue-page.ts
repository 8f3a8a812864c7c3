import sql, { empty, raw, type Sql } from "sql-template-tag";

import { convertToUnitVector, type UnitVector } from "@/model/catalogue-blocks";
import { createKeyGetter, splitIntoOrderedBatches } from "@/model/search/candidate-order";
import { getSortOrigin, type ShrineCursor, type ShrineQuery } from "@/model/search/shrine-query";
import { getSearchIndex } from "@/store/catalogue/search-index";
import { buildCandidateSource, findCandidates } from "@/store/catalogue/shrine-candidates";
import {
  buildFilterCondition,
  buildLimit,
  buildTextCondition,
} from "@/store/catalogue/shrine-conditions";
import { createCursor, selectSummaries, type SortedShrine } from "@/store/catalogue/shrine-summary";
import type { QueryBuilder } from "@/store/database";
import { cacheUntilCommit } from "@/store/read-cache";

type PageRequest = {
  query: ShrineQuery;
  patterns: string[];
  cursor: ShrineCursor | null;
  limit: number;
};

/** Fewer would need a second round from far away, where many blocks are equally near. */
const FIRST_BLOCK_COUNT = 10;
const BLOCK_GROWTH_FACTOR = 3;

const countBlocks = cacheUntilCommit(async (reader) => {
  const blockCount = await reader.selectValue<number>(sql`select count(*) from shrine_blocks`);
  return blockCount;
}, "catalogue");

function buildSquaredChord({ x, y, z }: UnitVector): Sql {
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
): Sql {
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
      where ${reachesCursor} order by min_distance limit ${buildLimit(blockCount)}))
    cross join shrines on number between first_number and last_number
      and ${buildSquaredChord(origin)} < distance_limit`;
}

function buildSortValue(query: ShrineQuery): Sql {
  const position = getSortOrigin(query);
  if (position) return buildSquaredChord(convertToUnitVector(position));
  return raw(`sort_key_${query.language}`);
}

/** Selects the rows of `source` that match the text and follow the cursor. */
function selectMatches(
  reader: QueryBuilder,
  { query, patterns, cursor }: PageRequest,
  source: Sql,
  additionalClauses: Sql = empty,
): Promise<SortedShrine[]> {
  const cursorCondition = cursor
    ? sql`and (sort_value, shrines.id) > (${cursor.sortValue}, ${cursor.id})`
    : empty;
  return selectSummaries(
    reader,
    sql`${buildSortValue(query)} as sort_value`,
    sql`from ${source} where ${buildTextCondition(patterns)} ${cursorCondition} ${additionalClauses}`,
  );
}

function selectPage(
  reader: QueryBuilder,
  request: PageRequest,
  source: Sql = sql`shrines`,
): Promise<SortedShrine[]> {
  return selectMatches(
    reader,
    request,
    source,
    sql`and ${buildFilterCondition("shrines", request.query)}
      order by sort_value, shrines.id limit ${buildLimit(request.limit)}`,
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
  const { cursor, limit } = request;
  if (blockCount >= (await countBlocks(reader))) return selectPage(reader, request);

  const rows = await selectPage(reader, request, buildBlockSource(origin, cursor, blockCount));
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

/**
 * Reads the rows of `candidates` in ordered batches until there are enough for the page. A catalogue
 * swap meanwhile renumbers the shrines; its commit makes the screens discard that read.
 */
async function selectCandidateRows(
  reader: QueryBuilder,
  request: PageRequest,
  candidates: number[],
): Promise<SortedShrine[]> {
  const getKey = createKeyGetter(await getSearchIndex(reader), request.query);
  const rows: SortedShrine[] = [];
  for (const batch of splitIntoOrderedBatches(candidates, getKey, request.limit)) {
    rows.push(...(await selectMatches(reader, request, buildCandidateSource(batch))));
    if (rows.length >= request.limit) break;
  }
  return rows;
}

/**
 * Returns at least the first `limit` of the catalogue's matches after `cursor`. Candidates' rows are
 * left for the caller to sort. Without candidates, the shrines are scanned and returned in order.
 */
export async function selectCataloguePage(
  reader: QueryBuilder,
  request: PageRequest,
): Promise<SortedShrine[]> {
  const candidates = await findCandidates(reader, request.query, request.patterns);
  if (candidates) return selectCandidateRows(reader, request, candidates);
  const position = getSortOrigin(request.query);
  return position
    ? selectNearestPage(reader, request, convertToUnitVector(position), FIRST_BLOCK_COUNT)
    : selectPage(reader, request);
}
