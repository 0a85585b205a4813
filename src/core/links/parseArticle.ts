import {toBase64} from '@exodus/bytes/base64.js';

import {type ApiClient, ApiError, SignInRequiredError} from '@core/api';
import {throwIfAborted} from '@core/async';

import {LinkError, type LinkErrorCode} from './linkError';

const PARSE_TIMEOUT_MS = 60_000;
const ERROR_CODES_BY_API_CODE: Record<string, LinkErrorCode | undefined> = {
  no_article: 'noArticle',
  unknown_encoding: 'unknownEncoding',
};

function getErrorCode(error: unknown): LinkErrorCode {
  if (error instanceof SignInRequiredError) {
    return 'signInRequired';
  }
  if (error instanceof ApiError && error.statusCode === 422) {
    return ERROR_CODES_BY_API_CODE[error.code] ?? 'pageTooLarge';
  }
  return 'serviceUnavailable';
}

/** Has the server decode a web page and reduce it to its article. */
export async function parseArticle(
  api: ApiClient,
  {bytes, contentType}: {bytes: Uint8Array; contentType: string | null},
  signal?: AbortSignal,
) {
  try {
    return await api.request('post', '/articles/parse', {
      body: {htmlBase64: toBase64(bytes), contentType},
      compressBody: true,
      timeoutMs: PARSE_TIMEOUT_MS,
      signal,
    });
  } catch (error) {
    throwIfAborted(signal);
    throw new LinkError(getErrorCode(error), String(error));
  }
}
