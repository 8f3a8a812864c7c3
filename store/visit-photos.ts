import { and, inArray } from "drizzle-orm";

import type { Photo } from "@/model/visit";
import { mapBatches } from "@/store/batches";
import type { QueryBuilder } from "@/store/database";
import type { StampEdit } from "@/store/sync/edit-stamp";
import { isLivePhoto, type PhotoRow, photos } from "@/store/user-tables";

export const PHOTO_TOMBSTONE = {
  sortIndex: 0,
  width: 0,
  height: 0,
  takenAt: null,
  isGoshuin: false,
  hasLocalFile: false,
  remoteKey: null,
  updatedAt: 0,
  deleted: true,
};

export function convertPhotoRow(row: PhotoRow): Photo {
  const { id, width, height, takenAt, isGoshuin, hasLocalFile } = row;
  return { id, width, height, takenAt, isGoshuin, hasLocalFile };
}

/** Returns the visits' photo rows, tombstones included, each visit's in display order. */
export function listPhotoRows(reader: QueryBuilder, visitIds: string[]): Promise<PhotoRow[]> {
  return mapBatches(visitIds, (batch) =>
    reader
      .select()
      .from(photos)
      .where(inArray(photos.visitId, batch))
      .orderBy(photos.visitId, photos.sortIndex, photos.id),
  );
}

/**
 * Removes the live photo rows of deleted visits and returns their ids. It writes no tombstones,
 * so that an edit which revives a visit gets its photos back from the server.
 */
export async function removeLivePhotoRows(
  transaction: QueryBuilder,
  visitIds: string[],
): Promise<string[]> {
  const rows = await mapBatches(visitIds, (batch) =>
    transaction
      .delete(photos)
      .where(and(inArray(photos.visitId, batch), isLivePhoto))
      .returning({ id: photos.id }),
  );
  return rows.map((row) => row.id);
}

type PhotoEdit = {
  visitId: string;
  storedRows: PhotoRow[];
  editedPhotos: Photo[];
  removedPhotoIds: string[];
};

/** Returns the rows that an edit adds, reorders, marks or turns into tombstones. */
export function calculateChangedPhotoRows(edit: PhotoEdit, stampEdit: StampEdit): PhotoRow[] {
  const { visitId, storedRows, editedPhotos, removedPhotoIds } = edit;
  const rowsById = new Map(storedRows.map((row) => [row.id, row]));
  const liveRows = storedRows.filter((row) => !row.deleted);
  const editedIds = new Set(editedPhotos.map((photo) => photo.id));
  // A photo that a pull added while the editor was open follows the edited ones.
  const keptPhotos = [...editedPhotos, ...liveRows.filter((row) => !editedIds.has(row.id))].filter(
    ({ id }) => !removedPhotoIds.includes(id) && !rowsById.get(id)?.deleted,
  );

  const changedRows = keptPhotos.flatMap((photo, sortIndex): PhotoRow[] => {
    const row = rowsById.get(photo.id);
    if (row?.sortIndex === sortIndex && row.isGoshuin === photo.isGoshuin) return [];
    const baseRow = row ?? { ...photo, visitId, remoteKey: null, deleted: false };
    return [{ ...baseRow, sortIndex, isGoshuin: photo.isGoshuin, ...stampEdit(row) }];
  });
  // A removed photo has no row if its visit was deleted while the editor was open.
  const tombstones = removedPhotoIds
    .filter((id) => !rowsById.get(id)?.deleted)
    .map((id) => ({ ...PHOTO_TOMBSTONE, id, visitId, ...stampEdit(rowsById.get(id)) }));
  return [...changedRows, ...tombstones];
}
