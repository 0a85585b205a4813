import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';

import {Queue} from 'bullmq';
import type {Logger} from 'pino';

import {SECOND_MS} from '../../time';
import type {Transcriber} from '../transcriber';
import {connectToRedis, QUEUE_NAME} from './protocol';
import type {RemoteTasks} from './remoteTasks';

const MAX_CONCURRENT_JOBS = 100;
const POLL_INTERVAL_MS = SECOND_MS;

/** Offers each file to the workers through BullMQ. It never waits for Redis to end a task. */
export function createQueueTranscriber(
  redisUrl: string,
  remoteTasks: RemoteTasks,
  logger: Logger,
): Transcriber {
  const logError = (error: unknown) =>
    logger.error({err: error}, 'Transcription queue failed');
  const redis = connectToRedis(redisUrl);
  const queue = new Queue(QUEUE_NAME, {
    connection: redis,
    // A failed job stays until `keepJobQueued` has seen it.
    defaultJobOptions: {
      removeOnComplete: true,
      removeOnFail: MAX_CONCURRENT_JOBS,
    },
  });
  queue.on('error', logError);

  /** Adds the job whenever Redis lacks it, until `controller` is aborted. A failed job aborts it. */
  async function keepJobQueued(jobId: string, controller: AbortController) {
    while (!controller.signal.aborted) {
      const state = await queue.getJobState(jobId).catch(logError);
      if (state === 'unknown') {
        await queue.add(QUEUE_NAME, {}, {jobId}).catch(logError);
      } else if (state === 'failed') {
        controller.abort(new Error('Transcription failed on a worker'));
      }
      await setTimeout(POLL_INTERVAL_MS, null, {ref: false});
    }
    if (!queue.closing) {
      await queue.remove(jobId).catch(logError);
    }
  }

  return {
    maxConcurrentJobs: MAX_CONCURRENT_JOBS,
    transcribeFile(input, controls) {
      const taskId = randomUUID();
      const controller = new AbortController();
      const signal = AbortSignal.any([controls.signal, controller.signal]);
      void keepJobQueued(taskId, controller);
      return remoteTasks
        .runTask(taskId, input, {...controls, signal})
        .finally(() => controller.abort());
    },
    async close() {
      await queue.close();
      redis.disconnect();
    },
  };
}
