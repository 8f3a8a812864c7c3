import path from "node:path";

import { memoize } from "es-toolkit";

import type { Catalogue } from "@/model/catalogue";
import { installBundledCatalogue, installCatalogue } from "@/store/catalogue/install-catalogue";
import { openDatabase } from "@/store/database";

import { openNodeSqlite } from "./node-sqlite";
import { createTemporaryDirectory } from "./temporary-files";

/**
 * Returns the path of a database file that holds `catalogue`, by default the bundled one. A test
 * file installs each catalogue once, and its tests start from copies.
 */
export const getCatalogueTemplatePath = memoize(async (catalogue: Catalogue | undefined) => {
  const filePath = path.join(createTemporaryDirectory(), "template.db");
  const database = await openDatabase(openNodeSqlite(filePath));
  if (catalogue) await installCatalogue(database, catalogue, { downloadedAt: Date.now() });
  else await installBundledCatalogue(database);
  await database.close();
  return filePath;
});
