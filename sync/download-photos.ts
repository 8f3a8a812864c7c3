import { ApiError } from "@/api/api-error";
import { downloadPhoto } from "@/api/photos-api";
import { releasePhotoFiles, storePhotoBytes } from "@/store/photo-files";
import {
  listPendingDownloads,
  markPhotoDownloaded,
  markRowFailed,
  type PendingDownload,
} from "@/store/sync/queue";
import { photos } from "@/store/user-tables";
import { type RunContext, startProgress } from "@/sync/run-context";

async function restorePhoto({ store, client }: RunContext, photo: PendingDownload): Promise<void> {
  try {
    await storePhotoBytes(store, photo.id, await downloadPhoto(client, photo.remoteKey));
  } catch (error) {
    if (!(error instanceof ApiError && error.kind === "refused")) throw error;
    const cause = error.status === 404 ? "photoMissing" : "refused";
    return markRowFailed(store.database, photos, photo, cause);
  }
  const isLive = await markPhotoDownloaded(store.database, photo.id);
  if (!isLive) await releasePhotoFiles(store, [photo.id]);
}

/** Downloads the files that pulled photos lack. The rows are the queue, so a restore can resume. */
export async function downloadPhotos(context: RunContext): Promise<void> {
  const downloads = await listPendingDownloads(context.store.database.reader);
  if (downloads.length === 0) return;
  await context.runner.runTasks(
    downloads.map((photo) => ({ itemId: photo.id, execute: () => restorePhoto(context, photo) })),
    startProgress(context, "downloading", downloads.length),
  );
}
