import type {StoreApi} from 'zustand/vanilla';

import {throwIfAborted} from '@core/async';
import {createId} from '@core/db';
import {isParsedOnServer} from '@core/formats';
import type {PickedFile} from '@core/platform';

import {CorpusError, requireFound} from '../corpusError';
import {parseTitle} from '../sources/editing';
import {getSource, type Source} from '../sources/queries';
import {DuplicateSourceError} from './duplicates';
import {createImportTasks, type ImportProgress} from './importTasks';
import {findInputName, parseInput} from './inputFiles';
import {
  copyPickedFile,
  getStagedFilePath,
  restoreSourceFile,
} from './restoreFile';
import {createLimitGuard, type SourceLimit} from './sourceLimit';
import {deleteAbandonedInputs, runStaging, stageInput} from './staging';
import {setSourceError} from './storeDocument';
import type {ImportDependencies, ImportRequest, StagingContext} from './types';

export interface Importer {
  progressStore: StoreApi<ImportProgress>;
  /**
   * Resolves with the id of a `queued` Source, whose Sentences are then stored in
   * the background, or with the id of the Source whose missing file the input is.
   * At the Source limit it waits for an upgrade.
   * Bad input rejects with an ImportError and leaves nothing behind.
   */
  importSource(request: ImportRequest): Promise<string>;
  /** Restores a Source's file. Any other content rejects with `differentFile`. */
  reimportFile(
    sourceId: string,
    file: PickedFile,
    signal?: AbortSignal,
  ): Promise<void>;
  /** Repeats the import or the extraction of a `failed` Source. */
  retrySource(sourceId: string): Promise<void>;
  /** Restarts this device's incomplete imports. */
  resumeImports(): Promise<void>;
  waitUntilIdle(): Promise<void>;
  /** Stops the running imports, which the next `resumeImports` restarts. */
  close(): Promise<void>;
}

function isFileAbsent({file, cacheState}: Source): boolean {
  return file !== null && (cacheState === 'none' || cacheState === 'failed');
}

export function createImporter({
  getTime,
  sourceLimit,
  ...dependencies
}: ImportDependencies & {
  getTime(): number;
  sourceLimit?: SourceLimit;
}): Importer {
  const {database, files} = dependencies;
  const {startTask, ...taskControls} = createImportTasks(database, files);
  const limitGuard = createLimitGuard(database, sourceLimit);
  // An import can start before `resumeImports` has deleted the abandoned ones.
  const runningIds = new Set<string>();

  const runTrackedStaging: typeof runStaging = (context, work) => {
    runningIds.add(context.id);
    return runStaging(context, work).finally(() =>
      runningIds.delete(context.id),
    );
  };

  async function createSource(
    context: StagingContext,
    {input, title, uri, folderId = null}: ImportRequest,
  ) {
    const {id, signal} = context;
    const chosenTitle = title?.trim() ? parseTitle(title) : null;
    if (typeof input === 'object' && 'copyTo' in input) {
      await limitGuard.requireCapacity(input, signal);
    }
    const {fields, document} = await stageInput(context, input);
    throwIfAborted(signal);
    const hasText = document !== null || fields.type === 'pdf';
    await limitGuard.insertWithinLimit(
      {
        ...fields,
        status: hasText ? 'queued' : 'ready',
        id,
        title: chosenTitle ?? fields.title,
        uri: uri ?? null,
        folderId,
        createdAt: getTime(),
      },
      signal,
    );
    if (document) {
      startTask(id, async () => document);
    }
    return id;
  }

  function importSource(request: ImportRequest) {
    const {signal, confirmConversion, onReadProgress} = request;
    const context = {
      ...dependencies,
      id: createId(),
      signal,
      confirmConversion,
      onReadProgress,
    };
    return runTrackedStaging(context, async () => {
      try {
        return await createSource(context, request);
      } catch (error) {
        const path = getStagedFilePath(context.id);
        if (!(
          error instanceof DuplicateSourceError &&
          isFileAbsent(error.source) &&
          // The input of a conversion cannot restore its output.
          (await files.getSize(path)) === error.source.file?.size
        )) {
          throw error;
        }
        await restoreSourceFile(dependencies, error.source, path, signal);
        return error.source.id;
      }
    });
  }

  async function reimportFile(
    sourceId: string,
    file: PickedFile,
    signal?: AbortSignal,
  ) {
    const source = requireFound(await getSource(database, sourceId), sourceId);
    const context = {...dependencies, id: createId()};
    await runTrackedStaging(context, async () => {
      const path = getStagedFilePath(context.id);
      await copyPickedFile(files, file, path);
      await restoreSourceFile(dependencies, source, path, signal);
    });
  }

  /** Resolves with false if another device has the input. */
  async function restartImport(sourceId: string) {
    const inputName = await findInputName(files, sourceId);
    const source = await getSource(database, sourceId);
    if (inputName === null || !source) {
      return false;
    }
    if (source.status === 'failed') {
      await setSourceError(database, sourceId, null);
    }
    startTask(sourceId, () => parseInput(dependencies, source, inputName));
    return true;
  }

  async function retrySource(sourceId: string) {
    const source = requireFound(await getSource(database, sourceId), sourceId);
    if (source.status !== 'failed') {
      return;
    }
    if (source.sentenceCount > 0 || isParsedOnServer(source)) {
      await setSourceError(database, sourceId, null);
    } else if (!(await restartImport(sourceId))) {
      throw new CorpusError(
        'inputMissing',
        `This device has no input for Source ${sourceId}`,
      );
    }
  }

  async function resumeImports() {
    await deleteAbandonedInputs(dependencies, runningIds);
    const sources = await database.selectAll<{id: string}>(
      'SELECT id FROM sources WHERE sentence_count = 0 AND is_deleted = 0',
    );
    for (const {id} of sources) {
      await restartImport(id);
    }
  }

  return {
    ...taskControls,
    importSource,
    reimportFile,
    retrySource,
    resumeImports,
  };
}
