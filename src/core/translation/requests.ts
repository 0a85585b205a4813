import {ApiError, NetworkError, SignInRequiredError} from '@core/api';

/** Longer than the server's longest timeout for the language model. */
export const TRANSLATION_TIMEOUT_MS = 100_000;

export type UnavailableCause =
  'needsSignIn' | 'needsConnection' | 'unavailable';

/** Rethrows `error` unless it is a failed request. */
export function getUnavailableCause(error: unknown): UnavailableCause {
  if (error instanceof SignInRequiredError) {
    return 'needsSignIn';
  }
  if (error instanceof NetworkError) {
    return 'needsConnection';
  }
  if (error instanceof ApiError) {
    return 'unavailable';
  }
  throw error;
}
