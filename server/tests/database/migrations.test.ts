import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { expect, onTestFinished, test } from "vitest";
import {
  assertDatabaseMigrated,
  migrateDatabase,
  MIGRATION_DIRECTORY,
} from "../../src/database/migrate.js";
import { listChanges } from "../../src/sync/list-changes.js";
import { createVisitInput } from "../support/fixtures.js";
import { createEmptyDatabase } from "../support/test-database.js";

async function createDatabase() {
  const { database, drop } = await createEmptyDatabase();
  onTestFinished(drop);
  return database;
}

async function migrateUpTo(database, tag: string) {
  const migrationsFolder = await mkdtemp(path.join(tmpdir(), "yashiro-migrations-"));
  onTestFinished(() => rm(migrationsFolder, { recursive: true }));
  await cp(MIGRATION_DIRECTORY, migrationsFolder, { recursive: true });
  const journalPath = path.join(migrationsFolder, "meta/_journal.json");
  const journal = JSON.parse(await readFile(journalPath, "utf8"));
  const entries = journal.entries.filter((entry) => entry.tag <= tag);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
  await migrate(database, { migrationsFolder });
}

test("visits and photos from before the wish list survive its migration", async () => {
  const database = await createDatabase();
  await migrateUpTo(database, "0001_accounts_visits_photos");
  const pool = database.$client;
  const { updatedAt, ...content } = createVisitInput();
  const [visitId, photoId] = [crypto.randomUUID(), crypto.randomUUID()];
  const {
    rows: [account],
  } = await pool.query("insert into accounts (email) values ('a@example.com') returning id, epoch");
  await pool.query(
    "insert into visits (account_id, id, content, updated_at, revision) values ($1, $2, $3, $4, 1)",
    [account.id, visitId, content, Date.parse(updatedAt)],
  );
  await pool.query(
    "insert into photos (account_id, id, visit_id, file_name) values ($1, $2, $3, 'a.jpg')",
    [account.id, photoId, visitId],
  );
  await expect(assertDatabaseMigrated(database)).rejects.toThrow("pending migrations");

  await migrateDatabase(database);
  expect(await listChanges(database, { ...account, revision: 1 }, undefined)).toMatchObject({
    visits: [{ id: visitId, ...createVisitInput(), photos: [{ id: photoId, deleted: false }] }],
    savedShrines: [],
    customShrines: [],
  });
});

test("concurrent migrations all succeed", async () => {
  const database = await createDatabase();
  await Promise.all([1, 2, 3].map(() => migrateDatabase(database)));
  await expect(assertDatabaseMigrated(database)).resolves.toBeUndefined();
});
