import { and, desc, gte, or, sql, type SQL } from "drizzle-orm";

import { createSearchPatterns } from "@/model/search/search-patterns";
import { matchesPatterns, TERM_START } from "@/model/search/search-terms";
import type { SearchHighlights, ShrineQuery } from "@/model/search/shrine-query";
import type { ShrineSummary } from "@/model/shrine";
import { shrines } from "@/store/catalogue/catalogue-tables";
import { findLooseSuggestions } from "@/store/catalogue/loose-suggestions";
import { planShrineQuery, type QueryPlan } from "@/store/catalogue/query-plan";
import {
  buildFilterCondition,
  buildPatternCondition,
  buildTermsCondition,
} from "@/store/catalogue/shrine-conditions";
import { SUMMARY_FIELDS } from "@/store/catalogue/shrine-summary";
import type { QueryBuilder } from "@/store/database";

type RankedMatch = {
  shrine: ShrineSummary;
  prominence: number;
  /** Null when the name or reading matches. */
  aliasesJson: string | null;
};

const BEST_KNOWN_PROMINENCE = 20;
const FAMOUS_PROMINENCE = 50;
/** Added to the prominence of a shrine that matches at the start of a name: "usa" means Usa. */
const PREFIX_BONUS = 25;
const MAX_BEST_KNOWN_COUNT = 3;
const MAX_LEADING_COUNT = 3;
const MAX_MATCH_COUNT = 20;

/** Returns the well-known name matches and the alias matches, likeliest target first. */
function selectRankedMatches(
  reader: QueryBuilder,
  query: ShrineQuery,
  { patterns, candidates, textCandidates }: QueryPlan,
): Promise<RankedMatch[]> {
  const isNameMatch = buildPatternCondition(shrines.nameTerms, patterns);
  const isAliasMatch = buildPatternCondition(shrines.aliasTerms, patterns);
  const isWellKnown = gte(shrines.prominence, BEST_KNOWN_PROMINENCE);
  const prefixes = patterns.map((pattern) => TERM_START + pattern.replace(TERM_START, ""));
  const isPrefixMatch = sql`iif(${isNameMatch},
    ${buildPatternCondition(shrines.nameTerms, prefixes)},
    ${buildPatternCondition(shrines.aliasTerms, prefixes)}) > 0`;
  // Common text has plenty of name matches, so it needs no obscure suggestions.
  const matchCondition: SQL | undefined = textCandidates
    ? and(
        candidates?.condition,
        or(isWellKnown, sql`${shrines.aliasTerms} != ''`),
        sql`iif(${isNameMatch}, ${isWellKnown}, ${isAliasMatch})`,
      )
    : and(isWellKnown, buildTermsCondition(patterns));

  return reader
    .select({
      shrine: SUMMARY_FIELDS,
      prominence: shrines.prominence,
      aliasesJson: sql<string | null>`iif(${isNameMatch}, null,
        (select aliases from shrine_details where shrine_details.number = shrines.number))`,
    })
    .from(shrines)
    .where(and(matchCondition, buildFilterCondition(shrines, query)))
    .orderBy(desc(sql`${shrines.prominence} + ${PREFIX_BONUS} * (${isPrefixMatch})`), shrines.id)
    .limit(MAX_MATCH_COUNT);
}

/** Ignores the filters: text that names a shrine is not reinterpreted because they hide it. */
async function hasAnyMatch(
  reader: QueryBuilder,
  { patterns, textCandidates }: QueryPlan,
): Promise<boolean> {
  if (!textCandidates) return true;
  const [hasMatch] = await reader.get<[number]>(sql`select exists (
    select 1 from ${shrines} where ${textCandidates.condition} and ${buildTermsCondition(patterns)})`);
  return hasMatch === 1;
}

/** Prefers an alias in the script that was typed: "shimogamo" shows the Latin one. */
function selectMatchedAlias(aliases: string[], patterns: string[]): string | null {
  const isLatin = (text: string): boolean => /[a-z]/i.test(text);
  const matches = aliases.filter((alias) => matchesPatterns(alias, patterns));
  return matches.find((alias) => isLatin(alias) === patterns.some(isLatin)) ?? matches[0] ?? null;
}

/** Returns what `arrangeSearchSections` shows around the pages of `listShrines`. */
export async function findSearchHighlights(
  reader: QueryBuilder,
  query: ShrineQuery,
): Promise<SearchHighlights> {
  if (createSearchPatterns(query.text).length === 0) return { bestKnown: [], suggestions: [] };
  const plan = await planShrineQuery(reader, query);
  const matches = await selectRankedMatches(reader, query, plan);
  if (matches.length === 0 && !(await hasAnyMatch(reader, plan))) {
    return { bestKnown: [], suggestions: await findLooseSuggestions(reader, query) };
  }

  const nameMatches = matches.filter((match) => match.aliasesJson === null);
  const topNameIndex = nameMatches[0] ? matches.indexOf(nameMatches[0]) : Infinity;
  const leadingLimit = Math.min(topNameIndex, MAX_LEADING_COUNT);
  return {
    bestKnown: nameMatches.slice(0, MAX_BEST_KNOWN_COUNT).map((match) => match.shrine),
    suggestions: matches.flatMap(({ shrine, prominence, aliasesJson }, index) => {
      if (aliasesJson === null) return [];
      const matchedAlias = selectMatchedAlias(JSON.parse(aliasesJson), plan.patterns);
      const isLeading = index < leadingLimit && prominence >= FAMOUS_PROMINENCE;
      return [{ shrine, matchedAlias, isLeading }];
    }),
  };
}
