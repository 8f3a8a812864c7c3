import { eq, ne, type SQL } from "drizzle-orm";
import { sum } from "es-toolkit";

import type { QueryBuilder } from "@/store/database";
import { deleteOrphanPhotoFiles } from "@/store/photo-files";
import type { Store } from "@/store/store";
import {
  accounts,
  customShrines,
  photos,
  savedShrines,
  SYNCED_TABLES,
  type SyncedTable,
  visitDrafts,
  visits,
} from "@/store/user-tables";

export type UserDataCounts = {
  visitCount: number;
  photoCount: number;
  savedShrineCount: number;
  customShrineCount: number;
  /** Items, deletions included, whose latest change the server has not received. */
  notBackedUpCount: number;
};

/** Counts the rows of all synced tables that match the condition. */
export async function countSyncedRows(
  reader: QueryBuilder,
  createCondition: (table: SyncedTable) => SQL,
): Promise<number> {
  return sum(
    await Promise.all(SYNCED_TABLES.map((table) => reader.$count(table, createCondition(table)))),
  );
}

export async function countUserData(reader: QueryBuilder): Promise<UserDataCounts> {
  const countLiveRows = (table: SyncedTable): Promise<number> =>
    reader.$count(table, eq(table.deleted, false));
  return {
    visitCount: await countLiveRows(visits),
    photoCount: await countLiveRows(photos),
    savedShrineCount: await countLiveRows(savedShrines),
    customShrineCount: await countLiveRows(customShrines),
    notBackedUpCount: await countSyncedRows(reader, (table) => ne(table.syncState, "synced")),
  };
}

/**
 * Deletes all user data and the account from this device and writes no tombstones, so a backup
 * stays. Screens use the sync engine's `signOut`, which first stops a running sync.
 */
export async function deleteLocalData(store: Store): Promise<void> {
  await store.database.write("userEdit", async (transaction) => {
    for (const table of [...SYNCED_TABLES, visitDrafts, accounts]) await transaction.delete(table);
  });
  await deleteOrphanPhotoFiles(store);
}
