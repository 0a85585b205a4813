import {MAX_SEEN_RANGE_COUNT} from '@phrasetrail/corpus';

import {createTestRecorder, listActivities} from '@dev/testing/activity';
import {seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

async function setUp({startTime, ...sourceFields} = {}) {
  const database = await openTestDatabase();
  const {source} = await seedSource(database, sourceFields);
  const context = createTestRecorder(database, source.id, startTime);
  // This read waits for the one with which the recorder opens the Source.
  await listActivities(database);
  return {
    ...context,
    database,
    closeAndList: () =>
      context.recorder.close().then(() => listActivities(database)),
  };
}

describe('reading', () => {
  test('sums consecutive pages into one Activity', async () => {
    const {readPage, closeAndList} = await setUp();
    readPage([0, 10], 70_000);
    readPage([10, 18], 50_000);
    expect(await closeAndList()).toMatchObject([
      {readingMs: 120_000, listeningMs: 0, seenRanges: [[0, 18]]},
    ]);
  });

  test('stops counting 3 minutes after the last interaction', async () => {
    const {readPage, closeAndList} = await setUp();
    readPage([0, 10], 900_000);
    expect(await closeAndList()).toMatchObject([{readingMs: 180_000}]);
  });

  test('counts again after an interaction', async () => {
    const {readPage, recorder, advanceClock, closeAndList} = await setUp();
    readPage([0, 10], 170_000);
    recorder.recordInteraction();
    advanceClock(170_000);
    expect(await closeAndList()).toMatchObject([{readingMs: 340_000}]);
  });

  test('ignores the time while no page is visible', async () => {
    const {readPage, recorder, advanceClock, closeAndList} = await setUp();
    readPage([0, 10], 5000);
    await recorder.stopReading();
    advanceClock(60_000);
    readPage([0, 10], 5000);
    expect(await closeAndList()).toMatchObject([{readingMs: 10_000}]);
  });

  test('does not mark a skipped page as seen', async () => {
    const {readPage, closeAndList} = await setUp();
    readPage([0, 10], 300);
    readPage([10, 20], 5000);
    expect(await closeAndList()).toMatchObject([{seenRanges: [[10, 20]]}]);
  });

  test('keeps the text before the position seen in a Source without ranges', async () => {
    const position = {
      sentenceIndex: 900,
      charOffset: 0,
      progress: 0.5,
      movedAt: 1,
    };
    const {readPage, closeAndList} = await setUp({position});
    readPage([900, 910], 5000);
    expect(await closeAndList()).toMatchObject([{seenRanges: [[0, 910]]}]);
  });

  test('starts another Activity when the study day turns', async () => {
    const {readPage, closeAndList} = await setUp({
      startTime: '2027-03-11T03:59+08:00',
    });
    readPage([0, 10], 60_000);
    readPage([10, 20], 30_000);
    const [first, second] = await closeAndList();
    expect(second).toMatchObject({
      studyDay: first.studyDay + 1,
      readingMs: 30_000,
    });
  });

  test('loses no time when the clock is set back', async () => {
    const {readPage, time, closeAndList} = await setUp();
    readPage([0, 10], 30_000);
    readPage([10, 20], 0);
    time.now -= 3_600_000;
    expect(await closeAndList()).toMatchObject([{readingMs: 30_000}]);
  });

  test('keeps each Activity within the range limit', async () => {
    const {readPage, closeAndList} = await setUp();
    for (let index = 0; index <= MAX_SEEN_RANGE_COUNT; index++) {
      readPage([index * 2, index * 2 + 1], 2000);
    }
    const activities = await closeAndList();
    expect(activities.map(({seenRanges}) => seenRanges.length)).toEqual([
      MAX_SEEN_RANGE_COUNT,
      1,
    ]);
  });

  test('writes the time again after a failed write', async () => {
    const {readPage, recorder, database, errors, closeAndList} = await setUp();
    readPage([0, 10], 5000);
    await database.selectAll('PRAGMA query_only = ON');
    await recorder.stopReading();
    await database.selectAll('PRAGMA query_only = OFF');
    expect(errors).toHaveLength(1);
    expect(await closeAndList()).toMatchObject([{readingMs: 5000}]);
  });
});

describe('listening', () => {
  async function setUpPlaying() {
    const context = await setUp({type: 'podcast'});
    context.player.play();
    return context;
  }

  test('is stored on a pause', async () => {
    const {player, advanceClock, database} = await setUpPlaying();
    advanceClock(12_000);
    player.pause();
    expect(await listActivities(database)).toMatchObject([
      {listeningMs: 12_000, seenRanges: [[0, 12_000]]},
    ]);
  });

  test('leaves out what a seek skips', async () => {
    const {player, advanceClock, closeAndList} = await setUpPlaying();
    advanceClock(5000);
    player.seek(40_000);
    advanceClock(5000);
    expect(await closeAndList()).toMatchObject([
      {
        listeningMs: 10_000,
        seenRanges: [
          [0, 5000],
          [40_000, 45_000],
        ],
      },
    ]);
  });

  test('records nothing while paused', async () => {
    const {player, advanceClock, closeAndList} = await setUp();
    advanceClock(30_000);
    player.seek(500);
    expect(await closeAndList()).toEqual([]);
  });

  test('counts real time at double speed', async () => {
    const {playback, advanceClock, closeAndList} = await setUpPlaying();
    playback.setRate(2);
    advanceClock(10_000);
    expect(await closeAndList()).toMatchObject([
      {listeningMs: 10_000, seenRanges: [[0, 20_000]]},
    ]);
  });

  test('counts background playback that delivers no events', async () => {
    const {playback, advanceClock, closeAndList} = await setUpPlaying();
    advanceClock(1000);
    playback.setInBackground(true);
    advanceClock(40_000, {deliversEvents: false});
    playback.setInBackground(false);
    advanceClock(1000);
    expect(await closeAndList()).toMatchObject([
      {listeningMs: 42_000, seenRanges: [[0, 42_000]]},
    ]);
  });

  test('counts each turn of a native loop', async () => {
    const {player, playback, advanceClock, closeAndList} = await setUpPlaying();
    player.setPointA();
    player.seek(10_000);
    player.setPointB();
    playback.setInBackground(true);
    advanceClock(65_000, {deliversEvents: false});
    playback.setInBackground(false);
    expect(await closeAndList()).toMatchObject([{listeningMs: 65_000}]);
  });

  test('ignores the clip of a card', async () => {
    const {playback, advanceClock, closeAndList} = await setUp();
    playback.start(
      {playsInBackground: false, onEnd() {}, onError() {}},
      {
        uri: 'file:///episode.mp3',
        range: {startMs: 0, endMs: 9000},
        startPositionMs: 0,
      },
    );
    advanceClock(5000);
    expect(await closeAndList()).toEqual([]);
  });

  test('is not also counted as reading', async () => {
    const {player, readPage, advanceClock, closeAndList} = await setUp();
    readPage([0, 10], 4000);
    player.play();
    advanceClock(20_000);
    player.pause();
    advanceClock(3000);
    expect(await closeAndList()).toMatchObject([
      {readingMs: 7000, listeningMs: 20_000},
    ]);
  });
});
