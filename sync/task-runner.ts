import pLimit from "p-limit";

import { ApiError } from "@/api/api-error";
import { PhotoFileError } from "@/store/photo-files";

/** Android's HTTP client sends five requests to a host at once and queues the rest. */
export const DEFAULT_CONCURRENCY = 5;

/** This many transient failures in a row point at the connection and not at one item. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

export type Task = () => Promise<void>;

export type TaskRunner = {
  /** Runs `tasks` with bounded concurrency. It settles only when none is still running. */
  runTasks(tasks: Task[], onTaskSettled: () => void): Promise<void>;
  /** Returns the latest transient failure, whose item is still pending. */
  getTransientError(): Error | undefined;
};

function isTransientError(error: unknown): error is Error {
  if (error instanceof ApiError) return error.kind === "transient";
  // A download that ends early arrives as an unreadable image.
  return error instanceof PhotoFileError && error.cause === "unreadable";
}

/** Serves one run. A transient failure holds back only its item; any other error ends the run. */
export function createTaskRunner(concurrency: number): TaskRunner {
  const limit = pLimit(concurrency);
  let transientError: Error | undefined;
  let fatalError: unknown;
  let consecutiveFailureCount = 0;

  async function runTask(task: Task): Promise<void> {
    try {
      await task();
      consecutiveFailureCount = 0;
    } catch (error) {
      consecutiveFailureCount += 1;
      if (isTransientError(error) && consecutiveFailureCount < MAX_CONSECUTIVE_FAILURE_COUNT) {
        transientError = error;
      } else {
        fatalError ??= error;
      }
    }
  }

  return {
    async runTasks(tasks, onTaskSettled) {
      await limit.map(tasks, async (task) => {
        if (fatalError) return;
        await runTask(task);
        onTaskSettled();
      });
      if (fatalError) throw fatalError;
    },
    getTransientError: () => transientError,
  };
}
