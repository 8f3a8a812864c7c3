import { and, eq, not, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { createSearchPatterns } from "@/model/search/search-patterns";
import type { ShrineQuery } from "@/model/search/shrine-query";
import { shrines } from "@/store/catalogue/catalogue-tables";
import { isLiveVisit, savedShrines, visits } from "@/store/user-tables";

export const VISITED_SHRINE_IDS = sql`select distinct ${visits.shrineId} from ${visits} where ${isLiveVisit}`;

export const SAVED_SHRINE_IDS = sql`select ${savedShrines.id} from ${savedShrines} where ${savedShrines.deleted} = 0`;

export function buildVisitedCondition(shrineId: SQLiteColumn): SQL {
  return sql`exists (select 1 from ${visits} where ${eq(visits.shrineId, shrineId)} and ${isLiveVisit})`;
}

export function buildSavedCondition(shrineId: SQLiteColumn): SQL {
  return sql`exists (${SAVED_SHRINE_IDS} and ${eq(savedShrines.id, shrineId)})`;
}

/** Passes a list as one JSON parameter, which has no limit on its length. */
export function buildListCondition(column: SQLiteColumn, values: (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Uses `instr`, in which `%` and `_` are ordinary characters. `patterns` is not empty. */
export function buildPatternCondition(terms: SQLiteColumn, patterns: string[]): SQL {
  const conditions = patterns.map((pattern) => sql`instr(${terms}, ${pattern})`);
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/** Matches the rows of `shrines` whose name, reading or alias holds one of `patterns`. */
export function buildTermsCondition(patterns: string[]): SQL {
  const isNameMatch = buildPatternCondition(shrines.nameTerms, patterns);
  return sql`(${isNameMatch} or ${buildPatternCondition(shrines.aliasTerms, patterns)})`;
}

/** As `buildTermsCondition`, for text as typed. Blank `text` matches every row. */
export function buildNameCondition(text: string): SQL {
  const patterns = createSearchPatterns(text);
  return patterns.length === 0 ? sql`true` : buildTermsCondition(patterns);
}

/** Matches the rows of `table` that pass every filter of `query` other than its text. */
export function buildFilterCondition(
  table: { id: SQLiteColumn; prefectureCode: SQLiteColumn },
  { prefectureCode, visitedFilter, isSavedOnly }: ShrineQuery,
): SQL | undefined {
  return and(
    prefectureCode === null ? undefined : eq(table.prefectureCode, prefectureCode),
    visitedFilter === "visited" ? buildVisitedCondition(table.id) : undefined,
    visitedFilter === "unvisited" ? not(buildVisitedCondition(table.id)) : undefined,
    isSavedOnly ? buildSavedCondition(table.id) : undefined,
  );
}
