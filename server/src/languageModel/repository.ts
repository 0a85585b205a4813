import type {UserScope} from '../records/userScope';

const MAX_COMPLETIONS_PER_USER = 2000;

export function findCompletion(
  {database, userId}: UserScope,
  promptSha256: string,
): unknown {
  const row = database.selectOne<{result: string}>(
    'SELECT result FROM completions WHERE user_id = ? AND prompt_sha256 = ?',
    [userId, promptSha256],
  );
  return row && JSON.parse(row.result);
}

/** Evicts the user's oldest rows over the limit. Stores nothing for a deleted user. */
export function storeCompletion(
  {database, userId}: UserScope,
  promptSha256: string,
  result: unknown,
): void {
  database.write(() => {
    database.modify(
      `INSERT OR REPLACE INTO completions (user_id, prompt_sha256, result)
       SELECT id, ?, ? FROM users WHERE id = ?`,
      [promptSha256, JSON.stringify(result), userId],
    );
    database.modify(
      `DELETE FROM completions WHERE id IN (
         SELECT id FROM completions WHERE user_id = ? ORDER BY id DESC LIMIT -1 OFFSET ?)`,
      [userId, MAX_COMPLETIONS_PER_USER],
    );
  });
}
