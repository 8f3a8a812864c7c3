import { createHash } from "node:crypto";
import { Gazetteer } from "../import/gazetteer.js";
import { groupRecords } from "../import/group-records.js";
import { nameRecords } from "../import/name-records.js";
import { findKnownReading } from "../import/read-name.js";
import type { Position } from "../import/spatial-index.js";
import type { Sources } from "../sources/read-sources.js";
import { ReadingModel } from "./reading-model.js";
import type { Tokenize, Word } from "./tokenizer.js";

export type FoldResult = {
  heldOutCount: number;
  /** The first derived reading equals the known one. */
  exactCount: number;
  /** The known reading is the first or one of its indexed alternatives. */
  indexedCount: number;
  /** Exact readings by kuromoji alone. */
  baselineCount: number;
};

type Sample = Word & { position: Position; foldIndex: number };

const FOLD_COUNT = 5;

/** One sample per merged shrine, so that a held-out reading is not learned from a second record. */
function listSamples(sources: Sources): Sample[] {
  return groupRecords(nameRecords(sources.records)).flatMap((group) => {
    const reading = findKnownReading(group);
    const [leader] = group;
    const foldIndex =
      createHash("sha256").update(leader.sourceId).digest().readUInt32BE() % FOLD_COUNT;
    return reading ? [{ name: leader.name, reading, position: leader, foldIndex }] : [];
  });
}

/**
 * Holds out each fifth of the known readings in turn and derives it from the other four and the
 * towns. Featured readings and English names, which an import also uses, are not used.
 */
export function* evaluateReadings(sources: Sources, tokenize: Tokenize): Generator<FoldResult> {
  const samples = listSamples(sources);
  const gazetteer = new Gazetteer(sources.towns, []);
  for (let foldIndex = 0; foldIndex < FOLD_COUNT; foldIndex++) {
    const trainingSamples = samples.filter((sample) => sample.foldIndex !== foldIndex);
    const model = new ReadingModel(trainingSamples, sources.towns, tokenize);
    const result = { heldOutCount: 0, exactCount: 0, indexedCount: 0, baselineCount: 0 };
    for (const { name, reading, position } of samples.filter(
      (sample) => sample.foldIndex === foldIndex,
    )) {
      const readings = model.deriveReadings(name, gazetteer.findNearbyTowns(position));
      const baseline = tokenize(name)
        .map((word) => word.reading)
        .join("");
      result.heldOutCount += 1;
      result.exactCount += Number(readings[0] === reading);
      result.indexedCount += Number(readings.includes(reading));
      result.baselineCount += Number(baseline === reading);
      if (process.env.SHOW && foldIndex === 0 && readings[0] !== reading)
        console.log(name, reading, readings[0]);
    }
    yield result;
  }
}
