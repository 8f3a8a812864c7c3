import { randomUUID } from "node:crypto";
import { connectDatabase } from "../../src/database/client.js";
import { migrateDatabase } from "../../src/database/migrate.js";
import { createLogger } from "../../src/logger.js";

const DEFAULT_URL = "postgres://postgres:postgres@127.0.0.1:5432/yashiro";
const logger = createLogger("silent");

function getDatabaseUrl(name: string) {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_URL);
  url.pathname = name;
  return url.href;
}

async function executeOnServer(statement: string) {
  const { $client: pool } = await connectDatabase(getDatabaseUrl("postgres"), logger);
  await pool.query(statement).finally(() => pool.end());
}

/** Creates a throwaway database with no tables on the PostgreSQL server of DATABASE_URL. */
export async function createEmptyDatabase() {
  const name = `yashiro_test_${randomUUID().replaceAll("-", "")}`;
  await executeOnServer(`create database ${name}`);
  const url = getDatabaseUrl(name);
  const database = await connectDatabase(url, logger);
  async function drop() {
    await database.$client.end();
    await executeOnServer(`drop database ${name} with (force)`);
  }
  return { database, url, drop };
}

export async function createTestDatabase() {
  const testDatabase = await createEmptyDatabase();
  await migrateDatabase(testDatabase.database);
  return testDatabase;
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
