import {ApiError, NetworkError} from '@core/api';

const ERRORS_BY_API_CODE = {
  invalid_request: 'invalidEmail',
  mail_not_sent: 'mailNotSent',
  rate_limited: 'rateLimited',
  code_incorrect: 'codeIncorrect',
  code_expired: 'codeExpired',
  too_many_attempts: 'tooManyAttempts',
  email_not_verified: 'emailNotVerified',
  email_code_required: 'emailCodeRequired',
  provider_not_configured: 'providerNotConfigured',
} as const;

type KnownApiCode = keyof typeof ERRORS_BY_API_CODE;

function isKnownApiCode(code: string): code is KnownApiCode {
  return code in ERRORS_BY_API_CODE;
}

/** Returns the key under `auth:errors` that explains `error` to the learner. */
export function getSignInErrorKey(error: unknown) {
  if (error instanceof NetworkError) {
    return 'unreachable';
  }
  return error instanceof ApiError && isKnownApiCode(error.code)
    ? ERRORS_BY_API_CODE[error.code]
    : 'unknown';
}

export function getProviderErrorKey(error: unknown) {
  const key = getSignInErrorKey(error);
  return key === 'unknown' ? 'providerFailed' : key;
}

export function isServerUnavailable(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ApiError && error.statusCode >= 500)
  );
}
