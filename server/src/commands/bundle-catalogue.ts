import { fileURLToPath } from "node:url";
import { readCatalogueFile, writeBundle } from "../catalogue/bundle-catalogue.js";
import { loadCuratedData } from "../catalogue/curated/load-curated-data.js";
import { buildFeaturedCatalogue } from "../catalogue/featured-catalogue.js";
import { parseOptions } from "./parse-options.js";
import { runCommand } from "./run-command.js";

const OUTPUT_DIRECTORY = fileURLToPath(new URL("../../../assets/catalogue", import.meta.url));

await runCommand(async () => {
  const catalogueFile = parseOptions({ "catalogue-file": { type: "string" } })["catalogue-file"];
  const catalogue =
    catalogueFile === undefined
      ? buildFeaturedCatalogue(loadCuratedData())
      : await readCatalogueFile(catalogueFile);
  await writeBundle(catalogue, OUTPUT_DIRECTORY);
  console.log(
    `Bundled the ${catalogue.kind} catalogue ${catalogue.version} (${catalogue.shrines.length} shrines) in ${OUTPUT_DIRECTORY}.`,
  );
});
