import type { UseQueryResult } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";

import type { PagedList } from "@/hooks/journal/use-visit-pages";
import { usePagedStoreQuery, useStoreQuery, type QueryState } from "@/hooks/use-store-query";
import type { DateRange } from "@/model/date-range";
import type { Coordinates } from "@/model/geo";
import {
  arrangeJourneyList,
  type Journey,
  type JourneyListItem,
  type YearSummary,
} from "@/model/journey";
import type { ShrineSummary } from "@/model/shrine";
import { findJourney, getJourneyPage, listStops } from "@/store/journal/journeys";
import { listYearSummaries } from "@/store/journal/year-summaries";

function useYearSummaries(): UseQueryResult<YearSummary[]> {
  return useStoreQuery(["yearSummaries"], listYearSummaries);
}

export function useJourneyList(): PagedList<JourneyListItem> {
  const summaries = useYearSummaries();
  const pages = usePagedStoreQuery(["journeys"], getJourneyPage);
  const journeys = pages.data?.pages.flatMap((page) => page.journeys);
  return {
    data:
      summaries.data && journeys && arrangeJourneyList(summaries.data, journeys, pages.hasNextPage),
    isError: summaries.isError || pages.isError,
    refetch: () => Promise.all([summaries.refetch(), pages.refetch()]),
    loadNextPage: () => void pages.fetchNextPage({ cancelRefetch: false }),
  };
}

export function useJourney(date: string): QueryState<Journey | null> {
  return useStoreQuery(["journey", date], (reader) => findJourney(reader, date));
}

export function useYearSummary(year: number): QueryState<YearSummary | null> {
  const { data, isError, refetch } = useYearSummaries();
  return {
    data: data && (data.find((summary) => summary.year === year) ?? null),
    isError,
    refetch,
  };
}

type VisitedShrines = { shrines: ShrineSummary[]; route?: Coordinates[] };

/** The shrines visited in a date range and, if `hasRoute`, the line through every visit. */
export function useVisitedShrines(
  { startDate, endDate }: DateRange,
  hasRoute: boolean,
): QueryState<VisitedShrines> {
  const {
    data: stops,
    isError,
    refetch,
  } = useStoreQuery(["stops", startDate, endDate], (reader) =>
    listStops(reader, { startDate, endDate }),
  );
  const data = stops && {
    shrines: uniqBy(stops, (shrine) => shrine.id),
    route: hasRoute ? stops : undefined,
  };
  return { data, isError, refetch };
}
