import sql from "sql-template-tag";

import { calculateSquaredChord, convertToUnitVector } from "@/model/catalogue-blocks";
import { createSearchPatterns } from "@/model/search/search-patterns";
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
import { selectCataloguePage } from "@/store/catalogue/catalogue-page";
import { buildCandidateSource, findCandidates } from "@/store/catalogue/shrine-candidates";
import { buildFilterCondition, buildTextCondition } from "@/store/catalogue/shrine-conditions";
import {
  createCursor,
  listCustomSummaries,
  type SortedShrine,
} from "@/store/catalogue/shrine-summary";
import type { QueryBuilder } from "@/store/database";
import { cacheUntilCommit } from "@/store/read-cache";

const PAGE_SIZE = 50;

const hasCustomShrines = cacheUntilCommit(async (reader) => {
  const rows = await reader.selectRows(sql`select 1 from custom_shrines where deleted = 0 limit 1`);
  return rows.length > 0;
});

async function listCustomMatches(
  reader: QueryBuilder,
  query: ShrineQuery,
  patterns: string[],
): Promise<ShrineSummary[]> {
  if (!(await hasCustomShrines(reader))) return [];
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
  const patterns = createSearchPatterns(query.text);
  // One extra row tells whether another page follows.
  const rows = await selectCataloguePage(reader, { query, patterns, cursor, limit: pageSize + 1 });
  const customRows = (await listCustomMatches(reader, query, patterns))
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
  const patterns = createSearchPatterns(query.text);
  const candidates = await findCandidates(reader, query, patterns);
  const catalogueCount = await reader.selectValue<number>(
    patterns.length === 0 && !hasFilter(query)
      ? sql`select total(shrine_count) from catalogue_meta`
      : sql`select count(*) from ${buildCandidateSource(candidates)}
          where ${buildTextCondition(patterns)} and ${buildFilterCondition("shrines", query)}`,
  );
  return catalogueCount + (await listCustomMatches(reader, query, patterns)).length;
}
