import { WELL_KNOWN_PROMINENCE } from "@/model/catalogue";
import { buildGramIndex, type GramField, type GramIndexOptions } from "@/model/search/gram-index";
import { TERM_START } from "@/model/search/search-terms";
import { searchGrams, type shrines } from "@/store/catalogue/catalogue-tables";
import { insertStagingRows } from "@/store/catalogue/staging-tables";
import type { Database } from "@/store/database";

type TermIndex = {
  /** For each field, the numbers of the shrines that have each term. */
  numbersByTerm: Record<GramField, Map<string, number[]>>;
  wellKnownNumbers: Set<number>;
};

const GRAM_FIELDS: GramField[] = ["name", "highlight"];
/** The limits on a name gram's shrines are these factors times √shrineCount. */
const RARE_NAME_FACTOR = 1.5;
/** Text that more names hold fills a page after a short scan. */
const LISTED_NAME_FACTOR = 35;
/** Text that more aliases hold is too vague to suggest obscure shrines. */
const RARE_HIGHLIGHT_LIMIT = 120;

export function createTermIndex(): TermIndex {
  return { numbersByTerm: { name: new Map(), highlight: new Map() }, wellKnownNumbers: new Set() };
}

function addTerms(numbersByTerm: Map<string, number[]>, terms: string, number: number): void {
  for (const text of terms.split(TERM_START).slice(1)) {
    const numbers = numbersByTerm.get(TERM_START + text);
    if (numbers) numbers.push(number);
    else numbersByTerm.set(TERM_START + text, [number]);
  }
}

export function addShrineTerms(termIndex: TermIndex, shrine: typeof shrines.$inferSelect): void {
  const { number, nameTerms, aliasTerms, prominence } = shrine;
  addTerms(termIndex.numbersByTerm.name, nameTerms, number);
  addTerms(termIndex.numbersByTerm.highlight, aliasTerms, number);
  if (prominence < WELL_KNOWN_PROMINENCE) return;
  addTerms(termIndex.numbersByTerm.highlight, nameTerms, number);
  termIndex.wellKnownNumbers.add(number);
}

export async function stageGrams(
  database: Database,
  termIndex: TermIndex,
  shrineCount: number,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const options: Record<GramField, GramIndexOptions> = {
    name: {
      rareGramLimit: RARE_NAME_FACTOR * Math.sqrt(shrineCount),
      listedGramLimit: LISTED_NAME_FACTOR * Math.sqrt(shrineCount),
      alwaysListedNumbers: new Set(),
    },
    highlight: {
      rareGramLimit: RARE_HIGHLIGHT_LIMIT,
      listedGramLimit: RARE_HIGHLIGHT_LIMIT,
      alwaysListedNumbers: termIndex.wellKnownNumbers,
    },
  };
  for (const [fieldIndex, field] of GRAM_FIELDS.entries()) {
    await buildGramIndex(
      termIndex.numbersByTerm[field],
      options[field],
      async (grams, fraction) => {
        const rows = grams.map((gram) => ({ field, ...gram }));
        await database.write("internal", (transaction) =>
          insertStagingRows(transaction, searchGrams, rows),
        );
        onProgress((fieldIndex + fraction) / GRAM_FIELDS.length);
      },
    );
  }
}
