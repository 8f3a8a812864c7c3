import { eq } from "drizzle-orm";

import type { Coordinates } from "@/model/geo";
import type { QueryBuilder } from "@/store/database";
import { writeSavedShrine } from "@/store/saved-shrines";
import type { Store } from "@/store/store";
import { writeEdit } from "@/store/sync/edit-stamp";
import { upsertRows } from "@/store/sync/rows";
import { type CustomShrineRow, customShrines } from "@/store/user-tables";

export type CustomShrineEdit = Coordinates & { id: string; name: string; prefectureCode: number };

export function createCustomShrineId(store: Store): string {
  return `custom-${store.createUuid()}`;
}

function getCustomShrineRow(
  reader: QueryBuilder,
  id: string,
): Promise<CustomShrineRow | undefined> {
  return reader.select().from(customShrines).where(eq(customShrines.id, id)).get();
}

/** Creates, updates or revives the shrine `edit.id`. */
export function saveCustomShrine(store: Store, edit: CustomShrineEdit): Promise<void> {
  return writeEdit(store, async (transaction, stampEdit) => {
    const stored = await getCustomShrineRow(transaction, edit.id);
    await upsertRows(transaction, customShrines, [
      { ...edit, deleted: false, ...stampEdit(stored) },
    ]);
  });
}

/** Also takes the shrine off the wish list. Its visits stay and show their snapshots. */
export function deleteCustomShrine(store: Store, id: string): Promise<void> {
  return writeEdit(store, async (transaction, stampEdit) => {
    const stored = await getCustomShrineRow(transaction, id);
    if (!stored || stored.deleted) return;
    await upsertRows(transaction, customShrines, [
      { ...stored, deleted: true, ...stampEdit(stored) },
    ]);
    await writeSavedShrine(transaction, stampEdit, id, false);
  });
}
