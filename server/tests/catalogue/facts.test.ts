import { expect, it } from "vitest";
import { buildFromRecords, createFeaturedShrine, createRecord } from "./record-fixtures.js";

function buildFeaturedShrine(featuredFields, recordFields) {
  const record = createRecord("wd-Q1", "山川稲荷大社", 0, recordFields);
  const featuredShrines = [createFeaturedShrine(featuredFields)];
  return buildFromRecords([record], { featuredShrines }).shrines[0];
}

it("omits titles, organizations and shrines from the deities", () => {
  const deities = ["太政大臣", "正四位", "山川新聞", "青空大社", "神", "菅原道真"];
  const { shrines } = buildFromRecords([createRecord("wd-Q1", "青空神社", 0, { deities })]);
  expect(shrines[0].deities).toEqual(["菅原道真"]);
});

it("prefers a featured shrine's rank to the sources' rank", () => {
  expect(buildFeaturedShrine({ rank: "官幣大社" }, { ranks: ["村社"] }).rank).toBe("官幣大社");
});

it("discards the sources' year for a featured shrine whose founding year is unknown", () => {
  const shrine = buildFeaturedShrine({ isFoundingYearUnknown: true }, { foundingYear: 1891 });
  expect(shrine.foundingYear).toBeUndefined();
});
