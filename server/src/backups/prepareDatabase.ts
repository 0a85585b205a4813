import Sqlite from 'better-sqlite3';

import {
  isUserDeleted,
  listUnrevokedTokens,
  markUserDeleted,
} from '../accountDeletion/repository';
import {recordTransaction} from '../billing/service';
import {listAllTransactions} from '../billing/transactionRepository';
import type {StoreTransaction} from '../billing/types';
import {createDatabase, type Database} from '../database/database';
import {openDatabase} from '../database/openDatabase';
import {rotateEpoch} from '../sync/epoch';

interface Deletions {
  idHashes: string[];
  unrevokedTokens: string[];
}

/** Returns null if the database at `path` is missing or corrupt. */
function readDatabase<Result>(
  path: string,
  read: (database: Database) => Result,
): Result | null {
  let database: Database | undefined;
  try {
    database = createDatabase(new Sqlite(path, {readonly: true}));
    return read(database);
  } catch {
    return null;
  } finally {
    database?.close();
  }
}

function readDeletions(database: Database): Deletions {
  return {
    idHashes: database
      .selectAll<{idHash: string}>(
        'SELECT id_hash AS idHash FROM deleted_users',
      )
      .map(({idHash}) => idHash),
    unrevokedTokens: listUnrevokedTokens(database),
  };
}

function listActiveUserIds(database: Database): string[] {
  return database
    .selectAll<{id: string}>('SELECT id FROM users WHERE NOT is_deleted')
    .map(({id}) => id);
}

function reapplyDeletions(
  database: Database,
  {idHashes, unrevokedTokens}: Deletions,
): void {
  database.modify(
    'INSERT OR IGNORE INTO deleted_users SELECT value FROM json_each(?)',
    [JSON.stringify(idHashes)],
  );
  database.modify(
    'INSERT OR IGNORE INTO apple_revocations SELECT value FROM json_each(?)',
    [JSON.stringify(unrevokedTokens)],
  );
  listActiveUserIds(database)
    .map(userId => ({database, userId}))
    .filter(isUserDeleted)
    .forEach(markUserDeleted);
}

/** An owner whose account is newer than the backup gets their subscription back with Restore. */
function reapplyTransactions(
  database: Database,
  transactions: StoreTransaction[],
): void {
  const userIds = new Set<string | null>(listActiveUserIds(database));
  for (const transaction of transactions) {
    const ownerId = transaction.accountToken;
    recordTransaction(
      database,
      transaction,
      userIds.has(ownerId) ? ownerId : null,
    );
  }
}

/** Makes the database at `restoredPath` fit to replace the one at `currentPath`. */
export function prepareDatabase(
  restoredPath: string,
  currentPath: string,
): {hasKeptDeletions: boolean; hasKeptTransactions: boolean} {
  const deletions = readDatabase(currentPath, readDeletions);
  const transactions = readDatabase(currentPath, listAllTransactions);
  const database = openDatabase(restoredPath);
  try {
    database.write(() => {
      rotateEpoch(database);
      // They may have been revoked or used since the backup.
      database.modify('DELETE FROM sessions');
      database.modify('DELETE FROM sign_in_codes');
      if (deletions) {
        reapplyDeletions(database, deletions);
      }
      reapplyTransactions(database, transactions ?? []);
    });
  } finally {
    database.close();
  }
  return {
    hasKeptDeletions: deletions !== null,
    hasKeptTransactions: transactions !== null,
  };
}
