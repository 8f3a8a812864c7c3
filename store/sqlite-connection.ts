export type SqlValue = string | number | null | Uint8Array;

export type SqliteStatement = {
  /** Returns the rows as arrays of column values. Calls on one statement must not overlap. */
  execute(parameters: SqlValue[]): Promise<SqlValue[][]>;
  finalize(): Promise<void>;
};

/** The part of a SQLite driver that the store uses. */
export type SqliteConnection = {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  prepareStatement(sql: string): Promise<SqliteStatement>;
  /** Also finalizes the remaining statements. */
  close(): Promise<void>;
};
