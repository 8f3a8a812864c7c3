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
import { pullChanges } from "@/sync/pull-changes";
import { type RunContext, startProgress } from "@/sync/run-context";

type RefusalHandler = (photo: PendingDownload, refusal: ApiError) => Promise<void> | void;

async function restorePhoto(
  { store, client }: RunContext,
  photo: PendingDownload,
  onRefusal: RefusalHandler,
): Promise<void> {
  try {
    await storePhotoBytes(store, photo.id, await downloadPhoto(client, photo.remoteKey));
  } catch (error) {
    if (!(error instanceof ApiError && error.kind === "refused")) throw error;
    return onRefusal(photo, error);
  }
  const isLive = await markPhotoDownloaded(store.database, photo.id);
  if (!isLive) await releasePhotoFiles(store, [photo.id]);
}

async function restorePhotos(
  context: RunContext,
  downloads: PendingDownload[],
  onRefusal: RefusalHandler,
): Promise<void> {
  if (downloads.length === 0) return;
  await context.runner.runTasks(
    downloads.map((photo) => ({
      itemId: photo.id,
      execute: () => restorePhoto(context, photo, onRefusal),
    })),
    startProgress(context, "downloading", downloads.length),
  );
}

/** Downloads the files that pulled photos lack. The rows are the queue, so a restore can resume. */
export async function downloadPhotos(context: RunContext): Promise<void> {
  const { database } = context.store;
  const refusedIds = new Set<string>();
  await restorePhotos(context, await listPendingDownloads(database.reader), ({ id }) => {
    refusedIds.add(id);
  });
  if (refusedIds.size === 0 || context.isNextRunQueued()) return;

  // A photo that another device deleted after the last pull gets a 404 too, and has not failed.
  await pullChanges(context);
  const downloads = await listPendingDownloads(database.reader);
  await restorePhotos(
    context,
    downloads.filter(({ id }) => refusedIds.has(id)),
    (photo, { status }) =>
      markRowFailed(database, photos, photo, status === 404 ? "photoMissing" : "refused"),
  );
}
