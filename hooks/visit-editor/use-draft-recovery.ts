import { useQuery } from "@tanstack/react-query";
import { usePathname, useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useRuntime } from "@/hooks/runtime/runtime-context";
import { getEditorTarget, type VisitDraft } from "@/model/visit-draft";
import { getVisitDraft } from "@/store/visit-drafts";

const EDITOR_PATHNAME = "/visit-editor";

/** Reopens the editor at launch if the app was terminated while it had unsaved changes. */
export function useDraftRecovery(): void {
  const { reader } = useRuntime().store.database;
  const router = useRouter();
  const pathname = usePathname();
  const { data: draftAtLaunch } = useQuery({
    queryKey: ["draftAtLaunch"],
    queryFn: () => getVisitDraft(reader),
    gcTime: 0,
  });

  const openEditor = useEffectEvent((draft: VisitDraft) => {
    // An editor that a link opened finds the draft itself.
    if (pathname === EDITOR_PATHNAME) return;
    router.push({ pathname: EDITOR_PATHNAME, params: getEditorTarget(draft) });
  });

  useEffect(() => {
    if (draftAtLaunch) openEditor(draftAtLaunch);
  }, [draftAtLaunch]);
}
