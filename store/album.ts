import { and, eq } from "drizzle-orm";

import type { AlbumPhoto } from "@/model/album";
import type { QueryBuilder } from "@/store/database";
import { NEWEST_VISIT_FIRST } from "@/store/shrine-visits";
import { isLivePhoto, isLiveVisit, photos, visits } from "@/store/user-tables";
import { convertPhotoRow } from "@/store/visit-photos";

export type AlbumScope = { shrineId: string } | { visitId: string };

export type AlbumPage = { photos: AlbumPhoto[]; nextCursor: number | null };

export const ALBUM_PAGE_SIZE = 90;

/** Returns the photos of a shrine or a visit, newest visit first: all, or those in `range`. */
export async function listAlbumPhotos(
  reader: QueryBuilder,
  scope: AlbumScope,
  range?: { offset: number; limit: number },
): Promise<AlbumPhoto[]> {
  const isInScope =
    "visitId" in scope ? eq(visits.id, scope.visitId) : eq(visits.shrineId, scope.shrineId);
  const query = reader
    .select({ photo: photos, shrineId: visits.shrineId, visitDate: visits.visitDate })
    .from(visits)
    .innerJoin(photos, eq(photos.visitId, visits.id))
    .where(and(isInScope, isLiveVisit, isLivePhoto))
    .orderBy(...NEWEST_VISIT_FIRST, photos.sortIndex, photos.id);
  const rows = await (range ? query.limit(range.limit).offset(range.offset) : query);
  return rows.map(({ photo, ...visitFields }) => ({ ...convertPhotoRow(photo), ...visitFields }));
}

export async function getAlbumPage(
  reader: QueryBuilder,
  shrineId: string,
  cursor: number | null,
): Promise<AlbumPage> {
  const range = { offset: cursor ?? 0, limit: ALBUM_PAGE_SIZE };
  const pagePhotos = await listAlbumPhotos(reader, { shrineId }, range);
  const isFull = pagePhotos.length === range.limit;
  return { photos: pagePhotos, nextCursor: isFull ? range.offset + range.limit : null };
}
