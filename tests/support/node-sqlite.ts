import BetterSqlite from "better-sqlite3";

import type { SqliteConnection, SqlValue } from "@/store/sqlite-connection";

/**
 * Rethrows as a plain Error, as expo-sqlite does. The addon keeps the error class of the first
 * test file that loaded it, which `toThrow` does not recognise in later files.
 */
async function callDriver<Result>(callback: () => Result): Promise<Result> {
  try {
    return callback();
  } catch (error) {
    throw new Error((error as Error).message, { cause: error });
  }
}

/** Opens `filePath`, by default a private in-memory database. */
export function openNodeSqlite(filePath = ":memory:"): SqliteConnection {
  const database = new BetterSqlite(filePath);
  // better-sqlite3 turns foreign keys on; SQLite on the phone starts with them off.
  database.pragma("foreign_keys = OFF");
  return {
    executeScript: (sql) => callDriver(() => void database.exec(sql)),
    executeStatement: (sql, parameters) =>
      callDriver(() => {
        const statement = database.prepare<[SqlValue[]], SqlValue[]>(sql);
        if (statement.reader) return statement.raw().all(parameters);
        statement.run(parameters);
        return [];
      }),
    close: () => callDriver(() => void database.close()),
  };
}
