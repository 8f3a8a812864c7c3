import { distance as calculateEditDistance } from "fastest-levenshtein";
import { hasJapaneseScript } from "../names/parse-label.js";
import type { NamedRecord } from "./name-records.js";
import { calculateDistanceMetres, SpatialIndex } from "./spatial-index.js";

/** The records of one shrine. The first is the most reliable, and names the shrine. */
export type RecordGroup = [NamedRecord, ...NamedRecord[]];

/** The greatest distances in metres at which two records are taken for one shrine. */
const MERGE_RADIUS = {
  misspelledName: 40,
  latinName: 50,
  similarName: 100,
  sameNameInOsm: 150,
  sameName: 300,
  building: 500,
  rareName: 1500,
  buildingWithRareName: 3000,
  sameItem: 1500,
  sameItemAndName: 15_000,
};
const MAXIMUM_RARE_NAME_COUNT = 3;

function getReliabilityRank(record: NamedRecord): number {
  if (record.kind === "unnamed") return 5;
  if (!hasJapaneseScript(record.name)) return 4;
  if (record.kind === "building") return 3;
  if (record.origin === "osm") return 1;
  // Items without an article are often duplicates under an ancient name.
  return record.articleTitle ? 0 : 2;
}

export function compareRecords(first: NamedRecord, second: NamedRecord): number {
  return (
    getReliabilityRank(first) - getReliabilityRank(second) ||
    (first.sourceId < second.sourceId ? -1 : 1)
  );
}

/** Returns the number of records by `nameKey`. */
export function countNames(records: NamedRecord[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { nameKey } of records) counts.set(nameKey, (counts.get(nameKey) ?? 0) + 1);
  return counts;
}

/** True for 八幡宮 and 八幡神社, and for either with 宮崎八幡宮. */
export function areStemsSimilar(firstStem: string, secondStem: string): boolean {
  return (
    firstStem === secondStem ||
    (Math.min(firstStem.length, secondStem.length) >= 2 &&
      (firstStem.endsWith(secondStem) || secondStem.endsWith(firstStem)))
  );
}

/** True for 小野照崎神社 in one source and 小野照先神社 in the other. */
function isMisspelling(record: NamedRecord, leader: NamedRecord): boolean {
  return (
    record.origin !== leader.origin &&
    Math.min(record.stemKey.length, leader.stemKey.length) >= 2 &&
    calculateEditDistance(record.stemKey, leader.stemKey) === 1
  );
}

function getSameNameRadius(record: NamedRecord, other: NamedRecord, isNameRare: boolean): number {
  if (record.articleTitle && other.articleTitle && record.articleTitle !== other.articleTitle) {
    return MERGE_RADIUS.similarName;
  }
  if (record.kind === "building") {
    return isNameRare ? MERGE_RADIUS.buildingWithRareName : MERGE_RADIUS.building;
  }
  if (record.origin === "osm" && other.origin === "osm") {
    return isNameRare ? MERGE_RADIUS.sameName : MERGE_RADIUS.sameNameInOsm;
  }
  return isNameRare ? MERGE_RADIUS.rareName : MERGE_RADIUS.sameName;
}

function getMergeRadius(
  record: NamedRecord,
  other: NamedRecord,
  [leader]: RecordGroup,
  isNameRare: boolean,
): number {
  if (record.kind === "unnamed") return -Infinity;
  if (record.nameKey === other.nameKey) return getSameNameRadius(record, other, isNameRare);
  if (!hasJapaneseScript(record.name)) return MERGE_RADIUS.latinName;
  // Two articles are two subjects, such as a shrine and its sub-shrine.
  if (record.origin === "wikidata" && record.articleTitle) return -Infinity;
  // Only the leader's name counts, or 稲荷神社 would chain 丸山稲荷神社 to 福徳稲荷神社.
  const isSimilar =
    areStemsSimilar(record.stemKey, leader.stemKey) ||
    record.nameKey.startsWith(leader.nameKey) ||
    leader.name.split("・").includes(record.name) ||
    record.aliases.includes(leader.name) ||
    leader.aliases.includes(record.name);
  if (isSimilar) return MERGE_RADIUS.similarName;
  // A common name is no misspelling: 八坂神社 and 八幡神社 can share a precinct.
  return isNameRare && isMisspelling(record, leader) ? MERGE_RADIUS.misspelledName : -Infinity;
}

/** Some elements are tagged with the item of a distant namesake or of their head shrine. */
function isItemLinkValid(record: NamedRecord, [leader]: RecordGroup): boolean {
  const radius =
    record.nameKey === leader.nameKey ? MERGE_RADIUS.sameItemAndName : MERGE_RADIUS.sameItem;
  return calculateDistanceMetres(record, leader) <= radius;
}

/**
 * Merges records into shrines. Each record, most reliable first, joins the group of its Wikidata
 * item, or that of the nearest record with a matching name, or starts a group if it has a name.
 */
export function groupRecords(records: NamedRecord[]): RecordGroup[] {
  const sortedRecords = [...records].sort(compareRecords);
  const recordIndex = new SpatialIndex(sortedRecords);
  const nameCounts = countNames(records.filter((record) => record.kind === "shrine"));
  const groupsByRecord = new Map<NamedRecord, RecordGroup>();
  const groupsByItemId = new Map<string | undefined, RecordGroup>();

  function findGroup(record: NamedRecord): RecordGroup | undefined {
    const itemGroup = groupsByItemId.get(record.itemId);
    if (itemGroup && isItemLinkValid(record, itemGroup)) return itemGroup;
    const isNameRare = (nameCounts.get(record.nameKey) ?? 0) <= MAXIMUM_RARE_NAME_COUNT;
    const searchRadius = isNameRare ? MERGE_RADIUS.buildingWithRareName : MERGE_RADIUS.building;
    for (const other of recordIndex.findNearby(record, searchRadius)) {
      const group = groupsByRecord.get(other);
      const distance = calculateDistanceMetres(record, other);
      if (group && distance <= getMergeRadius(record, other, group, isNameRare)) return group;
    }
    return undefined;
  }

  for (const record of sortedRecords) {
    const existingGroup = findGroup(record);
    if (!existingGroup && record.kind === "unnamed") continue;
    existingGroup?.push(record);
    const group = existingGroup ?? [record];
    groupsByRecord.set(record, group);
    if (record.itemId && !groupsByItemId.has(record.itemId)) {
      groupsByItemId.set(record.itemId, group);
    }
  }
  return [...new Set(groupsByRecord.values())];
}
