import fc from "fast-check";
import { expect, it } from "vitest";
import { shrineSchema } from "../../src/catalogue/catalogue-schema.js";
import { alignReading } from "../../src/catalogue/readings/align-reading.js";
import { parseOverpassReply } from "../../src/catalogue/sources/parse-overpass.js";
import { parseTowns } from "../../src/catalogue/sources/parse-towns.js";
import {
  parseWikidataShrines,
  parseWikidataValues,
} from "../../src/catalogue/sources/parse-wikidata.js";
import { OperatorError } from "../../src/operator-error.js";
import { buildFromRecords, createRecord } from "./record-fixtures.js";
import { createOverpassReply, createSourceFiles, createSparqlReply } from "./source-fixtures.js";

fc.configureGlobal({ seed: 20270110, numRuns: 200 });

const files = createSourceFiles();
const parsers = [
  { fileName: "overpass/JP-01.json", parseText: (text: string) => parseOverpassReply(text, 1) },
  { fileName: "wikidata/shrines.json", parseText: parseWikidataShrines },
  {
    fileName: "wikidata/readings.json",
    parseText: (text: string) => [...parseWikidataValues(text, "kana")],
  },
  { fileName: "towns.csv", parseText: parseTowns },
];

const fragments =
  "神社|八幡|宮|本殿|寺|(|)|（|[| |・|;|々|𠮷|ヶ|っ|ー|Shrine|ō|$|^|%|3|山川市".split("|");
const text = fc
  .array(fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: "binary", maxLength: 2 })))
  .map((parts) => parts.join(""));

it.each(parsers)("parses a damaged $fileName or refuses it with a message", (parser) => {
  const original = files[parser.fileName];
  fc.assert(
    fc.property(fc.nat(original.length), fc.nat(40), text, (start, length, insertion) => {
      const damaged = original.slice(0, start) + insertion + original.slice(start + length);
      try {
        return Array.isArray(parser.parseText(damaged));
      } catch (error) {
        return error instanceof OperatorError;
      }
    }),
  );
});

it.each(parsers)("refuses $fileName cut before its last record", ({ fileName, parseText }) => {
  const original = files[fileName];
  fc.assert(
    fc.property(fc.nat(original.length - 20), (length) => {
      expect(() => parseText(original.slice(0, length))).toThrow(OperatorError);
    }),
  );
});

it("builds only valid shrines from any tags and values", () => {
  const keys = [
    "name:en",
    "name:ja-Hira",
    "alt_name",
    "addr:full",
    "phone",
    "website",
    "start_date",
  ];
  const tags = fc.dictionary(fc.constantFrom(...keys), text);
  fc.assert(
    fc.property(text, tags, text, (name, otherTags, value) => {
      const node = {
        type: "node",
        id: 1,
        lat: 35,
        lon: 135,
        tags: { ...otherTags, name: `${name}宮` },
      };
      const row = { item: "Q1", coordinate: "Point(135.01 35)", itemLabel: name, article: value };
      const { shrines } = buildFromRecords([
        ...parseOverpassReply(createOverpassReply([node]), 26),
        ...parseWikidataShrines(createSparqlReply([{ ...row, inception: value, website: value }])),
      ]);
      for (const shrine of shrines) {
        shrineSchema.omit({ id: true, updatedAt: true }).parse(shrine);
        expect(shrine.name).not.toMatch(/[()（[\]]/);
        expect(shrine.nameReading).toMatch(/^[ぁ-ゖー]+$/);
        expect(shrine.nameEn).toMatch(/^[A-Z][A-Za-z' ]*$/);
      }
    }),
  );
});

it("aligns a reading without losing or adding kana", () => {
  const kana = fc.string({ unit: fc.constantFrom(..."はちまんじゃっのうー") });
  fc.assert(
    fc.property(text, kana, (name, reading) => {
      const units = alignReading(name, reading);
      return units === undefined || units.map((unit) => unit.reading).join("") === reading;
    }),
  );
});

it("builds the same shrines from records in any order", () => {
  const labels = fc.constantFrom("八幡神社", "八幡宮", "森八幡神社", "八幡神社本殿", "稲荷神社");
  const records = fc
    .array(fc.tuple(fc.constantFrom("osm-n", "wd-Q"), labels, fc.nat(600)), { maxLength: 8 })
    .map((rows) =>
      rows.map(([prefix, ...fields], index) => createRecord(prefix + index, ...fields)),
    );
  fc.assert(
    fc.property(records, (values) => {
      expect(buildFromRecords(values.toReversed())).toEqual(buildFromRecords(values));
    }),
    { numRuns: 50 },
  );
});
