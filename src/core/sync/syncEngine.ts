import {createStore, type StoreApi} from 'zustand/vanilla';

import {
  type ApiClient,
  ApiError,
  NetworkError,
  SignInRequiredError,
} from '@core/api';
import type {Connectivity} from '@core/platform';

import {isStorageLimitError} from './storageLimit';
import {type SyncDependencies, synchronizeAccount} from './synchronize';
import {readStoredStatus, type SyncStatus} from './syncStatus';
import {createTaskLoop} from './taskLoop';

/** Lets the writes of one action share a request. */
const PUSH_DELAY_MS = 100;
const IDLE_POLL_INTERVAL_MS = 30_000;
const MIN_JOB_POLL_INTERVAL_MS = 100;
const MAX_JOB_POLL_INTERVAL_MS = 5000;
/** Polling adds at most this fraction to the time for which the learner waits for a job. */
const JOB_POLL_FRACTION = 0.05;

export interface SyncEngine {
  store: Pick<
    StoreApi<SyncStatus>,
    'getState' | 'getInitialState' | 'subscribe'
  >;
  /** Resolves after one attempt, whose outcome is in `store`. It never rejects. */
  syncNow(): Promise<void>;
  /**
   * Reports whether the app is in the foreground, where the engine also polls.
   * Until the first call, the engine runs only on `syncNow`.
   */
  setActive(isActive: boolean): void;
  /** Resolves when the engine no longer uses the database. */
  stop(): Promise<void>;
}

export interface SyncEngineOptions extends Omit<SyncDependencies, 'api'> {
  /** Null for a guest, whose changes stay queued. */
  api: ApiClient | null;
  connectivity: Connectivity;
  /** Receives errors that neither the network nor the server caused. */
  onError(error: unknown): void;
}

function getJobPollIntervalMs(waitedMs: number): number {
  return Math.min(
    Math.max(waitedMs * JOB_POLL_FRACTION, MIN_JOB_POLL_INTERVAL_MS),
    MAX_JOB_POLL_INTERVAL_MS,
  );
}

export async function createSyncEngine(
  options: SyncEngineOptions,
): Promise<SyncEngine> {
  const {database, api, connectivity, onError} = options;
  const initialStatus = await readStatus();
  const store = createStore<SyncStatus>(() => ({
    phase: 'idle',
    isStorageFull: false,
    ...initialStatus,
  }));
  const loop = createTaskLoop(runSync);
  let isActive = false;
  let jobsPendingSince: number | null = null;

  async function readStatus(): Promise<
    Omit<SyncStatus, 'phase' | 'isStorageFull'>
  > {
    const status = await readStoredStatus(database);
    return {
      ...status,
      isFirstDownload: api !== null && status.lastSyncedAt === null,
    };
  }

  function schedulePoll(hasPendingJobs: boolean): void {
    jobsPendingSince = hasPendingJobs ? (jobsPendingSince ?? Date.now()) : null;
    if (isActive) {
      loop.scheduleRun(
        jobsPendingSince === null
          ? IDLE_POLL_INTERVAL_MS
          : getJobPollIntervalMs(Date.now() - jobsPendingSince),
      );
    }
  }

  function reportFailure(error: unknown): void {
    if (isStorageLimitError(error)) {
      store.setState({phase: 'storageFull', isStorageFull: true});
      return;
    }
    const isOffline = error instanceof NetworkError;
    store.setState({phase: isOffline ? 'offline' : 'failed'});
    if (!(
      isOffline ||
      error instanceof ApiError ||
      error instanceof SignInRequiredError
    )) {
      onError(error);
    }
  }

  async function runSync(signal: AbortSignal): Promise<void> {
    if (api === null) {
      return;
    }
    store.setState({phase: 'syncing'});
    try {
      const {hasPendingJobs, isStorageFull} = await synchronizeAccount(
        {...options, api},
        signal,
      );
      store.setState({phase: 'idle', isStorageFull, ...(await readStatus())});
      schedulePoll(hasPendingJobs);
    } catch (error) {
      if (!signal.aborted) {
        reportFailure(error);
      }
      throw error;
    }
  }

  async function handleLogChange(): Promise<void> {
    const status = await readStatus();
    store.setState(status);
    if (status.pendingChangeCount > 0) {
      loop.scheduleRun(PUSH_DELAY_MS);
    }
  }

  const subscriptions = [
    database.subscribe(changedTables => {
      if (changedTables.has('sentences')) {
        // An import may start a short job while a long one is running.
        jobsPendingSince = null;
      }
      if (changedTables.has('changes')) {
        handleLogChange().catch(onError);
      }
    }),
    connectivity.subscribe(isConnected => {
      if (isConnected) {
        loop.resume();
      } else if (api !== null) {
        store.setState({phase: 'offline'});
      }
    }),
  ];

  return {
    store,
    syncNow: loop.runNow,
    setActive(value) {
      isActive = value;
      loop.start();
      // On leaving the foreground, this sends the last edits before timers are suspended.
      void loop.runNow();
    },
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      return loop.stop();
    },
  };
}
