import {ENTITY_NAMES} from '@phrasetrail/corpus';

import {type ApiClient, ApiError, type ApiSchemas} from '@core/api';
import {purgeDeletedSources} from '@core/corpus';
import type {Database} from '@core/db';
import type {FileStore} from '@core/platform';

import {applyPage} from './applyPage';
import {acknowledgePage, readOutboxPage} from './outbox';
import {logRefusedSource, logSnapshot} from './snapshot';
import {isStorageLimitError, sendSourceDeletes} from './storageLimit';

const REQUEST_TIMEOUT_MS = 60_000;
const PAYLOAD_TOO_LARGE = 413;

type SyncResponse = ApiSchemas['SyncResponse'];
type SyncResult = Pick<SyncResponse, 'hasPendingJobs' | 'isStorageFull'>;

export interface SyncDependencies {
  database: Database;
  api: ApiClient;
  files: FileStore;
  /** Receives the server's copy of the user after each complete sync. */
  onUser(user: ApiSchemas['User']): void;
}

/** Sends the oldest unsent changes. Resolves with null if it had to reject an oversized one. */
async function sendOutboxPage(
  {database, api}: SyncDependencies,
  signal: AbortSignal,
): Promise<SyncResponse | null> {
  const page = await readOutboxPage(database);
  const state = await database.selectOne<{cursor: string | null}>(
    'SELECT cursor FROM sync_state',
  );
  try {
    const response = await api.request('post', '/sync', {
      body: {
        cursor: state?.cursor ?? null,
        changes: page.changes,
        entityNames: ENTITY_NAMES,
        shouldPull: !page.hasMore,
      },
      compressBody: page.shouldCompress,
      timeoutMs: REQUEST_TIMEOUT_MS,
      signal,
    });
    if (response.recovery === null) {
      await acknowledgePage(database, page, response);
    }
    return response;
  } catch (error) {
    const isTooLarge =
      error instanceof ApiError && error.statusCode === PAYLOAD_TOO_LARGE;
    if (!isTooLarge || page.changes.length !== 1) {
      throw error;
    }
    const rejectedChangeIds = page.changes.map(({changeId}) => changeId);
    await acknowledgePage(database, page, {
      rejectedChangeIds,
      refusedSourceIds: [],
    });
    return null;
  }
}

async function saveCursor(
  database: Database,
  {cursor, hasMore}: SyncResponse,
): Promise<void> {
  await database.write(async transaction => {
    await transaction.modify(
      'sync_state',
      'UPDATE sync_state SET cursor = ?, last_synced_at = coalesce(?, last_synced_at)',
      [cursor, hasMore ? null : Date.now()],
    );
    // The check spares the screens a refresh of their Sources after each idle poll.
    if (
      !hasMore &&
      (await transaction.selectOne(
        'SELECT 1 FROM sources WHERE is_downloading LIMIT 1',
      ))
    ) {
      await transaction.modify(
        'sources',
        'UPDATE sources SET is_downloading = 0 WHERE is_downloading',
      );
    }
  });
}

/** Resolves with true if the device now has everything that the server had. */
async function applyResponse(
  database: Database,
  response: SyncResponse,
  signal: AbortSignal,
): Promise<boolean> {
  if (response.recovery !== null) {
    await logSnapshot(database, response.recovery);
  }
  if (!(await applyPage(database, response.changes, signal))) {
    return false;
  }
  await saveCursor(database, response);
  return !response.hasMore;
}

async function exchangeAllChanges(
  dependencies: SyncDependencies,
  signal: AbortSignal,
): Promise<SyncResult> {
  const {database, files, onUser} = dependencies;
  while (true) {
    const response = await sendOutboxPage(dependencies, signal);
    if (!response || !(await applyResponse(database, response, signal))) {
      continue;
    }
    if (
      response.remainingSourceCount > 0 &&
      (await logRefusedSource(database))
    ) {
      continue;
    }
    onUser(response.user);
    await purgeDeletedSources(database, files);
    return response;
  }
}

/** Pushes and pulls until the device is up to date. It can be interrupted at any point. */
export async function synchronizeAccount(
  dependencies: SyncDependencies,
  signal: AbortSignal,
): Promise<SyncResult> {
  try {
    return await exchangeAllChanges(dependencies, signal);
  } catch (error) {
    if (
      isStorageLimitError(error) &&
      (await sendSourceDeletes(dependencies, signal))
    ) {
      return exchangeAllChanges(dependencies, signal);
    }
    throw error;
  }
}
