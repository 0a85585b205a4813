import {MAX_FILE_BYTES} from '@phrasetrail/corpus';
import type {Logger} from 'pino';

import type {ArticleFunctions} from '../articleWorker';
import type {DictionaryFunctions} from '../dictionaryWorker';
import type {ExtractionFunctions} from '../extraction/jobFunctions';
import {EXTRACTION_THREAD_COUNT} from '../extraction/jobHandlers';
import type {PdfFunctions} from '../pdfWorker';
import {MINUTE_MS} from '../time';
import {getEntryPointPath} from './entryPoints';
import {createWorkerPool, type WorkerPool} from './workerPool';

const PARSER_MEMORY_BYTES = 1024 ** 3;
const PARSER_IDLE_TIMEOUT_MS = 10 * MINUTE_MS;
export const PDF_THREAD_COUNT = 2;
export const DICTIONARY_THREAD_COUNT = 2;

/** For a runner whose jobs start their own processes. */
export const EMPTY_POOL: WorkerPool<{}> = {
  start: () => undefined,
  run: name => Promise.reject(new Error(`The pool has no function ${name}`)),
  close: async () => undefined,
};

export interface JobPoolOptions {
  logger: Logger;
  lexiconDirectory: string;
  minPdfWorkerCount?: number;
  niceIncrement?: number;
}

/** Creates one pool for each kind of work, so that none delays another. It spawns no worker. */
export function createJobPools({
  logger,
  lexiconDirectory,
  minPdfWorkerCount,
  niceIncrement,
}: JobPoolOptions) {
  const poolOptions = {logger, niceIncrement};
  return {
    article: createWorkerPool<ArticleFunctions>({
      ...poolOptions,
      entryPointPath: getEntryPointPath('articleWorker'),
      workerData: null,
      threadCount: 2,
      idleTimeoutMs: PARSER_IDLE_TIMEOUT_MS,
      progressTimeoutMs: 20_000,
      maxMemoryGrowthBytes: PARSER_MEMORY_BYTES,
    }),
    extraction: createWorkerPool<ExtractionFunctions>({
      ...poolOptions,
      entryPointPath: getEntryPointPath('worker'),
      workerData: {lexiconDirectory},
      threadCount: EXTRACTION_THREAD_COUNT,
      progressTimeoutMs: 60_000,
    }),
    pdf: createWorkerPool<PdfFunctions>({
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
    dictionary: createWorkerPool<DictionaryFunctions>({
      ...poolOptions,
      entryPointPath: getEntryPointPath('dictionaryWorker'),
      workerData: null,
      threadCount: DICTIONARY_THREAD_COUNT,
      idleTimeoutMs: PARSER_IDLE_TIMEOUT_MS,
      progressTimeoutMs: 2 * MINUTE_MS,
    }),
  };
}
