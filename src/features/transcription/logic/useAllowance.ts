import type {SourceSummary} from '@core/corpus';
import {MINUTE_MS} from '@core/scheduler';
import {useIsMember, useSessionState} from '@core/services';

/** An unknown duration counts as 0. */
export function sumDurationsMs(sources: SourceSummary[]): number {
  return sources.reduce(
    (sum, {durationSec}) => sum + (durationSec ?? 0) * 1000,
    0,
  );
}

/** The cloud allowance as of the last sync, or null for a guest. A member's is infinite. */
export function useAllowance() {
  const session = useSessionState();
  const isMember = useIsMember();
  if (session.status !== 'signedIn') {
    return null;
  }
  const remainingMs = isMember
    ? Infinity
    : session.user.remainingTranscriptionMs;
  return {remainingMs, remainingMinutes: Math.floor(remainingMs / MINUTE_MS)};
}
