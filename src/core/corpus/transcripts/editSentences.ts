import {
  decodeRow,
  mapCardContext,
  mapOccurrences,
  MAX_SENTENCE_LENGTH,
  type OccurrenceRecord,
  type SentenceEdit,
  type SentenceRecord,
} from '@phrasetrail/corpus';
import {countWords, normalizeText} from '@phrasetrail/text';

import {
  type Database,
  deleteRecords,
  type Transaction,
  updateRecord,
  updateSyncedRecord,
} from '@core/db';

import {requireFound, requireLength} from '../corpusError';
import {findSentence, listSentences} from '../reading/sentences';
import {getSource} from '../sources/queries';
import {listSourceCards, type SourceCard} from './sourceCards';

export type SentenceFields = Partial<
  Pick<SentenceRecord, 'text' | 'translation'>
>;

export interface SentenceUpdate {
  sentence: SentenceRecord;
  fields: SentenceFields;
}

/** Resolves with the removed Occurrences. The server moves its own, so nothing is logged. */
async function moveOccurrences(
  transaction: Transaction,
  {before, after}: SentenceEdit,
): Promise<OccurrenceRecord[]> {
  if (before.text === after.text) {
    return [];
  }
  const rows = await transaction.selectAll(
    `SELECT occurrences.*, kind FROM occurrences
    JOIN phrases ON phrases.id = phrase_id WHERE sentence_id = ?`,
    [before.id],
  );
  const occurrences = rows.map(row => ({
    occurrence: decodeRow('occurrence', row),
    isSnippet: row.kind === 'snippet',
  }));
  const {removed, kept} = mapOccurrences(occurrences, before.text, after.text);
  const removedIds = removed.map(({id}) => id);
  await deleteRecords(transaction, 'occurrence', removedIds);
  for (const {id, charStart, spans} of kept) {
    await updateRecord(transaction, 'occurrence', id, {charStart, spans});
  }
  return removed;
}

/** Writes `updates` with their effects on Occurrences and Cards. Resolves with the removed Occurrences. */
export async function updateSentences(
  transaction: Transaction,
  sourceId: string,
  updates: SentenceUpdate[],
): Promise<OccurrenceRecord[]> {
  const source = requireFound(await getSource(transaction, sourceId), sourceId);
  const cards = await listSourceCards(transaction, sourceId);
  const changedCards = new Set<SourceCard>();
  const removedOccurrences: OccurrenceRecord[] = [];
  let {wordCount} = source;
  for (const {sentence: before, fields} of updates) {
    const after = {...before, ...fields};
    requireLength(after.text, [1, MAX_SENTENCE_LENGTH], 'invalidSentence');
    requireLength(
      after.translation ?? '',
      [0, MAX_SENTENCE_LENGTH],
      'invalidSentence',
    );
    const [preceding] = await listSentences(transaction, sourceId, [
      before.sentenceIndex - 1,
      before.sentenceIndex,
    ]);
    const edit = {before, after, precedingText: preceding?.text ?? null};
    await updateSyncedRecord(transaction, 'sentence', before.id, fields);
    removedOccurrences.push(...(await moveOccurrences(transaction, edit)));
    wordCount += countWords(after.text) - countWords(before.text);
    for (const card of cards) {
      const context = mapCardContext(card.context, edit, card.isSnippet);
      if (context) {
        card.context = context;
        changedCards.add(card);
      }
    }
  }
  for (const {id, context} of changedCards) {
    await updateSyncedRecord(transaction, 'card', id, {context});
  }
  if (wordCount !== source.wordCount) {
    await updateSyncedRecord(transaction, 'source', sourceId, {
      wordCount: Math.max(wordCount, 0),
    });
  }
  return removedOccurrences;
}

/** Writes only the given fields, so that another device's edit of the other survives. */
export function editSentence(
  database: Database,
  sentenceId: string,
  {text, translation}: SentenceFields,
): Promise<void> {
  const fields: SentenceFields = {
    ...(text !== undefined && {text: normalizeText(text)}),
    ...(translation !== undefined && {
      translation: normalizeText(translation ?? '') || null,
    }),
  };
  return database.write(async transaction => {
    const sentence = requireFound(
      await findSentence(transaction, sentenceId),
      sentenceId,
    );
    if (Object.keys(fields).length > 0) {
      await updateSentences(transaction, sentence.sourceId, [
        {sentence, fields},
      ]);
    }
  });
}
