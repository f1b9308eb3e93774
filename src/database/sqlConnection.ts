export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
  /** Runs one statement and returns each row as an array of column values. */
  execute(sql: string, params: SqlValue[]): Promise<unknown[][]>;
}
