import kanji from "kanji";
import { toHiragana } from "wanakana";

/** Hiragana readings of one character, each with a cost: 0 for a dictionary form, 1 for a variant. */
type ReadingCosts = Map<string, number>;

const KANJI_NUMERALS = "〇一二三四五六七八九";
const I_ROW_BY_U_ROW: Record<string, string> = {
  う: "い",
  く: "き",
  ぐ: "ぎ",
  す: "し",
  つ: "ち",
  ぶ: "び",
  む: "み",
  る: "り",
};
const SPECIAL_READINGS: Record<string, string[]> = {
  ヶ: ["が", "か", "け"],
  ツ: ["つ", "っ"],
  ー: ["ー"],
};

const cachedCosts = new Map<string, ReadingCosts>();

/** Unlike wanakana's `isKana`, false for the middle dot. */
export function isKanaText(text: string): boolean {
  return /^[ぁ-ゖァ-ヶー]+$/.test(text);
}

/** Names omit the kana after the dot and use the noun form: "こも.る" is こも or こもり. */
function expandInflection(dictionaryForm: string): string[] {
  const [stem = "", ending = ""] = dictionaryForm.replaceAll("-", "").split(".");
  const nounEnding = ending.replace(/.$/, (kana) => I_ROW_BY_U_ROW[kana] ?? kana);
  return [stem, stem + ending.slice(0, -1), stem + nounEnding];
}

/** Sequential voicing, gemination and the unwritten particle の. */
function listSoundChanges(reading: string): string[] {
  const voicedForms = ["\u3099", "\u309a"]
    .map((mark) => (reading.charAt(0) + mark + reading.slice(1)).normalize("NFC"))
    .filter((form) => form.length === reading.length);
  return [...voicedForms, reading.replace(/(?<=.)[きくちつ]$/, "っ"), `${reading}の`];
}

function createReadingCosts(character: string): ReadingCosts {
  if (isKanaText(character)) {
    const readings = SPECIAL_READINGS[character] ?? [toHiragana(character)];
    return new Map(readings.map((reading) => [reading, 0]));
  }
  // Despite its declared type, `readings` returns null for a character that KANJIDIC lacks.
  const entry = kanji.readings(character.replace(/\d/, (digit) => KANJI_NUMERALS.charAt(+digit)));
  const readings = [entry?.on, entry?.kun, entry?.nanori]
    .flatMap((forms) => forms ?? [])
    .flatMap(expandInflection)
    .map((reading) => toHiragana(reading));
  if (readings.length === 0) return new Map([["", 0]]);

  const costs: ReadingCosts = new Map(readings.map((reading) => [reading, 0]));
  for (const variant of readings.flatMap(listSoundChanges)) {
    if (!costs.has(variant)) costs.set(variant, 1);
  }
  return costs;
}

/** Punctuation, Latin letters and unknown kanji have the empty reading. */
export function getReadingCosts(character: string): ReadingCosts {
  const costs = cachedCosts.get(character) ?? createReadingCosts(character);
  cachedCosts.set(character, costs);
  return costs;
}
