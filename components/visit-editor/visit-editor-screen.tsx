import type { ReactElement } from "react";

import { RecordScreen } from "@/components/ui/record-screen";
import { VisitForm } from "@/components/visit-editor/visit-form";
import { WaitingDraftScreen } from "@/components/visit-editor/waiting-draft-screen";
import { useEditorSession } from "@/hooks/visit-editor/use-editor-session";
import type { EditorTarget } from "@/model/visit-draft";

export function VisitEditorScreen({ target }: { target: EditorTarget }): ReactElement {
  const { query, continueDraft, discardDraft } = useEditorSession(target);
  return (
    <RecordScreen isModal query={query}>
      {(session) =>
        session.status === "blocked" ? (
          <WaitingDraftScreen
            shrine={session.draft.shrine}
            onContinue={() => continueDraft(session.draft)}
            onDiscard={() => discardDraft(session.draft)}
          />
        ) : (
          <VisitForm key={session.draft.visitId} session={session} />
        )
      }
    </RecordScreen>
  );
}
