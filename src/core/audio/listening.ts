import {findIndexAt} from './narration';
import {
  findSentenceIndex,
  getPaddedInterval,
  hasOverlap,
  type Interval,
  type Timeline,
} from './timeline';

const MIN_REPEAT_DURATION_MS = 500;

export interface ListeningModes {
  /** How many times each Sentence plays. It can be Infinity. A-B repeat overrides it. */
  loopCount: number;
  pausesAfterSentence: boolean;
  /** Pauses after each Sentence, and Play then repeats that Sentence. */
  isDictating: boolean;
}

export interface ListeningState extends ListeningModes {
  pointAMs: number | null;
  pointBMs: number | null;
  /** -1 before the first Sentence. */
  sentenceIndex: number;
  /** Which pass through the Sentence is playing, from 1. */
  passNumber: number;
  hasSentenceEnded: boolean;
}

export interface ListeningInput {
  state: ListeningState;
  timeline: Timeline;
  positionMs: number;
  durationMs: number | null;
}

/** The changes to the state, and the commands for the player. */
export interface Transition {
  changes?: Partial<ListeningState>;
  seekToMs?: number;
  shouldPause?: boolean;
}

const NO_REPEAT = {pointAMs: null, pointBMs: null};

export const INITIAL_LISTENING_STATE: ListeningState = {
  loopCount: 1,
  pausesAfterSentence: false,
  isDictating: false,
  ...NO_REPEAT,
  ...enterSentence(-1),
};

function enterSentence(sentenceIndex: number) {
  return {sentenceIndex, passNumber: 1, hasSentenceEnded: false};
}

export function getRepeatInterval({
  pointAMs,
  pointBMs,
}: Pick<ListeningState, 'pointAMs' | 'pointBMs'>): Interval | null {
  return pointAMs === null || pointBMs === null
    ? null
    : {startMs: pointAMs, endMs: pointBMs};
}

/** Selects the Sentence at `positionMs`, whatever played before. */
export function locateSentence(timeline: Timeline, positionMs: number) {
  const sentenceIndex = findIndexAt(timeline, positionMs);
  const endMs = getPaddedInterval(timeline, sentenceIndex)?.endMs ?? Infinity;
  return {
    ...enterSentence(sentenceIndex),
    hasSentenceEnded: positionMs >= endMs,
  };
}

/** A seek out of the A-B interval clears it. */
export function seekTo(
  {state, timeline}: ListeningInput,
  seekToMs: number,
): Transition {
  const repeat = getRepeatInterval(state);
  const leavesRepeat =
    repeat && (seekToMs < repeat.startMs || seekToMs > repeat.endMs);
  return {
    changes: {
      ...locateSentence(timeline, seekToMs),
      ...(leavesRepeat && NO_REPEAT),
    },
    seekToMs,
  };
}

export function seekToSentence(
  input: ListeningInput,
  sentenceIndex: number,
): Transition {
  const sentence = input.timeline[sentenceIndex];
  const interval = getPaddedInterval(input.timeline, sentenceIndex);
  if (!sentence || !interval) {
    return {};
  }
  const repeat = getRepeatInterval(input.state);
  const changes = enterSentence(sentenceIndex);
  return repeat && hasOverlap(repeat, sentence)
    ? {changes, seekToMs: Math.max(interval.startMs, repeat.startMs)}
    : {
        changes: {...changes, ...(repeat && NO_REPEAT)},
        seekToMs: interval.startMs,
      };
}

export function handleProgress(input: ListeningInput): Transition {
  const {state, timeline, positionMs} = input;
  const repeat = getRepeatInterval(state);
  if (repeat && positionMs >= repeat.endMs) {
    return seekTo(input, repeat.startMs);
  }
  const interval = getPaddedInterval(timeline, state.sentenceIndex);
  const endMs = Math.min(interval?.endMs ?? 0, input.durationMs ?? Infinity);
  // A Sentence that starts with the next, or after the file's end, is empty and must not loop.
  const isAtSentenceEnd =
    interval &&
    interval.startMs < endMs &&
    positionMs >= endMs &&
    !state.hasSentenceEnded;
  if (isAtSentenceEnd && !repeat && state.passNumber < state.loopCount) {
    return {
      changes: {passNumber: state.passNumber + 1},
      seekToMs: interval.startMs,
    };
  }
  if (isAtSentenceEnd && (state.pausesAfterSentence || state.isDictating)) {
    return {changes: {hasSentenceEnded: true}, shouldPause: true};
  }
  const index = findSentenceIndex(timeline, positionMs, state.sentenceIndex);
  return index === state.sentenceIndex ? {} : {changes: enterSentence(index)};
}

/** A pause takes effect late, so resuming rewinds to a next Sentence that has already begun. */
export function handleResume(input: ListeningInput): Transition {
  const {state, timeline, positionMs} = input;
  if (!state.hasSentenceEnded) {
    return {};
  }
  if (state.isDictating) {
    return seekToSentence(input, state.sentenceIndex);
  }
  const nextIndex = state.sentenceIndex + 1;
  const hasNextStarted =
    positionMs > (timeline[nextIndex]?.startMs ?? Infinity);
  return hasNextStarted ? seekToSentence(input, nextIndex) : {};
}

/** Sets A at the position. B stays only if it is still after A. */
export function setPointA({state, positionMs}: ListeningInput): Transition {
  const keepsPointB =
    (state.pointBMs ?? 0) >= positionMs + MIN_REPEAT_DURATION_MS;
  return {
    changes: {
      pointAMs: positionMs,
      pointBMs: keepsPointB ? state.pointBMs : null,
    },
  };
}

/** Sets B at the position and returns to A, which defaults to the start of the Sentence. */
export function setPointB({
  state,
  timeline,
  positionMs,
}: ListeningInput): Transition {
  const otherPointMs =
    state.pointAMs ?? timeline[state.sentenceIndex]?.startMs ?? 0;
  const pointAMs = Math.min(otherPointMs, positionMs);
  const pointBMs = Math.max(
    otherPointMs,
    positionMs,
    pointAMs + MIN_REPEAT_DURATION_MS,
  );
  return {
    changes: {...locateSentence(timeline, pointAMs), pointAMs, pointBMs},
    seekToMs: pointAMs,
  };
}

export function clearRepeat(): Transition {
  return {changes: NO_REPEAT};
}
