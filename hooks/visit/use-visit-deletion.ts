import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useRuntime } from "@/hooks/runtime/runtime-context";
import { useConfirmation } from "@/hooks/use-confirmation";
import { deleteVisitDraft } from "@/store/visit-drafts";
import { deleteVisit } from "@/store/visits";

/** Asks, then deletes the visit and its draft. The result is false if the user cancelled. */
export function useVisitDeletion(
  visitId: string,
  photoCount: number,
): UseMutationResult<boolean, Error, void> {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const requestConfirmation = useConfirmation();
  return useMutation({
    mutationFn: async () => {
      const isConfirmed = await requestConfirmation({
        title: t("visit.delete.title"),
        message:
          photoCount > 0
            ? t("visit.delete.messageWithPhotos", { count: photoCount })
            : t("visit.delete.message"),
        confirmLabel: t("common.delete"),
      });
      if (!isConfirmed) return false;
      await deleteVisit(store, visitId);
      await deleteVisitDraft(store, visitId);
      return true;
    },
  });
}
