import { describe, expect, it } from "vitest";
import { loadCuratedData } from "../../../src/catalogue/curated/load-curated-data.js";
import { PREFECTURES } from "../../../src/catalogue/prefectures.js";

const { featuredShrines, ranks } = loadCuratedData();

describe("featured shrines", () => {
  it("number at least 300", () => {
    expect(featuredShrines.length).toBeGreaterThanOrEqual(300);
  });

  it("have unique ids", () => {
    const uniqueIds = new Set(featuredShrines.map(({ id }) => id));

    expect(uniqueIds.size).toBe(featuredShrines.length);
  });

  it("number at least 3 in every prefecture", () => {
    const sparsePrefectures = PREFECTURES.filter(
      ({ code }) => featuredShrines.filter((shrine) => shrine.prefectureCode === code).length < 3,
    );

    expect(sparsePrefectures).toEqual([]);
  });

  it("state only ranks that the glossary has", () => {
    const invalidShrines = featuredShrines.filter(
      ({ rank }) => rank !== undefined && !ranks.some(({ nameJa }) => nameJa === rank),
    );

    expect(invalidShrines).toEqual([]);
  });

  it("have readings in hiragana", () => {
    const invalidShrines = featuredShrines.filter(
      ({ nameReading }) => !/^\p{Script=Hiragana}+$/u.test(nameReading),
    );

    expect(invalidShrines).toEqual([]);
  });

  it("have English names without macrons", () => {
    const invalidShrines = featuredShrines.filter(({ nameEn }) => !/^[A-Za-z ]+$/.test(nameEn));

    expect(invalidShrines).toEqual([]);
  });

  it("have addresses that start with their prefecture", () => {
    const invalidShrines = PREFECTURES.flatMap(({ code, nameJa }) =>
      featuredShrines.filter(
        ({ prefectureCode, address }) => prefectureCode === code && !address.startsWith(nameJa),
      ),
    );

    expect(invalidShrines).toEqual([]);
  });

  it("have addresses that contain their municipality", () => {
    const invalidShrines = featuredShrines.filter(
      ({ address, municipality }) => !address.includes(municipality),
    );

    expect(invalidShrines).toEqual([]);
  });
});
