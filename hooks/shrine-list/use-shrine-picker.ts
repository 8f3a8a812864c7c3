import { useEffect, useEffectEvent, useState } from "react";

import { useUserLocation } from "@/hooks/location/use-user-location";
import { useShrineSearch, type ShrineSearch } from "@/hooks/shrine-list/use-shrine-search";
import { useLanguage } from "@/hooks/use-language";
import { useStoreQuery } from "@/hooks/use-store-query";
import { arrangePickerSections } from "@/model/picker-sections";
import { UNFILTERED_QUERY, type ShrineQuery } from "@/model/search/shrine-query";
import { listRecentShrines } from "@/store/recent-shrines";

const RECENT_SHRINE_COUNT = 4;

type ShrinePickerState = { query: ShrineQuery; search: ShrineSearch; setText(text: string): void };

export function useShrinePicker(): ShrinePickerState {
  const { position, requestLocation } = useUserLocation();
  const [text, setText] = useState("");
  const query: ShrineQuery = {
    ...UNFILTERED_QUERY,
    text,
    sortOrder: position ? "distance" : "name",
    origin: position,
    language: useLanguage(),
  };
  const search = useShrineSearch(query);
  const recent = useStoreQuery(["recentShrines"], (reader) =>
    listRecentShrines(reader, RECENT_SHRINE_COUNT),
  );

  // The shrine at whose gate the user stands must come first, however recent the last fix is.
  const refreshPosition = useEffectEvent(() => {
    if (position) requestLocation();
  });
  useEffect(() => refreshPosition(), []);

  if (text.trim() !== "") return { query, search, setText };

  // The rows wait for the recent shrines, which would otherwise shift them under a finger.
  const rows = recent.isPending ? undefined : search.data?.flatMap((section) => section.rows);
  const sections = rows && arrangePickerSections(rows, recent.data ?? [], position);
  return { query, search: { ...search, data: sections }, setText };
}
