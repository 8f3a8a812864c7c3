import type { Shrine } from "../catalogue-schema.js";
import { ReadingModel } from "../readings/reading-model.js";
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

/** A romanized name lacks vowel lengths, so it is no reading, but it narrows the search. */
function listRomanizedReadings(group: RecordGroup, model: ReadingModel): string[] {
  return listRecordNames(group)
    .flatMap((name) => convertLatinName(name)?.nameReading ?? [])
    .flatMap((reading) => model.deriveReadings(group[0].name, [], reading).slice(0, 1));
}

/** Learns from the towns, then from known readings, then from those that romanized names imply. */
export function trainReadingModel(
  groups: RecordGroup[],
  towns: Town[],
  tokenize: Tokenize,
): ReadingModel {
  const model = new ReadingModel(towns, tokenize);
  for (const group of groups) {
    const reading = findKnownReading(group);
    if (reading) model.learnReading({ name: group[0].name, reading });
  }
  for (const group of groups.filter((group) => !findKnownReading(group))) {
    const [reading] = listRomanizedReadings(group, model);
    if (reading) model.learnReading({ name: group[0].name, reading });
  }
  return model;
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

  const [nameReading = "", ...alternativeReadings] = new Set([
    ...listRomanizedReadings(group, model),
    ...model.deriveReadings(name, nearbyTowns),
  ]);
  return {
    nameReading,
    nameEn: romanizeName(name, nameReading, tokenize),
    isReadingDerived: true,
    alternativeReadings: alternativeReadings.length > 0 ? alternativeReadings : undefined,
  };
}
