import { range } from "es-toolkit";

import type { ShrineQuery } from "@/model/search/shrine-query";
import type { Store } from "@/store/store";
import {
  createCatalogueStore,
  listAllPages,
  listShrineIds,
  searchSections,
  type ShrineFields,
} from "@/tests/support/catalogue-store";

function defineShrine(id: string, names: string, fields: Partial<ShrineFields> = {}) {
  const [name, nameReading, nameEn] = names.split("/");
  return { id, name, nameReading, nameEn, ...fields };
}

const KAMAKURA = {
  prefectureCode: 14,
  municipality: "鎌倉市",
  municipalityEn: "Kamakura",
  address: "神奈川県鎌倉市雪ノ下",
};

const SHRINES = [
  defineShrine("fushimi", "伏見稲荷大社/ふしみいなりたいしゃ/Fushimi Inari Taisha", {
    prominence: 99,
  }),
  defineShrine("kasama", "笠間稲荷神社/かさまいなりじんじゃ/Kasama Inari Jinja", {
    prominence: 70,
  }),
  defineShrine("yutoku", "祐徳稲荷神社/ゆうとくいなりじんじゃ/Yutoku Inari Jinja", {
    prominence: 75,
  }),
  defineShrine("takekoma", "竹駒稲荷/たけこまいなり/Takekoma Inari", { prominence: 60 }),
  defineShrine("branch", "伏見稲荷神社/ふしみいなりじんじゃ/Fushimi Inari Jinja"),
  defineShrine("toyo", "豊神社/とよじんじゃ/Toyo Jinja", { aliases: ["稲荷さん"] }),
  defineShrine("shiogama", "鹽竈神社/しおがまじんじゃ/Shiogama Jinja"),
  defineShrine("yasukuni", "靖國神社/やすくにじんじゃ/Yasukuni Jinja"),
  defineShrine("tsurugaoka", "鶴ヶ岡八幡宮/つるがおかはちまんぐう/Tsurugaoka Hachimangu", {
    ...KAMAKURA,
    prominence: 90,
  }),
  defineShrine("kamo", "賀茂御祖神社/かもみおやじんじゃ/Kamo Mioya Jinja", {
    aliases: ["下鴨神社", "Shimogamo Jinja"],
    prominence: 85,
  }),
  defineShrine("village", "下鴨神社/しもがもじんじゃ/Shimogamo Jinja", { prominence: 22 }),
  defineShrine("ochikamo", "落鴨大島神社/おちかもおおしまじんじゃ/Ochikamo Oshima Jinja"),
  defineShrine("island", "加茂神社/かもじんじゃ/Kamo Jinja", { municipalityEn: "Oshima" }),
  defineShrine("asama", "浅間神社/あさまじんじゃ/Asama Jinja", {
    alternativeReadings: ["せんげんじんじゃ"],
  }),
  defineShrine("usa", "宇佐神宮/うさじんぐう/Usa Jingu", { prominence: 75 }),
  defineShrine("asakusa", "浅草神社/あさくさじんじゃ/Asakusa Jinja", {
    prominence: 85,
    address: "東京都台東区",
  }),
  defineShrine("percent", "100%_神社/ひゃくじんじゃ/Hyaku Jinja"),
  defineShrine("astral", "𡈽𠀋神社/つちじんじゃ/Tsuchi Jinja"),
  { id: "uji", municipality: "宇治市", municipalityEn: "Uji", address: "京都府宇治市木幡" },
  defineShrine("wakamiya", "若宮社/わかみやしゃ/Wakamiya Sha", { aliases: ["八幡神社"] }),
  ...range(60).map((index) => ({ id: `hachiman-${index}` })),
];

let store: Store;

beforeAll(async () => {
  store = await createCatalogueStore(SHRINES);
});

async function listSectionIds(text: string, fields: Partial<ShrineQuery> = {}) {
  const sections = await searchSections(store, { text, ...fields });
  return sections.map(({ kind, rows }) => [kind, ...rows.map((row) => row.shrine.id)]);
}

describe("name search", () => {
  it.each(["いなり", "イナリ", "ｲﾅﾘ", "稲荷", "inari"])(
    "lists the same shrines for %s",
    async (text) => {
      const expectedIds = ["branch", "fushimi", "kasama", "takekoma", "yutoku"];
      expect(await listShrineIds(store, { text })).toEqual(expectedIds);
    },
  );

  it.each([
    ["塩竃", "shiogama"],
    ["靖国", "yasukuni"],
    ["鶴ケ岡", "tsurugaoka"],
    ["𠀋神", "astral"],
    ["%", "percent"],
    ["_", "percent"],
  ])("finds by %s only %s", async (text, id) => {
    expect(await listShrineIds(store, { text })).toEqual([id]);
  });

  it("lists namesakes in one prefecture, each with its municipality", async () => {
    const shrines = (await listAllPages(store, { text: "八幡神社" })).flatMap(
      (page) => page.shrines,
    );
    expect(shrines).toHaveLength(61);
    expect(new Set(shrines.map((shrine) => shrine.municipality))).toEqual(
      new Set(["亀岡市", "宇治市"]),
    );
  });

  it.each([
    "zzzz",
    "存在しない神社",
    "no such shrine",
    "'",
    '"',
    "\\",
    "' or 1=1 --",
    "あ".repeat(5000),
  ])("returns no section for unmatched text %#", async (text) => {
    expect(await listSectionIds(text)).toEqual([]);
  });
});

describe("best-known matches", () => {
  it("leads with three of them and does not repeat them", async () => {
    expect(await listSectionIds("いなり")).toEqual([
      ["bestKnown", "fushimi", "yutoku", "kasama"],
      ["results", "branch", "takekoma"],
    ]);
  });

  it("ranks a match at the start of a name above a better-known one in the middle", async () => {
    expect(await listSectionIds("usa jin")).toEqual([["bestKnown", "usa", "asakusa"]]);
  });

  it("needs three letters to be at the start of a name", async () => {
    expect(await listSectionIds("usa")).toEqual([
      ["bestKnown", "usa"],
      ["results", "asakusa"],
    ]);
  });

  it("obeys the filters", async () => {
    expect(await listSectionIds("inari", { visitedFilter: "visited" })).toEqual([]);
  });
});

describe("suggestions", () => {
  it.each([
    ["下鴨神社", "下鴨神社"],
    ["shimogamo", "Shimogamo Jinja"],
    ["しもがも", "Shimogamo Jinja"],
  ])("puts a famous shrine above a lesser name match for %s", async (text, matchedAlias) => {
    expect(await searchSections(store, { text })).toMatchObject([
      { kind: "suggestions", rows: [{ shrine: { id: "kamo" }, matchedAlias }] },
      { kind: "bestKnown", rows: [{ shrine: { id: "village" } }] },
    ]);
  });

  it("puts an obscure alias match after a short list", async () => {
    expect((await listSectionIds("稲荷")).at(-1)).toEqual(["suggestions", "toyo"]);
  });

  it("puts an alias match between the best known and a long list", async () => {
    const sections = await listSectionIds("八幡");
    expect(sections.slice(0, 2)).toEqual([
      ["bestKnown", "tsurugaoka"],
      ["suggestions", "wakamiya"],
    ]);
  });

  it("puts an alias match after the first page of a long list that has no best known", async () => {
    const sections = await searchSections(store, { text: "八幡神社" });
    expect(sections.map(({ kind, rows }) => [kind, rows.length])).toEqual([
      ["results", 50],
      ["suggestions", 1],
      ["results", 11],
    ]);
  });

  it.each(["せんげん", "sengen"])("offers an alternative reading for %s", async (text) => {
    expect(await searchSections(store, { text })).toMatchObject([
      {
        kind: "suggestions",
        rows: [{ shrine: { id: "asama" }, matchedAlias: "せんげんじんじゃ" }],
      },
    ]);
  });

  it("offers the famous shrine when its type is mistaken", async () => {
    expect(await listSectionIds("伏見稲荷神社")).toEqual([
      ["suggestions", "fushimi"],
      ["results", "branch"],
    ]);
  });

  it.each([
    "hachiman kamakura",
    "Kamakura Hachiman Shrine",
    "hachiman shrine in kanagawa",
    "hachiman kama",
    "Tsurugaoka Temple, Kamakura, Japan",
    "八幡 鎌倉",
    "鎌倉の八幡宮",
    "かまくらはちまん",
    "八幡 kamakura",
    "hachimangu tsurugaoka",
    "鶴岡はちまん",
    "つるがおかはちまんく",
  ])("reinterprets %s, which matches nothing as a whole", async (text) => {
    expect(await listSectionIds(text)).toEqual([["suggestions", "tsurugaoka"]]);
  });

  it.each([
    ["東京都 浅草", [["suggestions", "asakusa"]]],
    ["京都 浅草", []],
  ])("tells Tokyo from Kyoto in %s", async (text, expectedSections) => {
    expect(await listSectionIds(text)).toEqual(expectedSections);
  });

  it("suggests by name and area when the words are only inside another name", async () => {
    expect(await listSectionIds("kamo oshima")).toEqual([
      ["results", "ochikamo"],
      ["suggestions", "island"],
    ]);
  });

  it("puts a famous shrine found by name and area above a name that holds the words", async () => {
    const hikawaStore = await createCatalogueStore([
      { id: "hikawa", nameEn: "Hikawa Jinja", municipalityEn: "Omiya", prominence: 90 },
      { id: "ochikawa", nameEn: "Ochikawa Omiya Jinja" },
    ]);
    expect(await searchSections(hikawaStore, { text: "hikawa omiya" })).toMatchObject([
      { kind: "suggestions", rows: [{ shrine: { id: "hikawa" } }] },
      { kind: "results", rows: [{ shrine: { id: "ochikawa" } }] },
    ]);
  });

  it.each([
    ["fushimi inary", "fushimi"],
    ["fushmi inary", "fushimi"],
    ["turugoka", "tsurugaoka"],
    ["shimogano", "kamo"],
  ])("offers the well-known shrine that %s misspells", async (text, expectedId) => {
    expect((await listSectionIds(text))[0].slice(0, 2)).toEqual(["suggestions", expectedId]);
  });

  it.each(["kasma", "kinkakuji", "shiogoma"])(
    "does not correct %s, which is short, far from every name or near an obscure one",
    async (text) => {
      expect(await listSectionIds(text)).toEqual([]);
    },
  );

  it("does not suggest by area alone", async () => {
    expect(await listSectionIds("kamakura kanagawa")).toEqual([]);
  });
});
