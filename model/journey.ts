import { groupBy } from "es-toolkit";

import { selectCoverPhoto } from "@/model/cover-photo";
import { getCalendarYear, type DateRange } from "@/model/date-range";
import type { TimelineEntry } from "@/model/timeline";
import type { Photo } from "@/model/visit";

/** The visits of a run of consecutive days, which may be a single day. */
export type Journey = DateRange & {
  shrineCount: number;
  /** In the order in which the journey reached them. */
  prefectureCodes: number[];
  /** The first few visits, oldest first. */
  firstEntries: TimelineEntry[];
};

export type YearSummary = {
  year: number;
  visitCount: number;
  /** Shrines and prefectures are new in the year of their first visit. */
  newShrineCount: number;
  newPrefectureCodes: number[];
  goshuinCount: number;
};

export type JourneyListItem =
  | { kind: "year"; key: string; summary: YearSummary }
  | { kind: "journey"; key: string; journey: Journey };

/**
 * Puts each journey under the year in which it ended. Both arrays are newest first. While
 * `hasMoreJourneys` is true, the list stops at the last of `journeys`.
 */
export function arrangeJourneyList(
  summaries: YearSummary[],
  journeys: Journey[],
  hasMoreJourneys: boolean,
): JourneyListItem[] {
  const journeysByYear = groupBy(journeys, (journey) => getCalendarYear(journey.endDate));
  const items = summaries.flatMap((summary): JourneyListItem[] => [
    { kind: "year", key: String(summary.year), summary },
    ...(journeysByYear[summary.year] ?? []).map((journey): JourneyListItem => ({
      kind: "journey",
      key: journey.startDate,
      journey,
    })),
  ]);
  if (!hasMoreJourneys) return items;
  return items.slice(0, items.map((item) => item.kind).lastIndexOf("journey") + 1);
}

/** Takes each visit's cover first, so that the selection shows as many shrines as it can. */
export function selectJourneyPhotos({ firstEntries }: Journey, photoCount: number): Photo[] {
  const covers = firstEntries.flatMap(({ visit }) => selectCoverPhoto(visit.photos) ?? []);
  const localPhotos = firstEntries
    .flatMap(({ visit }) => visit.photos)
    .filter((photo) => photo.hasLocalFile);
  return [...new Set([...covers, ...localPhotos])].slice(0, photoCount);
}
