export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
const STUDY_DAY_START_MS = 4 * 60 * MINUTE_MS;

/** Time zones span 26 hours, so a move to the west sets the study day back by at most 2. */
export const MAX_STUDY_DAY_SHIFT = 2;

/** An instant, with the UTC offset that applies at that instant. */
export interface LocalTime {
  now: number;
  /** Positive east of Greenwich: 480 in Shanghai. */
  utcOffsetMinutes: number;
}

/** Pairs `now` with the offset of the device's time zone. */
export function getLocalTime(now: number): LocalTime {
  return {now, utcOffsetMinutes: -new Date(now).getTimezoneOffset()};
}

/** Returns the local date in days since 1970-01-01. It turns at 04:00. */
export function getStudyDay({now, utcOffsetMinutes}: LocalTime): number {
  const wallClockMs = now + utcOffsetMinutes * MINUTE_MS;
  return Math.floor((wallClockMs - STUDY_DAY_START_MS) / DAY_MS);
}

/** Returns the instant at which `studyDay` begins at `utcOffsetMinutes`. */
export function getStudyDayStart(
  studyDay: number,
  utcOffsetMinutes: number,
): number {
  return studyDay * DAY_MS + STUDY_DAY_START_MS - utcOffsetMinutes * MINUTE_MS;
}
