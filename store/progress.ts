import { sql } from "drizzle-orm";

import type { CollectionProgress } from "@/model/collection-progress";
import { calculateProgress, type PrefectureVisitCounts, type Progress } from "@/model/progress";
import { listCollections, listPrefectures, listRegions } from "@/store/catalogue/catalogue-info";
import { getShrineSummaries } from "@/store/catalogue/shrine-lookup";
import type { QueryBuilder } from "@/store/database";
import { buildVisitedShrines } from "@/store/visited-shrines";

async function listPrefectureVisitCounts(reader: QueryBuilder): Promise<PrefectureVisitCounts[]> {
  const rows = await reader.values<[number, number, number]>(sql`
    select prefecture_code, sum(is_listed), count(*) from ${buildVisitedShrines()}
    group by prefecture_code`);
  return rows.map(([prefectureCode, listedCount, shrineCount]) => ({
    prefectureCode,
    listedCount,
    shrineCount,
  }));
}

export async function getProgress(reader: QueryBuilder): Promise<Progress> {
  return calculateProgress(
    await listRegions(reader),
    await listPrefectures(reader),
    await listPrefectureVisitCounts(reader),
  );
}

export async function listCollectionProgress(reader: QueryBuilder): Promise<CollectionProgress[]> {
  const collections = await listCollections(reader);
  const shrinesById = await getShrineSummaries(
    reader,
    collections.flatMap((collection) => collection.shrineIds),
  );
  return collections.map(({ shrineIds, ...collection }) => {
    const members = shrineIds.flatMap((id) => shrinesById.get(id) ?? []);
    return {
      ...collection,
      shrines: members,
      visitedCount: members.filter((shrine) => shrine.isVisited).length,
      totalCount: members.length,
    };
  });
}
