import type { SearchHighlights, SearchRow, ShrinePage } from "@/model/search/shrine-query";
import type { ShrineSummary } from "@/model/shrine";

export type SearchSection = {
  /** Unique within one result, in which two sections can be of the kind "suggestions". */
  key: string;
  kind: "suggestions" | "bestKnown" | "results";
  rows: SearchRow[];
};

const MAX_INTERPOSED_SUGGESTION_COUNT = 3;

function createRow(shrine: ShrineSummary): SearchRow {
  return { shrine, matchedAlias: null };
}

/**
 * Returns the non-empty sections in screen order, with each shrine once. Suggestions that do not
 * lead follow a one-page list. Below a longer list nobody would reach them, so the strongest
 * few precede it.
 */
export function arrangeSearchSections(
  { bestKnown, suggestions }: SearchHighlights,
  pages: ShrinePage[],
): SearchSection[] {
  const bestKnownIds = new Set(bestKnown.map((shrine) => shrine.id));
  const results = pages
    .flatMap((page) => page.shrines)
    .filter((shrine) => !bestKnownIds.has(shrine.id));
  const hasNameMatch = bestKnown.length + results.length > 0;
  const leading = suggestions.filter(({ strength }) => strength === "leading" || !hasNameMatch);
  const others = suggestions.filter((suggestion) => !leading.includes(suggestion));
  const isLongList = Boolean(pages[0]?.nextCursor);
  // With no best-known section above them, they would displace every name match from the top.
  const isInterposed = isLongList && bestKnown.length > 0;

  const sections: SearchSection[] = [
    { key: "leadingSuggestions", kind: "suggestions", rows: leading },
    { key: "bestKnown", kind: "bestKnown", rows: bestKnown.map(createRow) },
    {
      key: "interposedSuggestions",
      kind: "suggestions",
      rows: isInterposed
        ? others
            .filter(({ strength }) => strength === "strong")
            .slice(0, MAX_INTERPOSED_SUGGESTION_COUNT)
        : [],
    },
    { key: "results", kind: "results", rows: results.map(createRow) },
    { key: "trailingSuggestions", kind: "suggestions", rows: isInterposed ? [] : others },
  ];
  return sections.filter((section) => section.rows.length > 0);
}
