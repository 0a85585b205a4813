import assert from 'node:assert';
import {setTimeout} from 'node:timers/promises';

import {type Job, WaitingError, Worker} from 'bullmq';
import type {Logger} from 'pino';

import {SECOND_MS} from '../../time';
import type {Transcriber} from '../transcriber';
import {ApiRequestError, processTask} from './processTask';
import {connectToRedis, QUEUE_NAME} from './protocol';
import type {WorkerConfig} from './workerConfig';

const API_RETRY_DELAY_MS = 2 * SECOND_MS;
const CLOSE_TIMEOUT_MS = 10 * SECOND_MS;

/** False for an outage of the API, which must not use up a task's attempts. */
function isTaskFailure(error: unknown): boolean {
  return (
    !(error instanceof ApiRequestError) ||
    error.code === 400 ||
    error.code === 413
  );
}

/** Takes jobs from the queue and runs them on `transcriber`. `close` returns the running ones to the queue. */
export function startWorker(
  {redisUrl, apiUrl, concurrency, timeoutMs}: WorkerConfig,
  transcriber: Transcriber,
  logger: Logger,
): {close(): Promise<void>} {
  async function requeueJob(job: Job): Promise<never> {
    await job.moveToWait(job.token);
    throw new WaitingError();
  }

  async function processJob(
    job: Job,
    _lockToken?: string,
    signal?: AbortSignal,
  ): Promise<void> {
    assert(job.id && signal, 'An active job has an id and a signal');
    if (worker.closing) {
      return requeueJob(job);
    }
    try {
      await processTask({apiUrl, transcriber, signal}, job.id);
      logger.info('Transcription finished');
    } catch (error) {
      if (signal.aborted) {
        return requeueJob(job);
      }
      if (error instanceof ApiRequestError && error.code === 401) {
        return logger.info('Transcription ended by the API');
      }
      if (isTaskFailure(error)) {
        logger.error({err: error}, 'Transcription failed');
        // BullMQ stores the message in Redis, and the original may quote text or the URL.
        throw new Error('Transcription failed');
      }
      logger.error({err: error}, 'API request failed');
      await setTimeout(API_RETRY_DELAY_MS);
      return requeueJob(job);
    }
  }

  const redis = connectToRedis(redisUrl);
  const worker = new Worker(QUEUE_NAME, processJob, {
    connection: redis,
    concurrency,
    lockDuration: timeoutMs,
    stalledInterval: timeoutMs / 2,
  });
  worker.on('ready', () => logger.info({concurrency}, 'Worker ready'));
  worker.on('error', error =>
    logger.error({err: error}, 'Transcription queue failed'),
  );

  return {
    async close() {
      const isRedisDown = redis.status !== 'ready';
      const closing = worker.close(isRedisDown);
      worker.cancelAllJobs();
      // BullMQ waits without limit if Redis goes down meanwhile.
      await Promise.race([
        closing,
        setTimeout(CLOSE_TIMEOUT_MS, null, {ref: false}),
      ]);
      redis.disconnect();
    },
  };
}
