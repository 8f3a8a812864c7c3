import { chunk } from "es-toolkit";

/** With up to 13 columns a row, a batch stays far below SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 500;

/** Calls `executeBatch` for consecutive slices of `items` and concatenates the results. */
export async function mapBatches<Item, Row>(
  items: Item[],
  executeBatch: (batch: Item[]) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const batch of chunk(items, BATCH_SIZE)) rows.push(...(await executeBatch(batch)));
  return rows;
}
