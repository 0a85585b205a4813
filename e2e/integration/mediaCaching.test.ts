import {createHash} from 'node:crypto';

import {attachSubtitles, confirmTimings} from '@core/corpus';
import {measureStorage} from '@core/sourceFiles';
import {serveContent} from '@dev/testing/webSite';

import {COVER, startFileFixture} from './support/fileFixture';
import {
  createAudioFile,
  createSubtitleFile,
  createVideoFile,
  importEpisode,
  startGuestDevice,
  startSite,
} from './support/mediaFixture';

const {content: AUDIO} = createAudioFile('', 6);
const {content: AUDIO_WITH_ADVERTISEMENT} = createAudioFile('', 8);
const {content: SUBTITLES} = createSubtitleFile('', [[0, 1, 'We set off.']]);

async function createEpisode(device?) {
  const phone = device ?? (await startGuestDevice());
  const routes = {'/a.mp3': serveContent(AUDIO), '/cover': serveContent(COVER)};
  const site = await startSite(routes);
  const id = await importEpisode(phone, `${site.url}/a.mp3`, {
    coverUrl: `${site.url}/cover`,
  });
  return {
    phone,
    id,
    ...phone.account,
    async downloadEpisode(handler = serveContent(AUDIO), target = phone) {
      routes['/a.mp3'] = handler;
      await target.account.sourceFiles.downloadFile(id);
      return target.getSource(id);
    },
    listFiles: () => phone.files.listDirectory(`sources/${id}`),
  };
}

function sendFirstHalf(response, onSent?) {
  response
    .writeHead(200, {'Content-Length': AUDIO.length * 2})
    .write(AUDIO, onSent);
}

test('a download is cached with its SHA-256 after one request', async () => {
  const {downloadEpisode} = await createEpisode();
  const handler = vi.fn(serveContent(AUDIO));
  expect(await downloadEpisode(handler)).toMatchObject({
    cacheState: 'cached',
    file: {sha256: createHash('sha256').update(AUDIO).digest('hex')},
  });
  expect(handler).toHaveBeenCalledOnce();
});

test.each([
  [
    'an HTML sign-in page',
    serveContent('<p>Sign in</p>'.repeat(220), 'audio/mpeg'),
    'corrupt',
  ],
  [
    'a body shorter than its Content-Length',
    (_request, response) => sendFirstHalf(response, () => response.destroy()),
    'network',
  ],
  [
    'a truncated MP4 without a Content-Length',
    serveContent(createVideoFile('').content.subarray(0, -100)),
    'corrupt',
  ],
  [
    'partial content',
    (_request, response) => response.writeHead(206).end(AUDIO),
    'corrupt',
  ],
  [
    'status 403',
    (_request, response) => response.writeHead(403).end(),
    'linkExpired',
  ],
])('%s fails and leaves no file', async (_name, handler, transferError) => {
  const {downloadEpisode, listFiles} = await createEpisode();
  expect(await downloadEpisode(handler)).toMatchObject({
    cacheState: 'failed',
    transferError,
    file: null,
  });
  expect(await listFiles()).toEqual(['cover.png']);
});

test('Retry caches a failed download', async () => {
  const {downloadEpisode} = await createEpisode();
  await downloadEpisode(serveContent('<p>Sign in</p>'));
  expect((await downloadEpisode()).cacheState).toBe('cached');
});

test('a download that would fill the disk fails before its body has arrived', async () => {
  const {phone, downloadEpisode} = await createEpisode();
  phone.files.getFreeBytes = async () => 10 * 1024 ** 2 + AUDIO.length;
  const source = await downloadEpisode((_request, response) =>
    sendFirstHalf(response),
  );
  expect(source.transferError).toBe('diskFull');
});

test('a download that is cancelled halfway leaves no file', async () => {
  const {phone, id, sourceFiles, downloadEpisode, listFiles} =
    await createEpisode();
  const halfway = new Promise(resolve =>
    sourceFiles.progressStore.subscribe(
      progress => progress[id] === 0.5 && resolve(null),
    ),
  );
  const download = downloadEpisode((_request, response) =>
    sendFirstHalf(response),
  );
  await halfway;
  await Promise.all([sourceFiles.cancelTransfer(id), download]);
  expect(await phone.getFileStatus(id)).toBe('linked');
  expect(await listFiles()).toEqual(['cover.png']);
});

test('opening a linked Source does not download it', async () => {
  const {phone, id} = await createEpisode();
  await phone.ensureFile(id);
  expect(await phone.getFileStatus(id)).toBe('linked');
});

test('removing a cached file frees its storage and keeps the cover', async () => {
  const {phone, id, database, sourceFiles, downloadEpisode, listFiles} =
    await createEpisode();
  const getUsedBytes = async () =>
    (await measureStorage(database, phone.platform)).usedBytes;
  await downloadEpisode();
  expect(await getUsedBytes()).toBe(AUDIO.length);
  await sourceFiles.removeFile(id);
  expect(await getUsedBytes()).toBe(0);
  expect(await listFiles()).toEqual(['cover.png']);
});

describe('timings', () => {
  async function redownloadEpisode(content) {
    const episode = await createEpisode();
    await episode.downloadEpisode();
    await attachSubtitles(episode.database, episode.id, SUBTITLES);
    await episode.sourceFiles.removeFile(episode.id);
    return {
      ...episode,
      source: await episode.downloadEpisode(serveContent(content)),
    };
  }

  test('stay valid when the same bytes are downloaded again', async () => {
    const {source} = await redownloadEpisode(AUDIO);
    expect(source.areTimingsStale).toBe(false);
  });

  test('are stale after other bytes are downloaded, also after a restart', async () => {
    const {phone, id} = await redownloadEpisode(AUDIO_WITH_ADVERTISEMENT);
    await phone.restart();
    await phone.account.sourceFiles.flush();
    expect(await phone.getSource(id)).toMatchObject({
      cacheState: 'cached',
      areTimingsStale: true,
      sentenceCount: 1,
    });
  });

  test('are valid again once they are confirmed', async () => {
    const {phone, id, database} = await redownloadEpisode(
      AUDIO_WITH_ADVERTISEMENT,
    );
    await confirmTimings(database, id);
    expect((await phone.getSource(id)).areTimingsStale).toBe(false);
  });

  test('are stale only on the device that received other bytes', async () => {
    const {phone, tablet} = await startFileFixture();
    const {id, database, downloadEpisode} = await createEpisode(phone);
    await attachSubtitles(database, id, SUBTITLES);
    await downloadEpisode();
    await phone.syncFiles();
    await tablet.syncFiles();
    const source = await downloadEpisode(
      serveContent(AUDIO_WITH_ADVERTISEMENT),
      tablet,
    );
    await tablet.syncFiles();
    await phone.syncFiles();
    expect(source.areTimingsStale).toBe(true);
    expect((await phone.getSource(id)).areTimingsStale).toBe(false);
  });
});

test('the cover of a link that is not downloaded reaches a second device', async () => {
  const {phone, tablet} = await startFileFixture();
  const {id} = await createEpisode(phone);
  await phone.syncFiles();
  await tablet.syncFiles();
  expect((await tablet.getSource(id)).isCoverCached).toBe(true);
});
