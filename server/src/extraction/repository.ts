import {
  DEFAULT_LEVEL,
  type Level,
  type SentenceRecord,
} from '@phrasetrail/corpus';

import type {UserScope} from '../records/userScope';
import type {SavedLemma} from './lemmaMatcher';

export type Sentence = Pick<SentenceRecord, 'id' | 'sourceId' | 'text'>;

interface Cursor {
  sentenceIndex: number;
  rowId: number;
}

/** Reads each page when it is requested, so writes can run between pages. */
export function* readSentencePages(
  {database, userId}: UserScope,
  sourceIds: string[],
  pageSize: number,
): Generator<Sentence[]> {
  for (const sourceId of sourceIds) {
    let cursor: Cursor | undefined = {sentenceIndex: -1, rowId: 0};
    while (cursor) {
      const page: (Sentence & Cursor)[] = database.selectAll(
        `SELECT id, source_id AS sourceId, text,
           sentence_index AS sentenceIndex, rowid AS rowId
         FROM sentences
         WHERE user_id = ? AND source_id = ? AND (sentence_index, rowid) > (?, ?)
         ORDER BY sentence_index, rowid LIMIT ?`,
        [userId, sourceId, cursor.sentenceIndex, cursor.rowId, pageSize],
      );
      cursor = page[pageSize - 1];
      yield page;
    }
  }
}

export function getLevel({database, userId}: UserScope): Level {
  const row = database.selectOne<{level: Level | null}>(
    'SELECT level FROM users WHERE id = ?',
    [userId],
  );
  return row?.level ?? DEFAULT_LEVEL;
}

export function listSourceIds({database, userId}: UserScope): string[] {
  const sql = 'SELECT id FROM sources WHERE user_id = ? ORDER BY id DESC';
  return database.selectAll<{id: string}>(sql, [userId]).map(row => row.id);
}

export function listSavedLemmas({database, userId}: UserScope): SavedLemma[] {
  return database.selectAll<SavedLemma>(
    `SELECT lemma, origin FROM phrases
     WHERE user_id = ? AND state = 'saved' AND kind != 'snippet'`,
    [userId],
  );
}

/** False once the Sentence has been edited or deleted, or its Source deleted. */
export function isSentenceCurrent(
  {database, userId}: UserScope,
  {id, text}: Sentence,
): boolean {
  const row = database.selectOne(
    `SELECT 1 FROM sentences
     JOIN sources ON sources.user_id = sentences.user_id AND sources.id = source_id
     WHERE sentences.user_id = ? AND sentences.id = ? AND text = ?`,
    [userId, id, text],
  );
  return row !== null;
}

export function hasOccurrence(
  {database, userId}: UserScope,
  sentenceId: string,
  phraseId: string,
  charStart: number,
): boolean {
  const row = database.selectOne(
    `SELECT 1 FROM occurrences
     WHERE user_id = ? AND sentence_id = ? AND phrase_id = ? AND char_start = ?`,
    [userId, sentenceId, phraseId, charStart],
  );
  return row !== null;
}
