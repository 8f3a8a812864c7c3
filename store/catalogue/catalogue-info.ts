import { getTableColumns } from "drizzle-orm";

import type { CatalogueMeta, Prefecture, Region } from "@/model/catalogue";
import type { ShrineCollection } from "@/model/shrine";
import {
  catalogueMeta,
  collections,
  prefectures,
  regions,
} from "@/store/catalogue/catalogue-tables";
import type { QueryBuilder } from "@/store/database";

/** Returns null until a catalogue is installed. */
export async function getCatalogueMeta(reader: QueryBuilder): Promise<CatalogueMeta | null> {
  const [meta] = await reader.select().from(catalogueMeta);
  return meta ?? null;
}

export async function listPrefectures(reader: QueryBuilder): Promise<Prefecture[]> {
  return reader.select().from(prefectures).orderBy(prefectures.code);
}

export async function listRegions(reader: QueryBuilder): Promise<Region[]> {
  return reader.select().from(regions).orderBy(regions.order);
}

export async function listCollections(reader: QueryBuilder): Promise<ShrineCollection[]> {
  const { order, ...fields } = getTableColumns(collections);
  return reader.select(fields).from(collections).orderBy(order);
}
