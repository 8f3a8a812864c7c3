import { and, eq } from "drizzle-orm";
import { groupBy } from "es-toolkit";

import type { Photo, ShrineSnapshot, SyncState, Visit, VisitContent } from "@/model/visit";
import type { QueryBuilder } from "@/store/database";
import { getPhotoFileName, releasePhotoFiles } from "@/store/photo-files";
import type { Store } from "@/store/store";
import { writeEdit } from "@/store/sync/edit-stamp";
import { upsertRows } from "@/store/sync/rows";
import {
  isLivePhoto,
  isLiveVisit,
  photos,
  visitDrafts,
  type VisitRow,
  visits,
} from "@/store/user-tables";
import {
  calculateChangedPhotoRows,
  convertPhotoRow,
  listPhotoRows,
  removeLivePhotoRows,
} from "@/store/visit-photos";

type VisitEdit = {
  id: string;
  shrineId: string;
  shrineSnapshot: ShrineSnapshot;
  content: VisitContent;
  /** A stored photo is removed only if it is named here, not by its absence from `content`. */
  removedPhotoIds: string[];
};

const UNSYNCED_STATES_BY_SEVERITY: SyncState[] = ["failed", "pending", "local"];

/** Completes live visit rows. A visit is "synced" only when its photos are. */
export async function attachPhotos(reader: QueryBuilder, visitRows: VisitRow[]): Promise<Visit[]> {
  const visitIds = visitRows.map((row) => row.id);
  const photoRowsByVisit = groupBy(await listPhotoRows(reader, visitIds), (row) => row.visitId);

  return visitRows.map(({ deleted, failureCause, ...visit }) => {
    const photoRows = photoRowsByVisit[visit.id] ?? [];
    const states = [visit, ...photoRows].map((row) => row.syncState);
    return {
      ...visit,
      photos: photoRows.filter((row) => !row.deleted).map(convertPhotoRow),
      syncState: UNSYNCED_STATES_BY_SEVERITY.find((state) => states.includes(state)) ?? "synced",
    };
  });
}

function getLiveVisitRow(reader: QueryBuilder, id: string): Promise<VisitRow | undefined> {
  return reader
    .select()
    .from(visits)
    .where(and(eq(visits.id, id), isLiveVisit))
    .get();
}

export async function getVisit(reader: QueryBuilder, id: string): Promise<Visit | null> {
  const row = await getLiveVisitRow(reader, id);
  const [visit] = await attachPhotos(reader, row ? [row] : []);
  return visit ?? null;
}

async function filterPhotosWithFile(store: Store, candidates: Photo[]): Promise<Photo[]> {
  const fileNames = new Set(await store.photoDirectory.listFileNames());
  return candidates
    .filter((photo) => fileNames.has(getPhotoFileName(photo.id)))
    .map((photo) => ({ ...photo, hasLocalFile: true }));
}

/** Creates, updates or revives the visit `id`, and deletes the draft in the same transaction. */
export async function saveVisit(store: Store, edit: VisitEdit): Promise<void> {
  const { id, shrineId, shrineSnapshot, content, removedPhotoIds } = edit;
  const { visitDate, rating, notes, tags } = content;

  const draftPhotoIds = await writeEdit(store, async (transaction, stampEdit) => {
    const stored = await transaction.select().from(visits).where(eq(visits.id, id)).get();
    const stamp = stampEdit(stored);
    const createdAt = stored?.createdAt ?? stamp.updatedAt;
    const fields = { id, shrineId, shrineSnapshot, visitDate, rating, notes, tags, createdAt };
    await upsertRows(transaction, visits, [{ ...fields, deleted: false, ...stamp }]);

    // A deletion removed the files that no draft held; the next pull brings those photos back.
    const editedPhotos = stored?.deleted
      ? await filterPhotosWithFile(store, content.photos)
      : content.photos;
    const storedRows = await listPhotoRows(transaction, [id]);
    const photoEdit = { visitId: id, storedRows, editedPhotos, removedPhotoIds };
    await upsertRows(transaction, photos, calculateChangedPhotoRows(photoEdit, stampEdit));

    const drafts = await transaction.delete(visitDrafts).returning();
    return drafts.flatMap((draft) => draft.photoIds);
  });
  await releasePhotoFiles(store, [...removedPhotoIds, ...draftPhotoIds]);
}

export async function deleteVisit(store: Store, id: string): Promise<void> {
  const photoIds = await writeEdit(store, async (transaction, stampEdit) => {
    const stored = await getLiveVisitRow(transaction, id);
    if (!stored) return [];
    const tombstone = { ...stored, notes: "", deleted: true, ...stampEdit(stored) };
    await upsertRows(transaction, visits, [tombstone]);
    return removeLivePhotoRows(transaction, [id]);
  });
  await releasePhotoFiles(store, photoIds);
}

/** Marking a photo also tags its visit. Removing the mark leaves the tag. */
export function setPhotoGoshuin(store: Store, photoId: string, isGoshuin: boolean): Promise<void> {
  return writeEdit(store, async (transaction, stampEdit) => {
    const photo = await transaction
      .select()
      .from(photos)
      .where(and(eq(photos.id, photoId), isLivePhoto))
      .get();
    if (!photo || photo.isGoshuin === isGoshuin) return;
    await upsertRows(transaction, photos, [{ ...photo, isGoshuin, ...stampEdit(photo) }]);

    const visit = await getLiveVisitRow(transaction, photo.visitId);
    if (!isGoshuin || !visit || visit.tags.includes("goshuin")) return;
    await upsertRows(transaction, visits, [
      { ...visit, tags: ["goshuin", ...visit.tags], ...stampEdit(visit) },
    ]);
  });
}
