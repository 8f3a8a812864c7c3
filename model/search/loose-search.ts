import type { CatalogueShrine, Prefecture } from "@/model/catalogue";
import {
  isHiragana,
  normalizeSearchText,
  romanizeKana,
  splitWords,
  unifyParticles,
} from "@/model/search/normalize-search-text";
import {
  createSearchPatterns,
  MAX_SEARCH_LENGTH,
  removeShrineType,
} from "@/model/search/search-patterns";
import { createSearchTerms, joinSearchTerms, TERM_START } from "@/model/search/search-terms";

/** A part of the text, which a shrine has to match by name or by area. */
export type SearchToken = { namePatterns: string[]; areaPatterns: string[] };

const MAX_WORD_COUNT = 6;
const MAX_SPLIT_LENGTH = 20;

const FILLER_WORD =
  /^(shr(i(n(es?)?)?)?|grand|shinto|temple|japan|the|in|at|of|near|city|town|ward|prefecture|shi|ku|ken|fu)$/;
const FULL_SIZE_KANA = "あいうえおつやゆよ";
const SMALL_KANA = "ぁぃぅぇぉっゃゅょ";

/** Shortens 東京都, which would otherwise be found by 京都. */
function shortenTokyo(text: string): string {
  return text.replace("東京都", "東京");
}

/** Returns a shrine's prefecture, municipality and address as terms, in both scripts. */
export function createAreaTerms(
  shrine: CatalogueShrine,
  prefecture: Prefecture | undefined,
): string {
  const names = [prefecture?.nameEn, shrine.municipalityEn, shrine.addressEn].flatMap(
    (name) => name?.split(/[\s,]+/) ?? [],
  );
  const address = unifyParticles(normalizeSearchText(shortenTokyo(shrine.address)));
  return joinSearchTerms([address, ...[shrine.municipality, ...names].flatMap(createSearchTerms)]);
}

function createToken(word: string): SearchToken {
  const namePatterns = createSearchPatterns(word);
  const romaji = isHiragana(word) ? romanizeKana(word) : word;
  // A Latin area name matches from its start; a Japanese one anywhere in the address.
  const areaPatterns = /^[a-z]/.test(romaji)
    ? createSearchPatterns(romaji).map((pattern) => TERM_START + pattern)
    : namePatterns;
  return { namePatterns, areaPatterns: isHiragana(word) ? [...areaPatterns, word] : areaPatterns };
}

/** A shorter word occurs in too many names and addresses to mean anything. */
function isLongEnough(word: string): boolean {
  return word.length >= (/\p{Script=Han}/u.test(word) ? 2 : 3);
}

/** Returns each way to read Japanese text as two words, such as 鎌倉八幡 or 鎌倉の八幡. */
function splitInTwo(text: string): string[][] {
  const characters = [...text];
  if (characters.length > MAX_SPLIT_LENGTH || /^[ -~]+$/.test(text)) return [];
  return characters
    .map((_, index) => [
      characters
        .slice(0, index)
        .join("")
        .replace(/(?<=\p{Script=Han})の$/u, ""),
      characters.slice(index).join(""),
    ])
    .filter((words) => words.every(isLongEnough));
}

/** On a phone keypad a kana is typed first, and made voiced or small with a second tap. */
function completeLastKana(text: string): string[] {
  if (!isHiragana(text) || !isLongEnough(text)) return [];
  const lastKana = text.slice(-1);
  const smallKana = SMALL_KANA.charAt(FULL_SIZE_KANA.indexOf(lastKana));
  return [`${lastKana}\u3099`.normalize("NFC"), `${lastKana}\u309a`.normalize("NFC"), smallKana]
    .filter((kana) => kana.length === 1)
    .map((kana) => text.slice(0, -1) + kana);
}

/**
 * Returns the interpretations to try when `text` as a whole matches no name or alias: a name with
 * an area, reordered words, the wrong shrine type, or an unfinished kana.
 */
export function createLooseInterpretations(text: string): SearchToken[][] {
  if (text.trim().length > MAX_SEARCH_LENGTH) return [];
  const typedWords = splitWords(shortenTokyo(text))
    .filter((word) => !FILLER_WORD.test(word))
    .map(normalizeSearchText);
  const words = typedWords.map(removeShrineType).filter((word) => word !== "");
  const [firstWord] = words;
  if (firstWord === undefined || words.length > MAX_WORD_COUNT) return [];
  if (!isLongEnough(firstWord)) return [];
  if (words.length > 1) return [words.map(createToken)];

  const spellings = [firstWord, ...completeLastKana(firstWord)].map((word) => [word]);
  return [...spellings, ...splitInTwo(firstWord)].map((parts) => parts.map(createToken));
}
