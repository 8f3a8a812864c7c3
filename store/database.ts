import { Mutex } from "async-mutex";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { Sql } from "sql-template-tag";

import { applyMigrations } from "@/store/migrations/apply-migrations";
import { MIGRATIONS } from "@/store/migrations/migration-list";
import { enableReadCache } from "@/store/read-cache";
import type { SqliteConnection, SqlValue } from "@/store/sqlite-connection";
import {
  createCachingExecutor,
  executeStatement,
  type StatementExecutor,
} from "@/store/statements";
import { runTransaction } from "@/store/transaction";

/**
 * Drizzle, and two methods for statements that are built with sql-template-tag. Search and the map
 * use these, because Drizzle takes nearly as long to render such a statement as SQLite to run it.
 */
export type QueryBuilder = SqliteRemoteDatabase & {
  selectRows<Row extends unknown[]>(statement: Sql): Promise<Row[]>;
  /** For a statement that returns one row of one column. */
  selectValue<Value>(statement: Sql): Promise<Value>;
};

/**
 * Says who reacts to a commit. Screens reload after all but "internal" (drafts, staging tables),
 * and "userEdit" also starts a sync.
 */
export type WriteKind = "userEdit" | "sync" | "catalogue" | "internal";

export type Database = {
  /** For SELECT only. It waits for an open transaction, so never use it inside `write`. */
  reader: QueryBuilder;
  /** Runs `callback` in a transaction that is rolled back if it throws. */
  write<Result>(
    kind: WriteKind,
    callback: (transaction: QueryBuilder) => Promise<Result>,
  ): Promise<Result>;
  /** Calls `listener` after each commit. Returns the function that unsubscribes. */
  subscribe(listener: (kind: WriteKind) => void): () => void;
  close(): Promise<void>;
};

/** `cache_size` is in KiB. The default 2 MB holds little of what a search reads. */
const CONNECTION_SETTINGS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY;`;

function createQueryBuilder(execute: StatementExecutor): QueryBuilder {
  const drizzleBuilder = drizzle(async (sql, parameters, method) => {
    const rows = await execute(sql, parameters);
    // For "get" Drizzle expects the first row, or undefined, in place of the row list.
    return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
  });
  function selectRows<Row>({ sql, values }: Sql): Promise<Row[]> {
    return execute(sql, values as SqlValue[]) as Promise<Row[]>;
  }
  async function selectValue<Value>(statement: Sql): Promise<Value> {
    const [row] = await selectRows<Value[]>(statement);
    return row?.[0] as Value;
  }
  return Object.assign(drizzleBuilder, { selectRows, selectValue });
}

/**
 * Migrates `connection` and wraps it. A mutex orders all access, because statements on one
 * connection would otherwise join, or read from, another caller's open transaction.
 */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  try {
    await connection.executeScript(CONNECTION_SETTINGS);
    await applyMigrations(connection, MIGRATIONS);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const mutex = new Mutex();
  const listeners = new Set<(kind: WriteKind) => void>();
  const executeRead = createCachingExecutor(connection);
  const reader = createQueryBuilder((sql, parameters) =>
    mutex.runExclusive(() => executeRead(sql, parameters)),
  );
  const writer = createQueryBuilder((sql, parameters) =>
    executeStatement(connection, sql, parameters),
  );
  const invalidateCachedReads = enableReadCache(reader);

  return {
    reader,
    async write(kind, callback) {
      const result = await mutex.runExclusive(() =>
        runTransaction(connection, () => callback(writer)),
      );
      invalidateCachedReads(kind);
      listeners.forEach((listener) => listener(kind));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
