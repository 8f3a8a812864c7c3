import type { Coordinates } from "@/model/geo";

export const VISIT_TAGS = ["goshuin", "omikuji", "festival", "new_year"] as const;

export type VisitTag = (typeof VISIT_TAGS)[number];

export type SyncState = "local" | "pending" | "synced" | "failed";

/** A calendar date as "YYYY-MM-DD". It is never converted to an instant. */
export type CalendarDate = string;

/** The shrine as it was when the visit was saved, shown if the catalogue drops the shrine. */
export type ShrineSnapshot = Coordinates & {
  name: string;
  nameEn?: string;
  prefectureCode: number;
};

/** A photo's bytes never change; cropping makes a new photo. Its file names derive from `id`. */
export type Photo = {
  id: string;
  width: number;
  height: number;
  /** Local time as "YYYY-MM-DDTHH:mm:ss", with no zone. */
  takenAt: string | null;
  isGoshuin: boolean;
  /** False while a restored photo waits for its download. */
  hasLocalFile: boolean;
};

/** The fields that the user edits. `photos` is in display order. */
export type VisitContent = {
  visitDate: CalendarDate;
  rating: number;
  notes: string;
  tags: VisitTag[];
  photos: Photo[];
};

/** `createdAt` and `updatedAt` are milliseconds since the Unix epoch. */
export type Visit = VisitContent & {
  id: string;
  shrineId: string;
  shrineSnapshot: ShrineSnapshot;
  createdAt: number;
  updatedAt: number;
  syncState: SyncState;
};

export const MIN_VISIT_DATE: CalendarDate = "1900-01-01";
export const MAX_RATING = 5;
/** In Unicode code points. */
export const MAX_NOTES_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 20;
