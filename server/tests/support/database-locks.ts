import { onTestFinished } from "vitest";
import type { TestEnvironment } from "./test-environment.js";

/** Runs `statement` on a connection that is closed, with its locks, when the test ends. */
export async function holdLock({ database }: TestEnvironment, statement: string) {
  const connection = await database.$client.connect();
  onTestFinished(() => connection.release(true));
  await connection.query(statement);
  return connection;
}

export function listLockWaiters({ query }: TestEnvironment) {
  return query(
    "select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
}
