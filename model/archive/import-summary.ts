import { sum } from "es-toolkit";

export const RECORD_KINDS = ["visits", "photos", "savedShrines", "customShrines"] as const;

/** "deleted" is a record that this device deleted later than the archive's version of it. */
export const IMPORT_OUTCOMES = ["new", "updated", "unchanged", "deleted"] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

/** The number of the archive's records with each outcome. */
export type ImportSummary = Record<RecordKind, Partial<Record<ImportOutcome, number>>>;

export type ImportOptions = { restoresDeleted: boolean };

export type ImportPreview = {
  exportedAt: number;
  summary: ImportSummary;
  /** The summary with `restoresDeleted` set. */
  restoringSummary: ImportSummary;
};

function countRecords(
  summary: ImportSummary,
  kinds: readonly RecordKind[],
  outcomes: readonly ImportOutcome[],
): number {
  return sum(kinds.flatMap((kind) => outcomes.map((outcome) => summary[kind][outcome] ?? 0)));
}

export function hasChanges(summary: ImportSummary): boolean {
  return countRecords(summary, RECORD_KINDS, ["new", "updated"]) > 0;
}

export function hasRestorableRecords({ summary }: ImportPreview): boolean {
  return countRecords(summary, ["visits", "savedShrines", "customShrines"], ["deleted"]) > 0;
}
