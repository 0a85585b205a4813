import {rm} from 'node:fs/promises';

import PQueue from 'p-queue';

import {requireProvider} from '../auth/providers/errors';
import type {Dependencies} from '../dependencies';
import {getUserDirectory} from '../files/paths';
import {MINUTE_MS} from '../time';
import {yieldToRequests} from '../yieldToRequests';
import {
  deleteRevocation,
  deleteRowBatch,
  deleteUser,
  listUnpurgedUserIds,
  listUnrevokedTokens,
  listUserTables,
} from './repository';

export const RETRY_INTERVAL_MS = 10 * MINUTE_MS;

/** Completes account deletions in the background. Its work is derived from rows, so a restart loses none. */
export interface AccountCleaner {
  /** Resumes the pending work, and retries failed work at an interval. */
  start(): void;
  /** Resolves after one attempt at all pending work. It never rejects. */
  runCleanup(): Promise<void>;
  close(): Promise<void>;
}

type CleanerDependencies = Pick<
  Dependencies,
  | 'activeUploads'
  | 'config'
  | 'database'
  | 'identityProviders'
  | 'jobQueue'
  | 'logger'
>;

export function createAccountCleaner({
  activeUploads,
  config,
  database,
  identityProviders,
  jobQueue,
  logger,
}: CleanerDependencies): AccountCleaner {
  // Separate, so that an outage at Apple delays no purge.
  const purgeQueue = new PQueue({concurrency: 1});
  const revocationQueue = new PQueue({concurrency: 1});
  let retryTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function stopUserWork(userId: string): Promise<void> {
    activeUploads.abortUploads(userId);
    await jobQueue.cancelJobs(userId);
  }

  async function purgeUser(userId: string): Promise<void> {
    const scope = {database, userId};
    await stopUserWork(userId);
    for (const tableName of listUserTables(database)) {
      while (deleteRowBatch(scope, tableName) > 0) {
        await yieldToRequests();
        if (isClosed) {
          return;
        }
      }
    }
    // A request that was authenticated before the deletion may have started more.
    await stopUserWork(userId);
    await rm(getUserDirectory(config.dataDirectory, userId), {
      recursive: true,
      force: true,
    });
    deleteUser(scope);
  }

  async function revokeAppleToken(refreshToken: string): Promise<void> {
    await requireProvider(identityProviders.apple).revokeToken(refreshToken);
    deleteRevocation(database, refreshToken);
  }

  function logFailure(error: unknown): void {
    logger.error({err: error}, 'Account cleanup failed and will be retried');
  }

  async function processItems(
    items: string[],
    processItem: (item: string) => Promise<void>,
  ): Promise<void> {
    for (const item of items) {
      if (!isClosed) {
        await processItem(item).catch(logFailure);
      }
    }
  }

  async function runCleanup(): Promise<void> {
    await Promise.all([
      purgeQueue.add(() =>
        processItems(listUnpurgedUserIds(database), purgeUser),
      ),
      revocationQueue.add(() =>
        processItems(listUnrevokedTokens(database), revokeAppleToken),
      ),
    ]).catch(logFailure);
  }

  return {
    runCleanup,
    start() {
      void runCleanup();
      retryTimer = setInterval(runCleanup, RETRY_INTERVAL_MS);
    },
    async close() {
      isClosed = true;
      clearInterval(retryTimer);
      await Promise.all([purgeQueue.onIdle(), revocationQueue.onIdle()]);
    },
  };
}
