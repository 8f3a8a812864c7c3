import { createStore, type StoreApi } from "zustand/vanilla";

import type { QueryBuilder } from "@/store/database";
import { getAccount } from "@/store/sync/account";
import { getQueueSummary, type QueueSummary } from "@/store/sync/queue";
import type { AccountRow } from "@/store/user-tables";
import type { BackupState, BackupStatus } from "@/sync/backup-status";
import { coalesceCalls } from "@/sync/coalesce-calls";

type Activity = Pick<BackupStatus, "progress" | "interruption">;

type StatusInputs = {
  account: AccountRow | undefined;
  queue: QueueSummary;
  activity: Activity;
  isOnline: boolean;
};

type StatusTracker = {
  statusStore: StoreApi<BackupStatus>;
  /** Replaces the activity; an omitted field becomes null. */
  setActivity(activity: Partial<Activity>): void;
  setOnline(isOnline: boolean): void;
  /** Reads the account and the counts again. It never rejects. */
  reload(): Promise<void>;
};

const NO_ACTIVITY: Activity = { progress: null, interruption: null };

function calculateState({ account, activity, isOnline }: StatusInputs): BackupState {
  if (account?.sessionState === "expired") return "sessionExpired";
  if (account?.sessionState !== "active") return "signedOut";
  if (!isOnline) return "offline";
  if (activity.progress) return "syncing";
  return activity.interruption ? "waitingToRetry" : "idle";
}

function calculateStatus(inputs: StatusInputs): BackupStatus {
  const state = calculateState(inputs);
  const account = state === "signedOut" ? undefined : inputs.account;
  return {
    state,
    email: account?.email ?? null,
    lastBackupAt: account?.lastBackupAt ?? null,
    ...inputs.queue,
    ...(state === "syncing" || state === "waitingToRetry" ? inputs.activity : NO_ACTIVITY),
  };
}

export function createStatusTracker(reader: QueryBuilder): StatusTracker {
  let inputs: StatusInputs = {
    account: undefined,
    queue: { pendingCount: 0, failedCount: 0, failureCause: null, pendingDownloadCount: 0 },
    activity: NO_ACTIVITY,
    isOnline: true,
  };
  const statusStore = createStore(() => calculateStatus(inputs));

  function updateInputs(changes: Partial<StatusInputs>): void {
    inputs = { ...inputs, ...changes };
    statusStore.setState(calculateStatus(inputs));
  }

  return {
    statusStore,
    setActivity: (activity) => updateInputs({ activity: { ...NO_ACTIVITY, ...activity } }),
    setOnline: (isOnline) => updateInputs({ isOnline }),
    reload: coalesceCalls(async () => {
      try {
        updateInputs({ account: await getAccount(reader), queue: await getQueueSummary(reader) });
      } catch {
        // The previous status stays; the screens report a database that cannot be read.
      }
    }),
  };
}
