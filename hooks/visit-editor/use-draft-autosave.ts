import { useEffect, useEffectEvent, useRef } from "react";
import type { UseFormReturn } from "react-hook-form";

import { useRuntime } from "@/hooks/runtime/runtime-context";
import type { VisitContent } from "@/model/visit";
import { hasChanges, type VisitDraft } from "@/model/visit-draft";
import { deleteVisitDraft, saveVisitDraft } from "@/store/visit-drafts";

export type DraftAutosave = {
  /** Keeps a draft stored, even an unchanged one, while `task` has the app in the background. */
  runWithStoredDraft<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Runs the write that ends the editor, and stops autosaving unless that write fails. */
  runFinalWrite<Result>(write: () => Promise<Result>): Promise<Result>;
};

/** Stores the form after every change, so that it survives the termination of the app. */
export function useDraftAutosave(
  draft: VisitDraft,
  form: UseFormReturn<VisitContent>,
): DraftAutosave {
  const { store } = useRuntime();
  const isStopped = useRef(false);
  const lastWrite = useRef(Promise.resolve());
  const isWriteQueued = useRef(false);

  async function storeDraft({ keepsUnchanged = false } = {}): Promise<void> {
    if (isStopped.current) return;
    const currentDraft = { ...draft, content: form.getValues() };
    const write =
      keepsUnchanged || hasChanges(currentDraft)
        ? saveVisitDraft(store, currentDraft)
        : deleteVisitDraft(store, draft.visitId);
    // The form still holds the values, and Save reports a database that cannot be written.
    await Promise.allSettled([write]);
  }

  // Changes made during a write share the next one, so that Save never waits behind a backlog.
  function queueWrite(): void {
    if (isWriteQueued.current) return;
    isWriteQueued.current = true;
    lastWrite.current = lastWrite.current.then(() => {
      isWriteQueued.current = false;
      return storeDraft();
    });
  }

  const handleChange = useEffectEvent(queueWrite);
  useEffect(() => {
    // This removes a restored draft that was stored unchanged.
    handleChange();
    return form.subscribe({ formState: { values: true }, callback: () => handleChange() });
  }, [form]);

  return {
    async runWithStoredDraft(task) {
      await lastWrite.current;
      await storeDraft({ keepsUnchanged: true });
      return task().finally(storeDraft);
    },
    runFinalWrite(write) {
      isStopped.current = true;
      return write().catch((error: unknown) => {
        isStopped.current = false;
        queueWrite();
        throw error;
      });
    },
  };
}
