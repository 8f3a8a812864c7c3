import { count, eq, sql } from "drizzle-orm";

import type { CollectionProgress } from "@/model/collection-progress";
import { calculateProgress, type PrefectureVisitCounts, type Progress } from "@/model/progress";
import { listCollections, listPrefectures, listRegions } from "@/store/catalogue/catalogue-info";
import { shrines } from "@/store/catalogue/catalogue-tables";
import { getShrineSummaries } from "@/store/catalogue/shrine-lookup";
import type { QueryBuilder } from "@/store/database";
import { customShrines, isLiveVisit, visits } from "@/store/user-tables";

function listPrefectureVisitCounts(reader: QueryBuilder): Promise<PrefectureVisitCounts[]> {
  const visited = reader
    .selectDistinct({ shrineId: visits.shrineId })
    .from(visits)
    .where(isLiveVisit)
    .as("visited");
  const snapshotPrefectureCode = reader
    .select({ code: sql`${visits.shrineSnapshot} ->> 'prefectureCode'` })
    .from(visits)
    .where(sql`${isLiveVisit} and ${visits.shrineId} = ${visited.shrineId}`)
    .limit(1);
  const prefectureCode = sql<number>`coalesce(
    ${shrines.prefectureCode}, ${customShrines.prefectureCode}, ${snapshotPrefectureCode}
  )`.as("visited_prefecture_code");

  return reader
    .select({ prefectureCode, listedCount: count(shrines.id), shrineCount: count() })
    .from(visited)
    .leftJoin(shrines, eq(shrines.id, visited.shrineId))
    .leftJoin(customShrines, eq(customShrines.id, visited.shrineId))
    .groupBy(({ prefectureCode }) => prefectureCode);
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
