import {decodeRow, type SentenceRecord} from '@phrasetrail/corpus';

import type {UserScope} from '../records/userScope';

/** Lists a Source's Sentences in the half-open `indexRange`. */
export function listSentenceRange(
  {database, userId}: UserScope,
  sourceId: string,
  indexRange: [start: number, end: number],
): SentenceRecord[] {
  return database
    .selectAll(
      `SELECT * FROM sentences
       WHERE user_id = ? AND source_id = ? AND sentence_index >= ? AND sentence_index < ?
       ORDER BY sentence_index`,
      [userId, sourceId, ...indexRange],
    )
    .map(row => decodeRow('sentence', row));
}

/** Lists the newest first. A bound `limit` would make SQLite compile the query on every sync. */
export function listUntranslatedCardIds(
  {database, userId}: UserScope,
  limit: number,
): string[] {
  return database
    .selectAll<{id: string}>(
      `SELECT id FROM cards
       WHERE user_id = ? AND context IS NOT NULL AND context ->> 'translation' IS NULL
       ORDER BY created_at DESC LIMIT ${limit}`,
      [userId],
    )
    .map(({id}) => id);
}

export function markTranslationGenerated(
  {database, userId}: UserScope,
  sentenceId: string,
): void {
  database.modify(
    'INSERT OR IGNORE INTO generated_translations (user_id, sentence_id) VALUES (?, ?)',
    [userId, sentenceId],
  );
}

/** Returns true if the Sentence's translation was marked. */
export function unmarkTranslationGenerated(
  {database, userId}: UserScope,
  sentenceId: string,
): boolean {
  const deletedRowCount = database.modify(
    'DELETE FROM generated_translations WHERE user_id = ? AND sentence_id = ?',
    [userId, sentenceId],
  );
  return deletedRowCount === 1;
}
