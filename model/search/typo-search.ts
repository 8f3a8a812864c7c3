import { distance } from "fastest-levenshtein";

export type ShrineTerm = { number: number; term: string };

/** Shorter text is one letter away from too many names. */
const CORRECTABLE_PATTERN = /^[a-z]{6,}$/;
const MIN_LENGTH_FOR_TWO_EDITS = 10;

export function isCorrectable(pattern: string): boolean {
  return CORRECTABLE_PATTERN.test(pattern);
}

/** Compares with the start of `term`, which a missing or extra letter makes longer or shorter. */
function countEdits(pattern: string, term: string): number {
  const lengths = [pattern.length - 1, pattern.length, pattern.length + 1];
  return Math.min(...lengths.map((length) => distance(pattern, term.slice(0, length))));
}

/** Returns the numbers of the shrines with a term that `pattern` starts after the fewest edits. */
export function findClosestNumbers(pattern: string, terms: ShrineTerm[]): number[] {
  const maxEditCount = pattern.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const matches = terms
    // A typo is rarely in the first letter.
    .filter(({ term }) => term[0] === pattern[0])
    .map(({ number, term }) => ({ number, editCount: countEdits(pattern, term) }));
  const bestEditCount = Math.min(maxEditCount, ...matches.map(({ editCount }) => editCount));
  const bestMatches = matches.filter(({ editCount }) => editCount === bestEditCount);
  return [...new Set(bestMatches.map(({ number }) => number))];
}
