import {encodeSilence} from '../../../dev/testing/mediaFiles';
import {ALLOWANCE_MS, startTranscriptionFixture} from './transcriptionFixture';

/** The low 32 bits of the sample count in a FLAC file's STREAMINFO. */
const SAMPLE_COUNT_OFFSET = 22;

let fixture;

beforeEach(async () => {
  fixture = await startTranscriptionFixture();
});

test('exactly 30 minutes are accepted', async () => {
  await fixture.startPausedJob(encodeSilence(1800));
  expect(await fixture.getChargedMs()).toBe(ALLOWANCE_MS);
});

test('audio over the limit gets a 402, although its header states 1 s', async () => {
  const bytes = encodeSilence(1801);
  bytes.writeUInt32BE(16_000, SAMPLE_COUNT_OFFSET);
  await fixture.requestJob(await fixture.uploadAudio(bytes)).expect(402);
  expect(await fixture.getChargedMs()).toBe(0);
});

test('parallel requests cannot exceed the allowance', async () => {
  void fixture.transcriber.pauseAt(0);
  const sourceIds = await Promise.all(
    Array(3).fill(encodeSilence(660)).map(fixture.uploadAudio),
  );
  const responses = await Promise.all(sourceIds.map(fixture.requestJob));
  expect(responses.map(({status}) => status).sort()).toEqual([200, 200, 402]);
});

test('parallel requests for one Source are charged once', async () => {
  void fixture.transcriber.pauseAt(0);
  const sourceId = await fixture.uploadAudio(encodeSilence(30));
  await Promise.all([sourceId, sourceId].map(fixture.requestJob));
  expect(await fixture.getChargedMs()).toBe(30_000);
});

test('a failed job is free', async () => {
  fixture.transcriber.failurePositionMs = 20_000;
  await fixture.finishJob((await fixture.startJob()).jobId);
  expect(await fixture.getChargedMs()).toBe(0);
});

test('a cancelled job costs its transcribed part', async () => {
  await fixture.cancelJob((await fixture.startPausedJob()).jobId);
  expect(await fixture.getChargedMs()).toBe(10_000);
});

test('a cancelled job needs only its remainder to continue', async () => {
  const {sourceId, jobId} = await fixture.startPausedJob(encodeSilence(1800));
  await fixture.cancelJob(jobId);
  await fixture.requestJob(sourceId).expect(200);
  expect(await fixture.getChargedMs()).toBe(ALLOWANCE_MS);
});

test('deleting a transcribed Source returns no minutes', async () => {
  const {sourceId, jobId} = await fixture.startJob();
  await fixture.finishJob(jobId);
  await fixture.account.syncChanges({
    operation: 'delete',
    entity: 'source',
    ids: [sourceId],
  });
  expect(await fixture.getChargedMs()).toBe(30_000);
});

test('cancelling a finished job returns no minutes', async () => {
  const {jobId} = await fixture.startJob();
  await fixture.finishJob(jobId);
  await fixture.cancelJob(jobId);
  expect(await fixture.getChargedMs()).toBe(30_000);
});

test('transcribing the same file again is free', async () => {
  const {sourceId, jobId} = await fixture.startJob();
  await fixture.finishJob(jobId);
  await fixture.updateSource(sourceId, {status: 'transcribing'});
  await fixture.requestJob(sourceId);
  await fixture.finishJob(jobId);
  expect(fixture.selectAll('SELECT status FROM sources')).toEqual([
    {status: 'ready'},
  ]);
  expect(await fixture.getChargedMs()).toBe(30_000);
});
