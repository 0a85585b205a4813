import {randomUUID} from 'node:crypto';
import {mkdirSync, renameSync} from 'node:fs';
import {rm} from 'node:fs/promises';
import type {IncomingMessage} from 'node:http';
import {dirname, join} from 'node:path';

import {
  MAX_FILE_BYTES,
  type SourceFile,
  type SourceRecord,
} from '@phrasetrail/corpus';

import {ApiError} from '../http/apiError';
import type {FileResponse} from '../http/route';
import {findRecord} from '../records/repository';
import {findTombstone} from '../records/tombstones';
import {applyChange} from '../sync/applyChange';
import {purgeDeletedSources} from '../sync/purge';
import {startExtractions} from '../sync/rules/sources';
import type {SyncContext} from '../sync/rules/types';
import {type FileRole, getPartialDirectory, getStoredFilePath} from './paths';
import {createMismatchError, receiveFile} from './receiveFile';
import {getRemainingBytes, refreshUploadFlags} from './storage';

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

function assertContentLength({headers}: IncomingMessage, {size}: SourceFile) {
  // A chunked body has no Content-Length.
  const contentLength = Number(headers['content-length'] ?? size);
  if (contentLength > MAX_FILE_BYTES) {
    throw new ApiError(
      413,
      'body_too_large',
      `Content-Length exceeds ${MAX_FILE_BYTES} bytes`,
    );
  }
  if (contentLength !== size) {
    throw createMismatchError();
  }
}

/** Synchronous, so that no deletion of the Source can come between the check and the rename. */
function commitUpload(
  context: SyncContext,
  sourceId: string,
  role: FileRole,
  partialPath: string,
): void {
  const {config, database, userId} = context;
  const source = requireSource(context, sourceId);
  const path = getStoredFilePath(config.dataDirectory, userId, sourceId, role);
  mkdirSync(dirname(path), {recursive: true});
  renameSync(partialPath, path);
  database.write(() => {
    refreshUploadFlags(context, source);
    startExtractions(context);
  });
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
  const {config, userId, activeUploads} = context;
  const expected = requireSource(context, sourceId)[role];
  if (!expected) {
    throw new ApiError(409, 'file_not_declared', `Source has no ${role}`);
  }
  assertContentLength(body, expected);
  const status = getFileStatus(context, sourceId);
  if (status[FLAG_NAMES[role]]) {
    return;
  }
  const {size} = expected;
  if (size > status.remainingBytes) {
    throw new ApiError(
      403,
      'storage_limit',
      `File size ${size} exceeds the remaining ${status.remainingBytes} bytes`,
    );
  }

  const path = join(getPartialDirectory(config.dataDirectory), randomUUID());
  await activeUploads.runUpload(
    {userId, sourceId, role, size},
    async signal => {
      try {
        await receiveFile(body, path, {expected, signal});
        signal.throwIfAborted();
        commitUpload(context, sourceId, role, path);
      } catch (error) {
        // The deletion of the Source aborts its upload.
        requireSource(context, sourceId);
        throw error;
      } finally {
        await rm(path, {force: true});
      }
    },
  );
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
