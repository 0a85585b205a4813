import {createHash} from 'node:crypto';

import type {Database} from '../database/database';
import type {UserScope} from '../records/userScope';

export const PURGE_BATCH_SIZE = 200;

function hashUserId(userId: string): string {
  return createHash('sha256').update(userId).digest('hex');
}

/**
 * Ends all access to the account and frees its email, identities and
 * subscriptions, in one transaction. The `AccountCleaner` does the rest.
 */
export function markUserDeleted({database, userId}: UserScope): void {
  const statements = [
    `INSERT OR IGNORE INTO apple_revocations (refresh_token)
     SELECT refresh_token FROM identities WHERE user_id = ? AND provider = 'apple'`,
    'DELETE FROM identities WHERE user_id = ?',
    'DELETE FROM sessions WHERE user_id = ?',
    'DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = ?)',
    'UPDATE subscriptions SET user_id = NULL WHERE user_id = ?',
    // `email` must stay unique, and no address equals an id.
    'UPDATE users SET email = id, is_deleted = 1 WHERE id = ?',
  ];
  database.write(() => {
    statements.forEach(sql => database.modify(sql, [userId]));
    database.modify(
      'INSERT OR IGNORE INTO deleted_users (id_hash) VALUES (?)',
      [hashUserId(userId)],
    );
  });
}

export function isUserDeleted({database, userId}: UserScope): boolean {
  const sql = 'SELECT 1 FROM deleted_users WHERE id_hash = ?';
  return database.selectOne(sql, [hashUserId(userId)]) !== null;
}

export function listUnpurgedUserIds(database: Database): string[] {
  return database
    .selectAll<{id: string}>('SELECT id FROM users WHERE is_deleted')
    .map(({id}) => id);
}

/** Lists the tables with a `user_id`, newest first, so that a child precedes its parent and no batch cascades. */
export function listUserTables(database: Database): string[] {
  return database
    .selectAll<{name: string}>(
      `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
       WHERE tables.type = 'table' AND columns.name = 'user_id' AND columns."notnull"
       ORDER BY tables.rowid DESC`,
    )
    .map(({name}) => name);
}

/** Returns the number of deleted rows. */
export function deleteRowBatch(
  {database, userId}: UserScope,
  tableName: string,
): number {
  return database.modify(
    `DELETE FROM ${tableName} WHERE user_id = ? LIMIT ${PURGE_BATCH_SIZE}`,
    [userId],
  );
}

export function deleteUser({database, userId}: UserScope): void {
  database.modify('DELETE FROM users WHERE id = ?', [userId]);
}

export function listUnrevokedTokens(database: Database): string[] {
  return database
    .selectAll<{token: string}>(
      'SELECT refresh_token AS token FROM apple_revocations',
    )
    .map(({token}) => token);
}

export function deleteRevocation(
  database: Database,
  refreshToken: string,
): void {
  database.modify('DELETE FROM apple_revocations WHERE refresh_token = ?', [
    refreshToken,
  ]);
}
