import { readFile } from "node:fs/promises";
import path from "node:path";
import { OperatorError } from "../../operator-error.js";
import { PREFECTURES } from "../prefectures.js";
import { parseOverpassReply } from "./parse-overpass.js";
import { parseTowns, type Town } from "./parse-towns.js";
import { parseWikidataShrines, parseWikidataValues } from "./parse-wikidata.js";
import { getOverpassFile, TOWNS_FILE, WIKIDATA_FILES } from "./source-layout.js";
import type { SourceRecord } from "./source-record.js";

/** Records by source file name. */
export type RecordCounts = Record<string, number>;

export type Sources = { records: SourceRecord[]; towns: Town[]; recordCounts: RecordCounts };

const MINIMUM_RETAINED_RATIO = 0.8;

/** Reads every file of a source directory. A missing, invalid or empty one is refused by name. */
export async function readSources(sourceDirectory: string): Promise<Sources> {
  const recordCounts: RecordCounts = {};

  async function readSource<Entry>(
    fileName: string,
    parseText: (text: string) => Iterable<Entry>,
  ): Promise<Entry[]> {
    const filePath = path.join(sourceDirectory, fileName);
    try {
      const entries = [...parseText(new TextDecoder().decode(await readFile(filePath)))];
      if (entries.length === 0) throw new OperatorError("no records");
      recordCounts[fileName] = entries.length;
      return entries;
    } catch (error) {
      const reason = error instanceof Error ? error.message : String(error);
      throw new OperatorError(`Source ${filePath} is refused: ${reason}`, { cause: error });
    }
  }

  async function readValues(fileName: string, variable: string): Promise<Map<string, string[]>> {
    return new Map(await readSource(fileName, (text) => parseWikidataValues(text, variable)));
  }

  // Keyed by source id: an area that crosses a border is in the reply of both prefectures.
  const records = new Map<string, SourceRecord>();
  for (const { code } of PREFECTURES) {
    const elements = await readSource(getOverpassFile(code), (text) =>
      parseOverpassReply(text, code),
    );
    for (const element of elements) records.set(element.sourceId, element);
  }
  for (const item of await readSource(WIKIDATA_FILES.shrines, parseWikidataShrines)) {
    records.set(item.sourceId, item);
  }

  const readings = await readValues(WIKIDATA_FILES.readings, "kana");
  const deities = await readValues(WIKIDATA_FILES.deities, "deityLabel");
  const ranks = await readValues(WIKIDATA_FILES.ranks, "rankLabel");
  for (const record of records.values()) {
    const { itemId, sourceId } = record;
    // An element stands in for its item only when the item has no record of its own.
    if (itemId === undefined || (itemId !== sourceId && records.has(itemId))) continue;
    record.readings.push(...(readings.get(itemId) ?? []));
    record.deities.push(...(deities.get(itemId) ?? []));
    record.ranks.push(...(ranks.get(itemId) ?? []));
  }

  const towns = await readSource(TOWNS_FILE, parseTowns);
  return { records: [...records.values()], towns, recordCounts };
}

export function assertSourcesNotShrunken(counts: RecordCounts, previousCounts: RecordCounts): void {
  const descriptions = Object.entries(previousCounts).flatMap(([fileName, previousCount]) => {
    const count = counts[fileName] ?? 0;
    return count < previousCount * MINIMUM_RETAINED_RATIO
      ? [`${fileName} has ${count} records, down from ${previousCount}`]
      : [];
  });
  if (descriptions.length > 0) {
    throw new OperatorError(
      `Shrunken sources are refused: ${descriptions.join("; ")}. Download them again, or pass --allow-shrink if the loss is real.`,
    );
  }
}
