import BetterSqlite, { type Statement } from "better-sqlite3";

import type { SqliteConnection, SqliteStatement, SqlValue } from "@/store/sqlite-connection";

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

function wrapStatement(statement: Statement<SqlValue[], SqlValue[]>): SqliteStatement {
  return {
    execute: (parameters) =>
      callDriver(() => {
        if (statement.reader) return statement.raw().all(...parameters);
        statement.run(...parameters);
        return [];
      }),
    // better-sqlite3 finalizes a statement when it is garbage collected.
    finalize: async () => undefined,
  };
}

/** Opens `filePath`, by default a private in-memory database. */
export function openNodeSqlite(filePath = ":memory:"): SqliteConnection {
  const database = new BetterSqlite(filePath);
  // better-sqlite3 turns foreign keys on; SQLite on the phone starts with them off.
  database.pragma("foreign_keys = OFF");
  return {
    executeScript: (sql) => callDriver(() => void database.exec(sql)),
    prepareStatement: (sql) =>
      callDriver(() => wrapStatement(database.prepare<SqlValue[], SqlValue[]>(sql))),
    close: () => callDriver(() => void database.close()),
  };
}
