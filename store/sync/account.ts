import { and, eq } from "drizzle-orm";

import type { SessionState } from "@/model/sync";
import type { Database, QueryBuilder } from "@/store/database";
import type { Store } from "@/store/store";
import { queueRows } from "@/store/sync/queue";
import { type AccountRow, accounts, photos, SYNCED_TABLES } from "@/store/user-tables";

type Identity = Pick<AccountRow, "subject" | "email">;

export function getAccount(reader: QueryBuilder): Promise<AccountRow | undefined> {
  return reader.select().from(accounts).get();
}

/**
 * Resets what the server is known to hold. The next run pulls everything, which marks the rows
 * that the server does have as synced again, and pushes the rest, tombstones included.
 */
async function resetServerState(transaction: QueryBuilder): Promise<void> {
  await transaction.update(accounts).set({ cursor: null });
  await transaction.update(photos).set({ remoteKey: null });
  await queueRows(transaction, ["synced", "failed"]);
}

export function startReconciliation(database: Database): Promise<void> {
  return database.write("sync", resetServerState);
}

/** Drops what has meaning only in the previous account's backup, where it stays. */
async function dropPreviousAccountRows(transaction: QueryBuilder): Promise<void> {
  // A tombstone would delete the new account's row of the same id, such as a saved shrine.
  for (const table of SYNCED_TABLES) await transaction.delete(table).where(eq(table.deleted, true));
  await transaction
    .delete(photos)
    .where(and(eq(photos.deleted, false), eq(photos.hasLocalFile, false)));
}

/** Makes `identity` the owner of the local data, and queues all that its backup may lack. */
export function startSession(store: Store, identity: Identity): Promise<void> {
  return store.database.write("sync", async (transaction) => {
    const previous = await getAccount(transaction);
    const session = { ...identity, signedInAt: store.getTime(), sessionState: "active" } as const;
    await transaction
      .insert(accounts)
      .values(session)
      .onConflictDoUpdate({ target: accounts.id, set: session });

    if (previous && previous.subject !== identity.subject) {
      // The same address with a new subject is the same person on a server that lost the account.
      if (previous.email !== identity.email) await dropPreviousAccountRows(transaction);
      await transaction.update(accounts).set({ lastBackupAt: null });
      await resetServerState(transaction);
    }
    await queueRows(transaction, ["local"]);
  });
}

/** Keeps the data, its owner and the cursor, so that signing in again continues from here. */
export function endSession(
  database: Database,
  sessionState: Exclude<SessionState, "active">,
): Promise<void> {
  return database.write("sync", async (transaction) => {
    await transaction.update(accounts).set({ sessionState });
    await queueRows(transaction, ["pending", "failed"]);
  });
}

export function recordCompleteBackup(store: Store): Promise<void> {
  return store.database.write("internal", async (transaction) => {
    await transaction.update(accounts).set({ lastBackupAt: store.getTime() });
  });
}
