import {randomUUID} from 'node:crypto';
import {renameSync, rmSync} from 'node:fs';
import {mkdir, rm} from 'node:fs/promises';
import {resolve} from 'node:path';

import type {Logger} from 'pino';

import type {DictionaryFunctions} from '../dictionaryWorker';
import {flushAndHashFile} from '../files/flushAndHashFile';
import {getPartialDirectory} from '../files/paths';
import {getStoredBytes} from '../files/storage';
import type {JobContext, JobHandler, RunInWorker} from '../jobs/types';
import {WorkerLimitError} from '../jobs/workerLimits';
import {HOUR_MS} from '../time';
import {DictionaryError} from './dictionaryError';
import {getDictionaryPaths} from './paths';
import {
  findDictionary,
  getDictionaryBytes,
  saveDictionary,
  type StoredDictionary,
} from './repository';

/** Long enough to transcode the recordings of the largest learners' dictionaries. */
const TIMEOUT_MS = 2 * HOUR_MS;
const RECURSIVELY = {recursive: true, force: true};

interface DictionaryJobOptions {
  dataDirectory: string;
  maxStorageBytesPerUser: number;
  logger: Logger;
}

/** False once the learner has deleted the Dictionary, even if its id is in use again. */
function isConverting(
  context: JobContext,
  {id, fingerprint}: StoredDictionary,
) {
  const stored = findDictionary(context, id);
  return stored?.state === 'converting' && stored.fingerprint === fingerprint;
}

/** Does nothing if the Dictionary is no longer converting. */
function updateDictionary(
  context: JobContext,
  dictionary: StoredDictionary,
  fields: Partial<StoredDictionary>,
): void {
  if (isConverting(context, dictionary)) {
    saveDictionary(context, {...dictionary, ...fields});
  }
}

function listSubjects(context: JobContext): StoredDictionary[] {
  return context.subjectIds.flatMap(id => findDictionary(context, id) ?? []);
}

export function createDictionaryJobHandler({
  dataDirectory,
  maxStorageBytesPerUser,
  logger,
}: DictionaryJobOptions): JobHandler<DictionaryFunctions> {
  async function runConversion(
    context: JobContext,
    dictionary: StoredDictionary,
    outputDirectory: string,
    runInWorker: RunInWorker<DictionaryFunctions>,
  ): Promise<void> {
    const paths = getDictionaryPaths(
      dataDirectory,
      context.userId,
      dictionary.id,
    );
    const files = dictionary.inputFiles.map((file, index) => ({
      ...file,
      path: paths.getInputPath(index),
    }));
    const getAvailableBytes = () =>
      maxStorageBytesPerUser -
      getStoredBytes(context) +
      getDictionaryBytes(dictionary);
    const controller = new AbortController();
    const deadline = context.getTime() + TIMEOUT_MS;
    let storedProgress = 0;

    function handleProgress(fraction: number): void {
      const progress = Math.floor(fraction * 99) / 100;
      if (!isConverting(context, dictionary) || context.getTime() > deadline) {
        controller.abort(
          new WorkerLimitError(
            `Conversion was cancelled or exceeded ${TIMEOUT_MS} ms`,
          ),
        );
      } else if (progress > storedProgress) {
        storedProgress = progress;
        updateDictionary(context, dictionary, {progress});
      }
    }

    const result = await runInWorker(
      'convertDictionary',
      {files, outputDirectory, availableBytes: getAvailableBytes()},
      AbortSignal.any([context.signal, controller.signal]),
      handleProgress,
    ).catch(error => Promise.reject(controller.signal.reason ?? error));
    if ('errorCode' in result) {
      throw new DictionaryError(result.errorCode, result.message);
    }
    const {path, ...summary} = result;
    const file = await flushAndHashFile(path);
    // Synchronous from here, so that no deletion can come between the check and the rename.
    if (file.size > getAvailableBytes()) {
      throw new DictionaryError(
        'storageLimit',
        `Converted size ${file.size} exceeds the user's storage`,
      );
    }
    if (isConverting(context, dictionary)) {
      renameSync(path, paths.convertedPath);
      updateDictionary(context, dictionary, {
        ...summary,
        file,
        state: 'ready',
        progress: 1,
      });
    }
  }

  function deleteUnusedInput(context: JobContext, id: string): void {
    const state = findDictionary(context, id)?.state;
    if (state === 'ready' || state === 'failed') {
      const paths = getDictionaryPaths(dataDirectory, context.userId, id);
      rmSync(paths.inputDirectory, RECURSIVELY);
    }
  }

  return {
    kind: 'dictionaryConversion',
    maxBatchSize: 1,
    async run(context, runInWorker) {
      for (const dictionary of listSubjects(context)) {
        const directory = resolve(
          getPartialDirectory(dataDirectory),
          randomUUID(),
        );
        try {
          await mkdir(directory, {recursive: true});
          if (isConverting(context, dictionary)) {
            await runConversion(context, dictionary, directory, runInWorker);
          }
        } catch (error) {
          if (
            error instanceof DictionaryError ||
            error instanceof WorkerLimitError
          ) {
            const errorCode =
              error instanceof DictionaryError
                ? error.code
                : 'conversionFailed';
            updateDictionary(context, dictionary, {state: 'failed', errorCode});
            logger.warn(
              {err: error, id: dictionary.id},
              'Dictionary not converted',
            );
          } else if (isConverting(context, dictionary)) {
            throw error;
          }
        } finally {
          deleteUnusedInput(context, dictionary.id);
          await rm(directory, RECURSIVELY);
        }
      }
    },
    recordFailure(context) {
      for (const dictionary of listSubjects(context)) {
        updateDictionary(context, dictionary, {
          state: 'failed',
          errorCode: 'conversionFailed',
        });
        deleteUnusedInput(context, dictionary.id);
      }
    },
  };
}
