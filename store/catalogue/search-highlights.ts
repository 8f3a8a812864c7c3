import { partition, uniqBy } from "es-toolkit";
import sql from "sql-template-tag";

import { FAMOUS_PROMINENCE, WELL_KNOWN_PROMINENCE } from "@/model/catalogue";
import {
  createAliasPatterns,
  createSearchPatterns,
  createShrineTypePatterns,
} from "@/model/search/search-patterns";
import { matchesPatterns, TERM_START } from "@/model/search/search-terms";
import type {
  SearchHighlights,
  SearchSuggestion,
  ShrineQuery,
  SuggestionStrength,
} from "@/model/search/shrine-query";
import type { ShrineSummary } from "@/model/shrine";
import { findLooseSuggestions } from "@/store/catalogue/loose-suggestions";
import { buildCandidateSource } from "@/store/catalogue/shrine-candidates";
import {
  buildFilterCondition,
  buildLimit,
  buildPatternCondition,
} from "@/store/catalogue/shrine-conditions";
import { selectSummaries } from "@/store/catalogue/shrine-summary";
import { buildGramQuery, findNameCandidates } from "@/store/catalogue/text-candidates";
import { findTypoSuggestions } from "@/store/catalogue/typo-suggestions";
import type { QueryBuilder } from "@/store/database";

/** `aliases` is null when the name or reading matches. */
type RankedMatch = {
  shrine: ShrineSummary;
  prominence: number;
  score: number;
  aliases: string[] | null;
};

/** Added to the prominence of a shrine that matches at the start of a name: "usa" means Usa. */
const PREFIX_BONUS = 25;
const MAX_BEST_KNOWN_COUNT = 3;
const MAX_LEADING_COUNT = 3;
const MAX_MATCH_COUNT = 12;

/** So few sounds occur inside unrelated names: "oji" in Hokkaido Jingu, "usa" in Asakusa. */
const SHORT_PHONETIC_TEXT = /^([a-z]{1,3}|[ぁ-ゖ]{1,2})$/;
const LATIN_LETTER = /[a-z]/i;
const SEVERAL_LATIN_WORDS = /[a-z]\s+[a-z]/i;

function anchorPatterns(patterns: string[]): string[] {
  return patterns.map((pattern) => TERM_START + pattern.replace(TERM_START, ""));
}

/**
 * Returns the well-known name matches, the alias matches, and the famous shrines that differ only
 * in their shrine type, likeliest target first.
 */
async function selectRankedMatches(
  reader: QueryBuilder,
  query: ShrineQuery,
  patterns: string[],
): Promise<RankedMatch[]> {
  const aliasPatterns = createAliasPatterns(patterns);
  const typePatterns = createShrineTypePatterns(patterns);
  const isPrefixRequired = SHORT_PHONETIC_TEXT.test(patterns[0] ?? "");
  const lookupPatterns = isPrefixRequired
    ? anchorPatterns(aliasPatterns)
    : [...aliasPatterns, ...typePatterns];
  const gramQuery = await buildGramQuery(reader, "highlight", lookupPatterns);

  const isNameMatch = buildPatternCondition("name_terms", patterns);
  const isSuggested = sql`${buildPatternCondition("alias_terms", aliasPatterns)}
    or prominence >= ${FAMOUS_PROMINENCE} and ${buildPatternCondition("name_terms", typePatterns)}`;
  const rows = await selectSummaries<string>(
    reader,
    sql`json_object('prominence', prominence, 'score', score, 'aliases', json(iif(is_name_match,
      null, (select aliases from shrine_details where shrine_details.number = shrines.number))))`,
    sql`from (
      select number, ${isNameMatch} as is_name_match,
        prominence + ${PREFIX_BONUS} * iif(${isNameMatch},
          ${buildPatternCondition("name_terms", anchorPatterns(patterns))},
          ${buildPatternCondition("alias_terms", anchorPatterns(aliasPatterns))}) as score
      from (select distinct value as candidate from (${gramQuery}), json_each(shrine_numbers))
      cross join shrines on number = candidate
      where iif(is_name_match, prominence >= ${WELL_KNOWN_PROMINENCE}, ${isSuggested})
        and ${isPrefixRequired ? sql`score > prominence` : sql`true`}
        and ${buildFilterCondition("shrines", query)}
      order by score desc, id limit ${buildLimit(MAX_MATCH_COUNT)}
    ) cross join shrines using (number) order by score desc, id`,
  );
  return rows.map(({ shrine, value }) => ({ shrine, ...JSON.parse(value) }));
}

/** Ignores the filters: text that names a shrine is not reinterpreted because they hide it. */
async function hasNameMatch(reader: QueryBuilder, patterns: string[]): Promise<boolean> {
  const candidates = await findNameCandidates(reader, patterns);
  if (!candidates) return true;
  const hasMatch = await reader.selectValue<number>(sql`select exists (
    select 1 from ${buildCandidateSource(candidates)}
    where ${buildPatternCondition("name_terms", patterns)})`);
  return hasMatch === 1;
}

/**
 * Reinterprets or corrects the text unless it names a shrine. Several Latin words have to start the
 * name, since "hikawa omiya" is also inside Ochikawa Omiya Jinja.
 */
async function findFallbackSuggestions(
  reader: QueryBuilder,
  query: ShrineQuery,
  patterns: string[],
): Promise<SearchSuggestion[]> {
  const namePatterns = SEVERAL_LATIN_WORDS.test(query.text) ? anchorPatterns(patterns) : patterns;
  if (await hasNameMatch(reader, namePatterns)) return [];
  const suggestions = [
    ...(await findTypoSuggestions(reader, query, patterns[0] ?? "")),
    ...(await findLooseSuggestions(reader, query)),
  ];
  return uniqBy(suggestions, ({ shrine }) => shrine.id).filter(
    ({ shrine }) => !matchesPatterns(shrine.nameEn, patterns),
  );
}

/** Prefers an alias in the script that was typed: "shimogamo" shows the Latin one. */
function createAliasSelector(patterns: string[]): (aliases: string[]) => string | null {
  const isTextLatin = patterns.some((pattern) => LATIN_LETTER.test(pattern));
  const aliasPatterns = createAliasPatterns(patterns);
  return (aliases) =>
    partition(aliases, (alias) => LATIN_LETTER.test(alias) === isTextLatin)
      .flat()
      .find((alias) => matchesPatterns(alias, aliasPatterns)) ?? null;
}

function rateSuggestion({ prominence, score }: RankedMatch, canLead: boolean): SuggestionStrength {
  if (canLead && prominence >= FAMOUS_PROMINENCE) return "leading";
  return score >= WELL_KNOWN_PROMINENCE ? "strong" : "weak";
}

/** Returns what `arrangeSearchSections` shows around the pages of `listShrines`. */
export async function findSearchHighlights(
  reader: QueryBuilder,
  query: ShrineQuery,
): Promise<SearchHighlights> {
  const patterns = createSearchPatterns(query.text);
  if (patterns.length === 0) return { bestKnown: [], suggestions: [] };
  const matches = await selectRankedMatches(reader, query, patterns);
  if (matches.length === 0) {
    return { bestKnown: [], suggestions: await findFallbackSuggestions(reader, query, patterns) };
  }

  const selectMatchedAlias = createAliasSelector(patterns);
  const nameMatches = matches.filter((match) => !match.aliases);
  const topNameIndex = nameMatches[0] ? matches.indexOf(nameMatches[0]) : Infinity;
  const leadingLimit = Math.min(topNameIndex, MAX_LEADING_COUNT);
  return {
    bestKnown: nameMatches.slice(0, MAX_BEST_KNOWN_COUNT).map((match) => match.shrine),
    suggestions: matches.flatMap((match, index) => {
      if (!match.aliases) return [];
      const matchedAlias = selectMatchedAlias(match.aliases);
      const strength = rateSuggestion(match, index < leadingLimit);
      return [{ shrine: match.shrine, matchedAlias, strength }];
    }),
  };
}
