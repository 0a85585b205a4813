import {
  MAX_TITLE_LENGTH,
  MAX_URI_LENGTH,
  type SourceRecord,
} from '@phrasetrail/corpus';
import {truncateText} from '@phrasetrail/text';

import {createTimeSlicer} from '@core/async';
import {
  BULK_INSERT_ROW_COUNT,
  createId,
  type Database,
  deleteSyncedSentences,
  findRecord,
  insertSyncedRecords,
  type Transaction,
  updateSyncedRecord,
} from '@core/db';
import type {ParsedDocument} from '@core/formats';

import {selectCount} from '../selectCount';
import type {SourceErrorCode} from '../sources/errorCodes';
import {setConversionRequester} from '../sources/media';
import type {StagedSource} from './types';

export type NewSource = StagedSource['fields'] &
  Pick<SourceRecord, 'id' | 'uri' | 'folderId' | 'createdAt' | 'status'>;

/** Runs `work` and resolves with true, unless the Source is deleted. */
function writeUnlessDeleted(
  database: Database,
  sourceId: string,
  work: (transaction: Transaction) => Promise<void>,
): Promise<boolean> {
  return database.write(async transaction => {
    const sourceCount = await selectCount(
      transaction,
      'sources WHERE id = ? AND is_deleted = 0',
      [sourceId],
    );
    if (sourceCount === 0) {
      return false;
    }
    await work(transaction);
    return true;
  });
}

export function insertSource(
  database: Database,
  {
    type = 'text',
    title,
    author,
    uri,
    pageCount = null,
    durationSec,
    mediaLink = null,
    conversion = null,
    file = null,
    cover = null,
    ...source
  }: NewSource,
): Promise<void> {
  return database.write(async transaction => {
    // Another device may have deleted the Folder since the learner chose it.
    const folder = source.folderId
      ? await findRecord(transaction, 'folder', source.folderId)
      : null;
    await insertSyncedRecords(transaction, 'source', [
      {
        ...source,
        folderId: folder?.id ?? null,
        type,
        title: truncateText(title, MAX_TITLE_LENGTH),
        author: author ? truncateText(author, MAX_TITLE_LENGTH) : null,
        uri: uri && uri.length <= MAX_URI_LENGTH ? uri : null,
        pageCount,
        durationSec: durationSec ? Math.floor(durationSec) : null,
        subtitleOffsetMs: 0,
        isTranscriptOutdated: false,
        mediaLink,
        conversion,
        file,
        cover,
        isFileUploaded: false,
        isCoverUploaded: false,
        errorCode: null,
        sentenceCount: 0,
        wordCount: 0,
        sections: [],
        position: null,
        lastOpenedAt: null,
      },
    ]);
    await transaction.modify(
      'sources',
      'UPDATE sources SET cache_state = ?, is_cover_cached = ? WHERE id = ?',
      [file ? 'cached' : 'none', Number(cover !== null), source.id],
    );
    await setConversionRequester(transaction, source.id, conversion !== null);
  });
}

/** Sets status `failed` with `errorCode`, or status `queued` if that is null. */
export async function setSourceError(
  database: Database,
  sourceId: string,
  errorCode: SourceErrorCode | null,
): Promise<void> {
  await writeUnlessDeleted(database, sourceId, transaction =>
    updateSyncedRecord(transaction, 'source', sourceId, {
      status: errorCode ? 'failed' : 'queued',
      errorCode,
    }),
  );
}

/**
 * Replaces the Source's Sentences, one batch per transaction, and writes its
 * totals last. Resolves with false if `signal` aborts or the Source is deleted.
 */
export async function storeDocument(
  database: Database,
  sourceId: string,
  {sentences, sections, wordCount}: ParsedDocument,
  {
    signal,
    onProgress,
  }: {signal: AbortSignal; onProgress(progress: number): void},
): Promise<boolean> {
  await deleteSyncedSentences(database, sourceId);
  const yieldIfDue = createTimeSlicer();
  const sentenceCount = sentences.length;
  for (let start = 0; start < sentenceCount; start += BULK_INSERT_ROW_COUNT) {
    const records = sentences
      .slice(start, start + BULK_INSERT_ROW_COUNT)
      .map((sentence, offset) => ({
        ...sentence,
        id: createId(),
        sourceId,
        sentenceIndex: start + offset,
      }));
    const isWritten =
      !signal.aborted &&
      (await writeUnlessDeleted(database, sourceId, transaction =>
        insertSyncedRecords(transaction, 'sentence', records),
      ));
    if (!isWritten) {
      return false;
    }
    onProgress((start + records.length) / sentenceCount);
    await yieldIfDue();
  }
  const totals = {sentenceCount, wordCount, sections};
  return writeUnlessDeleted(database, sourceId, transaction =>
    updateSyncedRecord(transaction, 'source', sourceId, totals),
  );
}
