import type {Database} from '../database/database';

export interface StoredCode {
  id: number;
  codeHash: string;
  isLong: 0 | 1;
  failedAttemptCount: number;
  createdAt: number;
}

/** Returns the codes of `email`, newest first. */
export function listCodes(database: Database, email: string): StoredCode[] {
  return database.selectAll<StoredCode>(
    `SELECT id, code_hash AS codeHash, is_long AS isLong,
       failed_attempt_count AS failedAttemptCount, created_at AS createdAt
     FROM sign_in_codes WHERE email = ? ORDER BY id DESC`,
    [email],
  );
}

export function insertCode(
  database: Database,
  email: string,
  {
    codeHash,
    isLong,
    createdAt,
  }: Pick<StoredCode, 'codeHash' | 'isLong' | 'createdAt'>,
): void {
  database.modify(
    'INSERT INTO sign_in_codes (email, code_hash, is_long, created_at) VALUES (?, ?, ?, ?)',
    [email, codeHash, isLong, createdAt],
  );
}

export function recordFailedAttempt(database: Database, codeId: number): void {
  database.modify(
    'UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE id = ?',
    [codeId],
  );
}

/** Keeps a code that has failed attempts, so that it counts toward the daily limit. */
export function deleteUnattemptedCode(
  database: Database,
  email: string,
  codeHash: string,
): void {
  database.modify(
    'DELETE FROM sign_in_codes WHERE email = ? AND code_hash = ? AND failed_attempt_count = 0',
    [email, codeHash],
  );
}

export function deleteCodesOfEmail(database: Database, email: string): void {
  database.modify('DELETE FROM sign_in_codes WHERE email = ?', [email]);
}

export function deleteCodesUpTo(database: Database, createdAt: number): void {
  database.modify('DELETE FROM sign_in_codes WHERE created_at <= ?', [
    createdAt,
  ]);
}
