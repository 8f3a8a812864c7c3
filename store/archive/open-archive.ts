import { attempt, sumBy } from "es-toolkit";
import { imageDimensionsFromData } from "image-dimensions";

import { ArchiveError } from "@/model/archive/archive-error";
import {
  getPhotoPath,
  MANIFEST_PATH,
  MAX_MANIFEST_BYTE_COUNT,
  MAX_PHOTO_BYTE_COUNT,
  MAX_PHOTO_EDGE,
} from "@/model/archive/archive-format";
import { decodeManifest, listManifestPhotos, type Manifest } from "@/model/archive/manifest";
import type { ArchivedPhoto } from "@/model/archive/record-schemas";
import type { DocumentReader } from "@/platform/file-services";
import { listZipEntries, type ZipEntry } from "@/store/archive/zip-directory";
import { assertReadableEntry, readZipEntry } from "@/store/archive/zip-entry";

export type Archive = {
  manifest: Manifest;
  getPhotoByteCount(photo: ArchivedPhoto): number;
  /** Throws "damaged" unless the bytes pass their checksum and are a JPEG of a supported size. */
  readPhoto(photo: ArchivedPhoto): Promise<Uint8Array>;
};

/** An archive that was extracted and compressed again has its files inside a directory. */
function findManifestEntry(entries: ZipEntry[]): ZipEntry {
  const matches = entries.filter(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (matches[0] && matches.length === 1) return matches[0];
  const isNested = matches.length > 1 || entries.some(({ path }) => /\.zip$/i.test(path));
  throw new ArchiveError(
    isNested ? "nested" : "foreign",
    `${matches.length} entries are named ${MANIFEST_PATH}.`,
  );
}

/** Reads the header only, because decoding an image of an enormous size would exhaust memory. */
function assertJpegSize(bytes: Uint8Array, { id }: ArchivedPhoto): void {
  const [, image] = attempt(() => imageDimensionsFromData(bytes));
  if (image?.type === "jpeg" && Math.max(image.width, image.height) <= MAX_PHOTO_EDGE) return;
  const path = getPhotoPath(id);
  throw new ArchiveError("damaged", `${path} is not a JPEG of up to ${MAX_PHOTO_EDGE} px.`, path);
}

/** Validates all but the photos' bytes, or throws an `ArchiveError`. It leaves `document` open. */
export async function openArchive(document: DocumentReader, now: number): Promise<Archive> {
  const entries = await listZipEntries(document);
  const manifestEntry = findManifestEntry(entries);
  assertReadableEntry(manifestEntry, MAX_MANIFEST_BYTE_COUNT);
  const manifest = decodeManifest(await readZipEntry(document, manifestEntry), now);

  const rootPath = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));

  function getPhotoEntry({ id }: ArchivedPhoto): ZipEntry {
    const path = getPhotoPath(id);
    const entry = entriesByPath.get(rootPath + path);
    if (!entry) throw new ArchiveError("damaged", `${path} is missing.`, path);
    return entry;
  }

  const photoEntries = listManifestPhotos(manifest).map(getPhotoEntry);
  photoEntries.forEach((entry) => assertReadableEntry(entry, MAX_PHOTO_BYTE_COUNT));
  if (sumBy(photoEntries, (entry) => entry.compressedByteCount) > document.byteCount) {
    throw new ArchiveError("damaged", "The photos' entries overlap or exceed the file.");
  }

  return {
    manifest,
    getPhotoByteCount: (photo) => getPhotoEntry(photo).byteCount,
    async readPhoto(photo) {
      const bytes = await readZipEntry(document, getPhotoEntry(photo));
      assertJpegSize(bytes, photo);
      return bytes;
    },
  };
}
