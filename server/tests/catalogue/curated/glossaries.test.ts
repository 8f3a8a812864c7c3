import { describe, expect, it } from "vitest";
import { loadCuratedData } from "../../../src/catalogue/curated/load-curated-data.js";
import { createTraditionMatcher } from "../../../src/catalogue/names/match-tradition.js";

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
    ["鹿島諏訪神社", "suwa"],
    ["八幡大神宮", "hachiman"],
    ["大黒天神社", undefined],
    ["玉津嶋神社", undefined],
  ])("give %s the tradition %s", (shrineName, expectedId) => {
    expect(createTraditionMatcher(traditions)(shrineName)).toBe(expectedId);
  });
});
