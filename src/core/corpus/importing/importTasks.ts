import {createStore} from 'zustand/vanilla';

import {type Database, deleteSyncedSentences} from '@core/db';
import type {ParsedDocument} from '@core/formats';
import type {FileStore} from '@core/platform';

import {getInputDirectory} from './inputFiles';
import {setSourceError, storeDocument} from './storeDocument';

/** By Source id, the stored fraction of each running import. */
export type ImportProgress = Record<string, number | undefined>;

type DocumentLoader = () => Promise<ParsedDocument>;

/** Stores documents in the background, with at most one task for each Source. */
export function createImportTasks(database: Database, files: FileStore) {
  const progressStore = createStore<ImportProgress>(() => ({}));
  const tasks = new Map<string, Promise<void>>();
  const abortController = new AbortController();

  async function runTask(sourceId: string, loadDocument: DocumentLoader) {
    let isStored = false;
    try {
      isStored = await storeDocument(database, sourceId, await loadDocument(), {
        signal: abortController.signal,
        onProgress: progress => progressStore.setState({[sourceId]: progress}),
      });
    } catch {
      await deleteSyncedSentences(database, sourceId).finally(() =>
        setSourceError(database, sourceId, 'importFailed'),
      );
    }
    if (isStored) {
      await files.delete(getInputDirectory(sourceId));
    }
  }

  function startTask(sourceId: string, loadDocument: DocumentLoader): void {
    if (tasks.has(sourceId) || abortController.signal.aborted) {
      return;
    }
    progressStore.setState({[sourceId]: 0});
    const task = runTask(sourceId, loadDocument)
      // If even the failure cannot be stored, the next start resumes from the kept input.
      .catch(() => undefined)
      .then(() => {
        tasks.delete(sourceId);
        progressStore.setState({[sourceId]: undefined});
      });
    tasks.set(sourceId, task);
  }

  async function waitUntilIdle(): Promise<void> {
    await Promise.all(tasks.values());
  }

  function close(): Promise<void> {
    abortController.abort();
    return waitUntilIdle();
  }

  return {progressStore, startTask, waitUntilIdle, close};
}
