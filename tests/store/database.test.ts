import fs from "node:fs/promises";
import path from "node:path";

import { type Database, openDatabase, type QueryBuilder } from "@/store/database";
import { savedShrines } from "@/store/user-tables";
import { openNodeSqlite } from "@/tests/support/node-sqlite";
import { createTemporaryDirectory } from "@/tests/support/temporary-files";

let database: Database;

beforeEach(async () => {
  database = await openDatabase(openNodeSqlite());
});

async function insertRow(transaction: QueryBuilder, id: string) {
  await transaction
    .insert(savedShrines)
    .values({ id, updatedAt: 1, deleted: false, syncState: "local" });
}

function writeAndFail(id: string) {
  return database.write("userEdit", async (transaction) => {
    await insertRow(transaction, id);
    await new Promise(setImmediate);
    throw new Error("Callback failed.");
  });
}

const listIds = async () =>
  (await database.reader.select().from(savedShrines)).map((row) => row.id);

test("a failed write is rolled back without affecting an overlapping one", async () => {
  const results = await Promise.allSettled([
    writeAndFail("failed"),
    database.write("userEdit", (transaction) => insertRow(transaction, "committed")),
  ]);

  expect(results.map((result) => result.status)).toEqual(["rejected", "fulfilled"]);
  expect(await listIds()).toEqual(["committed"]);
});

test("a read never sees an open transaction", async () => {
  const write = writeAndFail("uncommitted").catch(() => undefined);
  await new Promise(setImmediate);

  expect(await listIds()).toEqual([]);
  await write;
});

test("a listener hears the kind of each commit until it unsubscribes", async () => {
  const listener = jest.fn();
  const unsubscribe = database.subscribe(listener);

  await database.write("sync", (transaction) => insertRow(transaction, "first"));
  await writeAndFail("second").catch(() => undefined);
  unsubscribe();
  await database.write("userEdit", (transaction) => insertRow(transaction, "third"));

  expect(listener.mock.calls).toEqual([["sync"]]);
});

test("a full database reports its own error and stays usable", async () => {
  const connection = openNodeSqlite();
  database = await openDatabase(connection);
  await connection.executeScript("PRAGMA max_page_count = 1");

  await expect(
    database.write("userEdit", (transaction) => insertRow(transaction, "x".repeat(100_000))),
  ).rejects.toMatchObject({ cause: { message: "database or disk is full" } });

  await database.write("userEdit", (transaction) => insertRow(transaction, "small"));
  expect(await listIds()).toEqual(["small"]);
});

test("a damaged file is refused and left as it is", async () => {
  const filePath = path.join(createTemporaryDirectory(), "yashiro.db");
  const content = "This is not a database. ".repeat(100);
  await fs.writeFile(filePath, content);

  await expect(openDatabase(openNodeSqlite(filePath))).rejects.toThrow("not a database");
  expect(await fs.readFile(filePath, "utf8")).toBe(content);
});
