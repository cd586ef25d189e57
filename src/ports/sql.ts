export type SqlValue = string | number | null;

/** One SQLite connection. The core sends it one statement at a time. */
export type SqlPort = {
  /** Rows come as arrays in column order; a statement that returns none gives []. */
  run(text: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
};
