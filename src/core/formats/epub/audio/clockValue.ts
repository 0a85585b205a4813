const CLOCK = /^(?:(\d+):)?(\d+):(\d+(?:\.\d*)?)$/;
const TIMECOUNT = /^(\d+(?:\.\d*)?|\.\d+)(h|min|s|ms)?$/;
const UNIT_MS: Record<string, number> = {
  h: 3_600_000,
  min: 60_000,
  s: 1000,
  ms: 1,
};

function toMilliseconds(value: string): number {
  const [, hours = 0, minutes, seconds] = CLOCK.exec(value) ?? [];
  if (seconds) {
    return (
      ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000
    );
  }
  const [, count, unit = 's'] = TIMECOUNT.exec(value) ?? [];
  return Number(count) * Number(UNIT_MS[unit]);
}

/** Converts a SMIL clock value to whole milliseconds, or to null if it is not one. */
export function parseClockValue(value: string): number | null {
  const timeMs = Math.round(toMilliseconds(value.trim().replace(/^npt=/, '')));
  return Number.isSafeInteger(timeMs) ? timeMs : null;
}
