import { ApiError } from "@/api/api-error";
import { type ChangePage, getChangePage } from "@/api/records-api";
import { getAccount, startReconciliation } from "@/store/sync/account";
import { countChanges, mergeChanges } from "@/store/sync/merge-changes";
import type { RunContext } from "@/sync/run-context";

async function getNextPage({ store, client }: RunContext): Promise<ChangePage> {
  const account = await getAccount(store.database.reader);
  try {
    return await getChangePage(client, account?.cursor ?? null);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === "cursor_invalid")) throw error;
    // The server was restored from an older backup, or has lost the account's data.
    await startReconciliation(store.database);
    return getChangePage(client, null);
  }
}

/** Pulls until the device is current. Each page commits with its cursor, so a pull can resume. */
export async function pullChanges(context: RunContext): Promise<void> {
  let completedCount = 0;
  let page: ChangePage;
  do {
    context.onProgress({ phase: "pulling", completedCount });
    page = await getNextPage(context);
    await mergeChanges(context.store, page, page.cursor);
    completedCount += countChanges(page);
  } while (page.hasMore);
}
