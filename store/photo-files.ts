import { Semaphore } from "async-mutex";
import { and, inArray } from "drizzle-orm";

import { hasJpegEndMarker } from "@/model/jpeg";
import { calculatePhotoSize, calculateThumbnailSize, JPEG_QUALITY } from "@/model/photo-size";
import type { Photo } from "@/model/visit";
import type { DecodedImage, ImageSize, JpegOptions } from "@/platform/file-services";
import { mapBatches } from "@/store/batches";
import type { QueryBuilder } from "@/store/database";
import type { Store } from "@/store/store";
import { isLivePhoto, photos, visitDrafts } from "@/store/user-tables";

export type PhotoFileErrorCause = "unreadable" | "diskFull";

export class PhotoFileError extends Error {
  override readonly cause: PhotoFileErrorCause;

  constructor(cause: PhotoFileErrorCause, detail: string) {
    super(`Storing a photo failed (${cause}): ${detail}`);
    this.name = "PhotoFileError";
    this.cause = cause;
  }
}

type PhotoOptions = Pick<Photo, "takenAt"> & Pick<JpegOptions, "rotationDegrees" | "crop">;

/** The platforms report a full disk in different words, so the free space decides the cause. */
const FULL_DISK_FREE_BYTE_COUNT = 20 * 1024 * 1024;

/** A decoded camera image takes up to 200 MB and is held alone. A stored photo takes 17 MB. */
const DECODE_WEIGHTS = { sourceImage: 3, storedPhoto: 1 };
const decodeSemaphore = new Semaphore(DECODE_WEIGHTS.sourceImage);

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getThumbnailFileName(photoId: string): string {
  return `${photoId}.thumbnail.jpg`;
}

function getFileNames(photoId: string): string[] {
  return [getPhotoFileName(photoId), getThumbnailFileName(photoId)];
}

async function deleteFiles(store: Store, fileNames: string[]): Promise<void> {
  // A file that cannot be deleted now is an orphan, which the next launch deletes.
  await Promise.allSettled(fileNames.map((name) => store.photoDirectory.deleteFile(name)));
}

function deletePhotoFiles(store: Store, photoIds: string[]): Promise<void> {
  return deleteFiles(store, photoIds.flatMap(getFileNames));
}

async function listDraftPhotoIds(reader: QueryBuilder): Promise<string[]> {
  const draft = await reader.select({ photoIds: visitDrafts.photoIds }).from(visitDrafts).get();
  return draft?.photoIds ?? [];
}

/** Returns the ids that the draft or a live row holds: those among `photoIds`, or all. */
async function listReferencedIds(reader: QueryBuilder, photoIds?: string[]): Promise<string[]> {
  // The draft is read first, because a concurrent save moves ids from it to the rows.
  const draftIds = await listDraftPhotoIds(reader);
  const rows = await reader
    .select({ id: photos.id })
    .from(photos)
    .where(and(isLivePhoto, photoIds && inArray(photos.id, photoIds)));
  return [...draftIds, ...rows.map((row) => row.id)];
}

/** Deletes the files of those `photoIds` that no row and no draft holds. Call it after a commit. */
export async function releasePhotoFiles(store: Store, photoIds: string[]): Promise<void> {
  const referencedIds = new Set(
    await mapBatches(photoIds, (batch) => listReferencedIds(store.database.reader, batch)),
  );
  const unreferencedIds = photoIds.filter((id) => !referencedIds.has(id));
  await deletePhotoFiles(store, unreferencedIds);
}

/** Deletes every file that no row and no draft holds. Call it while no photo is being stored. */
export async function deleteOrphanPhotoFiles(store: Store): Promise<void> {
  const fileNames = await store.photoDirectory.listFileNames();
  const keptNames = new Set((await listReferencedIds(store.database.reader)).flatMap(getFileNames));
  const orphanNames = fileNames.filter((name) => !keptNames.has(name));
  await deleteFiles(store, orphanNames);
}

function runWithDecodedImage<Result>(
  store: Store,
  uri: string,
  kind: keyof typeof DECODE_WEIGHTS,
  callback: (image: DecodedImage) => Promise<Result>,
): Promise<Result> {
  return decodeSemaphore.runExclusive(async () => {
    const image = await store.images.decodeImage(uri);
    try {
      return await callback(image);
    } finally {
      image.release();
    }
  }, DECODE_WEIGHTS[kind]);
}

/** Runs `writeFiles`. If it fails, deletes the photo's files and throws a `PhotoFileError`. */
async function writeAllOrNothing<Result>(
  store: Store,
  photoId: string,
  writeFiles: () => Promise<Result>,
): Promise<Result> {
  try {
    return await writeFiles();
  } catch (error) {
    const isDiskFull = (await store.photoDirectory.getFreeByteCount()) < FULL_DISK_FREE_BYTE_COUNT;
    await deletePhotoFiles(store, [photoId]);
    throw new PhotoFileError(isDiskFull ? "diskFull" : "unreadable", String(error));
  }
}

async function writeJpeg(
  store: Store,
  image: DecodedImage,
  fileName: string,
  options: Omit<JpegOptions, "quality">,
): Promise<void> {
  const temporaryUri = await image.saveJpeg({ ...options, quality: JPEG_QUALITY });
  await store.photoDirectory.moveFile(temporaryUri, fileName);
}

function getRotatedSize({ width, height }: ImageSize, rotationDegrees = 0): ImageSize {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Writes the image at `sourceUri` as a new photo and its thumbnail. It adds no row. */
export function createPhoto(
  store: Store,
  sourceUri: string,
  { takenAt, ...transform }: PhotoOptions,
): Promise<Photo> {
  const id = store.createUuid();
  return writeAllOrNothing(store, id, () =>
    runWithDecodedImage(store, sourceUri, "sourceImage", async (image) => {
      const size = calculatePhotoSize(
        transform.crop ?? getRotatedSize(image, transform.rotationDegrees),
      );
      await writeJpeg(store, image, getPhotoFileName(id), { ...transform, size });
      await writeJpeg(store, image, getThumbnailFileName(id), {
        ...transform,
        size: calculateThumbnailSize(size),
      });
      return { id, ...size, takenAt, isGoshuin: false, hasLocalFile: true };
    }),
  );
}

/**
 * Writes a restored or imported photo that has no file yet, byte for byte, and its thumbnail.
 * Returns the photo's upright size.
 */
export async function storePhotoBytes(
  store: Store,
  id: string,
  bytes: Uint8Array,
): Promise<ImageSize> {
  if (!hasJpegEndMarker(bytes)) {
    throw new PhotoFileError("unreadable", `The bytes of photo ${id} have no JPEG end marker.`);
  }
  const fileName = getPhotoFileName(id);
  return writeAllOrNothing(store, id, async () => {
    await store.photoDirectory.writeFile(fileName, bytes);
    const uri = store.photoDirectory.getUri(fileName);
    return runWithDecodedImage(store, uri, "storedPhoto", async (image) => {
      const size = calculateThumbnailSize(image);
      await writeJpeg(store, image, getThumbnailFileName(id), { size });
      return { width: image.width, height: image.height };
    });
  });
}
