import { formatPhoto, type PhotoRow } from "../photos/photo-record.js";
import type {
  CustomShrineContent,
  CustomShrineRecord,
  SavedShrineContent,
  SavedShrineRecord,
  VisitContent,
  VisitRecord,
} from "./record-schemas.js";

export type RecordRow<Content> = { id: string; content: Content | null; updatedAt: number };

export function formatVisit(row: RecordRow<VisitContent> & { photos: PhotoRow[] }): VisitRecord {
  const { id, content } = row;
  const updatedAt = new Date(row.updatedAt).toISOString();
  const photos = row.photos.map(formatPhoto);
  return content
    ? { id, deleted: false, ...content, updatedAt, photos }
    : { id, deleted: true, updatedAt, photos: photos.filter((photo) => photo.deleted) };
}

export function formatSavedShrine(row: RecordRow<SavedShrineContent>): SavedShrineRecord {
  const updatedAt = new Date(row.updatedAt).toISOString();
  return { shrineId: row.id, deleted: row.content === null, updatedAt };
}

export function formatCustomShrine(row: RecordRow<CustomShrineContent>): CustomShrineRecord {
  const { id, content } = row;
  const updatedAt = new Date(row.updatedAt).toISOString();
  return content ? { id, deleted: false, ...content, updatedAt } : { id, deleted: true, updatedAt };
}
