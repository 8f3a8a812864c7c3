import { runTransaction, type Database } from "../database/client.js";
import { assembleCatalogue, convertFeaturedShrine } from "./assemble-catalogue.js";
import type { Catalogue, CatalogueVersion } from "./catalogue-schema.js";
import type { CuratedData } from "./curated/curated-schema.js";
import { loadCuratedData } from "./curated/load-curated-data.js";
import { createRelease } from "./publish/create-release.js";
import { decodeRelease, lockRelease, replaceRelease } from "./publish/release-store.js";

/**
 * Dates the featured catalogue, so that the app's bundle and a new server have the same version.
 * Move it to a later month when an app release changes server/data.
 */
const FEATURED_RELEASE_DATE = new Date("2027-01-01T00:00:00Z");

export function buildFeaturedCatalogue(curated: CuratedData, previous?: Catalogue): Catalogue {
  const shrines = curated.featuredShrines.map(convertFeaturedShrine);
  const draft = assembleCatalogue({ kind: "featured", shrines, redirects: [] }, curated);
  return createRelease(draft, previous, previous ? new Date() : FEATURED_RELEASE_DATE);
}

/** Publishes the featured catalogue unless a national one is served. Returns what is served. */
export function seedFeaturedCatalogue(
  database: Database,
  curated: CuratedData = loadCuratedData(),
): Promise<CatalogueVersion> {
  return runTransaction(database, async (transaction) => {
    const release = await lockRelease(transaction);
    if (release?.kind === "national") return { version: release.version, kind: release.kind };
    const catalogue = buildFeaturedCatalogue(curated, release && (await decodeRelease(release)));
    if (catalogue.version !== release?.version) await replaceRelease(transaction, catalogue, {});
    return { version: catalogue.version, kind: catalogue.kind };
  });
}
