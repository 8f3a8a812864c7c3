import { forEachBatch } from "@/model/catalogue-batches";

/** "name" indexes every name and reading; "highlight" the aliases and the well-known names. */
export type GramField = "name" | "highlight";

/**
 * A substring of the search terms. A rare gram lists the shrines that hold it. A common one has no
 * list; each of its one-character extensions is a gram instead. So any text that occurs in a term
 * either is a common gram or starts with a rare one.
 */
export type Gram = { gram: string; shrineCount: number; shrineNumbers: number[] | null };

export type GramStatistics = { gram: string; shrineCount: number; isRare: boolean };

/** `gram` is the rare gram whose shrines include every match, or null for a common pattern. */
export type GramSelection = { gram: string | null; shrineCount: number };

/** `offsets` are the positions in `text` at which a gram of the current length may start. */
type IndexedTerm = { text: string; shrineNumbers: number[]; offsets: number[] };

/** About where reading a gram's shrines costs as much as scanning for a page of matches. */
const RARE_GRAM_SHARE = 0.03;
const MIN_RARE_GRAM_LIMIT = 32;
const MAX_LOOKUP_LENGTH = 20;
const TERM_BATCH_SIZE = 500;
const GRAM_BATCH_SIZE = 20;
/** Grams are saved whenever they hold this many shrine numbers. */
const SAVE_THRESHOLD = 20_000;

/** Gives every character one UTF-16 unit, so that no gram splits a surrogate pair. */
function replaceAstralCharacters(text: string): string {
  return text.replace(/[\u{10000}-\u{10ffff}]/gu, "\ufffd");
}

/** Groups `terms` by their grams of `length` characters that extend one of `commonGrams`. */
async function groupTermsByGram(
  terms: IndexedTerm[],
  length: number,
  commonGrams: Set<string>,
): Promise<Map<string, IndexedTerm[]>> {
  const termsByGram = new Map<string, IndexedTerm[]>();
  await forEachBatch(terms, TERM_BATCH_SIZE, (batch) => {
    for (const term of batch) {
      term.offsets = term.offsets.filter(
        (offset) =>
          offset + length <= term.text.length &&
          commonGrams.has(term.text.slice(offset, offset + length - 1)),
      );
      for (const offset of term.offsets) {
        const gram = term.text.slice(offset, offset + length);
        const gramTerms = termsByGram.get(gram);
        if (!gramTerms) termsByGram.set(gram, [term]);
        else if (gramTerms[gramTerms.length - 1] !== term) gramTerms.push(term);
      }
    }
  });
  return termsByGram;
}

function createGram(gram: string, terms: IndexedTerm[], rareGramLimit: number): Gram {
  // Counts a shrine once per term, which is close enough for choosing a query plan.
  const shrineCount = terms.reduce((sum, term) => sum + term.shrineNumbers.length, 0);
  if (shrineCount > rareGramLimit) return { gram, shrineCount, shrineNumbers: null };
  const shrineNumbers = new Set<number>();
  for (const term of terms) term.shrineNumbers.forEach((number) => shrineNumbers.add(number));
  return { gram, shrineCount, shrineNumbers: [...shrineNumbers] };
}

/**
 * Builds the grams of each length in turn, and passes them to `saveGrams` in batches with an
 * estimate of the finished fraction.
 */
export async function buildGramIndex(
  shrineNumbersByTerm: Map<string, number[]>,
  shrineCount: number,
  saveGrams: (grams: Gram[], fraction: number) => Promise<void>,
): Promise<void> {
  const rareGramLimit = Math.max(MIN_RARE_GRAM_LIMIT, shrineCount * RARE_GRAM_SHARE);
  let terms: IndexedTerm[] = [];
  await forEachBatch([...shrineNumbersByTerm.keys()], TERM_BATCH_SIZE, (batch) => {
    for (const term of batch) {
      const text = replaceAstralCharacters(term);
      const offsets = text.split("").map((_, offset) => offset);
      terms.push({ text, offsets, shrineNumbers: shrineNumbersByTerm.get(term) ?? [] });
    }
  });

  const commonGrams = new Set([""]);
  const unsavedGrams: Gram[] = [];
  let unsavedNumberCount = 0;
  for (let length = 1; terms.length > 0; length += 1) {
    const termsByGram = await groupTermsByGram(terms, length, commonGrams);
    await forEachBatch([...termsByGram], GRAM_BATCH_SIZE, async (batch) => {
      for (const [text, gramTerms] of batch) {
        const gram = createGram(text, gramTerms, rareGramLimit);
        if (!gram.shrineNumbers) commonGrams.add(text);
        unsavedGrams.push(gram);
        unsavedNumberCount += gram.shrineNumbers?.length ?? 0;
      }
      if (unsavedNumberCount < SAVE_THRESHOLD) return;
      unsavedNumberCount = 0;
      // The final length is unknown, but each length costs less than the one before.
      await saveGrams(unsavedGrams.splice(0), length / (length + 2));
    });
    terms = terms.filter((term) => term.offsets.length > 0);
  }
  await saveGrams(unsavedGrams, 1);
}

function createLookupText(pattern: string): string {
  return replaceAstralCharacters(pattern).slice(0, MAX_LOOKUP_LENGTH);
}

/** Returns the substrings of `pattern` to look up in the index. */
export function listLookupGrams(pattern: string): string[] {
  const text = createLookupText(pattern);
  const grams: string[] = [];
  for (let start = 0; start < text.length; start += 1) {
    for (let end = start + 1; end <= text.length; end += 1) grams.push(text.slice(start, end));
  }
  return grams;
}

/** Picks the rarest gram of `pattern`. Returns null when no term can hold the pattern. */
export function selectGram(pattern: string, statistics: GramStatistics[]): GramSelection | null {
  const text = createLookupText(pattern);
  const grams = statistics.filter(({ gram }) => text.includes(gram));
  const commonGram = grams.find(({ gram, isRare }) => !isRare && gram === text);
  if (commonGram) return { gram: null, shrineCount: commonGram.shrineCount };

  const rareGrams = grams.filter((gram) => gram.isRare);
  if (!rareGrams.some(({ gram }) => text.startsWith(gram))) return null;
  return rareGrams.reduce((rarest, gram) =>
    gram.shrineCount < rarest.shrineCount ? gram : rarest,
  );
}
