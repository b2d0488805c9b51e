export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  run(statement: string, params: readonly SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface Sql {
  /** Opens the SQLCipher database at `uri` with a raw 32-byte key, creating it if missing. */
  open(uri: string, keyHex: string): Promise<SqlConnection>;
  /** Removes a closed database and its journal. A missing one is fine. */
  remove(uri: string): Promise<void>;
}
