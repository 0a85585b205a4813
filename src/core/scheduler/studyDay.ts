export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const STUDY_DAY_START_MS = 4 * 60 * MINUTE_MS;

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
