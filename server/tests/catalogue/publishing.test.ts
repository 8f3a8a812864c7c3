import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { seedFeaturedCatalogue } from "../../src/catalogue/featured-catalogue.js";
import { importCatalogue } from "../../src/catalogue/import/import-catalogue.js";
import { getNextVersion } from "../../src/catalogue/publish/catalogue-version.js";
import { getReleaseSummary } from "../../src/catalogue/publish/release-store.js";
import { catalogueReleases, shrineSourceIds } from "../../src/database/catalogue-tables.js";
import { createTestDatabase } from "../support/test-database.js";
import { createCuratedData, createFeaturedShrine, tokenizeAsOneWord } from "./record-fixtures.js";
import {
  createNode,
  createOverpassReply,
  createTownsCsv,
  writeSourceDirectory,
} from "./source-fixtures.js";

const { database, drop } = await createTestDatabase();
const curated = createCuratedData();

afterAll(drop);

beforeEach(async () => {
  await database.delete(catalogueReleases);
  await database.delete(shrineSourceIds);
});

async function runImport(overrides = {}, isShrinkAllowed = false) {
  return importCatalogue(database, {
    sourceDirectory: await writeSourceDirectory(overrides),
    isShrinkAllowed,
    curated,
    loadTokenizer: async () => tokenizeAsOneWord,
    reportProgress: () => {},
  });
}

function replaceElements(...elements: object[]) {
  return { "overpass/JP-13.json": createOverpassReply(elements) };
}

describe("getNextVersion", () => {
  it.each([
    [undefined, "2027.03"],
    ["2027.02.4", "2027.03"],
    ["2027.03", "2027.03.1"],
    ["2027.03.9", "2027.03.10"],
    ["2028.01", "2028.01.1"],
  ])("follows %s with %s in March 2027", (previousVersion, expectedVersion) => {
    expect(getNextVersion(previousVersion, new Date("2027-03-15"))).toBe(expectedVersion);
  });
});

describe("seeding", () => {
  it("publishes a new version only when the featured data changes", async () => {
    const first = await seedFeaturedCatalogue(database, curated);
    expect(await seedFeaturedCatalogue(database, curated)).toEqual(first);
    const changedData = createCuratedData([createFeaturedShrine({ description: "Changed." })]);
    expect((await seedFeaturedCatalogue(database, changedData)).version).not.toBe(first.version);
  });

  it("never replaces a national catalogue", async () => {
    await runImport();
    const summary = await getReleaseSummary(database);
    await seedFeaturedCatalogue(database, curated);
    expect(await getReleaseSummary(database)).toEqual(summary);
  });
});

describe("importing", () => {
  it("replaces the featured catalogue and keeps its ids", async () => {
    await seedFeaturedCatalogue(database, curated);
    const { catalogue } = await runImport();
    expect(await getReleaseSummary(database)).toMatchObject({ kind: "national" });
    expect(catalogue.shrines.map((shrine) => shrine.id)).toContain("yamakawa-inari-taisha");
  });

  it("counts the shrines of each prefecture", async () => {
    const { catalogue } = await runImport();
    expect(catalogue.prefectures.slice(0, 2)).toMatchObject([
      { shrineTotal: 2 },
      { shrineTotal: 1 },
    ]);
  });

  it("links deities and traditions to the glossaries", async () => {
    const { shrines } = (await runImport()).catalogue;
    expect(shrines.slice(0, 2)).toMatchObject([
      { id: "osm-n1", traditionId: "hachiman" },
      { id: "wd-Q1", deities: ["天照大神"], rank: "村社", nameEn: "Aozora Jinja" },
    ]);
  });

  it("publishes no new version for the same sources", async () => {
    await runImport();
    const summary = await getReleaseSummary(database);
    expect((await runImport()).isNewVersion).toBe(false);
    expect(await getReleaseSummary(database)).toEqual(summary);
  });

  it("publishes once when two imports run together", async () => {
    const results = await Promise.all([runImport(), runImport()]);
    expect(results.filter((result) => result.isNewVersion)).toHaveLength(1);
  });

  it("changes updatedAt only for a shrine that changed", async () => {
    const first = (await runImport()).catalogue;
    const second = (await runImport(replaceElements(createNode(13, 13, { name: "森神社" }))))
      .catalogue;
    const updatedShrines = second.shrines.filter(
      (shrine) => shrine.updatedAt !== first.shrines[0].updatedAt,
    );
    expect(second.version).not.toBe(first.version);
    expect(updatedShrines).toMatchObject([{ id: "osm-n13", name: "森神社" }]);
  });

  it("remembers that a way replaced a node", async () => {
    const { lat, lon, tags } = createNode(13, 13, { name: "八幡神社" });
    await runImport();
    await runImport(replaceElements({ type: "way", id: 99, center: { lat, lon }, tags }));
    const movedWay = { type: "way", id: 99, center: { lat: lat + 0.01, lon }, tags };
    const { shrines } = (await runImport(replaceElements(movedWay))).catalogue;
    expect(shrines.find((shrine) => shrine.prefectureCode === 13)?.id).toBe("osm-n13");
  });

  it.each([
    ["overpass/JP-47.json", "missing", undefined],
    ["overpass/JP-13.json", "empty", createOverpassReply([])],
    [
      "overpass/JP-13.json",
      "timed out",
      JSON.stringify({ elements: [createNode(13, 13, {})], remark: "timeout" }),
    ],
    ["wikidata/shrines.json", "truncated", '{"results":{"bindings":['],
    ["wikidata/ranks.json", "of another shape", "[]"],
    ["towns.csv", "cut at a line break", createTownsCsv().replace(/47,.*\n$/, "")],
  ])("refuses %s when %s, and publishes nothing", async (fileName, _fault, text) => {
    await expect(runImport({ [fileName]: text })).rejects.toThrow(`${fileName} is refused`);
    expect(await getReleaseSummary(database)).toBeUndefined();
  });

  describe("after a source shrinks sharply", () => {
    beforeEach(async () => {
      const nodes = [13, 130, 131].map((id) => createNode(id, 13, { name: "八幡神社" }, id * 9));
      await runImport(replaceElements(...nodes));
    });

    it("refuses it by name, and publishes nothing", async () => {
      const summary = await getReleaseSummary(database);
      await expect(runImport()).rejects.toThrow("overpass/JP-13.json has 1 records, down from 3");
      expect(await getReleaseSummary(database)).toEqual(summary);
    });

    it("accepts it when the operator allows that", async () => {
      expect((await runImport({}, true)).isNewVersion).toBe(true);
    });
  });
});
