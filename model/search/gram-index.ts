import { forEachBatch } from "@/model/catalogue-batches";

/**
 * A substring of the search terms. A rare gram lists the shrines that hold it. A common one has no
 * list; each of its one-character extensions is a gram instead. So any text that occurs in a term
 * either is a common gram or starts with a rare one.
 */
export type Gram = { gram: string; shrineCount: number; shrineNumbers: number[] | null };

export type GramStatistics = { gram: string; shrineCount: number; isRare: boolean };

/** `gram` is the rare gram whose shrines include every match, or null for a common pattern. */
export type GramSelection = { gram: string | null; shrineCount: number };

type IndexedTerm = { characters: string[]; shrineNumbers: number[]; offsets: number[] };

const RARE_GRAM_SHARE = 0.04;
const MIN_RARE_GRAM_LIMIT = 32;
const MAX_LOOKUP_LENGTH = 20;
const TERM_BATCH_SIZE = 1000;
const GRAM_BATCH_SIZE = 200;

function getGram(term: IndexedTerm, offset: number, length: number): string {
  return term.characters.slice(offset, offset + length).join("");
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
          offset + length <= term.characters.length &&
          commonGrams.has(getGram(term, offset, length - 1)),
      );
      for (const offset of term.offsets) {
        const gram = getGram(term, offset, length);
        const gramTerms = termsByGram.get(gram);
        if (!gramTerms) termsByGram.set(gram, [term]);
        else if (gramTerms.at(-1) !== term) gramTerms.push(term);
      }
    }
  });
  return termsByGram;
}

function createGram(gram: string, terms: IndexedTerm[], rareGramLimit: number): Gram {
  // Counts a shrine once per term, which is close enough for choosing a query plan.
  const shrineCount = terms.reduce((sum, term) => sum + term.shrineNumbers.length, 0);
  if (shrineCount > rareGramLimit) return { gram, shrineCount, shrineNumbers: null };
  const shrineNumbers = [...new Set(terms.flatMap((term) => term.shrineNumbers))];
  return { gram, shrineCount, shrineNumbers: shrineNumbers.sort((left, right) => left - right) };
}

/** Builds the grams of each length in turn and passes them to `saveGrams` in small batches. */
export async function buildGramIndex(
  shrineNumbersByTerm: Map<string, number[]>,
  shrineCount: number,
  saveGrams: (grams: Gram[], fraction: number) => Promise<void>,
): Promise<void> {
  const rareGramLimit = Math.max(MIN_RARE_GRAM_LIMIT, shrineCount * RARE_GRAM_SHARE);
  let terms: IndexedTerm[] = [];
  await forEachBatch([...shrineNumbersByTerm], TERM_BATCH_SIZE, (batch) => {
    for (const [term, shrineNumbers] of batch) {
      const characters = [...term];
      terms.push({ characters, shrineNumbers, offsets: characters.map((_, offset) => offset) });
    }
  });

  let commonGrams = new Set([""]);
  for (let length = 1; commonGrams.size > 0; length += 1) {
    const termsByGram = await groupTermsByGram(terms, length, commonGrams);
    const nextCommonGrams = new Set<string>();
    await forEachBatch([...termsByGram], GRAM_BATCH_SIZE, async (batch) => {
      const grams = batch.map(([gram, gramTerms]) => createGram(gram, gramTerms, rareGramLimit));
      grams.filter((gram) => !gram.shrineNumbers).forEach(({ gram }) => nextCommonGrams.add(gram));
      // The final length is unknown, and each length costs less than the one before.
      await saveGrams(grams, 1 - 1 / (1 + length / 2));
    });
    commonGrams = nextCommonGrams;
    terms = terms.filter((term) => term.offsets.length > 0);
  }
}

function truncatePattern(pattern: string): string[] {
  return [...pattern].slice(0, MAX_LOOKUP_LENGTH);
}

/** Returns the substrings of `pattern` to look up in the index. */
export function listLookupGrams(pattern: string): string[] {
  const characters = truncatePattern(pattern);
  return characters.flatMap((_, start) => {
    let gram = "";
    return characters.slice(start).map((character) => (gram += character));
  });
}

/** Picks the rarest gram of `pattern`. Returns null when no term can hold the pattern. */
export function selectGram(pattern: string, statistics: GramStatistics[]): GramSelection | null {
  const [rarestGram] = statistics
    .filter(({ gram, isRare }) => isRare && pattern.includes(gram))
    .sort((left, right) => left.shrineCount - right.shrineCount);
  if (rarestGram) return rarestGram;
  const lookupText = truncatePattern(pattern).join("");
  const commonGram = statistics.find(({ gram }) => gram === lookupText);
  return commonGram ? { gram: null, shrineCount: commonGram.shrineCount } : null;
}
