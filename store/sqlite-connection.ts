export type SqlValue = string | number | null | Uint8Array;

/** The part of a SQLite driver that the store uses. */
export type SqliteConnection = {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
};
