import type {Term} from '../embeddings/types';
import type {UserScope} from '../records/userScope';

const PAGE_SIZE = 100;

/** Lists one page of the user's Phrases after `previousLemma`, without snippets. */
export function listTerms(
  {database, userId}: UserScope,
  previousLemma: string,
): Term[] {
  return database.selectAll<Term>(
    `SELECT lemma, definition_zh AS definitionZh, definition_en AS definitionEn
     FROM phrases WHERE user_id = ? AND lemma > ? AND kind != 'snippet'
     ORDER BY lemma LIMIT ${PAGE_SIZE}`,
    [userId, previousLemma],
  );
}
