import { usePagedStoreQuery } from "@/hooks/use-store-query";
import type { PickerSection } from "@/model/picker-sections";
import { arrangeSearchSections, type SearchSection } from "@/model/search/search-sections";
import type { ShrineCursor, ShrineQuery } from "@/model/search/shrine-query";
import { findSearchHighlights } from "@/store/catalogue/search-highlights";
import { listShrines } from "@/store/catalogue/shrine-list";

export type ResultSection = SearchSection | PickerSection;

export type ShrineSearch = {
  /** Undefined until the first page has loaded. */
  data: ResultSection[] | undefined;
  /** False while `data` is undefined or belongs to the previous query. */
  isCurrent: boolean;
  isError: boolean;
  refetch(): unknown;
  loadNextPage(): void;
};

export function useShrineSearch(query: ShrineQuery): ShrineSearch {
  const result = usePagedStoreQuery(
    ["shrineSearch", query],
    // The highlights load with the first page, so that the two never belong to different queries.
    async (reader, cursor: ShrineCursor | null) => ({
      highlights: cursor === null ? await findSearchHighlights(reader, query) : null,
      ...(await listShrines(reader, query, cursor)),
    }),
  );
  const pages = result.data?.pages ?? [];
  const highlights = pages[0]?.highlights;
  return {
    data: highlights ? arrangeSearchSections(highlights, pages) : undefined,
    isCurrent: result.isSuccess && !result.isPlaceholderData,
    isError: result.isError,
    refetch: result.refetch,
    loadNextPage() {
      if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
    },
  };
}
