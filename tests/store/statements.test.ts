import { range } from "es-toolkit";

import { createCachingExecutor } from "@/store/statements";
import { openNodeSqlite } from "@/tests/support/node-sqlite";

function createSpiedExecutor() {
  const connection = openNodeSqlite();
  const finalize = jest.fn(async () => undefined);
  const prepareStatement = jest.fn(async (sql: string) => ({
    ...(await connection.prepareStatement(sql)),
    finalize,
  }));
  const execute = createCachingExecutor({ ...connection, prepareStatement });
  return { connection, execute, prepareStatement, finalize };
}

test("a repeated statement is prepared once and takes new parameters", async () => {
  const { execute, prepareStatement } = createSpiedExecutor();

  await execute("SELECT ?", ["first"]);

  expect(await execute("SELECT ?", ["second"])).toEqual([["second"]]);
  expect(prepareStatement).toHaveBeenCalledTimes(1);
});

test("old statements are finalized as new ones arrive", async () => {
  const { execute, finalize } = createSpiedExecutor();

  for (const index of range(1000)) await execute(`SELECT ${index}`, []);

  expect(finalize.mock.calls.length).toBeGreaterThanOrEqual(800);
});

test("a statement runs again after it has failed", async () => {
  const { execute } = createSpiedExecutor();

  await expect(execute("SELECT json(?)", ["{"])).rejects.toThrow("malformed JSON");

  expect(await execute("SELECT json(?)", ["{}"])).toEqual([["{}"]]);
});

test("a statement reads the table that has replaced its own", async () => {
  const { connection, execute } = createSpiedExecutor();
  await connection.executeScript("CREATE TABLE items AS SELECT 'old' AS name");
  await execute("SELECT name FROM items", []);

  await connection.executeScript("DROP TABLE items; CREATE TABLE items AS SELECT 'new' AS name");

  expect(await execute("SELECT name FROM items", [])).toEqual([["new"]]);
});
