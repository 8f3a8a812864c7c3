import { getTableConfig } from "drizzle-orm/sqlite-core";

import { openDatabase } from "@/store/database";
import { applyMigrations } from "@/store/migrations/apply-migrations";
import { MIGRATIONS } from "@/store/migrations/migration-list";
import { executeStatement } from "@/store/statements";
import { accounts, SYNCED_TABLES, visitDrafts } from "@/store/user-tables";
import { getVisit } from "@/store/visits";
import { openNodeSqlite } from "@/tests/support/node-sqlite";

test.each([...SYNCED_TABLES, accounts, visitDrafts].map((table) => getTableConfig(table)))(
  "the Drizzle table $name matches the migrated schema",
  async ({ name, columns }) => {
    const connection = openNodeSqlite();
    await applyMigrations(connection, MIGRATIONS);

    const migratedColumns = await executeStatement(
      connection,
      `SELECT name, lower(type), "notnull", pk FROM pragma_table_info(?)`,
      [name],
    );

    const expectedColumns = columns.map((column) => [
      column.name,
      column.getSQLType(),
      Number(column.notNull),
      Number(column.primary),
    ]);
    expect(migratedColumns.map(String).sort()).toEqual(expectedColumns.map(String).sort());
  },
);

test("a database written at version 2 opens with its visit, photo and account", async () => {
  const connection = openNodeSqlite();
  await applyMigrations(connection, MIGRATIONS.slice(0, 2));
  await connection.executeScript(`
    INSERT INTO visits VALUES ('v', 's', '{"name":"八幡神社","prefectureCode":14,"lat":35,"lng":139}',
      '2024-05-16', 4, '晴れ', '["omikuji"]', 1, 2, 0, 'pending', NULL);
    INSERT INTO photos VALUES ('p', 'v', 0, 40, 30, NULL, 1, 'key', 2, 0, 'synced', NULL);
    INSERT INTO accounts VALUES (1, 'subject', 'a@example.com', 1, 'active', 'cursor', NULL);
  `);

  const { reader } = await openDatabase(connection);

  expect(await getVisit(reader, "v")).toEqual({
    id: "v",
    shrineId: "s",
    shrineSnapshot: { name: "八幡神社", prefectureCode: 14, lat: 35, lng: 139 },
    visitDate: "2024-05-16",
    rating: 4,
    notes: "晴れ",
    tags: ["omikuji"],
    createdAt: 1,
    updatedAt: 2,
    syncState: "pending",
    photos: [
      { id: "p", width: 40, height: 30, takenAt: null, isGoshuin: false, hasLocalFile: true },
    ],
  });
  expect(await reader.select().from(accounts)).toMatchObject([{ cursor: "cursor" }]);
});

test("a script that fails halfway leaves nothing of itself", async () => {
  const connection = openNodeSqlite();
  const scripts = ["CREATE TABLE first (id)", "CREATE TABLE second (id); INVALID"];

  await expect(applyMigrations(connection, scripts)).rejects.toThrow("syntax error");

  expect(await executeStatement(connection, "SELECT name FROM sqlite_schema")).toEqual([["first"]]);
  expect(await executeStatement(connection, "PRAGMA user_version")).toEqual([[1]]);
});

test("a database from a newer app is refused", async () => {
  const connection = openNodeSqlite();
  await connection.executeScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(openDatabase(connection)).rejects.toThrow("is newer than");
});
