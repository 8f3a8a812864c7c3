import type { QueueSummary } from "@/store/sync/queue";

export type BackupState =
  "signedOut" | "sessionExpired" | "idle" | "syncing" | "waitingToRetry" | "offline";

/** A pull has no total, because the server does not announce one. */
export type SyncProgress =
  | { phase: "pulling"; completedCount: number }
  | { phase: "pushing" | "downloading"; completedCount: number; totalCount: number };

/** Why the last run stopped early. "device" is a failure of SQLite, a file or the keychain. */
export type SyncInterruption = "unreachable" | "diskFull" | "device";

export type BackupStatus = QueueSummary & {
  state: BackupState;
  /** Null when signed out. It stays set when the session has expired. */
  email: string | null;
  /** Set while `state` is "syncing". */
  progress: SyncProgress | null;
  /** Set while `state` is "waitingToRetry". */
  interruption: SyncInterruption | null;
  /** When a run last left nothing pending or failed. */
  lastBackupAt: number | null;
};
