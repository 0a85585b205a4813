import {createSimulatedPlayer} from '@dev/testing/simulatedPlayer';

import {subscribeToCheckpoints} from '..';

function startRepeat() {
  const simulation = createSimulatedPlayer();
  const {player} = simulation;
  player.seek(10_000);
  player.setPointA();
  player.seek(20_000);
  player.setPointB();
  return simulation;
}

function countRewinds(positionsMs: number[]) {
  return positionsMs.filter(
    (positionMs, index) => positionMs < positionsMs[index - 1],
  ).length;
}

describe('A-B repeat', () => {
  test('seeks to A on progress events in the foreground', () => {
    const {advanceTime, playback} = startRepeat();
    const positionsMs = advanceTime(25_000);
    expect(countRewinds(positionsMs)).toBe(2);
    expect(playback.store.getState().source.range.endMs).toBeNull();
  });

  test('loops natively on a locked phone that delivers no events', () => {
    const {advanceTime, playback} = startRepeat();
    playback.setInBackground(true);
    const positionsMs = advanceTime(65_000, {deliversEvents: false});
    expect(countRewinds(positionsMs)).toBe(6);
    expect(Math.min(...positionsMs)).toBe(10_000);
    expect(Math.max(...positionsMs)).toBeLessThanOrEqual(20_250);
  });

  test('keeps playing through end events in the background', () => {
    const {advanceTime, playback} = startRepeat();
    playback.setInBackground(true);
    expect(countRewinds(advanceTime(65_000))).toBe(6);
  });

  test('continues in the whole file after unlocking', () => {
    const {advanceTime, playback} = startRepeat();
    playback.setInBackground(true);
    advanceTime(13_000);
    playback.setInBackground(false);
    expect(playback.store.getState().source).toMatchObject({
      range: {startMs: 0, endMs: null},
      startPositionMs: 13_000,
    });
  });

  test('does not take the duration of the crop for that of the file', () => {
    const {advanceTime, playback, getStatus} = startRepeat();
    playback.setInBackground(true);
    advanceTime(1000);
    expect(getStatus().durationMs).toBe(60_000);
  });

  test('pauses for a call and resumes with both points', () => {
    const {advanceTime, playback, getStatus} = startRepeat();
    advanceTime(4000);
    playback.videoEvents.onAudioFocusChange(false);
    advanceTime(30_000);
    expect(getStatus()).toMatchObject({isPlaying: false, positionMs: 14_000});

    playback.videoEvents.onAudioFocusChange(true);
    advanceTime(7000);
    expect(getStatus()).toMatchObject({isPlaying: true, positionMs: 11_000});
  });

  test('stays paused after the headphones are unplugged', () => {
    const {playback, getStatus} = startRepeat();
    playback.videoEvents.onAudioBecomingNoisy();
    playback.videoEvents.onAudioFocusChange(true);
    expect(getStatus().isPlaying).toBe(false);
  });

  test('returns to A when B is the end of the file', () => {
    const {player, advanceTime, getStatus} = createSimulatedPlayer();
    player.seek(55_000);
    player.setPointA();
    player.seek(60_000);
    player.setPointB();
    advanceTime(6000);
    expect(getStatus()).toMatchObject({isPlaying: true, positionMs: 56_000});
  });
});

describe('a lookup with two utterances', () => {
  async function lookUpTwoWords({playback, pronouncer, advanceTime}) {
    const closeSheet = playback.suspend();
    const utterances = [pronouncer.speak('ferry'), pronouncer.speak('dawn')];
    advanceTime(3000);
    closeSheet();
    advanceTime(1000);
    await Promise.all(utterances);
  }

  test('resumes a playing episode where it paused', async () => {
    const simulation = createSimulatedPlayer({positionMs: 42_000});
    await lookUpTwoWords(simulation);
    expect(simulation.speech.utterances).toMatchObject([{text: 'dawn'}]);
    expect(simulation.advanceTime(100)).toEqual([42_100]);
  });

  test('leaves a paused episode paused', async () => {
    const simulation = createSimulatedPlayer({positionMs: 42_000});
    simulation.player.pause();
    await lookUpTwoWords(simulation);
    expect(simulation.advanceTime(100)).toEqual([42_000]);
  });
});

test('a Sentence that ends with the file loops', () => {
  const {player, advanceTime} = createSimulatedPlayer();
  player.setTimeline([{startMs: 58_000, endMs: 60_000}]);
  player.setModes({loopCount: 3});
  player.playSentence(0);
  expect(countRewinds(advanceTime(20_000))).toBe(2);
});

test('Play starts again after the end', () => {
  const {player, advanceTime, getStatus} = createSimulatedPlayer();
  advanceTime(61_000);
  player.play();
  expect(getStatus()).toMatchObject({isPlaying: true, positionMs: 0});
});

test('Next skips by time without a transcript', () => {
  const {player, getStatus} = createSimulatedPlayer({positionMs: 5000});
  player.skip(1);
  expect(getStatus().positionMs).toBe(15_000);
});

test('Play continues at the position of a failure', () => {
  const {player, playback, advanceTime, getStatus} = createSimulatedPlayer();
  advanceTime(5000);
  playback.videoEvents.onError();
  expect(getStatus().hasFailed).toBe(true);

  player.play();
  advanceTime(1000);
  expect(getStatus()).toMatchObject({hasFailed: false, positionMs: 6000});
});

describe('checkpoints', () => {
  function recordCheckpoints() {
    const simulation = createSimulatedPlayer();
    const timesMs = [];
    subscribeToCheckpoints(simulation.player, ({timeMs}) =>
      timesMs.push(timeMs),
    );
    return {...simulation, timesMs};
  }

  test('occur at intervals and on closing', () => {
    const {player, advanceTime, timesMs} = recordCheckpoints();
    advanceTime(32_000);
    player.close();
    expect(timesMs).toEqual([15_000, 30_000, 32_000]);
  });

  test('do not occur without a movement', () => {
    const {player, timesMs} = recordCheckpoints();
    player.close();
    expect(timesMs).toEqual([]);
  });

  test('ignore the position of the next session', () => {
    const {playback, advanceTime, timesMs} = recordCheckpoints();
    advanceTime(2000);
    playback.start(
      {},
      {...playback.store.getState().source, startPositionMs: 50_000},
    );
    expect(timesMs).toEqual([2000]);
  });
});

describe('a transcript that is read again with the same times', () => {
  const createTimeline = () => [
    {startMs: 0, endMs: 2000},
    {startMs: 2000, endMs: 4000},
  ];

  function playAndReload(modes) {
    const {player, advanceTime} = createSimulatedPlayer();
    player.setTimeline(createTimeline());
    player.setModes(modes);
    advanceTime(3000);
    player.setTimeline(createTimeline());
    return player.listeningStore.getState();
  }

  test('keeps the Sentence of a dictation', () => {
    expect(playAndReload({isDictating: true}).sentenceIndex).toBe(0);
  });

  test('keeps the pass number of a loop', () => {
    expect(playAndReload({loopCount: 3}).passNumber).toBe(2);
  });
});
