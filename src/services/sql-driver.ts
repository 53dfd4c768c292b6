export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, parameters: unknown[]): Promise<unknown[][]>;
  close(): void;
}

/** The app's one encrypted SQLite file. */
export interface SqlDriver {
  hasDatabase(): Promise<boolean>;
  openDatabase(encryptionKey: string): Promise<SqlConnection>;
  /** Renames the file with `suffix`, so that the next open creates an empty one. */
  archiveDatabase(suffix: string): Promise<void>;
}
