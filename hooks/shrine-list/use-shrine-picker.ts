import { useEffect, useEffectEvent, useState } from "react";

import { useUserLocation, type UserLocation } from "@/hooks/location/use-user-location";
import { useShrineSearch, type ShrineSearch } from "@/hooks/shrine-list/use-shrine-search";
import { useLanguage } from "@/hooks/use-language";
import type { ShrineQuery } from "@/model/search/shrine-query";

type ShrinePickerState = {
  query: ShrineQuery;
  search: ShrineSearch;
  location: UserLocation;
  setText(text: string): void;
};

export function useShrinePicker(): ShrinePickerState {
  const location = useUserLocation();
  const [text, setText] = useState("");
  const query: ShrineQuery = {
    text,
    visitedFilter: "all",
    isSavedOnly: false,
    prefectureCode: null,
    sortOrder: location.position ? "distance" : "name",
    origin: location.position,
    language: useLanguage(),
  };

  // The shrine at whose gate the user stands must come first, however recent the last fix is.
  const refreshPosition = useEffectEvent(() => {
    if (location.position) location.requestLocation();
  });
  useEffect(() => refreshPosition(), []);

  return { query, search: useShrineSearch(query), location, setText };
}
