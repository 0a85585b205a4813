import {v7 as createId} from 'uuid';

import {encodeMedia, encodeSilence} from '../../../dev/testing/mediaFiles';
import {
  listTexts,
  startTranscriptionFixture,
  TEXTS,
} from './transcriptionFixture';

let fixture;

beforeEach(async () => {
  fixture = await startTranscriptionFixture();
});

function attachSubtitles(sourceId) {
  const sentence = {
    id: createId(),
    sourceId,
    sentenceIndex: 0,
    paragraphIndex: 0,
    isHeading: false,
    text: 'Nobody gave up.',
    translation: null,
    startMs: 0,
    endMs: 900,
    audioPath: null,
    page: null,
    locator: null,
  };
  const fields = {status: 'queued', sentenceCount: 1};
  return fixture.account.syncChanges(
    {operation: 'insert', entity: 'sentence', records: [sentence]},
    {operation: 'update', entity: 'source', id: sourceId, fields},
  );
}

test('a job gives timed Sentences and their Phrases', async () => {
  const {jobId} = await fixture.startJob();
  expect(await fixture.finishJob(jobId)).toMatchObject({
    status: 'ready',
    progress: 1,
    sentences: TEXTS.map((text, index) => ({text, startMs: index * 10_000})),
    phrases: expect.arrayContaining([
      expect.objectContaining({lemma: 'set off'}),
    ]),
  });
});

test('a running job reports its progress and no Sentences', async () => {
  const {jobId} = await fixture.startPausedJob();
  expect(await fixture.getJob(jobId)).toMatchObject({
    status: 'transcribing',
    progress: 1 / 3,
    sentences: [],
  });
});

test('a job continues from its checkpoint after a restart', async () => {
  const {jobId} = await fixture.startPausedJob();
  await fixture.restartServer();
  expect(listTexts(await fixture.finishJob(jobId))).toEqual(TEXTS);
  expect(fixture.transcriber.runs.map(run => run.startMs)).toEqual([0, 10_000]);
});

test("a running job does not delay the same user's extraction", async () => {
  await fixture.startPausedJob();
  await attachSubtitles(await fixture.uploadAudio(encodeSilence(1)));
  await expect
    .poll(() => fixture.selectAll('SELECT lemma FROM phrases'))
    .toContainEqual({lemma: 'give up'});
});

test('a cancelled job stores no Sentences', async () => {
  const {jobId, resumeJob} = await fixture.startPausedJob();
  await fixture.cancelJob(jobId);
  resumeJob();
  expect((await fixture.finishJob(jobId)).status).toBe('cancelled');
  expect(
    fixture.selectAll('SELECT status, sentence_count FROM sources'),
  ).toEqual([{status: 'ready', sentence_count: 0}]);
});

test('subtitles that arrive during a job cancel it and stay', async () => {
  const {sourceId, jobId, resumeJob} = await fixture.startPausedJob();
  await attachSubtitles(sourceId);
  resumeJob();
  expect((await fixture.finishJob(jobId)).status).toBe('cancelled');
  expect(fixture.selectAll('SELECT text FROM sentences')).toEqual([
    {text: 'Nobody gave up.'},
  ]);
});

test('deleting the Source during a job leaves none of its text', async () => {
  const {sourceId, jobId, resumeJob} = await fixture.startPausedJob();
  await fixture.account.syncChanges({
    operation: 'delete',
    entity: 'source',
    ids: [sourceId],
  });
  resumeJob();
  await fixture.finishJob(jobId);
  expect(
    fixture.selectAll(
      'SELECT text FROM sentences UNION SELECT sentences FROM transcriptions',
    ),
  ).toEqual([{text: '[]'}]);
});

test('a replayed request leaves the finished transcript alone', async () => {
  const {sourceId, jobId} = await fixture.startJob();
  const job = await fixture.finishJob(jobId);
  await fixture.requestJob(sourceId).expect({jobId});
  expect(await fixture.finishJob(jobId)).toEqual(job);
});

test('a transcriber that keeps failing sets the Source to failed', async () => {
  fixture.transcriber.failurePositionMs = 20_000;
  await fixture.finishJob((await fixture.startJob()).jobId);
  expect(fixture.selectAll('SELECT status, error_code FROM sources')).toEqual([
    {status: 'failed', error_code: 'transcriptionFailed'},
  ]);
});

test('audio without speech fails as noSpeech', async () => {
  const {jobId} = await fixture.startJob(encodeSilence(5));
  expect(await fixture.finishJob(jobId)).toMatchObject({
    status: 'failed',
    errorCode: 'noSpeech',
  });
});

test.each([
  ['unreadable_audio', () => Buffer.from('<p>Sign in</p>')],
  ['no_audio', () => encodeMedia('-f lavfi -i color=duration=1 -f mp4')],
])('a file is refused as %s', async (code, createBytes) => {
  const sourceId = await fixture.uploadAudio(createBytes());
  expect((await fixture.requestJob(sourceId).expect(422)).body.code).toBe(code);
});

test('a file that is not uploaded is refused', async () => {
  const sourceId = await fixture.account.createSource(Buffer.from('ID3'), {
    type: 'podcast',
  });
  expect((await fixture.requestJob(sourceId)).body.code).toBe('file_not_found');
});

test("another user's Source and job are not found", async () => {
  const {sourceId, jobId} = await fixture.startPausedJob();
  const client = await fixture.createOtherClient();
  const responses = await Promise.all([
    client.post('/transcribe').send({sourceId, model: 'cloud'}),
    client.get(`/jobs/${jobId}`),
    client.delete(`/jobs/${jobId}`),
  ]);
  expect(responses.map(({status}) => status)).toEqual([404, 404, 404]);
});
