import { ApiError } from "@/api/api-error";
import { recordCompleteBackup } from "@/store/sync/account";
import { getQueueSummary } from "@/store/sync/queue";
import { downloadPhotos } from "@/sync/download-photos";
import { pullChanges } from "@/sync/pull-changes";
import { pushChanges } from "@/sync/push-changes";
import type { RunContext } from "@/sync/run-context";

/** A pull can queue more work, such as a photo that the server lacks. This bounds the loop. */
const MAX_PUSH_COUNT = 3;

/** Returns a failure that concerns only the pull, so that one bad page cannot stop the backup. */
async function attemptPull(context: RunContext): Promise<ApiError | undefined> {
  try {
    await pullChanges(context);
    return undefined;
  } catch (error) {
    if (error instanceof ApiError && error.kind === "transient" && !error.isOutage) return error;
    throw error;
  }
}

/** Exchanges all changes with the server. Rejects if anything has to be retried. */
export async function runSync(context: RunContext): Promise<void> {
  const { store, runner, isNextRunQueued } = context;

  // Pulling first detects a restored server before pushes raise its revision past our cursor.
  let pullError = await attemptPull(context);
  for (let pushCount = 0; pushCount < MAX_PUSH_COUNT; pushCount++) {
    if (runner.getTransientError() || !(await pushChanges(context))) break;
    if (isNextRunQueued()) return;
    pullError = await attemptPull(context);
  }

  const { pendingCount, failedCount } = await getQueueSummary(store.database.reader);
  if (pendingCount + failedCount === 0) await recordCompleteBackup(store);

  await downloadPhotos(context);
  const transientError = pullError ?? runner.getTransientError();
  if (transientError) throw transientError;
}
