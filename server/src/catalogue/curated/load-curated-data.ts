import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { curatedDataSchema, type CuratedData } from "./curated-schema.js";

// src/ and dist/ have the same depth, so this resolves to server/data from both.
const DATA_DIRECTORY = fileURLToPath(new URL("../../../data", import.meta.url));
const FEATURED_DIRECTORY = path.join(DATA_DIRECTORY, "featured");

/** Reads and validates the project's own catalogue content in server/data. */
export function loadCuratedData(): CuratedData {
  const featuredFileNames = readdirSync(FEATURED_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".json"))
    .sort();

  return curatedDataSchema.parse({
    featuredShrines: featuredFileNames.flatMap((fileName) =>
      readJsonFile(FEATURED_DIRECTORY, fileName),
    ),
    collections: readJsonFile(DATA_DIRECTORY, "collections.json"),
    deities: readJsonFile(DATA_DIRECTORY, "deities.json"),
    traditions: readJsonFile(DATA_DIRECTORY, "traditions.json"),
    ranks: readJsonFile(DATA_DIRECTORY, "ranks.json"),
  });
}

function readJsonFile(directory: string, fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(directory, fileName), "utf8"));
}
