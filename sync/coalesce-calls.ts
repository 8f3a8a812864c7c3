import { Mutex } from "async-mutex";

/**
 * Returns a function that runs `callback` under `mutex`. All calls that arrive before a queued
 * execution starts share it, so each call is followed by one complete execution.
 */
export function coalesceCalls(
  callback: () => Promise<void>,
  mutex = new Mutex(),
): () => Promise<void> {
  let queuedExecution: Promise<void> | null = null;
  return () => {
    queuedExecution ??= mutex.runExclusive(() => {
      queuedExecution = null;
      return callback();
    });
    return queuedExecution;
  };
}
