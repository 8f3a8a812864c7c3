import { memoize } from "es-toolkit";
import QuickLRU from "quick-lru";

import {
  foldRomaji,
  isHiragana,
  normalizeSearchText,
  removeParticles,
  romanizeKana,
  splitWords,
  unifyParticles,
} from "@/model/search/normalize-search-text";

/** Precedes every stored term. Normalized text never holds it, so no match spans two terms. */
export const TERM_START = "\n";

const MAX_CACHED_TEXT_COUNT = 5000;

function deriveSearchTerms(text: string): string[] {
  const normalizedText = normalizeSearchText(text);
  if (isHiragana(normalizedText)) return [normalizedText, romanizeKana(normalizedText)];
  if (/^[a-z]+$/.test(normalizedText)) {
    // Folded word by word, "Kamo Ueno" keeps the "u" that reads as a long vowel once joined.
    return [normalizedText, splitWords(text).map(foldRomaji).join("")];
  }
  const unifiedText = unifyParticles(normalizedText);
  return [normalizedText, unifiedText, removeParticles(unifiedText)];
}

/**
 * Returns the forms under which a name, reading or alias is found. They are cached, because hundreds
 * of shrines share a name and successive keystrokes suggest the same shrines.
 */
export const createSearchTerms = memoize(deriveSearchTerms, {
  cache: new QuickLRU<string, string[]>({ maxSize: MAX_CACHED_TEXT_COUNT }),
});

/** Joins `terms` into the column value that patterns are matched against. */
export function joinSearchTerms(terms: string[]): string {
  return [...new Set(terms)]
    .filter((term) => term !== "")
    .map((term) => TERM_START + term)
    .join("");
}

/** The JavaScript counterpart of the SQL match, for text that is not in the catalogue's index. */
export function matchesPatterns(text: string, patterns: string[]): boolean {
  return createSearchTerms(text).some((term) =>
    patterns.some((pattern) => (TERM_START + term).includes(pattern)),
  );
}
