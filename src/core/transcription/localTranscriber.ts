import {createStore, type StoreApi} from 'zustand/vanilla';

import {createSerialQueue} from '@core/async';
import {getSource, type SourceSummary} from '@core/corpus';

import {runTask} from './localRun';
import {
  dequeueTask,
  dequeueWithdrawnTasks,
  enqueueTask,
  listQueuedSources,
} from './localTasks';
import type {LocalDependencies, LocalProgress} from './localTypes';
import {isConverting} from './sourceState';

const WAITING: LocalProgress = {phase: 'waiting', progress: 0};
const NEEDS_CONNECTION: LocalProgress = {phase: 'needsConnection', progress: 0};

/** Transcribes on the phone, one Source at a time. Its queue is in SQLite, so it survives a restart. */
export interface LocalTranscriber {
  /** The state of each unfinished transcription, by Source id. */
  store: StoreApi<Record<string, LocalProgress | undefined>>;
  /** Resolves once the Source is queued. After a cancellation or a failure, the work continues where it stopped. */
  transcribe(sourceId: string): Promise<void>;
  /** Stops the file's download too, and keeps the Sentences so far. None is added after it resolves. */
  cancel(sourceId: string): Promise<void>;
  close(): Promise<void>;
}

interface Run {
  sourceId: string;
  controller: AbortController;
  result: Promise<void>;
}

export function createLocalTranscriber(
  dependencies: LocalDependencies,
): LocalTranscriber {
  const {database, platform, speechModel, sourceFiles, onError} = dependencies;
  const store: LocalTranscriber['store'] = createStore(() => ({}));
  const runSerially = createSerialQueue();
  let run: Run | null = null;
  let isConnected = true;
  let isClosed = false;

  /** Returns the state of a Source that cannot run yet, or null if it can. */
  function getBlockedState(source: SourceSummary): LocalProgress | null {
    const needsServer =
      isConverting(source) ||
      source.cacheState !== 'cached' ||
      speechModel.store.getState().status !== 'ready';
    if (needsServer && !isConnected) {
      return NEEDS_CONNECTION;
    }
    return isConverting(source) ? WAITING : null;
  }

  function startRun(sourceId: string): Run {
    const controller = new AbortController();
    const {signal} = controller;
    const result = runTask(dependencies, sourceId, {
      signal,
      onProgress(progress) {
        if (!signal.aborted) {
          store.setState({[sourceId]: progress});
        }
      },
    })
      .finally(() => {
        run = null;
      })
      // If the outcome cannot be stored, the task waits for the next commit.
      .then(requestUpdate, onError);
    return {sourceId, controller, result};
  }

  async function refreshQueue(): Promise<SourceSummary[]> {
    const sources = await listQueuedSources(database);
    const activeSources = sources.filter(
      ({status}) => status === 'transcribing',
    );
    if (activeSources.length < sources.length) {
      await database.write(dequeueWithdrawnTasks);
    }
    return activeSources;
  }

  /** Makes the run and `store` match the queue. */
  async function applyQueue(): Promise<void> {
    await speechModel.whenLoaded;
    const sources = isClosed ? [] : await refreshQueue();
    const runnableIds = sources
      .filter(source => !getBlockedState(source))
      .map(({id}) => id);
    if (run && !runnableIds.includes(run.sourceId)) {
      run.controller.abort();
    } else if (!run && runnableIds[0]) {
      run = startRun(runnableIds[0]);
    }
    const states = sources.map(source => {
      const runState =
        source.id === run?.sourceId ? store.getState()[source.id] : undefined;
      const state = runState === NEEDS_CONNECTION ? undefined : runState;
      return [source.id, getBlockedState(source) ?? state ?? WAITING];
    });
    store.setState(Object.fromEntries(states), true);
  }

  function requestUpdate(): void {
    runSerially(applyQueue).catch(onError);
  }

  const subscriptions = [
    platform.connectivity.subscribe(value => {
      isConnected = value;
      requestUpdate();
    }),
    database.subscribe(changedTables => {
      if (changedTables.has('sources')) {
        requestUpdate();
      }
    }),
  ];

  return {
    store,
    async transcribe(sourceId) {
      await database.write(transaction => enqueueTask(transaction, sourceId));
      await runSerially(applyQueue);
    },
    async cancel(sourceId) {
      const wasQueued = store.getState()[sourceId] !== undefined;
      await database.write(transaction =>
        dequeueTask(transaction, sourceId, null),
      );
      await runSerially(applyQueue);
      const source = await getSource(database, sourceId);
      if (wasQueued && source?.cacheState === 'downloading') {
        await sourceFiles.cancelTransfer(sourceId);
      }
    },
    async close() {
      isClosed = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      await runSerially(applyQueue);
      await run?.result;
    },
  };
}
