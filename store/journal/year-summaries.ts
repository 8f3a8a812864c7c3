import { count, desc, eq, sql } from "drizzle-orm";
import { sumBy, uniqBy } from "es-toolkit";

import type { YearSummary } from "@/model/journey";
import type { QueryBuilder } from "@/store/database";
import { VISIT_YEAR } from "@/store/journal/timeline";
import { isLiveGoshuinPhoto, isLiveVisit, photos, visits } from "@/store/user-tables";
import { buildVisitedShrines } from "@/store/visited-shrines";

type NewShrineCount = { year: number; prefectureCode: number; shrineCount: number };

/** Counts first visits by year and prefecture, in order of date. */
async function listNewShrineCounts(reader: QueryBuilder): Promise<NewShrineCount[]> {
  const rows = await reader.values<[number, number, number]>(sql`
    select cast(substr(first_visit_date, 1, 4) as integer) as year, prefecture_code, count(*)
    from ${buildVisitedShrines()}
    group by year, prefecture_code order by min(first_visit_date), prefecture_code`);
  return rows.map(([year, prefectureCode, shrineCount]) => ({ year, prefectureCode, shrineCount }));
}

/** Returns a summary of each year that has a visit, newest first. */
export async function listYearSummaries(reader: QueryBuilder): Promise<YearSummary[]> {
  const visitCounts = await reader
    .select({ year: VISIT_YEAR, visitCount: count() })
    .from(visits)
    .where(isLiveVisit)
    .groupBy(VISIT_YEAR)
    .orderBy(desc(VISIT_YEAR));
  const goshuinCounts = await reader
    .select({ year: VISIT_YEAR, goshuinCount: count() })
    .from(photos)
    .innerJoin(visits, eq(visits.id, photos.visitId))
    .where(isLiveGoshuinPhoto)
    .groupBy(VISIT_YEAR);
  const newShrineCounts = await listNewShrineCounts(reader);
  const newPrefectures = uniqBy(newShrineCounts, (row) => row.prefectureCode);

  return visitCounts.map(({ year, visitCount }) => {
    const isInYear = (row: { year: number }): boolean => row.year === year;
    return {
      year,
      visitCount,
      newShrineCount: sumBy(newShrineCounts.filter(isInYear), (row) => row.shrineCount),
      newPrefectureCodes: newPrefectures.filter(isInYear).map((row) => row.prefectureCode),
      goshuinCount: goshuinCounts.find(isInYear)?.goshuinCount ?? 0,
    };
  });
}
