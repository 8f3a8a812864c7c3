import Papa from "papaparse";

import type { Language } from "@/model/language";
import type { TimelineEntry } from "@/model/timeline";
import type { VisitTag } from "@/model/visit";

const CSV_COLUMNS = [
  "date",
  "shrine",
  "shrineEn",
  "prefecture",
  "municipality",
  "rating",
  "tags",
  "notes",
  "photoCount",
  "latitude",
  "longitude",
] as const;

type CsvColumn = (typeof CSV_COLUMNS)[number];

/** The text of a CSV file in the user's language. */
export type CsvLabels = {
  language: Language;
  getHeading(column: CsvColumn): string;
  getPrefectureName(prefectureCode: number): string;
  describeTags(tags: VisitTag[]): string;
};

const LINE_ENDING = "\r\n";

/** Japanese Excel also starts a formula at the full-width forms. */
const FORMULA_PATTERN = /^([\t\r\n]|\s*[=+\-@＝＋－−＠])/;

function createRow({ visit, shrine }: TimelineEntry, labels: CsvLabels): (string | number)[] {
  const cells: Record<CsvColumn, string | number> = {
    date: visit.visitDate,
    shrine: shrine.name,
    shrineEn: shrine.nameEn,
    prefecture: labels.getPrefectureName(shrine.prefectureCode),
    municipality: labels.language === "ja" ? shrine.municipality : shrine.municipalityEn,
    rating: visit.rating,
    tags: labels.describeTags(visit.tags),
    notes: visit.notes,
    photoCount: visit.photos.length,
    latitude: shrine.lat,
    longitude: shrine.lng,
  };
  return CSV_COLUMNS.map((column) => cells[column]);
}

export function formatCsv(entries: TimelineEntry[], labels: CsvLabels): string {
  const headings = CSV_COLUMNS.map((column) => labels.getHeading(column));
  const table = Papa.unparse([headings, ...entries.map((entry) => createRow(entry, labels))], {
    newline: LINE_ENDING,
    escapeFormulae: FORMULA_PATTERN,
  });
  // Without the byte order mark, Japanese Excel reads the file as Shift JIS.
  return Papa.BYTE_ORDER_MARK + table + LINE_ENDING;
}
