import bundledVersion from "@/assets/catalogue/bundled-catalogue-version.json";
import {
  flattenRedirects,
  shouldReplaceCatalogue,
  type Catalogue,
  type CatalogueVersion,
} from "@/model/catalogue";
import { getCatalogueMeta } from "@/store/catalogue/catalogue-info";
import {
  catalogueMeta,
  collections,
  glossaryEntries,
  prefectures,
  regions,
  shrineRedirects,
} from "@/store/catalogue/catalogue-tables";
import { stageSearchIndex } from "@/store/catalogue/search-index";
import { applyShrineRedirects } from "@/store/catalogue/shrine-redirects";
import { stageShrines } from "@/store/catalogue/stage-shrines";
import {
  createStagingIndexes,
  createStagingTables,
  dropInactiveTables,
  insertStagingRows,
  swapStagingTables,
} from "@/store/catalogue/staging-tables";
import type { Database } from "@/store/database";

type InstallOptions = {
  /** Null for the catalogue that ships with the app. */
  downloadedAt: number | null;
  onProgress?: (fraction: number) => void;
};

function createGlossaryRows(catalogue: Catalogue): (typeof glossaryEntries.$inferSelect)[] {
  const noDescription = { descriptionEn: "", descriptionJa: "" };
  return [
    ...catalogue.deities.map((entry) => ({ ...entry, kind: "deity" as const, key: entry.nameJa })),
    ...catalogue.traditions.map((entry) => ({
      ...entry,
      kind: "tradition" as const,
      key: entry.id,
    })),
    ...catalogue.ranks.map((entry) => ({
      ...entry,
      ...noDescription,
      kind: "rank" as const,
      key: entry.nameJa,
    })),
  ];
}

function stageReferenceData(
  database: Database,
  catalogue: Catalogue,
  downloadedAt: number | null,
): Promise<void> {
  const meta = { ...catalogue, downloadedAt, shrineCount: catalogue.shrines.length };
  const collectionRows = catalogue.collections.map((entry, order) => ({ ...entry, order }));
  return database.write("internal", async (transaction) => {
    await insertStagingRows(transaction, catalogueMeta, [meta]);
    await insertStagingRows(transaction, regions, catalogue.regions);
    await insertStagingRows(transaction, prefectures, catalogue.prefectures);
    await insertStagingRows(transaction, collections, collectionRows);
    await insertStagingRows(transaction, glossaryEntries, createGlossaryRows(catalogue));
    await insertStagingRows(transaction, shrineRedirects, flattenRedirects(catalogue));
  });
}

/**
 * Replaces the stored catalogue. The new one is staged in short transactions, between which the
 * screens read the old one, and becomes visible in a single last transaction. Calls must not
 * overlap.
 */
export async function installCatalogue(
  database: Database,
  catalogue: Catalogue,
  { downloadedAt, onProgress = () => undefined }: InstallOptions,
): Promise<void> {
  await dropInactiveTables(database);
  try {
    await createStagingTables(database);
    await stageReferenceData(database, catalogue, downloadedAt);
    await stageShrines(database, catalogue, onProgress);
    await createStagingIndexes(database);
    await stageSearchIndex(database);
    await database.write("catalogue", async (transaction) => {
      await swapStagingTables(transaction);
      await applyShrineRedirects(transaction);
    });
    onProgress(1);
  } finally {
    // A failed clean-up must not change the outcome; the next launch repeats it.
    await dropInactiveTables(database).catch(() => undefined);
  }
}

/** Runs at launch: installs the app's own catalogue if it supersedes the stored one. */
export async function installBundledCatalogue(database: Database): Promise<void> {
  const installed = await getCatalogueMeta(database.reader);
  if (!shouldReplaceCatalogue(installed, bundledVersion as CatalogueVersion)) {
    await dropInactiveTables(database);
    return;
  }
  // Required here so that the other launches never evaluate the large module.
  const catalogue: Catalogue = require("@/assets/catalogue/bundled-catalogue.json");
  await installCatalogue(database, catalogue, { downloadedAt: null });
}
