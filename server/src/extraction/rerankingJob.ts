import {BATCH_SIZE} from '@phrasetrail/corpus';

import type {JobHandler} from '../jobs/types';
import {findRecords, updateRecord} from '../records/repository';
import {replaceWithTombstone} from '../records/tombstones';
import type {UserScope} from '../records/userScope';
import {IS_SUGGESTION} from '../sync/suggestions';
import type {ExtractionFunctions, ScoredUse} from './jobFunctions';
import {getLevel} from './repository';
import type {LemmaUse} from './senseUsefulness';

/**
 * Lists each distinct meaning of a batch of Phrases, in the order of their first
 * Occurrences. A known Phrase with a Card counts as saved, because undoing
 * "known" makes it so.
 */
function listUnsavedUses(
  {database, userId}: UserScope,
  afterLemma: string,
): LemmaUse[] {
  return database.selectAll<LemmaUse>(
    `SELECT lemma, meaning_en AS meaningEn FROM (
       SELECT user_id, id, lemma FROM phrases
       WHERE user_id = ? AND lemma > ? AND state != 'saved'
         AND NOT EXISTS (SELECT 1 FROM cards WHERE user_id = phrases.user_id AND phrase_id = phrases.id)
       ORDER BY lemma LIMIT ${BATCH_SIZE}
     ) AS batch
     LEFT JOIN occurrences ON occurrences.user_id = batch.user_id AND phrase_id = batch.id
     GROUP BY lemma, meaning_en ORDER BY lemma, min(occurrences.rowid)`,
    [userId, afterLemma],
  );
}

/** Keeps the meanings of `keptUses`. Each other Occurrence needs its own tombstone, because an offline device may restore its Phrase. */
function pruneOccurrences(
  scope: UserScope,
  phraseId: string,
  keptUses: LemmaUse[],
): void {
  for (const {id, meaningEn} of findRecords(scope, 'occurrence', {phraseId})) {
    if (!keptUses.some(use => use.meaningEn === meaningEn)) {
      replaceWithTombstone(scope, 'occurrence', id, {cause: 'pruned'});
    }
  }
}

/** Reads the Phrase again, because the learner may have saved it since it was listed. */
function storeScores(scope: UserScope, lemma: string, uses: ScoredUse[]): void {
  const phrase = scope.database.selectOne<{
    id: string;
    usefulness: number;
    isSuggestion: number;
  }>(
    `SELECT id, usefulness, ${IS_SUGGESTION} AS isSuggestion
     FROM phrases WHERE user_id = ? AND lemma = ?`,
    [scope.userId, lemma],
  );
  if (!phrase) {
    return;
  }
  const usesAboveLevel = uses.filter(({score}) => score > 0);
  const usefulness = usesAboveLevel[0]?.score ?? 0;
  if (phrase.isSuggestion && usesAboveLevel.length < uses.length) {
    pruneOccurrences(scope, phrase.id, usesAboveLevel);
  }
  if (phrase.isSuggestion && usefulness === 0) {
    replaceWithTombstone(scope, 'phrase', phrase.id, {cause: 'pruned'});
  } else if (phrase.usefulness !== usefulness) {
    updateRecord(scope, 'phrase', phrase.id, {usefulness});
  }
}

/** Scores each unsaved Phrase by its first meaning above the current level, and withdraws the suggestions and their Occurrences within it. */
export const rerankingHandler: JobHandler<ExtractionFunctions> = {
  kind: 'reranking',
  maxBatchSize: 1,
  async run(context, runInWorker) {
    const level = getLevel(context);
    let afterLemma: string | undefined = '';
    while (afterLemma !== undefined) {
      const uses = listUnsavedUses(context, afterLemma);
      const scoredUses = await runInWorker(
        'scoreUses',
        {uses, level},
        context.signal,
      );
      const lemmas = [...new Set(uses.map(({lemma}) => lemma))];
      context.database.write(() => {
        for (const lemma of lemmas) {
          const lemmaUses = scoredUses.filter(use => use.lemma === lemma);
          storeScores(context, lemma, lemmaUses);
        }
      });
      afterLemma = lemmas[BATCH_SIZE - 1];
    }
  },
};
