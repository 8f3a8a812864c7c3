import { existsSync } from "node:fs";
import { loadConfig, loadDatabaseUrl } from "../config.js";
import { createContext, type AppContext } from "../context.js";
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

/** Runs a command that needs only DATABASE_URL, and disconnects afterwards. */
export function runDatabaseCommand(command: (database: Database) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const database = await connectDatabase(loadDatabaseUrl(process.env), createLogger("warn"));
    await command(database).finally(() => database.$client.end());
  });
}

/** Runs a command that needs the server's whole configuration, and disconnects afterwards. */
export function runServerCommand(command: (context: AppContext) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const config = loadConfig(process.env);
    const logger = createLogger(config.LOG_LEVEL);
    const database = await connectDatabase(config.DATABASE_URL, logger);
    await command(createContext(config, logger, database)).finally(() => database.$client.end());
  });
}
