import { type CsvLabels, formatCsv } from "@/model/archive/visit-csv";
import { formatGeoJson } from "@/model/archive/visit-geojson";
import type { TimelineEntry } from "@/model/timeline";
import { reportProgress } from "@/store/archive/job-control";
import {
  type ExportContext,
  type ExportedFile,
  type FileType,
  writeDocument,
} from "@/store/archive/write-document";
import { getVisitPage, type VisitCursor, type VisitPage } from "@/store/journal/visit-pages";
import { isLiveVisit, visits } from "@/store/user-tables";

const CSV_TYPE = { extension: "csv", mimeType: "text/csv" };
const GEOJSON_TYPE = { extension: "geojson", mimeType: "application/geo+json" };

const PAGE_SIZE = 500;

/** Returns all visits, oldest first. Progress counts visits. */
async function listEntries(context: ExportContext): Promise<TimelineEntry[]> {
  const { reader } = context.store.database;
  const totalCount = await reader.$count(visits, isLiveVisit);
  const entries: TimelineEntry[] = [];
  let cursor: VisitCursor | null = null;
  do {
    await reportProgress(context, { completedCount: entries.length, totalCount });
    const page: VisitPage = await getVisitPage(reader, {
      condition: undefined,
      order: "oldestFirst",
      cursor,
      pageSize: PAGE_SIZE,
    });
    entries.push(...page.entries);
    cursor = page.nextCursor;
  } while (cursor);
  return entries;
}

function writeText(
  context: ExportContext,
  fileType: FileType,
  text: string,
): Promise<ExportedFile> {
  return writeDocument(context, fileType, (document) =>
    document.write(new TextEncoder().encode(text)),
  );
}

export async function exportCsv(context: ExportContext, labels: CsvLabels): Promise<ExportedFile> {
  return writeText(context, CSV_TYPE, formatCsv(await listEntries(context), labels));
}

export async function exportGeoJson(context: ExportContext): Promise<ExportedFile> {
  return writeText(context, GEOJSON_TYPE, formatGeoJson(await listEntries(context)));
}
