import type { Shrine } from "../catalogue-schema.js";
import type { ReadingModel } from "../readings/reading-model.js";
import { convertLatinName, romanizeName } from "../readings/romanize-name.js";
import type { Tokenize } from "../readings/tokenizer.js";
import type { Town } from "../sources/parse-towns.js";
import type { RecordGroup } from "./group-records.js";
import { listRecordNames } from "./name-records.js";

export type ShrineReading = Pick<
  Shrine,
  "nameReading" | "nameEn" | "isReadingDerived" | "alternativeReadings"
>;

/** A reading that belongs to another of the shrine's names does not count. */
export function findKnownReading(group: RecordGroup): string | undefined {
  return group.find((record) => record.reading && record.nameKey === group[0].nameKey)?.reading;
}

export function readShrineName(
  group: RecordGroup,
  nearbyTowns: Town[],
  model: ReadingModel,
  tokenize: Tokenize,
): ShrineReading {
  const { name } = group[0];
  const knownReading = findKnownReading(group);
  if (knownReading) {
    return { nameReading: knownReading, nameEn: romanizeName(name, knownReading, tokenize) };
  }
  const latinName = convertLatinName(name);
  if (latinName) return { ...latinName, isReadingDerived: true };

  // A romanized name lacks vowel lengths, so it is no reading, but it narrows the search.
  const confirmedReadings = listRecordNames(group)
    .flatMap((alias) => convertLatinName(alias)?.nameReading ?? [])
    .flatMap((reading) => model.deriveReadings(name, nearbyTowns, reading).slice(0, 1));
  const [nameReading = "", ...alternativeReadings] = new Set([
    ...confirmedReadings,
    ...model.deriveReadings(name, nearbyTowns),
  ]);
  return {
    nameReading,
    nameEn: romanizeName(name, nameReading, tokenize),
    isReadingDerived: true,
    alternativeReadings: alternativeReadings.length > 0 ? alternativeReadings : undefined,
  };
}
