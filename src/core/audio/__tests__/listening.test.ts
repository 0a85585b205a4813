import {
  handleProgress,
  handleResume,
  INITIAL_LISTENING_STATE,
  seekTo,
  seekToSentence,
  setPointA,
  setPointB,
} from '../listening';

/** The second and third Sentences have no gap between them. */
const TIMELINE = [
  {startMs: 1000, endMs: 3000},
  {startMs: 5000, endMs: 7000},
  {startMs: 7000, endMs: 9000},
];
const REPEAT = {pointAMs: 5500, pointBMs: 8000};

function buildInput(positionMs: number, state = {}, timeline = TIMELINE) {
  return {
    state: {...INITIAL_LISTENING_STATE, ...state},
    timeline,
    positionMs,
    durationMs: 60_000,
  };
}

describe('the current Sentence', () => {
  test('stays current in the gap after it', () => {
    expect(handleProgress(buildInput(4000, {sentenceIndex: 0}))).toEqual({});
  });

  test('changes when the next one starts', () => {
    expect(
      handleProgress(buildInput(5000, {sentenceIndex: 0})).changes
        .sentenceIndex,
    ).toBe(1);
  });

  test('includes the padding from which it was started', () => {
    const {seekToMs, changes} = seekToSentence(buildInput(0), 1);
    expect(seekToMs).toBe(4800);
    expect(handleProgress(buildInput(seekToMs, changes))).toEqual({});
  });

  test('follows a skip backwards on the lock screen', () => {
    expect(
      handleProgress(buildInput(2000, {sentenceIndex: 2})).changes
        .sentenceIndex,
    ).toBe(0);
  });

  test('is not padded into the previous one', () => {
    expect(seekToSentence(buildInput(0), 2).seekToMs).toBe(7000);
  });
});

describe('looping a Sentence', () => {
  test('rewinds until the last pass', () => {
    const input = buildInput(7000, {
      sentenceIndex: 1,
      loopCount: 3,
      passNumber: 2,
    });
    expect(handleProgress(input)).toEqual({
      changes: {passNumber: 3},
      seekToMs: 4800,
    });
  });

  test('continues with the next Sentence after the last pass', () => {
    const input = buildInput(7000, {
      sentenceIndex: 1,
      loopCount: 3,
      passNumber: 3,
    });
    expect(handleProgress(input).changes).toMatchObject({
      sentenceIndex: 2,
      passNumber: 1,
    });
  });

  test('does not undo a seek into a gap', () => {
    const {changes} = seekTo(buildInput(0), 4000);
    expect(
      handleProgress(buildInput(4100, {...changes, loopCount: 3})),
    ).toEqual({});
  });

  test('skips a Sentence that starts together with the next', () => {
    const timeline = [
      {startMs: 0, endMs: 2000},
      {startMs: 0, endMs: 2000},
    ];
    const input = buildInput(
      100,
      {sentenceIndex: 0, loopCount: Infinity},
      timeline,
    );
    expect(handleProgress(input).changes.sentenceIndex).toBe(1);
  });

  test('skips a Sentence that is timed after the end of the file', () => {
    const timeline = [{startMs: 70_000, endMs: 72_000}];
    const input = buildInput(
      60_000,
      {sentenceIndex: 0, loopCount: Infinity},
      timeline,
    );
    expect(handleProgress(input).seekToMs).toBeUndefined();
  });

  test('is overridden by A-B repeat', () => {
    const input = buildInput(7000, {...REPEAT, sentenceIndex: 1, loopCount: 3});
    expect(handleProgress(input).seekToMs).toBeUndefined();
  });
});

describe('pausing after a Sentence', () => {
  const PAUSING = {sentenceIndex: 1, pausesAfterSentence: true};

  test('keeps that Sentence current', () => {
    expect(handleProgress(buildInput(7080, PAUSING))).toEqual({
      changes: {hasSentenceEnded: true},
      shouldPause: true,
    });
  });

  test('waits for the last pass of a loop', () => {
    expect(
      handleProgress(buildInput(7080, {...PAUSING, loopCount: 2})).shouldPause,
    ).toBeUndefined();
  });

  test('resumes at the start of a next Sentence that had begun', () => {
    expect(
      handleResume(buildInput(7080, {...PAUSING, hasSentenceEnded: true}))
        .seekToMs,
    ).toBe(7000);
  });

  test('resumes with the same Sentence in dictation', () => {
    const state = {sentenceIndex: 1, isDictating: true, hasSentenceEnded: true};
    expect(handleResume(buildInput(7080, state)).seekToMs).toBe(4800);
  });
});

describe('A-B points', () => {
  test('are swapped if B is set before A', () => {
    expect(setPointB(buildInput(2000, {pointAMs: 6000})).changes).toMatchObject(
      {pointAMs: 2000, pointBMs: 6000},
    );
  });

  test('are at least 500 ms apart', () => {
    expect(setPointB(buildInput(6000, {pointAMs: 6000})).changes.pointBMs).toBe(
      6500,
    );
  });

  test('start with the Sentence if only B is set', () => {
    expect(
      setPointB(buildInput(6500, {sentenceIndex: 1})).changes.pointAMs,
    ).toBe(5000);
  });

  test('lose B if A is moved up to it', () => {
    expect(setPointA(buildInput(7900, REPEAT)).changes).toEqual({
      pointAMs: 7900,
      pointBMs: null,
    });
  });

  test('are cleared by a seek outside them', () => {
    expect(seekTo(buildInput(6000, REPEAT), 9000).changes).toMatchObject({
      pointAMs: null,
      pointBMs: null,
    });
  });

  test('limit a Sentence that begins before A', () => {
    expect(seekToSentence(buildInput(7500, REPEAT), 1).seekToMs).toBe(5500);
  });
});
