import { and, sql, type SQL } from "drizzle-orm";

import { createSearchPatterns } from "@/model/search/search-patterns";
import type { ShrineQuery } from "@/model/search/shrine-query";

// These fragments run on every keystroke. They name columns as plain text, because Drizzle takes
// longer to render a statement of column objects than SQLite takes to run it.

type ShrineTable = "shrines" | "custom_shrines";
type IdColumn = `${ShrineTable}.id` | "visits.shrine_id";
type TermsColumn = "name_terms" | "alias_terms" | "area_terms";

export const VISITED_SHRINE_IDS = sql`select distinct shrine_id from visits where deleted = 0`;

export const SAVED_SHRINE_IDS = sql`select shrine_id from saved_shrines where deleted = 0`;

export function buildVisitedCondition(idColumn: IdColumn): SQL {
  return sql.raw(`exists (select 1 from visits where shrine_id = ${idColumn} and deleted = 0)`);
}

export function buildSavedCondition(idColumn: IdColumn): SQL {
  return sql.raw(
    `exists (select 1 from saved_shrines where shrine_id = ${idColumn} and deleted = 0)`,
  );
}

/** Passes a list as one JSON parameter, which has no limit on its length. */
export function buildList(values: (string | number)[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}

/** Uses `instr`, in which `%` and `_` are ordinary characters. */
export function buildPatternCondition(column: TermsColumn, patterns: string[]): SQL {
  if (patterns.length === 0) return sql`false`;
  const conditions = patterns.map((pattern) => sql`instr(${sql.raw(column)}, ${pattern}) > 0`);
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/** Matches the rows of `shrines` whose name, reading or alias holds one of `patterns`. */
export function buildTermsCondition(patterns: string[]): SQL {
  const isNameMatch = buildPatternCondition("name_terms", patterns);
  return sql`(${isNameMatch} or ${buildPatternCondition("alias_terms", patterns)})`;
}

/** As `buildTermsCondition`, for text as typed. Blank `text` matches every row. */
export function buildNameCondition(text: string): SQL {
  const patterns = createSearchPatterns(text);
  return patterns.length === 0 ? sql`true` : buildTermsCondition(patterns);
}

/** Matches the rows of `table` that pass every filter of `query` other than its text. */
export function buildFilterCondition(
  table: ShrineTable,
  { prefectureCode, visitedFilter, isSavedOnly }: ShrineQuery,
): SQL {
  const isVisited = buildVisitedCondition(`${table}.id`);
  const condition = and(
    prefectureCode === null ? undefined : sql`prefecture_code = ${prefectureCode}`,
    visitedFilter === "visited" ? isVisited : undefined,
    visitedFilter === "unvisited" ? sql`not ${isVisited}` : undefined,
    isSavedOnly ? buildSavedCondition(`${table}.id`) : undefined,
  );
  return condition ?? sql`true`;
}
