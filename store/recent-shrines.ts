import { desc, max } from "drizzle-orm";

import type { ShrineSummary } from "@/model/shrine";
import { getShrineSummaries } from "@/store/catalogue/shrine-lookup";
import type { QueryBuilder } from "@/store/database";
import { isLiveVisit, visits } from "@/store/user-tables";

/** Returns at most `limit` listed shrines, by when a visit to each was last entered, newest first. */
export async function listRecentShrines(
  reader: QueryBuilder,
  limit: number,
): Promise<ShrineSummary[]> {
  const rows = await reader
    .select({ shrineId: visits.shrineId })
    .from(visits)
    .where(isLiveVisit)
    .groupBy(visits.shrineId)
    .orderBy(desc(max(visits.createdAt)))
    .limit(limit);
  const ids = rows.map((row) => row.shrineId);
  const summaries = await getShrineSummaries(reader, ids);
  return ids.flatMap((id) => summaries.get(id) ?? []).filter(({ origin }) => origin !== "unlisted");
}
