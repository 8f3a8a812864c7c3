import { and, desc, eq, getTableColumns, inArray, isNotNull, ne, or, sql } from "drizzle-orm";

import type { SyncFailureCause } from "@/model/sync";
import type { SyncState } from "@/model/visit";
import type { Database, QueryBuilder } from "@/store/database";
import { getQueuedState } from "@/store/sync/edit-stamp";
import { countSyncedRows } from "@/store/user-data";
import {
  isLivePhoto,
  type PhotoRow,
  photos,
  SYNCED_TABLES,
  type SyncedTable,
  visits,
} from "@/store/user-tables";

export type QueueSummary = {
  pendingCount: number;
  failedCount: number;
  /** The cause of one of the failed items. */
  failureCause: SyncFailureCause | null;
  /** Restored photos that still wait for their download. */
  pendingDownloadCount: number;
};

export type PendingDownload = PhotoRow & { remoteKey: string };

type RowVersion = { id: string; updatedAt: number };

const isPendingDownload = and(
  isLivePhoto,
  sql`${photos.hasLocalFile} = 0`,
  isNotNull(photos.remoteKey),
  ne(photos.syncState, "failed"),
);

async function findFailureCause(reader: QueryBuilder): Promise<SyncFailureCause | null> {
  for (const table of SYNCED_TABLES) {
    const [row] = await reader
      .select({ failureCause: table.failureCause })
      .from(table)
      .where(eq(table.syncState, "failed"))
      .limit(1);
    if (row) return row.failureCause;
  }
  return null;
}

export async function getQueueSummary(reader: QueryBuilder): Promise<QueueSummary> {
  const failedCount = await countSyncedRows(reader, (table) => eq(table.syncState, "failed"));
  return {
    pendingCount: await countSyncedRows(reader, (table) => eq(table.syncState, "pending")),
    failedCount,
    failureCause: failedCount > 0 ? await findFailureCause(reader) : null,
    pendingDownloadCount: await reader.$count(photos, isPendingDownload),
  };
}

export function listPendingRows<Table extends SyncedTable>(
  reader: QueryBuilder,
  table: Table,
): Promise<Table["$inferSelect"][]> {
  return reader.select().from<SyncedTable>(table).where(eq(table.syncState, "pending"));
}

/** Lists pending photos, except live ones whose visit the server may not hold yet. */
export function listPushablePhotos(reader: QueryBuilder): Promise<PhotoRow[]> {
  return reader
    .select(getTableColumns(photos))
    .from(photos)
    .innerJoin(visits, eq(visits.id, photos.visitId))
    .where(
      and(
        eq(photos.syncState, "pending"),
        or(eq(photos.deleted, true), eq(visits.syncState, "synced")),
      ),
    );
}

/** Lists the photos to download, those of the newest visits first. */
export function listPendingDownloads(reader: QueryBuilder): Promise<PendingDownload[]> {
  return reader
    .select({ ...getTableColumns(photos), remoteKey: sql<string>`${photos.remoteKey}` })
    .from(photos)
    .innerJoin(visits, eq(visits.id, photos.visitId))
    .where(isPendingDownload)
    .orderBy(desc(visits.visitDate), desc(visits.createdAt), photos.sortIndex);
}

/** Changes the state of a row only if it has not been edited since `version` was read. */
async function setRowState(
  transaction: QueryBuilder,
  table: SyncedTable,
  version: RowVersion,
  state: { syncState: SyncState; failureCause: SyncFailureCause | null },
): Promise<void> {
  await transaction
    .update(table)
    .set(state)
    .where(and(eq(table.id, version.id), eq(table.updatedAt, version.updatedAt)));
}

export function markRowFailed(
  database: Database,
  table: SyncedTable,
  version: RowVersion,
  failureCause: SyncFailureCause,
): Promise<void> {
  return database.write("sync", (transaction) =>
    setRowState(transaction, table, version, { syncState: "failed", failureCause }),
  );
}

export function markPhotoSynced(
  database: Database,
  version: RowVersion,
  remoteKey: string | null,
): Promise<void> {
  return database.write("sync", async (transaction) => {
    await transaction.update(photos).set({ remoteKey }).where(eq(photos.id, version.id));
    await setRowState(transaction, photos, version, { syncState: "synced", failureCause: null });
  });
}

/** Returns false if the photo was deleted during its download. */
export function markPhotoDownloaded(database: Database, id: string): Promise<boolean> {
  return database.write("sync", async (transaction) => {
    const rows = await transaction
      .update(photos)
      .set({ hasLocalFile: true })
      .where(and(eq(photos.id, id), isLivePhoto))
      .returning({ id: photos.id });
    return rows.length > 0;
  });
}

/** Moves each row in one of `states` to "pending" if signed in, and to "local" if not. */
export async function queueRows(transaction: QueryBuilder, states: SyncState[]): Promise<void> {
  const syncState = await getQueuedState(transaction);
  for (const table of SYNCED_TABLES) {
    await transaction
      .update(table)
      .set({ syncState, failureCause: null })
      .where(inArray(table.syncState, states));
  }
}
