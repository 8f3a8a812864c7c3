import { useState } from "react";

import { useStoreQuery, type QueryState } from "@/hooks/use-store-query";
import { EMPTY_VISIT_FILTER, type VisitFilter } from "@/model/timeline";
import { hasVisits, listVisitYears } from "@/store/journal/timeline";

export const VISITS_VIEWS = ["timeline", "goshuin", "journeys"] as const;

type VisitsView = (typeof VISITS_VIEWS)[number];

export type GoshuinLayout = "book" | "grid";

export type VisitsScreenState = {
  hasVisitsQuery: QueryState<boolean>;
  view: VisitsView;
  /** Null while the search is closed. */
  filter: VisitFilter | null;
  goshuinLayout: GoshuinLayout;
  setView(view: VisitsView): void;
  setFilter(filter: VisitFilter): void;
  toggleSearch(): void;
  setGoshuinLayout(layout: GoshuinLayout): void;
};

export function useVisitsScreen(): VisitsScreenState {
  const hasVisitsQuery = useStoreQuery(["hasVisits"], hasVisits);
  const [view, setView] = useState<VisitsView>("timeline");
  const [filter, setFilter] = useState<VisitFilter | null>(null);
  const [goshuinLayout, setGoshuinLayout] = useState<GoshuinLayout>("book");

  // A filter or view left over from deleted visits would hide the next first visit.
  if (hasVisitsQuery.data === false && (filter || view !== "timeline")) {
    setFilter(null);
    setView("timeline");
  }

  return {
    hasVisitsQuery,
    view,
    filter,
    goshuinLayout,
    setView,
    setFilter,
    toggleSearch: () => setFilter(filter ? null : EMPTY_VISIT_FILTER),
    setGoshuinLayout,
  };
}

export function useVisitYears(): number[] {
  return useStoreQuery(["visitYears"], listVisitYears).data ?? [];
}
