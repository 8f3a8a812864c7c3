import { countBy, orderBy, uniqBy } from "es-toolkit";

import type { ImportOptions, ImportOutcome, ImportSummary } from "@/model/archive/import-summary";
import type { Manifest } from "@/model/archive/manifest";
import type { ArchivedPhoto, ArchivedSavedShrine } from "@/model/archive/record-schemas";
import { calculateUpdatedAt, isNewerVersion } from "@/model/sync";
import type { SyncState } from "@/model/visit";
import { getShrineSummaries } from "@/store/catalogue/shrine-lookup";
import type { QueryBuilder } from "@/store/database";
import { getQueuedState } from "@/store/sync/edit-stamp";
import { getRowsById } from "@/store/sync/rows";
import {
  type CustomShrineRow,
  customShrines,
  type PhotoRow,
  photos,
  type SavedShrineRow,
  savedShrines,
  type SyncedTable,
  type VisitRow,
  visits,
} from "@/store/user-tables";

/** `row` is absent when the import stores nothing for the record. */
export type PlannedRecord<Row> = { outcome: ImportOutcome; row?: Row };

type PlannedPhoto = PlannedRecord<PhotoRow> & { requiresFile?: boolean };

export type ImportPlan = {
  visits: PlannedRecord<VisitRow>[];
  photos: PlannedPhoto[];
  savedShrines: PlannedRecord<SavedShrineRow>[];
  customShrines: PlannedRecord<CustomShrineRow>[];
};

type QueuedColumns = { deleted: false; syncState: SyncState; failureCause: null };

type PlanContext = ImportOptions & { reader: QueryBuilder; now: number; queued: QueuedColumns };

async function planRecords<Archived extends { id: string; updatedAt: number }>(
  { reader, now, queued, restoresDeleted }: PlanContext,
  table: SyncedTable,
  records: Archived[],
): Promise<PlannedRecord<Archived & QueuedColumns>[]> {
  const ids = records.map((record) => record.id);
  const storedRows = await getRowsById(reader, table, ids);
  return records.map((record) => {
    const stored = storedRows.get(record.id);
    const row = { ...record, ...queued };
    const isLive = stored?.deleted === false;
    if (isNewerVersion(record, stored)) return { outcome: isLive ? "updated" : "new", row };
    if (isLive) return { outcome: "unchanged" };
    if (!restoresDeleted) return { outcome: "deleted" };
    // Restoring is an edit, so that it also beats the tombstone on the server.
    return { outcome: "new", row: { ...row, updatedAt: calculateUpdatedAt(now, stored) } };
  });
}

/** As in sync, a photo's tombstone is final, and `updatedAt` decides its order and its mark. */
function planPhoto(
  photo: ArchivedPhoto & { visitId: string },
  stored: PhotoRow | undefined,
  queued: QueuedColumns,
): PlannedPhoto {
  if (!stored) {
    const row = { ...photo, ...queued, hasLocalFile: true, remoteKey: null };
    return { outcome: "new", row, requiresFile: true };
  }
  if (stored.deleted) return { outcome: "deleted" };

  const isNewer = isNewerVersion(photo, stored);
  if (!isNewer && stored.hasLocalFile) return { outcome: "unchanged" };
  const { sortIndex, isGoshuin, updatedAt } = isNewer ? photo : stored;
  // Without a key the photo is uploaded, which repairs a backup that has lost the file.
  const remoteKey = stored.failureCause === "photoMissing" ? null : stored.remoteKey;
  return {
    outcome: "updated",
    row: { ...stored, ...queued, sortIndex, isGoshuin, updatedAt, remoteKey, hasLocalFile: true },
    requiresFile: !stored.hasLocalFile,
  };
}

async function planPhotos(
  { reader, queued }: PlanContext,
  manifest: Manifest,
  plannedVisits: PlannedRecord<unknown>[],
): Promise<PlannedPhoto[]> {
  const records = manifest.visits.flatMap((visit, index) =>
    visit.photos.map((photo) => ({
      photo: { ...photo, visitId: visit.id },
      isVisitDeleted: plannedVisits[index]?.outcome === "deleted",
    })),
  );
  const ids = records.map(({ photo }) => photo.id);
  const storedRows = await getRowsById(reader, photos, ids);
  return records.map(({ photo, isVisitDeleted }) =>
    isVisitDeleted ? { outcome: "deleted" } : planPhoto(photo, storedRows.get(photo.id), queued),
  );
}

/** A saved shrine's id is its row's key, so a merged shrine must be compared under its new id. */
async function redirectSavedShrines(
  reader: QueryBuilder,
  records: ArchivedSavedShrine[],
): Promise<ArchivedSavedShrine[]> {
  const ids = records.map((record) => record.id);
  const shrines = await getShrineSummaries(reader, ids);
  const redirected = records.map(({ id, updatedAt }) => ({
    id: shrines.get(id)?.id ?? id,
    updatedAt,
  }));
  return uniqBy(orderBy(redirected, ["updatedAt"], ["desc"]), (record) => record.id);
}

/** Compares the manifest with the stored rows. It writes nothing. */
export async function planImport(
  reader: QueryBuilder,
  manifest: Manifest,
  options: ImportOptions & { now: number },
): Promise<ImportPlan> {
  const syncState = await getQueuedState(reader);
  const context: PlanContext = {
    ...options,
    reader,
    queued: { deleted: false, syncState, failureCause: null },
  };
  const visitRecords = manifest.visits.map(({ photos, ...visit }) => visit);
  const plannedVisits = await planRecords(context, visits, visitRecords);
  const savedRecords = await redirectSavedShrines(reader, manifest.savedShrines);
  return {
    visits: plannedVisits,
    photos: await planPhotos(context, manifest, plannedVisits),
    savedShrines: await planRecords(context, savedShrines, savedRecords),
    customShrines: await planRecords(context, customShrines, manifest.customShrines),
  };
}

export function summarizePlan(plan: ImportPlan): ImportSummary {
  const countOutcomes = (records: PlannedRecord<unknown>[]): Record<ImportOutcome, number> =>
    countBy(records, (record) => record.outcome);
  return {
    visits: countOutcomes(plan.visits),
    photos: countOutcomes(plan.photos),
    savedShrines: countOutcomes(plan.savedShrines),
    customShrines: countOutcomes(plan.customShrines),
  };
}
