import type { Shrine } from "../catalogue-schema.js";
import { PREFECTURES } from "../prefectures.js";
import { katakanaToHiragana } from "../readings/known-reading.js";
import { capitalizeWords, restoreVowels } from "../readings/romanize-name.js";
import type { Town } from "../sources/parse-towns.js";
import type { SourceRecord } from "../sources/source-record.js";
import { SpatialIndex, type Position } from "./spatial-index.js";

export type ShrineAddress = Pick<
  Shrine,
  | "prefectureCode"
  | "municipality"
  | "municipalityEn"
  | "address"
  | "addressEn"
  | "isAddressApproximate"
>;

/** For 京都市伏見区, `cityName` is 京都市; for 揖保郡太子町, `name` and `cityName` are 太子町. */
type MunicipalityNames = { fullName: string; name: string; cityName: string };

/** Kunashiri and Sakhalin, whose former shrines are in Wikidata, are farther than this. */
const MAXIMUM_BORDER_DISTANCE_METRES = 15_000;
const MAXIMUM_TOWN_DISTANCE_METRES = 100_000;
const STATED_MUNICIPALITY_RADIUS_METRES = 10_000;
const NEARBY_TOWN_RADIUS_METRES = 5000;
const NEARBY_TOWN_COUNT = 20;

/** "揖保郡太子町" gives "太子町"; the 郡 of "大和郡山市" is no county. */
function removeCounty(town: Town): string {
  return town.municipalityRomaji.includes(" GUN ")
    ? town.municipality.replace(/^.+?郡/, "")
    : town.municipality;
}

/** "KYOTO SHI FUSHIMI KU" gives ["Fushimi", "Kyoto"]; "IBO GUN TAISHI CHO" gives ["Taishi"]. */
function listEnglishNames(town: Town): string[] {
  const words = town.municipalityRomaji.replace(/^\S+ GUN /, "").split(" ");
  const names = words.filter((_, index) => index % 2 === 0).reverse();
  const reading = katakanaToHiragana(town.municipalityKana);
  return restoreVowels(names, town.municipality, reading).map(capitalizeWords);
}

function createMunicipalityNames(town: Town): MunicipalityNames {
  const name = removeCounty(town);
  const cityName = name.replace(/(?<=市).+区$/, "");
  return { fullName: town.municipality, name, cityName };
}

/** Returns what follows the municipality in a source's address, if it names a town. */
function getLocalAddress(address: string, town: Town): string | undefined {
  const [, localAddress] = address
    .replaceAll(" ", "")
    .replace(/(?<=\d)[−‐―ー/](?=\d)/g, "-")
    .split(removeCounty(town));
  return /^\p{Script=Han}|^[ぁ-ヶ]/u.test(localAddress ?? "") && !/[A-Za-z?]/.test(address)
    ? localAddress
    : undefined;
}

/** Finds prefectures and addresses from the town list, which has points but no boundaries. */
export class Gazetteer {
  readonly #townIndex: SpatialIndex<Town>;
  readonly #municipalities: MunicipalityNames[];
  readonly #englishNamesByMunicipality: Map<string, string[]>;
  readonly #prefectureIndex: SpatialIndex<Position & { prefectureCode?: number }>;

  /** Elements have an exact prefecture, so they mark borders and islands that have no town. */
  constructor(towns: Town[], records: SourceRecord[]) {
    this.#townIndex = new SpatialIndex(towns);
    const townsByMunicipality = new Map(towns.map((town) => [town.municipality, town]));
    this.#municipalities = [...townsByMunicipality.values()].map(createMunicipalityNames);
    this.#englishNamesByMunicipality = new Map(
      Array.from(townsByMunicipality, ([name, town]) => [name, listEnglishNames(town)]),
    );
    const elements = records.filter((record) => record.prefectureCode !== undefined);
    this.#prefectureIndex = new SpatialIndex([...towns, ...elements]);
  }

  findNearbyTowns(position: Position): Town[] {
    return this.#townIndex.findNearby(position, NEARBY_TOWN_RADIUS_METRES, NEARBY_TOWN_COUNT);
  }

  /** Returns the address of the shrine that `records` describe, or undefined outside Japan. */
  findAddress(position: Position, records: SourceRecord[]): ShrineAddress | undefined {
    const nearestTown = this.#findTown(position, records);
    if (!nearestTown) return undefined;
    const localAddress = records
      .map((record) => getLocalAddress(record.address ?? "", nearestTown))
      .find(Boolean);
    const town = localAddress ? this.#findStatedTown(position, localAddress) : nearestTown;
    const { prefectureCode, municipality } = nearestTown;
    const prefectureName = PREFECTURES[prefectureCode - 1]?.nameJa;
    const municipalityNames = this.#englishNamesByMunicipality.get(municipality) ?? [];
    const townNames = town?.romaji ? [capitalizeWords(town.romaji)] : [];
    return {
      prefectureCode,
      municipality,
      municipalityEn: municipalityNames[0] ?? "",
      address: `${prefectureName}${municipality}${localAddress ?? nearestTown.name}`,
      addressEn: [...townNames, ...municipalityNames].join(", "),
      isAddressApproximate: localAddress ? undefined : true,
    };
  }

  #findStatedTown(position: Position, localAddress: string): Town | undefined {
    return this.findNearbyTowns(position).find(
      (town) => town.name !== "" && localAddress.includes(town.name.replace(/^大字/, "")),
    );
  }

  /** Besides addresses, titles name one to tell namesakes apart: "八幡神社 (下田市吉佐美)". */
  #listStatedMunicipalities(records: SourceRecord[]): string[] {
    const text = records
      .flatMap((record) => [record.address, record.label, record.articleTitle])
      .filter((value) => /.[市区町村]/.test(value ?? ""))
      .join(" ");
    if (text === "") return [];
    const field = text.includes("区") ? "name" : "cityName";
    return this.#municipalities
      .filter((municipality) => text.includes(municipality[field]))
      .map(({ fullName }) => fullName);
  }

  /** The nearest town can be across a border, so whatever a source states takes precedence. */
  #findTown(position: Position, records: SourceRecord[]): Town | undefined {
    const statedCode = records.find((record) => record.prefectureCode)?.prefectureCode;
    const statedMunicipalities = this.#listStatedMunicipalities(records);
    if (statedMunicipalities.length > 0) {
      const statedTown = this.#townIndex.findNearest(
        position,
        STATED_MUNICIPALITY_RADIUS_METRES,
        (town) =>
          (statedCode === undefined || town.prefectureCode === statedCode) &&
          statedMunicipalities.includes(town.municipality),
      );
      if (statedTown) return statedTown;
    }

    const prefectureCode =
      statedCode ??
      this.#prefectureIndex.findNearest(position, MAXIMUM_BORDER_DISTANCE_METRES)?.prefectureCode;
    if (prefectureCode === undefined) return undefined;
    return this.#townIndex.findNearest(
      position,
      MAXIMUM_TOWN_DISTANCE_METRES,
      (town) => town.prefectureCode === prefectureCode,
    );
  }
}
