import fc from "fast-check";
import { toKatakana, toRomaji } from "wanakana";

import { STANDARD_KANJI } from "@/model/search/kanji-variants";
import { createLooseInterpretations } from "@/model/search/loose-search";
import { normalizeSearchText, romanizeKana } from "@/model/search/normalize-search-text";
import { createSearchPatterns } from "@/model/search/search-patterns";
import { matchesPatterns, TERM_START } from "@/model/search/search-terms";

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

/** Each syllable as kana, Hepburn and Kunrei. */
const SYLLABLES =
  `あ:a:a い:i:i う:u:u お:o:o か:ka:ka し:shi:si ち:chi:ti つ:tsu:tu ふ:fu:hu は:ha:ha
  じ:ji:zi ず:zu:zu しゃ:sha:sya ちょう:chō:tyou じゃ:ja:zya ぐう:gū:guu こう:koh-:kou な:na:na ま:ma:ma
  んま:mma:nma んぴ:mpi:npi んじ:nji:nnzi っち:tchi:tti や:ya:ya と:to:to`
    .split(/\s+/)
    .map((entry) => entry.split(":"));

const wordArbitrary = fc
  .array(fc.constantFrom(...SYLLABLES), { minLength: 2, maxLength: 6 })
  .map((syllables) => [0, 1, 2].map((column) => syllables.map((forms) => forms[column]).join("")));

function isFoundBy(name: string, text: string) {
  return matchesPatterns(name, createSearchPatterns(text));
}

describe("normalizeSearchText", () => {
  it.each([
    ["いなり", "イナリ"],
    ["じんぐう", "ｼﾞﾝｸﾞｳ"],
    ["じんぐう", "ジングー"],
    ["いずも", "いづも"],
    ["いすず", "いすゞ"],
    ["meijijingu", "ＭＥＩＪＩ　ＪＩＮＧＵ"],
    ["meijijingu", "Meiji-Jingū"],
    ["meijijingu", "meizi zingû"],
    ["tenmangu", "Temmanguu"],
    ["toshogu", "Tohshohgu"],
    ["omiwa", "Oomiwa"],
    ["tenichi", "Ten’ichi"],
    ["塩釜神社", "鹽竈神社"],
    ["高島崎", "髙嶋﨑"],
    ["葛城", "葛\u{e0100}城"],
    ["吉田神社", "𠮷田\ufa19\ufa4c"],
  ])("gives %s for %s", (expected, text) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it("keeps SQL wildcards and quotes", () => {
    expect(normalizeSearchText(`100% _ "'`)).toBe(`100%_"'`);
  });

  it("never maps a variant kanji to another variant", () => {
    expect([...STANDARD_KANJI.values()].filter((kanji) => STANDARD_KANJI.has(kanji))).toEqual([]);
  });

  it("gives hiragana and katakana the same form", () => {
    fc.assert(
      fc.property(wordArbitrary, ([kana]) => {
        expect(normalizeSearchText(toKatakana(kana))).toBe(normalizeSearchText(kana));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("accepts any text and never emits the term separator", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (text) => {
        expect(normalizeSearchText(text)).not.toContain(TERM_START);
        expect(createSearchPatterns(text)).not.toContain("");
        expect(createLooseInterpretations(text)).toBeInstanceOf(Array);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("romanizeKana", () => {
  it("gives the romaji of the whole text, which stored terms hold", () => {
    const kanaArbitrary = fc.constantFrom(..."あいうおかきしちにふじゃゅょぁぇっんや");
    fc.assert(
      fc.property(fc.string({ unit: kanaArbitrary }), (kana) => {
        expect(romanizeKana(kana)).toBe(normalizeSearchText(toRomaji(kana)));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("createSearchPatterns", () => {
  it("finds a reading at every keystroke of its kana, Hepburn, Kunrei and wāpuro spellings", () => {
    fc.assert(
      fc.property(wordArbitrary, ([kana, hepburn, kunrei]) => {
        // One letter alone is matched literally.
        const prefixes = [kana, hepburn, kunrei, toRomaji(kana)].flatMap((spelling) =>
          [...spelling].slice(1).map((_, index) => spelling.slice(0, index + 2)),
        );
        expect(prefixes.filter((prefix) => !isFoundBy(kana, prefix))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ["Meiji Jingu", "meiji shrine"],
    ["Meiji Jingu", "meiji s"],
    ["Meiji Jingu", "meiji shri"],
    ["Meiji Jingu", "Meijishrine"],
    ["Izumo Taisha", "Izumo Grand Shrine"],
    ["Kamo Ueno Jinja", "ueno"],
    ["Kamo Ueno Jinja", "kamoueno"],
    ["ふしみいなり", "ふしみいなｒ"],
    ["鶴岡八幡宮", "鶴ヶ岡"],
    ["鶴が岡神社", "鶴ケ岡"],
    ["一之宮神社", "一ノ宮"],
    ["一ノ宮神社", "一宮"],
    ["一之宮神社", "之宮"],
    ["佐佐木神社", "佐々木"],
    ["代々木八幡宮", "代代木"],
    ["白山比咩神社", "白山比め神社"],
  ])("finds %s by %s", (name, text) => {
    expect(isFoundBy(name, text)).toBe(true);
  });

  it.each([
    ["白山神社", "山の神"],
    ["かも", "がも"],
    ["おみわ", "おおみわ"],
    ["しや", "しゃ"],
    ["Nezu Jinja", "m"],
    ["Nezu Jinja", "-"],
  ])("does not find %s by %s", (name, text) => {
    expect(isFoundBy(name, text)).toBe(false);
  });
});
