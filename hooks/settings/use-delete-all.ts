import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { hasActiveSession } from "@/hooks/account/backup-summary";
import { useRuntime } from "@/hooks/runtime/runtime-context";
import { describeCounts } from "@/hooks/settings/describe-counts";
import { useConfirmation } from "@/hooks/use-confirmation";
import { useServices } from "@/platform/services-context";
import { countUserData } from "@/store/user-data";
import { AccountError } from "@/sync/account-error";

type DeleteAll = { isConfirming: boolean; isDeleting: boolean; deleteAll(): void };

/** "Delete all my data": the phone's, and the account too when signed in. */
export function useDeleteAll(): DeleteAll {
  const { t } = useTranslation();
  const { dialogs, documents } = useServices();
  const { store, syncEngine } = useRuntime();
  const requestConfirmation = useConfirmation();

  function showOutcome(title: string, message?: string): void {
    void dialogs.showDialog({ title, message, cancelLabel: t("common.ok"), actions: [] });
  }

  const deletion = useMutation({
    async mutationFn(scope: "account" | "device") {
      await documents.deleteTemporaryFiles();
      if (scope === "account") await syncEngine.deleteAccount();
      else await syncEngine.signOut({ keepLocalData: false });
    },
    onSuccess: (_result, scope) => showOutcome(t(`deleteAll.done.${scope}`)),
    onError(error) {
      if (!(error instanceof AccountError)) return showOutcome(t("error.action.title"));
      const cause = error.code === "sessionExpired" ? "sessionExpired" : "unreachable";
      showOutcome(t("deleteAll.failed.title"), t(`deleteAll.failed.${cause}`));
    },
  });

  const confirmation = useMutation({
    async mutationFn() {
      const scope = hasActiveSession(syncEngine.statusStore.getState()) ? "account" : "device";
      const counts = describeCounts(t, await countUserData(store.database.reader));
      const isConfirmed = await requestConfirmation({
        title: t("deleteAll.title"),
        message: t(`deleteAll.${scope}`, { counts }),
        confirmLabel: t("deleteAll.confirm"),
      });
      if (isConfirmed) deletion.mutate(scope);
    },
  });

  return {
    isConfirming: confirmation.isPending,
    isDeleting: deletion.isPending,
    deleteAll: () => confirmation.mutate(),
  };
}
