import { toHiragana } from "wanakana";
import { alignReading } from "./align-reading.js";

/** The first match applies. Sources often add a じんじゃ that the name lacks: 天王社, てんのうじんじゃ. */
const DESIGNATION_READINGS: [name: RegExp, reading: RegExp][] = [
  [/天神社$/, /((?<!じん)じんじゃ|しゃ|やしろ)$/],
  [/神社$/, /(じんじゃ|しゃ|やしろ)$/],
  [/社$/, /((?<!じん)じゃ|しゃ|やしろ)$/],
  [/宮$/, /(ぐう|くう|みや)$/],
];

/** Keeps the long vowel mark and Latin letters, which wanakana would convert. */
export function katakanaToHiragana(text: string): string {
  return toHiragana(text, { passRomaji: true, convertLongVowelMark: false });
}

/** One kanji can be silent (和泉, いずみ); more mean that the reading is of a shorter name. */
function coversName(name: string, reading: string): boolean {
  const silentUnits = alignReading(name, reading)?.filter(
    (unit) => unit.reading === "" && /\p{Script=Han}/u.test(unit.character),
  );
  return silentUnits !== undefined && silentUnits.length <= 1;
}

/**
 * Returns `text` as hiragana if it reads the whole of `name`. Sources also hold fragments in
 * historical kana ("フタアラ-"), nicknames and the readings of deities.
 */
export function parseKnownReading(name: string, text: string): string | undefined {
  const reading = katakanaToHiragana(text.normalize("NFKC").replace(/[\s・]/g, ""));
  const expectedEnding = DESIGNATION_READINGS.find(([ending]) => ending.test(name))?.[1];
  const isValid =
    /^[ぁ-ゖー]+$/.test(reading) &&
    (expectedEnding?.test(reading) ?? true) &&
    coversName(name, reading);
  return isValid ? reading : undefined;
}
