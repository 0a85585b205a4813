import {downloadFile, mkdir, stopDownload} from '@dr.pogodin/react-native-fs';

import type {TransferRequest} from '@core/platform';

import {getAbsolutePath, splitPath} from './paths';

const IDLE_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 200;

function runDownloadJob(request: TransferRequest): Promise<number> {
  const {url, path, headers, signal, onProgress} = request;
  let abortJob: () => void;

  return new Promise<number>((resolve, reject) => {
    const job = downloadFile({
      fromUrl: url,
      toFile: getAbsolutePath(path),
      headers,
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({bytesWritten, contentLength}) =>
        onProgress?.(bytesWritten, contentLength < 0 ? null : contentLength),
      // Android rejects `job.promise` for an error status that has no body.
      begin({statusCode}) {
        if (statusCode >= 300) {
          resolve(statusCode);
        }
      },
      // iOS never settles `job.promise` after an error that it could resume from.
      resumable: () => reject(new Error(`Download to ${path} was interrupted`)),
    });
    job.promise.then(({statusCode}) => resolve(statusCode), reject);

    abortJob = () => {
      stopDownload(job.jobId);
      reject(createAbortError(path));
    };
    signal?.addEventListener('abort', abortJob);
  }).finally(() => signal?.removeEventListener('abort', abortJob));
}

function createAbortError(path: string): Error {
  return new Error(`Download to ${path} was aborted`);
}

/**
 * Creates the subdirectory of `path` and excludes it from iCloud backups, since
 * it can be downloaded again. Rejects if `signal` has aborted by then.
 */
export async function prepareDownload(
  path: string,
  signal: AbortSignal | undefined,
): Promise<void> {
  const {directory} = splitPath(path);
  if (directory !== '') {
    await mkdir(getAbsolutePath(directory), {
      NSURLIsExcludedFromBackupKey: true,
    });
  }
  if (signal?.aborted) {
    throw createAbortError(path);
  }
}

export async function downloadToFile(
  request: TransferRequest,
): Promise<{statusCode: number}> {
  await prepareDownload(request.path, request.signal);
  return {statusCode: await runDownloadJob(request)};
}
