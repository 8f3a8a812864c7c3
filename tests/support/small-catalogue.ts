import { range } from "es-toolkit";

import { createCatalogue, createCatalogueShrine } from "@/bench/catalogue-factory";

const HACHIMAN = {
  name: "八幡神社",
  nameReading: "はちまんじんじゃ",
  nameEn: "Hachiman Jinja",
  isReadingDerived: true,
  isAddressApproximate: true,
  traditionId: "hachiman",
  prefectureCode: 26,
};

/** Five shrines in Kyoto and one in Tokyo, for tests that assert whole lists. */
export const SMALL_CATALOGUE = createCatalogue({
  shrines: [
    {
      id: "fushimi",
      name: "伏見稲荷大社",
      nameReading: "ふしみいなりたいしゃ",
      nameEn: "Fushimi Inari Taisha",
      prefectureCode: 26,
      municipality: "京都市伏見区",
      municipalityEn: "Fushimi",
      address: "京都府京都市伏見区深草薮之内町68",
      lat: 34.9671,
      lng: 135.7727,
      deities: ["宇迦之御魂神"],
      description: "Head shrine of Inari worship.",
      phone: "075-641-7331",
      website: "https://inari.example/",
      prominence: 100,
    },
    {
      id: "yasaka",
      name: "八坂神社",
      nameReading: "やさかじんじゃ",
      nameEn: "Yasaka Jinja",
      prefectureCode: 26,
      lat: 35.0036,
      lng: 135.7785,
    },
    {
      id: "shimogamo",
      name: "賀茂御祖神社",
      nameReading: "かもみおやじんじゃ",
      nameEn: "Kamo Mioya Jinja",
      aliases: ["下鴨神社", "Kamomioya Jinja", "Tadasu no Mori", "Shimogamo Jinja"],
      prefectureCode: 26,
      lat: 35.039,
      lng: 135.773,
      prominence: 90,
    },
    {
      ...HACHIMAN,
      id: "kameoka",
      municipality: "亀岡市",
      municipalityEn: "Kameoka",
      address: "京都府亀岡市篠町篠",
      addressEn: "Shinocho Shino, Kameoka",
      lat: 35.0,
      lng: 135.6,
    },
    { ...HACHIMAN, id: "maizuru", municipalityEn: "Maizuru", lat: 35.45, lng: 135.33 },
    {
      id: "anamori",
      name: "穴守稲荷神社",
      nameReading: "あなもりいなりじんじゃ",
      nameEn: "Anamori Inari Jinja",
      prefectureCode: 13,
      lat: 35.5504,
      lng: 139.7497,
    },
  ].map((shrine) => createCatalogueShrine(shrine)),
  deities: [
    {
      nameJa: "宇迦之御魂神",
      nameEn: "Ukanomitama",
      descriptionEn: "Deity of rice and prosperity.",
      descriptionJa: "穀物の神。",
    },
  ],
  traditions: [
    {
      id: "hachiman",
      nameEn: "Hachiman",
      nameJa: "八幡",
      descriptionEn: "Shrines of this name usually honour Hachiman.",
      descriptionJa: "この名の神社は多くが八幡神をまつります。",
    },
  ],
  collections: [
    {
      id: "kyoto-three",
      nameEn: "Three of Kyoto",
      nameJa: "京都三社",
      descriptionEn: "Three shrines in the city.",
      descriptionJa: "市内の三社。",
      shrineIds: ["fushimi", "shimogamo", "yasaka"],
    },
    {
      id: "hachiman-pair",
      nameEn: "Hachiman Pair",
      nameJa: "八幡二社",
      descriptionEn: "Two shrines of Hachiman.",
      descriptionJa: "八幡の二社。",
      shrineIds: ["maizuru", "kameoka"],
    },
  ],
});

export const FIFTY_IN_KYOTO = createCatalogue({
  shrines: range(50).map((index) =>
    createCatalogueShrine({ id: `kyoto-${index}`, prefectureCode: 26 }),
  ),
});
