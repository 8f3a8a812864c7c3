import { sql, type SQL } from "drizzle-orm";
import type { Sql } from "sql-template-tag";

/** Lets Drizzle's query builder use `fragment`, which it would otherwise bind as a parameter. */
export function convertToDrizzle({ strings, values }: Sql): SQL {
  return sql(Object.assign([...strings], { raw: strings }), ...values);
}
