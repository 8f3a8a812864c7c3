import type { CuratedData, FeaturedShrine } from "../../src/catalogue/curated/curated-schema.js";
import { buildShrines } from "../../src/catalogue/import/build-shrines.js";
import type { Town } from "../../src/catalogue/sources/parse-towns.js";
import type { SourceRecord } from "../../src/catalogue/sources/source-record.js";

/** Stands in for kuromoji, whose dictionary takes seconds to load. */
export function tokenizeAsOneWord(text: string) {
  return [{ name: text, reading: "" }];
}

export function getPosition(northMetres: number) {
  return { lat: 35 + northMetres / 111_195, lng: 135 };
}

export function createRecord(
  sourceId: string,
  label: string,
  northMetres = 0,
  fields: Partial<SourceRecord> = {},
): SourceRecord {
  return {
    sourceId,
    label,
    ...getPosition(northMetres),
    ...(sourceId.startsWith("wd-")
      ? { origin: "wikidata", itemId: sourceId }
      : { origin: "osm", prefectureCode: 26 }),
    readings: [],
    otherLabels: [],
    deities: [],
    ranks: [],
    ...fields,
  };
}

export function createTown(fields: Partial<Town> = {}): Town {
  return {
    prefectureCode: 26,
    municipality: "山川市",
    municipalityKana: "ヤマカワシ",
    municipalityRomaji: "YAMAKAWA SHI",
    name: "本町",
    kana: "ホンマチ",
    romaji: "HONMACHI",
    ...getPosition(0),
    ...fields,
  };
}

export function createFeaturedShrine(fields: Partial<FeaturedShrine> = {}): FeaturedShrine {
  return {
    id: "yamakawa-inari-taisha",
    name: "山川稲荷大社",
    nameReading: "やまかわいなりたいしゃ",
    nameEn: "Yamakawa Inari Taisha",
    aliases: [],
    prefectureCode: 26,
    municipality: "山川市",
    municipalityEn: "Yamakawa",
    address: "京都府山川市本町1",
    addressEn: "Honmachi, Yamakawa",
    ...getPosition(0),
    deities: ["アマテラス"],
    description: "A shrine on a hill.",
    descriptionJa: "丘の上の神社です。",
    prominence: 90,
    ...fields,
  };
}

export function createCuratedData(featuredShrines = [createFeaturedShrine()]): CuratedData {
  const texts = { nameEn: "Name", descriptionEn: "Text.", descriptionJa: "説明。" };
  return {
    featuredShrines,
    collections: [],
    deities: [{ ...texts, nameJa: "天照大神", variants: ["アマテラス"] }],
    traditions: [{ ...texts, id: "hachiman", nameJa: "八幡信仰", namePatterns: ["八幡"] }],
    ranks: [
      { nameJa: "官幣大社", nameEn: "Imperial shrine" },
      { nameJa: "三宮", nameEn: "Third shrine" },
      { nameJa: "村社", nameEn: "Village shrine" },
    ],
  };
}

export function buildFromRecords(
  records: SourceRecord[],
  { towns = [createTown()], featuredShrines = [] as FeaturedShrine[] } = {},
) {
  const curated = createCuratedData(featuredShrines);
  return buildShrines({ records, towns }, curated, tokenizeAsOneWord, () => {});
}
