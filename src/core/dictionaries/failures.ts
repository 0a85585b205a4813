import type {DictionaryErrorCode} from '@phrasetrail/corpus';

import {ApiError, NetworkError, SignInRequiredError} from '@core/api';
import {ImportError} from '@core/formats';

export type FailureCode =
  | DictionaryErrorCode
  | 'tooManyFiles'
  | 'dictionaryLimit'
  | 'duplicate'
  /** The app ended before the upload did. */
  | 'interrupted'
  /** The account no longer has the dictionary. */
  | 'deleted'
  | 'needsSignIn'
  | 'network'
  | 'waitingForWifi'
  | 'diskFull'
  | 'unexpected';

export interface DictionaryFailure {
  code: FailureCode;
  missingFiles: string[];
}

const API_FAILURE_CODES: Record<string, FailureCode> = {
  storage_limit: 'storageLimit',
  dictionary_limit: 'dictionaryLimit',
};

export class DictionaryError extends Error {
  override readonly name = 'DictionaryError';

  constructor(
    readonly code: FailureCode,
    readonly missingFiles: string[] = [],
  ) {
    super(`Dictionary import failed with code ${code}`);
  }
}

function getFailureCode(error: unknown): FailureCode {
  if (error instanceof ApiError) {
    return error.statusCode === 404
      ? 'deleted'
      : (API_FAILURE_CODES[error.code] ?? 'unexpected');
  }
  if (error instanceof ImportError) {
    return error.code === 'diskFull' ? 'diskFull' : 'tooLarge';
  }
  if (error instanceof SignInRequiredError) {
    return 'needsSignIn';
  }
  return error instanceof NetworkError ? 'network' : 'unexpected';
}

export function describeFailure(error: unknown): DictionaryFailure {
  return error instanceof DictionaryError
    ? {code: error.code, missingFiles: error.missingFiles}
    : {code: getFailureCode(error), missingFiles: []};
}

export function isRetryableFailure({code}: DictionaryFailure): boolean {
  return ['network', 'waitingForWifi', 'diskFull', 'unexpected'].includes(code);
}
