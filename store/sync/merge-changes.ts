import { groupBy } from "es-toolkit";

import type { RemoteChanges, RemoteVisit } from "@/model/sync-records";
import { applyShrineRedirects } from "@/store/catalogue/shrine-redirects";
import type { QueryBuilder } from "@/store/database";
import { releasePhotoFiles } from "@/store/photo-files";
import type { Store } from "@/store/store";
import {
  mergeCustomShrine,
  mergeSavedShrine,
  mergeVisit,
  mergeVisitPhotos,
} from "@/store/sync/merge-rules";
import { getRowsById, upsertRows } from "@/store/sync/rows";
import {
  accounts,
  customShrines,
  photos,
  savedShrines,
  type SyncedTable,
  visits,
} from "@/store/user-tables";
import { listPhotoRows, removeLivePhotoRows } from "@/store/visit-photos";

async function mergeRecords<Table extends SyncedTable, Remote extends { id: string }>(
  transaction: QueryBuilder,
  table: Table,
  records: Remote[],
  mergeRecord: (
    local: Table["$inferSelect"] | undefined,
    remote: Remote,
  ) => Table["$inferSelect"] | undefined,
): Promise<Table["$inferSelect"][]> {
  const ids = records.map((record) => record.id);
  const localRows = await getRowsById(transaction, table, ids);
  const rows = records.flatMap((record) => mergeRecord(localRows.get(record.id), record) ?? []);
  await upsertRows(transaction, table, rows);
  return rows;
}

/** Returns the ids of the photos that are no longer live. */
async function mergeVisits(transaction: QueryBuilder, records: RemoteVisit[]): Promise<string[]> {
  const visitRows = await mergeRecords(transaction, visits, records, mergeVisit);
  const storedIds = new Set(visitRows.map((row) => row.id));

  const localPhotos = groupBy(
    await listPhotoRows(transaction, [...storedIds]),
    (row) => row.visitId,
  );
  const photoRows = records
    .filter((record) => storedIds.has(record.id))
    .flatMap((record) => mergeVisitPhotos(localPhotos[record.id] ?? [], record));
  await upsertRows(transaction, photos, photoRows);

  const deletedVisitIds = visitRows.filter((row) => row.deleted).map((row) => row.id);
  return [
    ...photoRows.filter((row) => row.deleted).map((row) => row.id),
    ...(await removeLivePhotoRows(transaction, deletedVisitIds)),
  ];
}

export function countChanges(changes: RemoteChanges): number {
  const { visits = [], savedShrines = [], customShrines = [] } = changes;
  return visits.length + savedShrines.length + customShrines.length;
}

/**
 * Merges the server's records, and stores `cursor` if given, in one transaction. A row that was
 * edited while the request ran is newer than the record, so it survives and stays pending.
 */
export async function mergeChanges(
  store: Store,
  changes: RemoteChanges,
  cursor?: string,
): Promise<void> {
  const isEmpty = countChanges(changes) === 0;
  const removedPhotoIds = await store.database.write(
    isEmpty ? "internal" : "sync",
    async (transaction) => {
      if (cursor !== undefined) await transaction.update(accounts).set({ cursor });
      if (isEmpty) return [];
      await mergeRecords(
        transaction,
        customShrines,
        changes.customShrines ?? [],
        mergeCustomShrine,
      );
      await mergeRecords(transaction, savedShrines, changes.savedShrines ?? [], mergeSavedShrine);
      const photoIds = await mergeVisits(transaction, changes.visits ?? []);
      await applyShrineRedirects(transaction);
      return photoIds;
    },
  );
  await releasePhotoFiles(store, removedPhotoIds);
}
