import QuickLRU from "quick-lru";

import type { SqliteConnection, SqliteStatement, SqlValue } from "@/store/sqlite-connection";

export type StatementExecutor = (sql: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;

const MAX_CACHED_STATEMENT_COUNT = 100;

/** Prepares, runs and finalizes one statement. */
export async function executeStatement(
  connection: SqliteConnection,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<SqlValue[][]> {
  const statement = await connection.prepareStatement(sql);
  try {
    return await statement.execute(parameters);
  } finally {
    await statement.finalize();
  }
}

/** Returns an executor that keeps its recent statements prepared. Its calls must not overlap. */
export function createCachingExecutor(connection: SqliteConnection): StatementExecutor {
  const statements = new QuickLRU<string, SqliteStatement>({
    maxSize: MAX_CACHED_STATEMENT_COUNT,
    // Finalizing repeats the statement's last error, which its caller has already received.
    onEviction: (_sql, statement) => void statement.finalize().catch(() => undefined),
  });
  return async (sql, parameters) => {
    let statement = statements.get(sql);
    if (!statement) {
      statement = await connection.prepareStatement(sql);
      statements.set(sql, statement);
    }
    return statement.execute(parameters);
  };
}
