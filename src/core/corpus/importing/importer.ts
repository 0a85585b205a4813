import type {StoreApi} from 'zustand/vanilla';

import {throwIfAborted} from '@core/async';
import {createId, type Database} from '@core/db';
import {
  assertTextSize,
  type ParsedDocument,
  parseFile,
  parseText,
} from '@core/formats';
import type {FileStore, PickedFile} from '@core/platform';

import {CorpusError, requireFound} from '../corpusError';
import {getSourceDirectory} from '../sources/deletion';
import {parseTitle} from '../sources/editing';
import {getSource, type Source} from '../sources/queries';
import {createImportTasks, type ImportProgress} from './importTasks';
import {
  findInputName,
  getInputDirectory,
  getInputName,
  parseInput,
  PASTED_TEXT_NAME,
  STAGING_DIRECTORY,
} from './inputFiles';
import {insertQueuedSource, setSourceError} from './storeDocument';

export interface ImportRequest {
  /** Pasted text, or a picked file. */
  input: string | PickedFile;
  /** If it is blank, the title comes from the input. */
  title?: string;
  folderId?: string | null;
  /** Cancels the import until its Source exists. */
  signal?: AbortSignal;
}

export interface Importer {
  progressStore: StoreApi<ImportProgress>;
  /**
   * Resolves with the id of a `queued` Source, whose Sentences are then stored in
   * the background. Bad input rejects with an ImportError and leaves nothing behind.
   */
  importSource(request: ImportRequest): Promise<string>;
  /** Repeats the import or the extraction of a `failed` Source. */
  retrySource(sourceId: string): Promise<void>;
  /** Restarts this device's incomplete imports. */
  resumeImports(): Promise<void>;
  waitUntilIdle(): Promise<void>;
  /** Stops the running imports, which the next `resumeImports` restarts. */
  close(): Promise<void>;
}

export interface ImporterDependencies {
  database: Database;
  files: FileStore;
  getTime(): number;
}

/** Copies `input` to `path` and parses it. */
async function stageInput(
  files: FileStore,
  {input, signal}: ImportRequest,
  path: string,
): Promise<{document: ParsedDocument; inputName: string}> {
  if (typeof input === 'string') {
    const document = await parseText(input, {signal});
    await files.writeText(path, input);
    return {document, inputName: PASTED_TEXT_NAME};
  }
  assertTextSize(input.size ?? 0);
  await input.copyTo(path);
  // A provider can report no size, or a wrong one.
  assertTextSize((await files.getSize(path)) ?? 0);
  const document = await parseFile(
    input.name,
    await files.readBytes(path),
    signal,
  );
  return {document, inputName: getInputName(input.name)};
}

export function createImporter({
  database,
  files,
  getTime,
}: ImporterDependencies): Importer {
  const {startTask, ...taskControls} = createImportTasks(database, files);

  async function importSource(request: ImportRequest) {
    const {title, folderId = null, signal} = request;
    const chosenTitle = title?.trim() ? parseTitle(title) : null;
    const id = createId();
    const stagingPath = `${STAGING_DIRECTORY}/${id}`;
    try {
      const {document, inputName} = await stageInput(
        files,
        request,
        stagingPath,
      );
      await files.move(stagingPath, `${getInputDirectory(id)}/${inputName}`);
      throwIfAborted(signal);
      await insertQueuedSource(database, {
        id,
        title: chosenTitle ?? document.title,
        folderId,
        createdAt: getTime(),
      });
      startTask(id, async () => document);
      return id;
    } catch (error) {
      await files.delete(stagingPath);
      await files.delete(getSourceDirectory(id));
      throw error;
    }
  }

  /** Resolves with false if another device has the input. */
  async function restartImport({id, status}: Pick<Source, 'id' | 'status'>) {
    const inputName = await findInputName(files, id);
    if (inputName === null) {
      return false;
    }
    if (status === 'failed') {
      await setSourceError(database, id, null);
    }
    startTask(id, () => parseInput(files, id, inputName));
    return true;
  }

  async function retrySource(sourceId: string) {
    const source = requireFound(await getSource(database, sourceId), sourceId);
    if (source.status !== 'failed') {
      return;
    }
    if (source.sentenceCount > 0) {
      await setSourceError(database, sourceId, null);
    } else if (!(await restartImport(source))) {
      throw new CorpusError(
        'inputMissing',
        `This device has no input for Source ${sourceId}`,
      );
    }
  }

  async function resumeImports() {
    await files.delete(STAGING_DIRECTORY);
    const sources = await database.selectAll<Pick<Source, 'id' | 'status'>>(
      'SELECT id, status FROM sources WHERE sentence_count = 0 AND is_deleted = 0',
    );
    for (const source of sources) {
      await restartImport(source);
    }
  }

  return {...taskControls, importSource, retrySource, resumeImports};
}
