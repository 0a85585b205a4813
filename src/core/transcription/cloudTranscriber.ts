import type {ApiClient} from '@core/api';
import {getSource, isServedByLink, type SourceSummary} from '@core/corpus';
import type {Connectivity} from '@core/platform';
import {subscribeToReconnection} from '@core/sourceFiles';
import {createTaskLoop} from '@core/sync';

import {
  hasRequest,
  insertRequest,
  settleRequests,
  withdrawRequest,
} from './cloudRequests';
import {advanceRequest, resetFailedDownload} from './cloudRun';
import type {CloudContext} from './cloudTypes';

const POLL_INTERVAL_MS = 1000;

/** Has the server transcribe. Its requests are in SQLite, so they wait for a connection and survive a restart. */
export interface CloudTranscriber {
  /** Resolves once the request is stored. */
  transcribe(sourceId: string): Promise<void>;
  /** Ends the Source's job, whichever device requested it, or dismisses its failure. */
  cancel(sourceId: string): Promise<void>;
  close(): Promise<void>;
}

interface Options extends Omit<
  CloudContext,
  'api' | 'signal' | 'onLimitReached'
> {
  /** Null for a guest, who has no cloud transcription. */
  api: ApiClient | null;
  connectivity: Connectivity;
  /** Resolves with whether the limit was lifted for the Source named `title`. */
  requestUpgrade(title: string): Promise<boolean>;
}

export function createCloudTranscriber(options: Options): CloudTranscriber {
  const {api, database, sourceFiles, connectivity} = options;
  const loop = createTaskLoop(async signal => {
    if (!api) {
      return;
    }
    const requests = await settleRequests(database);
    for (const request of requests) {
      await advanceRequest({...options, api, signal, onLimitReached}, request);
    }
    if (requests.length > 0) {
      loop.scheduleRun(POLL_INTERVAL_MS * requests.length);
    }
  });
  loop.start();
  loop.resume();
  const subscriptions = [
    subscribeToReconnection(connectivity, loop.resume),
    database.subscribe(changedTables => {
      if (changedTables.has('sources')) {
        loop.scheduleRun(0);
      }
    }),
  ];

  async function transcribe(sourceId: string): Promise<void> {
    const source = await getSource(database, sourceId);
    if (source) {
      await resetFailedDownload(database, source);
      await insertRequest(database, sourceId);
      loop.resume();
    }
  }

  function onLimitReached({id, title}: SourceSummary): void {
    options
      .requestUpgrade(title)
      .then(isUpgraded => (isUpgraded ? transcribe(id) : undefined))
      .catch(options.onError);
  }

  return {
    transcribe,
    async cancel(sourceId) {
      const isRequested = await hasRequest(database, sourceId);
      await withdrawRequest(database, sourceId);
      const source = await getSource(database, sourceId);
      // An imported file is uploaded in any case, as its backup.
      if (isRequested && source && isServedByLink(source)) {
        await sourceFiles.cancelTransfer(sourceId);
      }
    },
    close() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      return loop.stop();
    },
  };
}
