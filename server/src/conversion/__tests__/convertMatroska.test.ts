import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {
  createAudioFile,
  createMatroskaFile,
} from '../../../dev/testing/mediaFiles';
import {convertMatroska} from '../convertMatroska';

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'phrasetrail-conversion-'));
  return () => rmSync(directory, {recursive: true});
});

const createContent = (options?) => createMatroskaFile('', options).content;

function convertContent(content, controls = {}) {
  const inputPath = join(directory, 'input');
  writeFileSync(inputPath, content);
  return convertMatroska(
    {inputPath, outputDirectory: directory},
    {signal: new AbortController().signal, reportProgress() {}, ...controls},
  );
}

function listCodecTags(path) {
  const options =
    '-v error -show_entries stream=codec_tag_string -of json'.split(' ');
  const {streams} = JSON.parse(
    String(execFileSync('ffprobe', [...options, path])),
  );
  return streams.map(stream => stream.codec_tag_string);
}

function hashVideoPackets(path) {
  const options = '-v error -map 0:v -c copy -f md5 -'.split(' ');
  return String(execFileSync('ffmpeg', ['-i', path, ...options]));
}

test('copies H.264 video unchanged', async () => {
  const {path} = await convertContent(createContent());
  expect(hashVideoPackets(path)).toBe(
    hashVideoPackets(join(directory, 'input')),
  );
});

test('rejects with the error of reportProgress', async () => {
  function reportProgress() {
    throw new Error('Progress not stored');
  }
  await expect(
    convertContent(createContent(), {reportProgress}),
  ).rejects.toThrow('Progress not stored');
});

test('tags HEVC as hvc1', async () => {
  const videoOptions = '-c:v libx265 -preset ultrafast -pix_fmt yuv420p';
  const {path} = await convertContent(createContent({videoOptions}));
  expect(listCodecTags(path)).toEqual(['hvc1', 'mp4a']);
});

test.each(['ac3', 'flac', 'libopus'])(
  'converts %s audio to AAC',
  async audioCodec => {
    const {path} = await convertContent(createContent({audioCodec}));
    expect(listCodecTags(path)).toEqual(['avc1', 'mp4a']);
  },
);

test('converts a file without video to M4A', async () => {
  const {content} = createAudioFile('', 2, '-c:a flac -f matroska');
  expect(await convertContent(content)).toMatchObject({
    extension: 'm4a',
    durationSec: 2,
  });
});

test('reports progress up to the end', async () => {
  const reportProgress = vi.fn();
  await convertContent(createContent(), {reportProgress});
  expect(reportProgress.mock.lastCall[0]).toBeGreaterThan(0.8);
});

test('refuses a truncated file', async () => {
  const content = createContent();
  await expect(
    convertContent(content.subarray(0, content.length * 0.7)),
  ).rejects.toMatchObject({code: 'damaged'});
});

test.each([
  ['a concat script', 'ffconcat version 1.0\nfile other.mkv\n'],
  [
    'a playlist',
    '#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\nother.mkv\n#EXT-X-ENDLIST\n',
  ],
])('does not read the file that %s refers to', async (_name, content) => {
  writeFileSync(join(directory, 'other.mkv'), createContent());
  await expect(convertContent(content)).rejects.toMatchObject({
    code: 'damaged',
  });
});

test('stops when the signal aborts', async () => {
  const controller = new AbortController();
  const result = convertContent(createContent(), {signal: controller.signal});
  controller.abort();
  await expect(result).rejects.toMatchObject({name: 'AbortError'});
});
