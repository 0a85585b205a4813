import Sqlite from 'better-sqlite3';

import {createDatabase, type Database} from '../database/database';

const MAX_MAPPED_BYTES = 256 * 1024 * 1024;

/** Opens a file that never changes, so that a query makes no system call. */
export function openReadOnlyDatabase(filePath: string): Database {
  const connection = new Sqlite(filePath, {readonly: true});
  // On a read-only connection this keeps the shared lock between queries.
  connection.pragma('locking_mode = EXCLUSIVE');
  connection.pragma(`mmap_size = ${MAX_MAPPED_BYTES}`);
  return createDatabase(connection);
}
