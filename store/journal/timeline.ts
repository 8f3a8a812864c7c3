import { and, desc, eq, inArray, isNull, ne, or, sql, type SQL } from "drizzle-orm";

import { createYearRange } from "@/model/date-range";
import { createSearchPatterns } from "@/model/search/search-patterns";
import { matchesPatterns } from "@/model/search/search-terms";
import { createNotesMatcher, type VisitFilter } from "@/model/timeline";
import { shrines } from "@/store/catalogue/catalogue-tables";
import { buildNameCondition } from "@/store/catalogue/shrine-conditions";
import type { QueryBuilder } from "@/store/database";
import {
  buildCursorCondition,
  buildRangeCondition,
  getVisitPage,
  VISIT_PAGE_SIZE,
  type VisitCursor,
  type VisitPage,
} from "@/store/journal/visit-pages";
import { NEWEST_VISIT_FIRST } from "@/store/shrine-visits";
import { customShrines, isLiveVisit, visits } from "@/store/user-tables";

/** Small enough that matching one batch does not hold up a frame. */
export const SEARCH_BATCH_SIZE = 250;

export const VISIT_YEAR = sql<number>`cast(substr(${visits.visitDate}, 1, 4) as integer)`;

type SearchCandidate = VisitCursor & {
  notes: string;
  isCatalogueMatch: boolean;
  /** The names of a custom or unlisted shrine, which the catalogue's search terms lack. */
  otherName: string | null;
  otherNameEn: string | null;
};

function buildFilterCondition({ tag, year }: VisitFilter): SQL | undefined {
  return and(
    tag === null ? undefined : sql`${tag} in (select value from json_each(${visits.tags}))`,
    year === null ? undefined : buildRangeCondition(createYearRange(year)),
  );
}

function listSearchCandidates(
  reader: QueryBuilder,
  filter: VisitFilter,
  cursor: VisitCursor | null,
): Promise<SearchCandidate[]> {
  const isCatalogueMatch = buildNameCondition(filter.text);
  const isOtherShrine = isNull(shrines.id);
  const snapshot = sql`iif(${isOtherShrine}, ${visits.shrineSnapshot}, null)`;
  return reader
    .select({
      id: visits.id,
      visitDate: visits.visitDate,
      createdAt: visits.createdAt,
      notes: visits.notes,
      isCatalogueMatch: sql`${isCatalogueMatch}`.mapWith(Boolean),
      otherName: sql<string | null>`coalesce(${customShrines.name}, ${snapshot} ->> 'name')`,
      otherNameEn: sql<string | null>`${snapshot} ->> 'nameEn'`,
    })
    .from(visits)
    .leftJoin(shrines, eq(shrines.id, visits.shrineId))
    .leftJoin(
      customShrines,
      and(eq(customShrines.id, visits.shrineId), eq(customShrines.deleted, false)),
    )
    .where(
      and(
        isLiveVisit,
        buildCursorCondition(cursor, "newestFirst"),
        buildFilterCondition(filter),
        or(ne(visits.notes, ""), isOtherShrine, isCatalogueMatch),
      ),
    )
    .orderBy(...NEWEST_VISIT_FIRST)
    .limit(SEARCH_BATCH_SIZE);
}

/**
 * Returns the ids of the next page of matches. SQLite cannot fold width or kana, so notes are
 * matched here, a batch at a time, until the page is full.
 */
async function findMatchingIds(
  reader: QueryBuilder,
  filter: VisitFilter,
  cursor: VisitCursor | null,
): Promise<string[]> {
  const patterns = createSearchPatterns(filter.text);
  const matchesNotes = createNotesMatcher(filter.text);
  const isMatch = ({ isCatalogueMatch, notes, otherName, otherNameEn }: SearchCandidate): boolean =>
    isCatalogueMatch ||
    matchesNotes(notes) ||
    [otherName, otherNameEn].some((name) => name && matchesPatterns(name, patterns));

  const ids: string[] = [];
  let batchCursor = cursor;
  do {
    const candidates = await listSearchCandidates(reader, filter, batchCursor);
    ids.push(...candidates.filter(isMatch).map((candidate) => candidate.id));
    batchCursor = candidates[SEARCH_BATCH_SIZE - 1] ?? null;
  } while (batchCursor && ids.length < VISIT_PAGE_SIZE);
  return ids.slice(0, VISIT_PAGE_SIZE);
}

/** Returns a page of the visits that pass `filter`, newest first. */
export async function getTimelinePage(
  reader: QueryBuilder,
  filter: VisitFilter,
  cursor: VisitCursor | null,
): Promise<VisitPage> {
  const condition =
    filter.text.trim() === ""
      ? buildFilterCondition(filter)
      : inArray(visits.id, await findMatchingIds(reader, filter, cursor));
  return getVisitPage(reader, { condition, order: "newestFirst", cursor });
}

export async function hasVisits(reader: QueryBuilder): Promise<boolean> {
  const rows = await reader.select({ id: visits.id }).from(visits).where(isLiveVisit).limit(1);
  return rows.length > 0;
}

/** Returns the years that have a visit, newest first. */
export async function listVisitYears(reader: QueryBuilder): Promise<number[]> {
  const rows = await reader
    .selectDistinct({ year: VISIT_YEAR })
    .from(visits)
    .where(isLiveVisit)
    .orderBy(desc(VISIT_YEAR));
  return rows.map((row) => row.year);
}
