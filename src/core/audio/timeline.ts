import type {TimeRange} from '@core/platform';

import {CLIP_PADDING_MS, findIndexAt} from './narration';

export interface Interval {
  startMs: number;
  endMs: number;
}

/** The Sentences of a transcript, ordered by `startMs`, with the subtitle offset applied. */
export type Timeline = readonly Interval[];

export function shiftInterval(interval: Interval, offsetMs: number): Interval;
export function shiftInterval(range: TimeRange, offsetMs: number): TimeRange;
export function shiftInterval({startMs, endMs}: TimeRange, offsetMs: number) {
  return {
    startMs: Math.max(startMs + offsetMs, 0),
    endMs: endMs === null ? null : Math.max(endMs + offsetMs, 0),
  };
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

/** Returns a Sentence's interval, padded as far as the adjacent Sentences allow. */
export function getPaddedInterval(
  timeline: Timeline,
  sentenceIndex: number,
): Interval | null {
  const sentence = timeline[sentenceIndex];
  if (!sentence) {
    return null;
  }
  const previousEndMs = timeline[sentenceIndex - 1]?.endMs ?? 0;
  const nextStartMs = timeline[sentenceIndex + 1]?.startMs ?? Infinity;
  const {startMs, endMs} = sentence;
  return {
    startMs: Math.min(
      startMs,
      Math.max(startMs - CLIP_PADDING_MS, previousEndMs),
    ),
    endMs: Math.min(endMs + CLIP_PADDING_MS, nextStartMs),
  };
}

/** Like `findIndexAt`, but the padding before the Sentence at `currentIndex` belongs to it. */
export function findSentenceIndex(
  timeline: Timeline,
  positionMs: number,
  currentIndex: number,
): number {
  const index = findIndexAt(timeline, positionMs);
  const currentStartMs = timeline[currentIndex]?.startMs ?? Infinity;
  // Twice the padding, because a player can land slightly before a seek's target.
  return positionMs >= currentStartMs - 2 * CLIP_PADDING_MS
    ? Math.max(index, currentIndex)
    : index;
}
