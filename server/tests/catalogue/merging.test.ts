import { describe, expect, it } from "vitest";
import {
  buildFromRecords,
  createFeaturedShrine,
  createRecord,
  getPosition,
} from "./record-fixtures.js";

function listNames(...records: ReturnType<typeof createRecord>[]) {
  return buildFromRecords(records).shrines.map((shrine) => shrine.name);
}

describe("merging records", () => {
  it("makes one shrine of a node, a way and an item", () => {
    const { shrines } = buildFromRecords([
      createRecord("osm-n1", "厳島神社", 0, { phone: "075-641-7331" }),
      createRecord("osm-w1", "嚴島神社", 40),
      createRecord("wd-Q1", "厳島神社 (山川市)", 200, {
        articleTitle: "厳島神社",
        foundingYear: 593,
      }),
    ]);
    expect(shrines).toMatchObject([
      {
        name: "厳島神社",
        sourceIds: ["wd-Q1", "osm-n1", "osm-w1"],
        phone: "075-641-7331",
        foundingYear: 593,
        lat: 35,
      },
    ]);
  });

  it("merges a rare name that the other source spells with one different character", () => {
    const names = listNames(
      createRecord("osm-n1", "青空照崎神社"),
      createRecord("wd-Q1", "青空照先神社", 20),
    );
    expect(names).toEqual(["青空照崎神社"]);
  });

  it("keeps apart two elements whose names differ by one character", () => {
    const names = listNames(
      createRecord("osm-n1", "青空彦神社"),
      createRecord("osm-n2", "青空姫神社", 20),
    );
    expect(names).toHaveLength(2);
  });

  it("merges an adjacent record whose name extends the shrine's", () => {
    const names = listNames(
      createRecord("osm-n1", "青空神社"),
      createRecord("osm-n2", "青空神社本宮", 30),
    );
    expect(names).toEqual(["青空神社"]);
  });

  it("keeps two namesakes in adjacent hamlets apart", () => {
    const names = listNames(
      createRecord("osm-n1", "八幡神社"),
      createRecord("osm-n2", "八幡神社", 400),
    );
    expect(names).toEqual(["八幡神社", "八幡神社"]);
  });

  it("merges a rare name with an item whose position is rough", () => {
    const names = listNames(
      createRecord("osm-n1", "青空神社"),
      createRecord("wd-Q1", "青空神社", 900),
    );
    expect(names).toEqual(["青空神社"]);
  });

  it("keeps the name of a tagged element as an alias of its item", () => {
    const { shrines } = buildFromRecords([
      createRecord("wd-Q1", "青空神社", 0, { articleTitle: "青空神社" }),
      createRecord("osm-n1", "山川明神", 200, { itemId: "wd-Q1" }),
    ]);
    expect(shrines).toMatchObject([{ name: "青空神社", aliases: ["山川明神"] }]);
  });

  it("ignores a tag that points at a distant shrine", () => {
    const names = listNames(
      createRecord("wd-Q1", "青空神社", 0, { articleTitle: "青空神社" }),
      createRecord("osm-n1", "山川神社", 5000, { itemId: "wd-Q1" }),
    );
    expect(names).toEqual(["青空神社", "山川神社"]);
  });

  it("folds halls, offices and a distant gate into their shrine", () => {
    const { shrines } = buildFromRecords([
      createRecord("osm-n1", "青空神社一の鳥居", 2000),
      createRecord("osm-w1", "青空神社 社務所", 60),
      createRecord("osm-w2", "本殿", 20),
      createRecord("wd-Q1", "青空神社"),
    ]);
    expect(shrines).toMatchObject([{ name: "青空神社", ...getPosition(0) }]);
  });

  it("lists a shrine whose only record is its main hall", () => {
    expect(listNames(createRecord("osm-w1", "青空神社 本殿"))).toEqual(["青空神社"]);
  });

  it("omits unnamed points, temples and tombs", () => {
    const labels = ["", "祠", "青空寺", "青空古墳", "Old Fox Shrine"];
    const records = labels.map((label, index) => createRecord(`osm-n${index}`, label, index * 500));
    expect(listNames(...records)).toEqual([]);
  });

  it("does not chain two shrines through a shorter name between them", () => {
    const names = listNames(
      createRecord("osm-n1", "丸山稲荷神社"),
      createRecord("osm-n2", "稲荷神社", 20),
      createRecord("osm-n3", "福徳稲荷神社", 40),
    );
    expect(names).toEqual(["丸山稲荷神社", "福徳稲荷神社"]);
  });

  it("shows the highest rank that the glossary has", () => {
    const ranks = ["月次新嘗", "村社", "三宮 (社格)"];
    const { shrines } = buildFromRecords([createRecord("wd-Q1", "青空神社", 0, { ranks })]);
    expect(shrines[0].rank).toBe("三宮");
  });

  it("keeps the best-documented shrine less prominent than a featured one", () => {
    const { shrines } = buildFromRecords([
      createRecord("wd-Q1", "青空神社", 0, {
        ranks: ["官幣大社", "一宮", "別表神社"],
        articleTitle: "青空神社",
        website: "https://example.org/",
        phone: "075-641-7331",
        foundingYear: 700,
      }),
    ]);
    expect(shrines[0].prominence).toSatisfy((prominence) => prominence >= 20 && prominence < 50);
  });
});

describe("featured shrines", () => {
  const featuredShrines = [createFeaturedShrine({ aliases: ["お山の稲荷"] })];

  it("absorbs records by name and by alias, and takes the facts that it lacks", () => {
    const { shrines, featuredWarnings } = buildFromRecords(
      [
        createRecord("wd-Q1", "山川稲荷大社", 100, { foundingYear: 711, deities: ["稲荷神"] }),
        createRecord("osm-n1", "お山の稲荷", 400, { phone: "075-641-7331" }),
      ],
      { featuredShrines },
    );
    expect(shrines).toMatchObject([
      { name: "山川稲荷大社", deities: ["アマテラス"], foundingYear: 711, phone: "075-641-7331" },
    ]);
    expect(featuredWarnings).toEqual([]);
  });

  it("absorbs an outer gate that is mapped under its name", () => {
    const records = [0, 1200].map((metres) =>
      createRecord(`osm-n${metres}`, "山川稲荷大社", metres),
    );
    expect(buildFromRecords(records, { featuredShrines }).shrines).toHaveLength(1);
  });

  it("absorbs the item of the whole shrine when it is one of the sites", () => {
    const { shrines } = buildFromRecords([createRecord("wd-Q1", "青空大社", 10)], {
      featuredShrines: [createFeaturedShrine({ name: "青空大社下社" })],
    });
    expect(shrines).toMatchObject([{ name: "青空大社下社", sourceIds: ["wd-Q1"] }]);
  });

  it("absorbs a pinned record of another name", () => {
    const { shrines } = buildFromRecords([createRecord("wd-Q1", "青空神社", 300)], {
      featuredShrines: [createFeaturedShrine({ sourceIds: ["wd-Q1"] })],
    });
    expect(shrines).toMatchObject([{ name: "山川稲荷大社", sourceIds: ["wd-Q1"] }]);
  });

  it("leaves a sub-shrine in its precinct as a less prominent entry", () => {
    const { shrines } = buildFromRecords(
      [
        createRecord("wd-Q1", "山川稲荷大社"),
        createRecord("wd-Q2", "山川稲荷大社奥宮", 30, { articleTitle: "山川稲荷大社奥宮" }),
      ],
      { featuredShrines },
    );
    expect(shrines).toMatchObject([
      { name: "山川稲荷大社", prominence: 90 },
      { name: "山川稲荷大社奥宮", prominence: 10 },
    ]);
  });

  it("is reported, and listed once, when its record is over 500 m away", () => {
    const { shrines, featuredWarnings } = buildFromRecords(
      [createRecord("wd-Q1", "山川稲荷大社", 2000)],
      { featuredShrines },
    );
    expect(shrines).toHaveLength(1);
    expect(featuredWarnings).toEqual([expect.stringMatching(/within 500 m; wd-Q1 is \d+ m away/)]);
  });

  it("is reported when no source confirms its phone number", () => {
    const { featuredWarnings } = buildFromRecords(
      [createRecord("osm-n1", "山川稲荷大社", 0, { phone: "075-641-7331" })],
      { featuredShrines: [createFeaturedShrine({ phone: "075-000-0000" })] },
    );
    expect(featuredWarnings).toEqual([
      "yamakawa-inari-taisha (山川稲荷大社): phone 075-000-0000 is unconfirmed; the sources have 075-641-7331",
    ]);
  });
});
