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
import {findSentence} from '../reading/sentences';
import {getSource} from '../sources/queries';
import {listSourceCards, type SourceCard} from './sourceCards';

export type SentenceFields = Partial<
  Pick<SentenceRecord, 'text' | 'translation'>
>;

export interface SentenceUpdate {
  sentence: SentenceRecord;
  fields: SentenceFields;
}

interface SentenceOccurrence {
  occurrence: OccurrenceRecord;
  isSnippet: boolean;
}

async function readOccurrencesBySentenceId(
  transaction: Transaction,
  updates: SentenceUpdate[],
): Promise<Record<string, SentenceOccurrence[]>> {
  const rows = await transaction.selectAll(
    `SELECT occurrences.*, kind FROM occurrences JOIN phrases ON phrases.id = phrase_id
    WHERE sentence_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(updates.map(({sentence}) => sentence.id))],
  );
  const groups: Record<string, SentenceOccurrence[]> = {};
  for (const row of rows) {
    const occurrence = decodeRow('occurrence', row);
    const group = (groups[occurrence.sentenceId] ??= []);
    group.push({occurrence, isSnippet: row.kind === 'snippet'});
  }
  return groups;
}

async function readPrecedingTextsByIndex(
  transaction: Transaction,
  sourceId: string,
  updates: SentenceUpdate[],
): Promise<Map<number, string>> {
  const indices = updates.map(({sentence}) => sentence.sentenceIndex - 1);
  const rows = await transaction.selectAll<{
    sentenceIndex: number;
    text: string;
  }>(
    `SELECT sentence_index AS sentenceIndex, text FROM sentences
    WHERE source_id = ? AND sentence_index IN (SELECT value FROM json_each(?))`,
    [sourceId, JSON.stringify(indices)],
  );
  return new Map(rows.map(({sentenceIndex, text}) => [sentenceIndex, text]));
}

/** Resolves with the removed Occurrences. The server moves its own, so nothing is logged. */
async function moveOccurrences(
  transaction: Transaction,
  {before, after}: SentenceEdit,
  occurrences: SentenceOccurrence[] | undefined,
): Promise<OccurrenceRecord[]> {
  if (!occurrences || before.text === after.text) {
    return [];
  }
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
  const occurrences = await readOccurrencesBySentenceId(transaction, updates);
  const textsByIndex = await readPrecedingTextsByIndex(
    transaction,
    sourceId,
    updates,
  );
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
    const precedingText = textsByIndex.get(before.sentenceIndex - 1) ?? null;
    const edit = {before, after, precedingText};
    textsByIndex.set(after.sentenceIndex, after.text);
    await updateSyncedRecord(transaction, 'sentence', before.id, fields);
    removedOccurrences.push(
      ...(await moveOccurrences(transaction, edit, occurrences[before.id])),
    );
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
