import { and, eq, sql, type SQL } from "drizzle-orm";

import type { ShrineCursor } from "@/model/search/shrine-query";
import type { ShrineOrigin, ShrineSummary } from "@/model/shrine";
import { shrines } from "@/store/catalogue/catalogue-tables";
import { buildSavedCondition, buildVisitedCondition } from "@/store/catalogue/shrine-conditions";
import type { QueryBuilder } from "@/store/database";
import { customShrines } from "@/store/user-tables";

export type SortedShrine = { shrine: ShrineSummary; sortValue: ShrineCursor["sortValue"] };

/** Selects a `ShrineSummary` from `shrines`. */
export const SUMMARY_FIELDS = {
  id: shrines.id,
  origin: sql<ShrineOrigin>`'catalogue'`,
  name: shrines.name,
  nameEn: shrines.nameEn,
  prefectureCode: shrines.prefectureCode,
  municipality: shrines.municipality,
  municipalityEn: shrines.municipalityEn,
  lat: shrines.lat,
  lng: shrines.lng,
  isVisited: buildVisitedCondition(shrines.id).mapWith(Boolean),
  isSaved: buildSavedCondition(shrines.id).mapWith(Boolean),
};

/** Returns the user's own shrines. They are few, so callers search and sort them in memory. */
export async function listCustomSummaries(
  reader: QueryBuilder,
  condition?: SQL,
): Promise<ShrineSummary[]> {
  const rows = await reader
    .select({
      id: customShrines.id,
      name: customShrines.name,
      prefectureCode: customShrines.prefectureCode,
      lat: customShrines.lat,
      lng: customShrines.lng,
      isVisited: buildVisitedCondition(customShrines.id).mapWith(Boolean),
      isSaved: buildSavedCondition(customShrines.id).mapWith(Boolean),
    })
    .from(customShrines)
    .where(and(eq(customShrines.deleted, false), condition));
  return rows.map((row) => ({
    ...row,
    origin: "custom",
    nameEn: "",
    municipality: "",
    municipalityEn: "",
  }));
}
