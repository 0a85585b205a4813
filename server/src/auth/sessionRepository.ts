import type {Database} from '../database/database';

interface RefreshToken {
  tokenHash: string;
  sessionId: string;
  parentTokenHash: string | null;
  createdAt: number;
}

export function insertSession(
  database: Database,
  sessionId: string,
  userId: string,
  now: number,
): void {
  database.modify(
    'INSERT INTO sessions (id, user_id, refreshed_at) VALUES (?, ?, ?)',
    [sessionId, userId, now],
  );
}

export function findSession(database: Database, sessionId: string) {
  return database.selectOne<{userId: string}>(
    'SELECT user_id AS userId FROM sessions WHERE id = ?',
    [sessionId],
  );
}

export function deleteSession(database: Database, sessionId: string): void {
  database.modify('DELETE FROM sessions WHERE id = ?', [sessionId]);
}

export function deleteSessionsUpTo(
  database: Database,
  refreshedAt: number,
): void {
  database.modify('DELETE FROM sessions WHERE refreshed_at <= ?', [
    refreshedAt,
  ]);
}

export function insertRefreshToken(
  database: Database,
  token: RefreshToken,
): void {
  database.modify(
    `INSERT INTO refresh_tokens (token_hash, session_id, parent_token_hash, created_at)
     VALUES (?, ?, ?, ?)`,
    [token.tokenHash, token.sessionId, token.parentTokenHash, token.createdAt],
  );
}

export function findRefreshToken(database: Database, tokenHash: string) {
  return database.selectOne<RefreshToken & {lastUsedTokenHash: string | null}>(
    `SELECT token_hash AS tokenHash, session_id AS sessionId,
       parent_token_hash AS parentTokenHash, created_at AS createdAt,
       last_used_token_hash AS lastUsedTokenHash
     FROM refresh_tokens JOIN sessions ON sessions.id = session_id
     WHERE token_hash = ?`,
    [tokenHash],
  );
}

export function recordTokenUse(
  database: Database,
  token: RefreshToken,
  now: number,
): void {
  database.modify(
    'UPDATE sessions SET last_used_token_hash = ?, refreshed_at = ? WHERE id = ?',
    [token.tokenHash, now, token.sessionId],
  );
}

/** Deletes the other tokens of the session of `currentToken` that date from `createdAt` or earlier. */
export function deleteReplacedTokensUpTo(
  database: Database,
  currentToken: RefreshToken,
  createdAt: number,
): void {
  database.modify(
    'DELETE FROM refresh_tokens WHERE session_id = ? AND created_at <= ? AND token_hash != ?',
    [currentToken.sessionId, createdAt, currentToken.tokenHash],
  );
}
