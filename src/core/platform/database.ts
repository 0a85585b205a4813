import type {SqlRow, SqlValue} from '@phrasetrail/corpus';

export interface SqlConnection {
  /** Runs one statement and resolves with its rows. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  /** Opens the database file `name`, creating it if necessary. */
  open(name: string): Promise<SqlConnection>;
  /** Deletes the closed database file `name`, if it exists. */
  delete(name: string): Promise<void>;
  /** Opens an SQLite file that is stored at `path` in the FileStore. */
  openReadOnly(path: string): Promise<SqlConnection>;
}
