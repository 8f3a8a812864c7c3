import { copyFileSync } from "node:fs";
import path from "node:path";

import { range } from "es-toolkit";

import { applyMigrations } from "@/store/migrations/apply-migrations";
import { MIGRATIONS } from "@/store/migrations/migration-list";
import type { SqliteConnection } from "@/store/sqlite-connection";
import { executeStatement } from "@/store/statements";
import { installShrines, listShrineIds } from "@/tests/support/catalogue-store";
import { openNodeSqlite } from "@/tests/support/node-sqlite";
import { createTemporaryDirectory } from "@/tests/support/temporary-files";
import { createTestStore } from "@/tests/support/test-store";

/**
 * The app wrote this file at user_version 3. It holds the shrines `kaga`, `kamo` and `suwa-10` to
 * `suwa-49` (south to north), a visit to `suwa-20`, and a row in every other user table.
 */
function openVersion3() {
  const filePath = path.join(createTemporaryDirectory(), "yashiro.db");
  copyFileSync(path.join(__dirname, "fixtures/version-3.db"), filePath);
  return openNodeSqlite(filePath);
}

async function readTables(connection: SqliteConnection) {
  const names = await executeStatement(
    connection,
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowsByTable: Record<string, unknown> = {};
  for (const [name] of names) {
    rowsByTable[`${name}`] = await executeStatement(connection, `SELECT * FROM ${name}`);
  }
  return rowsByTable;
}

function readColumns(connection: SqliteConnection) {
  return executeStatement(
    connection,
    `SELECT tables.name, columns.* FROM sqlite_schema AS tables, pragma_table_info(tables.name)
      AS columns WHERE tables.type = 'table' ORDER BY tables.name, cid`,
  );
}

test("the released migrations still create the released tables", async () => {
  const connection = openNodeSqlite();

  await applyMigrations(connection, MIGRATIONS.slice(0, 3));

  expect(await readColumns(connection)).toEqual(await readColumns(openVersion3()));
});

test("migrating keeps every row of every table", async () => {
  const connection = openVersion3();
  const expectedTables = await readTables(connection);

  await applyMigrations(connection, MIGRATIONS);

  expect(await readTables(connection)).toMatchObject(expectedTables);
});

test.each([
  ["rare text by name", { text: "ka" }, ["kaga", "kamo"]],
  [
    "rare text by distance",
    { text: "ka", sortOrder: "distance", origin: { lat: 35, lng: 138 } },
    ["kamo", "kaga"],
  ],
  ["common text", { text: "suwa" }, range(10, 50).map((index) => `suwa-${index}`)],
  ["common text with a filter", { text: "suwa", visitedFilter: "visited" }, ["suwa-20"]],
] as const)("the migrated catalogue finds %s", async (_name, query, expectedIds) => {
  const store = await createTestStore({ connection: openVersion3() });

  expect(await listShrineIds(store, query, 1)).toEqual(expectedIds);
});

test("the migrated catalogue can be replaced", async () => {
  const store = await createTestStore({ connection: openVersion3() });

  await installShrines(store, [{ id: "kashima", nameEn: "Kashima Jingu" }]);

  expect(await listShrineIds(store, { text: "ka" })).toEqual(["kashima"]);
});
