import { useLanguage } from "@/hooks/use-language";
import { useStoreQuery } from "@/hooks/use-store-query";
import type { MapMarker, MapViewport } from "@/model/map";
import type { VisitedFilter } from "@/model/shrine";
import { listMapMarkers } from "@/store/catalogue/map-markers";

const NO_MARKERS: MapMarker[] = [];

type MapMarkers = { markers: MapMarker[]; isError: boolean; reload(): void };

export function useMapMarkers(
  viewport: MapViewport | null,
  visitedFilter: VisitedFilter,
): MapMarkers {
  const language = useLanguage();
  const { data, isError, refetch } = useStoreQuery(
    ["mapMarkers", viewport, visitedFilter, language],
    async (reader) =>
      viewport ? listMapMarkers(reader, { viewport, visitedFilter, language }) : NO_MARKERS,
    { keepsPreviousData: true },
  );
  return { markers: data ?? NO_MARKERS, isError, reload: () => void refetch() };
}
