import { sql, type SQL } from "drizzle-orm";
import { compact } from "es-toolkit";

import type { ShrineQuery } from "@/model/search/shrine-query";
import { SAVED_SHRINE_IDS, VISITED_SHRINE_IDS } from "@/store/catalogue/shrine-conditions";
import { findNameCandidates } from "@/store/catalogue/text-candidates";
import type { QueryBuilder } from "@/store/database";
import { cacheUntilCommit } from "@/store/read-cache";

async function selectNumbers(reader: QueryBuilder, condition: SQL): Promise<Set<number>> {
  // One JSON value leaves SQLite faster than a row for each shrine.
  const [json] = await reader.get<[string]>(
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

/**
 * Returns the numbers of catalogue shrines that include every match, or null when neither the text
 * nor a filter narrows the catalogue.
 */
export async function findCandidates(
  reader: QueryBuilder,
  { visitedFilter, isSavedOnly, prefectureCode }: ShrineQuery,
  patterns: string[],
): Promise<number[] | null> {
  const filterSets = compact([
    isSavedOnly && (await getSavedNumbers(reader)),
    visitedFilter === "visited" && (await getVisitedNumbers(reader)),
    prefectureCode !== null &&
      (await selectNumbers(reader, sql`prefecture_code = ${prefectureCode}`)),
  ]);
  const textNumbers = patterns.length > 0 ? await findNameCandidates(reader, patterns) : null;
  const [firstSet] = filterSets;
  const numbers = textNumbers ?? (firstSet && [...firstSet]);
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
export function buildCandidateSource(numbers: number[] | null): SQL {
  if (!numbers) return sql`shrines`;
  // SQLite never reorders a cross join, so the numbers drive the query.
  return sql`json_each(${JSON.stringify(numbers)}) cross join shrines on shrines.number = value`;
}
