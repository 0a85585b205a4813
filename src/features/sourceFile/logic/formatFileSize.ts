const UNITS = ['KB', 'MB', 'GB'];

export function formatFileSize(byteCount: number): string {
  let value = byteCount / 1024;
  let unitIndex = 0;
  while (value >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1024;
    unitIndex += 1;
  }
  const hasFraction = unitIndex > 0 && value < 100;
  return `${hasFraction ? value.toFixed(1) : Math.ceil(value)} ${UNITS[unitIndex]}`;
}
