import {type ApiClient, ApiError} from '@core/api';
import {getSource} from '@core/corpus';
import type {Database} from '@core/db';
import type {Platform} from '@core/platform';
import {createTaskLoop, type SyncEngine} from '@core/sync';

import {createPasswordStorage} from './passwordStorage';

/** Gathers the commits of a sync or of several page turns into one run. */
const RUN_DELAY_MS = 200;

/**
 * One account's PDF passwords, in the keychain. Each is sent whenever the
 * server waits for it, and is removed once its Source is deleted on any device.
 */
export interface PdfPasswords {
  getPassword(sourceId: string): Promise<string | null>;
  setPassword(sourceId: string, password: string): Promise<void>;
  close(): Promise<void>;
}

interface Dependencies {
  platform: Pick<Platform, 'connectivity' | 'secureStorage'>;
  /** Null for the guest. */
  userId: string | null;
  api: ApiClient;
  database: Database;
  syncEngine: Pick<SyncEngine, 'syncNow'>;
}

export function createPdfPasswords({
  platform,
  userId,
  api,
  database,
  syncEngine,
}: Dependencies): PdfPasswords {
  const {readPasswords, writePassword} = createPasswordStorage(
    platform.secureStorage,
    userId,
  );
  const userApi = userId === null ? null : api.forUser(userId);

  async function sendPassword(
    id: string,
    password: string,
    signal: AbortSignal,
  ) {
    try {
      await userApi?.request('post', '/sources/{id}/password', {
        params: {id},
        body: {password},
        signal,
      });
    } catch (error) {
      // Another device has sent the password or deleted the Source.
      const isObsolete =
        error instanceof ApiError && [404, 409].includes(error.statusCode);
      if (!isObsolete) {
        throw error;
      }
    }
    void syncEngine.syncNow();
  }

  const loop = createTaskLoop(async signal => {
    for (const [id, password] of Object.entries(await readPasswords())) {
      const source = await getSource(database, id);
      if (!source) {
        await writePassword(id, null);
      } else if (source.errorCode === 'passwordRequired') {
        await sendPassword(id, password, signal);
      }
    }
  });
  loop.start();
  loop.scheduleRun(0);
  const subscriptions = [
    database.subscribe(tables => {
      if (tables.has('sources')) {
        loop.scheduleRun(RUN_DELAY_MS);
      }
    }),
    platform.connectivity.subscribe(loop.resume),
  ];

  return {
    getPassword: async sourceId => (await readPasswords())[sourceId] ?? null,
    async setPassword(sourceId, password) {
      await writePassword(sourceId, password);
      loop.resume();
    },
    close() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      return loop.stop();
    },
  };
}
