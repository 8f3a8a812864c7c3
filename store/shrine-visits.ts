import { and, desc, eq } from "drizzle-orm";

import type { Visit } from "@/model/visit";
import type { QueryBuilder } from "@/store/database";
import { isLiveVisit, visits } from "@/store/user-tables";
import { attachPhotos } from "@/store/visits";

export const NEWEST_VISIT_FIRST = [desc(visits.visitDate), desc(visits.createdAt), desc(visits.id)];

/** Returns the shrine's visits, newest first. */
export async function listShrineVisits(reader: QueryBuilder, shrineId: string): Promise<Visit[]> {
  const rows = await reader
    .select()
    .from(visits)
    .where(and(eq(visits.shrineId, shrineId), isLiveVisit))
    .orderBy(...NEWEST_VISIT_FIRST);
  return attachPhotos(reader, rows);
}
