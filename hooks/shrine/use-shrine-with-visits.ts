import type { UseQueryResult } from "@tanstack/react-query";

import { useStoreQuery } from "@/hooks/use-store-query";
import type { ShrineDetail } from "@/model/shrine";
import type { Visit } from "@/model/visit";
import { getShrineDetail } from "@/store/catalogue/shrine-lookup";
import { listShrineVisits } from "@/store/shrine-visits";

/** `visits` is newest first. */
export type ShrineWithVisits = { shrine: ShrineDetail; visits: Visit[] };

export function useShrineWithVisits(id: string): UseQueryResult<ShrineWithVisits | null> {
  return useStoreQuery(["shrineWithVisits", id], async (reader) => {
    const shrine = await getShrineDetail(reader, id);
    return shrine && { shrine, visits: await listShrineVisits(reader, shrine.id) };
  });
}
