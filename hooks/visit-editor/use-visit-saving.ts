import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { useRuntime } from "@/hooks/runtime/runtime-context";
import type { DraftAutosave } from "@/hooks/visit-editor/use-draft-autosave";
import { useFirstVisitSeal } from "@/hooks/visit-editor/use-first-visit-seal";
import type { VisitContent } from "@/model/visit";
import {
  createShrineSnapshot,
  hasChanges,
  listRemovedPhotoIds,
  type VisitDraft,
  type VisitMilestone,
} from "@/model/visit-draft";
import type { Store } from "@/store/store";
import { deleteVisitDraft } from "@/store/visit-drafts";
import { findNextMilestone } from "@/store/visit-milestones";
import { saveVisit } from "@/store/visits";

async function commitDraft(store: Store, draft: VisitDraft): Promise<VisitMilestone | null> {
  const { visitId, isNew, shrine, content } = draft;
  if (!hasChanges(draft)) {
    // Stamping an unchanged visit would overwrite a later edit from another device.
    await deleteVisitDraft(store, visitId);
    return null;
  }
  const milestone = isNew ? await findNextMilestone(store.database.reader, shrine) : null;
  await saveVisit(store, {
    id: visitId,
    shrineId: shrine.id,
    shrineSnapshot: createShrineSnapshot(shrine),
    content,
    removedPhotoIds: listRemovedPhotoIds(draft),
  });
  return milestone;
}

export function useVisitSaving(
  draft: VisitDraft,
  autosave: DraftAutosave,
  onError: () => void,
): UseMutationResult<VisitMilestone | null, Error, VisitContent> {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const showSeal = useFirstVisitSeal((state) => state.showSeal);
  return useMutation({
    // Taps in the same frame queue up and write the same `visitId`.
    scope: { id: draft.visitId },
    mutationFn: (content) =>
      autosave.runFinalWrite(() => commitDraft(store, { ...draft, content })),
    onSuccess: (milestone) => {
      if (milestone) showSeal({ milestone, shrine: draft.shrine });
      else AccessibilityInfo.announceForAccessibility(t("visit.editor.saved"));
    },
    onError,
  });
}
