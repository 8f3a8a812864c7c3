import { CsvError, parse } from "csv-parse/sync";
import { OperatorError } from "../../operator-error.js";
import type { Position } from "../import/spatial-index.js";
import { PREFECTURES } from "../prefectures.js";

export type Town = Position & {
  prefectureCode: number;
  /** With its county or ward, such as "揖保郡太子町" or "京都市伏見区". */
  municipality: string;
  /** Katakana. */
  municipalityKana: string;
  /** Such as "IBO GUN TAISHI CHO". */
  municipalityRomaji: string;
  /** Without the district number (丁目); empty for land that belongs to no town. */
  name: string;
  /** Katakana; may be empty. */
  kana: string;
  /** Upper case; may be empty. */
  romaji: string;
};

const COLUMNS = {
  prefectureCode: "都道府県コード",
  municipality: "市区町村名",
  municipalityKana: "市区町村名カナ",
  municipalityRomaji: "市区町村名ローマ字",
  name: "大字町丁目名",
  kana: "大字町丁目名カナ",
  romaji: "大字町丁目名ローマ字",
  lat: "緯度",
  lng: "経度",
} as const;

type Row = Record<(typeof COLUMNS)[keyof typeof COLUMNS], string>;

function validateHeader(header: string[]): string[] {
  const missingColumns = Object.values(COLUMNS).filter((column) => !header.includes(column));
  if (missingColumns.length > 0) {
    throw new OperatorError(
      `line 1 must be a comma-separated UTF-8 header, and lacks the columns ${missingColumns.join(", ")}`,
    );
  }
  return header;
}

function parseNumber(row: Row, column: keyof Row, maximum: number, lineNumber: number): number {
  const value = Number(row[column]);
  if (value > 0 && value <= maximum) return value;
  throw new OperatorError(
    `line ${lineNumber} has ${column} "${row[column]}"; expected a number above 0, at most ${maximum}`,
  );
}

function requireText(row: Row, column: keyof Row, lineNumber: number): string {
  if (row[column] === "") throw new OperatorError(`line ${lineNumber} has no ${column}`);
  return row[column];
}

function parseRow(row: Row, lineNumber: number): Town | null {
  if (row[COLUMNS.lat] === "" || row[COLUMNS.lng] === "") return null;
  return {
    prefectureCode: parseNumber(row, COLUMNS.prefectureCode, PREFECTURES.length, lineNumber),
    municipality: requireText(row, COLUMNS.municipality, lineNumber),
    municipalityKana: row[COLUMNS.municipalityKana],
    municipalityRomaji: requireText(row, COLUMNS.municipalityRomaji, lineNumber),
    name: row[COLUMNS.name].replace(/[一二三四五六七八九十]+丁目$|^（大字なし）$/, ""),
    kana: row[COLUMNS.kana].replace(/ \d+$/, ""),
    romaji: row[COLUMNS.romaji].replace(/ +\d*$/, ""),
    lat: parseNumber(row, COLUMNS.lat, 90, lineNumber),
    lng: parseNumber(row, COLUMNS.lng, 180, lineNumber),
  };
}

function parseRows(text: string): Town[] {
  try {
    return parse<Town, Row>(text, {
      columns: validateHeader,
      record_delimiter: ["\r\n", "\n", "\r"],
      trim: true,
      skip_empty_lines: true,
      on_record: (row, { lines }) => parseRow(row, lines),
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(`truncated or invalid CSV (${error.message})`, { cause: error });
  }
}

/** Parses Geolonia's town list. Towns without a position are omitted. */
export function parseTowns(text: string): Town[] {
  const towns = parseRows(text);
  // A file cut at a line break is valid CSV, but lacks its last prefectures.
  const prefectureCodes = new Set(towns.map((town) => town.prefectureCode));
  const missingPrefecture = PREFECTURES.find(({ code }) => !prefectureCodes.has(code));
  if (missingPrefecture) {
    throw new OperatorError(
      `no town in prefecture ${missingPrefecture.code} (${missingPrefecture.nameEn}); the file may be truncated`,
    );
  }
  return towns;
}
