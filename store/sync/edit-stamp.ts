import { calculateUpdatedAt } from "@/model/sync";
import type { SyncState } from "@/model/visit";
import type { QueryBuilder } from "@/store/database";
import type { Store } from "@/store/store";
import { accounts } from "@/store/user-tables";

type EditStamp = { updatedAt: number; syncState: SyncState; failureCause: null };

/** Returns the columns that queue an edited row, given the row before the edit, if any. */
export type StampEdit = (previous: { updatedAt: number } | undefined) => EditStamp;

/** Returns the `syncState` of a row that the server has not received yet. */
export async function getQueuedState(reader: QueryBuilder): Promise<SyncState> {
  const account = await reader.select().from(accounts).get();
  return account?.sessionState === "active" ? "pending" : "local";
}

/** Runs a user's edit in one transaction. `callback` stamps each row that it changes. */
export function writeEdit<Result>(
  store: Store,
  callback: (transaction: QueryBuilder, stampEdit: StampEdit) => Promise<Result>,
): Promise<Result> {
  return store.database.write("userEdit", async (transaction) => {
    const now = store.getTime();
    const syncState = await getQueuedState(transaction);
    return callback(transaction, (previous) => ({
      updatedAt: calculateUpdatedAt(now, previous),
      syncState,
      failureCause: null,
    }));
  });
}
