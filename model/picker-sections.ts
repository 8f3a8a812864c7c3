import { differenceBy, uniqBy } from "es-toolkit";

import { calculateDistance, type Coordinates } from "@/model/geo";
import type { SearchRow } from "@/model/search/shrine-query";
import type { ShrineSummary } from "@/model/shrine";

export type PickerSection = { kind: "nearby" | "recent" | "others"; rows: SearchRow[] };

/** Covers the grounds of a large shrine, whose position is that of its main hall. */
const MAX_NEARBY_METRES = 500;
const MAX_NEARBY_COUNT = 3;

function getShrineId(row: SearchRow): string {
  return row.shrine.id;
}

/**
 * Returns the non-empty sections of the unsearched picker, with each shrine once. A shrine at
 * `position` precedes `recentShrines`. `rows` is nearest first when `position` is known.
 */
export function arrangePickerSections(
  rows: SearchRow[],
  recentShrines: ShrineSummary[],
  position: Coordinates | null,
): PickerSection[] {
  const nearbyRows = rows
    .slice(0, MAX_NEARBY_COUNT)
    .filter(({ shrine }) => position && calculateDistance(position, shrine) <= MAX_NEARBY_METRES);
  const recentRows = uniqBy(
    recentShrines.map((shrine) => ({ shrine, matchedAlias: null })),
    getShrineId,
  );
  const sections: PickerSection[] = [
    { kind: "nearby", rows: nearbyRows },
    { kind: "recent", rows: differenceBy(recentRows, nearbyRows, getShrineId) },
    { kind: "others", rows: differenceBy(rows, [...nearbyRows, ...recentRows], getShrineId) },
  ];
  return sections.filter((section) => section.rows.length > 0);
}
