import sql, { join, raw, type Sql } from "sql-template-tag";

import { createSearchPatterns } from "@/model/search/search-patterns";
import type { ShrineQuery } from "@/model/search/shrine-query";

type ShrineTable = "shrines" | "custom_shrines";
type IdColumn = `${ShrineTable}.id` | "visits.shrine_id";
type TermsColumn = "name_terms" | "alias_terms" | "area_terms";

export const VISITED_SHRINE_IDS = sql`select distinct shrine_id from visits where deleted = 0`;

export const SAVED_SHRINE_IDS = sql`select shrine_id from saved_shrines where deleted = 0`;

export function buildVisitedCondition(idColumn: IdColumn): Sql {
  return raw(`exists (select 1 from visits where shrine_id = ${idColumn} and deleted = 0)`);
}

export function buildSavedCondition(idColumn: IdColumn): Sql {
  return raw(`exists (select 1 from saved_shrines where shrine_id = ${idColumn} and deleted = 0)`);
}

/** Passes a list as one JSON parameter, which has no limit on its length. */
export function buildList(values: (string | number)[]): Sql {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}

export function buildAnyCondition(conditions: Sql[]): Sql {
  return conditions.length === 0 ? sql`false` : join(conditions, " or ", "(", ")");
}

/** Uses `instr`, in which `%` and `_` are ordinary characters. */
export function buildPatternCondition(column: TermsColumn, patterns: string[]): Sql {
  return buildAnyCondition(patterns.map((pattern) => sql`instr(${raw(column)}, ${pattern}) > 0`));
}

/** Matches the rows of `shrines` whose name holds one of `patterns`, or all when there is none. */
export function buildTextCondition(patterns: string[]): Sql {
  return patterns.length === 0 ? sql`true` : buildPatternCondition("name_terms", patterns);
}

/** Matches the rows of `shrines` whose name, reading or alias holds one of `patterns`. */
export function buildTermsCondition(patterns: string[]): Sql {
  const isNameMatch = buildPatternCondition("name_terms", patterns);
  return sql`(${isNameMatch} or ${buildPatternCondition("alias_terms", patterns)})`;
}

/** As `buildTermsCondition`, for text as typed. Blank `text` matches every row. */
export function buildNameCondition(text: string): Sql {
  const patterns = createSearchPatterns(text);
  return patterns.length === 0 ? sql`true` : buildTermsCondition(patterns);
}

/**
 * Matches the rows of `table` that pass every filter of `query` other than its text. The filters
 * are parameters, so that one prepared statement serves them all.
 */
export function buildFilterCondition(
  table: ShrineTable,
  { prefectureCode, visitedFilter, isSavedOnly }: ShrineQuery,
): Sql {
  const isVisited = visitedFilter === "all" ? null : Number(visitedFilter === "visited");
  return sql`coalesce(prefecture_code = ${prefectureCode}, true)
    and (${isVisited} is null or ${buildVisitedCondition(`${table}.id`)} = ${isVisited})
    and (not ${Number(isSavedOnly)} or ${buildSavedCondition(`${table}.id`)})`;
}

/** SQLite prepares a statement again on every run if its LIMIT is a bare parameter. */
export function buildLimit(rowCount: number): Sql {
  return sql`cast(${rowCount} as integer)`;
}
