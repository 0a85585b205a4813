import {createFakeSpeechSynthesizer} from '@dev/testing/platformFakes';

import {
  createAudiobookPlayer,
  createPlayback,
  createPronouncer,
  estimateCharOffset,
  formatTimestamp,
} from '..';

function buildCue(sentenceIndex, audioPath, startMs, endMs) {
  return {sentenceIndex, audioPath, startMs, endMs, textLength: 40};
}

/** The Sentences 2 to 6 have no audio. */
const TWO_FILE_CUES = [
  buildCue(0, 'one.mp3', 1000, 3000),
  buildCue(1, 'one.mp3', 3000, 5000),
  buildCue(7, 'two.mp3', 500, 2000),
  buildCue(8, 'two.mp3', 2000, null),
];

function startPlayer(cues = TWO_FILE_CUES, cueIndex = 0) {
  const playback = createPlayback(
    createPronouncer(createFakeSpeechSynthesizer(), () => 'en-US'),
  );
  const onFinish = jest.fn();
  const player = createAudiobookPlayer({
    playback,
    cues,
    metadata: {title: 'The Ferry'},
    getUri: path => path,
    getRate: () => 1.5,
    onFinish,
    onError: jest.fn(),
  });
  player.playFrom(cues[cueIndex]);
  playback.videoEvents.onLoad();
  return {
    player,
    playback,
    onFinish,
    getSpokenIndex: () => player.store.getState().cue?.sentenceIndex,
  };
}

test('a seek to 10 s selects the Sentence that starts at 9.25 s', () => {
  const {playback, getSpokenIndex} = startPlayer([
    buildCue(0, 'one.mp3', 1500, 4500),
    buildCue(1, 'one.mp3', 4500, 9250),
    buildCue(2, 'one.mp3', 9250, 30_000),
    buildCue(3, 'one.mp3', 30_000, 40_000),
  ]);

  playback.seek(10_000);

  expect(getSpokenIndex()).toBe(2);
});

test('the source is cropped to the narrated part of its file', () => {
  const {playback} = startPlayer(TWO_FILE_CUES, 1);

  expect(playback.store.getState().source).toMatchObject({
    range: {startMs: 1000, endMs: 5000},
    startPositionMs: 3000,
  });
});

test('the next file plays in the same session without any progress event', () => {
  const {playback, getSpokenIndex} = startPlayer();

  playback.videoEvents.onEnd();

  expect(getSpokenIndex()).toBe(7);
  expect(playback.store.getState()).toMatchObject({
    sessionCount: 1,
    isPlaying: true,
    rate: 1.5,
    source: {uri: 'two.mp3', startPositionMs: 500},
  });
});

test('a repeated end event does not skip a file', () => {
  const {playback, getSpokenIndex} = startPlayer();

  playback.videoEvents.onEnd();
  playback.videoEvents.onEnd();

  expect(getSpokenIndex()).toBe(7);
});

test.each([
  ['after a long gap', 60_000],
  ['earlier in the same file', 0],
])('a Sentence %s is the next to play', (_description, startMs) => {
  const {playback} = startPlayer([
    buildCue(0, 'one.mp3', 10_000, 12_000),
    buildCue(1, 'one.mp3', startMs, startMs + 2000),
  ]);
  expect(playback.store.getState().source.range.endMs).toBe(12_000);

  playback.videoEvents.onEnd();

  expect(playback.store.getState().source.startPositionMs).toBe(startMs);
});

test('skipping back crosses to the previous file', () => {
  const {player, playback} = startPlayer(TWO_FILE_CUES, 2);

  player.skipSentences(-1);

  expect(playback.store.getState().source).toMatchObject({
    uri: 'one.mp3',
    startPositionMs: 3000,
  });
});

test('skipping past the last Sentence has no effect', () => {
  const {player, getSpokenIndex} = startPlayer(TWO_FILE_CUES, 3);

  player.skipSentences(1);

  expect(getSpokenIndex()).toBe(8);
});

test('the session closes after the last Sentence', () => {
  const {playback, onFinish} = startPlayer(TWO_FILE_CUES, 3);

  playback.videoEvents.onEnd();

  expect(playback.store.getState().session).toBeNull();
  expect(onFinish).toHaveBeenCalledTimes(1);
});

test('no Sentence is spoken after another session has started', () => {
  const {playback, getSpokenIndex} = startPlayer();

  playback.start(
    {playsInBackground: false, onEnd: jest.fn(), onError: jest.fn()},
    {uri: 'clip.mp3', range: {startMs: 0, endMs: 900}, startPositionMs: 0},
  );

  expect(getSpokenIndex()).toBeUndefined();
});

test.each([
  [1000, 0],
  [2000, 20],
  [9000, 39],
])('the character spoken at %d ms is at offset %d', (positionMs, expected) => {
  expect(estimateCharOffset(TWO_FILE_CUES[0], positionMs)).toBe(expected);
});

test.each([
  [999, '0:00'],
  [455_000, '7:35'],
  [4_055_000, '1:07:35'],
])('%d ms is formatted as %s', (positionMs, expected) => {
  expect(formatTimestamp(positionMs)).toBe(expected);
});
