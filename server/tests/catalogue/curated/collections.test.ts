import { describe, expect, it } from "vitest";
import { loadCuratedData } from "../../../src/catalogue/curated/load-curated-data.js";

const { collections, featuredShrines } = loadCuratedData();

describe("collections", () => {
  it("contain only featured shrines", () => {
    const featuredIds = new Set(featuredShrines.map(({ id }) => id));
    const memberIds = collections.flatMap(({ shrineIds }) => shrineIds);

    expect(memberIds.filter((id) => !featuredIds.has(id))).toEqual([]);
  });

  it("list each member once", () => {
    const invalidCollections = collections.filter(
      ({ shrineIds }) => new Set(shrineIds).size !== shrineIds.length,
    );

    expect(invalidCollections).toEqual([]);
  });

  it.each([
    ["twenty-two-shrines", 22],
    ["tokyo-ten", 10],
    ["five-shrines-of-kyoto", 5],
    ["kumano-sanzan", 3],
    ["three-shrines-of-the-east", 3],
    ["chokusaisha", 16],
    ["four-shrines-of-suwa", 4],
    ["dewa-sanzan", 3],
  ])("give %s its %i established members", (collectionId, expectedCount) => {
    const collection = collections.find(({ id }) => id === collectionId);

    expect(collection?.shrineIds).toHaveLength(expectedCount);
  });
});
