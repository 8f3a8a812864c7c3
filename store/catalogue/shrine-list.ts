import { sql } from "drizzle-orm";

import { calculateSquaredChord, convertToUnitVector } from "@/model/catalogue-blocks";
import { matchesPatterns } from "@/model/search/search-terms";
import {
  compareCursors,
  getSortOrigin,
  hasFilter,
  type ShrineCursor,
  type ShrinePage,
  type ShrineQuery,
} from "@/model/search/shrine-query";
import { createSortKey } from "@/model/search/sort-keys";
import type { ShrineSummary } from "@/model/shrine";
import { buildMatchCondition, selectCataloguePage } from "@/store/catalogue/catalogue-page";
import { planShrineQuery, type QueryPlan } from "@/store/catalogue/query-plan";
import { buildFilterCondition } from "@/store/catalogue/shrine-conditions";
import {
  createCursor,
  listCustomSummaries,
  type SortedShrine,
} from "@/store/catalogue/shrine-summary";
import type { QueryBuilder } from "@/store/database";

const PAGE_SIZE = 50;

async function listCustomMatches(
  reader: QueryBuilder,
  query: ShrineQuery,
  { hasCustomShrines, patterns }: QueryPlan,
): Promise<ShrineSummary[]> {
  if (!hasCustomShrines) return [];
  const summaries = await listCustomSummaries(
    reader,
    buildFilterCondition("custom_shrines", query),
  );
  return summaries.filter(({ name }) => patterns.length === 0 || matchesPatterns(name, patterns));
}

function calculateSortValue(shrine: ShrineSummary, query: ShrineQuery): SortedShrine["value"] {
  const origin = getSortOrigin(query);
  return origin
    ? calculateSquaredChord(convertToUnitVector(origin), convertToUnitVector(shrine))
    : createSortKey({ ...shrine, nameReading: "" }, query.language);
}

/** Returns a page of the catalogue's and the user's shrines whose name or reading matches. */
export async function listShrines(
  reader: QueryBuilder,
  query: ShrineQuery,
  cursor: ShrineCursor | null,
  pageSize = PAGE_SIZE,
): Promise<ShrinePage> {
  const plan = await planShrineQuery(reader, query, pageSize);
  // One extra row tells whether another page follows.
  const rows = await selectCataloguePage(reader, { query, plan, cursor, limit: pageSize + 1 });
  const customRows = (await listCustomMatches(reader, query, plan))
    .map((shrine) => ({ shrine, value: calculateSortValue(shrine, query) }))
    .filter((row) => !cursor || compareCursors(createCursor(row), cursor) > 0);

  const sortedRows = [...rows, ...customRows].sort((left, right) =>
    compareCursors(createCursor(left), createCursor(right)),
  );
  const lastRow = sortedRows.length > pageSize ? sortedRows[pageSize - 1] : undefined;
  return {
    shrines: sortedRows.slice(0, pageSize).map((row) => row.shrine),
    nextCursor: lastRow ? createCursor(lastRow) : null,
  };
}

/** Counts the shrines on all pages of `listShrines`. */
export async function countShrines(reader: QueryBuilder, query: ShrineQuery): Promise<number> {
  const plan = await planShrineQuery(reader, query, Infinity);
  const isUnfiltered = plan.patterns.length === 0 && !hasFilter(query);
  const [catalogueCount] = await reader.get<[number]>(
    isUnfiltered
      ? sql`select total(shrine_count) from catalogue_meta`
      : sql`select count(*) from ${plan.candidates?.source ?? sql`shrines`}
          where ${buildMatchCondition(query, plan)}`,
  );
  return catalogueCount + (await listCustomMatches(reader, query, plan)).length;
}
