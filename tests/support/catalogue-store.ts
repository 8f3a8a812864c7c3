import { createCatalogue, createCatalogueShrine } from "@/bench/catalogue-factory";
import type { Catalogue } from "@/model/catalogue";
import { arrangeSearchSections } from "@/model/search/search-sections";
import { UNFILTERED_QUERY, type ShrinePage, type ShrineQuery } from "@/model/search/shrine-query";
import { installCatalogue } from "@/store/catalogue/install-catalogue";
import { findSearchHighlights } from "@/store/catalogue/search-highlights";
import { listShrines } from "@/store/catalogue/shrine-list";
import {
  createCustomShrineId,
  saveCustomShrine,
  type CustomShrineEdit,
} from "@/store/custom-shrines";
import type { Store } from "@/store/store";

import { readAllPages } from "./read-all-pages";
import { createTestStore } from "./test-store";
import { recordVisit } from "./visit-edits";

export type ShrineFields = Parameters<typeof createCatalogueShrine>[0];

export function installShrines(
  store: Store,
  shrines: ShrineFields[],
  fields: Partial<Catalogue> = {},
) {
  const catalogue = createCatalogue({ ...fields, shrines: shrines.map(createCatalogueShrine) });
  return installCatalogue(store.database, catalogue, { downloadedAt: 1000 });
}

export async function createCatalogueStore(
  shrines: ShrineFields[],
  fields: Partial<Catalogue> = {},
) {
  const store = await createTestStore();
  await installShrines(store, shrines, fields);
  return store;
}

export function visitShrine(store: Store, shrineId: string) {
  return recordVisit(store, {}, shrineId);
}

export async function addCustomShrine(store: Store, fields: Partial<CustomShrineEdit> = {}) {
  const id = createCustomShrineId(store);
  await saveCustomShrine(store, {
    id,
    name: "裏山の祠",
    prefectureCode: 26,
    lat: 35,
    lng: 135.7,
    ...fields,
  });
  return id;
}

export function listAllPages(store: Store, fields: Partial<ShrineQuery>, pageSize?: number) {
  const query = { ...UNFILTERED_QUERY, ...fields };
  return readAllPages((cursor: ShrinePage["nextCursor"]) =>
    listShrines(store.database.reader, query, cursor, pageSize),
  );
}

export async function listShrineIds(store: Store, fields: Partial<ShrineQuery>, pageSize?: number) {
  const pages = await listAllPages(store, fields, pageSize);
  return pages.flatMap((page) => page.shrines.map((shrine) => shrine.id));
}

/** Returns the List screen's sections once every page has loaded. */
export async function searchSections(store: Store, fields: Partial<ShrineQuery>) {
  const query = { ...UNFILTERED_QUERY, ...fields };
  const highlights = await findSearchHighlights(store.database.reader, query);
  return arrangeSearchSections(highlights, await listAllPages(store, fields));
}
