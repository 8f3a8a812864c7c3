import { usePagedStoreQuery, type QueryState } from "@/hooks/use-store-query";
import type { DateRange } from "@/model/date-range";
import type { TimelineEntry, VisitFilter } from "@/model/timeline";
import type { QueryBuilder } from "@/store/database";
import { getTimelinePage } from "@/store/journal/timeline";
import {
  getRangePage,
  type VisitCursor,
  type VisitOrder,
  type VisitPage,
} from "@/store/journal/visit-pages";

export type PagedList<Item> = QueryState<Item[]> & { loadNextPage(): void };

export function useVisitPages(
  key: unknown[],
  readPage: (reader: QueryBuilder, cursor: VisitCursor | null) => Promise<VisitPage>,
): PagedList<TimelineEntry> {
  const { data, isError, refetch, fetchNextPage } = usePagedStoreQuery(key, readPage);
  return {
    data: data?.pages.flatMap((page) => page.entries),
    isError,
    refetch,
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}

export function useTimeline(filter: VisitFilter): PagedList<TimelineEntry> {
  return useVisitPages(["timeline", filter], (reader, cursor) =>
    getTimelinePage(reader, filter, cursor),
  );
}

export function useRangeVisits(
  { startDate, endDate }: DateRange,
  order: VisitOrder,
): PagedList<TimelineEntry> {
  return useVisitPages(["rangeVisits", startDate, endDate, order], (reader, cursor) =>
    getRangePage(reader, { startDate, endDate }, { order, cursor }),
  );
}
