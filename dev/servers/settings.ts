import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { parseEnv } from "node:util";

import { pickBy } from "es-toolkit";

import { SERVER_DIRECTORY, type Variables } from "./processes";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/yashiro";

/** Returns the non-empty variables of the environment and of `directory`/.env, in that priority. */
export function readVariables(directory: string): Variables {
  const filePath = path.join(directory, ".env");
  const fileVariables = existsSync(filePath) ? parseEnv(readFileSync(filePath, "utf8")) : {};
  return { ...pickBy(fileVariables as Variables, Boolean), ...pickBy(process.env, Boolean) };
}

export function getDatabaseUrl(): string {
  const databaseUrl = readVariables(SERVER_DIRECTORY).DATABASE_URL ?? DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl)) {
    throw new Error(`DATABASE_URL is not a URL. Expected the form ${DEFAULT_DATABASE_URL}.`);
  }
  return databaseUrl;
}
