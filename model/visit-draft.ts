import { differenceBy, isEqual } from "es-toolkit";

import type { ShrineIdentity, ShrineSummary } from "@/model/shrine";
import {
  VISIT_TAGS,
  type CalendarDate,
  type Photo,
  type ShrineSnapshot,
  type VisitContent,
  type VisitTag,
} from "@/model/visit";

/** Everything that an editor needs to reopen, even if its visit or shrine has since gone. */
export type VisitDraft = {
  /** Chosen when the editor opens, so that repeated saves write one visit. */
  visitId: string;
  isNew: boolean;
  shrine: ShrineSummary;
  initialContent: VisitContent;
  content: VisitContent;
};

/** The editor's route parameters: `visitId` edits a visit, `shrineId` creates one. */
export type EditorTarget = { visitId?: string; shrineId?: string };

/** What a new visit achieves. The first in a prefecture is also the first to its shrine. */
export type VisitMilestone = "firstShrine" | "firstPrefecture";

export function createEmptyContent(today: CalendarDate): VisitContent {
  return { visitDate: today, rating: 0, notes: "", tags: [], photos: [] };
}

export function createShrineSnapshot(shrine: ShrineIdentity): ShrineSnapshot {
  const { name, nameEn, prefectureCode, lat, lng } = shrine;
  return { name, ...(nameEn && { nameEn }), prefectureCode, lat, lng };
}

export function getEditorTarget(draft: VisitDraft): EditorTarget {
  return draft.isNew ? { shrineId: draft.shrine.id } : { visitId: draft.visitId };
}

export function isDraftOfTarget(draft: VisitDraft, target: EditorTarget): boolean {
  if (target.visitId) return draft.visitId === target.visitId;
  return draft.isNew && draft.shrine.id === target.shrineId;
}

export function hasChanges(draft: VisitDraft): boolean {
  return !isEqual(draft.content, draft.initialContent);
}

export function listRemovedPhotoIds({ initialContent, content }: VisitDraft): string[] {
  return differenceBy(initialContent.photos, content.photos, ({ id }) => id).map(({ id }) => id);
}

/** Returns `tags` with or without `tag`, in the order of `VISIT_TAGS`. */
export function setTag(tags: VisitTag[], tag: VisitTag, isSet: boolean): VisitTag[] {
  return VISIT_TAGS.filter((candidate) => (candidate === tag ? isSet : tags.includes(candidate)));
}

export function movePhoto(photos: Photo[], photo: Photo, targetIndex: number): Photo[] {
  const otherPhotos = photos.filter(({ id }) => id !== photo.id);
  return [...otherPhotos.slice(0, targetIndex), photo, ...otherPhotos.slice(targetIndex)];
}
