import { ArchiveError } from "@/model/archive/archive-error";
import type { ImportOptions, ImportPreview, ImportSummary } from "@/model/archive/import-summary";
import type { CsvLabels } from "@/model/archive/visit-csv";
import type { DocumentReader, DocumentService } from "@/platform/file-services";
import { exportArchive } from "@/store/archive/export-archive";
import { exportCsv, exportGeoJson } from "@/store/archive/export-visits";
import { importArchive, previewImport } from "@/store/archive/import-archive";
import type { JobProgress } from "@/store/archive/job-control";
import { openArchive } from "@/store/archive/open-archive";
import type { ExportedFile } from "@/store/archive/write-document";
import type { Store } from "@/store/store";

export type ExportFormat = "archive" | "csv" | "geoJson";

export type Operation = ExportFormat | "import";

export type Activity = "exporting" | "opening" | "importing";

export type Step =
  | { name: "menu" }
  | { name: "working"; activity: Activity; progress?: JobProgress }
  | { name: "exported"; file: ExportedFile & { omittedPhotoCount?: number } }
  | { name: "preview"; preview: ImportPreview; confirm(options: ImportOptions): void }
  | { name: "imported"; summary: ImportSummary }
  | { name: "failed"; operation: Operation; error: unknown };

export type JobContext = {
  store: Store;
  documents: DocumentService;
  signal: AbortSignal;
  showStep(step: Step): void;
};

/** Shows its intermediate steps and resolves to its last one. It rejects once aborted. */
export type Job = (context: JobContext) => Promise<Step>;

export const MENU_STEP: Step = { name: "menu" };

/** Shows `activity` and returns the function that updates its progress. */
function startActivity(context: JobContext, activity: Activity): (progress: JobProgress) => void {
  context.showStep({ name: "working", activity });
  return (progress) => context.showStep({ name: "working", activity, progress });
}

export async function runExport(
  context: JobContext,
  format: ExportFormat,
  csvLabels: CsvLabels,
): Promise<Step> {
  const exportContext = { ...context, onProgress: startActivity(context, "exporting") };
  const exporters = { archive: exportArchive, csv: exportCsv, geoJson: exportGeoJson };
  return { name: "exported", file: await exporters[format](exportContext, csvLabels) };
}

function pickArchive(documents: DocumentService): Promise<DocumentReader | null> {
  return documents.pickDocument().catch((error: unknown) => {
    throw new ArchiveError("unreadable", String(error));
  });
}

function waitForConfirmation(context: JobContext, preview: ImportPreview): Promise<ImportOptions> {
  return new Promise((confirm, reject) => {
    const rejectAsAborted = (): void => reject(new Error("The import was aborted."));
    if (context.signal.aborted) return rejectAsAborted();
    context.signal.addEventListener("abort", rejectAsAborted);
    context.showStep({ name: "preview", preview, confirm });
  });
}

export async function runImport(context: JobContext): Promise<Step> {
  const { store, documents, signal } = context;
  startActivity(context, "opening");
  const document = await pickArchive(documents);
  if (!document) return MENU_STEP;
  try {
    const archive = await openArchive(document, store.getTime());
    const options = await waitForConfirmation(context, await previewImport(store, archive));
    const onProgress = startActivity(context, "importing");
    const summary = await importArchive(store, archive, { ...options, signal, onProgress });
    return { name: "imported", summary };
  } finally {
    // A copy that cannot be deleted does not change the import's result.
    await Promise.allSettled([document.close()]);
  }
}
