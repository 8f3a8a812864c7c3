import { fileURLToPath } from "node:url";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { OperatorError } from "../operator-error.js";
import type { Database } from "./client.js";

export const MIGRATION_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Applies the pending migrations in one transaction. Concurrent callers wait for each other. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATION_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

async function countAppliedMigrations({ $client: pool }: Database): Promise<number> {
  const table = await pool.query(
    "select where to_regclass('drizzle.__drizzle_migrations') is not null",
  );
  if (table.rowCount === 0) return 0;
  return (await pool.query("select id from drizzle.__drizzle_migrations")).rows.length;
}

export async function assertDatabaseMigrated(database: Database): Promise<void> {
  const migrationCount = readMigrationFiles({ migrationsFolder: MIGRATION_DIRECTORY }).length;
  if ((await countAppliedMigrations(database)) < migrationCount) {
    throw new OperatorError("The database has pending migrations. Run `npm run db:migrate`.");
  }
}
