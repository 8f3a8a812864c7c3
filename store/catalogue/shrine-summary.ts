import { and, eq } from "drizzle-orm";
import sql, { type Sql } from "sql-template-tag";

import type { ShrineCursor } from "@/model/search/shrine-query";
import type { ShrineSummary } from "@/model/shrine";
import { buildSavedCondition, buildVisitedCondition } from "@/store/catalogue/shrine-conditions";
import type { QueryBuilder } from "@/store/database";
import { convertToDrizzle } from "@/store/drizzle-fragment";
import { customShrines } from "@/store/user-tables";

export type SortedShrine = { shrine: ShrineSummary; value: ShrineCursor["sortValue"] };

type SummaryRow = [
  id: string,
  name: string,
  nameEn: string,
  prefectureCode: number,
  municipality: string,
  municipalityEn: string,
  lat: number,
  lng: number,
  isVisited: number,
  isSaved: number,
];

const SUMMARY_COLUMNS = sql`shrines.id, name, name_en, prefecture_code, municipality,
  municipality_en, lat, lng,
  ${buildVisitedCondition("shrines.id")}, ${buildSavedCondition("shrines.id")}`;

function createSummary(row: SummaryRow): ShrineSummary {
  const [
    id,
    name,
    nameEn,
    prefectureCode,
    municipality,
    municipalityEn,
    lat,
    lng,
    isVisited,
    isSaved,
  ] = row;
  return {
    id,
    origin: "catalogue",
    name,
    nameEn,
    prefectureCode,
    municipality,
    municipalityEn,
    lat,
    lng,
    isVisited: isVisited === 1,
    isSaved: isSaved === 1,
  };
}

export function createCursor({ shrine, value }: SortedShrine): ShrineCursor {
  return { sortValue: value, id: shrine.id };
}

/** Selects catalogue shrines, each with the `value` of `column`. `clauses` starts with FROM. */
export async function selectSummaries<Value>(
  reader: QueryBuilder,
  column: Sql,
  clauses: Sql,
): Promise<{ shrine: ShrineSummary; value: Value }[]> {
  const rows = await reader.selectRows<[Value, ...SummaryRow]>(
    sql`select ${column}, ${SUMMARY_COLUMNS} ${clauses}`,
  );
  return rows.map(([value, ...row]) => ({ shrine: createSummary(row), value }));
}

/** Returns the user's own shrines. They are few, so callers search and sort them in memory. */
export async function listCustomSummaries(
  reader: QueryBuilder,
  condition: Sql = sql`true`,
): Promise<ShrineSummary[]> {
  const rows = await reader
    .select({
      id: customShrines.id,
      name: customShrines.name,
      prefectureCode: customShrines.prefectureCode,
      lat: customShrines.lat,
      lng: customShrines.lng,
      isVisited: convertToDrizzle(buildVisitedCondition("custom_shrines.id")).mapWith(Boolean),
      isSaved: convertToDrizzle(buildSavedCondition("custom_shrines.id")).mapWith(Boolean),
    })
    .from(customShrines)
    .where(and(eq(customShrines.deleted, false), convertToDrizzle(condition)));
  return rows.map((row) => ({
    ...row,
    origin: "custom",
    nameEn: "",
    municipality: "",
    municipalityEn: "",
  }));
}
