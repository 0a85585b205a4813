import {mkdirSync} from 'node:fs';
import {join} from 'node:path';

import Sqlite from 'better-sqlite3';

export const DATABASE_FILE_NAME = 'phrasetrail.sqlite';

/**
 * Excludes other servers and restores until the returned function is called.
 * It holds SQLite's file lock, which the operating system releases after a crash.
 */
export function lockDataDirectory(dataDirectory: string): () => void {
  mkdirSync(dataDirectory, {recursive: true, mode: 0o700});
  const connection = new Sqlite(join(dataDirectory, 'lock'), {timeout: 0});
  try {
    connection.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    connection.close();
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') {
      throw new Error(
        `A server or a restore is running on DATA_DIRECTORY ${dataDirectory}`,
      );
    }
    throw error;
  }
  return () => connection.close();
}
