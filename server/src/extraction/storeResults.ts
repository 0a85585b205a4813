import {type OccurrenceRecord, splitIntoBatches} from '@phrasetrail/corpus';
import {v7 as createId} from 'uuid';

import type {JobContext} from '../jobs/types';
import {resolveLemma} from '../records/lemmas';
import {insertRecords} from '../records/repository';
import {yieldToRequests} from '../yieldToRequests';
import type {FoundOccurrence, PageResult} from './jobFunctions';
import {hasOccurrence, isSentenceCurrent, type Sentence} from './repository';

/** Requests wait while a transaction runs. */
const OCCURRENCES_PER_TRANSACTION = 50;

/** Inserts the Phrase if it is a new suggestion. Returns null if `lemma` is deleted or not in `suggestions`. */
function ensurePhraseId(
  context: JobContext,
  {lemma, spans}: FoundOccurrence,
  sentence: Sentence,
  suggestions: PageResult['suggestions'],
): string | null {
  const resolution = resolveLemma(context, lemma);
  if (resolution.status === 'existing') {
    return resolution.phraseId;
  }
  const fields = suggestions.get(lemma);
  if (resolution.status === 'deleted' || !fields) {
    return null;
  }
  const id = createId();
  const createdAt = context.getTime();
  insertRecords(context, 'phrase', [
    {
      ...fields,
      id,
      text: spans.map(span => sentence.text.slice(...span)).join(' '),
      state: 'suggested',
      origin: 'auto',
      isFavorite: false,
      createdAt,
      updatedAt: createdAt,
    },
  ]);
  return id;
}

function storeBatch(
  context: JobContext,
  sentences: Sentence[],
  {occurrences, suggestions}: PageResult,
): void {
  const recordsByKey = new Map<string, OccurrenceRecord>();
  for (const occurrence of occurrences) {
    const {textIndex, spans, meaningZh, meaningEn} = occurrence;
    const sentence = sentences[textIndex];
    if (!sentence || !isSentenceCurrent(context, sentence)) {
      continue;
    }
    const {id: sentenceId, sourceId} = sentence;
    const phraseId = ensurePhraseId(context, occurrence, sentence, suggestions);
    const charStart = spans[0]?.[0] ?? 0;
    if (phraseId && !hasOccurrence(context, sentenceId, phraseId, charStart)) {
      recordsByKey.set(`${textIndex} ${charStart} ${phraseId}`, {
        id: createId(),
        phraseId,
        sentenceId,
        sourceId,
        charStart,
        spans,
        meaningZh,
        meaningEn,
      });
    }
  }
  if (recordsByKey.size > 0) {
    insertRecords(context, 'occurrence', [...recordsByKey.values()]);
  }
}

/** Stores what a worker found in `sentences`. Storing it again changes nothing. */
export async function storeResults(
  context: JobContext,
  sentences: Sentence[],
  result: PageResult,
): Promise<void> {
  for (const occurrences of splitIntoBatches(
    result.occurrences,
    OCCURRENCES_PER_TRANSACTION,
  )) {
    await yieldToRequests();
    await context.database.writeInGroup(() => {
      context.signal.throwIfAborted();
      storeBatch(context, sentences, {...result, occurrences});
    });
  }
}
