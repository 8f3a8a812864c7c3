import { difference } from "es-toolkit";

import type { VisitDraft } from "@/model/visit-draft";
import type { QueryBuilder } from "@/store/database";
import { releasePhotoFiles } from "@/store/photo-files";
import type { Store } from "@/store/store";
import { visitDrafts } from "@/store/user-tables";

export async function getVisitDraft(reader: QueryBuilder): Promise<VisitDraft | null> {
  const row = await reader.select().from(visitDrafts).get();
  return row ? (row.draft as VisitDraft) : null;
}

/** Replaces the stored draft and deletes the files of photos that only the previous one held. */
export async function saveVisitDraft(store: Store, draft: VisitDraft): Promise<void> {
  const photoIds = draft.content.photos.map((photo) => photo.id);
  const previousIds = await store.database.write("internal", async (transaction) => {
    const previousRows = await transaction.delete(visitDrafts).returning();
    await transaction.insert(visitDrafts).values({ draft, photoIds });
    return previousRows.flatMap((row) => row.photoIds);
  });
  await releasePhotoFiles(store, difference(previousIds, photoIds));
}

/** Deletes the draft of `visitId`, if there is one, and the files of its unsaved photos. */
export async function deleteVisitDraft(store: Store, visitId: string): Promise<void> {
  const photoIds = await store.database.write("internal", async (transaction) => {
    const draft = await getVisitDraft(transaction);
    if (draft?.visitId !== visitId) return [];
    await transaction.delete(visitDrafts);
    return draft.content.photos.map((photo) => photo.id);
  });
  await releasePhotoFiles(store, photoIds);
}
