import { toHiragana, toRomaji } from "wanakana";
import { alignReading, splitCharacters, type ReadingUnit } from "./align-reading.js";
import { isKanaText } from "./character-readings.js";
import type { Tokenize } from "./tokenizer.js";

/** Words of shrine names that are written apart, in standard character forms, longest first. */
const SEPARATE_WORD = new RegExp(
  `(${[
    "[水荒竜雷天]神宮|皇?大神宮|皇大(?=神社)|(?<=..)大神社|神社|神宮|大社|大?明神[宮社]?|大?権現[宮社堂]?|(?<=..)大神",
    "お?(?:八幡|天満|東照|水天|稲荷|神明|天神|熊野|諏訪|白山|春日|八坂|住吉|浅間|愛宕|秋葉|日吉|日枝|山王)(?:[宮社堂]|(?![山部木]))",
    "金[刀毘比]+羅[宮社]?|琴平[宮社]?|(?:厳島|氷川|香取|鹿島|八雲|天祖|恵比[寿須])[宮社]?|[第大]六天[宮社王]?|護国社?|伏見|出世|胡子",
    "・|正一位|弁[財才]天[宮社堂女]?|弁天[宮社堂]?|奥[のノ之]?院|(?<=..)分[祠祀院社]|教会|(?<=[宮社])[奥里本上中下前摂末別][宮社]",
  ].join("|")})`,
  "u",
);
const MAXIMUM_UNSPLIT_LENGTH = 3;
const LONG_VOWEL =
  /(?<=[おこごそぞとどのほぼぽもよょろ])[うお]|(?<=[うくぐすずつづぬふぶぷむゆゅる])う|ー/g;

/** Splits at dictionary words; a lone character, such as 町 or 東, joins its neighbour. */
function splitLongText(text: string, tokenize: Tokenize): string[] {
  if (text.length <= MAXIMUM_UNSPLIT_LENGTH || isKanaText(text)) return [text];
  const words: string[] = [];
  for (const { name } of tokenize(text)) {
    const isJoined = words.length > 0 && (name.length === 1 || words.at(-1)?.length === 1);
    words.push(isJoined ? `${words.pop()}${name}` : name);
  }
  return words;
}

/** A vowel is long only within one character: 大野 おおの is "Ono", but 井上 いのうえ is "Inoue". */
function romanizeUnits(units: ReadingUnit[]): string {
  const kana = units
    .map(({ character, reading }) => {
      if (isKanaText(character)) return reading;
      return ` ${reading || character} `;
    })
    .join("")
    .replace(LONG_VOWEL, "");
  return toRomaji(kana.replaceAll(" ", "")).replace(/[^A-Za-z]/g, "");
}

/** Returns a key that is equal for readings that Hepburn without macrons spells alike. */
export function getPronunciationKey(reading: string): string {
  return reading.replace(LONG_VOWEL, "").replaceAll("づ", "ず").replaceAll("ぢ", "じ");
}

export function capitalizeWords(text: string): string {
  return text.toLowerCase().replace(/(?<![^ ])[a-z]/g, (letter) => letter.toUpperCase());
}

/** Returns spaced Hepburn without macrons: 北野天満宮 and its reading give "Kitano Tenmangu". */
export function romanizeName(name: string, reading: string, tokenize: Tokenize): string {
  const units = alignReading(name, reading);
  if (!units) return capitalizeWords(toRomaji(reading));
  const words = splitCharacters(name)
    .join("")
    .split(SEPARATE_WORD)
    .flatMap((text, index) => (index % 2 === 0 ? splitLongText(text, tokenize) : text))
    .map((word) => romanizeUnits(units.splice(0, [...word].length)))
    .filter((word) => word !== "");
  return capitalizeWords(
    words
      .join(" ")
      // 水神社 read すいじんしゃ is the shrine (社) of 水神, and has no word 神社.
      .replace(/ (?=((jin|shin|[kg]ami)?(sha|yashiro)|gu)\b)/g, "")
      // 晴明神社 read せいめいじんじゃ has no word 明神 (みょうじん).
      .replace(/ (mei|ak[ei])(?=jinja)/g, "$1 "),
  );
}

/** The town list shortens every "oo" and "uu", also across two characters: 豊岡 is "Toyoka". */
export function restoreVowels(words: string[], name: string, reading: string): string[] {
  const romaji = romanizeUnits(alignReading(name, reading) ?? []);
  return words.map((word) => {
    // An initial "o" and "yu" are long vowels even so: 青梅 is "Ome", and 日向 is "Hyuga".
    const pattern = word
      .toLowerCase()
      .replace(/[^a-z]/g, "")
      .replace(/(?<!^)o|(?<!y)u/g, "$&[ou]?");
    return new RegExp(pattern).exec(romaji)?.[0] ?? word;
  });
}

function removeDiacritics(text: string): string {
  return text.normalize("NFD").replace(/\p{Mark}/gu, "");
}

/** Returns a key that is equal for spellings of one name: "Ōmori-jinja Shrine", "Oomori Jinja". */
export function getLatinKey(latinName: string): string {
  return removeDiacritics(latinName)
    .toLowerCase()
    .replace(/[^a-z]|shrine|jinjy?a/g, "")
    .replace(/m(?=[bmp])/g, "n")
    .replace(/o[ou]+/g, "o")
    .replace(/u+/g, "u");
}

/**
 * "Uka shrine" gives "Uka Jinja" and うかじんじゃ; the reading lacks any long vowel that the name
 * does not spell. Returns undefined for a translation, such as "Old Fox Shrine".
 */
export function convertLatinName(
  latinName: string,
): { nameEn: string; nameReading: string } | undefined {
  const romaji = removeDiacritics(latinName)
    .toLowerCase()
    .replaceAll("-", " ")
    .replace(/(?<=jinja|gu|taisha) shrine$/, "")
    .replace(/ ?(shrine|jinjy?a)$/, " jinja");
  const spelling = romaji.replace(/m(?=[bmp])/g, "n");
  const nameReading = toHiragana(spelling).replaceAll(" ", "");
  return /^[a-z' ]+$/.test(romaji) && isKanaText(nameReading) && !/[lqvx]|ck/.test(romaji)
    ? { nameEn: capitalizeWords(romaji), nameReading }
    : undefined;
}
