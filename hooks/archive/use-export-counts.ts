import type { UseQueryResult } from "@tanstack/react-query";

import { useStoreQuery } from "@/hooks/use-store-query";
import { countPhotosWithoutFile } from "@/store/archive/export-archive";
import { countUserData, type UserDataCounts } from "@/store/user-data";

export type ExportCounts = UserDataCounts & { omittedPhotoCount: number };

/** What an archive would hold. `photoCount` leaves out the photos that are not downloaded. */
export function useExportCounts(): UseQueryResult<ExportCounts> {
  return useStoreQuery(["exportCounts"], async (reader) => {
    const counts = await countUserData(reader);
    const omittedPhotoCount = await countPhotosWithoutFile(reader);
    return { ...counts, photoCount: counts.photoCount - omittedPhotoCount, omittedPhotoCount };
  });
}
