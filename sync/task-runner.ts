import { sortBy } from "es-toolkit";
import pLimit from "p-limit";

import { ApiError } from "@/api/api-error";
import { PhotoFileError } from "@/store/photo-files";

/** Android's HTTP client sends five requests to a host at once and queues the rest. */
export const DEFAULT_CONCURRENCY = 5;

/** This many transient failures in a row point at the connection and not at one item. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

export type Task = { itemId: string; execute(): Promise<void> };

type TaskRunnerOptions = {
  concurrency: number;
  /** Transient failures by item id. It outlives the run, so that failing items go last. */
  failureCounts: Map<string, number>;
  /** While it returns true, no task starts. */
  isNextRunQueued(): boolean;
};

export type TaskRunner = {
  /**
   * Runs `tasks` with bounded concurrency, and settles only when none is still running. It skips
   * the remaining tasks after too many consecutive transient failures.
   */
  runTasks(tasks: Task[], onTaskSettled: () => void): Promise<void>;
  /** Returns the latest transient failure, whose item is still pending. */
  getTransientError(): Error | undefined;
};

function isTransientError(error: unknown): error is Error {
  if (error instanceof ApiError) return error.kind === "transient";
  return error instanceof PhotoFileError && error.cause === "unreadable";
}

/** Serves one run. A transient failure holds back only its item; any other error ends the run. */
export function createTaskRunner(options: TaskRunnerOptions): TaskRunner {
  const { concurrency, failureCounts, isNextRunQueued } = options;
  const limit = pLimit(concurrency);
  let transientError: Error | undefined;
  let fatalError: unknown;
  let consecutiveFailureCount = 0;

  function getFailureCount({ itemId }: Task): number {
    return failureCounts.get(itemId) ?? 0;
  }

  async function runTask(task: Task): Promise<void> {
    try {
      await task.execute();
      consecutiveFailureCount = 0;
      failureCounts.delete(task.itemId);
    } catch (error) {
      if (isTransientError(error)) {
        transientError = error;
        consecutiveFailureCount += 1;
        failureCounts.set(task.itemId, getFailureCount(task) + 1);
      } else {
        fatalError ??= error;
      }
    }
  }

  return {
    async runTasks(tasks, onTaskSettled) {
      consecutiveFailureCount = 0;
      await limit.map(sortBy(tasks, [getFailureCount]), async (task) => {
        const isFailing = consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT;
        if (fatalError || isFailing || isNextRunQueued()) return;
        await runTask(task);
        onTaskSettled();
      });
      if (fatalError) throw fatalError;
    },
    getTransientError: () => transientError,
  };
}
