import type {StoreApi} from 'zustand/vanilla';

import {
  getSource,
  listSourcesWhere,
  setCacheState,
  type SourceSummary,
} from '@core/corpus';
import {isParsedOnServer} from '@core/formats';
import {createTaskLoop} from '@core/sync';

import {createActiveTransfers, type TransferProgress} from './activeTransfers';
import {createConversionTask} from './conversions';
import {createCoverTask} from './covers';
import {createDataPolicy, type DataPolicy} from './dataPolicy';
import {createDownloader} from './downloader';
import {deleteCachedFiles, reconcileFiles} from './reconcile';
import {subscribeToReconnection} from './reconnection';
import type {SourceFilesOptions, TransferDependencies} from './types';
import {clearUploadErrors, createUploadTask} from './uploads';

/** An account's transfers. The Sources' rows are their queue, so they survive a restart. */
export interface SourceFiles {
  progressStore: StoreApi<TransferProgress>;
  dataPolicyStore: StoreApi<DataPolicy>;
  /** Downloads the file unless it is on the disk. The outcome is in `cacheState`. */
  downloadFile(sourceId: string): Promise<void>;
  /** Like `downloadFile`, but leaves a Source that can stream from its link alone. */
  ensureFile(sourceId: string): Promise<void>;
  /** Frees the space of the file, even if it is the only copy. */
  removeFile(sourceId: string): Promise<void>;
  allowMobileData(sourceId: string): void;
  cancelTransfer(sourceId: string): Promise<void>;
  retryUpload(sourceId: string): Promise<void>;
  /** Resolves after one attempt at each waiting upload and cover. It never rejects. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

export function createSourceFiles(options: SourceFilesOptions): SourceFiles {
  const {api, database, files, connectivity, settings, onError} = options;
  const transfers = createActiveTransfers();
  const downloader = createDownloader(options, transfers);
  const dataPolicy = createDataPolicy(connectivity, settings);
  const {isAllowed} = dataPolicy;
  const loops = api ? createLoops({...options, api}) : [];

  /** Separate loops, so that a long upload delays neither covers nor a file that extraction needs. */
  function createLoops(dependencies: TransferDependencies) {
    return [
      createCoverTask(dependencies),
      createUploadTask(
        dependencies,
        transfers,
        source => isAllowed(source) && isParsedOnServer(source),
      ),
      createUploadTask(
        dependencies,
        transfers,
        source => isAllowed(source) && !isParsedOnServer(source),
      ),
      createConversionTask(dependencies, sourceId =>
        downloader.downloadIfAbsent(sourceId, isAllowed),
      ),
    ].map(task => createTaskLoop(task));
  }

  async function resumeUploads(): Promise<void> {
    await clearUploadErrors(database);
    loops.forEach(loop => loop.resume());
  }

  async function resumeTransfers(): Promise<void> {
    await reconcileFiles(options);
    await clearUploadErrors(database);
    const interrupted = await listSourcesWhere(
      database,
      "cache_state = 'downloading'",
    );
    interrupted.forEach(source =>
      downloader.downloadSource(source).catch(onError),
    );
    for (const loop of loops) {
      loop.start();
      loop.resume();
    }
  }

  /** `filter` receives null for a deleted Source. */
  async function abortTransfers(
    filter: (source: SourceSummary | null) => boolean,
  ): Promise<void> {
    for (const sourceId of transfers.listSourceIds()) {
      if (filter(await getSource(database, sourceId))) {
        await transfers.abortTransfer(sourceId);
      }
    }
  }

  async function applyDataPolicy(): Promise<void> {
    await abortTransfers(
      source => source?.cacheState === 'cached' && !isAllowed(source),
    );
    loops.forEach(loop => loop.resume());
  }

  const resumption = resumeTransfers().catch(onError);
  const subscriptions = [
    database.subscribe(changedTables => {
      // After a sync, the server has this device's new Sources.
      if (changedTables.has('sync_state')) {
        loops.forEach(loop => loop.scheduleRun(0));
      }
      if (changedTables.has('sources')) {
        abortTransfers(source => source === null).catch(onError);
      }
    }),
    subscribeToReconnection(connectivity, () => resumeUploads().catch(onError)),
    dataPolicy.store.subscribe(() => applyDataPolicy().catch(onError)),
    dataPolicy.close,
  ];

  return {
    progressStore: transfers.progressStore,
    dataPolicyStore: dataPolicy.store,
    allowMobileData: dataPolicy.allowSource,
    downloadFile: sourceId =>
      downloader.downloadIfAbsent(
        sourceId,
        source => source.isFileUploaded || source.mediaLink !== null,
      ),
    ensureFile: sourceId =>
      downloader.downloadIfAbsent(sourceId, source => source.isFileUploaded),
    async removeFile(sourceId) {
      const source = await getSource(database, sourceId);
      if (source) {
        await setCacheState(database, sourceId, 'none', 'lost');
        await transfers.abortTransfer(sourceId);
        await deleteCachedFiles(files, source);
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
      downloader.close();
      subscriptions.forEach(unsubscribe => unsubscribe());
      await Promise.all([
        resumption,
        ...loops.map(loop => loop.stop()),
        ...transfers.listSourceIds().map(transfers.abortTransfer),
      ]);
    },
  };
}
