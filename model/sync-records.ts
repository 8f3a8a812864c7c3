import type { Coordinates } from "@/model/geo";
import type { Photo, Visit } from "@/model/visit";

type Tombstone = { id: string; updatedAt: number; deleted: true };

type LiveRecord<Fields> = Fields & { id: string; updatedAt: number; deleted: false };

type VisitFields = Omit<Visit, "photos" | "syncState">;

type PhotoFields = Omit<Photo, "hasLocalFile"> & { visitId: string; sortIndex: number };

type CustomShrineFields = Coordinates & { name: string; prefectureCode: number };

export type RemotePhoto =
  LiveRecord<PhotoFields & { remoteKey: string }> | { id: string; visitId: string; deleted: true };

export type RemoteVisit = (LiveRecord<VisitFields> | Tombstone) & { photos: RemotePhoto[] };

/** `id` is the shrine's id. */
export type SavedShrineRecord = { id: string; updatedAt: number; deleted: boolean };

export type RemoteCustomShrine = LiveRecord<CustomShrineFields> | Tombstone;

/** Records as the server holds them, from a pulled page or from the reply to a push. */
export type RemoteChanges = {
  visits?: RemoteVisit[];
  savedShrines?: SavedShrineRecord[];
  customShrines?: RemoteCustomShrine[];
};

/** A local row as it is pushed. A deletion sends only its `id` and `updatedAt`. */
type LocalRecord<Fields> = Fields & { id: string; updatedAt: number; deleted: boolean };

export type LocalVisit = LocalRecord<VisitFields>;
export type LocalPhoto = LocalRecord<PhotoFields>;
export type LocalCustomShrine = LocalRecord<CustomShrineFields>;
