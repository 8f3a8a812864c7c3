export const TOWNS_FILE = "towns.csv";

export const WIKIDATA_FILES = {
  shrines: "wikidata/shrines.json",
  readings: "wikidata/readings.json",
  deities: "wikidata/deities.json",
  ranks: "wikidata/ranks.json",
} as const;

/** Returns the ISO 3166-2 code, such as "JP-01". */
export function formatIsoCode(prefectureCode: number): string {
  return `JP-${String(prefectureCode).padStart(2, "0")}`;
}

export function getOverpassFile(prefectureCode: number): string {
  return `overpass/${formatIsoCode(prefectureCode)}.json`;
}
