import {MAX_FILE_BYTES} from '@phrasetrail/corpus';
import type {Logger} from 'pino';

import type {ArticleFunctions} from '../articleWorker';
import {createConversionJobHandler} from '../conversion/conversionJob';
import type {Database} from '../database/database';
import {createDictionaryJobHandler} from '../dictionaries/dictionaryJob';
import type {DictionaryFunctions} from '../dictionaryWorker';
import {createPdfJobHandler, type PdfJobHandler} from '../documents/pdfJob';
import type {ExtractionFunctions} from '../extraction/jobFunctions';
import {
  EXTRACTION_THREAD_COUNT,
  extractionHandler,
  lemmaSearchHandler,
  reextractionHandler,
  sentenceExtractionHandler,
} from '../extraction/jobHandlers';
import {rerankingHandler} from '../extraction/rerankingJob';
import type {PdfFunctions} from '../pdfWorker';
import {MINUTE_MS} from '../time';
import type {Transcriber} from '../transcription/transcriber';
import {createTranscriptionJobHandler} from '../transcription/transcriptionJob';
import {getEntryPointPath} from './entryPoints';
import {createJobRunner} from './jobRunner';
import {deleteJobsOfUser, hasJobs, insertJob} from './repository';
import type {JobKind} from './types';
import {createWorkerPool, type WorkerPool} from './workerPool';

const PARSER_MEMORY_BYTES = 1024 ** 3;
const PARSER_IDLE_TIMEOUT_MS = 10 * MINUTE_MS;
const PDF_THREAD_COUNT = 2;
const DICTIONARY_THREAD_COUNT = 2;

/** For a runner whose jobs start their own processes. */
const EMPTY_POOL: WorkerPool<{}> = {
  start: () => undefined,
  run: name => Promise.reject(new Error(`The pool has no function ${name}`)),
  close: async () => undefined,
};

export interface JobQueueOptions {
  database: Database;
  logger: Logger;
  getTime(): number;
  dataDirectory: string;
  lexiconDirectory: string;
  maxStorageBytesPerUser: number;
  minPdfWorkerCount?: number;
  niceIncrement?: number;
  transcriber: Transcriber;
}

export interface JobQueue {
  /** Spawns the workers and resumes the stored jobs. */
  start(): void;
  /** Inserts a job in the caller's transaction. Work starts after the commit. */
  enqueue(userId: string, kind: JobKind, subjectId: string): void;
  setPdfPassword: PdfJobHandler['setPassword'];
  /** Runs at once, and is not stored as a job. */
  parseArticle: ArticleFunctions['parseArticle'];
  hasPendingJobs(userId: string): boolean;
  /** Deletes the user's jobs, and resolves when the running ones have ended. */
  cancelJobs(userId: string): Promise<void>;
  waitUntilIdle(): Promise<void>;
  /** Interrupts the running jobs, which start over after the next `start`. */
  close(): Promise<void>;
}

export function createJobQueue({
  dataDirectory,
  lexiconDirectory,
  maxStorageBytesPerUser,
  minPdfWorkerCount,
  niceIncrement,
  transcriber,
  ...dependencies
}: JobQueueOptions): JobQueue {
  const {database, logger} = dependencies;
  const poolOptions = {logger, niceIncrement};
  const handlerOptions = {
    dataDirectory,
    enqueueExtraction: (userId: string, sourceId: string) =>
      enqueue(userId, 'extraction', sourceId),
  };
  const pdfHandler = createPdfJobHandler(handlerOptions);
  const articlePool = createWorkerPool<ArticleFunctions>({
    ...poolOptions,
    entryPointPath: getEntryPointPath('articleWorker'),
    workerData: null,
    threadCount: 2,
    idleTimeoutMs: PARSER_IDLE_TIMEOUT_MS,
    progressTimeoutMs: 20_000,
    maxMemoryGrowthBytes: PARSER_MEMORY_BYTES,
  });
  // Each runner has its own pool, so its jobs never delay those of another.
  const runners = [
    createJobRunner<ExtractionFunctions>({
      ...dependencies,
      handlers: [
        extractionHandler,
        sentenceExtractionHandler,
        reextractionHandler,
        rerankingHandler,
        lemmaSearchHandler,
      ],
      // These jobs send each thread one page at a time, so several share the pool evenly.
      maxConcurrentUsers: 4,
      pool: createWorkerPool({
        ...poolOptions,
        entryPointPath: getEntryPointPath('worker'),
        workerData: {lexiconDirectory},
        threadCount: EXTRACTION_THREAD_COUNT,
        progressTimeoutMs: 60_000,
      }),
    }),
    createJobRunner<PdfFunctions>({
      ...dependencies,
      handlers: [pdfHandler],
      maxConcurrentUsers: PDF_THREAD_COUNT,
      pool: createWorkerPool({
        ...poolOptions,
        entryPointPath: getEntryPointPath('pdfWorker'),
        workerData: {lexiconDirectory},
        threadCount: PDF_THREAD_COUNT,
        minThreadCount: minPdfWorkerCount,
        idleTimeoutMs: PARSER_IDLE_TIMEOUT_MS,
        progressTimeoutMs: 60_000,
        // pdf.js holds the whole file in memory.
        maxMemoryGrowthBytes: MAX_FILE_BYTES + PARSER_MEMORY_BYTES,
      }),
    }),
    createJobRunner<DictionaryFunctions>({
      ...dependencies,
      handlers: [
        createDictionaryJobHandler({
          dataDirectory,
          maxStorageBytesPerUser,
          logger,
        }),
      ],
      maxConcurrentUsers: DICTIONARY_THREAD_COUNT,
      pool: createWorkerPool({
        ...poolOptions,
        entryPointPath: getEntryPointPath('dictionaryWorker'),
        workerData: null,
        threadCount: DICTIONARY_THREAD_COUNT,
        idleTimeoutMs: PARSER_IDLE_TIMEOUT_MS,
        progressTimeoutMs: 2 * MINUTE_MS,
      }),
    }),
    createJobRunner({
      ...dependencies,
      handlers: [
        createConversionJobHandler({
          dataDirectory,
          maxStorageBytesPerUser,
          logger,
        }),
      ],
      maxConcurrentUsers: 2,
      pool: EMPTY_POOL,
    }),
    createJobRunner({
      ...dependencies,
      handlers: [
        createTranscriptionJobHandler({...handlerOptions, transcriber}),
      ],
      maxConcurrentUsers: transcriber.maxConcurrentJobs,
      pool: EMPTY_POOL,
    }),
  ];

  function enqueue(userId: string, kind: JobKind, subjectId: string): void {
    insertJob(database, userId, kind, subjectId);
    runners.forEach(runner => runner.scheduleUser(userId));
  }

  return {
    start: () => runners.forEach(runner => runner.start()),
    enqueue,
    setPdfPassword: pdfHandler.setPassword,
    parseArticle: input => articlePool.run('parseArticle', input),
    hasPendingJobs: userId => hasJobs(database, userId),
    async cancelJobs(userId) {
      deleteJobsOfUser(database, userId);
      pdfHandler.deletePasswords(userId);
      await Promise.all(runners.map(runner => runner.abortUser(userId)));
    },
    async waitUntilIdle() {
      // In reverse, because other jobs end by enqueuing an extraction.
      for (const runner of runners.toReversed()) {
        await runner.waitUntilIdle();
      }
    },
    async close() {
      await Promise.all([...runners, articlePool].map(({close}) => close()));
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
