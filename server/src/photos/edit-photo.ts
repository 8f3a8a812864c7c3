import { lockAccount } from "../accounts/accounts.js";
import type { AppContext } from "../context.js";
import { runTransaction } from "../database/client.js";
import { formatPhoto } from "./photo-record.js";
import {
  applyArrangement,
  createPhotoNotFoundError,
  findPhoto,
  insertPhoto,
  updatePhoto,
} from "./photo-rows.js";
import type { PhotoArrangement, PhotoRecord } from "./photo-schemas.js";

const TOMBSTONE = {
  fileName: null,
  byteCount: 0,
  width: 0,
  height: 0,
  takenAt: null,
  sortOrder: 0,
  isGoshuin: false,
  updatedAt: 0,
};

export function arrangePhoto(
  context: AppContext,
  accountId: string,
  id: string,
  arrangement: PhotoArrangement,
): Promise<PhotoRecord> {
  return runTransaction(context.database, async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    const photo = await findPhoto(transaction, accountId, id);
    if (!photo) throw createPhotoNotFoundError(id);
    return formatPhoto(await applyArrangement(transaction, account, photo, arrangement));
  });
}

/** With `visitId`, an unknown photo gets a tombstone too, which blocks an upload still in flight. */
export async function deletePhoto(
  context: AppContext,
  accountId: string,
  id: string,
  visitId: string | undefined,
): Promise<void> {
  const fileName = await runTransaction(context.database, async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    const photo = await findPhoto(transaction, accountId, id);
    if (photo) await updatePhoto(transaction, account, photo, TOMBSTONE);
    else if (visitId) await insertPhoto(transaction, account, context.config, { id, visitId });
    else throw createPhotoNotFoundError(id);
    return photo?.fileName;
  });
  if (fileName) await context.photoDirectory.deleteFile({ accountId, fileName });
}
