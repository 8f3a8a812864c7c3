import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { onTestFinished } from "vitest";
import { PREFECTURES } from "../../src/catalogue/prefectures.js";
import { getOverpassFile } from "../../src/catalogue/sources/source-layout.js";

export const TOWNS_HEADER =
  "都道府県コード,市区町村名,市区町村名カナ,市区町村名ローマ字,大字町丁目名,大字町丁目名カナ,大字町丁目名ローマ字,緯度,経度";

/** Each prefecture has one town and one shrine, on a line far from the others. */
export function getPrefecturePosition(code: number) {
  return { lat: 25 + code / 4, lng: 140 };
}

export function createTownsCsv() {
  const rows = PREFECTURES.map(({ code }) => {
    const { lat, lng } = getPrefecturePosition(code);
    return `${code},山川市,ヤマカワシ,YAMAKAWA SHI,本町一丁目,ホンマチ 1,HONMACHI 1,${lat},${lng}`;
  });
  return [TOWNS_HEADER, ...rows, ""].join("\n");
}

export function createNode(
  id: number,
  code: number,
  tags: Record<string, string>,
  northMetres = 0,
) {
  const { lat, lng } = getPrefecturePosition(code);
  return { type: "node", id, lat: lat + northMetres / 111_195, lon: lng, tags };
}

export function createOverpassReply(elements: object[]) {
  return JSON.stringify({ version: 0.6, elements });
}

export function createSparqlReply(rows: Record<string, string>[]) {
  const bindings = rows.map(({ item, ...values }) =>
    Object.fromEntries(
      Object.entries({ item: `http://www.wikidata.org/entity/${item}`, ...values }).map(
        ([variable, value]) => [variable, { type: "literal", value }],
      ),
    ),
  );
  return JSON.stringify({ head: {}, results: { bindings } });
}

/** 47 elements with the ids 1 to 47, and the item Q1 in prefecture 1. */
export function createSourceFiles(): Record<string, string> {
  return {
    ...Object.fromEntries(
      PREFECTURES.map(({ code }) => [
        getOverpassFile(code),
        createOverpassReply([createNode(code, code, { name: "八幡神社" })]),
      ]),
    ),
    "wikidata/shrines.json": createSparqlReply([
      { item: "Q1", itemLabel: "青空神社", coordinate: "Point(140.02 25.25)" },
    ]),
    "wikidata/readings.json": createSparqlReply([{ item: "Q1", kana: "あおぞらじんじゃ" }]),
    "wikidata/deities.json": createSparqlReply([{ item: "Q1", deityLabel: "アマテラス" }]),
    "wikidata/ranks.json": createSparqlReply([{ item: "Q1", rankLabel: "村社" }]),
    "towns.csv": createTownsCsv(),
  };
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), "yashiro-catalogue-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** An override of undefined omits the file. */
export async function writeSourceDirectory(overrides: Record<string, string | undefined> = {}) {
  const directory = await createTemporaryDirectory();
  for (const [fileName, text] of Object.entries({ ...createSourceFiles(), ...overrides })) {
    if (text === undefined) continue;
    await mkdir(path.dirname(path.join(directory, fileName)), { recursive: true });
    await writeFile(path.join(directory, fileName), text);
  }
  return directory;
}
