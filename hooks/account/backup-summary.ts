import { format, isToday } from "date-fns";
import type { TFunction } from "i18next";

import { convertToCalendarDate, formatCalendarDate } from "@/model/calendar-date";
import type { Language } from "@/model/language";
import type { BackupStatus, SyncProgress } from "@/sync/backup-status";

export type BackupSummary = {
  kind: "off" | "done" | "uploading" | "downloading" | "waiting" | "problem";
  title: string;
  detail?: string;
  /** From 0 to 1, while a run knows its total. */
  fraction?: number;
};

export function hasActiveSession({ state }: BackupStatus): boolean {
  return state !== "signedOut" && state !== "sessionExpired";
}

function describeLastBackup(t: TFunction, instant: number, language: Language): string {
  const time = isToday(instant)
    ? t("backup.today", { time: format(instant, "HH:mm") })
    : formatCalendarDate(convertToCalendarDate(instant), "medium", language);
  return t("backup.lastBackup", { time });
}

function summarizeProgress(t: TFunction, progress: SyncProgress): BackupSummary {
  const { completedCount } = progress;
  if (progress.phase === "pulling") {
    const title =
      completedCount > 0 ? t("backup.pulling", { count: completedCount }) : t("backup.checking");
    return { kind: "downloading", title };
  }
  return {
    kind: progress.phase === "pushing" ? "uploading" : "downloading",
    title: t(`backup.${progress.phase}`, { completed: completedCount, total: progress.totalCount }),
    fraction: completedCount / Math.max(1, progress.totalCount),
  };
}

function describeQueue(t: TFunction, status: BackupStatus): string | undefined {
  const { pendingCount, pendingDownloadCount } = status;
  if (pendingCount > 0) return t("backup.pending", { count: pendingCount });
  if (pendingDownloadCount > 0)
    return t("backup.pendingDownloads", { count: pendingDownloadCount });
  return undefined;
}

/** Puts the most important fact about the backup in the user's words. */
export function summarizeBackup(
  t: TFunction,
  status: BackupStatus,
  language: Language,
): BackupSummary {
  const { state, progress, interruption, failedCount, failureCause, lastBackupAt } = status;
  if (state === "signedOut" || state === "sessionExpired") {
    const kind = state === "signedOut" ? "off" : "problem";
    return { kind, title: t(`backup.${state}.title`), detail: t(`backup.${state}.detail`) };
  }

  const lastBackup = lastBackupAt ? describeLastBackup(t, lastBackupAt, language) : undefined;
  if (progress) return { ...summarizeProgress(t, progress), detail: lastBackup };
  if (failureCause) {
    const title = t("backup.failed", { count: failedCount });
    return { kind: "problem", title, detail: t(`backup.failure.${failureCause}`) };
  }

  const queue = describeQueue(t, status);
  if (interruption) {
    const detail = t(`backup.interruption.${interruption}`);
    return { kind: "waiting", title: queue ?? t("backup.interrupted"), detail };
  }
  if (queue) {
    const detail = state === "offline" ? t("backup.offline") : lastBackup;
    return { kind: "waiting", title: queue, detail };
  }
  return { kind: "done", title: t("backup.done"), detail: lastBackup };
}
