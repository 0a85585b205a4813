import type {IncomingMessage} from 'node:http';

import type {SourceRecord} from '@phrasetrail/corpus';

import {ApiError} from '../http/apiError';
import type {FileResponse} from '../http/route';
import {findRecord} from '../records/repository';
import {findTombstone} from '../records/tombstones';
import {applyChange} from '../sync/applyChange';
import {purgeDeletedSources} from '../sync/purge';
import {startExtractions} from '../sync/rules/sources';
import type {SyncContext} from '../sync/rules/types';
import {type FileRole, getStoredFilePath} from './paths';
import {
  assertStorageAvailable,
  getRemainingBytes,
  refreshUploadFlags,
} from './storage';
import {assertContentLength, storeUpload} from './storeUpload';

const FLAG_NAMES = {file: 'isFileUploaded', cover: 'isCoverUploaded'} as const;

/** The Source of another user is not found either. */
export function requireSource(
  context: SyncContext,
  sourceId: string,
): SourceRecord {
  const source = findRecord(context, 'source', sourceId);
  if (!source) {
    throw new ApiError(404, 'source_not_found', 'User has no Source with id');
  }
  return source;
}

export function getFileStatus(context: SyncContext, sourceId: string) {
  return {
    ...refreshUploadFlags(context, requireSource(context, sourceId)),
    remainingBytes: getRemainingBytes(context),
  };
}

export async function storeFile(
  context: SyncContext,
  sourceId: string,
  role: FileRole,
  body: IncomingMessage,
): Promise<void> {
  const {config, database, userId} = context;
  const expected = requireSource(context, sourceId)[role];
  if (!expected) {
    throw new ApiError(409, 'file_not_declared', `Source has no ${role}`);
  }
  assertContentLength(body, expected);
  if (getFileStatus(context, sourceId)[FLAG_NAMES[role]]) {
    return;
  }
  assertStorageAvailable(context, expected.size);
  await storeUpload(context, body, {
    subjectId: sourceId,
    role,
    expected,
    reservedBytes: expected.size,
    path: getStoredFilePath(config.dataDirectory, userId, sourceId, role),
    assertSubjectExists: () => requireSource(context, sourceId),
    onStored: () =>
      database.write(() => {
        refreshUploadFlags(context, requireSource(context, sourceId));
        startExtractions(context);
      }),
  });
}

export function getStoredFile(
  context: SyncContext,
  sourceId: string,
  role: FileRole,
): FileResponse {
  const flags = refreshUploadFlags(context, requireSource(context, sourceId));
  if (!flags[FLAG_NAMES[role]]) {
    throw new ApiError(404, 'file_not_found', `Source has no uploaded ${role}`);
  }
  const {config, userId} = context;
  return {
    filePath: getStoredFilePath(config.dataDirectory, userId, sourceId, role),
    contentType: 'application/octet-stream',
    isCompressible: false,
  };
}

/** Deletes the Source as a synced delete does. Repeating it has no effect. */
export async function deleteSource(
  context: SyncContext,
  sourceId: string,
): Promise<void> {
  if (!findTombstone(context, 'source', sourceId)) {
    requireSource(context, sourceId);
  }
  context.database.write(() =>
    applyChange(context, {
      operation: 'delete',
      entity: 'source',
      ids: [sourceId],
    }),
  );
  await purgeDeletedSources(context);
}
