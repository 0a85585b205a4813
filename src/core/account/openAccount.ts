import type {ApiClient} from '@core/api';
import {type Database, openDatabase} from '@core/db';
import type {Platform} from '@core/platform';
import {
  createSyncEngine,
  type SyncEngine,
  type SyncEngineOptions,
} from '@core/sync';

import {markGuestData, mergeGuestData} from './mergeGuestData';
import {
  createRequestQueue,
  type RequestHandlers,
  type RequestQueue,
} from './requestQueue';
import {getDatabaseName} from './storageNames';

export interface Account<Requests> {
  database: Database;
  syncEngine: SyncEngine;
  requestQueue: RequestQueue<Requests>;
  /** Keeps the data and the unsent changes for the next `openAccount`. */
  close(): Promise<void>;
}

interface AccountOptions<Requests> extends Pick<
  SyncEngineOptions,
  'onUser' | 'onError'
> {
  platform: Pick<Platform, 'connectivity' | 'databases' | 'files' | 'storage'>;
  api: ApiClient;
  /** Null opens the guest's data, which joins the next account that is opened. */
  userId: string | null;
  requestHandlers: RequestHandlers<Requests>;
  independentKinds?: (keyof Requests)[];
}

/** Opens the data of one user. The previous Account must be closed first. */
export async function openAccount<Requests>(
  options: AccountOptions<Requests>,
): Promise<Account<Requests>> {
  const {platform, userId, requestHandlers, onUser, onError} = options;
  const {connectivity, files} = platform;
  const api = userId === null ? null : options.api.forUser(userId);
  const database = await openDatabase(
    platform.databases,
    getDatabaseName(userId),
  );
  try {
    if (userId === null) {
      await markGuestData(platform.storage);
    } else {
      await mergeGuestData(platform, userId, database);
    }
  } catch (error) {
    await database.close();
    throw error;
  }

  const syncEngine = await createSyncEngine({
    database,
    api,
    files,
    connectivity,
    onUser,
    onError,
  });
  const requestQueue = await createRequestQueue({
    platform,
    userId,
    api,
    database,
    handlers: requestHandlers,
    independentKinds: options.independentKinds,
    onError,
  });
  return {
    database,
    syncEngine,
    requestQueue,
    async close() {
      await Promise.all([syncEngine.stop(), requestQueue.stop()]);
      await database.close();
    },
  };
}
