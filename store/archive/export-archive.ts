import { and, eq } from "drizzle-orm";
import { groupBy, omit, partition, pick } from "es-toolkit";

import { getPhotoPath, MANIFEST_PATH } from "@/model/archive/archive-format";
import { encodeManifest, listManifestPhotos, type Manifest } from "@/model/archive/manifest";
import type { ArchivedPhoto } from "@/model/archive/record-schemas";
import { reportProgress } from "@/store/archive/job-control";
import {
  type ExportContext,
  type ExportedFile,
  writeDocument,
} from "@/store/archive/write-document";
import { createZipWriter } from "@/store/archive/zip-writer";
import type { QueryBuilder } from "@/store/database";
import { OLDEST_VISIT_FIRST } from "@/store/journal/visit-pages";
import { getPhotoFileName } from "@/store/photo-files";
import type { Store } from "@/store/store";
import {
  customShrines,
  isLivePhoto,
  isLiveVisit,
  type PhotoRow,
  photos,
  savedShrines,
  visits,
} from "@/store/user-tables";

type ExportedArchive = ExportedFile & {
  /** Photos that are left out because their files are not on this device. */
  omittedPhotoCount: number;
};

const ZIP_TYPE = { extension: "zip", mimeType: "application/zip" };

const DEVICE_COLUMNS = ["deleted", "syncState", "failureCause"] as const;

export function countPhotosWithoutFile(reader: QueryBuilder): Promise<number> {
  return reader.$count(photos, and(isLivePhoto, eq(photos.hasLocalFile, false)));
}

function convertToArchivedPhoto(row: PhotoRow): ArchivedPhoto {
  return pick(row, ["id", "sortIndex", "width", "height", "takenAt", "isGoshuin", "updatedAt"]);
}

async function readManifest(
  store: Store,
): Promise<{ manifest: Manifest; omittedPhotoCount: number }> {
  // One transaction, so that a sync cannot commit between the reads.
  const rows = await store.database.write("internal", async (transaction) => ({
    visits: await transaction
      .select()
      .from(visits)
      .where(isLiveVisit)
      .orderBy(...OLDEST_VISIT_FIRST),
    photos: await transaction
      .select()
      .from(photos)
      .where(isLivePhoto)
      .orderBy(photos.sortIndex, photos.id),
    saved: await transaction.select().from(savedShrines).where(eq(savedShrines.deleted, false)),
    custom: await transaction.select().from(customShrines).where(eq(customShrines.deleted, false)),
  }));
  const fileNames = new Set(await store.photoDirectory.listFileNames());
  const [includedPhotos, omittedPhotos] = partition(
    rows.photos,
    (row) => row.hasLocalFile && fileNames.has(getPhotoFileName(row.id)),
  );
  const photosByVisit = groupBy(includedPhotos, (row) => row.visitId);

  const manifest = {
    exportedAt: store.getTime(),
    visits: rows.visits.map((row) => ({
      ...omit(row, DEVICE_COLUMNS),
      photos: (photosByVisit[row.id] ?? []).map(convertToArchivedPhoto),
    })),
    savedShrines: rows.saved.map((row) => omit(row, DEVICE_COLUMNS)),
    customShrines: rows.custom.map((row) => omit(row, DEVICE_COLUMNS)),
  };
  return { manifest, omittedPhotoCount: omittedPhotos.length };
}

/** Writes all user data to a ZIP file, one photo at a time. Progress counts photos. */
export async function exportArchive(context: ExportContext): Promise<ExportedArchive> {
  const { store } = context;
  const { manifest, omittedPhotoCount } = await readManifest(store);
  const manifestBytes = encodeManifest(manifest);
  const archivedPhotos = listManifestPhotos(manifest);

  const file = await writeDocument(context, ZIP_TYPE, async (document) => {
    const zip = createZipWriter(document);
    await zip.addEntry(MANIFEST_PATH, manifestBytes, "text");
    for (const [index, { id }] of archivedPhotos.entries()) {
      await reportProgress(context, { completedCount: index, totalCount: archivedPhotos.length });
      const bytes = await store.photoDirectory.readFile(getPhotoFileName(id));
      await zip.addEntry(getPhotoPath(id), bytes, "photo");
    }
    await zip.finish();
  });
  return { ...file, omittedPhotoCount };
}
