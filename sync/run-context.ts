import type { ApiClient } from "@/api/request";
import type { Store } from "@/store/store";
import type { SyncProgress } from "@/sync/backup-status";
import type { TaskRunner } from "@/sync/task-runner";

/** What the phases of one sync run share. `client` holds that run's token and abort signal. */
export type RunContext = {
  store: Store;
  client: ApiClient;
  runner: TaskRunner;
  /** If true, this run ends early, so that a new edit does not wait for a long transfer. */
  isNextRunQueued(): boolean;
  onProgress(progress: SyncProgress): void;
};

/** Reports that a phase starts. Returns the function that counts one completed item. */
export function startProgress(
  { onProgress }: RunContext,
  phase: "pushing" | "downloading",
  totalCount: number,
): () => void {
  let completedCount = 0;
  onProgress({ phase, completedCount, totalCount });
  return () => {
    // An edit during the phase can add items.
    completedCount = Math.min(completedCount + 1, totalCount);
    onProgress({ phase, completedCount, totalCount });
  };
}
