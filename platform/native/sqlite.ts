import { openDatabaseAsync } from "expo-sqlite";

import type { SqliteConnection, SqlValue } from "@/store/sqlite-connection";

const DATABASE_NAME = "yashiro.db";

export async function openSqlite(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    async prepareStatement(sql) {
      const statement = await database.prepareAsync(sql);
      return {
        async execute(parameters) {
          // Raw rows keep both columns of a join when they have the same name.
          const result =
            await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return result.getAllAsync();
        },
        finalize: () => statement.finalizeAsync(),
      };
    },
    close: () => database.closeAsync(),
  };
}
