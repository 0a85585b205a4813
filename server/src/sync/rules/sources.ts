import type {
  Position,
  RecordFields,
  SourceFile,
  SourceRecord,
} from '@phrasetrail/corpus';

import {resolveConversion, startConversions} from '../../conversion/service';
import {startPdfParsing} from '../../documents/service';
import {readUploadFlags} from '../../files/storage';
import {enqueueExtraction} from '../../jobs';
import {
  findRecords,
  insertRecords,
  updateRecord,
} from '../../records/repository';
import {resolveId} from '../../records/tombstones';
import {
  cancelTranscriptions,
  eraseTranscriptions,
} from '../../transcription/repository';
import {enqueuePurge} from '../purge';
import {getRemainingSourceCount} from '../sourceLimit';
import {deleteSupersededSentences} from './sentences';
import type {EntityRules, SyncContext} from './types';

/** The latest movement wins, and none counts as later than `now`. */
function selectPosition(
  stored: Position | null,
  incoming: Position | null | undefined,
  now: number,
): Position | null {
  if (!incoming) {
    return stored;
  }
  const movedAt = Math.min(incoming.movedAt, now);
  return stored && stored.movedAt > movedAt ? stored : {...incoming, movedAt};
}

function resolveFields(
  context: SyncContext,
  fields: RecordFields<'source'>,
  storedPosition: Position | null,
): RecordFields<'source'> {
  return {
    ...fields,
    folderId: fields.folderId && resolveId(context, 'folder', fields.folderId),
    // A phone sends `extracting` only after a restore, which may have lost the job.
    status: fields.status === 'extracting' ? 'queued' : fields.status,
    position: selectPosition(
      storedPosition,
      fields.position,
      context.getTime(),
    ),
  };
}

/** A download defines the file of a media link, until that file is uploaded. */
function resolveFile(
  context: SyncContext,
  source: SourceRecord,
  incoming: SourceFile | null | undefined,
): SourceFile | null {
  const isReplaceable = source.mediaLink !== null && !source.isFileUploaded;
  if (!incoming || !isReplaceable || incoming.sha256 === source.file?.sha256) {
    return source.file;
  }
  // A running upload is verified against the previous description.
  context.activeUploads.abortUploads(context.userId, source.id, 'file');
  return incoming;
}

/** True for Sentences that a phone transcribed after another device cancelled. They still need extraction. */
function hasLateSentences(
  {status, sentenceCount}: SourceRecord,
  fields: RecordFields<'source'>,
): boolean {
  return (
    !fields.status &&
    (status === 'ready' || status === 'extracting') &&
    (fields.sentenceCount ?? 0) > sentenceCount
  );
}

/** True if a device cancels a transcription before it has pulled any of the stored Sentences. */
function isStaleCancellation(
  {status, sentenceCount}: SourceRecord,
  fields: RecordFields<'source'>,
): boolean {
  return (
    status === 'transcribing' &&
    sentenceCount > 0 &&
    fields.status === 'ready' &&
    fields.sentenceCount === undefined
  );
}

/** Starts the next job of each Source whose last Sentence or file has arrived. */
export function startExtractions(context: SyncContext): void {
  startPdfParsing(context);
  startConversions(context);
  const sources = context.database.selectAll<{id: string}>(
    `SELECT id FROM sources WHERE user_id = ? AND status = 'queued' AND EXISTS (
       SELECT 1 FROM sentences WHERE sentences.user_id = sources.user_id
         AND source_id = sources.id AND sentence_index = sources.sentence_count - 1)`,
    [context.userId],
  );
  for (const {id} of sources) {
    updateRecord(context, 'source', id, {status: 'extracting'});
    enqueueExtraction(context.jobQueue, context.userId, id);
  }
}

export const FOLDER_RULES: EntityRules<'folder'> = {
  prepareDelete(context, folder) {
    for (const source of findRecords(context, 'source', {
      folderId: folder.id,
    })) {
      updateRecord(context, 'source', source.id, {folderId: null});
    }
  },
};

export const SOURCE_RULES: EntityRules<'source'> = {
  insert(context, source) {
    if (getRemainingSourceCount(context) === 0) {
      context.refusedSourceIds.push(source.id);
      return;
    }
    insertRecords(context, 'source', [
      {
        ...source,
        ...resolveFields(context, source, null),
        ...readUploadFlags(context, source),
        conversion: resolveConversion(source, source.conversion),
      },
    ]);
  },
  update(context, source, fields) {
    // Stored files were verified against these fields, so a phone cannot change them.
    const {cover, isFileUploaded, isCoverUploaded} = source;
    updateRecord(context, 'source', source.id, {
      ...resolveFields(context, fields, source.position),
      conversion: resolveConversion(source, fields.conversion),
      file: resolveFile(context, source, fields.file),
      cover,
      isFileUploaded,
      isCoverUploaded,
    });
    if (fields.status && fields.status !== 'transcribing') {
      cancelTranscriptions(context, source.id);
    }
    if (
      hasLateSentences(source, fields) ||
      isStaleCancellation(source, fields)
    ) {
      updateRecord(context, 'source', source.id, {status: 'queued'});
    }
    if (fields.sentenceCount) {
      deleteSupersededSentences(context, source.id, fields.sentenceCount);
    }
  },
  prepareDelete(context, source) {
    eraseTranscriptions(context, source.id);
    enqueuePurge(context, source.id);
  },
};
