import type {PhraseRecord} from '@phrasetrail/corpus';

import {findRecords} from './repository';
import type {UserScope} from './userScope';

export type LemmaResolution =
  | {status: 'existing'; phraseId: string}
  | {status: 'deleted'}
  | {status: 'new'};

export function findPhraseByLemma(
  scope: UserScope,
  lemma: string,
): PhraseRecord | null {
  return findRecords(scope, 'phrase', {lemma})[0] ?? null;
}

/**
 * Decides where an extracted `lemma` belongs: to the Phrase that has it or had
 * it before an edit, nowhere because the learner deleted it, or to a new Phrase.
 */
export function resolveLemma(scope: UserScope, lemma: string): LemmaResolution {
  const phrase = findPhraseByLemma(scope, lemma);
  if (phrase) {
    return {status: 'existing', phraseId: phrase.id};
  }
  const row = scope.database.selectOne<{phraseId: string | null}>(
    'SELECT phrase_id AS phraseId FROM former_lemmas WHERE user_id = ? AND lemma = ?',
    [scope.userId, lemma],
  );
  if (!row) {
    return {status: 'new'};
  }
  return row.phraseId === null
    ? {status: 'deleted'}
    : {status: 'existing', phraseId: row.phraseId};
}

/** Points the current and former lemmas of `phrase` at `targetId`. Null suppresses them. */
export function redirectLemmas(
  {database, userId}: UserScope,
  phrase: PhraseRecord,
  targetId: string | null,
): void {
  database.modify(
    'UPDATE former_lemmas SET phrase_id = ? WHERE user_id = ? AND phrase_id = ?',
    [targetId, userId, phrase.id],
  );
  database.modify(
    'REPLACE INTO former_lemmas (user_id, lemma, phrase_id) VALUES (?, ?, ?)',
    [userId, phrase.lemma, targetId],
  );
}
