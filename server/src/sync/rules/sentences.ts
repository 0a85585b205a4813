import {
  type CardRecord,
  decodeRow,
  mapCardContext,
  mapOccurrences,
  type SentenceEdit,
} from '@phrasetrail/corpus';

import {findRecord, findRecords, updateRecord} from '../../records/repository';
import {replaceWithTombstone} from '../../records/tombstones';
import type {UserScope} from '../../records/userScope';
import {unmarkTranslationGenerated} from '../../translation/repository';
import {deleteOccurrencesAndPrune, pruneSuggestions} from '../purge';
import type {EntityRules} from './types';

export function isSnippet(scope: UserScope, phraseId: string): boolean {
  return findRecord(scope, 'phrase', phraseId)?.kind === 'snippet';
}

export function listSourceCards(
  {database, userId}: UserScope,
  sourceId: string,
  sentenceId: string | null = null,
): CardRecord[] {
  const sql =
    "SELECT * FROM cards WHERE user_id = ? AND context ->> 'sourceId' = ?";
  const rows =
    sentenceId === null
      ? database.selectAll(sql, [userId, sourceId])
      : database.selectAll(`${sql} AND context ->> 'sentenceId' = ?`, [
          userId,
          sourceId,
          sentenceId,
        ]);
  return rows.map(row => decodeRow('card', row));
}

function moveOccurrences(scope: UserScope, {before, after}: SentenceEdit) {
  const occurrences = findRecords(scope, 'occurrence', {
    sentenceId: before.id,
  }).map(occurrence => ({
    occurrence,
    isSnippet: isSnippet(scope, occurrence.phraseId),
  }));
  const {removed, kept} = mapOccurrences(occurrences, before.text, after.text);
  for (const {id} of removed) {
    replaceWithTombstone(scope, 'occurrence', id, {cause: 'deleted'});
  }
  // Unmoved ones are written too: the phone may have moved them from another text.
  for (const {id, charStart, spans} of kept) {
    updateRecord(scope, 'occurrence', id, {charStart, spans});
  }
  pruneSuggestions(
    scope,
    removed.map(({phraseId}) => phraseId),
  );
}

export function updateCardContexts(scope: UserScope, edit: SentenceEdit): void {
  const {before, after} = edit;
  // Other Cards copy a Sentence's text, but not its translation.
  const sentenceId = before.text === after.text ? before.id : null;
  for (const card of listSourceCards(scope, before.sourceId, sentenceId)) {
    const context =
      card.context &&
      mapCardContext(card.context, edit, isSnippet(scope, card.phraseId));
    if (context) {
      updateRecord(scope, 'card', card.id, {context});
    }
  }
}

export function deleteSentences(scope: UserScope, ids: string[]): void {
  deleteOccurrencesAndPrune(scope, ids);
  for (const id of ids) {
    replaceWithTombstone(scope, 'sentence', id, {cause: 'deleted'});
  }
}

/** If two devices each attached a transcript, keeps the `sentenceCount` Sentences that arrived last. */
export function deleteSupersededSentences(
  scope: UserScope,
  sourceId: string,
  sentenceCount: number,
): void {
  if (findRecords(scope, 'sentence', {sourceId, sentenceIndex: 0}).length < 2) {
    return;
  }
  const ids = scope.database
    .selectAll<{id: string}>(
      `SELECT id FROM (
         SELECT id, sentence_index,
           row_number() OVER (PARTITION BY sentence_index ORDER BY rowid DESC) AS age
         FROM sentences WHERE user_id = ? AND source_id = ?)
       WHERE age > 1 OR sentence_index >= ?`,
      [scope.userId, sourceId, sentenceCount],
    )
    .map(({id}) => id);
  deleteSentences(scope, ids);
}

export const SENTENCE_RULES: EntityRules<'sentence'> = {
  parents: {sourceId: 'source'},
  update(context, before, fields) {
    const {id, sourceId, sentenceIndex} = before;
    const after = {...before, ...fields};
    updateRecord(context, 'sentence', id, fields);
    const isTextChanged = after.text !== before.text;
    const isTranslationChanged = after.translation !== before.translation;
    if (!isTextChanged && !isTranslationChanged) {
      return;
    }
    const wasGenerated = unmarkTranslationGenerated(context, id);
    if (wasGenerated && !isTranslationChanged) {
      after.translation = null;
      updateRecord(context, 'sentence', id, {translation: null});
      context.hasAlteredSentences = true;
    }
    const [preceding] = findRecords(context, 'sentence', {
      sourceId,
      sentenceIndex: sentenceIndex - 1,
    });
    const edit = {before, after, precedingText: preceding?.text ?? null};
    updateCardContexts(context, edit);
    if (isTextChanged) {
      moveOccurrences(context, edit);
      context.jobQueue.enqueue(context.userId, 'sentenceExtraction', id);
    }
  },
  prepareDelete: (context, sentence) =>
    deleteOccurrencesAndPrune(context, [sentence.id]),
};
