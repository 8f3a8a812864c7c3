import { unescape } from "node:querystring";
import { z } from "zod";
import type { Position } from "../import/spatial-index.js";
import { parsePhone, parseWebsite, parseYear } from "./field-parsers.js";
import { parseJson } from "./parse-json.js";
import type { SourceRecord } from "./source-record.js";

const termSchema = z.object({ value: z.string() }).transform((term) => term.value);

const itemIdSchema = termSchema
  .pipe(z.string().regex(/\/Q\d+$/))
  .transform((uri) => `wd-${uri.slice(uri.lastIndexOf("/") + 1)}`);

const rowSchema = z.object({ item: itemIdSchema }).catchall(termSchema);

const replySchema = z.object({ results: z.object({ bindings: z.array(rowSchema) }) });

type Row = z.infer<typeof rowSchema>;

/** Values of one property, by item source id. */
type ItemValues = Map<string, string[]>;

/** A SPARQL reply repeats an item once per combination of its values. */
function parseRowsByItem(text: string): Map<string, Row[]> {
  const rowsByItem = new Map<string, Row[]>();
  for (const row of parseJson(text, replySchema).results.bindings) {
    rowsByItem.set(row.item, [...(rowsByItem.get(row.item) ?? []), row]);
  }
  return rowsByItem;
}

/** Sorted, because the service returns rows in no fixed order. */
function getValues(rows: Row[], variable: string): string[] {
  return [...new Set(rows.flatMap((row) => row[variable] ?? []))].sort();
}

function parsePoint(text: string): Position | undefined {
  const match = /^Point\((-?\d+(?:\.\d+)?) (-?\d+(?:\.\d+)?)\)$/.exec(text);
  return match ? { lng: Number(match[1]), lat: Number(match[2]) } : undefined;
}

/** Wikidata stores a century as its round year, such as 900, and the query has no precision. */
function isExactYear(year: number): boolean {
  return year % 100 !== 0 && year !== 1;
}

function parseItem(itemId: string, rows: Row[]): SourceRecord[] {
  const position = getValues(rows, "coordinate").map(parsePoint).find(Boolean);
  if (!position) return [];
  const [articleUrl] = getValues(rows, "article");
  const years = getValues(rows, "inception")
    .flatMap((date) => parseYear(date) ?? [])
    .filter(isExactYear);
  return [
    {
      ...position,
      sourceId: itemId,
      origin: "wikidata",
      itemId,
      label: getValues(rows, "itemLabel")[0] ?? "",
      articleTitle:
        articleUrl && unescape(articleUrl.replace(/.*\/wiki\//, "")).replaceAll("_", " "),
      readings: [],
      otherLabels: [],
      deities: [],
      ranks: [],
      foundingYear: years.length > 0 ? Math.min(...years) : undefined,
      website: getValues(rows, "website").map(parseWebsite).find(Boolean),
      phone: getValues(rows, "phone").map(parsePhone).find(Boolean),
    },
  ];
}

/** Items without a position on Earth are omitted. */
export function parseWikidataShrines(text: string): SourceRecord[] {
  return [...parseRowsByItem(text)].flatMap(([itemId, rows]) => parseItem(itemId, rows));
}

export function parseWikidataValues(text: string, variable: string): ItemValues {
  const entries = [...parseRowsByItem(text)].map(
    ([itemId, rows]) => [itemId, getValues(rows, variable)] as const,
  );
  return new Map(entries.filter(([, values]) => values.length > 0));
}
