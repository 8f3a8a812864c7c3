import { existsSync } from "node:fs";
import { loadDatabaseUrl } from "../config.js";
import { connectDatabase, type Database } from "../database/client.js";
import { createLogger } from "../logger.js";
import { OperatorError } from "../operator-error.js";

/** Runs a command with the variables of `.env`, which never override those already set. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  if (existsSync(".env")) process.loadEnvFile(".env");
  try {
    await command();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exitCode = 1;
  }
}

/** Runs a command on the database of DATABASE_URL and disconnects afterwards. */
export function runDatabaseCommand(command: (database: Database) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const database = await connectDatabase(loadDatabaseUrl(process.env), createLogger("warn"));
    try {
      await command(database);
    } finally {
      await database.$client.end();
    }
  });
}
