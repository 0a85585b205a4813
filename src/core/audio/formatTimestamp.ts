function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "7:35", or "1:07:35" from one hour on. */
export function formatTimestamp(positionMs: number): string {
  const hours = Math.floor(positionMs / 3_600_000);
  const minutes = Math.floor(positionMs / 60_000) % 60;
  const seconds = padToTwoDigits(Math.floor(positionMs / 1000) % 60);
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}
