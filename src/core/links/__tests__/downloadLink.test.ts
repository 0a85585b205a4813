import {gzipSync} from 'node:zlib';

import {MAX_ARTICLE_BYTES, MAX_FILE_BYTES} from '@phrasetrail/corpus';

import {createTestPlatform} from '@dev/testing/platform';
import {serveContent, startWebSite} from '@dev/testing/webSite';

import {downloadLink} from '../downloadLink';
import {assertReadableContent} from '../linkContent';

const PATH = 'links/page';
let platform;
let site;

beforeEach(() => {
  platform = createTestPlatform();
});

afterEach(() => {
  site.close();
  jest.useRealTimers();
});

async function downloadFrom(handleRequest, options = {}) {
  site = await startWebSite({
    '/': handleRequest,
    '/target': serveContent('Arrived'),
  });
  return downloadLink(platform, {
    url: site.url,
    path: PATH,
    assertAcceptable: assertReadableContent,
    ...options,
  });
}

/** Sends `headers` and never a body. */
const serveHeaders = headers => (_request, response) =>
  response.writeHead(200, headers).flushHeaders();

test('follows a redirect', async () => {
  await downloadFrom((_request, response) =>
    response.writeHead(302, {Location: '/target'}).end(),
  );
  expect(await platform.files.readText(PATH)).toBe('Arrived');
});

test('reports the received and the total bytes', async () => {
  const onProgress = jest.fn();
  await downloadFrom(
    serveContent('12345', 'text/html', {'Content-Length': 5}),
    {onProgress},
  );
  expect(onProgress.mock.lastCall[0]).toEqual({
    receivedBytes: 5,
    totalBytes: 5,
  });
});

test.each([
  [403, 'forbidden'],
  [404, 'notFound'],
  [429, 'hostError'],
  [503, 'hostError'],
])('status %i is %s', async (statusCode, code) => {
  await expect(
    downloadFrom((_request, response) => response.writeHead(statusCode).end()),
  ).rejects.toMatchObject({code});
});

test.each([
  ['pageTooLarge', 'text/html', MAX_ARTICLE_BYTES + 1],
  ['fileTooLarge', 'application/pdf', MAX_FILE_BYTES + 1],
  ['unsupported', 'image/png', 1],
])(
  'rejects with %s from the headers alone',
  async (code, contentType, size) => {
    await expect(
      downloadFrom(
        serveHeaders({'Content-Type': contentType, 'Content-Length': size}),
      ),
    ).rejects.toMatchObject({code});
  },
);

test('the size limit counts decompressed bytes', async () => {
  const body = gzipSync(Buffer.alloc(MAX_ARTICLE_BYTES + 1));
  await expect(
    downloadFrom(serveContent(body, 'text/html', {'Content-Encoding': 'gzip'})),
  ).rejects.toMatchObject({code: 'pageTooLarge'});
});

test.each([
  [true, 'unreachable'],
  [false, 'offline'],
])(
  'a dropped connection with isConnected %s is %s',
  async (isConnected, code) => {
    platform.connectivity.setConnected(isConnected);
    await expect(
      downloadFrom((_request, response) =>
        response.write('Half', () => response.destroy()),
      ),
    ).rejects.toMatchObject({code});
  },
);

test('a disk that fills during the download is reported as full', async () => {
  platform.downloadPublicUrl = async () => {
    platform.files.getFreeBytes = async () => 0;
    throw new Error('Write failed');
  };
  await expect(downloadFrom(serveContent('Page'))).rejects.toMatchObject({
    code: 'diskFull',
  });
});

test('times out when the host sends nothing', async () => {
  jest.useFakeTimers({
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'setTimeout',
      'clearTimeout',
      'performance',
    ],
  });
  await expect(
    downloadFrom(() => jest.advanceTimersByTime(20_000)),
  ).rejects.toMatchObject({code: 'timeout'});
});

test('stops when the signal aborts', async () => {
  const controller = new AbortController();
  await expect(
    downloadFrom(() => controller.abort(), {signal: controller.signal}),
  ).rejects.toThrow('aborted by its signal');
});
