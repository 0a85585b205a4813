import {encodeMedia, encodeSilence} from '../../../../dev/testing/mediaFiles';
import {getEntryPointPath} from '../../../jobs/entryPoints';
import {listTexts, TEXTS} from '../../__tests__/transcriptionFixture';
import {JOB_KEY_PATTERN, startWorkerFixture} from './workerFixture';

let fixture;

beforeEach(async () => {
  fixture = await startWorkerFixture();
});

test('the worker entry point transcribes with the real model', async () => {
  fixture.spawnWorker(getEntryPointPath('transcriptionWorker'));
  const {jobId} = await fixture.startJob(
    encodeMedia('-f lavfi -i flite=voice=rms:textfile=speech.txt -f mp4', {
      'speech.txt': 'We walked to the old house on Monday morning.',
    }),
  );
  expect(listTexts(await fixture.finishJob(jobId)).join(' ')).toContain(
    'old house',
  );
});

test('a worker receives the uploaded file', async () => {
  const bytes = encodeSilence(30);
  fixture.addWorker();
  await fixture.finishJob((await fixture.startJob(bytes)).jobId);
  expect(fixture.transcriber.runs).toEqual([{startMs: 0, bytes}]);
});

test('a job is queued while no worker runs', async () => {
  const client = fixture.createRedisClient();
  const {jobId} = await fixture.startJob();
  await expect.poll(() => client.keys(JOB_KEY_PATTERN)).toHaveLength(1);
  expect((await fixture.getJob(jobId)).status).toBe('queued');
});

test('a running job reports its progress', async () => {
  const {jobId} = await fixture.startPausedJob();
  expect(await fixture.getJob(jobId)).toMatchObject({
    status: 'transcribing',
    progress: 1 / 3,
  });
});

test('a finished job costs its duration', async () => {
  fixture.addWorker();
  const job = await fixture.finishJob((await fixture.startJob()).jobId);
  expect(listTexts(job)).toEqual(TEXTS);
  expect(await fixture.getChargedMs()).toBe(30_000);
});

test('a cancelled job costs the part up to its checkpoint', async () => {
  const {jobId, resumeJob} = await fixture.startPausedJob();
  await fixture.cancelJob(jobId);
  resumeJob();
  expect((await fixture.finishJob(jobId)).status).toBe('cancelled');
  expect(await fixture.getChargedMs()).toBe(10_000);
});

test('a job that is cancelled in the queue never runs', async () => {
  const client = fixture.createRedisClient();
  const {jobId} = await fixture.startJob();
  await expect.poll(() => client.keys(JOB_KEY_PATTERN)).toHaveLength(1);
  await fixture.cancelJob(jobId);
  fixture.addWorker();
  await expect.poll(fixture.readLog).toContain('ended by the API');
  expect(fixture.transcriber.runs).toEqual([]);
});

test.each(['cancelJob', 'deleteAccount'])(
  "%s aborts the worker's transcription",
  async action => {
    const transcribeFile = vi.spyOn(fixture.transcriber, 'transcribeFile');
    const {jobId, resumeJob} = await fixture.startPausedJob();
    const [, {signal}] = transcribeFile.mock.calls[0];
    await fixture[action](jobId);
    resumeJob();
    await expect.poll(() => signal.aborted).toBe(true);
  },
);

test('deleting the account removes its queued job from Redis', async () => {
  const client = fixture.createRedisClient();
  await fixture.startJob();
  await expect.poll(() => client.keys(JOB_KEY_PATTERN)).toHaveLength(1);
  await fixture.deleteAccount();
  await expect.poll(() => client.keys(JOB_KEY_PATTERN)).toEqual([]);
});

test('a job fails after three attempts, and costs nothing', async () => {
  fixture.transcriber.failurePositionMs = 20_000;
  fixture.addWorker();
  const job = await fixture.finishJob((await fixture.startJob()).jobId);
  expect(job.errorCode).toBe('transcriptionFailed');
  expect(fixture.listStartPositions()).toEqual([0, 20_000, 20_000]);
  expect(await fixture.getChargedMs()).toBe(0);
});

test('a job fails if the API refuses its result as too large', async () => {
  vi.spyOn(fixture.transcriber, 'transcribeFile').mockResolvedValue([
    {text: 'a'.repeat(100_000), startMs: 0, endMs: 1000},
  ]);
  fixture.addWorker();
  const job = await fixture.finishJob((await fixture.startJob()).jobId);
  expect(job.errorCode).toBe('transcriptionFailed');
});

describe('the text and the signed URL', () => {
  /** Every JSON Web Token starts with `eyJ`. */
  const PRIVATE_CONTENT = /Ferry|eyJ/;

  async function runJobWithOneFailure() {
    vi.spyOn(fixture.transcriber, 'transcribeFile').mockImplementationOnce(
      ({path}) => Promise.reject(new Error(`${path}: ${TEXTS[0]}`)),
    );
    fixture.addWorker();
    await fixture.finishJob((await fixture.startJob()).jobId);
  }

  test('never reach Redis', async () => {
    let commands = '';
    const monitor = await fixture.createRedisClient().monitor();
    onTestFinished(() => monitor.disconnect());
    monitor.on('monitor', (_time, words) => {
      commands += `${words.join(' ')}\n`;
    });
    await runJobWithOneFailure();
    await expect.poll(() => commands).toContain('event completed');
    expect(commands).not.toMatch(PRIVATE_CONTENT);
  });

  test('are never logged', async () => {
    await runJobWithOneFailure();
    expect(fixture.readLog()).toContain('/worker/audio/{token}');
    expect(fixture.readLog()).not.toMatch(PRIVATE_CONTENT);
  });
});
