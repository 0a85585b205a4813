import {setImmediate} from 'node:timers/promises';

import type {Logger} from 'pino';

import type {Database} from '../database/database';
import {retryWhileDiskIsFull} from './fullDisk';
import {
  addToAttemptCounts,
  deleteJobs,
  listOldestJobs,
  listUserIdsWithJobs,
} from './repository';
import type {JobFunctions, JobHandler} from './types';
import type {WorkerPool} from './workerPool';

export const MAX_ATTEMPTS = 3;

export interface JobRunnerOptions<Functions extends JobFunctions> {
  database: Database;
  logger: Logger;
  getTime(): number;
  pool: WorkerPool<Functions>;
  handlers: JobHandler<Functions>[];
  maxConcurrentUsers: number;
}

export interface JobRunner {
  start(): void;
  /** Looks for jobs of `userId` once the current transaction has ended. */
  scheduleUser(userId: string): void;
  /** Aborts the running batch of `userId`, and resolves when it has ended. */
  abortUser(userId: string): Promise<void>;
  waitUntilIdle(): Promise<void>;
  close(): Promise<void>;
}

/**
 * Runs the jobs of `handlers` on one pool. Users are served round-robin, and
 * each user's jobs run one after another, oldest first.
 */
export function createJobRunner<Functions extends JobFunctions>({
  database,
  logger,
  getTime,
  pool,
  handlers,
  maxConcurrentUsers,
}: JobRunnerOptions<Functions>): JobRunner {
  const kinds = handlers.map(handler => handler.kind);
  const waitingUserIds = new Set<string>();
  const runsByUserId = new Map<
    string,
    {controller: AbortController; completion: Promise<void>}
  >();
  let isStarted = false;

  async function runBatch(
    userId: string,
    handler: JobHandler<Functions>,
    signal: AbortSignal,
  ) {
    const {kind, maxBatchSize} = handler;
    const batch = listOldestJobs(database, userId, [kind], maxBatchSize);
    const exhaustedJobs = batch.filter(job => job.attemptCount >= MAX_ATTEMPTS);
    const jobs = exhaustedJobs.length > 0 ? exhaustedJobs : batch;
    const subjectIds = jobs.map(job => job.subjectId);
    const context = {database, getTime, userId, subjectIds, signal};
    const runWithDiskSpace = (work: () => unknown) =>
      retryWhileDiskIsFull(work, {logger, signal});
    if (exhaustedJobs.length > 0) {
      await runWithDiskSpace(() =>
        database.write(() => {
          handler.recordFailure?.(context);
          deleteJobs(database, jobs);
        }),
      );
      return;
    }
    // Counted first, so that a job that crashes the whole process is bounded too.
    await runWithDiskSpace(() => addToAttemptCounts(database, jobs, 1));
    try {
      await runWithDiskSpace(() => handler.run(context, pool.run));
      await runWithDiskSpace(() => deleteJobs(database, jobs));
    } catch (error) {
      if (signal.aborted) {
        addToAttemptCounts(database, jobs, -1);
      } else {
        logger.error({err: error, kind, userId}, 'Job attempt failed');
      }
    }
  }

  async function runNextBatch(
    userId: string,
    signal: AbortSignal,
  ): Promise<void> {
    await setImmediate();
    const [oldestJob] = listOldestJobs(database, userId, kinds, 1);
    const handler = handlers.find(({kind}) => kind === oldestJob?.kind);
    if (handler && !signal.aborted) {
      await runBatch(userId, handler, signal);
      waitingUserIds.delete(userId);
      waitingUserIds.add(userId);
    }
  }

  function dispatchUsers(): void {
    for (const userId of waitingUserIds) {
      if (!isStarted || runsByUserId.size >= maxConcurrentUsers) {
        return;
      }
      if (!runsByUserId.has(userId)) {
        waitingUserIds.delete(userId);
        const controller = new AbortController();
        const completion = runNextBatch(userId, controller.signal)
          .catch(error => logger.error({err: error}, 'Job queue failed'))
          .finally(() => {
            runsByUserId.delete(userId);
            dispatchUsers();
          });
        runsByUserId.set(userId, {controller, completion});
      }
    }
  }

  function scheduleUser(userId: string): void {
    waitingUserIds.add(userId);
    dispatchUsers();
  }

  async function waitUntilIdle(): Promise<void> {
    while (runsByUserId.size > 0) {
      await Promise.all([...runsByUserId.values()].map(run => run.completion));
    }
  }

  return {
    scheduleUser,
    waitUntilIdle,
    async abortUser(userId) {
      const run = runsByUserId.get(userId);
      run?.controller.abort();
      await run?.completion;
    },
    start() {
      isStarted = true;
      pool.start();
      listUserIdsWithJobs(database).forEach(scheduleUser);
    },
    async close() {
      isStarted = false;
      runsByUserId.forEach(run => run.controller.abort());
      await waitUntilIdle();
      await pool.close();
    },
  };
}
