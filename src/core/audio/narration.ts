import type {TimeRange} from '@core/platform';

/** Audio between two Sentences that lasts longer is not part of the text, and is skipped. */
const MAX_GAP_MS = 3000;
export const CLIP_PADDING_MS = 200;

/** A Sentence that has audio. */
export interface Cue extends TimeRange {
  sentenceIndex: number;
  audioPath: string;
  textLength: number;
}

/** Consecutive Cues that play as one range of one file. */
export interface Track extends TimeRange {
  audioPath: string;
  cues: [Cue, ...Cue[]];
}

function continuesTrack(track: Track, cue: Cue): boolean {
  return (
    cue.audioPath === track.audioPath &&
    cue.startMs >= (track.cues.at(-1) ?? track).startMs &&
    cue.startMs <= (track.endMs ?? Infinity) + MAX_GAP_MS
  );
}

/** `cues` are in reading order, which need not be their order in a file. */
export function groupIntoTracks(cues: Cue[]): Track[] {
  const tracks: Track[] = [];
  for (const cue of cues) {
    const track = tracks.at(-1);
    const {audioPath, startMs, endMs} = cue;
    if (track && continuesTrack(track, cue)) {
      track.cues.push(cue);
      track.endMs = endMs;
    } else {
      tracks.push({audioPath, startMs, endMs, cues: [cue]});
    }
  }
  return tracks;
}

/** Returns the index of the item that has started last at `positionMs`, or -1. */
export function findIndexAt(
  items: readonly {startMs: number}[],
  positionMs: number,
): number {
  let lowIndex = -1;
  let highIndex = items.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex + 1) / 2);
    if ((items[middleIndex]?.startMs ?? Infinity) <= positionMs) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

/** Returns the Cue that has started last at `positionMs`, or else the first. */
export function findCueAt({cues}: Track, positionMs: number): Cue {
  return cues[findIndexAt(cues, positionMs)] ?? cues[0];
}

/** Assumes that the narrator reads the Sentence at a constant speed. */
export function estimateCharOffset(cue: Cue, positionMs: number): number {
  const durationMs = (cue.endMs ?? Infinity) - cue.startMs;
  const share = (positionMs - cue.startMs) / durationMs;
  return Math.min(Math.floor(share * cue.textLength), cue.textLength - 1);
}

/** Timings often cut into the first and the last word. */
export function padClipRange({startMs, endMs}: TimeRange): TimeRange {
  return {
    startMs: Math.max(startMs - CLIP_PADDING_MS, 0),
    endMs: endMs === null ? null : endMs + CLIP_PADDING_MS,
  };
}
