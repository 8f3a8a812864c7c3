import { sumBy } from "es-toolkit";

import { ArchiveError } from "@/model/archive/archive-error";
import { getPhotoPath } from "@/model/archive/archive-format";
import type { ImportOptions, ImportPreview, ImportSummary } from "@/model/archive/import-summary";
import type { ArchivedPhoto } from "@/model/archive/record-schemas";
import type { ImageSize } from "@/platform/file-services";
import { assertFreeSpace } from "@/store/archive/free-space";
import {
  type ImportPlan,
  planImport,
  type PlannedRecord,
  summarizePlan,
} from "@/store/archive/import-plan";
import { type JobControl, reportProgress } from "@/store/archive/job-control";
import type { Archive } from "@/store/archive/open-archive";
import { applyShrineRedirects } from "@/store/catalogue/shrine-redirects";
import type { QueryBuilder } from "@/store/database";
import { PhotoFileError, releasePhotoFiles, storePhotoBytes } from "@/store/photo-files";
import type { Store } from "@/store/store";
import { upsertRows } from "@/store/sync/rows";
import { customShrines, photos, savedShrines, visits } from "@/store/user-tables";

const ESTIMATED_THUMBNAIL_BYTE_COUNT = 60_000;

function listRows<Row>(records: PlannedRecord<Row>[]): Row[] {
  return records.flatMap(({ row }) => (row ? [row] : []));
}

export async function previewImport(store: Store, { manifest }: Archive): Promise<ImportPreview> {
  const summarizeImport = async (restoresDeleted: boolean): Promise<ImportSummary> =>
    summarizePlan(
      await planImport(store.database.reader, manifest, { restoresDeleted, now: store.getTime() }),
    );
  return {
    exportedAt: manifest.exportedAt,
    summary: await summarizeImport(false),
    restoringSummary: await summarizeImport(true),
  };
}

/** Returns the measured size, which differs from the manifest's if the user edited the file. */
async function extractPhoto(
  store: Store,
  archive: Archive,
  photo: ArchivedPhoto,
): Promise<ImageSize> {
  try {
    return await storePhotoBytes(store, photo.id, await archive.readPhoto(photo));
  } catch (error) {
    if (!(error instanceof PhotoFileError)) throw error;
    throw error.cause === "diskFull"
      ? new ArchiveError("diskFull", error.message)
      : new ArchiveError("damaged", error.message, getPhotoPath(photo.id));
  }
}

/** Drops the photos that require a file and have none, and gives the others their measured size. */
function applyExtractedSizes(plan: ImportPlan, sizesById: Map<string, ImageSize>): ImportPlan {
  const storablePhotos = plan.photos.flatMap((photo) => {
    if (!photo.row || !photo.requiresFile) return photo;
    const size = sizesById.get(photo.row.id);
    return size ? { ...photo, row: { ...photo.row, ...size } } : [];
  });
  return { ...plan, photos: storablePhotos };
}

async function writeRows(transaction: QueryBuilder, plan: ImportPlan): Promise<void> {
  await upsertRows(transaction, customShrines, listRows(plan.customShrines));
  await upsertRows(transaction, savedShrines, listRows(plan.savedShrines));
  await upsertRows(transaction, visits, listRows(plan.visits));
  await upsertRows(transaction, photos, listRows(plan.photos));
  await applyShrineRedirects(transaction);
}

/**
 * Writes the photo files, then all rows in one transaction. After a failure no row has changed,
 * and the files of a killed import are orphans, which the next launch deletes.
 */
export async function importArchive(
  store: Store,
  archive: Archive,
  options: ImportOptions & JobControl,
): Promise<ImportSummary> {
  const createPlan = (reader: QueryBuilder): Promise<ImportPlan> =>
    planImport(reader, archive.manifest, { ...options, now: store.getTime() });

  const plannedPhotos = (await createPlan(store.database.reader)).photos;
  const requiredPhotos = listRows(plannedPhotos.filter((photo) => photo.requiresFile));
  const totalCount = requiredPhotos.length;
  const photoByteCount = sumBy(requiredPhotos, (photo) => archive.getPhotoByteCount(photo));
  await assertFreeSpace(store, photoByteCount + totalCount * ESTIMATED_THUMBNAIL_BYTE_COUNT);

  const extractedSizes = new Map<string, ImageSize>();
  try {
    for (const photo of requiredPhotos) {
      await reportProgress(options, { completedCount: extractedSizes.size, totalCount });
      extractedSizes.set(photo.id, await extractPhoto(store, archive, photo));
    }
    await reportProgress(options, { completedCount: totalCount, totalCount });

    return await store.database.write("userEdit", async (transaction) => {
      // A sync may have changed rows while the files were written.
      const plan = applyExtractedSizes(await createPlan(transaction), extractedSizes);
      await writeRows(transaction, plan);
      return summarizePlan(plan);
    });
  } finally {
    // A failed clean-up must not report a committed import as failed. It only leaves orphans.
    await Promise.allSettled([releasePhotoFiles(store, [...extractedSizes.keys()])]);
  }
}
