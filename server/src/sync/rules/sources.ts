import type {Position, RecordFields} from '@phrasetrail/corpus';

import {startPdfParsing} from '../../documents/service';
import {readUploadFlags} from '../../files/storage';
import {enqueueExtraction} from '../../jobs';
import {
  findRecords,
  insertRecords,
  updateRecord,
} from '../../records/repository';
import {resolveId} from '../../records/tombstones';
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

/** Starts the extraction of each queued Source whose last Sentence or PDF file has arrived. */
export function startExtractions(context: SyncContext): void {
  startPdfParsing(context);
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
      },
    ]);
  },
  update(context, source, fields) {
    // Stored files were verified against these fields, so a phone cannot change them.
    const {file, cover, isFileUploaded, isCoverUploaded} = source;
    updateRecord(context, 'source', source.id, {
      ...resolveFields(context, fields, source.position),
      file,
      cover,
      isFileUploaded,
      isCoverUploaded,
    });
    if (fields.sentenceCount) {
      deleteSupersededSentences(context, source.id, fields.sentenceCount);
    }
  },
  prepareDelete: (context, source) => enqueuePurge(context, source.id),
};
