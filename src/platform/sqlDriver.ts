export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs one statement synchronously and returns its rows. Throws on failure. */
  execute(sql: string, parameters?: readonly SqlValue[]): SqlRow[];
  close(): void;
}

export interface SqlDriver {
  /** Opens or creates `fileName` in the private directory. Throws if it is already open. */
  openDatabase(fileName: string): SqlConnection;
}
