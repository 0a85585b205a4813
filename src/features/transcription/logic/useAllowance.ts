import {useSessionState} from '@core/services';

export const MINUTE_MS = 60_000;

/** The cloud allowance as of the last sync, or null for a guest. */
export function useAllowance() {
  const session = useSessionState();
  if (session.status !== 'signedIn') {
    return null;
  }
  const remainingMs = session.user.remainingTranscriptionMs;
  return {remainingMs, remainingMinutes: Math.floor(remainingMs / MINUTE_MS)};
}
