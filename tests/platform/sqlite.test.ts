import { openDatabaseAsync } from "expo-sqlite";

import { openSqlite } from "@/platform/native/sqlite";
import { executeStatement } from "@/store/statements";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [["a", 1]] })),
    finalizeAsync: jest.fn(),
  };
  const database = {
    prepareAsync: jest.fn(async () => statement),
    execAsync: jest.fn(),
    closeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as never);
  return { connection: await openSqlite(), database, statement };
}

test("binds the parameters and returns rows as arrays", async () => {
  const { connection, database, statement } = await openConnection();

  expect(await executeStatement(connection, "SELECT ?, ?", ["a", 1])).toEqual([["a", 1]]);
  expect(database.prepareAsync).toHaveBeenCalledWith("SELECT ?, ?");
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(["a", 1]);
});

test("finalizes a statement that fails", async () => {
  const { connection, statement } = await openConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error("SQLITE_FULL"));

  await expect(executeStatement(connection, "INSERT")).rejects.toThrow("SQLITE_FULL");
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test("runs a script without preparing it", async () => {
  const { connection, database } = await openConnection();
  await connection.executeScript("BEGIN; COMMIT;");

  expect(database.execAsync).toHaveBeenCalledWith("BEGIN; COMMIT;");
});

test("closes the database", async () => {
  const { connection, database } = await openConnection();
  await connection.close();

  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
