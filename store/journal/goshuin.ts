import { and, count, eq, exists } from "drizzle-orm";

import type { QueryBuilder } from "@/store/database";
import { getVisitPage, type VisitCursor, type VisitPage } from "@/store/journal/visit-pages";
import { isLiveGoshuinPhoto, photos, visits } from "@/store/user-tables";

/** Returns a page of the visits that have a photo marked as a goshuin, newest first. */
export function getGoshuinVisitPage(
  reader: QueryBuilder,
  cursor: VisitCursor | null,
): Promise<VisitPage> {
  const goshuinPhotos = reader
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.visitId, visits.id), isLiveGoshuinPhoto));
  return getVisitPage(reader, { condition: exists(goshuinPhotos), order: "newestFirst", cursor });
}

export async function countGoshuinPhotos(reader: QueryBuilder): Promise<number> {
  const [row] = await reader.select({ photoCount: count() }).from(photos).where(isLiveGoshuinPhoto);
  return row?.photoCount ?? 0;
}
