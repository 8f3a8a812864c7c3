import type { SqliteConnection } from "@/store/sqlite-connection";

export async function runTransaction<Result>(
  connection: SqliteConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await callback();
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR the transaction is already rolled back and ROLLBACK
    // fails; that failure must not replace the original error.
    await connection.executeScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
