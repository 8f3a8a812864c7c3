import { delay } from "es-toolkit";

export type JobProgress = { completedCount: number; totalCount: number };

/** How a screen follows and stops an export or import. */
export type JobControl = { signal?: AbortSignal; onProgress?(progress: JobProgress): void };

/** Reports `progress` and yields to the event loop. Rejects once the job is aborted. */
export function reportProgress(control: JobControl, progress: JobProgress): Promise<void> {
  control.onProgress?.(progress);
  return delay(0, { signal: control.signal });
}
