import { sql } from "drizzle-orm";
import { partition } from "es-toolkit";

import { FAMOUS_PROMINENCE, WELL_KNOWN_PROMINENCE } from "@/model/catalogue";
import { createSearchPatterns } from "@/model/search/search-patterns";
import { matchesPatterns, TERM_START } from "@/model/search/search-terms";
import type { SearchHighlights, ShrineQuery } from "@/model/search/shrine-query";
import type { ShrineSummary } from "@/model/shrine";
import { findLooseSuggestions } from "@/store/catalogue/loose-suggestions";
import { findTextCandidates } from "@/store/catalogue/query-plan";
import { buildFilterCondition, buildPatternCondition } from "@/store/catalogue/shrine-conditions";
import { selectSummaries } from "@/store/catalogue/shrine-summary";
import type { QueryBuilder } from "@/store/database";

type AliasMatch = { prominence: number; aliases: string[] };

/** `aliasMatch` is null when the name or reading matches. */
type RankedMatch = { shrine: ShrineSummary; aliasMatch: AliasMatch | null };

/** Added to the prominence of a shrine that matches at the start of a name: "usa" means Usa. */
const PREFIX_BONUS = 25;
const MAX_BEST_KNOWN_COUNT = 3;
const MAX_LEADING_COUNT = 3;
const MAX_MATCH_COUNT = 12;

/** Returns the well-known name matches and the alias matches, likeliest target first. */
async function selectRankedMatches(
  reader: QueryBuilder,
  query: ShrineQuery,
  patterns: string[],
): Promise<RankedMatch[]> {
  const candidates = await findTextCandidates(reader, "highlight", patterns);
  const isNameMatch = buildPatternCondition("name_terms", patterns);
  const prefixes = patterns.map((pattern) => TERM_START + pattern.replace(TERM_START, ""));
  // Text that thousands of aliases hold suggests only well-known shrines.
  const source = candidates
    ? sql`${candidates.source} where true`
    : sql`shrines where prominence >= ${WELL_KNOWN_PROMINENCE}`;

  const rows = await selectSummaries<string | null>(
    reader,
    sql`iif(${isNameMatch}, null,
      (select json_object('prominence', prominence, 'aliases', json(aliases))
        from shrine_details where shrine_details.number = shrines.number))`,
    sql`from ${source}
      and iif(${isNameMatch},
        prominence >= ${WELL_KNOWN_PROMINENCE}, ${buildPatternCondition("alias_terms", patterns)})
      and ${buildFilterCondition("shrines", query)}
      order by prominence + ${PREFIX_BONUS} * iif(${isNameMatch},
        ${buildPatternCondition("name_terms", prefixes)},
        ${buildPatternCondition("alias_terms", prefixes)}) desc, id
      limit ${MAX_MATCH_COUNT}`,
  );
  return rows.map(({ shrine, value }) => ({
    shrine,
    aliasMatch: value ? JSON.parse(value) : null,
  }));
}

/** Ignores the filters: text that names a shrine is not reinterpreted because they hide it. */
async function hasNameMatch(reader: QueryBuilder, patterns: string[]): Promise<boolean> {
  const candidates = await findTextCandidates(reader, "name", patterns);
  if (!candidates) return true;
  const [hasMatch] = await reader.get<[number]>(sql`select exists (
    select 1 from ${candidates.source} where ${buildPatternCondition("name_terms", patterns)})`);
  return hasMatch === 1;
}

/** Prefers an alias in the script that was typed: "shimogamo" shows the Latin one. */
function selectMatchedAlias(aliases: string[], patterns: string[]): string | null {
  const isLatin = (text: string): boolean => /[a-z]/i.test(text);
  const hasTypedScript = (alias: string): boolean => isLatin(alias) === patterns.some(isLatin);
  const orderedAliases = partition(aliases, hasTypedScript).flat();
  return orderedAliases.find((alias) => matchesPatterns(alias, patterns)) ?? null;
}

/** Returns what `arrangeSearchSections` shows around the pages of `listShrines`. */
export async function findSearchHighlights(
  reader: QueryBuilder,
  query: ShrineQuery,
): Promise<SearchHighlights> {
  const patterns = createSearchPatterns(query.text);
  if (patterns.length === 0) return { bestKnown: [], suggestions: [] };
  const matches = await selectRankedMatches(reader, query, patterns);
  if (matches.length === 0 && !(await hasNameMatch(reader, patterns))) {
    return { bestKnown: [], suggestions: await findLooseSuggestions(reader, query) };
  }

  const nameMatches = matches.filter((match) => !match.aliasMatch);
  const topNameIndex = nameMatches[0] ? matches.indexOf(nameMatches[0]) : Infinity;
  const leadingLimit = Math.min(topNameIndex, MAX_LEADING_COUNT);
  return {
    bestKnown: nameMatches.slice(0, MAX_BEST_KNOWN_COUNT).map((match) => match.shrine),
    suggestions: matches.flatMap(({ shrine, aliasMatch }, index) => {
      if (!aliasMatch) return [];
      const matchedAlias = selectMatchedAlias(aliasMatch.aliases, patterns);
      const isLeading = index < leadingLimit && aliasMatch.prominence >= FAMOUS_PROMINENCE;
      return [{ shrine, matchedAlias, isLeading }];
    }),
  };
}
