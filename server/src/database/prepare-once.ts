import type { Database } from "./client.js";

/** Memoizes `prepare` per database. Building a query costs more than running a simple one. */
export function prepareOnce<Statement>(
  prepare: (database: Database) => Statement,
): (database: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (database) => {
    const statement = statements.get(database) ?? prepare(database);
    statements.set(database, statement);
    return statement;
  };
}
