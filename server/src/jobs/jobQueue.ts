import type {ArticleFunctions} from '../articleWorker';
import {createConversionJobHandler} from '../conversion/conversionJob';
import type {Database} from '../database/database';
import {createDictionaryJobHandler} from '../dictionaries/dictionaryJob';
import {createPdfJobHandler, type PdfJobHandler} from '../documents/pdfJob';
import {
  extractionHandler,
  lemmaSearchHandler,
  reextractionHandler,
  sentenceExtractionHandler,
} from '../extraction/jobHandlers';
import {rerankingHandler} from '../extraction/rerankingJob';
import type {Transcriber} from '../transcription/transcriber';
import {createTranscriptionJobHandler} from '../transcription/transcriptionJob';
import {
  createJobPools,
  DICTIONARY_THREAD_COUNT,
  EMPTY_POOL,
  type JobPoolOptions,
  PDF_THREAD_COUNT,
} from './jobPools';
import {createJobRunner} from './jobRunner';
import {deleteJobsOfUser, hasJobs, insertJob} from './repository';
import type {JobKind} from './types';

export interface JobQueueOptions extends JobPoolOptions {
  database: Database;
  getTime(): number;
  dataDirectory: string;
  maxStorageBytesPerUser: number;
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
  const pools = createJobPools({
    logger,
    lexiconDirectory,
    minPdfWorkerCount,
    niceIncrement,
  });
  const handlerOptions = {
    dataDirectory,
    enqueueExtraction: (userId: string, sourceId: string) =>
      enqueue(userId, 'extraction', sourceId),
  };
  const pdfHandler = createPdfJobHandler(handlerOptions);
  const runners = [
    createJobRunner({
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
      pool: pools.extraction,
    }),
    createJobRunner({
      ...dependencies,
      handlers: [pdfHandler],
      maxConcurrentUsers: PDF_THREAD_COUNT,
      pool: pools.pdf,
    }),
    createJobRunner({
      ...dependencies,
      handlers: [
        createDictionaryJobHandler({
          dataDirectory,
          maxStorageBytesPerUser,
          logger,
        }),
      ],
      maxConcurrentUsers: DICTIONARY_THREAD_COUNT,
      pool: pools.dictionary,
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
    parseArticle: input => pools.article.run('parseArticle', input),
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
      await Promise.all([...runners, pools.article].map(({close}) => close()));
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
