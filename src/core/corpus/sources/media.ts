import type {SourceFile, SourceRecord} from '@phrasetrail/corpus';

import {type Database, type Transaction, updateSyncedRecord} from '@core/db';

import {getLocalFile} from './paths';
import {getSource} from './queries';

export function isMediaSource({type}: Pick<SourceRecord, 'type'>): boolean {
  return type === 'video' || type === 'podcast';
}

/** An uploaded copy takes precedence, because a host can serve other bytes each time. */
export function isServedByLink({
  mediaLink,
  isFileUploaded,
}: Pick<SourceRecord, 'mediaLink' | 'isFileUploaded'>): boolean {
  return mediaLink !== null && !isFileUploaded;
}

export function setSubtitleOffset(
  database: Database,
  sourceId: string,
  offsetMs: number,
): Promise<void> {
  return database.write(transaction =>
    updateSyncedRecord(transaction, 'source', sourceId, {
      subtitleOffsetMs: Math.round(offsetMs),
    }),
  );
}

/** Stores the duration that a player reports. An unchanged or unknown one is not written. */
export function saveDuration(
  database: Database,
  sourceId: string,
  seconds: number,
): Promise<void> {
  const durationSec = Math.floor(seconds);
  return database.write(async transaction => {
    const source = await getSource(transaction, sourceId);
    if (
      source &&
      Number.isSafeInteger(durationSec) &&
      durationSec > 0 &&
      durationSec !== source.durationSec
    ) {
      await updateSyncedRecord(transaction, 'source', sourceId, {durationSec});
    }
  });
}

/** Declares that the Sentences' times fit the file that this device downloaded last. */
export function confirmTimings(
  database: Database,
  sourceId: string,
): Promise<void> {
  return database.write(async transaction => {
    const source = await getSource(transaction, sourceId);
    if (source?.areTimingsStale) {
      await updateSyncedRecord(transaction, 'source', sourceId, {
        file: getLocalFile(source),
        isTranscriptOutdated: false,
      });
    }
  });
}

/** Marks a link's download as cached. `file` keeps describing the bytes that a transcript was timed for. */
export function recordDownload(
  database: Database,
  sourceId: string,
  file: SourceFile,
): Promise<void> {
  return database.write(async transaction => {
    const source = await getSource(transaction, sourceId);
    if (source && (source.file === null || source.sentenceCount === 0)) {
      await updateSyncedRecord(transaction, 'source', sourceId, {file});
    }
    await transaction.modify(
      'sources',
      "UPDATE sources SET downloaded_file = ?, cache_state = 'cached', transfer_error = NULL WHERE id = ?",
      [JSON.stringify(file), sourceId],
    );
  });
}

/** Only the device that requested a conversion imports its subtitles, so they are imported once. */
export async function setConversionRequester(
  transaction: Transaction,
  sourceId: string,
  isRequester: boolean,
): Promise<void> {
  await transaction.modify(
    'sources',
    'UPDATE sources SET is_conversion_requester = ? WHERE id = ?',
    [Number(isRequester), sourceId],
  );
}

export function requestConversion(
  database: Database,
  sourceId: string,
): Promise<void> {
  return database.write(async transaction => {
    await updateSyncedRecord(transaction, 'source', sourceId, {
      conversion: {state: 'requested'},
    });
    await setConversionRequester(transaction, sourceId, true);
  });
}

export function cancelConversion(
  database: Database,
  sourceId: string,
): Promise<void> {
  return database.write(transaction =>
    updateSyncedRecord(transaction, 'source', sourceId, {conversion: null}),
  );
}
