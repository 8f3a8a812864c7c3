import { and, sql, type SQL } from "drizzle-orm";
import { sumBy } from "es-toolkit";

import type { DateRange } from "@/model/date-range";
import type { Journey } from "@/model/journey";
import type { ShrineSummary } from "@/model/shrine";
import type { CalendarDate } from "@/model/visit";
import { getShrineSummaries } from "@/store/catalogue/shrine-lookup";
import type { QueryBuilder } from "@/store/database";
import { buildRangeCondition, getRangePage, OLDEST_VISIT_FIRST } from "@/store/journal/visit-pages";
import { isLiveVisit, visits } from "@/store/user-tables";
import { buildVisitedShrines } from "@/store/visited-shrines";

/** The cursor is the start date of the last journey of the previous page. */
export type JourneyPage = { journeys: Journey[]; nextCursor: CalendarDate | null };

export const JOURNEY_PAGE_SIZE = 12;

const FIRST_ENTRY_COUNT = 6;

/** Within a run of consecutive dates, the day number minus the row number is constant. */
const JOURNEY_RANGES = sql`(
  select min(visit_date) as start_date, max(visit_date) as end_date
  from (
    select visit_date, julianday(visit_date) - row_number() over (order by visit_date) as run
    from (select distinct visit_date from visits where deleted = 0)
  )
  group by run
)`;

export async function completeJourney(reader: QueryBuilder, range: DateRange): Promise<Journey> {
  const prefectures = await reader.values<[code: number, shrineCount: number]>(sql`
    select prefecture_code, count(*) from ${buildVisitedShrines(buildRangeCondition(range))}
    group by prefecture_code order by min(first_visit_date), prefecture_code`);
  const { entries } = await getRangePage(reader, range, {
    order: "oldestFirst",
    cursor: null,
    pageSize: FIRST_ENTRY_COUNT,
  });
  return {
    ...range,
    shrineCount: sumBy(prefectures, ([, shrineCount]) => shrineCount),
    prefectureCodes: prefectures.map(([code]) => code),
    firstEntries: entries,
  };
}

async function listJourneys(reader: QueryBuilder, clauses: SQL): Promise<Journey[]> {
  const rows = await reader.values<[CalendarDate, CalendarDate]>(
    sql`select start_date, end_date from ${JOURNEY_RANGES} ${clauses}`,
  );
  return Promise.all(
    rows.map(([startDate, endDate]) => completeJourney(reader, { startDate, endDate })),
  );
}

/** Returns a page of journeys, newest first. */
export async function getJourneyPage(
  reader: QueryBuilder,
  cursor: CalendarDate | null,
): Promise<JourneyPage> {
  const journeys = await listJourneys(
    reader,
    sql`where ${cursor} is null or start_date < ${cursor}
      order by start_date desc limit ${JOURNEY_PAGE_SIZE}`,
  );
  return { journeys, nextCursor: journeys[JOURNEY_PAGE_SIZE - 1]?.startDate ?? null };
}

/**
 * Returns the journey that includes `date` or starts on the next day, so that an open journey
 * stays open when the visits of its first day are deleted.
 */
export async function findJourney(reader: QueryBuilder, date: string): Promise<Journey | null> {
  const [journey] = await listJourneys(
    reader,
    sql`where end_date >= ${date} and start_date <= date(${date}, '+1 day') limit 1`,
  );
  return journey ?? null;
}

/** Returns the shrine of each visit in `range`, oldest first. */
export async function listStops(reader: QueryBuilder, range: DateRange): Promise<ShrineSummary[]> {
  const rows = await reader
    .select({ shrineId: visits.shrineId })
    .from(visits)
    .where(and(isLiveVisit, buildRangeCondition(range)))
    .orderBy(...OLDEST_VISIT_FIRST);
  const shrineIds = rows.map((row) => row.shrineId);
  const shrinesById = await getShrineSummaries(reader, shrineIds);
  return shrineIds.flatMap((id) => shrinesById.get(id) ?? []);
}
