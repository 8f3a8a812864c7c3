import type { Readable } from "node:stream";
import { and, eq, isNotNull, sql } from "drizzle-orm";
import type { Request } from "express";
import { lockAccount } from "../accounts/accounts.js";
import type { Config } from "../config.js";
import type { AppContext } from "../context.js";
import { runTransaction, type Transaction } from "../database/client.js";
import { photos, visits } from "../database/sync-tables.js";
import { parseInput, ProblemError } from "../http/problem.js";
import { inspectJpeg, type ImageSize } from "./inspect-jpeg.js";
import { createPhotoFile, type PhotoFile } from "./photo-directory.js";
import { applyArrangement, findPhoto, insertPhoto, matchVisit, updatePhoto } from "./photo-rows.js";
import { MAX_PHOTOS_PER_VISIT, photoFieldsSchema, type PhotoFields } from "./photo-schemas.js";
import { receiveUpload } from "./receive-upload.js";

type ReceivedPhoto = { fields: PhotoFields; file: PhotoFile; byteCount: number; size: ImageSize };

async function receivePhoto(
  context: AppContext,
  file: PhotoFile,
  request: Request,
): Promise<ReceivedPhoto> {
  const writeFile = (content: Readable): Promise<number> =>
    context.photoDirectory.writeFile(file, content).catch((cause: unknown) => {
      throw new ProblemError("service_unavailable", "The photo could not be stored.", { cause });
    });
  const upload = await receiveUpload(request, writeFile);
  const fields = parseInput(photoFieldsSchema, upload.fields);
  const size = await inspectJpeg(context.photoDirectory.getPath(file));
  return { fields, file, byteCount: upload.byteCount, size };
}

async function assertPhotoAllowed(
  transaction: Transaction,
  config: Config,
  photo: ReceivedPhoto,
): Promise<void> {
  const { accountId } = photo.file;
  const { visitId } = photo.fields;
  if ((await transaction.$count(visits, matchVisit(accountId, visitId))) === 0) {
    throw new ProblemError("visit_not_found", `Upload visit ${visitId} before its photos.`);
  }
  const [usage = { byteCount: 0, visitPhotoCount: 0 }] = await transaction
    .select({
      byteCount: sql`coalesce(sum(${photos.byteCount}), 0)`.mapWith(Number),
      visitPhotoCount: sql`count(*) filter (where ${photos.visitId} = ${visitId})`.mapWith(Number),
    })
    .from(photos)
    .where(and(eq(photos.accountId, accountId), isNotNull(photos.fileName)));
  if (usage.visitPhotoCount >= MAX_PHOTOS_PER_VISIT) {
    throw new ProblemError(
      "photo_limit_exceeded",
      `A visit holds at most ${MAX_PHOTOS_PER_VISIT} photos.`,
    );
  }
  if (usage.byteCount + photo.byteCount > config.ACCOUNT_STORAGE_MEGABYTES * 1_000_000) {
    throw new ProblemError(
      "storage_limit_exceeded",
      `An account holds at most ${config.ACCOUNT_STORAGE_MEGABYTES} MB of photos.`,
    );
  }
}

/** Writes the photo's row, and returns whether that row points at the received file. */
function commitPhoto(context: AppContext, photo: ReceivedPhoto): Promise<boolean> {
  const { accountId, fileName } = photo.file;
  const fileColumns = { fileName, byteCount: photo.byteCount, ...photo.size };
  return runTransaction(context.database, async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    const storedPhoto = await findPhoto(transaction, accountId, photo.fields.id);
    if (!storedPhoto) {
      await assertPhotoAllowed(transaction, context.config, photo);
      const updatedAt = Date.parse(photo.fields.updatedAt);
      await insertPhoto(transaction, account, context.config, {
        ...photo.fields,
        ...fileColumns,
        updatedAt,
      });
      return true;
    }
    if (storedPhoto.fileName === null) return false;

    // This is a retry. The user may have rearranged the photo since the first attempt.
    await applyArrangement(transaction, account, storedPhoto, photo.fields);
    const storedFile = { accountId, fileName: storedPhoto.fileName };
    const isFileLost = (await context.photoDirectory.getModificationTime(storedFile)) === undefined;
    if (isFileLost) await updatePhoto(transaction, account, storedPhoto, fileColumns);
    return isFileLost;
  });
}

/** Stores the photo in `request` durably and returns its id. Repeating an upload is harmless. */
export async function uploadPhoto(
  context: AppContext,
  accountId: string,
  request: Request,
): Promise<string> {
  const file = createPhotoFile(accountId);
  try {
    const photo = await receivePhoto(context, file, request);
    const isFileReferenced = await commitPhoto(context, photo);
    if (!isFileReferenced) await context.photoDirectory.deleteFile(file);
    return photo.fields.id;
  } catch (error) {
    // After a database error the commit may still have succeeded, so the cleanup job decides.
    if (error instanceof ProblemError) await context.photoDirectory.deleteFile(file);
    throw error;
  }
}
