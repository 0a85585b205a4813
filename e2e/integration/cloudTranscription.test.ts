import {attachSubtitles, listTimedSentences} from '@core/corpus';
import {listCloudRequests} from '@core/transcription';
import {serveContent} from '@dev/testing/webSite';

import {createFakeTranscriber} from '../../server/dev/fakes/transcriber';
import {saveLemma} from './support/actions';
import {startFileFixture} from './support/fileFixture';
import {
  createAudioFile,
  createSubtitleFile,
  encodeSilence,
  importEpisode,
  startSite,
} from './support/mediaFixture';

const {content: AUDIO} = createAudioFile('', 131);
const {content: AUDIO_WITH_ADVERTISEMENT} = createAudioFile('', 154);

/** The host puts an advertisement before every download but the first. */
async function startWithEpisode(serverOptions = {}) {
  const transcriber = createFakeTranscriber();
  const fixture = await startFileFixture({
    transcriber,
    startJobs: true,
    ...serverOptions,
  });
  const host = vi
    .fn(serveContent(AUDIO_WITH_ADVERTISEMENT))
    .mockImplementationOnce(serveContent(AUDIO));
  const site = await startSite({'/a.mp3': host});
  const {phone} = fixture;
  const id = await importEpisode(phone, `${site.url}/a.mp3`);

  /** Syncs as the app does in the foreground. */
  const waitForSource = (fields, device = phone, sourceId = id) =>
    expect
      .poll(async () => {
        await device.sync();
        return device.getSource(sourceId);
      })
      .toMatchObject(fields);

  return {
    ...fixture,
    id,
    host,
    transcriber,
    waitForSource,
    requestTranscription: (device = phone, sourceId = id) =>
      device.account.cloudTranscriber.transcribe(sourceId),
  };
}

/** The episode has subtitles and a Card, and was downloaded again. */
async function startWithStaleTimings() {
  const fixture = await startWithEpisode();
  const {database, sourceFiles} = fixture.phone.account;
  const text = 'Ferry 3 set off at dawn.';
  await sourceFiles.downloadFile(fixture.id);
  await attachSubtitles(
    database,
    fixture.id,
    createSubtitleFile('', [[27, 29, text]]).content,
  );
  await saveLemma({database}, 'set off', text);
  await fixture.waitForSource({status: 'ready'});
  await sourceFiles.removeFile(fixture.id);
  await sourceFiles.downloadFile(fixture.id);
  return fixture;
}

test.each([true, false])(
  'the server transcribes the bytes of the one download (downloaded before: %s)',
  async isDownloaded => {
    const {phone, id, host, transcriber, ...fixture} = await startWithEpisode();
    if (isDownloaded) {
      await phone.account.sourceFiles.downloadFile(id);
    }
    await fixture.requestTranscription();
    await fixture.waitForSource({isReadable: true});

    expect(host).toHaveBeenCalledOnce();
    expect(transcriber.runs[0].bytes.equals(await phone.readFile(id))).toBe(
      true,
    );
    expect(
      (await listTimedSentences(phone.account.database, id))[12],
    ).toMatchObject({
      text: 'Ferry 12 set off at dawn.',
      startMs: 120_000,
    });
  },
);

test('a request made offline survives a restart', async () => {
  const {phone, ...fixture} = await startWithEpisode();
  const {connectivity} = phone.platform;
  const syncNow = vi
    .spyOn(phone.account.syncEngine, 'syncNow')
    .mockResolvedValue(undefined);
  connectivity.setConnected(false);
  await fixture.requestTranscription();
  await expect.poll(() => syncNow).toHaveBeenCalled();
  expect(fixture.host).not.toHaveBeenCalled();
  await phone.restart(() => connectivity.setConnected(true));
  await fixture.waitForSource({sentenceCount: 13});
});

test('a job finishes, extraction included, while the app is closed', async () => {
  const {phone, server, id, transcriber, ...fixture} = await startWithEpisode();
  const pause = transcriber.pauseAt(0);
  await fixture.requestTranscription();
  const resumeJob = await pause;
  await phone.restart(() => {
    resumeJob();
    return server.dependencies.jobQueue.waitUntilIdle();
  });
  await phone.sync();
  expect(await phone.getSource(id)).toMatchObject({
    status: 'ready',
    sentenceCount: 13,
  });
});

test('the phone follows the progress and the remaining minutes', async () => {
  const {phone, transcriber, ...fixture} = await startWithEpisode();
  void transcriber.pauseAt(70_000);
  await fixture.requestTranscription();
  await expect
    .poll(() => listCloudRequests(phone.account.database))
    .toMatchObject([{progress: expect.closeTo(70 / 131)}]);
  const {user} = phone.services.session.store.getState();
  expect(user.remainingTranscriptionMs / 1000).toBeCloseTo(1800 - 131, 0);
});

test('Cancel ends the job on the server', async () => {
  const {phone, server, id, transcriber, ...fixture} = await startWithEpisode();
  const pause = transcriber.pauseAt(10_000);
  await fixture.requestTranscription();
  const resumeJob = await pause;
  await phone.account.cloudTranscriber.cancel(id);
  await phone.sync();
  resumeJob();
  await server.dependencies.jobQueue.waitUntilIdle();
  await fixture.waitForSource({status: 'ready', sentenceCount: 0});
});

test('a 402 fails the Source as transcriptionLimit', async () => {
  const {phone, ...fixture} = await startWithEpisode({startJobs: false});
  const id = await phone.importFile({
    name: 'Long.flac',
    content: encodeSilence(1801),
  });
  await fixture.requestTranscription(phone, id);
  await fixture.waitForSource({errorCode: 'transcriptionLimit'}, phone, id);
});

test('a 402 opens the Paywall, and a purchase starts the job', async () => {
  const {phone, ...fixture} = await startWithEpisode({startJobs: false});
  const {membershipGate} = phone.services;
  const {billing, database} = phone.account;
  const id = await phone.importFile({
    name: 'Long.flac',
    content: encodeSilence(1801),
  });
  await fixture.requestTranscription(phone, id);
  await expect
    .poll(() => membershipGate.store.getState().requests)
    .toMatchObject([{reason: {kind: 'cloudMinutes', title: 'Long'}}]);

  await billing.purchase('phrasetrail.membership.yearly');
  membershipGate.settleRequests();

  await expect
    .poll(() => listCloudRequests(database))
    .toMatchObject([{jobId: expect.any(String)}]);
});

test('a 5xx fails the Source, and Retry transcribes it', async () => {
  const {server, ...fixture} = await startWithEpisode({
    config: {logLevel: 'silent'},
  });
  vi.spyOn(server.dependencies.jobQueue, 'enqueue').mockImplementationOnce(
    () => {
      throw new Error('Disk is full');
    },
  );
  await fixture.requestTranscription();
  await fixture.waitForSource({errorCode: 'transcriptionFailed'});
  await fixture.requestTranscription();
  await fixture.waitForSource({errorCode: null, sentenceCount: 13});
});

test('a download that is a sign-in page starts no job', async () => {
  const {host, transcriber, ...fixture} = await startWithEpisode();
  host.mockReset().mockImplementation(serveContent('<p>Sign in</p>'));
  await fixture.requestTranscription();
  await fixture.waitForSource({errorCode: 'mediaUnavailable'});
  expect(transcriber.runs).toEqual([]);
});

test('a full account fails the Source as storageLimit', async () => {
  const fixture = await startWithEpisode({
    startJobs: false,
    config: {maxStorageBytesPerUser: 1},
  });
  await fixture.requestTranscription();
  await fixture.waitForSource({errorCode: 'storageLimit'});
});

test('a device with another download switches to the transcribed file', async () => {
  const {tablet, id, ...fixture} = await startWithEpisode();
  await fixture.phone.account.sourceFiles.downloadFile(id);
  await fixture.phone.sync();
  await tablet.sync();
  await tablet.account.sourceFiles.downloadFile(id);
  await tablet.sync();
  await fixture.requestTranscription();
  await fixture.waitForSource({areTimingsStale: true}, tablet);

  await fixture.requestTranscription(tablet);
  await fixture.waitForSource(
    {cacheState: 'cached', areTimingsStale: false},
    tablet,
  );
  expect(AUDIO.equals(await tablet.readFile(id))).toBe(true);
});

test('transcribing a changed episode moves its Card to the new time', async () => {
  const {phone, ...fixture} = await startWithStaleTimings();
  await fixture.requestTranscription();
  await fixture.waitForSource({sentenceCount: 15, areTimingsStale: false});
  expect(
    await phone.account.database.selectAll(
      "SELECT start_ms FROM cards JOIN sentences ON sentences.id = context ->> 'sentenceId'",
    ),
  ).toEqual([{start_ms: 30_000}]);
});

test('timings stay stale if the new transcription is cancelled', async () => {
  const {phone, id, transcriber, ...fixture} = await startWithStaleTimings();
  const pause = transcriber.pauseAt(0);
  await fixture.requestTranscription();
  await pause;
  await phone.account.cloudTranscriber.cancel(id);
  await fixture.waitForSource({
    status: 'ready',
    sentenceCount: 1,
    areTimingsStale: true,
  });
});
