import { sql, type SQL } from "drizzle-orm";

import { listLookupGrams, selectGram, type GramStatistics } from "@/model/search/gram-index";
import { createSearchPatterns } from "@/model/search/search-patterns";
import type { ShrineQuery } from "@/model/search/shrine-query";
import { shrines } from "@/store/catalogue/catalogue-tables";
import { SAVED_SHRINE_IDS, VISITED_SHRINE_IDS } from "@/store/catalogue/shrine-conditions";
import type { QueryBuilder } from "@/store/database";

/** An indexed set of shrines that includes every match. */
export type CandidateSet = { condition: SQL; shrineCount: number };

export type QueryPlan = {
  patterns: string[];
  /** Null when the text is blank, or so common that a scan meets matches at once. */
  textCandidates: CandidateSet | null;
  /** The smallest set among the text's and the filters'. */
  candidates: CandidateSet | null;
  /** The estimated share of the catalogue that matches, at most 1. */
  selectivity: number;
  shrineCount: number;
  blockCount: number;
  hasCustomShrines: boolean;
};

type Statistics = [
  shrineCount: number | null,
  blockCount: number,
  hasCustomShrines: number,
  visitedCount: number | null,
  savedCount: number | null,
  prefectureCount: number | null,
  gramsJson: string,
];

/** A larger set is slower to read than a scan, so counting stops here. */
const MAX_CANDIDATE_COUNT = 3000;

function buildBoundedCount(isNeeded: boolean, ids: SQL): SQL {
  return isNeeded ? sql`(select count(*) from (${ids} limit ${MAX_CANDIDATE_COUNT}))` : sql`null`;
}

async function readStatistics(
  reader: QueryBuilder,
  query: ShrineQuery,
  patterns: string[],
): Promise<Statistics> {
  return reader.get<Statistics>(sql`select
    (select shrine_count from catalogue_meta),
    (select count(*) from shrine_blocks),
    exists (select 1 from custom_shrines where deleted = 0),
    ${buildBoundedCount(query.visitedFilter === "visited", VISITED_SHRINE_IDS)},
    ${buildBoundedCount(query.isSavedOnly, SAVED_SHRINE_IDS)},
    (select shrine_total from prefectures where code = ${query.prefectureCode}),
    (select json_group_array(json_object(
        'gram', gram, 'shrineCount', shrine_count, 'isRare', shrine_numbers is not null))
      from json_each(${JSON.stringify(patterns.flatMap(listLookupGrams))})
      cross join search_grams on gram = value)`);
}

function buildGramCondition(grams: (string | null)[]): SQL {
  return sql`${shrines.number} in (
    select value from search_grams, json_each(shrine_numbers) where gram in ${["", ...grams]})`;
}

/** Reads in one statement what decides between reading a candidate set and scanning in order. */
export async function planShrineQuery(
  reader: QueryBuilder,
  query: ShrineQuery,
): Promise<QueryPlan> {
  const patterns = createSearchPatterns(query.text);
  const [storedCount, blockCount, hasCustom, visitedCount, savedCount, prefectureCount, gramsJson] =
    await readStatistics(reader, query, patterns);
  const shrineCount = storedCount ?? 0;

  const gramStatistics: GramStatistics[] = JSON.parse(gramsJson);
  const selections = patterns.flatMap((pattern) => selectGram(pattern, gramStatistics) ?? []);
  const textCount = selections.reduce((sum, selection) => sum + selection.shrineCount, 0);
  const grams = selections.map((selection) => selection.gram);
  const textCandidates =
    patterns.length === 0 || grams.includes(null)
      ? null
      : { condition: buildGramCondition(grams), shrineCount: textCount };

  const filterSets = [
    { condition: sql`${shrines.id} in (${VISITED_SHRINE_IDS})`, shrineCount: visitedCount },
    { condition: sql`${shrines.id} in (${SAVED_SHRINE_IDS})`, shrineCount: savedCount },
    {
      condition: sql`${shrines.prefectureCode} = ${query.prefectureCode}`,
      shrineCount: prefectureCount,
    },
  ].filter((set): set is CandidateSet => set.shrineCount !== null);
  const [candidates = null] = [
    ...filterSets.filter((set) => set.shrineCount < MAX_CANDIDATE_COUNT),
    ...(textCandidates ? [textCandidates] : []),
  ].sort((left, right) => left.shrineCount - right.shrineCount);

  const selectivity = [
    patterns.length === 0 ? shrineCount : textCount,
    ...filterSets.map((set) => set.shrineCount),
  ].reduce((product, count) => product * Math.min(1, (count + 1) / (shrineCount + 1)), 1);

  return {
    patterns,
    textCandidates,
    candidates,
    selectivity,
    shrineCount,
    blockCount,
    hasCustomShrines: hasCustom === 1,
  };
}
