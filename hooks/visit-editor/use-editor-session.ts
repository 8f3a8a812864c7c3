import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useId } from "react";

import { useRuntime } from "@/hooks/runtime/runtime-context";
import { getEditorTarget, type EditorTarget, type VisitDraft } from "@/model/visit-draft";
import { openEditorSession, type EditorSession } from "@/store/editor-session";
import { deleteVisitDraft } from "@/store/visit-drafts";

type EditorSessionState = {
  query: UseQueryResult<EditorSession | null>;
  continueDraft(draft: VisitDraft): void;
  discardDraft(draft: VisitDraft): void;
};

export function useEditorSession(target: EditorTarget): EditorSessionState {
  const { store } = useRuntime();
  const router = useRouter();
  const instanceId = useId();
  // Read once for each editor: a commit during editing must not replace the form's values.
  const query = useQuery({
    queryKey: ["editorSession", instanceId, target],
    queryFn: () => openEditorSession(store, target),
    gcTime: 0,
  });
  const discarding = useMutation({
    mutationFn: (draft: VisitDraft) => deleteVisitDraft(store, draft.visitId),
    onSuccess: () => query.refetch(),
  });
  return {
    query,
    continueDraft: (draft) =>
      router.replace({ pathname: "/visit-editor", params: getEditorTarget(draft) }),
    discardDraft: discarding.mutate,
  };
}
