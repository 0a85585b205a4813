import type {StoreApi} from 'zustand/vanilla';

import type {ApiClient} from '@core/api';
import {
  type FileSource,
  getSource,
  hasFile,
  listSourcesWithFiles,
  setCacheState,
} from '@core/corpus';
import {isParsedOnServer} from '@core/formats';
import type {Connectivity} from '@core/platform';
import {createTaskLoop} from '@core/sync';

import {
  type ActiveTransfers,
  createActiveTransfers,
  type TransferProgress,
} from './activeTransfers';
import {createCoverTask} from './covers';
import {downloadSourceFile} from './downloads';
import {reconcileFile, reconcileFiles} from './reconcile';
import {subscribeToReconnection} from './reconnection';
import type {TransferDependencies} from './types';
import {clearUploadErrors, createUploadTask} from './uploads';

/** An account's transfers. The Sources' rows are their queue, so they survive a restart. */
export interface SourceFiles {
  progressStore: StoreApi<TransferProgress>;
  /** Downloads the file unless it is on the disk. The outcome is in `cacheState`. */
  ensureFile(sourceId: string): Promise<void>;
  cancelTransfer(sourceId: string): Promise<void>;
  retryUpload(sourceId: string): Promise<void>;
  /** Resolves after one attempt at each waiting upload and cover. It never rejects. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

interface SourceFilesOptions extends Omit<TransferDependencies, 'api'> {
  /** Null for a guest, whose files stay on the phone. */
  api: ApiClient | null;
  connectivity: Connectivity;
  onError(error: unknown): void;
}

/** Separate loops, so that a long upload delays neither covers nor a file that extraction needs. */
function createLoops(
  dependencies: TransferDependencies,
  transfers: ActiveTransfers,
) {
  return [
    createCoverTask(dependencies),
    createUploadTask(dependencies, transfers, isParsedOnServer),
    createUploadTask(
      dependencies,
      transfers,
      source => !isParsedOnServer(source),
    ),
  ].map(task => createTaskLoop(task));
}

export function createSourceFiles(options: SourceFilesOptions): SourceFiles {
  const {api, database, connectivity, onError} = options;
  const transfers = createActiveTransfers();
  const loops = api ? createLoops({...options, api}, transfers) : [];
  let isClosed = false;

  async function downloadFile(source: FileSource): Promise<void> {
    if (api && !isClosed) {
      await transfers.runTransfer(source, controls =>
        downloadSourceFile({...options, api}, source, controls),
      );
    }
  }

  async function resumeUploads(): Promise<void> {
    await clearUploadErrors(database);
    loops.forEach(loop => loop.resume());
  }

  async function resumeTransfers(): Promise<void> {
    await reconcileFiles(options);
    await clearUploadErrors(database);
    const interrupted = await listSourcesWithFiles(
      database,
      "cache_state = 'downloading'",
    );
    interrupted.forEach(source => downloadFile(source).catch(onError));
    for (const loop of loops) {
      loop.start();
      loop.resume();
    }
  }

  async function abortDeletedTransfers(): Promise<void> {
    for (const sourceId of transfers.listSourceIds()) {
      if (!(await getSource(database, sourceId))) {
        await transfers.abortTransfer(sourceId);
      }
    }
  }

  const resumption = resumeTransfers().catch(onError);
  const subscriptions = [
    database.subscribe(changedTables => {
      // After a sync, the server has this device's new Sources.
      if (changedTables.has('sync_state')) {
        loops.forEach(loop => loop.scheduleRun(0));
      }
      if (changedTables.has('sources')) {
        abortDeletedTransfers().catch(onError);
      }
    }),
    subscribeToReconnection(connectivity, () => resumeUploads().catch(onError)),
  ];

  return {
    progressStore: transfers.progressStore,
    async ensureFile(sourceId) {
      const source = await getSource(database, sourceId);
      if (
        source &&
        hasFile(source) &&
        !(await reconcileFile(options, source)) &&
        source.isFileUploaded
      ) {
        await downloadFile(source);
      }
    },
    async cancelTransfer(sourceId) {
      const source = await getSource(database, sourceId);
      if (source?.cacheState === 'cached' && !source.isFileUploaded) {
        await setCacheState(database, sourceId, 'cached', 'cancelled');
      }
      await transfers.abortTransfer(sourceId);
      if ((await getSource(database, sourceId))?.cacheState === 'downloading') {
        await setCacheState(database, sourceId, 'none');
      }
    },
    async retryUpload(sourceId) {
      await setCacheState(database, sourceId, 'cached');
      loops.forEach(loop => loop.resume());
    },
    async flush() {
      await resumption;
      await Promise.all(loops.map(loop => loop.runNow()));
    },
    async close() {
      isClosed = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      await Promise.all([
        resumption,
        ...loops.map(loop => loop.stop()),
        ...transfers.listSourceIds().map(transfers.abortTransfer),
      ]);
    },
  };
}
