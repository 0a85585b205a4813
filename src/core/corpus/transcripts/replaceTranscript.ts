import type {Position, SentenceRecord} from '@phrasetrail/corpus';

import {
  createId,
  type Database,
  deleteSyncedRecords,
  insertSyncedRecords,
  updateSyncedRecord,
} from '@core/db';
import type {ParsedDocument} from '@core/formats';

import {requireFound} from '../corpusError';
import {getSource} from '../sources/queries';
import {relocateCards} from './relocateCards';
import {listTranscript} from './transcript';

function relocatePosition(
  position: Position,
  oldSentences: SentenceRecord[],
  newSentences: SentenceRecord[],
): Position {
  const timeMs =
    position.timeMs ?? oldSentences[position.sentenceIndex]?.startMs ?? 0;
  const startedCount = newSentences.filter(
    ({startMs}) => (startMs ?? 0) <= timeMs,
  ).length;
  const sentenceIndex = Math.max(startedCount - 1, 0);
  return {...position, sentenceIndex, charOffset: 0};
}

/**
 * Makes the timed `sentences` the Source's transcript and queues its extraction.
 * Saved Phrases and their Cards stay. It is one transaction, so that an
 * interruption leaves the old transcript whole.
 */
export function replaceTranscript(
  database: Database,
  sourceId: string,
  {sentences, sections, wordCount}: Omit<ParsedDocument, 'title'>,
): Promise<void> {
  return database.write(async transaction => {
    const {position, areTimingsStale, downloadedFile} = requireFound(
      await getSource(transaction, sourceId),
      sourceId,
    );
    const oldSentences = await listTranscript(transaction, sourceId);
    const newSentences = sentences.map((sentence, sentenceIndex) => ({
      ...sentence,
      id: createId(),
      sourceId,
      sentenceIndex,
    }));
    const oldIds = oldSentences.map(({id}) => id);
    await deleteSyncedRecords(transaction, 'sentence', oldIds);
    await insertSyncedRecords(transaction, 'sentence', newSentences);
    await relocateCards(transaction, sourceId, oldSentences, newSentences);
    await updateSyncedRecord(transaction, 'source', sourceId, {
      status: 'queued',
      errorCode: null,
      subtitleOffsetMs: 0,
      // The new times refer to the file that this device has.
      ...(areTimingsStale && {file: downloadedFile}),
      sentenceCount: newSentences.length,
      wordCount,
      sections,
      position:
        position && relocatePosition(position, oldSentences, newSentences),
    });
  });
}
