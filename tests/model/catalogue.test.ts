import { createCatalogue, createCatalogueShrine } from "@/bench/catalogue-factory";
import { flattenRedirects, shouldReplaceCatalogue, type CatalogueKind } from "@/model/catalogue";

describe("shouldReplaceCatalogue", () => {
  it.each<[CatalogueKind, string, CatalogueKind, string, boolean]>([
    ["national", "2027.01", "national", "2027.02", true],
    ["national", "2027.01", "national", "2027.01.1", true],
    ["national", "2027.01.9", "national", "2027.01.10", true],
    ["national", "2027.01", "national", "2027.01", false],
    ["national", "2027.01", "national", "2026.12.5", false],
    ["national", "2027.01", "featured", "2028.01", false],
    ["featured", "2027.01", "national", "2026.01", true],
    ["featured", "2027.01", "featured", "2027.02", true],
  ])(
    "with %s %s installed, answers for %s %s: %s",
    (kind, version, newKind, newVersion, expected) => {
      expect(
        shouldReplaceCatalogue({ kind, version }, { kind: newKind, version: newVersion }),
      ).toBe(expected);
    },
  );
});

describe("flattenRedirects", () => {
  function flattenPairs(...pairs: [string, string][]) {
    const redirects = pairs.map(([fromId, toId]) => ({ fromId, toId }));
    const shrines = [
      createCatalogueShrine({ id: "listed" }),
      createCatalogueShrine({ id: "other" }),
    ];
    return flattenRedirects(createCatalogue({ shrines, redirects }));
  }

  it("follows a chain to the listed shrine", () => {
    expect(flattenPairs(["a", "b"], ["b", "listed"])).toEqual([
      { fromId: "a", toId: "listed" },
      { fromId: "b", toId: "listed" },
    ]);
  });

  it("drops cycles, dead ends and redirects from a listed shrine", () => {
    expect(flattenPairs(["a", "b"], ["b", "a"], ["c", "gone"], ["listed", "other"])).toEqual([]);
  });
});
