import {randomUUID} from 'node:crypto';
import {renameSync, writeFileSync} from 'node:fs';
import {mkdir, rm} from 'node:fs/promises';
import {resolve} from 'node:path';

import type {Conversion} from '@phrasetrail/corpus';
import type {Logger} from 'pino';

import {
  getPartialDirectory,
  getReplacedFilePath,
  getStoredFilePath,
  getSubtitlesPath,
} from '../files/paths';
import {getStoredBytes} from '../files/storage';
import type {JobContext, JobHandler} from '../jobs/types';
import {findRecord, updateRecord} from '../records/repository';
import {MINUTE_MS} from '../time';
import {ConversionError} from './conversionError';
import {type ConvertedMedia, convertMatroska} from './convertMatroska';

const TIMEOUT_MS = 30 * MINUTE_MS;

interface ConversionJobOptions {
  dataDirectory: string;
  maxStorageBytesPerUser: number;
  logger: Logger;
}

/** Returns null once the learner has cancelled the conversion or deleted the Source. */
function findConvertingSource(context: JobContext, sourceId: string) {
  const source = findRecord(context, 'source', sourceId);
  return source?.conversion?.state === 'running' ? source : null;
}

/** Returns false, without writing, if the conversion is no longer running. */
function storeConversion(
  context: JobContext,
  sourceId: string,
  conversion: Conversion,
): boolean {
  if (!findConvertingSource(context, sourceId)) {
    return false;
  }
  context.database.write(() =>
    updateRecord(context, 'source', sourceId, {conversion}),
  );
  return true;
}

export function createConversionJobHandler({
  dataDirectory,
  maxStorageBytesPerUser,
  logger,
}: ConversionJobOptions): JobHandler<{}> {
  /** Synchronous, so that no cancellation or deletion can come between the check and the rename. */
  function replaceFile(
    context: JobContext,
    sourceId: string,
    media: ConvertedMedia,
  ): void {
    const {database, userId} = context;
    const {size, sha256, extension, durationSec} = media;
    const oldFile = findConvertingSource(context, sourceId)?.file;
    if (!oldFile) {
      return;
    }
    if (
      getStoredBytes(context) - oldFile.size + size >
      maxStorageBytesPerUser
    ) {
      throw new ConversionError(
        'storageLimit',
        `The output size ${size} exceeds the user's storage`,
      );
    }
    writeFileSync(
      getSubtitlesPath(dataDirectory, userId, sourceId),
      JSON.stringify(media.subtitleTexts),
      {flush: true},
    );
    const file = {
      name: oldFile.name.replace(/mkv$/, extension),
      size,
      sha256,
      originalSha256: oldFile.sha256,
    };
    const storedPath = getStoredFilePath(
      dataDirectory,
      userId,
      sourceId,
      'file',
    );
    // After a kill, `reconcileStorage` restores or deletes this file.
    const originalPath = getReplacedFilePath(dataDirectory, userId, sourceId);
    renameSync(storedPath, originalPath);
    try {
      renameSync(media.path, storedPath);
      database.write(() =>
        updateRecord(context, 'source', sourceId, {
          file,
          durationSec,
          conversion: null,
        }),
      );
    } catch (error) {
      // On a full disk, the record still describes the original.
      renameSync(originalPath, storedPath);
      throw error;
    }
    // The output directory is deleted without blocking the event loop.
    renameSync(originalPath, media.path);
  }

  async function convertSource(
    context: JobContext,
    sourceId: string,
  ): Promise<void> {
    const inputPath = getStoredFilePath(
      dataDirectory,
      context.userId,
      sourceId,
      'file',
    );
    const outputDirectory = resolve(
      getPartialDirectory(dataDirectory),
      randomUUID(),
    );
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
      await mkdir(outputDirectory, {recursive: true});
      const media = await convertMatroska(
        {inputPath, outputDirectory},
        {
          signal: AbortSignal.any([context.signal, controller.signal]),
          reportProgress(progress) {
            if (
              !storeConversion(context, sourceId, {state: 'running', progress})
            ) {
              controller.abort();
            }
          },
        },
      );
      replaceFile(context, sourceId, media);
    } catch (error) {
      if (!(error instanceof ConversionError || controller.signal.aborted)) {
        throw error;
      }
      const errorCode =
        error instanceof ConversionError ? error.code : 'unknown';
      if (storeConversion(context, sourceId, {state: 'failed', errorCode})) {
        logger.warn({err: error, sourceId}, 'Conversion failed');
      }
    } finally {
      clearTimeout(timer);
      await rm(outputDirectory, {recursive: true, force: true});
    }
  }

  return {
    kind: 'conversion',
    maxBatchSize: 1,
    async run(context) {
      for (const sourceId of context.subjectIds) {
        if (findConvertingSource(context, sourceId)?.isFileUploaded) {
          await convertSource(context, sourceId);
        } else {
          // If the server has lost the file, its next upload starts the job again.
          storeConversion(context, sourceId, {state: 'requested'});
        }
      }
    },
    recordFailure(context) {
      for (const sourceId of context.subjectIds) {
        storeConversion(context, sourceId, {
          state: 'failed',
          errorCode: 'unknown',
        });
      }
    },
  };
}
