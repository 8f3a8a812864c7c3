import { and, desc, inArray, sql, type SQL } from "drizzle-orm";

import { createYearRange } from "@/model/date-range";
import { createSearchPatterns } from "@/model/search/search-patterns";
import { matchesPatterns } from "@/model/search/search-terms";
import { createNotesMatcher, type VisitFilter } from "@/model/timeline";
import type { CalendarDate } from "@/model/visit";
import { buildLimit, buildNameCondition } from "@/store/catalogue/shrine-conditions";
import type { QueryBuilder } from "@/store/database";
import { convertToDrizzle } from "@/store/drizzle-fragment";
import {
  buildCursorCondition,
  buildRangeCondition,
  getVisitPage,
  VISIT_PAGE_SIZE,
  type VisitCursor,
  type VisitPage,
} from "@/store/journal/visit-pages";
import { NEWEST_VISIT_FIRST } from "@/store/shrine-visits";
import { isLiveVisit, visits } from "@/store/user-tables";

/** Small enough that matching one batch does not hold up a frame. */
export const SEARCH_BATCH_SIZE = 250;

export const VISIT_YEAR = sql<number>`cast(substr(${visits.visitDate}, 1, 4) as integer)`;

type SearchCandidate = [
  id: string,
  visitDate: CalendarDate,
  createdAt: number,
  notes: string,
  isCatalogueMatch: number | null,
  /** The names of a custom or unlisted shrine, which the catalogue's search terms lack. */
  otherName: string | null,
  otherNameEn: string | null,
];

function buildFilterCondition({ tag, year }: VisitFilter): SQL | undefined {
  return and(
    tag === null ? undefined : sql`${tag} in (select value from json_each(${visits.tags}))`,
    year === null ? undefined : buildRangeCondition(createYearRange(year)),
  );
}

/** Returns tuples, because Drizzle takes longer to map a row than SQLite takes to read it. */
function listSearchCandidates(
  reader: QueryBuilder,
  condition: SQL | undefined,
  isCatalogueMatch: SQL,
): Promise<SearchCandidate[]> {
  return reader.values<SearchCandidate>(sql`
    select visits.id, visit_date, created_at, notes, ${isCatalogueMatch} as is_catalogue_match,
      iif(shrines.id is null, coalesce(
        (select name from custom_shrines where id = shrine_id and deleted = 0),
        shrine_snapshot ->> 'name'), null),
      iif(shrines.id is null, shrine_snapshot ->> 'nameEn', null)
    from visits left join shrines on shrines.id = shrine_id
    where ${and(isLiveVisit, condition)}
      and (notes != '' or shrines.id is null or is_catalogue_match)
    order by ${sql.join(NEWEST_VISIT_FIRST, sql`, `)} limit ${convertToDrizzle(buildLimit(SEARCH_BATCH_SIZE))}`);
}

function createCandidateCursor([id, visitDate, createdAt]: SearchCandidate): VisitCursor {
  return { id, visitDate, createdAt };
}

function createCandidateMatcher(text: string): (candidate: SearchCandidate) => boolean {
  const patterns = createSearchPatterns(text);
  const matchesNotes = createNotesMatcher(text);
  return ([, , , notes, isCatalogueMatch, ...otherNames]) =>
    isCatalogueMatch === 1 ||
    matchesNotes(notes) ||
    otherNames.some((name) => name && matchesPatterns(name, patterns));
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
  const isCatalogueMatch = convertToDrizzle(buildNameCondition(filter.text));
  const isMatch = createCandidateMatcher(filter.text);
  const ids: string[] = [];
  let batchCursor = cursor;
  do {
    const condition = and(
      buildCursorCondition(batchCursor, "newestFirst"),
      buildFilterCondition(filter),
    );
    const candidates = await listSearchCandidates(reader, condition, isCatalogueMatch);
    ids.push(...candidates.filter(isMatch).map(([id]) => id));
    const lastCandidate = candidates[SEARCH_BATCH_SIZE - 1];
    batchCursor = lastCandidate ? createCandidateCursor(lastCandidate) : null;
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
