import { Mutex } from "async-mutex";

import { coalesceCalls } from "@/sync/coalesce-calls";

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

type SchedulerOptions = {
  /** Rejects when the run has to be retried. */
  executeRun(signal: AbortSignal): Promise<void>;
  onRunFailed(error: unknown): void;
};

type SyncScheduler = {
  /** Resolves when a run that started after this call has ended. It never rejects. */
  requestRun(): Promise<void>;
  /** Tells whether a run was requested since the current one started. */
  isNextRunQueued(): boolean;
  /** Aborts the current run and starts no other until `callback` has settled. */
  runSuspended<Result>(callback: () => Promise<Result>): Promise<Result>;
};

/** Executes one run at a time. All requests that arrive during a run share the next one. */
export function createSyncScheduler({ executeRun, onRunFailed }: SchedulerOptions): SyncScheduler {
  const mutex = new Mutex();
  const queueRun = coalesceCalls(startRun, mutex);
  let controller: AbortController | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let suspensionCount = 0;
  let isNextRunQueued = false;

  function scheduleRetry(): void {
    const delayMs = RETRY_DELAYS_MS[retryCount];
    if (delayMs === undefined) return;
    retryTimer = setTimeout(() => {
      retryCount += 1;
      void queueRun();
    }, delayMs);
  }

  async function startRun(): Promise<void> {
    clearTimeout(retryTimer);
    isNextRunQueued = false;
    if (suspensionCount > 0) return;
    controller = new AbortController();
    try {
      await executeRun(controller.signal);
    } catch (error) {
      if (controller.signal.aborted) return;
      scheduleRetry();
      onRunFailed(error);
    }
  }

  return {
    requestRun() {
      retryCount = 0;
      isNextRunQueued = true;
      return queueRun();
    },
    isNextRunQueued: () => isNextRunQueued,
    async runSuspended(callback) {
      suspensionCount += 1;
      clearTimeout(retryTimer);
      controller?.abort();
      try {
        return await mutex.runExclusive(callback);
      } finally {
        suspensionCount -= 1;
      }
    },
  };
}
