import type { Town } from "../sources/parse-towns.js";

const NO_TOWN_NAME = { name: "", kana: "", romaji: "" };

/** Land without a point in the town list, which would otherwise join a neighbouring municipality. */
export const MISSING_TOWNS: Town[] = [
  {
    ...NO_TOWN_NAME,
    prefectureCode: 13,
    municipality: "利島村",
    municipalityKana: "トシマムラ",
    municipalityRomaji: "TOSHIMA MURA",
    lat: 34.529,
    lng: 139.282,
  },
  {
    prefectureCode: 40,
    municipality: "宗像市",
    municipalityKana: "ムナカタシ",
    municipalityRomaji: "MUNAKATA SHI",
    name: "大島沖ノ島",
    kana: "オオシマオキノシマ",
    romaji: "OSHIMA OKINOSHIMA",
    lat: 34.244,
    lng: 130.105,
  },
  {
    ...NO_TOWN_NAME,
    prefectureCode: 43,
    municipality: "球磨郡湯前町",
    municipalityKana: "クマグンユノマエマチ",
    municipalityRomaji: "KUMA GUN YUNOMAE MACHI",
    lat: 32.276,
    lng: 130.981,
  },
];
