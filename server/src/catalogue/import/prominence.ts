import type { SourceRecord } from "../sources/source-record.js";

// The weights sum to less than 50, which is the least prominence of a featured shrine.
const RANK_WEIGHTS: [rank: RegExp, weight: number][] = [
  [/^[官国]幣大社$/, 24],
  [/^([官国]幣[中小]社|別格官幣社|一宮)$/, 19],
  [/^別表神社$/, 16],
  [/^(名神大社|府社|県社|総社|二宮)$/, 7],
  [/^(式内[大小]社|郷社)$/, 2],
];
const FIELD_WEIGHTS: [field: keyof SourceRecord, weight: number][] = [
  ["articleTitle", 10],
  ["website", 3],
  ["phone", 2],
  ["foundingYear", 2],
];

/** Estimates how well known a shrine is from its rank and from how much its records hold. */
export function calculateProminence(records: SourceRecord[]): number | undefined {
  const ranks = records.flatMap((record) => record.ranks);
  const [, rankWeight = 0] =
    RANK_WEIGHTS.find(([pattern]) => ranks.some((rank) => pattern.test(rank))) ?? [];
  const prominence = FIELD_WEIGHTS.filter(([field]) =>
    records.some((record) => record[field] !== undefined),
  ).reduce((sum, [, weight]) => sum + weight, rankWeight);
  return prominence || undefined;
}
