import ReactNativeBlobUtil from 'react-native-blob-util';

import {throwIfAborted} from '@core/async';
import type {TransferRequest} from '@core/platform';

import {getAbsolutePath} from './paths';

const PROGRESS_INTERVAL_MS = 200;

/** Uses react-native-blob-util, because react-native-fs cannot stop an upload on Android. */
export async function uploadFromFile({
  url,
  path,
  headers,
  signal,
  onProgress,
}: TransferRequest): Promise<{statusCode: number}> {
  throwIfAborted(signal);
  const task = ReactNativeBlobUtil.fetch(
    'PUT',
    url,
    {
      ...headers,
      'Content-Type': 'application/octet-stream',
      // Without this header, iOS loads the whole file into memory.
      'Transfer-Encoding': 'chunked',
    },
    ReactNativeBlobUtil.wrap(getAbsolutePath(path)),
  ).uploadProgress({interval: PROGRESS_INTERVAL_MS}, (sentBytes, totalBytes) =>
    onProgress?.(sentBytes, totalBytes < 0 ? null : totalBytes),
  );
  function cancelTask() {
    task.cancel();
  }
  signal?.addEventListener('abort', cancelTask);
  try {
    return {statusCode: (await task).info().status};
  } finally {
    signal?.removeEventListener('abort', cancelTask);
  }
}
