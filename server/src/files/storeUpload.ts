import {randomUUID} from 'node:crypto';
import {mkdirSync, renameSync} from 'node:fs';
import {rm} from 'node:fs/promises';
import type {IncomingMessage} from 'node:http';
import {dirname, join} from 'node:path';

import {MAX_FILE_BYTES, type SourceFile} from '@phrasetrail/corpus';

import {ApiError} from '../http/apiError';
import type {ActiveUpload} from './activeUploads';
import {getPartialDirectory} from './paths';
import {createMismatchError, receiveFile} from './receiveFile';
import type {FileContext} from './storage';

interface Upload extends Omit<ActiveUpload, 'userId'> {
  expected: SourceFile;
  path: string;
  /** Throws if the file's Source or Dictionary was deleted. */
  assertSubjectExists(): void;
  onStored(): void;
}

export function assertContentLength(
  {headers}: IncomingMessage,
  {size}: SourceFile,
): void {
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

/** Receives `body` in a partial file, and moves it to `path` once it is verified. */
export function storeUpload(
  {config, userId, activeUploads}: FileContext,
  body: IncomingMessage,
  {expected, path, assertSubjectExists, onStored, ...upload}: Upload,
): Promise<void> {
  const partialPath = join(
    getPartialDirectory(config.dataDirectory),
    randomUUID(),
  );
  return activeUploads.runUpload({userId, ...upload}, async signal => {
    try {
      await receiveFile(body, partialPath, {expected, signal});
      // Synchronous from here, so that no deletion can come between the check and the rename.
      signal.throwIfAborted();
      assertSubjectExists();
      mkdirSync(dirname(path), {recursive: true});
      renameSync(partialPath, path);
      onStored();
    } catch (error) {
      // The deletion of the subject aborts its upload.
      assertSubjectExists();
      throw error;
    } finally {
      await rm(partialPath, {force: true});
    }
  });
}
