import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "pino";
import { OperatorError } from "../operator-error.js";
import { isDatabaseUnavailable } from "./driver-error.js";

export type Database = NodePgDatabase & { $client: pg.Pool };

export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];

const CONNECTION_TIMEOUT_MS = 10_000;

/** Lets a PostgreSQL that still responds cancel the statement before the client gives up on it. */
const CLIENT_TIMEOUT_MARGIN_MS = 2000;

function createTimeoutOptions(timeoutMs: number): pg.PoolConfig {
  return {
    statement_timeout: timeoutMs,
    // A transaction whose client is cut off would otherwise keep its account's row locked.
    idle_in_transaction_session_timeout: timeoutMs,
    query_timeout: timeoutMs + CLIENT_TIMEOUT_MARGIN_MS,
  };
}

/**
 * Opens a pool and checks that PostgreSQL answers. Close it with `database.$client.end()`. Without
 * `statementTimeoutMs` a statement can run for any time.
 */
export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  statementTimeoutMs?: number,
): Promise<Database> {
  const pool = new pg.Pool({
    ...(statementTimeoutMs === undefined ? {} : createTimeoutOptions(statementTimeoutMs)),
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  // An "error" event with no listener ends the process. The pool listens only to idle clients, and
  // the query of a client in use rejects with the same error.
  pool.on("error", (error) => logger.warn({ err: error }, "An idle database connection failed"));
  pool.on("connect", (client) => client.on("error", () => {}));

  try {
    await pool.query("select 1");
  } catch (error) {
    await pool.end();
    const { host, pathname } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}). Start it, or set DATABASE_URL.`,
    );
  }
  return drizzle(pool);
}

/**
 * Use this instead of `database.transaction`, which never returns a client to the pool when BEGIN
 * fails (drizzle-orm 0.45), so that a PostgreSQL outage can exhaust the pool permanently.
 */
export async function runTransaction<Result>(
  database: Database,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  let isClientBroken = false;
  try {
    return await drizzle(client).transaction(run);
  } catch (error) {
    // After a timeout the transaction can still be open, so no other request may get this client.
    isClientBroken = isDatabaseUnavailable(error as Error);
    throw error;
  } finally {
    client.release(isClientBroken);
  }
}
