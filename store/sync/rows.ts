import { getTableColumns, inArray, sql } from "drizzle-orm";
import { mapValues } from "es-toolkit";

import { mapBatches } from "@/store/batches";
import type { QueryBuilder } from "@/store/database";
import type { SyncedTable } from "@/store/user-tables";

/** Returns the rows with these ids, tombstones included, keyed by id. */
export async function getRowsById<Table extends SyncedTable>(
  reader: QueryBuilder,
  table: Table,
  ids: string[],
): Promise<Map<string, Table["$inferSelect"]>> {
  const rows = await mapBatches(ids, (batch) =>
    reader.select().from<SyncedTable>(table).where(inArray(table.id, batch)),
  );
  return new Map(rows.map((row) => [row.id, row as Table["$inferSelect"]]));
}

/** Inserts `rows`, replacing every column of a row that has the same id. */
export async function upsertRows<Table extends SyncedTable>(
  transaction: QueryBuilder,
  table: Table,
  rows: Table["$inferSelect"][],
): Promise<void> {
  const set = mapValues(
    getTableColumns<SyncedTable>(table),
    (column) => sql`excluded.${sql.identifier(column.name)}`,
  );
  await mapBatches(rows, (batch) =>
    transaction
      .insert<SyncedTable>(table)
      .values(batch)
      .onConflictDoUpdate({ target: table.id, set })
      .returning({ id: table.id }),
  );
}
