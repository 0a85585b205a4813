import type {Term} from '../embeddings/types';
import type {UserScope} from '../records/userScope';

const PAGE_SIZE = 100;
const SELECT_TERMS = `
  SELECT lemma, definition_zh AS definitionZh, definition_en AS definitionEn
  FROM phrases WHERE user_id = ? AND kind != 'snippet'`;

export function countPhrases({database, userId}: UserScope): number {
  const row = database.selectOne<{count: number}>(
    'SELECT count(*) AS count FROM phrases WHERE user_id = ?',
    [userId],
  );
  return row?.count ?? 0;
}

/** Returns the user's Phrase of `lemma`, unless it is a snippet. */
export function findTerm(
  {database, userId}: UserScope,
  lemma: string,
): Term | null {
  return database.selectOne<Term>(`${SELECT_TERMS} AND lemma = ?`, [
    userId,
    lemma,
  ]);
}

/** Lists one page of the user's Phrases after `previousLemma`, without snippets. */
export function listTerms(
  {database, userId}: UserScope,
  previousLemma: string,
): Term[] {
  return database.selectAll<Term>(
    `${SELECT_TERMS} AND lemma > ? ORDER BY lemma LIMIT ${PAGE_SIZE}`,
    [userId, previousLemma],
  );
}
