import { WELL_KNOWN_PROMINENCE } from "@/model/catalogue";
import { buildGramIndex, type GramField } from "@/model/search/gram-index";
import { TERM_START } from "@/model/search/search-terms";
import { searchGrams, type shrines } from "@/store/catalogue/catalogue-tables";
import { insertStagingRows } from "@/store/catalogue/staging-tables";
import type { Database } from "@/store/database";

/** For each field, the numbers of the shrines that have each term. */
type TermIndex = Record<GramField, Map<string, number[]>>;

const GRAM_FIELDS: GramField[] = ["name", "highlight"];

export function createTermIndex(): TermIndex {
  return { name: new Map(), highlight: new Map() };
}

function addTerms(numbersByTerm: TermIndex[GramField], terms: string, number: number): void {
  for (const text of terms.split(TERM_START).slice(1)) {
    const numbers = numbersByTerm.get(TERM_START + text);
    if (numbers) numbers.push(number);
    else numbersByTerm.set(TERM_START + text, [number]);
  }
}

export function addShrineTerms(termIndex: TermIndex, shrine: typeof shrines.$inferSelect): void {
  const { number, nameTerms, aliasTerms, prominence } = shrine;
  addTerms(termIndex.name, nameTerms, number);
  addTerms(termIndex.highlight, aliasTerms, number);
  if (prominence >= WELL_KNOWN_PROMINENCE) addTerms(termIndex.highlight, nameTerms, number);
}

export async function stageGrams(
  database: Database,
  termIndex: TermIndex,
  shrineCount: number,
  onProgress: (fraction: number) => void,
): Promise<void> {
  for (const [fieldIndex, field] of GRAM_FIELDS.entries()) {
    await buildGramIndex(termIndex[field], shrineCount, async (grams, fraction) => {
      const rows = grams.map((gram) => ({ field, ...gram }));
      await database.write("internal", (transaction) =>
        insertStagingRows(transaction, searchGrams, rows),
      );
      onProgress((fieldIndex + fraction) / GRAM_FIELDS.length);
    });
  }
}
