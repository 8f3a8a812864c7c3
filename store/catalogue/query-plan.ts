import { sql, type SQL } from "drizzle-orm";

import {
  listLookupGrams,
  selectGram,
  type GramField,
  type GramStatistics,
} from "@/model/search/gram-index";
import { createSearchPatterns } from "@/model/search/search-patterns";
import type { ShrineQuery } from "@/model/search/shrine-query";
import { SAVED_SHRINE_IDS, VISITED_SHRINE_IDS } from "@/store/catalogue/shrine-conditions";
import type { QueryBuilder } from "@/store/database";

/** A FROM clause whose rows of `shrines` include every match. */
export type CandidateSet = { source: SQL; shrineCount: number };

/** `candidates` is null when the text is so common that a scan soon meets enough matches. */
type TextPlan = { candidates: CandidateSet | null; shrineCount: number };

export type QueryPlan = {
  patterns: string[];
  /** The smallest set among the text's and the filters', or null when a scan is cheaper. */
  candidates: CandidateSet | null;
  /** The estimated number of matches; never 0. */
  matchCount: number;
  blockCount: number;
  hasCustomShrines: boolean;
};

type Statistics = [
  shrineCount: number,
  blockCount: number,
  hasCustomShrines: number,
  visitedCount: number | null,
  savedCount: number | null,
  prefectureCount: number | null,
  gramsJson: string,
];

/** The visited and saved shrines are counted only up to here; a larger set is never read whole. */
const MAX_CANDIDATE_COUNT = 2500;

function buildBoundedCount(isNeeded: boolean, ids: SQL): SQL {
  return isNeeded ? sql`(select count(*) from (${ids} limit ${MAX_CANDIDATE_COUNT}))` : sql`null`;
}

function buildGramStatistics(field: GramField, patterns: string[]): SQL {
  return sql`select json_group_array(json_object(
      'gram', gram, 'shrineCount', shrine_count, 'isRare', shrine_numbers is not null))
    from json_each(${JSON.stringify([...new Set(patterns.flatMap(listLookupGrams))])})
    cross join search_grams on field = ${field} and gram = value`;
}

function createTextPlan(field: GramField, patterns: string[], gramsJson: string): TextPlan {
  const statistics: GramStatistics[] = JSON.parse(gramsJson);
  const selections = patterns.flatMap((pattern) => selectGram(pattern, statistics) ?? []);
  const shrineCount = selections.reduce((sum, selection) => sum + selection.shrineCount, 0);
  const grams = [...new Set(selections.map((selection) => selection.gram))];
  if (grams.includes(null)) return { candidates: null, shrineCount };

  // SQLite never reorders a cross join, so the candidates drive the query.
  const source = sql`(select ${grams.length > 1 ? sql`distinct` : undefined} value as candidate
      from search_grams, json_each(shrine_numbers) where field = ${field} and gram in ${grams})
    cross join shrines on number = candidate`;
  return { candidates: { source, shrineCount }, shrineCount };
}

/** Returns the shrines that may hold one of `patterns` in `field`, or null if many do. */
export async function findTextCandidates(
  reader: QueryBuilder,
  field: GramField,
  patterns: string[],
): Promise<CandidateSet | null> {
  const [gramsJson] = await reader.get<[string]>(buildGramStatistics(field, patterns));
  return createTextPlan(field, patterns, gramsJson).candidates;
}

function createIdSet(ids: SQL, shrineCount: number | null): CandidateSet[] {
  if (shrineCount === null || shrineCount >= MAX_CANDIDATE_COUNT) return [];
  return [{ source: sql`(${ids}) cross join shrines on id = shrine_id`, shrineCount }];
}

/** Reads in one statement what decides between reading a candidate set and scanning in order. */
export async function planShrineQuery(
  reader: QueryBuilder,
  query: ShrineQuery,
  pageSize: number,
): Promise<QueryPlan> {
  const patterns = createSearchPatterns(query.text);
  const [shrineCount, blockCount, hasCustom, visitedCount, savedCount, prefectureCount, gramsJson] =
    await reader.get<Statistics>(sql`select
      coalesce((select shrine_count from catalogue_meta), 0),
      (select count(*) from shrine_blocks),
      exists (select 1 from custom_shrines where deleted = 0),
      ${buildBoundedCount(query.visitedFilter === "visited", VISITED_SHRINE_IDS)},
      ${buildBoundedCount(query.isSavedOnly, SAVED_SHRINE_IDS)},
      (select shrine_total from prefectures where code = ${query.prefectureCode}),
      (${buildGramStatistics("name", patterns)})`);
  const textPlan = patterns.length > 0 ? createTextPlan("name", patterns, gramsJson) : null;

  // Assumes that the filters are independent.
  const selectivity = [textPlan?.shrineCount, visitedCount, savedCount, prefectureCount]
    .map((count) => Math.min(1, ((count ?? shrineCount) + 1) / (shrineCount + 1)))
    .reduce((product, share) => product * share);

  // SQLite reads a prefecture through its index by itself.
  const prefectureSets =
    prefectureCount === null ? [] : [{ source: sql`shrines`, shrineCount: prefectureCount }];
  const [smallestSet = null] = [
    ...(textPlan?.candidates ? [textPlan.candidates] : []),
    ...createIdSet(VISITED_SHRINE_IDS, visitedCount),
    ...createIdSet(SAVED_SHRINE_IDS, savedCount),
    ...prefectureSets,
  ].sort((left, right) => left.shrineCount - right.shrineCount);
  // Rare text may match far fewer shrines than its gram does, and a prefecture may be far from
  // the origin. Either would make a scan much longer than estimated.
  const isScanPredictable = !textPlan?.candidates && prefectureCount === null;
  const isScanCheaper =
    isScanPredictable && pageSize / selectivity < (smallestSet?.shrineCount ?? 0);

  return {
    patterns,
    candidates: isScanCheaper ? null : smallestSet,
    matchCount: selectivity * (shrineCount + 1),
    blockCount,
    hasCustomShrines: hasCustom === 1,
  };
}
