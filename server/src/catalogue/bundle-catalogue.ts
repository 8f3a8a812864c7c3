import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { OperatorError } from "../operator-error.js";
import { catalogueSchema, type Catalogue } from "./catalogue-schema.js";
import { parseJson } from "./sources/parse-json.js";

/** Reads a saved `GET /catalogue` body. */
export async function readCatalogueFile(filePath: string): Promise<Catalogue> {
  try {
    return parseJson(new TextDecoder().decode(await readFile(filePath)), catalogueSchema);
  } catch (error) {
    throw new OperatorError(`Catalogue ${filePath} is refused: ${(error as Error).message}`);
  }
}

/** The version has a file of its own, so that the app need not load the catalogue to compare it. */
export async function writeBundle(catalogue: Catalogue, outputDirectory: string): Promise<void> {
  const { version, kind } = catalogue;
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, "bundled-catalogue.json"),
    `${JSON.stringify(catalogue, null, kind === "featured" ? 2 : 0)}\n`,
  );
  await writeFile(
    path.join(outputDirectory, "bundled-catalogue-version.json"),
    `${JSON.stringify({ version, kind })}\n`,
  );
}
