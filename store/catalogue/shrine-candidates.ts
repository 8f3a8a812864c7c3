import { compact, memoize } from "es-toolkit";
import sql, { type Sql } from "sql-template-tag";

import type { ShrineQuery } from "@/model/search/shrine-query";
import { getSearchIndex } from "@/store/catalogue/search-index";
import { SAVED_SHRINE_IDS, VISITED_SHRINE_IDS } from "@/store/catalogue/shrine-conditions";
import { findNameCandidates } from "@/store/catalogue/text-candidates";
import type { QueryBuilder } from "@/store/database";
import { cacheUntilCommit } from "@/store/read-cache";

/** A scan fills a page of a filter that more shrines pass sooner than they can be ordered. */
const MAX_CANDIDATE_SHARE = 0.2;

async function selectNumbers(reader: QueryBuilder, condition: Sql): Promise<Set<number>> {
  // One JSON value leaves SQLite faster than a row for each shrine.
  const json = await reader.selectValue<string>(
    sql`select json_group_array(number) from shrines where ${condition}`,
  );
  return new Set<number>(JSON.parse(json));
}

const getVisitedNumbers = cacheUntilCommit((reader) =>
  selectNumbers(reader, sql`id in (${VISITED_SHRINE_IDS})`),
);

const getSavedNumbers = cacheUntilCommit((reader) =>
  selectNumbers(reader, sql`id in (${SAVED_SHRINE_IDS})`),
);

const createPrefectureRead = memoize((prefectureCode: number) =>
  cacheUntilCommit(
    (reader) => selectNumbers(reader, sql`prefecture_code = ${prefectureCode}`),
    "catalogue",
  ),
);

/** Returns null unless `filterSet` is a small part of the catalogue. */
async function listSelectiveNumbers(
  reader: QueryBuilder,
  filterSet: Set<number> | undefined,
): Promise<number[] | null> {
  if (!filterSet) return null;
  const shrineCount = (await getSearchIndex(reader)).nameRanks.en.length;
  return filterSet.size <= MAX_CANDIDATE_SHARE * shrineCount ? [...filterSet] : null;
}

/**
 * Returns the numbers of the shrines that pass the filters and may match `patterns`, or null when
 * neither the text nor a filter narrows the catalogue.
 */
export async function findCandidates(
  reader: QueryBuilder,
  { visitedFilter, isSavedOnly, prefectureCode }: ShrineQuery,
  patterns: string[],
): Promise<number[] | null> {
  const filterSets = compact([
    isSavedOnly && (await getSavedNumbers(reader)),
    visitedFilter === "visited" && (await getVisitedNumbers(reader)),
    prefectureCode !== null && (await createPrefectureRead(prefectureCode)(reader)),
  ]);
  const textNumbers = patterns.length > 0 ? await findNameCandidates(reader, patterns) : null;
  const numbers = textNumbers ?? (await listSelectiveNumbers(reader, filterSets[0]));
  if (!numbers) return null;

  const includedNumbers = filterSets.reduce(
    (remaining, set) => remaining.filter((number) => set.has(number)),
    numbers,
  );
  if (visitedFilter !== "unvisited") return includedNumbers;
  const visitedNumbers = await getVisitedNumbers(reader);
  return includedNumbers.filter((number) => !visitedNumbers.has(number));
}

/** Builds a FROM clause for the shrines of `numbers`, or for all when it is null. */
export function buildCandidateSource(numbers: number[] | null): Sql {
  if (!numbers) return sql`shrines`;
  // SQLite never reorders a cross join, so the numbers drive the query.
  return sql`json_each(${JSON.stringify(numbers)}) cross join shrines on shrines.number = value`;
}
