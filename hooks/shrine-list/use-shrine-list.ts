import { useRouter } from "expo-router";
import { useState } from "react";

import { useUserLocation } from "@/hooks/location/use-user-location";
import { useShrineSearch, type ShrineSearch } from "@/hooks/shrine-list/use-shrine-search";
import { useLanguage } from "@/hooks/use-language";
import { useStoreQuery } from "@/hooks/use-store-query";
import type { ShrineQuery } from "@/model/search/shrine-query";
import type { ShrineSortOrder } from "@/model/shrine";
import { countShrines } from "@/store/catalogue/shrine-list";

type Filters = Pick<ShrineQuery, "text" | "visitedFilter" | "isSavedOnly">;

const NO_FILTERS: Filters = { text: "", visitedFilter: "all", isSavedOnly: false };

export type ShrineListState = {
  query: ShrineQuery;
  search: ShrineSearch;
  shrineCount: number | undefined;
  isDistanceSortDisabled: boolean;
  updateFilters(changes: Partial<Filters>): void;
  setSortOrder(sortOrder: ShrineSortOrder): void;
  clearPrefecture(): void;
  clearFilters(): void;
};

/** `prefectureCode` is the route's parameter, which Progress sets. */
export function useShrineList(prefectureCode: number | null): ShrineListState {
  const router = useRouter();
  const language = useLanguage();
  const location = useUserLocation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [preferredSortOrder, setPreferredSortOrder] = useState<ShrineSortOrder>("distance");
  const [previousPrefectureCode, setPreviousPrefectureCode] = useState(prefectureCode);

  // A prefecture opens whole, not narrowed by what was last searched for.
  if (prefectureCode !== previousPrefectureCode) {
    setPreviousPrefectureCode(prefectureCode);
    if (prefectureCode !== null) setFilters(NO_FILTERS);
  }

  const query: ShrineQuery = {
    ...filters,
    prefectureCode,
    sortOrder: location.position ? preferredSortOrder : "name",
    origin: location.position,
    language,
  };
  const search = useShrineSearch(query);
  // A count can read every shrine, and would delay the first page on the shared connection.
  const { data: shrineCount } = useStoreQuery(
    ["shrineCount", query],
    (reader) => countShrines(reader, query),
    { keepsPreviousData: true, isEnabled: search.isCurrent },
  );

  function clearPrefecture(): void {
    router.setParams({ prefectureCode: undefined });
  }

  return {
    query,
    search,
    shrineCount,
    isDistanceSortDisabled: location.isBlocked,
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
    setSortOrder(sortOrder) {
      setPreferredSortOrder(sortOrder);
      if (sortOrder === "distance") location.requestLocation();
    },
    clearPrefecture,
    clearFilters() {
      setFilters(NO_FILTERS);
      clearPrefecture();
    },
  };
}
