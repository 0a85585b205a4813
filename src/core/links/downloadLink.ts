import {throwIfAborted} from '@core/async';
import {assertFreeSpace} from '@core/corpus';
import type {Platform, PublicResponse} from '@core/platform';

import {LinkError, type LinkErrorCode} from './linkError';

const IDLE_TIMEOUT_SECONDS = 20;

/** Many sites, WeChat among them, send their article only to a browser. */
const REQUEST_HEADERS = {
  'User-Agent':
    'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36 Phrasetrail',
  Accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
  'Accept-Language': 'en',
};

const ERROR_CODES_BY_STATUS: Record<number, LinkErrorCode | undefined> = {
  401: 'forbidden',
  402: 'forbidden',
  403: 'forbidden',
  404: 'notFound',
  410: 'notFound',
  451: 'forbidden',
};

export type LinkPlatform = Pick<
  Platform,
  'connectivity' | 'downloadPublicUrl' | 'files'
>;

export interface LinkProgress {
  receivedBytes: number;
  totalBytes: number | null;
}

interface LinkDownload {
  url: string;
  /** A FileStore path. The caller deletes the file, also after a failure. */
  path: string;
  signal?: AbortSignal;
  /** Throws to refuse the response, whose body has at least `byteCount` bytes. */
  assertAcceptable(response: PublicResponse, byteCount: number): void;
  /** Throws to end the download. */
  onProgress?(progress: LinkProgress, response: PublicResponse): void;
}

/** The Content-Length of an encoded response does not count the decoded bytes. */
export function getTotalBytes({headers}: PublicResponse): number | null {
  return headers['content-encoding']
    ? null
    : Number(headers['content-length']) || null;
}

function assertSuccessStatus({statusCode}: PublicResponse): void {
  if (statusCode >= 300) {
    throw new LinkError(
      ERROR_CODES_BY_STATUS[statusCode] ?? 'hostError',
      `The host answered with status ${statusCode}.`,
    );
  }
}

/** Counts timer ticks, so that the time for which the app is suspended is not idle time. */
function startIdleTimer(onTimeout: () => void) {
  let idleSeconds = 0;
  let lastByteCount = -1;
  const timer = setInterval(() => {
    idleSeconds += 1;
    if (idleSeconds === IDLE_TIMEOUT_SECONDS) {
      onTimeout();
    }
  }, 1000);
  return {
    recordProgress(byteCount: number): void {
      if (byteCount > lastByteCount) {
        lastByteCount = byteCount;
        idleSeconds = 0;
      }
    },
    stop: () => clearInterval(timer),
  };
}

/**
 * Downloads a learner's link, without the account's token. Rejects with a
 * `LinkError`, the `ImportError` `diskFull` or the error of `assertAcceptable`,
 * unless `signal` aborts.
 */
export async function downloadLink(
  {connectivity, downloadPublicUrl, files}: LinkPlatform,
  {url, path, signal, assertAcceptable, onProgress}: LinkDownload,
): Promise<PublicResponse> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortDownload = () => controller.abort();
  let failure: unknown;
  let isOnline = true;

  function failDownload(error: unknown): void {
    failure ??= error;
    abortDownload();
  }

  function handleProgress(receivedBytes: number, response: PublicResponse) {
    const totalBytes = getTotalBytes(response);
    idleTimer.recordProgress(receivedBytes);
    try {
      assertSuccessStatus(response);
      assertAcceptable(response, Math.max(receivedBytes, totalBytes ?? 0));
      onProgress?.({receivedBytes, totalBytes}, response);
    } catch (error) {
      failDownload(error);
    }
  }

  const idleTimer = startIdleTimer(() =>
    failDownload(
      new LinkError('timeout', `No data for ${IDLE_TIMEOUT_SECONDS} s.`),
    ),
  );
  const unsubscribe = connectivity.subscribe(isConnected => {
    isOnline = isConnected;
  });
  signal?.addEventListener('abort', abortDownload);
  const response = await downloadPublicUrl({
    url,
    path,
    headers: REQUEST_HEADERS,
    signal: controller.signal,
    onProgress: handleProgress,
  })
    .catch(async error => {
      throwIfAborted(signal);
      await assertFreeSpace(files, 0);
      const code = isOnline ? 'unreachable' : 'offline';
      throw failure ?? new LinkError(code, String(error));
    })
    .finally(() => {
      idleTimer.stop();
      unsubscribe();
      signal?.removeEventListener('abort', abortDownload);
    });
  assertSuccessStatus(response);
  assertAcceptable(response, (await files.getSize(path)) ?? 0);
  return response;
}
