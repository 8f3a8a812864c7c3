import type { ShrineSummary } from "@/model/shrine";
import type { Visit } from "@/model/visit";
import { getShrineDetail } from "@/store/catalogue/shrine-lookup";
import type { QueryBuilder } from "@/store/database";
import { getVisit } from "@/store/visits";

export type VisitWithShrine = { visit: Visit; shrine: ShrineSummary };

export async function getVisitWithShrine(
  reader: QueryBuilder,
  visitId: string,
): Promise<VisitWithShrine | null> {
  const visit = await getVisit(reader, visitId);
  if (!visit) return null;
  const shrine = await getShrineDetail(reader, visit.shrineId);
  return shrine && { visit, shrine };
}
