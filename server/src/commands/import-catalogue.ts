import type { Shrine } from "../catalogue/catalogue-schema.js";
import { loadCuratedData } from "../catalogue/curated/load-curated-data.js";
import { importCatalogue } from "../catalogue/import/import-catalogue.js";
import { loadTokenizer } from "../catalogue/readings/tokenizer.js";
import { migrateDatabase } from "../database/migrate.js";
import { parseOptions, requireOption } from "./parse-options.js";
import { runDatabaseCommand } from "./run-command.js";

const SUMMARY_COUNTS: Record<string, (shrine: Shrine) => unknown> = {
  "known reading": (shrine) => !shrine.isReadingDerived,
  "exact address": (shrine) => !shrine.isAddressApproximate,
  deities: (shrine) => shrine.deities.length > 0,
  tradition: (shrine) => shrine.traditionId,
  rank: (shrine) => shrine.rank,
  "founding year": (shrine) => shrine.foundingYear,
  website: (shrine) => shrine.website,
  phone: (shrine) => shrine.phone,
};

await runDatabaseCommand(async (database) => {
  const options = parseOptions({
    "source-directory": { type: "string" },
    "allow-shrink": { type: "boolean", default: false },
  });
  const sourceDirectory = requireOption(options, "source-directory");
  await migrateDatabase(database);
  const { catalogue, isNewVersion, featuredWarnings } = await importCatalogue(database, {
    sourceDirectory,
    isShrinkAllowed: options["allow-shrink"],
    curated: loadCuratedData(),
    loadTokenizer,
    reportProgress: console.log,
  });

  for (const warning of featuredWarnings) console.warn(`Featured shrine ${warning}`);
  const { version, shrines, redirects } = catalogue;
  console.log(
    `${isNewVersion ? "Published" : "Nothing changed in"} version ${version}: ${shrines.length} shrines, ${redirects.length} redirects.`,
  );
  for (const [label, hasField] of Object.entries(SUMMARY_COUNTS)) {
    console.log(`  with ${label}: ${shrines.filter(hasField).length}`);
  }
});
