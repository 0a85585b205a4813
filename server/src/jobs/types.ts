import type {Database} from '../database/database';

export type JobKind =
  | 'extraction'
  | 'sentenceExtraction'
  | 'reextraction'
  | 'reranking'
  | 'lemmaSearch'
  | 'pdfParsing'
  | 'conversion'
  | 'dictionaryConversion'
  | 'transcription';

export interface JobControls {
  signal: AbortSignal;
  /** Takes a value from 0 to 1. A worker that stops reporting is terminated. */
  reportProgress(progress: number): void;
}

/** Runs in a worker. Its input and result must be structured-cloneable. */
export type JobFunction = (
  input: never,
  controls: JobControls,
) => Promise<unknown>;

export type JobFunctions = Record<string, JobFunction>;

export type RunInWorker<Functions extends JobFunctions> = <
  Name extends keyof Functions & string,
>(
  functionName: Name,
  input: Parameters<Functions[Name]>[0],
  signal?: AbortSignal,
  onProgress?: (progress: number) => void,
) => Promise<Awaited<ReturnType<Functions[Name]>>>;

export interface JobContext {
  database: Database;
  getTime(): number;
  userId: string;
  /** The subjects of the jobs that run together, at most `maxBatchSize`. */
  subjectIds: string[];
  /** Aborted when the server shuts down or the user is deleted. */
  signal: AbortSignal;
}

/** The part of a job that runs in the API process: it reads input and stores results. */
export interface JobHandler<Functions extends JobFunctions> {
  kind: JobKind;
  /** The number of one user's queued jobs that a single run may take. */
  maxBatchSize: number;
  /** Must be idempotent, because an interrupted job starts over. */
  run(context: JobContext, runInWorker: RunInWorker<Functions>): Promise<void>;
  /** Called once, after the last attempt has failed. */
  recordFailure?(context: JobContext): void;
}
