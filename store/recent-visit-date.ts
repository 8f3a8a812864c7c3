import { and, desc, gte } from "drizzle-orm";

import type { CalendarDate } from "@/model/visit";
import type { Store } from "@/store/store";
import { isLiveVisit, visits } from "@/store/user-tables";

const MAX_ENTRY_AGE_MS = 60 * 60 * 1000;

/** Returns the `visitDate` of the last visit created within `MAX_ENTRY_AGE_MS`, or null. */
export async function findRecentVisitDate(store: Store): Promise<CalendarDate | null> {
  const [row] = await store.database.reader
    .select({ visitDate: visits.visitDate })
    .from(visits)
    .where(and(gte(visits.createdAt, store.getTime() - MAX_ENTRY_AGE_MS), isLiveVisit))
    .orderBy(desc(visits.createdAt))
    .limit(1);
  return row?.visitDate ?? null;
}
