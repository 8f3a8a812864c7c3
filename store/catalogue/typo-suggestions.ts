import sql from "sql-template-tag";

import { WELL_KNOWN_PROMINENCE } from "@/model/catalogue";
import { TERM_START } from "@/model/search/search-terms";
import type { SearchSuggestion, ShrineQuery } from "@/model/search/shrine-query";
import { findClosestNumbers, isCorrectable, type ShrineTerm } from "@/model/search/typo-search";
import { buildCandidateSource } from "@/store/catalogue/shrine-candidates";
import { buildFilterCondition, buildLimit } from "@/store/catalogue/shrine-conditions";
import { selectSummaries } from "@/store/catalogue/shrine-summary";
import type { QueryBuilder } from "@/store/database";
import { cacheUntilCommit } from "@/store/read-cache";

const MAX_SUGGESTION_COUNT = 3;

const listWellKnownTerms = cacheUntilCommit(async (reader): Promise<ShrineTerm[]> => {
  const rows = await reader.selectRows<[number, string]>(sql`
    select number, name_terms || alias_terms from shrines
    where prominence >= ${WELL_KNOWN_PROMINENCE}`);
  return rows.flatMap(([number, terms]) =>
    terms.split(TERM_START).map((term) => ({ number, term })),
  );
}, "catalogue");

/** Suggests the well-known shrines whose romanized name or alias `pattern` misspells. */
export async function findTypoSuggestions(
  reader: QueryBuilder,
  query: ShrineQuery,
  pattern: string,
): Promise<SearchSuggestion[]> {
  if (!isCorrectable(pattern)) return [];
  const numbers = findClosestNumbers(pattern, await listWellKnownTerms(reader));
  const rows = await selectSummaries(
    reader,
    sql`prominence`,
    sql`from ${buildCandidateSource(numbers)} where ${buildFilterCondition("shrines", query)}
      order by prominence desc, shrines.id limit ${buildLimit(MAX_SUGGESTION_COUNT)}`,
  );
  return rows.map(({ shrine }) => ({ shrine, matchedAlias: null, strength: "strong" }));
}
