import {join} from 'node:path';

import type {Logger} from 'pino';

import type {Database} from '../database/database';
import type {ExtractionFunctions} from '../extraction/jobFunctions';
import {
  EXTRACTION_THREAD_COUNT,
  extractionHandler,
  lemmaSearchHandler,
} from '../extraction/jobHandlers';
import {SERVER_DIRECTORY} from '../paths';
import {createJobRunner} from './jobRunner';
import {hasJobs, insertJob} from './repository';
import type {JobKind} from './types';
import {createWorkerPool} from './workerPool';

const WORKER_PATH = join(
  SERVER_DIRECTORY,
  import.meta.url.endsWith('.ts') ? 'src/worker.ts' : 'dist/worker.js',
);

export interface JobQueueOptions {
  database: Database;
  logger: Logger;
  getTime(): number;
  lexiconDirectory: string;
}

export interface JobQueue {
  /** Spawns the workers and resumes the stored jobs. */
  start(): void;
  /** Inserts a job in the caller's transaction. Work starts after the commit. */
  enqueue(userId: string, kind: JobKind, subjectId: string): void;
  hasPendingJobs(userId: string): boolean;
  waitUntilIdle(): Promise<void>;
  /** Interrupts the running jobs, which start over after the next `start`. */
  close(): Promise<void>;
}

export function createJobQueue({
  lexiconDirectory,
  ...dependencies
}: JobQueueOptions): JobQueue {
  const {database, logger} = dependencies;
  // Each runner has its own pool, so its jobs never delay those of another.
  const runners = [
    createJobRunner<ExtractionFunctions>({
      ...dependencies,
      handlers: [extractionHandler, lemmaSearchHandler],
      // These jobs send each thread one page at a time, so several share the pool evenly.
      maxConcurrentUsers: 4,
      pool: createWorkerPool({
        logger,
        entryPointPath: WORKER_PATH,
        workerData: {lexiconDirectory},
        threadCount: EXTRACTION_THREAD_COUNT,
        progressTimeoutMs: 60_000,
      }),
    }),
  ];

  return {
    start: () => runners.forEach(runner => runner.start()),
    enqueue(userId, kind, subjectId) {
      insertJob(database, userId, kind, subjectId);
      runners.forEach(runner => runner.scheduleUser(userId));
    },
    hasPendingJobs: userId => hasJobs(database, userId),
    async waitUntilIdle() {
      await Promise.all(runners.map(runner => runner.waitUntilIdle()));
    },
    async close() {
      await Promise.all(runners.map(runner => runner.close()));
    },
  };
}

export function enqueueExtraction(
  jobQueue: JobQueue,
  userId: string,
  sourceId: string,
): void {
  jobQueue.enqueue(userId, 'extraction', sourceId);
}

export function enqueueLemmaSearch(
  jobQueue: JobQueue,
  userId: string,
  phraseId: string,
): void {
  jobQueue.enqueue(userId, 'lemmaSearch', phraseId);
}
