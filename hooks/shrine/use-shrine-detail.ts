import type { UseQueryResult } from "@tanstack/react-query";

import { useStoreQuery } from "@/hooks/use-store-query";
import type { ShrineDetail } from "@/model/shrine";
import { getShrineDetail } from "@/store/catalogue/shrine-lookup";

export function useShrineDetail(id: string): UseQueryResult<ShrineDetail | null> {
  return useStoreQuery(["shrineDetail", id], (reader) => getShrineDetail(reader, id));
}
