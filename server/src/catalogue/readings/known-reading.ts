import { toHiragana } from "wanakana";
import { alignReading } from "./align-reading.js";

const DESIGNATION_READINGS: [name: RegExp, reading: RegExp][] = [
  [/神社$/, /(じんじゃ|しゃ|やしろ)$/],
  [/社$/, /(じゃ|しゃ|やしろ)$/],
  [/宮$/, /(ぐう|くう|みや)$/],
];

/** Keeps the long vowel mark and Latin letters, which wanakana would convert. */
export function katakanaToHiragana(text: string): string {
  return toHiragana(text, { passRomaji: true, convertLongVowelMark: false });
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
    alignReading(name, reading) !== undefined;
  return isValid ? reading : undefined;
}
