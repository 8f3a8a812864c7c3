import { ApiError } from "@/api/api-error";
import { deletePhoto, patchPhoto, uploadPhoto } from "@/api/photos-api";
import { pushCustomShrine, pushSavedShrine, pushVisit } from "@/api/records-api";
import type { SyncFailureCause } from "@/model/sync";
import type { RemoteChanges } from "@/model/sync-records";
import type { UploadPart } from "@/platform/file-services";
import { getPhotoFileName } from "@/store/photo-files";
import type { Store } from "@/store/store";
import { mergeChanges } from "@/store/sync/merge-changes";
import {
  getQueueSummary,
  listPendingRows,
  listPushablePhotos,
  markPhotoSynced,
  markRowFailed,
} from "@/store/sync/queue";
import {
  customShrines,
  type PhotoRow,
  photos,
  savedShrines,
  type SyncedTable,
  visits,
} from "@/store/user-tables";
import { type RunContext, startProgress } from "@/sync/run-context";
import type { Task } from "@/sync/task-runner";

function getFailureCause({ code, status }: ApiError): SyncFailureCause {
  if (code === "storage_limit_exceeded") return "storageFull";
  return status === 413 ? "tooLarge" : "refused";
}

/** Returns a task that marks `row` as failed if the server refuses it. */
function createPushTask(
  store: Store,
  table: SyncedTable,
  row: SyncedTable["$inferSelect"],
  pushRow: () => Promise<void>,
): Task {
  async function execute(): Promise<void> {
    try {
      await pushRow();
    } catch (error) {
      if (!(error instanceof ApiError && error.kind === "refused")) throw error;
      await markRowFailed(store.database, table, row, getFailureCause(error));
    }
  }
  return { itemId: row.id, execute };
}

/** The reply to a push is the winning record, which is merged like a pulled one. */
async function createRecordTasks<Table extends SyncedTable>(
  store: Store,
  table: Table,
  pushRow: (row: Table["$inferSelect"]) => Promise<RemoteChanges>,
): Promise<Task[]> {
  const rows = await listPendingRows(store.database.reader, table);
  return rows.map((row) =>
    createPushTask(store, table, row, async () => mergeChanges(store, await pushRow(row))),
  );
}

async function findUploadPart(store: Store, photo: PhotoRow): Promise<UploadPart | null> {
  if (!photo.hasLocalFile) return null;
  return store.photoDirectory.createUploadPart(getPhotoFileName(photo.id)).catch(() => null);
}

/** If the server keeps other metadata than the photo's, the pull that follows resolves it. */
async function pushPhoto({ store, client }: RunContext, photo: PhotoRow): Promise<void> {
  let { remoteKey } = photo;
  if (photo.deleted) {
    await deletePhoto(client, photo);
  } else if (remoteKey !== null) {
    await patchPhoto(client, remoteKey, photo);
  } else {
    const part = await findUploadPart(store, photo);
    if (!part) return markRowFailed(store.database, photos, photo, "photoMissing");
    remoteKey = await uploadPhoto(client, photo, part);
  }
  await markPhotoSynced(store.database, photo, remoteKey);
}

/** Pushes the pending records, then their photos. Returns false if there was nothing to push. */
export async function pushChanges(context: RunContext): Promise<boolean> {
  const { store, client, runner } = context;
  const { pendingCount } = await getQueueSummary(store.database.reader);
  if (pendingCount === 0) return false;
  const countItem = startProgress(context, "pushing", pendingCount);

  const recordTasks = [
    ...(await createRecordTasks(store, customShrines, async (row) => ({
      customShrines: [await pushCustomShrine(client, row)],
    }))),
    ...(await createRecordTasks(store, savedShrines, async (row) => ({
      savedShrines: [await pushSavedShrine(client, row)],
    }))),
    ...(await createRecordTasks(store, visits, async (row) => ({
      visits: [await pushVisit(client, row)],
    }))),
  ];
  await runner.runTasks(recordTasks, countItem);

  const photoTasks = (await listPushablePhotos(store.database.reader)).map((photo) =>
    createPushTask(store, photos, photo, () => pushPhoto(context, photo)),
  );
  await runner.runTasks(photoTasks, countItem);
  return recordTasks.length + photoTasks.length > 0;
}
