import { describe, expect, it } from "vitest";
import { evaluateReadings } from "../../src/catalogue/import/evaluate-readings.js";
import { searchReadings } from "../../src/catalogue/readings/beam-search.js";
import { parseKnownReading } from "../../src/catalogue/readings/known-reading.js";
import { romanizeName } from "../../src/catalogue/readings/romanize-name.js";
import { loadTokenizer } from "../../src/catalogue/readings/tokenizer.js";
import {
  buildFromRecords,
  createRecord,
  createTown,
  getPosition,
  tokenizeAsOneWord,
} from "./record-fixtures.js";

describe("known readings", () => {
  it.each(["あおぞら じんじゃ", "アオゾラジンジャ", "ｱｵｿﾞﾗｼﾞﾝｼﾞｬ"])("normalizes %s", (text) => {
    expect(parseKnownReading("青空神社", text)).toBe("あおぞらじんじゃ");
  });

  it.each(["アヲソラ-", "あおぞら", "aozora jinja", "青空じんじゃ", ""])("rejects '%s'", (text) => {
    expect(parseKnownReading("青空神社", text)).toBeUndefined();
  });

  it("rejects the reading of a shorter name", () => {
    expect(parseKnownReading("山川青空香取神社", "かとりじんじゃ")).toBeUndefined();
  });

  it.each([
    ["天王社", "てんのうじんじゃ"],
    ["青空天神社", "あおぞらてんじんじんじゃ"],
  ])("rejects a designation that %s lacks", (name, text) => {
    expect(parseKnownReading(name, text)).toBeUndefined();
  });

  it("is not marked as derived", () => {
    const record = createRecord("osm-n1", "青空神社", 0, { readings: ["せいくうじんじゃ"] });
    const [shrine] = buildFromRecords([record]).shrines;
    expect(shrine.nameReading).toBe("せいくうじんじゃ");
    expect(shrine.isReadingDerived).toBeUndefined();
  });
});

describe("derived readings", () => {
  it("reuses the known reading of a word in a longer name", () => {
    const { shrines } = buildFromRecords([
      createRecord("osm-n1", "八幡神社", 0, { readings: ["はちまんじんじゃ"] }),
      createRecord("osm-n2", "山川八幡神社", 1000),
    ]);
    expect(shrines[1]).toMatchObject({
      nameReading: "やまかわはちまんじんじゃ",
      nameEn: "Yamakawa Hachiman Jinja",
      isReadingDerived: true,
    });
  });

  it("reads a deity's name that no dictionary reading gives", () => {
    const [shrine] = buildFromRecords([createRecord("osm-n1", "海津見神社")]).shrines;
    expect(shrine.nameReading).toBe("わたつみじんじゃ");
  });

  const towns = [
    createTown({ name: "神戸町", kana: "カンベチョウ" }),
    createTown({ name: "大字神戸", kana: "ゴウド", ...getPosition(20_000) }),
  ];

  it("follows the reading of a nearby town", () => {
    const records = [
      createRecord("osm-n1", "神戸神社"),
      createRecord("osm-n2", "神戸神社", 20_000),
    ];
    const readings = buildFromRecords(records, { towns }).shrines.map(
      (shrine) => shrine.nameReading,
    );
    expect(readings).toEqual(["かんべじんじゃ", "ごうどじんじゃ"]);
  });

  it("offers an alternative when two readings are as likely", () => {
    const [shrine] = buildFromRecords([createRecord("osm-n1", "神戸神社", 10_000)], {
      towns,
    }).shrines;
    expect([shrine.nameReading, ...shrine.alternativeReadings]).toEqual(
      expect.arrayContaining(["かんべじんじゃ", "ごうどじんじゃ"]),
    );
  });

  it("lets the next character decide an unlikely reading of 神", () => {
    const scoreTokens = ([, lastToken], character) =>
      ({
        神: [
          { token: "神じん", kana: "じん", score: 0 },
          { token: "神しん", kana: "しん", score: -10 },
        ],
        明: [{ token: "明めい", kana: "めい", score: lastToken === "神しん" ? 0 : -15 }],
      })[character] ?? [{ token: character, kana: "", score: 0 }];
    expect(searchReadings("神明", scoreTokens)).toEqual(["しんめい"]);
  });

  it("follows a romanized name and restores its long vowel", () => {
    const record = createRecord("osm-n1", "神戸神社", 0, { otherLabels: ["Godo Shrine"] });
    const [shrine] = buildFromRecords([record], { towns }).shrines;
    expect(shrine).toMatchObject({ nameReading: "ごうどじんじゃ", aliases: undefined });
  });

  it("reads a shrine that is named only in Latin script", () => {
    const [shrine] = buildFromRecords([createRecord("osm-n1", "Kompira-jinja shrine")]).shrines;
    expect(shrine).toMatchObject({ nameReading: "こんぴらじんじゃ", nameEn: "Kompira Jinja" });
  });
});

describe("romanizeName", () => {
  it.each([
    ["八幡神社", "はちまんじんじゃ", "Hachiman Jinja"],
    ["北野天満宮", "きたのてんまんぐう", "Kitano Tenmangu"],
    ["大野稲荷大明神", "おおのいなりだいみょうじん", "Ono Inari Daimyojin"],
    ["井上神社", "いのうえじんじゃ", "Inoue Jinja"],
    ["若宮神社", "わかみやじんじゃ", "Wakamiya Jinja"],
    ["第六天神社", "だいろくてんじんじゃ", "Dairokuten Jinja"],
    ["橋本太神宮", "はしもとだいじんぐう", "Hashimoto Daijingu"],
    ["氷川社", "ひかわしゃ", "Hikawasha"],
    ["水神社", "すいじんしゃ", "Suijinsha"],
    ["晴明神社", "せいめいじんじゃ", "Seimei Jinja"],
    ["青空明神社", "あおぞらみょうじんじゃ", "Aozora Myojinja"],
    ["糺神社", "ただすじんじゃ", "Tadasu Jinja"],
    ["青空稲荷堂", "あおぞらいなりどう", "Aozora Inarido"],
    ["諏訪部神社", "すわべじんじゃ", "Suwabe Jinja"],
    ["しょうぶ神社", "しょうぶじんじゃ", "Shobu Jinja"],
    ["八甲田神社奥宮", "はっこうだじんじゃおくみや", "Hakkoda Jinja Okumiya"],
    ["熊野神社・稲荷神社", "くまのじんじゃいなりじんじゃ", "Kumano Jinja Inari Jinja"],
  ])("spells %s (%s) as %s", (name, reading, expectedName) => {
    expect(romanizeName(name, reading, tokenizeAsOneWord)).toBe(expectedName);
  });

  it("spaces a long name at dictionary words", async () => {
    const tokenize = await loadTokenizer();
    expect(romanizeName("東京中央神社", "とうきょうちゅうおうじんじゃ", tokenize)).toBe(
      "Tokyo Chuo Jinja",
    );
  });
});

describe("evaluateReadings", () => {
  it("learns nothing from any record of a held-out shrine", () => {
    const fields = { readings: ["ぬへぬへじんじゃ"], otherLabels: ["Nuhenuhe Shrine"] };
    const records = ["osm-n1", "osm-w1"].map((id) => createRecord(id, "青空神社", 0, fields));
    const folds = [...evaluateReadings({ records, towns: [createTown()] }, tokenizeAsOneWord)];
    expect(folds.flat()).toEqual([{ isExact: false, isIndexed: false, isBaselineExact: false }]);
  });
});
