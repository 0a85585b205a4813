import {
  CORE_LEXICON_VERSION,
  decodeEntryRow,
  type EntryRow,
} from '@phrasetrail/corpus';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {ApiClient} from '@core/api';
import type {Platform, Unsubscribe} from '@core/platform';

import {
  deleteOtherFiles,
  downloadCoreFile,
  findStoredPath,
  getCorePath,
} from './coreFiles';
import {createDictionaryDatabase} from './dictionaryDatabase';
import type {DictionaryProvider} from './types';

/** The status stays `ready` during an update, because the old file still answers. */
export type CoreLexiconState =
  | {status: 'absent' | 'ready' | 'failed'}
  | {status: 'downloading'; /** From 0 to 1. */ progress: number};

/** The offline dictionary. A device has one, for guests and all accounts. */
export interface CoreLexicon extends DictionaryProvider {
  store: StoreApi<CoreLexiconState>;
  /** Calls `update` whenever the phone comes online, and again after a failure. */
  start(): void;
  /** Downloads the server's file unless it is stored. Never rejects. */
  update(): Promise<void>;
  close(): Promise<void>;
}

const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 60 * 60_000;

export function createCoreLexicon(
  platform: Pick<
    Platform,
    'apiBaseUrl' | 'connectivity' | 'databases' | 'files'
  >,
  api: Pick<ApiClient, 'requestPublic'>,
): CoreLexicon {
  const store = createStore<CoreLexiconState>(() => ({status: 'absent'}));
  const database = createDictionaryDatabase(platform.databases);
  const abortController = new AbortController();
  let opening: Promise<void> | undefined;
  let updating: Promise<void> | undefined;
  let unsubscribe: Unsubscribe | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function publishState(state: CoreLexiconState): void {
    if (store.getState().status !== 'ready') {
      store.setState(state, true);
    }
  }

  async function openFile(path: string): Promise<void> {
    await database.open(path);
    publishState({status: 'ready'});
  }

  function openStoredFile(): Promise<void> {
    opening ??= findStoredPath(platform.files)
      .then(path => (path ? openFile(path) : undefined))
      // The next update replaces an unreadable file.
      .catch(() => {});
    return opening;
  }

  async function installLatestFile(): Promise<void> {
    await openStoredFile();
    const {signal} = abortController;
    const manifest = await api.requestPublic('get', '/core-lexicon/manifest', {
      signal,
    });
    if (manifest.version !== CORE_LEXICON_VERSION) {
      return;
    }
    const path = getCorePath(manifest);
    if (path !== database.getPath()) {
      const reportProgress = (progress: number) =>
        publishState({status: 'downloading', progress});
      reportProgress(0);
      await downloadCoreFile(platform, manifest, signal, reportProgress);
      await openFile(path);
    }
    await deleteOtherFiles(platform.files, path);
  }

  async function runUpdate(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      await installLatestFile();
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch {
      publishState({status: 'failed'});
      if (unsubscribe) {
        retryTimer = setTimeout(update, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
    }
    updating = undefined;
  }

  function update(): Promise<void> {
    updating ??= runUpdate();
    return updating;
  }

  return {
    source: 'core',
    store,
    update,
    start() {
      void openStoredFile();
      unsubscribe ??= platform.connectivity.subscribe(isConnected => {
        if (isConnected) {
          void update();
        }
      });
    },
    async findEntries(lemmas) {
      await openStoredFile();
      const placeholders = lemmas.map(() => '?').join(', ');
      const rows = await database.selectRows(
        `SELECT * FROM entries WHERE lemma IN (${placeholders})`,
        lemmas,
      );
      return (rows as EntryRow[]).map(decodeEntryRow);
    },
    async findLemmas(form) {
      await openStoredFile();
      const rows = await database.selectRows(
        'SELECT lemmas FROM forms WHERE form = ?',
        [form],
      );
      return rows.flatMap(row => String(row.lemmas).split('\t'));
    },
    async close() {
      unsubscribe?.();
      unsubscribe = undefined;
      clearTimeout(retryTimer);
      abortController.abort();
      await Promise.all([opening, updating]);
      await database.close();
    },
  };
}
