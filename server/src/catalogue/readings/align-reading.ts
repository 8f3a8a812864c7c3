import { foldVariants } from "../names/fold-name.js";
import { getReadingCosts } from "./character-readings.js";

/** One character of a name with its share of the name's reading. */
export type ReadingUnit = { character: string; reading: string };

type Alignment = { units: ReadingUnit[]; cost: number };

const MAXIMUM_UNIT_LENGTH = 6;
const IRREGULAR_READING_COST = 4;
/** On a tie, an irregular reading goes to the name and not to its designation: 糺 ただす, 神 じん. */
const IRREGULAR_DESIGNATION_COST = 4.25;
const SILENT_CHARACTER_COST = 7;
const NON_INITIAL_KANA = /^[ゃゅょっんー]/;

/** Returns the characters that readings are learned by: standard forms (大神宮 for 太神宮), with 々 written out. */
export function splitCharacters(name: string): string[] {
  return [
    ...foldVariants(name)
      .replace(/(.)々/gu, "$1$1")
      .replace(/太(?=神[宮社])/, "大"),
  ];
}

function getUnitCost({ character, reading }: ReadingUnit): number {
  const dictionaryCost = getReadingCosts(character).get(reading);
  if (dictionaryCost !== undefined) return dictionaryCost;
  if (reading === "") return SILENT_CHARACTER_COST;
  if (NON_INITIAL_KANA.test(reading)) return Infinity;
  const baseCost = "神社".includes(character) ? IRREGULAR_DESIGNATION_COST : IRREGULAR_READING_COST;
  return baseCost + reading.length / 2;
}

/**
 * Distributes `reading` over the characters of `name` with the fewest irregular readings:
 * 八幡 and はちまん give 八 はち, 幡 まん. Returns undefined when `reading` is too long for `name`.
 */
export function alignReading(name: string, reading: string): ReadingUnit[] | undefined {
  // The cheapest alignment of the characters so far, by the number of kana that it consumes.
  let alignments = new Map<number, Alignment>([[0, { units: [], cost: 0 }]]);
  for (const character of splitCharacters(name)) {
    const extendedAlignments = new Map<number, Alignment>();
    for (const [start, alignment] of alignments) {
      const lastEnd = Math.min(start + MAXIMUM_UNIT_LENGTH, reading.length);
      for (let end = start; end <= lastEnd; end++) {
        const unit = { character, reading: reading.slice(start, end) };
        const cost = alignment.cost + getUnitCost(unit);
        if (cost < (extendedAlignments.get(end)?.cost ?? Infinity)) {
          extendedAlignments.set(end, { units: [...alignment.units, unit], cost });
        }
      }
    }
    alignments = extendedAlignments;
  }
  return alignments.get(reading.length)?.units;
}
