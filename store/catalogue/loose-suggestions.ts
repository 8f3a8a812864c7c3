import sql, { join, raw, type Sql } from "sql-template-tag";

import { FAMOUS_PROMINENCE } from "@/model/catalogue";
import { createLooseInterpretations, type SearchToken } from "@/model/search/loose-search";
import type { SearchSuggestion, ShrineQuery } from "@/model/search/shrine-query";
import { buildCandidateSource } from "@/store/catalogue/shrine-candidates";
import {
  buildAnyCondition,
  buildFilterCondition,
  buildLimit,
  buildPatternCondition,
  buildTermsCondition,
} from "@/store/catalogue/shrine-conditions";
import { selectSummaries } from "@/store/catalogue/shrine-summary";
import { findTermCandidates } from "@/store/catalogue/text-candidates";
import type { QueryBuilder } from "@/store/database";

const MAX_SUGGESTION_COUNT = 50;

/** Every token matches the name or the area, and at least one matches the name. */
function buildInterpretationCondition(tokens: SearchToken[]): Sql {
  const tokenConditions = tokens.map(({ namePatterns, areaPatterns }) =>
    buildAnyCondition([
      buildTermsCondition(namePatterns),
      buildPatternCondition("area_terms", areaPatterns),
    ]),
  );
  const isNameMatch = buildTermsCondition(tokens.flatMap((token) => token.namePatterns));
  return join([isNameMatch, ...tokenConditions], " and ");
}

/** Suggests shrines for text that matches no name or alias as a whole, best known first. */
export async function findLooseSuggestions(
  reader: QueryBuilder,
  query: ShrineQuery,
): Promise<SearchSuggestion[]> {
  const interpretations = createLooseInterpretations(query.text);
  if (interpretations.length === 0) return [];

  // A cheap test on the shortest patterns spares most shrines the join and the full condition.
  const patterns = [...new Set(interpretations.flat().flatMap((token) => token.namePatterns))];
  const shortestPatterns = patterns.filter(
    (pattern) => !patterns.some((other) => other !== pattern && pattern.includes(other)),
  );
  const candidates = await findTermCandidates(reader, shortestPatterns);
  const rows = await selectSummaries<number>(
    reader,
    sql`+prominence as rank`,
    sql`from ${buildCandidateSource(candidates)} cross join shrine_details using (number)
      where ${buildTermsCondition(shortestPatterns)} and ${buildFilterCondition("shrines", query)}
        and ${buildAnyCondition(interpretations.map(buildInterpretationCondition))}
      order by rank desc, ${raw(`sort_key_${query.language}`)}
      limit ${buildLimit(MAX_SUGGESTION_COUNT)}`,
  );
  return rows.map(({ shrine, value: prominence }) => ({
    shrine,
    matchedAlias: null,
    strength: prominence >= FAMOUS_PROMINENCE ? "leading" : "strong",
  }));
}
