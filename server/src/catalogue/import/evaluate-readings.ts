import { createHash } from "node:crypto";
import type { Tokenize } from "../readings/tokenizer.js";
import type { Sources } from "../sources/read-sources.js";
import { Gazetteer } from "./gazetteer.js";
import { groupRecords, type RecordGroup } from "./group-records.js";
import { nameRecords } from "./name-records.js";
import { findKnownReading, trainReadingModel } from "./read-name.js";

export type ReadingOutcome = {
  /** The first derived reading equals the known one. */
  isExact: boolean;
  /** The known reading is the first or one of its alternatives. */
  isIndexed: boolean;
  /** kuromoji alone gives the known reading. */
  isBaselineExact: boolean;
};

const FOLD_COUNT = 5;

function getFoldIndex([leader]: RecordGroup): number {
  return createHash("sha256").update(leader.sourceId).digest().readUInt32BE() % FOLD_COUNT;
}

/**
 * Holds out each fifth of the known readings in turn, and yields how well they are derived from the
 * name and the nearby towns. The model sees no record of a held-out shrine and no featured shrine.
 */
export function* evaluateReadings(
  { records, towns }: Pick<Sources, "records" | "towns">,
  tokenize: Tokenize,
): Generator<ReadingOutcome[]> {
  const groups = groupRecords(nameRecords(records));
  const gazetteer = new Gazetteer(towns, []);
  for (let foldIndex = 0; foldIndex < FOLD_COUNT; foldIndex++) {
    const isHeldOut = (group: RecordGroup): boolean =>
      findKnownReading(group) !== undefined && getFoldIndex(group) === foldIndex;
    const trainingGroups = groups.filter((group) => !isHeldOut(group));
    const model = trainReadingModel(trainingGroups, towns, tokenize);
    yield groups.filter(isHeldOut).map((group) => {
      const [leader] = group;
      const knownReading = findKnownReading(group);
      const readings = model.deriveReadings(leader.name, gazetteer.findNearbyTowns(leader));
      const baselineReadings = tokenize(leader.name).map((word) => word.reading);
      return {
        isExact: readings[0] === knownReading,
        isIndexed: readings.some((reading) => reading === knownReading),
        isBaselineExact: baselineReadings.join("") === knownReading,
      };
    });
  }
}
