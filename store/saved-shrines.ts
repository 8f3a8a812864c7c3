import { eq } from "drizzle-orm";

import type { QueryBuilder } from "@/store/database";
import type { Store } from "@/store/store";
import { type StampEdit, writeEdit } from "@/store/sync/edit-stamp";
import { upsertRows } from "@/store/sync/rows";
import { savedShrines } from "@/store/user-tables";

export async function writeSavedShrine(
  transaction: QueryBuilder,
  stampEdit: StampEdit,
  id: string,
  isSaved: boolean,
): Promise<void> {
  const stored = await transaction.select().from(savedShrines).where(eq(savedShrines.id, id)).get();
  const wasSaved = stored !== undefined && !stored.deleted;
  if (wasSaved === isSaved) return;
  await upsertRows(transaction, savedShrines, [{ id, deleted: !isSaved, ...stampEdit(stored) }]);
}

export function setShrineSaved(store: Store, shrineId: string, isSaved: boolean): Promise<void> {
  return writeEdit(store, (transaction, stampEdit) =>
    writeSavedShrine(transaction, stampEdit, shrineId, isSaved),
  );
}
