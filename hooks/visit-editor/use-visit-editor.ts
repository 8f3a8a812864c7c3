import { zodResolver } from "@hookform/resolvers/zod";
import { noop } from "es-toolkit";
import { usePreventRemove } from "expo-router/react-navigation";
import { useForm, useWatch, type Control } from "react-hook-form";

import { useRuntime } from "@/hooks/runtime/runtime-context";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useDateSuggestion, type DateSuggestion } from "@/hooks/visit-editor/use-date-suggestion";
import { useDraftAutosave } from "@/hooks/visit-editor/use-draft-autosave";
import type { ErrorLocation } from "@/hooks/visit-editor/use-error-scroll";
import { usePhotoEditing, type PhotoEditing } from "@/hooks/visit-editor/use-photo-editing";
import { usePhotoImport, type PhotoImport } from "@/hooks/visit-editor/use-photo-import";
import { useVisitSaving } from "@/hooks/visit-editor/use-visit-saving";
import { useGoBackWhen } from "@/hooks/visit/use-go-back-when";
import { useVisitDeletion } from "@/hooks/visit/use-visit-deletion";
import { convertToCalendarDate } from "@/model/calendar-date";
import type { VisitContent } from "@/model/visit";
import { hasChanges } from "@/model/visit-draft";
import { createVisitSchema } from "@/model/visit-validation";
import type { EditorSession } from "@/store/editor-session";
import { releasePhotoFiles } from "@/store/photo-files";
import { deleteVisitDraft } from "@/store/visit-drafts";

export type VisitEditor = {
  control: Control<VisitContent>;
  photoImport: PhotoImport;
  photoEditing: PhotoEditing;
  dateSuggestion: DateSuggestion | null;
  /** True during a save, a deletion or an import, none of which may overlap with another. */
  isBusy: boolean;
  hasSaveFailed: boolean;
  saveVisit(): void;
  deleteVisit(): void;
};

const FIELDS_ABOVE_NOTES = ["visitDate", "rating"] as const;

export function useVisitEditor(
  { draft, status }: EditorSession,
  revealError: (location: ErrorLocation) => void,
): VisitEditor {
  const { store } = useRuntime();
  const getToday = (): string => convertToCalendarDate(store.getTime());
  const form = useForm<VisitContent>({
    defaultValues: draft.content,
    resolver: zodResolver(createVisitSchema(draft.initialContent, getToday)),
    mode: "onChange",
    shouldFocusError: false,
  });
  const isChanged = useWatch({
    control: form.control,
    compute: (content) => hasChanges({ ...draft, content }),
  });

  const autosave = useDraftAutosave(draft, form);
  const photoImport = usePhotoImport(form, autosave, status === "restored");
  const photoEditing = usePhotoEditing(form);
  const dateSuggestion = useDateSuggestion(form, draft.initialContent.photos);
  const saving = useVisitSaving(draft, autosave, () => revealError("top"));
  const deletion = useVisitDeletion(draft.visitId, photoEditing.photos.length);

  async function discardDraft(): Promise<void> {
    // The editor closes even when storage fails; the next launch then offers the draft again.
    await Promise.allSettled([
      autosave.runFinalWrite(() => deleteVisitDraft(store, draft.visitId)),
    ]);
    // These are the photos of a draft that could not be stored.
    const photoIds = form.getValues("photos").map((photo) => photo.id);
    await releasePhotoFiles(store, photoIds);
  }

  const isFinished = saving.isSuccess || deletion.data === true;
  const isSaving = saving.isPending || isFinished;
  const isImporting = photoImport.progress !== null;
  useDiscardGuard((isChanged || isImporting) && !isSaving, discardDraft);
  // A running save cannot be discarded. It closes the editor itself, or reports its failure there.
  usePreventRemove(saving.isPending, noop);
  useGoBackWhen(isFinished);

  return {
    control: form.control,
    photoImport,
    photoEditing,
    dateSuggestion,
    isBusy: isSaving || isImporting || deletion.isPending,
    hasSaveFailed: saving.isError,
    saveVisit: form.handleSubmit(
      (content) => saving.mutate(content),
      (errors) => revealError(FIELDS_ABOVE_NOTES.find((name) => errors[name]) ?? "notes"),
    ),
    deleteVisit: deletion.mutate,
  };
}
