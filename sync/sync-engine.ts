import type { AxiosInstance } from "axios";
import { throttle } from "es-toolkit";
import type { StoreApi } from "zustand/vanilla";

import { ApiError } from "@/api/api-error";
import type { NetworkService, TokenStorage, Unsubscribe } from "@/platform/device-services";
import type { WriteKind } from "@/store/database";
import { PhotoFileError } from "@/store/photo-files";
import type { Store } from "@/store/store";
import { endSession, getAccount } from "@/store/sync/account";
import { queueRows } from "@/store/sync/queue";
import { type AccountActions, createAccountActions } from "@/sync/account-actions";
import type { BackupStatus, SyncInterruption, SyncProgress } from "@/sync/backup-status";
import { runSync } from "@/sync/run-sync";
import { createStatusTracker } from "@/sync/status-tracker";
import { createSyncScheduler } from "@/sync/sync-scheduler";
import { createTaskRunner, DEFAULT_CONCURRENCY } from "@/sync/task-runner";

/** A run commits once per item, and each reload counts all pending rows. */
const STATUS_RELOAD_INTERVAL_MS = 500;

type SyncEngineOptions = {
  store: Store;
  http: AxiosInstance;
  tokenStorage: TokenStorage;
  network: NetworkService;
  /** The most requests that one run has in flight. */
  concurrency?: number;
};

export type SyncEngine = AccountActions & {
  statusStore: StoreApi<BackupStatus>;
  /** Loads the status, then syncs now, after each edit and on reconnect. Awaits no request. */
  start(): Promise<void>;
  /** Aborts the current run and resolves when the engine no longer uses the database. */
  stop(): Promise<void>;
  /** Resolves when a run that started after this call has ended. It never rejects. */
  requestSync(): Promise<void>;
  retryFailed(): Promise<void>;
};

function classifyInterruption(error: unknown): SyncInterruption {
  if (error instanceof ApiError) return "unreachable";
  return error instanceof PhotoFileError && error.cause === "diskFull" ? "diskFull" : "device";
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { store, http, tokenStorage, network, concurrency = DEFAULT_CONCURRENCY } = options;
  const { database } = store;
  const tracker = createStatusTracker(database.reader);
  const reloadThrottled = throttle(tracker.reload, STATUS_RELOAD_INTERVAL_MS);
  const failureCounts = new Map<string, number>();
  let subscriptions: Unsubscribe[] = [];
  let isStarted = false;
  let isOnline = true;

  async function isSignedIn(): Promise<boolean> {
    return (await getAccount(database.reader))?.sessionState === "active";
  }

  async function expireSession(): Promise<void> {
    await endSession(database, "expired");
    await tokenStorage.deleteToken();
  }

  async function syncAccount(signal: AbortSignal): Promise<void> {
    const token = await tokenStorage.getToken();
    // A phone's backup restores the database without the keychain.
    if (token === null) return expireSession();
    const { isNextRunQueued } = scheduler;
    const runner = createTaskRunner({ concurrency, failureCounts, isNextRunQueued });
    const onProgress = (progress: SyncProgress): void => tracker.setActivity({ progress });
    try {
      await runSync({
        store,
        client: { http, token, signal },
        runner,
        isNextRunQueued,
        onProgress,
      });
    } catch (error) {
      if (!(error instanceof ApiError && error.kind === "unauthorized")) throw error;
      await expireSession();
    }
  }

  const scheduler = createSyncScheduler({
    async executeRun(signal) {
      if (!isStarted) return;
      try {
        if (isOnline && (await isSignedIn())) await syncAccount(signal);
      } finally {
        await tracker.reload();
      }
      tracker.setActivity({});
    },
    onRunFailed: (error) => tracker.setActivity({ interruption: classifyInterruption(error) }),
  });

  async function changeSession(callback: () => Promise<void>): Promise<void> {
    try {
      await scheduler.runSuspended(callback);
    } finally {
      tracker.setActivity({});
      await tracker.reload();
      void scheduler.requestRun();
    }
  }

  function handleNetworkChange(isNowOnline: boolean): void {
    const hasReconnected = isNowOnline && !isOnline;
    isOnline = isNowOnline;
    tracker.setOnline(isOnline);
    if (hasReconnected) void scheduler.requestRun();
  }

  function handleCommit(kind: WriteKind): void {
    if (kind === "sync") reloadThrottled();
    if (kind !== "userEdit") return;
    void tracker.reload();
    void scheduler.requestRun();
  }

  return {
    ...createAccountActions({ store, http, tokenStorage, changeSession }),
    statusStore: tracker.statusStore,
    requestSync: scheduler.requestRun,
    async start() {
      // The iOS keychain outlives an uninstall. Without an active session its token is never
      // sent, so a keychain error here need not fail the launch.
      if (!(await isSignedIn())) await tokenStorage.deleteToken().catch(() => undefined);
      await tracker.reload();
      isStarted = true;
      subscriptions = [
        network.subscribe(handleNetworkChange),
        database.subscribe(handleCommit),
        reloadThrottled.cancel,
      ];
      void scheduler.requestRun();
    },
    stop() {
      isStarted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return scheduler.runSuspended(tracker.reload);
    },
    async retryFailed() {
      await database.write("sync", (transaction) => queueRows(transaction, ["failed"]));
      await scheduler.requestRun();
    },
  };
}
