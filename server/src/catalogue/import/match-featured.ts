import type { FeaturedShrine } from "../curated/curated-schema.js";
import { getNameKey, getStemKey } from "../names/fold-name.js";
import { areStemsSimilar, compareRecords, countNames, type RecordGroup } from "./group-records.js";
import { listRecordNames, type NamedRecord } from "./name-records.js";
import { calculateDistanceMetres, SpatialIndex } from "./spatial-index.js";

type FeaturedMatches = {
  recordsByFeatured: Map<FeaturedShrine, NamedRecord[]>;
  unmatchedGroups: RecordGroup[];
};

const CONFIRMATION_RADIUS_METRES = 500;
const SIMILAR_NAME_RADIUS_METRES = 150;
const APPROACH_RADIUS_METRES = 1500;
const MAXIMUM_UNCOMMON_NAME_COUNT = 30;
const MISPLACED_RADIUS_METRES = 5000;

function hasAnyName(record: NamedRecord, names: string[]): boolean {
  const nameKeys = names.map(getNameKey);
  return listRecordNames([record]).some((name) => nameKeys.includes(getNameKey(name)));
}

/** Gives each featured shrine the record groups that describe it, so that it is listed once. */
export function matchFeaturedShrines(
  featuredShrines: FeaturedShrine[],
  groups: RecordGroup[],
): FeaturedMatches {
  const groupsByRecord = new Map(groups.flatMap((group) => group.map((record) => [record, group])));
  const records = groups.flat();
  const recordIndex = new SpatialIndex(records);
  const nameCounts = countNames(groups.map(([leader]) => leader));
  const unmatchedGroups = new Set(groups);
  const recordsByFeatured = new Map(featuredShrines.map((shrine) => [shrine, [] as NamedRecord[]]));

  function findNamesakes(shrine: FeaturedShrine, names: string[], radius: number): NamedRecord[] {
    return recordIndex.findNearby(shrine, radius).filter((record) => hasAnyName(record, names));
  }

  // Each rule runs for every shrine before the next, because neighbours share aliases (伊勢神宮).
  const rules: ((shrine: FeaturedShrine, matchCount: number) => NamedRecord[])[] = [
    ({ sourceIds }) =>
      sourceIds ? records.filter((record) => sourceIds.includes(record.sourceId)) : [],
    (shrine) => findNamesakes(shrine, [shrine.name], CONFIRMATION_RADIUS_METRES),
    (shrine) => findNamesakes(shrine, shrine.aliases, CONFIRMATION_RADIUS_METRES),
    // An item for a whole shrine (諏訪大社) lies on one of its sites (諏訪大社下社秋宮).
    (shrine) =>
      recordIndex
        .findNearby(shrine, SIMILAR_NAME_RADIUS_METRES)
        .filter(({ nameKey }) => nameKey !== "" && getNameKey(shrine.name).startsWith(nameKey)),
    // The outer gate of a large shrine is often mapped under the shrine's own name.
    (shrine) =>
      (nameCounts.get(getNameKey(shrine.name)) ?? 0) <= MAXIMUM_UNCOMMON_NAME_COUNT
        ? findNamesakes(shrine, [shrine.name], APPROACH_RADIUS_METRES).filter(
            ({ itemId }) => !itemId,
          )
        : [],
    // Without a match so far: a shorter or longer form of the name, or else a wrong position.
    (shrine, matchCount) =>
      recordIndex
        .findNearby(shrine, SIMILAR_NAME_RADIUS_METRES)
        .filter((record) => areStemsSimilar(record.stemKey, getStemKey(shrine.name)))
        .slice(0, matchCount === 0 ? 1 : 0),
    (shrine, matchCount) =>
      findNamesakes(shrine, [shrine.name], MISPLACED_RADIUS_METRES).slice(
        0,
        matchCount === 0 ? 1 : 0,
      ),
  ];
  for (const findRecords of rules) {
    for (const [shrine, matchedRecords] of recordsByFeatured) {
      for (const record of findRecords(shrine, matchedRecords.length)) {
        const group = groupsByRecord.get(record);
        if (group && unmatchedGroups.delete(group)) matchedRecords.push(...group);
      }
      matchedRecords.sort(compareRecords);
    }
  }
  return { recordsByFeatured, unmatchedGroups: [...unmatchedGroups] };
}

function checkPosition(shrine: FeaturedShrine, records: NamedRecord[]): string | undefined {
  const nearestRecord = new SpatialIndex(records).findNearest(shrine, Infinity);
  const problem = `no matching source record within ${CONFIRMATION_RADIUS_METRES} m`;
  if (!nearestRecord) return problem;
  const distance = Math.round(calculateDistanceMetres(shrine, nearestRecord));
  const { sourceId, lat, lng } = nearestRecord;
  return distance > CONFIRMATION_RADIUS_METRES
    ? `${problem}; ${sourceId} is ${distance} m away at ${lat}, ${lng}`
    : undefined;
}

function checkPhone({ phone }: FeaturedShrine, records: NamedRecord[]): string | undefined {
  const sourcePhones = [...new Set(records.flatMap((record) => record.phone ?? []))];
  return phone === undefined || sourcePhones.includes(phone)
    ? undefined
    : `phone ${phone} is unconfirmed; the sources have ${sourcePhones.join(", ") || "none"}`;
}

/** Returns a line for each position and phone number that no source confirms. */
export function listFeaturedWarnings({ recordsByFeatured }: FeaturedMatches): string[] {
  return [...recordsByFeatured].flatMap(([shrine, records]) =>
    [checkPosition(shrine, records), checkPhone(shrine, records)]
      .filter((problem) => problem !== undefined)
      .map((problem) => `${shrine.id} (${shrine.name}): ${problem}`),
  );
}
