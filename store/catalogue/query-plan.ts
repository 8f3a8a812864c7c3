import { sql, type SQL } from "drizzle-orm";
import { compact, minBy, sumBy, uniq } from "es-toolkit";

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

/** Unless `isRare`, `source` omits matches; see `GramIndexOptions`. */
type TextCandidates = CandidateSet & { isRare: boolean };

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
  visitCount: number,
  savedCount: number,
  prefectureCount: number | null,
  gramsJson: string,
];

/** The cost of passing a row in a scan, relative to that of looking up a candidate. */
const SCANNED_ROW_COST = 0.3;

function buildGramStatistics(field: GramField, patterns: string[]): SQL {
  return sql`select json_group_array(json_object(
      'gram', gram, 'shrineCount', shrine_count, 'isRare', is_rare))
    from json_each(${JSON.stringify(uniq(patterns.flatMap(listLookupGrams)))})
    cross join search_grams on field = ${field} and gram = value`;
}

function createTextCandidates(
  field: GramField,
  patterns: string[],
  gramsJson: string,
): TextCandidates {
  const statistics: GramStatistics[] = JSON.parse(gramsJson);
  const grams = uniq(patterns.flatMap((pattern) => selectGram(pattern, statistics) ?? []));
  // SQLite never reorders a cross join, so the candidates drive the query.
  const source = sql`(select ${grams.length > 1 ? sql`distinct` : undefined} value as candidate
      from search_grams, json_each(shrine_numbers)
      where field = ${field} and gram in ${grams.map(({ gram }) => gram)})
    cross join shrines on number = candidate`;
  return {
    source,
    shrineCount: sumBy(grams, (gram) => gram.shrineCount),
    isRare: grams.every((gram) => gram.isRare),
  };
}

/** Looks up the shrines that may hold one of `patterns` in `field`. */
export async function findTextCandidates(
  reader: QueryBuilder,
  field: GramField,
  patterns: string[],
): Promise<TextCandidates> {
  const [gramsJson] = await reader.get<[string]>(buildGramStatistics(field, patterns));
  return createTextCandidates(field, patterns, gramsJson);
}

function createIdSource(ids: SQL): SQL {
  return sql`(${ids}) cross join shrines on id = shrine_id`;
}

/** Reads in one statement what decides between reading a candidate set and scanning in order. */
export async function planShrineQuery(
  reader: QueryBuilder,
  query: ShrineQuery,
  pageSize: number,
): Promise<QueryPlan> {
  const patterns = createSearchPatterns(query.text);
  // Whole-table counts cost almost nothing, and an upper bound is enough.
  const [shrineCount, blockCount, hasCustom, visitCount, savedCount, prefectureCount, gramsJson] =
    await reader.get<Statistics>(sql`select
      coalesce((select shrine_count from catalogue_meta), 0),
      (select count(*) from shrine_blocks),
      exists (select 1 from custom_shrines where deleted = 0),
      (select count(*) from visits),
      (select count(*) from saved_shrines),
      (select shrine_total from prefectures where code = ${query.prefectureCode}),
      (${buildGramStatistics("name", patterns)})`);

  const textSet = patterns.length > 0 && createTextCandidates("name", patterns, gramsJson);
  const filterSets = compact([
    query.visitedFilter === "visited" && {
      source: createIdSource(VISITED_SHRINE_IDS),
      shrineCount: visitCount,
    },
    query.isSavedOnly && { source: createIdSource(SAVED_SHRINE_IDS), shrineCount: savedCount },
    // SQLite reads a prefecture through its index by itself.
    prefectureCount !== null && { source: sql`shrines`, shrineCount: prefectureCount },
  ]);
  // Assumes that the conditions are independent.
  const selectivity = compact([textSet, ...filterSets])
    .map((set) => Math.min(1, (set.shrineCount + 1) / (shrineCount + 1)))
    .reduce((product, share) => product * share, 1);

  const rareTextSets = textSet && textSet.isRare ? [textSet] : [];
  const smallestSet = minBy([...rareTextSets, ...filterSets], (set) => set.shrineCount);
  // Rare text may match far fewer shrines than its gram does, and a prefecture may be far from
  // the origin. Either would make a scan much longer than estimated.
  const isScanPredictable = rareTextSets.length === 0 && prefectureCount === null;
  const scanCost = (pageSize / selectivity) * SCANNED_ROW_COST;
  const isScanCheaper = !smallestSet || (isScanPredictable && scanCost < smallestSet.shrineCount);

  return {
    patterns,
    candidates: isScanCheaper ? null : smallestSet,
    matchCount: selectivity * (shrineCount + 1),
    blockCount,
    hasCustomShrines: hasCustom === 1,
  };
}
