export const FORMAT_NAME = "yashiro-archive";
export const FORMAT_VERSION = 1;

export const MANIFEST_PATH = "manifest.json";

/** Visits, photos, saved shrines and added shrines together. */
export const MAX_RECORD_COUNT = 100_000;
export const MAX_MANIFEST_BYTE_COUNT = 64_000_000;

// The server's limits, so that it accepts every imported photo.
export const MAX_PHOTO_BYTE_COUNT = 10_000_000;
export const MAX_PHOTO_EDGE = 4096;
export const MAX_PHOTOS_PER_VISIT = 200;

export function getPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}
