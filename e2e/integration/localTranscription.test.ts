import {attachSubtitles, deleteSource} from '@core/corpus';
import {isTranscriptPartial} from '@core/transcription';
import {buildSrt} from '@dev/testing/subtitles';

import {
  createRequestBlocker,
  importSpeech,
  interceptDecoding,
  listTexts,
  SCRIPT,
  startLocalFixture,
  TEXTS,
  transcribeHalfway,
  transcribeSource,
  waitUntilIdle,
} from './support/localTranscriptionFixture';

async function startHalfway() {
  const fixture = await startLocalFixture();
  const id = await importSpeech(fixture.phone);
  const resume = await transcribeHalfway(fixture.phone, id);
  onTestFinished(resume);
  return {...fixture, ...fixture.phone.account, id, resume};
}

test('stores the first Sentences while the rest is recognized', async () => {
  const {phone, id} = await startHalfway();
  const texts = await listTexts(phone, id);

  expect(texts.length).toBeGreaterThan(0);
  expect(texts).toEqual(TEXTS.slice(0, texts.length));
  expect(await phone.getSource(id)).toMatchObject({
    status: 'transcribing',
    sentenceCount: texts.length,
    isReadable: true,
  });
});

test('reports the decoded part as progress', async () => {
  const {localTranscriber, id} = await startHalfway();

  expect(localTranscriber.store.getState()).toEqual({
    [id]: {phase: 'transcribing', progress: 20 / 36},
  });
});

test('shows another device the status and the Sentences so far', async () => {
  const {phone, tablet, id} = await startHalfway();
  await phone.sync();
  await tablet.sync();

  expect((await tablet.getSource(id)).status).toBe('transcribing');
  expect(await listTexts(tablet, id)).toEqual(await listTexts(phone, id));
  expect(tablet.account.localTranscriber.store.getState()).toEqual({});
});

test('extracts expressions from the finished transcript', async () => {
  const {server, phone} = await startLocalFixture({startJobs: true});
  const id = await importSpeech(phone);
  await transcribeSource(phone, id);
  await phone.sync();
  await server.dependencies.jobQueue.waitUntilIdle();
  await phone.sync();

  expect(await phone.getSource(id)).toMatchObject({
    status: 'ready',
    sentenceCount: TEXTS.length,
  });
  expect(
    await phone.account.database.selectAll('SELECT lemma FROM phrases'),
  ).toContainEqual({lemma: 'give up'});
});

test('transcribes one Source at a time', async () => {
  const {phone, localTranscriber, resume} = await startHalfway();
  const secondId = await importSpeech(phone, [500, ...SCRIPT]);
  await localTranscriber.transcribe(secondId);
  expect(localTranscriber.store.getState()[secondId].phase).toBe('waiting');

  resume();
  await waitUntilIdle(phone);
  expect(await listTexts(phone, secondId)).toEqual(TEXTS);
});

test('continues from its checkpoint after a restart, with each Sentence once', async () => {
  const {phone, id, resume} = await startHalfway();
  const open = vi.spyOn(phone.platform.audioDecoder, 'open');
  await Promise.all([phone.restart(), resume()]);
  await waitUntilIdle(phone);

  expect(open.mock.calls[0][1]).toBeGreaterThan(0);
  expect(await listTexts(phone, id)).toEqual(TEXTS);
});

test("continues a guest's transcription after sign-in", async () => {
  const {addGuestDevice} = await startLocalFixture();
  const guest = await addGuestDevice();
  const id = await importSpeech(guest);
  const resume = await transcribeHalfway(guest, id);
  await Promise.all([guest.account.localTranscriber.close(), resume()]);
  await guest.signIn();
  await waitUntilIdle(guest);

  expect(await listTexts(guest, id)).toEqual(TEXTS);
});

test('stops when subtitles are attached', async () => {
  const {phone, database, id, resume} = await startHalfway();
  await attachSubtitles(database, id, buildSrt(['Wait for me.']));
  resume();
  await waitUntilIdle(phone);
  await phone.restart();

  expect(await listTexts(phone, id)).toEqual(['Wait for me.']);
  expect((await phone.getSource(id)).status).toBe('queued');
});

test('goes on to the next Source when its Source is deleted', async () => {
  const {phone, database, id, resume} = await startHalfway();
  const secondId = await importSpeech(phone, [500, ...SCRIPT]);
  await deleteSource(database, phone.files, id);
  resume();

  expect((await transcribeSource(phone, secondId)).status).toBe('queued');
  expect(await listTexts(phone, id)).toEqual([]);
});

describe('cancelling', () => {
  async function cancelHalfway() {
    const fixture = await startHalfway();
    const {phone, localTranscriber, id, resume} = fixture;
    const texts = await listTexts(phone, id);
    await localTranscriber.cancel(id);
    resume();
    return {...fixture, texts};
  }

  test('keeps the Sentences so far and queues their extraction', async () => {
    const {phone, id, texts} = await cancelHalfway();
    await phone.restart();

    expect(await listTexts(phone, id)).toEqual(texts);
    expect((await phone.getSource(id)).status).toBe('queued');
    expect(await isTranscriptPartial(phone.account.database, id)).toBe(true);
  });

  test('lets a later request complete the transcript', async () => {
    const {phone, database, id} = await cancelHalfway();
    await transcribeSource(phone, id);

    expect(await listTexts(phone, id)).toEqual(TEXTS);
    expect(await isTranscriptPartial(database, id)).toBe(false);
  });

  test('leaves a Source without Sentences ready', async () => {
    const {phone, localTranscriber} = await startHalfway();
    const secondId = await importSpeech(phone, [500, ...SCRIPT]);
    await localTranscriber.transcribe(secondId);
    await localTranscriber.cancel(secondId);

    expect((await phone.getSource(secondId)).status).toBe('ready');
  });
});

describe('cancelling on another device', () => {
  /** The tablet cancels before it has received a Sentence. */
  async function cancelOnTablet() {
    const fixture = await startLocalFixture({startJobs: true});
    const {phone, tablet} = fixture;
    const blockRequestsUntil = await createRequestBlocker(phone);
    const id = await importSpeech(phone);
    const pause = new Promise<() => void>(resolve =>
      interceptDecoding(phone, 20_000, () => new Promise<void>(resolve)),
    );
    interceptDecoding(phone, 0, async () => {
      await phone.sync();
      // Otherwise an automatic sync can stop the run before the pause.
      blockRequestsUntil(pause);
      await tablet.sync();
      await tablet.account.cloudTranscriber.cancel(id);
      await tablet.sync();
    });
    await phone.account.localTranscriber.transcribe(id);
    onTestFinished(await pause);
    await phone.sync();
    return {...fixture, id};
  }

  test("stops this device's run", async () => {
    const {phone, id} = await cancelOnTablet();
    const {localTranscriber, database} = phone.account;

    await expect.poll(() => localTranscriber.store.getState()).toEqual({});
    expect(await isTranscriptPartial(database, id)).toBe(true);
  });

  test('extracts the stored Sentences that the other device lacks', async () => {
    const {phone, tablet} = await startLocalFixture();
    const blockRequestsUntil = await createRequestBlocker(tablet);
    const id = await importSpeech(phone);
    let unblockRequests;
    interceptDecoding(phone, 0, async () => {
      await phone.sync();
      await tablet.sync();
      blockRequestsUntil(new Promise(resolve => (unblockRequests = resolve)));
    });
    onTestFinished(await transcribeHalfway(phone, id));
    await phone.sync();

    await tablet.account.cloudTranscriber.cancel(id);
    unblockRequests();
    await tablet.sync();

    expect((await tablet.getSource(id)).status).toBe('extracting');
  });

  test('extracts the Sentences that were recognized meanwhile', async () => {
    const {server, phone} = await cancelOnTablet();
    await server.dependencies.jobQueue.waitUntilIdle();
    await phone.sync();

    expect(
      await phone.account.database.selectAll('SELECT lemma FROM phrases'),
    ).toContainEqual({lemma: 'give up'});
  });
});
