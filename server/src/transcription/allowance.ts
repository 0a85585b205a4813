import {DEFAULT_FREE_LIMITS} from '@phrasetrail/corpus';

import type {UserScope} from '../records/userScope';
import {hasMembership, type MembershipScope} from '../users/membership';
import {listTranscriptions, type Transcription} from './repository';

export const FREE_ALLOWANCE_MS = DEFAULT_FREE_LIMITS.transcriptionMs;

/** An unfinished job reserves its whole duration, so parallel jobs cannot exceed the allowance. */
export function getChargedMs({
  status,
  durationMs,
  positionMs,
}: Transcription): number {
  if (status === 'failed') {
    return 0;
  }
  return status === 'cancelled' ? positionMs : durationMs;
}

/** Returns what is left of the free allowance. */
export function getRemainingTranscriptionMs(scope: UserScope): number {
  const chargedMs = listTranscriptions(scope).reduce(
    (sum, transcription) => sum + getChargedMs(transcription),
    0,
  );
  return Math.max(FREE_ALLOWANCE_MS - chargedMs, 0);
}

/** Returns how much more audio the user may transcribe on the server. */
export function getTranscriptionLimitMs(scope: MembershipScope): number {
  return hasMembership(scope) ? Infinity : getRemainingTranscriptionMs(scope);
}
