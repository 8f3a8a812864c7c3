import type { Coordinates } from "@/model/geo";
import type { Language } from "@/model/language";
import type { ShrineSortOrder, ShrineSummary, VisitedFilter } from "@/model/shrine";

export type ShrineQuery = {
  text: string;
  visitedFilter: VisitedFilter;
  isSavedOnly: boolean;
  prefectureCode: number | null;
  /** "distance" falls back to "name" while `origin` is null. */
  sortOrder: ShrineSortOrder;
  origin: Coordinates | null;
  language: Language;
};

/** The position of a shrine in a query's order. `sortValue` is a name key or a squared chord. */
export type ShrineCursor = { sortValue: string | number; id: string };

export type ShrinePage = { shrines: ShrineSummary[]; nextCursor: ShrineCursor | null };

export type SearchRow = { shrine: ShrineSummary; matchedAlias: string | null };

/**
 * A "leading" shrine is famous and a likelier target than any that matches by name. A "weak" one
 * is obscure and matches only in the middle of an alias.
 */
export type SuggestionStrength = "leading" | "strong" | "weak";

export type SearchSuggestion = SearchRow & { strength: SuggestionStrength };

export type SearchHighlights = { bestKnown: ShrineSummary[]; suggestions: SearchSuggestion[] };

export const UNFILTERED_QUERY: ShrineQuery = {
  text: "",
  visitedFilter: "all",
  isSavedOnly: false,
  prefectureCode: null,
  sortOrder: "name",
  origin: null,
  language: "en",
};

export function getSortOrigin(query: ShrineQuery): Coordinates | null {
  return query.sortOrder === "distance" ? query.origin : null;
}

export function hasFilter({ visitedFilter, isSavedOnly, prefectureCode }: ShrineQuery): boolean {
  return visitedFilter !== "all" || isSavedOnly || prefectureCode !== null;
}

export function matchesVisitedFilter(isVisited: boolean, visitedFilter: VisitedFilter): boolean {
  return visitedFilter === "all" || isVisited === (visitedFilter === "visited");
}

export function compareCursors(left: ShrineCursor, right: ShrineCursor): number {
  if (left.sortValue !== right.sortValue) return left.sortValue < right.sortValue ? -1 : 1;
  if (left.id !== right.id) return left.id < right.id ? -1 : 1;
  return 0;
}
