import { convertToCalendarDate } from "@/model/calendar-date";
import type { CalendarDate } from "@/model/visit";
import {
  createEmptyContent,
  isDraftOfTarget,
  type EditorTarget,
  type VisitDraft,
} from "@/model/visit-draft";
import { getShrineDetail } from "@/store/catalogue/shrine-lookup";
import { findRecentVisitDate } from "@/store/recent-visit-date";
import type { Store } from "@/store/store";
import { getVisitDraft } from "@/store/visit-drafts";
import { getVisitWithShrine } from "@/store/visit-with-shrine";

export type EditorSession = {
  /** "blocked" carries the stored draft of another target, which the user must finish or discard. */
  status: "started" | "restored" | "blocked";
  draft: VisitDraft;
  /** The date of the visit entered just before this new one. */
  recentDate: CalendarDate | null;
};

async function createNewVisitDraft(store: Store, shrineId: string): Promise<VisitDraft | null> {
  const shrine = await getShrineDetail(store.database.reader, shrineId);
  if (!shrine) return null;
  const content = createEmptyContent(convertToCalendarDate(store.getTime()));
  return { visitId: store.createUuid(), isNew: true, shrine, initialContent: content, content };
}

async function createEditDraft(store: Store, visitId: string): Promise<VisitDraft | null> {
  const stored = await getVisitWithShrine(store.database.reader, visitId);
  if (!stored) return null;
  const { visit, shrine } = stored;
  const { visitDate, rating, notes, tags, photos } = visit;
  const content = { visitDate, rating, notes, tags, photos };
  return { visitId, isNew: false, shrine, initialContent: content, content };
}

/** Returns null when `target` names no visit or shrine. It writes nothing. */
export async function openEditorSession(
  store: Store,
  target: EditorTarget,
): Promise<EditorSession | null> {
  const storedDraft = await getVisitDraft(store.database.reader);
  if (storedDraft) {
    const status = isDraftOfTarget(storedDraft, target) ? "restored" : "blocked";
    return { status, draft: storedDraft, recentDate: null };
  }
  const draft = target.visitId
    ? await createEditDraft(store, target.visitId)
    : await createNewVisitDraft(store, target.shrineId ?? "");
  const recentDate = draft?.isNew ? await findRecentVisitDate(store) : null;
  return draft && { status: "started", draft, recentDate };
}
