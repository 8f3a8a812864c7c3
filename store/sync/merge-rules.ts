import { isNewerVersion } from "@/model/sync";
import type {
  RemoteCustomShrine,
  RemotePhoto,
  SavedShrineRecord,
  RemoteVisit,
} from "@/model/sync-records";
import type { SyncState } from "@/model/visit";
import type { CustomShrineRow, PhotoRow, SavedShrineRow, VisitRow } from "@/store/user-tables";
import { PHOTO_TOMBSTONE } from "@/store/visit-photos";

// Each merge function returns the row to store, or undefined if there is nothing to store.
// The server keeps its row on a tie, so a local row wins only if it is strictly newer.

const SYNCED = { syncState: "synced", failureCause: null } as const;

/** Queues a row that is ahead of the server's copy. A failed row waits for a manual retry. */
function queueRow<Row extends { syncState: SyncState }>(row: Row): Row {
  return row.syncState === "synced" ? { ...row, syncState: "pending" } : row;
}

export function mergeVisit(
  local: VisitRow | undefined,
  { photos, ...remote }: RemoteVisit,
): VisitRow | undefined {
  if (local && isNewerVersion(local, remote)) return queueRow(local);
  if (remote.deleted) return local && { ...local, ...remote, notes: "", ...SYNCED };
  return { ...remote, ...SYNCED };
}

export function mergeSavedShrine(
  local: SavedShrineRow | undefined,
  remote: SavedShrineRecord,
): SavedShrineRow {
  return local && isNewerVersion(local, remote) ? queueRow(local) : { ...remote, ...SYNCED };
}

export function mergeCustomShrine(
  local: CustomShrineRow | undefined,
  remote: RemoteCustomShrine,
): CustomShrineRow | undefined {
  if (local && isNewerVersion(local, remote)) return queueRow(local);
  if (remote.deleted) return local && { ...local, ...remote, ...SYNCED };
  return { ...remote, ...SYNCED };
}

/** A photo's tombstone is final: `updatedAt` decides only its order and its goshuin mark. */
function mergePhoto(local: PhotoRow | undefined, remote: RemotePhoto): PhotoRow {
  // An unknown photo's tombstone is stored too, so that importing an archive cannot add the photo.
  if (remote.deleted) return { ...PHOTO_TOMBSTONE, ...remote, ...SYNCED };
  if (local && (local.deleted || isNewerVersion(local, remote))) {
    return queueRow({ ...local, remoteKey: remote.remoteKey });
  }
  return { ...remote, hasLocalFile: local?.hasLocalFile ?? false, ...SYNCED };
}

/** Merges all photos of one visit. A local photo that the server has lost is uploaded again. */
export function mergeVisitPhotos(localRows: PhotoRow[], remote: RemoteVisit): PhotoRow[] {
  const localById = new Map(localRows.map((row) => [row.id, row]));
  const mergedRows = remote.photos.map((photo) => mergePhoto(localById.get(photo.id), photo));
  // The server does not list the photos of a deleted visit, so their absence says nothing.
  if (remote.deleted) return mergedRows;

  const remoteIds = new Set(remote.photos.map((photo) => photo.id));
  const lostRows = localRows.filter((row) => !row.deleted && !remoteIds.has(row.id));
  return [...mergedRows, ...lostRows.map((row) => queueRow({ ...row, remoteKey: null }))];
}
