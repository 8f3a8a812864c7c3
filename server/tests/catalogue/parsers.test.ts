import { describe, expect, it } from "vitest";
import { parsePhone, parseWebsite, parseYear } from "../../src/catalogue/sources/field-parsers.js";
import { parseOverpassReply } from "../../src/catalogue/sources/parse-overpass.js";
import { parseTowns } from "../../src/catalogue/sources/parse-towns.js";
import { parseWikidataShrines } from "../../src/catalogue/sources/parse-wikidata.js";
import { readSources } from "../../src/catalogue/sources/read-sources.js";
import {
  createNode,
  createOverpassReply,
  createSparqlReply,
  createTownsCsv,
  writeSourceDirectory,
} from "./source-fixtures.js";

describe("fields", () => {
  it.each([
    "+81 75 641 7331",
    "+81-75-6417331",
    "0756417331",
    "０７５－６４１－７３３１",
    "075(641)7331",
    "075-641-7331;075-641-7332",
    "TEL 075ー641ー7331（社務所）",
  ])("dials %s as 075-641-7331", (text) => {
    expect(parsePhone(text)).toBe("075-641-7331");
  });

  it.each(["641-7331", "なし", "+1 212 555 0100"])("finds no Japanese number in %s", (text) => {
    expect(parsePhone(text)).toBeUndefined();
  });

  it.each([
    ["http://example.org/a", "http://example.org/a"],
    ["www.example.org", "https://www.example.org"],
    ["javascript:alert(1)", undefined],
    ["なし", undefined],
  ])("reads the website %s as %s", (text, expectedUrl) => {
    expect(parseWebsite(text)).toBe(expectedUrl);
  });

  it.each([
    ["710", 710],
    ["1874-05-12", 1874],
    ["0949-01-01T00:00:00Z", 949],
    ["-0003-01-01T00:00:00Z", -4],
    ["1874/5/12", 1874],
    ["12.05.1874", 1874],
    ["１８７４年５月", 1874],
    ["~1600", undefined],
    ["C9", undefined],
    ["http://www.wikidata.org/.well-known/genid/1234", undefined],
  ])("reads the year of %s as %s", (text, expectedYear) => {
    expect(parseYear(text)).toBe(expectedYear);
  });
});

describe("Overpass replies", () => {
  it("gives a node and a way with one number different source ids", () => {
    const way = { type: "way", id: 7, center: { lat: 35, lon: 135 } };
    const records = parseOverpassReply(createOverpassReply([createNode(7, 1, {}), way]), 1);
    expect(records.map((record) => record.sourceId)).toEqual(["osm-n7", "osm-w7"]);
  });

  it("joins the parts of an address", () => {
    const node = createNode(1, 1, {
      "addr:city": "山川市",
      "addr:quarter": "本町",
      "addr:block_number": "１４",
      "addr:housenumber": "1",
    });
    expect(parseOverpassReply(createOverpassReply([node]), 1)[0].address).toBe("山川市本町14-1");
  });
});

describe("Wikidata replies", () => {
  it("takes a round inception for a century, which is no founding year", () => {
    const row = { item: "Q1", coordinate: "Point(135.5 34.5)", inception: "0900-01-01T00:00:00Z" };
    expect(parseWikidataShrines(createSparqlReply([row]))[0].foundingYear).toBeUndefined();
  });

  it("makes one record of an item's repeated rows, whatever their order", () => {
    const item = { item: "Q1", itemLabel: "青空神社", coordinate: "Point(135.5 34.5)" };
    const rows = [
      { ...item, inception: "1901-01-01T00:00:00Z", website: "https://b.example/" },
      { ...item, inception: "0807-01-01T00:00:00Z", website: "https://a.example/" },
    ];
    const records = parseWikidataShrines(createSparqlReply(rows));
    expect(records).toMatchObject([
      { sourceId: "wd-Q1", lat: 34.5, lng: 135.5, foundingYear: 807 },
    ]);
    expect(parseWikidataShrines(createSparqlReply(rows.reverse()))).toEqual(records);
  });

  it("omits an item whose position is unknown", () => {
    const row = { item: "Q1", coordinate: "http://www.wikidata.org/.well-known/genid/1" };
    expect(parseWikidataShrines(createSparqlReply([row]))).toEqual([]);
  });
});

describe("the town list", () => {
  it("drops the district number from a town's names", () => {
    expect(parseTowns(createTownsCsv())[0]).toMatchObject({
      name: "本町",
      kana: "ホンマチ",
      romaji: "HONMACHI",
    });
  });

  it("omits a town without a position", () => {
    expect(parseTowns(`${createTownsCsv()}1,山川市,,,森,,,,\n`)).toHaveLength(47);
  });

  it("names the line and the value of an invalid number", () => {
    expect(() => parseTowns(`${createTownsCsv()}1,山川市,,YAMAKAWA SHI,森,,,"35,1",135\n`)).toThrow(
      'line 49 has 緯度 "35,1"',
    );
  });

  it("refuses a town whose municipality has no romanized name", () => {
    expect(() => parseTowns(`${createTownsCsv()}1,山川市,,,森,,,35,135\n`)).toThrow(
      "line 49 has no 市区町村名ローマ字",
    );
  });

  it("reads mixed line endings", () => {
    expect(parseTowns(createTownsCsv().replace("\n", "\r\n"))).toHaveLength(47);
  });

  it("names a missing column", () => {
    expect(() => parseTowns(createTownsCsv().replace("緯度", "lat"))).toThrow(
      "lacks the columns 緯度",
    );
  });
});

describe("a source directory", () => {
  it("reads files saved with a byte order mark and CRLF", async () => {
    const text = `\uFEFF${createTownsCsv().replaceAll("\n", "\r\n")}`;
    const { towns } = await readSources(await writeSourceDirectory({ "towns.csv": text }));
    expect(towns).toEqual(parseTowns(createTownsCsv()));
  });

  it("gives an element the details of an item that has no position", async () => {
    const directory = await writeSourceDirectory({
      "overpass/JP-02.json": createOverpassReply([createNode(2, 2, { wikidata: "Q2" })]),
      "wikidata/deities.json": createSparqlReply([{ item: "Q2", deityLabel: "八幡神" }]),
    });
    const { records } = await readSources(directory);
    expect(records.find((record) => record.sourceId === "osm-n2")?.deities).toEqual(["八幡神"]);
  });
});
