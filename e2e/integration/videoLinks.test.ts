import {MAX_FILE_BYTES} from '@phrasetrail/corpus';

import {serveContent} from '@dev/testing/webSite';

import {COVER} from './support/fileFixture';
import {
  createMatroskaFile,
  createVideoFile,
  getMedia,
  importUrl,
  startGuestDevice,
  startSite,
} from './support/mediaFixture';

const {content: VIDEO} = createVideoFile('');
const SEGMENTS =
  '#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6.0,\na.ts\n#EXTINF:4.2,\nb.ts\n';

async function importRoutes(routes) {
  const [phone, site] = [await startGuestDevice(), await startSite(routes)];
  const url = site.url + Object.keys(routes)[0];
  return {phone, site, url, source: await importUrl(phone, url)};
}

/** Sends the start of a video of `size` bytes, and never the rest. */
function serveVideoPrefix(size) {
  return (_request, response) =>
    response
      .writeHead(200, {'Content-Type': 'video/mp4', 'Content-Length': size})
      .write(Buffer.concat([VIDEO, Buffer.alloc(400_000)]));
}

test('a media file streams from its link, whatever its Content-Type', async () => {
  const {phone, url, source} = await importRoutes({
    '/Low%20Tide.mp4': serveContent(VIDEO),
  });
  expect(source).toMatchObject({
    type: 'video',
    title: 'Low Tide',
    cacheState: 'none',
  });
  expect(await getMedia(phone, source.id)).toEqual({
    uri: url,
    isHls: false,
    isLocal: false,
  });
});

test('a media file is imported from its first bytes', async () => {
  const {source} = await importRoutes({'/a': serveVideoPrefix(900_000_000)});
  expect(source.durationSec).toBe(2);
});

test('an HLS stream behind a redirect is imported as online only', async () => {
  const {phone, source} = await importRoutes({
    '/watch': (_request, response) =>
      response.writeHead(302, {Location: '/cdn/master'}).end(),
    '/cdn/master': serveContent(
      '#EXTM3U\r\n#EXT-X-STREAM-INF:BANDWIDTH=1\r\nlow.m3u8\r\n',
    ),
    '/cdn/low.m3u8': serveContent(`${SEGMENTS}#EXT-X-ENDLIST\n`),
  });
  await phone.account.sourceFiles.downloadFile(source.id);
  expect(source.durationSec).toBe(10);
  expect(await phone.getFileStatus(source.id)).toBe('streamOnly');
});

test('a page gives its playable video, title, cover and subtitles', async () => {
  const {site, url, source} = await importRoutes({
    '/talk':
      serveContent(`<title> Tides &amp; Time </title><meta property="og:video" content="/embed">
      <video poster="/poster"><source src="/a.webm"><source src="/a.mp4"><track srclang="en" src="/a.vtt"></video>`),
    '/embed': serveContent('<html></html>'),
    '/a.webm': serveContent(createMatroskaFile('').content, 'video/webm'),
    '/a.mp4': serveContent(VIDEO, 'video/mp4'),
    '/a.vtt': serveContent('WEBVTT\n\n00:00.000 --> 00:01.000\nWe set off.\n'),
    '/poster': serveContent(COVER),
  });
  expect(source).toMatchObject({
    title: 'Tides & Time',
    uri: url,
    mediaLink: {url: `${site.url}/a.mp4`},
    cover: {name: 'cover.png'},
    sentenceCount: 1,
  });
});

test.each([
  ['a page without a video', serveContent('<p>Sign in</p>'), 'noVideo'],
  ['an empty response', serveContent(''), 'noVideo'],
  [
    'a page whose video is gone',
    serveContent('<video src="/gone.mp4">'),
    'notFound',
  ],
  ['a live stream', serveContent(SEGMENTS), 'liveStream'],
  [
    'a DRM stream',
    serveContent(
      `${SEGMENTS}#EXT-X-KEY:METHOD=SAMPLE-AES,KEYFORMAT="com.apple.streamingkeydelivery"\n#EXT-X-ENDLIST`,
    ),
    'protectedStream',
  ],
  [
    'Matroska on an iPhone',
    serveContent(createMatroskaFile('').content),
    'unplayableVideo',
  ],
  ['a file over 2 GB', serveVideoPrefix(MAX_FILE_BYTES + 1), 'fileTooLarge'],
])('%s is refused with its cause', async (_name, handler, code) => {
  await expect(importRoutes({'/a': handler})).rejects.toMatchObject({code});
});

test('a restricted site is refused without a request', async () => {
  const phone = await startGuestDevice();
  phone.platform.downloadPublicUrl = vi.fn();
  await expect(
    importUrl(phone, 'https://www.bilibili.com/video/BV1'),
  ).rejects.toMatchObject({code: 'restrictedSite'});
  expect(phone.platform.downloadPublicUrl).not.toHaveBeenCalled();
});
