import {BATCH_SIZE} from '@phrasetrail/corpus';

import type {JobHandler} from '../jobs/types';
import {findRecords, updateRecord} from '../records/repository';
import {replaceWithTombstone} from '../records/tombstones';
import type {UserScope} from '../records/userScope';
import {IS_SUGGESTION} from '../sync/suggestions';
import type {ExtractionFunctions} from './jobFunctions';
import {getLevel} from './repository';
import type {LemmaUse} from './senseUsefulness';

/**
 * Lists each Phrase with the meaning of its first Occurrence. A known Phrase
 * with a Card counts as saved, because undoing "known" makes it so.
 */
function listUnsavedUses(
  {database, userId}: UserScope,
  afterLemma: string,
): LemmaUse[] {
  return database.selectAll<LemmaUse>(
    `SELECT lemma,
       (SELECT meaning_en FROM occurrences
        WHERE user_id = phrases.user_id AND phrase_id = phrases.id
        ORDER BY rowid LIMIT 1) AS meaningEn
     FROM phrases WHERE user_id = ? AND lemma > ? AND state != 'saved'
       AND NOT EXISTS (SELECT 1 FROM cards WHERE user_id = phrases.user_id AND phrase_id = phrases.id)
     ORDER BY lemma LIMIT ${BATCH_SIZE}`,
    [userId, afterLemma],
  );
}

/** The Occurrences need their own tombstones, because an offline device may restore the Phrase. */
function withdrawSuggestion(scope: UserScope, phraseId: string): void {
  for (const {id} of findRecords(scope, 'occurrence', {phraseId})) {
    replaceWithTombstone(scope, 'occurrence', id, {cause: 'pruned'});
  }
  replaceWithTombstone(scope, 'phrase', phraseId, {cause: 'pruned'});
}

/** Reads the Phrase again, because the learner may have saved it since it was listed. */
function storeUsefulness(
  scope: UserScope,
  lemma: string,
  usefulness: number,
): void {
  const phrase = scope.database.selectOne<{
    id: string;
    usefulness: number;
    isSuggestion: number;
  }>(
    `SELECT id, usefulness, ${IS_SUGGESTION} AS isSuggestion
     FROM phrases WHERE user_id = ? AND lemma = ?`,
    [scope.userId, lemma],
  );
  if (phrase?.isSuggestion && usefulness === 0) {
    withdrawSuggestion(scope, phrase.id);
  } else if (phrase && phrase.usefulness !== usefulness) {
    updateRecord(scope, 'phrase', phrase.id, {usefulness});
  }
}

/** Scores the unsaved Phrases at the current level, and withdraws the suggestions within it. */
export const rerankingHandler: JobHandler<ExtractionFunctions> = {
  kind: 'reranking',
  maxBatchSize: 1,
  async run(context, runInWorker) {
    const level = getLevel(context);
    let afterLemma: string | undefined = '';
    while (afterLemma !== undefined) {
      const uses = listUnsavedUses(context, afterLemma);
      const scores = await runInWorker(
        'scoreUses',
        {uses, level},
        context.signal,
      );
      context.database.write(() =>
        scores.forEach((score, lemma) =>
          storeUsefulness(context, lemma, score),
        ),
      );
      afterLemma = uses[BATCH_SIZE - 1]?.lemma;
    }
  },
};
