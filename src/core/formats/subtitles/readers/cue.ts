/** A cue as its file states it. */
export interface RawCue {
  startMs: number;
  endMs: number;
  /** Can have line feeds and markup. */
  text: string;
  speaker?: string;
  /** True if the format shows that the cue does not continue the previous one. */
  startsSentence?: boolean;
}

/** Hours and the fraction are optional, and the fraction follows a period, a comma or a third colon. */
export const TIMESTAMP = '(?:\\d{1,3}:)?\\d{1,3}:\\d{1,2}(?:[.,:]\\d{1,6})?';

const TIMESTAMP_FIELDS = /^(?:(\d+):)?(\d+):(\d+)(?:[.,:](\d+))?$/;
const BASE_DURATION_MS = 400;
const DURATION_MS_PER_CHARACTER = 80;

/** Returns the milliseconds of a match of `TIMESTAMP`. */
export function parseTimestamp(timestamp: string): number {
  const [, hours = 0, minutes, seconds, fraction = 0] =
    TIMESTAMP_FIELDS.exec(timestamp) ?? [];
  const totalMinutes = Number(hours) * 60 + Number(minutes);
  return Math.round(
    (totalMinutes * 60 + Number(`${seconds}.${fraction}`)) * 1000,
  );
}

/** Returns how long `text` takes in slow speech, for a cue that states no end. */
export function estimateDurationMs(text: string): number {
  return BASE_DURATION_MS + text.length * DURATION_MS_PER_CHARACTER;
}
