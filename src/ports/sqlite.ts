export type SqlValue = string | number | null | Uint8Array;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. Calls must not overlap. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
}

export type OpenSqlite = () => Promise<SqliteConnection>;
