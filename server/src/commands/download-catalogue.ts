import { setTimeout as sleep } from "node:timers/promises";
import { downloadSources } from "../catalogue/download/download-sources.js";
import { DEFAULT_SERVICE_URLS } from "../catalogue/download/source-requests.js";
import { OperatorError } from "../operator-error.js";
import { parseOptions, requireOption } from "./parse-options.js";
import { runCommand } from "./run-command.js";

await runCommand(async () => {
  const options = parseOptions({
    "output-directory": { type: "string" },
    contact: { type: "string" },
    "overpass-url": { type: "string", default: DEFAULT_SERVICE_URLS.overpassUrl },
    "wikidata-url": { type: "string", default: DEFAULT_SERVICE_URLS.wikidataUrl },
    "towns-url": { type: "string", default: DEFAULT_SERVICE_URLS.townsUrl },
  });
  const outputDirectory = requireOption(options, "output-directory");
  const urls = {
    overpassUrl: options["overpass-url"],
    wikidataUrl: options["wikidata-url"],
    townsUrl: options["towns-url"],
  };
  const invalidUrl = Object.values(urls).find((url) => !URL.canParse(url));
  if (invalidUrl !== undefined) throw new OperatorError(`"${invalidUrl}" is not a URL.`);

  await downloadSources({
    outputDirectory,
    urls,
    userAgent: `YashiroCatalogueBot/1.0 (${options.contact ?? "Shinto shrine catalogue import"})`,
    sleep,
    reportProgress: console.log,
  });
  console.log(`The sources are in ${outputDirectory}.`);
});
