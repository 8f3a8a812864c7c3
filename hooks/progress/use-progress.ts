import type { UseQueryResult } from "@tanstack/react-query";

import { useStoreQuery } from "@/hooks/use-store-query";
import type { CollectionProgress } from "@/model/collection-progress";
import type { Progress, RegionProgress } from "@/model/progress";
import { getProgress, listCollectionProgress } from "@/store/progress";

type ProgressOverview = Progress & { collections: CollectionProgress[] };

export function useProgressOverview(): UseQueryResult<ProgressOverview> {
  return useStoreQuery(["progress"], async (reader) => ({
    ...(await getProgress(reader)),
    collections: await listCollectionProgress(reader),
  }));
}

export function useRegionProgress(id: string): UseQueryResult<RegionProgress | null> {
  return useStoreQuery(["regionProgress", id], async (reader) => {
    const { regions } = await getProgress(reader);
    return regions.find((region) => region.id === id) ?? null;
  });
}

export function useCollectionProgress(id: string): UseQueryResult<CollectionProgress | null> {
  return useStoreQuery(["collectionProgress", id], async (reader) => {
    const collections = await listCollectionProgress(reader);
    return collections.find((collection) => collection.id === id) ?? null;
  });
}
