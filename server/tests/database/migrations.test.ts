import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { expect, onTestFinished, test } from "vitest";
import { authenticateRequest } from "../../src/accounts/sessions.js";
import {
  assertDatabaseMigrated,
  migrateDatabase,
  MIGRATION_DIRECTORY,
} from "../../src/database/migrate.js";
import { listChanges } from "../../src/sync/list-changes.js";
import { createVisitInput } from "../support/fixtures.js";
import { createEmptyDatabase } from "../support/test-database.js";

/** Each released migration's journal time and SHA-256. Append to it at a release; never edit it. */
const RELEASED_MIGRATIONS = [
  [1799588369799, "e96e69db825d990b906edaf8f98f4487d38a76ef0f63a30aa1b18bab5407e0ca"],
  [1799588745764, "39f9181efce9437f5650dcad57f23862fa1c74b6dd1d0afb005f609c3e1049d1"],
  [1799588748691, "e2fa3727837a2f7d22a4dea70fa37c9a761775afa699b36594e6f599887dc392"],
];

const migrations = readMigrationFiles({ migrationsFolder: MIGRATION_DIRECTORY });

async function createDatabase() {
  const { database, drop } = await createEmptyDatabase();
  onTestFinished(drop);
  return database;
}

async function migrateUpTo(database, tag: string) {
  const directory = await mkdtemp(path.join(tmpdir(), "yashiro-migrations-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(MIGRATION_DIRECTORY, directory, { recursive: true });
  const journalPath = path.join(directory, "meta/_journal.json");
  const journal = JSON.parse(await readFile(journalPath, "utf8"));
  const entries = journal.entries.filter((entry) => entry.tag <= tag);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
  await migrate(database, { migrationsFolder: directory });
}

async function createReleasedDatabase() {
  const database = await createDatabase();
  await migrateUpTo(database, "0002_saved_and_custom_shrines");
  await database.$client.query(
    await readFile(new URL("released-rows.sql", import.meta.url), "utf8"),
  );
  return database;
}

async function readRowsByTable({ $client: pool }) {
  const tables = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const rowsByTable = {};
  for (const { tablename } of tables.rows) {
    rowsByTable[tablename] = (await pool.query(`select * from ${tablename} order by 1, 2`)).rows;
  }
  return rowsByTable;
}

test("the released migrations are unchanged", () => {
  const entries = migrations.map(({ folderMillis, hash }) => [folderMillis, hash]);
  expect(entries.slice(0, RELEASED_MIGRATIONS.length)).toEqual(RELEASED_MIGRATIONS);
});

test("journal times ascend, because Drizzle skips a migration that predates an applied one", () => {
  const times = migrations.map((migration) => migration.folderMillis);
  expect(times).toEqual([...new Set(times)].toSorted((left, right) => left - right));
});

test("migrating a released database keeps every value of every table", async () => {
  const database = await createReleasedDatabase();
  const expectedRows = await readRowsByTable(database);
  expect(Object.values(expectedRows)).not.toContainEqual([]);

  await migrateDatabase(database);

  expect(await readRowsByTable(database)).toMatchObject(expectedRows);
});

test("a released database serves a released session its records after migrating", async () => {
  const database = await createReleasedDatabase();
  await migrateDatabase(database);

  const request = { headers: { authorization: "Bearer released-token" } };
  const account = await authenticateRequest(database, request);
  const cursor = "00000000-0000-4000-8000-0000000000e1.0";

  expect(await listChanges(database, account, cursor)).toMatchObject({
    visits: [
      {
        notes: "初詣\0",
        updatedAt: "2027-01-01T00:00:00.001Z",
        photos: [{ deleted: true }, { width: 2048, sortOrder: 1, isGoshuin: true }],
      },
      { deleted: true },
    ],
    savedShrines: [{ shrineId: "wd-Q1", deleted: false }, { deleted: true }],
    customShrines: [{ name: "山の祠" }, { deleted: true }],
  });
});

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
