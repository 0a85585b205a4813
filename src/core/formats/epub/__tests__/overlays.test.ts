import {createWav} from '@dev/testing/audio';
import {importEpub} from '@dev/testing/importEpub';

import {parseClockValue} from '../audio/clockValue';

const AUDIO_FILES = {'OPS/a.wav': createWav(40_000), 'OPS/b c.ogg': 'OggS'};

function buildPar(id: string, begin: string, end?: string, source = 'a.wav') {
  const clipEnd = end ? ` clipEnd="${end}"` : '';
  return `<par><text src="chapter1.xhtml#${id}"/><audio src="${source}" clipBegin="${begin}"${clipEnd}/></par>`;
}

function importAudiobook(body: string, overlay: string) {
  return importEpub({chapters: [{body, overlay}], files: AUDIO_FILES});
}

async function readTimes(body: string, overlay: string) {
  const {sentences} = await importAudiobook(body, overlay);
  return sentences.map(({startMs, endMs}) => [startMs, endMs]);
}

test('clips in nested sequences are read, and the last ends with the audio', async () => {
  const body =
    '<p id="a">One.</p><p id="b">Two.</p><p id="c">Three.</p><p id="d">Four.</p>';
  const overlay = `<seq>${buildPar('a', '0:00:01.5', '4.5s')}<seq>${buildPar('b', '4500ms', '9.25')}${buildPar('c', '00:09.25', '30s')}</seq></seq>${buildPar('d', '0.5min')}`;
  expect(await readTimes(body, overlay)).toEqual([
    [1500, 4500],
    [4500, 9250],
    [9250, 30_000],
    [30_000, 40_000],
  ]);
});

test('a clip without an end stops where the next starts', async () => {
  expect(
    await readTimes(
      '<p id="a">One.</p><p id="b">Two.</p>',
      buildPar('a', '0') + buildPar('b', '2', '3'),
    ),
  ).toEqual([
    [0, 2000],
    [2000, 3000],
  ]);
});

test('the end stays open if the duration of the audio is unknown', async () => {
  expect(
    await readTimes(
      '<p id="a">One.</p>',
      buildPar('a', '1', undefined, 'b%20c.ogg'),
    ),
  ).toEqual([[1000, null]]);
});

test('the clips of words are merged into their sentence', async () => {
  expect(
    await readTimes(
      '<p><b id="a">We</b> <b id="b">left</b>.</p>',
      buildPar('a', '1', '2') + buildPar('b', '2', '3'),
    ),
  ).toEqual([[1000, 3000]]);
});

test('the clip of a paragraph is divided by the lengths of its sentences', async () => {
  expect(
    await readTimes(
      '<p id="a">We left. The tide was in.</p>',
      buildPar('a', '0', '3'),
    ),
  ).toEqual([
    [0, 1000],
    [1000, 3000],
  ]);
});

test('consecutive clips of one paragraph are divided as one', async () => {
  expect(
    await readTimes(
      '<p id="a">We left. The tide was in.</p>',
      buildPar('a', '0', '2') + buildPar('a', '2', '3'),
    ),
  ).toEqual([
    [0, 1000],
    [1000, 3000],
  ]);
});

test('each sentence names its own audio file', async () => {
  const {sentences} = await importAudiobook(
    '<p id="a">One.</p><p id="b">Two.</p>',
    buildPar('a', '0', '1') + buildPar('b', '0', '1', 'b%20c.ogg'),
  );
  expect(sentences.map(({audioPath}) => audioPath)).toEqual([
    'OPS/a.wav',
    'OPS/b c.ogg',
  ]);
});

test('a book with audio for only one chapter is an audiobook', async () => {
  const {metadata, sentences} = await importEpub({
    chapters: [
      {body: '<p id="a">One.</p>', overlay: buildPar('a', '0', '1')},
      {body: '<p id="a">Two.</p>'},
    ],
    files: AUDIO_FILES,
  });
  expect(metadata.type).toBe('audiobook');
  expect(sentences[1]).toMatchObject({
    audioPath: null,
    startMs: null,
    endMs: null,
  });
});

test.each(['missing.mp3', '../../a.wav', 'https://books.test/a.wav'])(
  'a book whose only audio is %s has no narration',
  async source => {
    expect(
      await importAudiobook(
        '<p id="a">One.</p>',
        buildPar('a', '0', '1', source),
      ),
    ).toMatchObject({
      metadata: {type: 'epub'},
      sentences: [{audioPath: null}],
    });
  },
);

test.each([
  ['124:59:36', 449_976_000],
  ['0:05:01.2', 301_200],
  ['09:58', 598_000],
  ['7.75h', 27_900_000],
  ['13min', 780_000],
  ['2345ms', 2345],
  ['12.345', 12_345],
  [' npt=1.5s ', 1500],
  ['-1s', null],
  ['soon', null],
  ['', null],
])('the clock value "%s" is %p', (value, expected) => {
  expect(parseClockValue(value)).toBe(expected);
});
