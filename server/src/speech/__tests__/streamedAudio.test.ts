import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import express from 'express';

import {createAudioFile} from '../../../dev/testing/mediaFiles';
import {startHttpServer} from '../../http/httpServer';
import {measureAudioDuration} from '../decodeAudio';
import {prepareSpeechModel} from '../prepareModel';
import {recognizeFile} from '../recognizeFile';

const WAV_FILE = createAudioFile('tone.wav', 10, '-f wav');
const {signal} = new AbortController();

let directory;
let server;
let requestedPaths;
let interceptRequest;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'phrasetrail-stream-'));
  requestedPaths = new Set();
  interceptRequest = vi.fn((request, _response, next) => {
    requestedPaths.add(request.path);
    next();
  });
  const app = express().use(interceptRequest, express.static(directory));
  server = await startHttpServer(app, {host: '127.0.0.1', port: 0});
});
afterEach(async () => {
  await server.close();
  rmSync(directory, {recursive: true});
});

function serveFile({name, content}) {
  writeFileSync(join(directory, name), content);
  return `${server.url}/${name}`;
}

/** Closes each download of `WAV_FILE` halfway. `handleReconnection` gets the requests for the remainder. */
function interruptDownloads(handleReconnection) {
  const {content} = WAV_FILE;
  interceptRequest.mockImplementation((request, response, next) => {
    if (request.headers.range !== 'bytes=0-') {
      return handleReconnection(response, next);
    }
    response.set({
      'Content-Length': content.length,
      'Accept-Ranges': 'bytes',
      Connection: 'close',
    });
    response.end(content.subarray(0, content.length / 2));
  });
}

test('an MP4 with its index at the end decodes whole', async () => {
  const file = createAudioFile('tone', 60, '-c:a alac -f ipod');
  expect(file.content.indexOf('moov')).toBeGreaterThan(500_000);
  expect(await measureAudioDuration(serveFile(file), Infinity, signal)).toBe(
    60_000,
  );
});

test('decoding continues after a dropped connection', async () => {
  interruptDownloads((_response, next) => next());
  expect(
    await measureAudioDuration(serveFile(WAV_FILE), Infinity, signal),
  ).toBe(10_000);
});

test('a stream that ends early is an error, not a short transcript', async () => {
  interruptDownloads(response => response.sendStatus(401));
  const model = await prepareSpeechModel();
  const input = {path: serveFile(WAV_FILE), durationMs: 10_000};
  await expect(
    recognizeFile(input, model.directory, {signal, onCheckpoint: vi.fn()}),
  ).rejects.toThrow('Stream ended');
});

const buildPlaylist = target =>
  `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${target}\n#EXT-X-ENDLIST\n`;

test.each([
  [
    'a playlist with a URL',
    'list.m3u8',
    () => buildPlaylist(`${server.url}/other.mp3`),
  ],
  [
    'a playlist with a local file',
    'list.m3u8',
    () => buildPlaylist(`file:${directory}/other.mp3`),
  ],
  [
    'a concat script',
    'list.ffconcat',
    () => 'ffconcat version 1.0\nfile other.mp3\n',
  ],
])('%s opens nothing else', async (_description, name, buildContent) => {
  serveFile(createAudioFile('other.mp3'));
  const url = serveFile({name, content: buildContent()});
  await expect(
    measureAudioDuration(url, Infinity, signal),
  ).rejects.toMatchObject({code: 'unreadable'});
  expect([...requestedPaths]).toEqual([`/${name}`]);
});
