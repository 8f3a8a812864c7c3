import { describe, expect, it } from "vitest";
import { loadCuratedData } from "../../../src/catalogue/curated/load-curated-data.js";

const { deities, traditions } = loadCuratedData();

describe("deities", () => {
  it("map each spelling to one entry", () => {
    const spellings = deities.flatMap(({ nameJa, variants }) => [nameJa, ...variants]);
    const duplicates = spellings.filter((spelling, index) => spellings.indexOf(spelling) !== index);

    expect(duplicates).toEqual([]);
  });
});

describe("traditions", () => {
  it("describe what is usual for a name, not one shrine", () => {
    const invalidTraditions = traditions.filter(
      ({ descriptionEn, descriptionJa }) =>
        !descriptionEn.includes("usually") || !descriptionJa.includes("多くの場合"),
    );

    expect(invalidTraditions).toEqual([]);
  });

  it.each([
    ["弁財天神社", "benten"],
    ["第六天神社", "dairokuten"],
    ["北野天神社", "tenjin"],
  ])("are ordered so that %s first matches %s", (shrineName, expectedId) => {
    const tradition = traditions.find(({ namePatterns }) =>
      namePatterns.some((pattern) => shrineName.includes(pattern)),
    );

    expect(tradition?.id).toBe(expectedId);
  });
});
