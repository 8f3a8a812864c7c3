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
import { saveVisit } from "@/store/visits";

import { createTestStore } from "./test-store";
import { SHRINE_SNAPSHOT } from "./visit-edits";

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

export async function visitShrine(store: Store, shrineId: string) {
  const id = store.createUuid();
  await saveVisit(store, {
    id,
    shrineId,
    shrineSnapshot: SHRINE_SNAPSHOT,
    content: { visitDate: "2024-05-16", rating: 4, notes: "", tags: [], photos: [] },
    removedPhotoIds: [],
  });
  return id;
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

export async function listAllPages(store: Store, fields: Partial<ShrineQuery>, pageSize?: number) {
  const pages: ShrinePage[] = [];
  let cursor: ShrinePage["nextCursor"] = null;
  do {
    const query = { ...UNFILTERED_QUERY, ...fields };
    const page: ShrinePage = await listShrines(store.database.reader, query, cursor, pageSize);
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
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
