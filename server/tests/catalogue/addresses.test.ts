import { expect, it } from "vitest";
import { buildFromRecords, createRecord, createTown, getPosition } from "./record-fixtures.js";

const towns = [
  createTown(),
  createTown({
    prefectureCode: 27,
    municipality: "海辺郡港町",
    municipalityRomaji: "UMIBE GUN MINATO CHO",
    name: "浜",
    romaji: "HAMA",
    ...getPosition(3000),
  }),
  createTown({
    municipality: "青空市北区",
    municipalityRomaji: "AOZORA SHI KITA KU",
    name: "森",
    romaji: "MORI",
    ...getPosition(-3000),
  }),
];

function buildShrine(...records: ReturnType<typeof createRecord>[]) {
  return buildFromRecords(records, { towns }).shrines[0];
}

it("marks an address from the nearest town as approximate", () => {
  expect(buildShrine(createRecord("wd-Q1", "八幡神社", 2900))).toMatchObject({
    prefectureCode: 27,
    municipality: "海辺郡港町",
    municipalityEn: "Minato",
    address: "大阪府海辺郡港町浜",
    addressEn: "Hama, Minato",
    isAddressApproximate: true,
  });
});

it("names both the ward and its city in English", () => {
  expect(buildShrine(createRecord("osm-n1", "八幡神社", -2900))).toMatchObject({
    municipalityEn: "Kita",
    addressEn: "Mori, Kita, Aozora",
  });
});

it("uses a source's address, even when another municipality's town is nearer", () => {
  const address = "〒600-0000 京都府山川市本町2丁目 11−3";
  expect(buildShrine(createRecord("osm-n1", "八幡神社", -2000, { address }))).toMatchObject({
    address: "京都府山川市本町2丁目11-3",
    addressEn: "Honmachi, Yamakawa",
    isAddressApproximate: undefined,
  });
});

it.each(["山川市", "山川市12-3", "YamakawaHonmachi"])(
  "does not take the incomplete address %s as exact",
  (address) => {
    expect(buildShrine(createRecord("osm-n1", "八幡神社", 0, { address }))).toMatchObject({
      address: "京都府山川市本町",
      isAddressApproximate: true,
    });
  },
);

it("keeps an element in its prefecture when the nearest town is across the border", () => {
  expect(buildShrine(createRecord("osm-n1", "八幡神社", 2900)).address).toBe("京都府山川市本町");
});

it("places an item by the municipality in its label", () => {
  expect(buildShrine(createRecord("wd-Q1", "八幡神社 (山川市)", 2900)).prefectureCode).toBe(26);
});

it("places an item by an element that is nearer than any town", () => {
  const shrine = buildShrine(
    createRecord("wd-Q1", "八幡神社", 2000),
    createRecord("osm-n1", "", 2100),
  );
  expect(shrine.prefectureCode).toBe(26);
});

it.each([
  ["豊岡市", "トヨオカシ", "TOYOKA SHI", "Toyooka"],
  ["勝浦市", "カツウラシ", "KATSURA SHI", "Katsuura"],
  ["遠野市", "トオノシ", "TONO SHI", "Tono"],
  ["青梅市", "オウメシ", "OME SHI", "Ome"],
])(
  "keeps the vowels of two characters apart in %s",
  (municipality, municipalityKana, municipalityRomaji, expectedName) => {
    const town = createTown({ municipality, municipalityKana, municipalityRomaji });
    const { shrines } = buildFromRecords([createRecord("osm-n1", "八幡神社")], { towns: [town] });
    expect(shrines[0].municipalityEn).toBe(expectedName);
  },
);

it("locates a shrine on an island that the town list lacks", () => {
  const fields = { prefectureCode: 13, lat: 34.52, lng: 139.28 };
  expect(buildShrine(createRecord("osm-n1", "八幡神社", 0, fields)).address).toBe("東京都利島村");
});

it("omits an item outside Japan", () => {
  expect(buildShrine(createRecord("wd-Q1", "八幡神社", 45_000))).toBeUndefined();
});
