import type { SqliteConnection } from "@/store/sqlite-connection";

type FailingConnection = SqliteConnection & {
  /** Lets `callCount` more calls through, then fails all, as if the process had been killed. */
  failAfter(callCount: number): void;
};

export function createFailingConnection(connection: SqliteConnection): FailingConnection {
  let remainingCount = Infinity;

  async function forwardCall<Result>(call: () => Promise<Result>): Promise<Result> {
    remainingCount -= 1;
    if (remainingCount < 0) throw new Error("The connection was interrupted.");
    return call();
  }

  return {
    failAfter: (callCount) => void (remainingCount = callCount),
    executeScript: (sql) => forwardCall(() => connection.executeScript(sql)),
    async prepareStatement(sql) {
      const statement = await connection.prepareStatement(sql);
      return { ...statement, execute: (values) => forwardCall(() => statement.execute(values)) };
    },
    close: () => connection.close(),
  };
}
