import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, it } from "vitest";
import { readCatalogueFile, writeBundle } from "../../src/catalogue/bundle-catalogue.js";
import { buildFeaturedCatalogue } from "../../src/catalogue/featured-catalogue.js";
import { createCuratedData } from "./record-fixtures.js";
import { createTemporaryDirectory } from "./source-fixtures.js";

it("builds the same featured catalogue every time, with its version beside it", async () => {
  const directory = await createTemporaryDirectory();
  await writeBundle(buildFeaturedCatalogue(createCuratedData()), directory);
  const catalogue = await readCatalogueFile(path.join(directory, "bundled-catalogue.json"));
  const version = await readFile(path.join(directory, "bundled-catalogue-version.json"), "utf8");
  expect(catalogue).toEqual(buildFeaturedCatalogue(createCuratedData()));
  expect(JSON.parse(version)).toEqual({ version: catalogue.version, kind: "featured" });
});

it("refuses an export without shrines, naming the file and the field", async () => {
  const filePath = path.join(await createTemporaryDirectory(), "export.json");
  const catalogue = { ...buildFeaturedCatalogue(createCuratedData()), shrines: [] };
  await writeFile(filePath, JSON.stringify(catalogue));
  await expect(readCatalogueFile(filePath)).rejects.toThrow(/export\.json is refused.*"shrines"/);
});
