import {Redis} from 'ioredis';
import {pino} from 'pino';

import {createFakeTranscriber} from '../../../../dev/fakes/transcriber';
import {findFreePort} from '../../../../dev/testing/findFreePort';
import {spawnEntryPoint, stopProcess} from '../../../../dev/testing/processes';
import {startRedis} from '../../../../dev/testing/startRedis';
import {serializeError} from '../../../logger';
import {startTranscriptionFixture} from '../../__tests__/transcriptionFixture';
import {startWorker} from '../startWorker';
import {parseWorkerConfig} from '../workerConfig';

export const JOB_KEY_PATTERN = 'bull:transcription:*-*';

/** Starts Redis and a server that uses it. All workers of `addWorker` share one fake transcriber. */
export async function startWorkerFixture() {
  const redis = await startRedis();
  onTestFinished(redis.close);
  const port = await findFreePort();
  const logLines = [];
  const logger = pino(
    {serializers: {err: serializeError}},
    {write: line => logLines.push(line)},
  );
  const fixture = await startTranscriptionFixture({
    config: {redisUrl: redis.url, port},
    transcriber: undefined,
    logger,
  });
  const transcriber = createFakeTranscriber();
  const variables = {
    REDIS_URL: redis.url,
    API_URL: `http://127.0.0.1:${port}`,
    WORKER_CONCURRENCY: '1',
    WORKER_TIMEOUT_SECONDS: '120',
  };

  function addWorker(overrides = {}) {
    const worker = startWorker(
      parseWorkerConfig({...variables, ...overrides}),
      transcriber,
      logger,
    );
    onTestFinished(worker.close);
    return worker;
  }

  const waitForProgress = jobId =>
    expect
      .poll(async () => (await fixture.getJob(jobId)).progress)
      .toBeGreaterThan(0);

  return {
    ...fixture,
    redis,
    transcriber,
    addWorker,
    waitForProgress,
    readLog: () => logLines.join(''),
    listStartPositions: () => transcriber.runs.map(run => run.startMs),
    spawnWorker(entryPointPath, overrides = {}) {
      const child = spawnEntryPoint(entryPointPath, {
        ...variables,
        ...overrides,
      });
      onTestFinished(() => stopProcess(child, 'SIGKILL'));
      return child;
    },
    createRedisClient() {
      const client = new Redis(redis.url);
      onTestFinished(() => client.disconnect());
      return client;
    },
    /** Adds a worker, and resolves when the server has stored 10 s of its job. */
    async startPausedJob() {
      const pause = transcriber.pauseAt(10_000);
      const job = await fixture.startJob();
      const worker = addWorker();
      await waitForProgress(job.jobId);
      return {...job, worker, resumeJob: await pause};
    },
  };
}
