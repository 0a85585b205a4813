import {join} from 'node:path';

import {stopProcess, waitForOutput} from '../../../../dev/testing/processes';
import {getEntryPointPath} from '../../../jobs/entryPoints';
import {SERVER_DIRECTORY} from '../../../paths';
import {listTexts, TEXTS} from '../../__tests__/transcriptionFixture';
import {JOB_KEY_PATTERN, startWorkerFixture} from './workerFixture';

let fixture;

beforeEach(async () => {
  fixture = await startWorkerFixture();
});

async function expectResumedJob(jobId) {
  expect(listTexts(await fixture.finishJob(jobId))).toEqual(TEXTS);
  expect(fixture.listStartPositions().at(-1)).toBe(10_000);
}

test("another worker continues a killed worker's job", async () => {
  const variables = {WORKER_TIMEOUT_SECONDS: '3'};
  const child = fixture.spawnWorker(
    join(SERVER_DIRECTORY, 'dev/testing/pausingWorker.ts'),
    variables,
  );
  const {jobId} = await fixture.startJob();
  await fixture.waitForProgress(jobId);
  await stopProcess(child, 'SIGKILL');
  fixture.addWorker(variables);
  await expectResumedJob(jobId);
});

test("a worker's shutdown passes its job on without a failed attempt", async () => {
  const {jobId, worker} = await fixture.startPausedJob();
  await worker.close();
  fixture.addWorker();
  await expectResumedJob(jobId);
  expect(fixture.readLog()).not.toContain('Job attempt failed');
});

test('a job continues after a restart of the API', async () => {
  const {jobId, resumeJob} = await fixture.startPausedJob();
  await fixture.restartServer();
  resumeJob();
  await expectResumedJob(jobId);
});

test('a report whose reply is lost repeats no sentence', async () => {
  const {jobId, resumeJob} = await fixture.startPausedJob();
  const sendRequest = fetch;
  const spy = vi
    .spyOn(globalThis, 'fetch')
    .mockImplementationOnce(async (...request) => {
      await sendRequest(...request);
      throw new TypeError('fetch failed');
    });
  onTestFinished(() => spy.mockRestore());
  resumeJob();
  expect(listTexts(await fixture.finishJob(jobId))).toEqual(TEXTS);
  expect(fixture.listStartPositions()).toEqual([0, 20_000]);
});

describe('while Redis is down', () => {
  test('a running job finishes', async () => {
    const {jobId, resumeJob} = await fixture.startPausedJob();
    await fixture.redis.stop();
    resumeJob();
    expect(listTexts(await fixture.finishJob(jobId))).toEqual(TEXTS);
  });

  test('the API starts and accepts a job, which runs once Redis is back', async () => {
    await fixture.redis.stop();
    await fixture.restartServer();
    fixture.addWorker();
    const {jobId} = await fixture.startJob();
    await fixture.redis.start();
    expect(listTexts(await fixture.finishJob(jobId))).toEqual(TEXTS);
  });

  test('an account with a queued job is deleted', async () => {
    await fixture.startJob();
    await fixture.redis.stop();
    await fixture.deleteAccount();
    await expect
      .poll(() => fixture.selectAll('SELECT id FROM users'))
      .toEqual([]);
  });

  test('a worker exits on SIGTERM', async () => {
    const child = fixture.spawnWorker(getEntryPointPath('transcriptionWorker'));
    await waitForOutput(child, 'Worker ready');
    await fixture.redis.stop();
    await stopProcess(child, 'SIGTERM');
    expect(child.exitCode).toBe(0);
  });
});

test('a queued job survives the loss of all data in Redis', async () => {
  const client = fixture.createRedisClient();
  const {jobId} = await fixture.startJob();
  await expect.poll(() => client.keys(JOB_KEY_PATTERN)).toHaveLength(1);
  await client.flushall();
  fixture.addWorker();
  expect(listTexts(await fixture.finishJob(jobId))).toEqual(TEXTS);
});

test('a worker takes jobs again after a restart of Redis', async () => {
  fixture.addWorker();
  await expect.poll(fixture.readLog).toContain('Worker ready');
  await fixture.redis.stop();
  await fixture.redis.start();
  const {jobId} = await fixture.startJob();
  expect(listTexts(await fixture.finishJob(jobId))).toEqual(TEXTS);
});
