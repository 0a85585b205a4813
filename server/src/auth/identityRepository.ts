import type {Database} from '../database/database';
import type {Identity} from './providers/types';

export function findLinkedUserId(
  database: Database,
  {provider, subject}: Identity,
): string | null {
  const row = database.selectOne<{userId: string}>(
    'SELECT user_id AS userId FROM identities WHERE provider = ? AND subject = ?',
    [provider, subject],
  );
  return row?.userId ?? null;
}

export function isEmailRegistered(database: Database, email: string): boolean {
  return (
    database.selectOne('SELECT 1 FROM users WHERE email = ?', [email]) !== null
  );
}

export function upsertIdentity(
  database: Database,
  {provider, subject, refreshToken}: Identity,
  userId: string,
): void {
  database.modify(
    `INSERT INTO identities (provider, subject, user_id, refresh_token) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET refresh_token = excluded.refresh_token`,
    [provider, subject, userId, refreshToken],
  );
}
