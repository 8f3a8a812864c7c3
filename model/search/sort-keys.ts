import { toRomaji } from "wanakana";

import type { Language } from "@/model/language";
import { foldCharacters } from "@/model/search/normalize-search-text";

type SortableShrine = { name: string; nameReading: string; nameEn: string; prefectureCode: number };

/** Sorts before every letter and the space, so that a name precedes the names that extend it. */
const FIELD_SEPARATOR = "\t";

/** Dictionaries order kana as if they had no voicing marks and were all full size. */
function convertToBaseKana(reading: string): string {
  return foldCharacters(reading)
    .normalize("NFD")
    .replace(/[\u3099\u309a\sー]/g, "")
    .replace(/[ぁぃぅぇぉっゃゅょゎ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + 1));
}

/**
 * Returns text whose binary order is kana order in Japanese and A to Z in English. Namesakes
 * follow in prefecture order, north to south.
 */
export function createSortKey(shrine: SortableShrine, language: Language): string {
  const reading = shrine.nameReading || shrine.name;
  const fields =
    language === "ja"
      ? [convertToBaseKana(reading), shrine.name]
      : [foldCharacters(shrine.nameEn || toRomaji(reading))];
  return [...fields, String(shrine.prefectureCode).padStart(2, "0")].join(FIELD_SEPARATOR);
}
