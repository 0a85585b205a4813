import {mapSpans, type OccurrenceRecord} from '@phrasetrail/corpus';

import {
  findRecord,
  findRecords,
  insertRecords,
  updateRecord,
} from '../../records/repository';
import {replaceWithTombstone} from '../../records/tombstones';
import type {UserScope} from '../../records/userScope';
import {getEditedFields} from '../editedFields';
import {isSnippet} from './sentences';
import type {EntityRules} from './types';

/**
 * Merges `occurrence` into the one that the Phrase `phraseId` has at the same
 * offset. Returns false if it has none.
 */
export function mergeIntoExistingOccurrence(
  scope: UserScope,
  occurrence: OccurrenceRecord,
  phraseId: string,
): boolean {
  const {id, sentenceId, charStart} = occurrence;
  const [target] = findRecords(scope, 'occurrence', {
    phraseId,
    sentenceId,
    charStart,
  });
  if (!target) {
    return false;
  }
  replaceWithTombstone(scope, 'occurrence', id, {
    cause: 'merged',
    targetId: target.id,
  });
  updateRecord(scope, 'occurrence', target.id, {
    meaningZh: occurrence.meaningZh ?? target.meaningZh,
    meaningEn: occurrence.meaningEn ?? target.meaningEn,
  });
  return true;
}

/**
 * A device may have saved `occurrence` before it pulled an edit of the Sentence.
 * Only the Card's copy shows which text the offsets refer to, so without one this returns null.
 */
function locateInEditedSentence(
  scope: UserScope,
  occurrence: OccurrenceRecord,
): OccurrenceRecord | null {
  const {phraseId, sentenceId, charStart} = occurrence;
  const sentence = findRecord(scope, 'sentence', sentenceId);
  const [card] = findRecords(scope, 'card', {phraseId});
  const copy = card?.context;
  if (
    !sentence ||
    !card ||
    copy?.sentenceId !== sentenceId ||
    copy.spans[0]?.[0] !== charStart
  ) {
    return null;
  }
  const {text, translation} = sentence;
  const isSnippetCopy = isSnippet(scope, phraseId);
  const spans = mapSpans(occurrence.spans, copy.text, text, isSnippetCopy);
  if (!spans?.[0]) {
    return null;
  }
  if (!isSnippetCopy) {
    const context = {...copy, text, translation, spans};
    updateRecord(scope, 'card', card.id, {context});
  }
  return {...occurrence, charStart: spans[0][0], spans};
}

export const OCCURRENCE_RULES: EntityRules<'occurrence'> = {
  parents: {phraseId: 'phrase', sentenceId: 'sentence', sourceId: 'source'},
  insert(context, sent) {
    const {id, sentenceId} = sent;
    const occurrence = getEditedFields(context, sentenceId).includes('text')
      ? locateInEditedSentence(context, sent)
      : sent;
    if (!occurrence) {
      replaceWithTombstone(context, 'occurrence', id, {cause: 'deleted'});
      context.jobQueue.enqueue(
        context.userId,
        'sentenceExtraction',
        sentenceId,
      );
    } else if (
      !mergeIntoExistingOccurrence(context, occurrence, occurrence.phraseId)
    ) {
      insertRecords(context, 'occurrence', [occurrence]);
    }
  },
};
