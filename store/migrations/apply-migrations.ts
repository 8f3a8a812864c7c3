import type { SqliteConnection } from "@/store/sqlite-connection";
import { executeStatement } from "@/store/statements";
import { runTransaction } from "@/store/transaction";

/** Applies each pending script in its own transaction. `user_version` counts the applied ones. */
export async function applyMigrations(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<void> {
  const rows = await executeStatement(connection, "PRAGMA user_version");
  const appliedCount = Number(rows[0]?.[0]);
  if (appliedCount > migrations.length) {
    throw new Error(
      `Database user_version ${appliedCount} is newer than the supported version ${migrations.length}.`,
    );
  }
  for (const [index, script] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runTransaction(connection, () =>
      connection.executeScript(`${script}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
