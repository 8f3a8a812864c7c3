import { sumBy } from "es-toolkit";

import type { Prefecture, Region } from "@/model/catalogue";

export type Completion = { visitedCount: number; totalCount: number };

/** The distinct shrines visited in one prefecture. */
export type PrefectureVisitCounts = {
  prefectureCode: number;
  /** Catalogue shrines, the only ones that count toward a rate. */
  listedCount: number;
  /** Also the user's own shrines and those that are no longer listed. */
  shrineCount: number;
};

export type PrefectureProgress = Prefecture & Completion;

export type RegionProgress = Region & Completion & { prefectures: PrefectureProgress[] };

export type Progress = {
  visitedShrineCount: number;
  uncountedShrineCount: number;
  prefectureCompletion: Completion;
  visitCounts: PrefectureVisitCounts[];
  regions: RegionProgress[];
};

export function calculateCompletedFraction({ visitedCount, totalCount }: Completion): number {
  return totalCount === 0 ? 0 : visitedCount / totalCount;
}

/** Returns the percentage, rounded to one decimal. */
function calculateCompletionRate({ visitedCount, totalCount }: Completion): number {
  // Multiplying first keeps an exact half, such as 23 of 80, from rounding down.
  return totalCount === 0 ? 0 : Math.round((visitedCount * 1000) / totalCount) / 10;
}

export function formatCompletionRate(completion: Completion): string {
  return `${calculateCompletionRate(completion).toFixed(1)}%`;
}

export function calculateProgress(
  regions: Region[],
  prefectures: Prefecture[],
  visitCounts: PrefectureVisitCounts[],
): Progress {
  const listedCounts = new Map(visitCounts.map((row) => [row.prefectureCode, row.listedCount]));
  const prefectureProgress = prefectures.map((prefecture) => ({
    ...prefecture,
    visitedCount: listedCounts.get(prefecture.code) ?? 0,
    totalCount: prefecture.shrineTotal,
  }));

  return {
    visitedShrineCount: sumBy(visitCounts, (row) => row.shrineCount),
    uncountedShrineCount: sumBy(visitCounts, (row) => row.shrineCount - row.listedCount),
    prefectureCompletion: { visitedCount: visitCounts.length, totalCount: prefectures.length },
    visitCounts,
    regions: regions.map((region) => {
      const members = prefectureProgress.filter(({ regionId }) => regionId === region.id);
      return {
        ...region,
        prefectures: members,
        visitedCount: sumBy(members, (prefecture) => prefecture.visitedCount),
        totalCount: sumBy(members, (prefecture) => prefecture.totalCount),
      };
    }),
  };
}
