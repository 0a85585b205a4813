import Sqlite from 'better-sqlite3';

import {isUserDeleted, markUserDeleted} from '../accountDeletion/repository';
import type {Database} from '../database/database';
import {openDatabase} from '../database/openDatabase';
import {rotateEpoch} from '../sync/epoch';

/** Returns null if the database at `path` is missing or corrupt. */
function readDeletedIdHashes(path: string): string[] | null {
  let connection: Sqlite.Database | undefined;
  try {
    connection = new Sqlite(path, {readonly: true});
    return connection
      .prepare<[], string>('SELECT id_hash FROM deleted_users')
      .pluck()
      .all();
  } catch {
    return null;
  } finally {
    connection?.close();
  }
}

function reapplyDeletions(database: Database, idHashes: string[]): void {
  database.modify(
    'INSERT OR IGNORE INTO deleted_users SELECT value FROM json_each(?)',
    [JSON.stringify(idHashes)],
  );
  database
    .selectAll<{id: string}>('SELECT id FROM users WHERE NOT is_deleted')
    .map(({id}) => ({database, userId: id}))
    .filter(isUserDeleted)
    .forEach(markUserDeleted);
}

/** Makes the database at `restoredPath` fit to replace the one at `currentPath`. */
export function prepareDatabase(
  restoredPath: string,
  currentPath: string,
): {hasKeptDeletions: boolean} {
  const deletedIdHashes = readDeletedIdHashes(currentPath);
  const database = openDatabase(restoredPath);
  try {
    database.write(() => {
      rotateEpoch(database);
      // They may have been revoked or used since the backup.
      database.modify('DELETE FROM sessions');
      database.modify('DELETE FROM sign_in_codes');
      reapplyDeletions(database, deletedIdHashes ?? []);
    });
  } finally {
    database.close();
  }
  return {hasKeptDeletions: deletedIdHashes !== null};
}
