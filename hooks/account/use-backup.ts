import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import {
  hasActiveSession,
  summarizeBackup,
  type BackupSummary,
} from "@/hooks/account/backup-summary";
import { useRuntime } from "@/hooks/runtime/runtime-context";
import { useLanguage } from "@/hooks/use-language";
import { useServices } from "@/platform/services-context";
import { countUserData } from "@/store/user-data";

type Backup = {
  summary: BackupSummary;
  isSignedIn: boolean;
  email: string | null;
  hasFailures: boolean;
  isSyncing: boolean;
  isSigningOut: boolean;
  /** Also retries the items that failed. */
  syncNow(): void;
  signOut(): void;
};

export function useBackup(): Backup {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dialogs, documents } = useServices();
  const { store, syncEngine } = useRuntime();
  const status = useStore(syncEngine.statusStore);

  const syncing = useMutation({ mutationFn: () => syncEngine.retryFailed() });
  const signingOut = useMutation({
    async mutationFn() {
      const { notBackedUpCount: count } = await countUserData(store.database.reader);
      const choice = await dialogs.showDialog({
        title: t("signOut.title"),
        message: count > 0 ? t("signOut.notBackedUp", { count }) : t("signOut.backedUp"),
        cancelLabel: t("common.cancel"),
        actions: [
          { id: "delete", label: t("deleteAll.confirm"), isDestructive: true },
          { id: "keep", label: t("signOut.keep") },
        ],
      });
      if (choice === "delete") await documents.deleteTemporaryFiles();
      if (choice) await syncEngine.signOut({ keepLocalData: choice === "keep" });
    },
  });

  return {
    summary: summarizeBackup(t, status, language),
    isSignedIn: hasActiveSession(status),
    email: status.email,
    hasFailures: status.failedCount > 0,
    isSyncing: status.state === "syncing",
    isSigningOut: signingOut.isPending,
    syncNow: () => syncing.mutate(),
    signOut: () => signingOut.mutate(),
  };
}
