import { and, between, sql, type SQL } from "drizzle-orm";

import type { DateRange } from "@/model/date-range";
import type { TimelineEntry } from "@/model/timeline";
import { getShrineSummaries } from "@/store/catalogue/shrine-lookup";
import type { QueryBuilder } from "@/store/database";
import { NEWEST_VISIT_FIRST } from "@/store/shrine-visits";
import { isLiveVisit, visits, type VisitRow } from "@/store/user-tables";
import { attachPhotos } from "@/store/visits";

export type VisitOrder = "newestFirst" | "oldestFirst";

/** The sort key of the last visit of the previous page. */
export type VisitCursor = Pick<VisitRow, "visitDate" | "createdAt" | "id">;

export type VisitPage = { entries: TimelineEntry[]; nextCursor: VisitCursor | null };

export const VISIT_PAGE_SIZE = 30;

export const OLDEST_VISIT_FIRST = [visits.visitDate, visits.createdAt, visits.id];

export function buildRangeCondition({ startDate, endDate }: DateRange): SQL {
  return between(visits.visitDate, startDate, endDate);
}

/** Matches the visits that come after `cursor` in `order`. */
export function buildCursorCondition(
  cursor: VisitCursor | null,
  order: VisitOrder,
): SQL | undefined {
  if (!cursor) return undefined;
  const operator = order === "newestFirst" ? sql`<` : sql`>`;
  return sql`(${visits.visitDate}, ${visits.createdAt}, ${visits.id})
    ${operator} (${cursor.visitDate}, ${cursor.createdAt}, ${cursor.id})`;
}

type VisitPageRequest = {
  condition: SQL | undefined;
  order: VisitOrder;
  cursor: VisitCursor | null;
  pageSize?: number;
};

/** Returns one page of the live visits that meet `condition`, with their photos and shrines. */
export async function getVisitPage(
  reader: QueryBuilder,
  { condition, order, cursor, pageSize = VISIT_PAGE_SIZE }: VisitPageRequest,
): Promise<VisitPage> {
  const rows = await reader
    .select()
    .from(visits)
    .where(and(isLiveVisit, buildCursorCondition(cursor, order), condition))
    .orderBy(...(order === "newestFirst" ? NEWEST_VISIT_FIRST : OLDEST_VISIT_FIRST))
    .limit(pageSize);
  const shrinesById = await getShrineSummaries(
    reader,
    rows.map((row) => row.shrineId),
  );
  const entries = (await attachPhotos(reader, rows)).flatMap((visit) => {
    // An unlisted shrine is absent if its last visit was deleted between the statements.
    const shrine = shrinesById.get(visit.shrineId);
    return shrine ? { visit, shrine } : [];
  });
  const lastRow = rows[pageSize - 1];
  return {
    entries,
    nextCursor: lastRow
      ? { visitDate: lastRow.visitDate, createdAt: lastRow.createdAt, id: lastRow.id }
      : null,
  };
}

export function getRangePage(
  reader: QueryBuilder,
  range: DateRange,
  request: Omit<VisitPageRequest, "condition">,
): Promise<VisitPage> {
  return getVisitPage(reader, { ...request, condition: buildRangeCondition(range) });
}
