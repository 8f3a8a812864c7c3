import type { CuratedData } from "../curated/curated-schema.js";
import type { Tokenize } from "../readings/tokenizer.js";
import type { Sources } from "../sources/read-sources.js";
import {
  describeFeaturedShrine,
  describeShrine,
  getGroupPosition,
  type ShrineDescription,
} from "./describe-shrine.js";
import { Gazetteer } from "./gazetteer.js";
import { groupRecords } from "./group-records.js";
import { listFeaturedWarnings, matchFeaturedShrines } from "./match-featured.js";
import { MISSING_TOWNS } from "./missing-towns.js";
import { nameRecords } from "./name-records.js";
import { readShrineName, trainReadingModel } from "./read-name.js";

export type BuildResult = { shrines: ShrineDescription[]; featuredWarnings: string[] };

/** Turns source records into one description per shrine. */
export function buildShrines(
  { records, towns }: Pick<Sources, "records" | "towns">,
  curated: CuratedData,
  tokenize: Tokenize,
  reportProgress: (message: string) => void,
): BuildResult {
  reportProgress(`Merging ${records.length} records`);
  const groups = groupRecords(nameRecords(records));
  const matches = matchFeaturedShrines(curated.featuredShrines, groups);
  const featuredShrines = [...matches.recordsByFeatured].map(([shrine, matchedRecords]) =>
    describeFeaturedShrine(shrine, matchedRecords, curated),
  );

  reportProgress(`Learning readings from ${towns.length} towns and the known shrine readings`);
  const model = trainReadingModel(matches.unmatchedGroups, towns, tokenize);
  for (const { name, nameReading } of curated.featuredShrines) {
    model.learnReading({ name, reading: nameReading });
  }

  reportProgress(`Finding addresses and readings for ${matches.unmatchedGroups.length} shrines`);
  const gazetteer = new Gazetteer([...towns, ...MISSING_TOWNS], records);
  const otherShrines = matches.unmatchedGroups.flatMap((group) => {
    const position = getGroupPosition(group);
    const address = gazetteer.findAddress(position, group);
    if (!address) return [];
    const reading = readShrineName(group, gazetteer.findNearbyTowns(position), model, tokenize);
    return [describeShrine(group, address, reading, curated)];
  });

  return {
    shrines: [...featuredShrines, ...otherShrines],
    featuredWarnings: listFeaturedWarnings(matches),
  };
}
