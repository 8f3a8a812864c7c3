import { forEachBatch } from "@/model/catalogue-batches";

/** "name" indexes every name and reading; "highlight" the aliases and the well-known names. */
export type GramField = "name" | "highlight";

/**
 * A substring of the search terms. Each one-character extension of a common gram is a gram too, so
 * any text that occurs in a term either is a common gram or starts with a rare one.
 */
type Gram = { gram: string; shrineCount: number; isRare: boolean; shrineNumbers: number[] };

export type GramIndexOptions = {
  /** A gram that more shrines hold is common. */
  rareGramLimit: number;
  /** A gram that more shrines hold lists only those in `alwaysListedNumbers`. */
  listedGramLimit: number;
  alwaysListedNumbers: Set<number>;
};

/** `offsets` are the positions in `text` at which a gram of the current length may start. */
type IndexedTerm = { text: string; shrineNumbers: number[]; offsets: number[] };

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

function createGram(gram: string, terms: IndexedTerm[], options: GramIndexOptions): Gram {
  // Counts a shrine once per term, which is close enough for choosing the rarest gram.
  const shrineCount = terms.reduce((sum, term) => sum + term.shrineNumbers.length, 0);
  const isRare = shrineCount <= options.rareGramLimit;
  const isListed = shrineCount <= options.listedGramLimit;
  const numbers = new Set<number>();
  if (isListed || options.alwaysListedNumbers.size > 0) {
    for (const term of terms) {
      for (const number of term.shrineNumbers) {
        if (isListed || options.alwaysListedNumbers.has(number)) numbers.add(number);
      }
    }
  }
  // In ascending order, SQLite reads the rows page by page.
  return { gram, shrineCount, isRare, shrineNumbers: [...Uint32Array.from(numbers).sort()] };
}

/**
 * Builds the grams of each length in turn, and passes them to `saveGrams` in batches with an
 * estimate of the finished fraction.
 */
export async function buildGramIndex(
  shrineNumbersByTerm: Map<string, number[]>,
  options: GramIndexOptions,
  saveGrams: (grams: Gram[], fraction: number) => Promise<void>,
): Promise<void> {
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
        const gram = createGram(text, gramTerms, options);
        if (!gram.isRare) commonGrams.add(text);
        unsavedGrams.push(gram);
        unsavedNumberCount += gram.shrineNumbers.length;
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

/** Returns `pattern` if it is a common gram, and otherwise the rare grams that it holds. */
export function listLookupGrams(pattern: string, commonGrams: Set<string>): string[] {
  const text = replaceAstralCharacters(pattern).slice(0, MAX_LOOKUP_LENGTH);
  if (commonGrams.has(text)) return [text];

  const grams: string[] = [];
  for (let start = 0; start < text.length; start += 1) {
    let end = start + 1;
    while (end <= text.length && commonGrams.has(text.slice(start, end))) end += 1;
    if (end <= text.length) grams.push(text.slice(start, end));
  }
  return grams;
}
