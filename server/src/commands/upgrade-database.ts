import { seedFeaturedCatalogue } from "../catalogue/featured-catalogue.js";
import type { Database } from "../database/client.js";
import { migrateDatabase } from "../database/migrate.js";

/** Migrates, then publishes the featured catalogue unless a national one is being served. */
export async function upgradeDatabase(database: Database): Promise<void> {
  await migrateDatabase(database);
  await seedFeaturedCatalogue(database);
}
