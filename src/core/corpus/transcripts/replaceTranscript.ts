import {relocatePosition} from '@phrasetrail/corpus';

import {
  createId,
  type Database,
  deleteSyncedRecords,
  insertSyncedRecords,
  type Transaction,
  updateSyncedRecord,
} from '@core/db';
import type {ParsedDocument} from '@core/formats';

import {requireFound} from '../corpusError';
import {getLocalFile} from '../sources/paths';
import {getSource} from '../sources/queries';
import {relocateCards} from './relocateCards';
import {listTranscript} from './transcript';

type Transcript = Omit<ParsedDocument, 'title'>;

/**
 * Makes the timed `sentences` the Source's transcript and queues its extraction.
 * Saved Phrases and their Cards stay.
 */
export async function writeTranscript(
  transaction: Transaction,
  sourceId: string,
  {sentences, sections, wordCount}: Transcript,
): Promise<void> {
  const source = requireFound(await getSource(transaction, sourceId), sourceId);
  const {position, areTimingsStale} = source;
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
    isTranscriptOutdated: false,
    // The new times refer to the file that this device has.
    ...(areTimingsStale && {file: getLocalFile(source)}),
    sentenceCount: newSentences.length,
    wordCount,
    sections,
    position:
      position && relocatePosition(position, oldSentences, newSentences),
  });
}

/** Runs `writeTranscript` as one transaction, so that an interruption leaves the old transcript whole. */
export function replaceTranscript(
  database: Database,
  sourceId: string,
  transcript: Transcript,
): Promise<void> {
  return database.write(transaction =>
    writeTranscript(transaction, sourceId, transcript),
  );
}
