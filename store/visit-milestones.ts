import { and, eq, sql, type SQL } from "drizzle-orm";

import type { ShrineIdentity } from "@/model/shrine";
import type { VisitMilestone } from "@/model/visit-draft";
import type { QueryBuilder } from "@/store/database";
import { isLiveVisit, visits } from "@/store/user-tables";

async function hasVisit(reader: QueryBuilder, condition: SQL): Promise<boolean> {
  const rows = await reader
    .select({ id: visits.id })
    .from(visits)
    .where(and(condition, isLiveVisit))
    .limit(1);
  return rows.length > 0;
}

/** Returns what the next visit to `shrine` would achieve. */
export async function findNextMilestone(
  reader: QueryBuilder,
  shrine: ShrineIdentity,
): Promise<VisitMilestone | null> {
  if (await hasVisit(reader, eq(visits.shrineId, shrine.id))) return null;
  const isInPrefecture = sql`json_extract(${visits.shrineSnapshot}, '$.prefectureCode') = ${shrine.prefectureCode}`;
  return (await hasVisit(reader, isInPrefecture)) ? "firstShrine" : "firstPrefecture";
}
