import {
  createCardRelocator,
  relocatePosition,
  type SentenceRecord,
  type SourceRecord,
} from '@phrasetrail/corpus';
import {layOutTranscript, type TimedText, tokenize} from '@phrasetrail/text';
import {v7 as createId} from 'uuid';

import {findRecords, insertRecords, updateRecord} from '../records/repository';
import type {UserScope} from '../records/userScope';
import {
  deleteSentences,
  isSnippet,
  listSourceCards,
} from '../sync/rules/sentences';

export function listTranscript(
  scope: UserScope,
  sourceId: string,
): SentenceRecord[] {
  return findRecords(scope, 'sentence', {sourceId}).sort(
    (a, b) => a.sentenceIndex - b.sentenceIndex,
  );
}

function relocateCards(
  scope: UserScope,
  sourceId: string,
  oldSentences: SentenceRecord[],
  newSentences: SentenceRecord[],
): void {
  const cards = listSourceCards(scope, sourceId);
  if (cards.length === 0) {
    return;
  }
  const relocateCard = createCardRelocator(
    oldSentences,
    newSentences,
    tokenize,
  );
  for (const {id, phraseId, context} of cards) {
    const result = context && relocateCard(context, isSnippet(scope, phraseId));
    if (result) {
      insertRecords(scope, 'occurrence', [
        {...result.occurrence, id: createId(), phraseId},
      ]);
      updateRecord(scope, 'card', id, {context: result.context});
    }
  }
}

/**
 * Makes `recognized` the Source's transcript and moves its Cards there. Call it
 * in `database.write`, and enqueue the extraction in the same transaction.
 */
export function storeTranscript(
  scope: UserScope,
  {id: sourceId, position}: SourceRecord,
  recognized: TimedText[],
): void {
  const {sentences, sections, wordCount} = layOutTranscript(recognized);
  const oldSentences = listTranscript(scope, sourceId);
  const newSentences = sentences.map((sentence, sentenceIndex) => ({
    ...sentence,
    id: createId(),
    sourceId,
    sentenceIndex,
  }));
  deleteSentences(
    scope,
    oldSentences.map(({id}) => id),
  );
  insertRecords(scope, 'sentence', newSentences);
  relocateCards(scope, sourceId, oldSentences, newSentences);
  updateRecord(scope, 'source', sourceId, {
    status: 'extracting',
    errorCode: null,
    subtitleOffsetMs: 0,
    isTranscriptOutdated: false,
    sentenceCount: newSentences.length,
    wordCount,
    sections,
    position:
      position && relocatePosition(position, oldSentences, newSentences),
  });
}
