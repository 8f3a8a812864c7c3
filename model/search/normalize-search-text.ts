import { memoize } from "es-toolkit";
import { toRomaji } from "wanakana";

import { STANDARD_KANJI } from "@/model/search/kanji-variants";

const KATAKANA_OFFSET = "ア".charCodeAt(0) - "あ".charCodeAt(0);

/** Latin accents and macrons, variation selectors, and invisible format characters. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\ufe00-\ufe0f\u{e0100}-\u{e01ef}\p{Cf}\p{Cs}]/gu;
const WORD_SEPARATORS = /[\s\p{Cc}\p{Pd}−・、。,.()]+/u;

const MODERN_KANA: Record<string, string> = { ぢ: "じ", づ: "ず", ゐ: "い", ゑ: "え", を: "お" };
const LONG_VOWEL_KANA: Record<string, string> = { a: "あ", i: "い", u: "う", e: "い", o: "う" };

/** "sh" and "ch" map to themselves so that their "h" is never read as the start of "hu". */
const HEPBURN_SPELLINGS: Record<string, string> = {
  sh: "sh",
  ch: "ch",
  si: "shi",
  sy: "sh",
  ti: "chi",
  ty: "ch",
  cy: "ch",
  tu: "tsu",
  hu: "fu",
  zi: "ji",
  di: "ji",
  zy: "j",
  jy: "j",
  dy: "j",
  du: "zu",
  dz: "z",
};
const SPELLING_PATTERN = new RegExp(Object.keys(HEPBURN_SPELLINGS).join("|"), "g");

/** A kana with the small kana around it, whose romaji does not depend on its neighbours. */
const SYLLABLE = /っ*.[ぁぃぅぇぉゃゅょ]*/g;

/** WanaKana is slow per call, and there are few syllables. */
const romanizeSyllable = memoize((syllable: string) => toRomaji(syllable));

export function isHiragana(text: string): boolean {
  return /^[ぁ-ゖ]+$/.test(text);
}

/** Folds width, case, accents and katakana, and keeps the spelling. */
export function foldCharacters(text: string): string {
  return text
    .normalize("NFKD")
    .replace(IGNORED_CHARACTERS, "")
    .replace(/ ([\u3099\u309a])/g, "$1")
    .normalize("NFC")
    .toLowerCase()
    .replace(/[ァ-ヶヽヾ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
}

/** Splits `text` at spaces, hyphens and similar marks, after folding its characters. */
export function splitWords(text: string): string[] {
  return foldCharacters(text)
    .replace(/([a-z])['’ʼ](?=[a-z])/g, "$1")
    .replace(/([a-z])ー/g, "$1 ")
    .replace(/oh\b/g, "o")
    .split(WORD_SEPARATORS)
    .filter((word) => word !== "");
}

/** Reduces Hepburn, Kunrei and wāpuro spellings to Hepburn with short vowels. */
export function foldRomaji(text: string): string {
  return text
    .replace(/cc/g, "tc")
    .replace(SPELLING_PATTERN, (spelling) => HEPBURN_SPELLINGS[spelling] ?? spelling)
    .replace(/m(?=[bmp])/g, "n")
    .replace(/o[ou]*(h(?=[b-df-hj-np-tv-z]))?/g, "o")
    .replace(/([aiuen])\1+/g, "$1");
}

function foldJapanese(text: string): string {
  return text
    .replace(/\p{Script=Han}/gu, (kanji) => STANDARD_KANJI.get(kanji) ?? kanji)
    .replace(/([ぁ-ゖ])([ゝゞ])/g, (_, kana: string, mark: string) =>
      mark === "ゝ" ? kana + kana : `${kana}${kana}\u3099`.normalize("NFC"),
    )
    .replace(/[ぢづゐゑを]/g, (kana) => MODERN_KANA[kana] ?? kana)
    .replace(
      /([ぁ-ゖ])ー+/g,
      (_, kana: string) => kana + (LONG_VOWEL_KANA[romanizeSyllable(kana).slice(-1)] ?? ""),
    );
}

/** Gives the ways to type one text the same form. `%`, `_` and quotes stay as they are. */
export function normalizeSearchText(text: string): string {
  return foldRomaji(foldJapanese(splitWords(text).join("")));
}

/**
 * Spells out 々 and unifies the particles that follow a kanji: ヶ, ケ and ヵ become が, and 之 and 乃
 * become の. `text` is normalized.
 */
export function unifyParticles(text: string): string {
  return text
    .replace(/(\p{Script=Han})々/gu, "$1$1")
    .replace(/(\p{Script=Han})(?:[ゖゕ]|け(?![ぁ-ゖ]))/gu, "$1が")
    .replace(/(\p{Script=Han})[之乃]/gu, "$1の");
}

/** Removes the unified particles between two kanji, which a name may leave unwritten. */
export function removeParticles(text: string): string {
  return text.replace(/(\p{Script=Han})[がの](?=\p{Script=Han})/gu, "$1");
}

/** Returns the normalized romaji of normalized hiragana. */
export function romanizeKana(text: string): string {
  return foldRomaji(text.replace(SYLLABLE, romanizeSyllable));
}
