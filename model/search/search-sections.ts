import { partition } from "es-toolkit";

import type { SearchHighlights, SearchRow, ShrinePage } from "@/model/search/shrine-query";
import type { ShrineSummary } from "@/model/shrine";

export type SearchSection = {
  /** Unique within one result, in which a kind can occur twice. */
  key: string;
  kind: "suggestions" | "bestKnown" | "results";
  rows: SearchRow[];
};

const MAX_LONG_LIST_SUGGESTION_COUNT = 3;

function createRow(shrine: ShrineSummary): SearchRow {
  return { shrine, matchedAlias: null };
}

/**
 * Returns the non-empty sections in screen order, with each shrine once. Suggestions that do not
 * lead follow the first page of results, where they are within reach however long the list is. A
 * long list keeps only a few strong ones, and shows them right after its best-known matches if it
 * has any.
 */
export function arrangeSearchSections(
  { bestKnown, suggestions }: SearchHighlights,
  pages: ShrinePage[],
): SearchSection[] {
  const bestKnownIds = new Set(bestKnown.map((shrine) => shrine.id));
  const [firstRows = [], ...laterRows] = pages.map((page) =>
    page.shrines.filter((shrine) => !bestKnownIds.has(shrine.id)).map(createRow),
  );
  const hasNameMatch = bestKnown.length + firstRows.length > 0;
  const isLongList = Boolean(pages[0]?.nextCursor);
  const [leading, others] = partition(
    suggestions,
    ({ strength }) => strength === "leading" || !hasNameMatch,
  );
  const following = isLongList
    ? others
        .filter(({ strength }) => strength === "strong")
        .slice(0, MAX_LONG_LIST_SUGGESTION_COUNT)
    : others;

  const followingSection: SearchSection = {
    key: "suggestions",
    kind: "suggestions",
    rows: following,
  };
  const isUninterrupted = following.length === 0 || (isLongList && bestKnown.length > 0);
  const resultSections: SearchSection[] = isUninterrupted
    ? [followingSection, { key: "results", kind: "results", rows: firstRows.concat(...laterRows) }]
    : [
        { key: "results", kind: "results", rows: firstRows },
        followingSection,
        { key: "laterResults", kind: "results", rows: laterRows.flat() },
      ];
  const sections: SearchSection[] = [
    { key: "leadingSuggestions", kind: "suggestions", rows: leading },
    { key: "bestKnown", kind: "bestKnown", rows: bestKnown.map(createRow) },
    ...resultSections,
  ];
  return sections.filter((section) => section.rows.length > 0);
}
