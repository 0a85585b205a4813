import BlobUtil, {
  type ReactNativeBlobUtilResponseInfo,
} from 'react-native-blob-util';

import type {DownloadPublicUrl, PublicResponse} from '@core/platform';

import {prepareDownload} from './download';
import {fileStore} from './fileStore';
import {getAbsolutePath} from './paths';

const PROGRESS_INTERVAL_MS = 200;

declare module 'react-native-blob-util' {
  // Every task has these members, but the library's types omit them.
  interface StatefulPromise<T> {
    taskId: string;
    stateChange(
      listener: (info: ReactNativeBlobUtilResponseInfo) => void,
    ): StatefulPromise<T>;
  }
}

function parseResponse(info: ReactNativeBlobUtilResponseInfo): PublicResponse {
  const headers = Object.entries<string>(info.headers).map(([name, value]) => [
    name.toLowerCase(),
    value,
  ]);
  return {
    statusCode: info.status,
    finalUrl: info.redirects?.at(-1),
    headers: Object.fromEntries(headers),
  };
}

/** react-native-fs is unfit for this: on Android it follows one redirect between http and https, without the headers. */
export const downloadPublicUrl: DownloadPublicUrl = async ({
  url,
  path,
  headers,
  signal,
  onProgress,
}) => {
  await prepareDownload(path, signal);
  const task = BlobUtil.config({path: getAbsolutePath(path)}).fetch(
    'GET',
    url,
    headers,
  );
  let response: PublicResponse | null = null;
  // The listener also receives the responses of other tasks.
  task.stateChange(info => {
    if (info.taskId === task.taskId) {
      response = parseResponse(info);
    }
  });

  // The library's own progress stays at 0 for a response without a Content-Length.
  const timer = setInterval(async () => {
    const size = await fileStore.getSize(path).catch(() => null);
    if (response) {
      onProgress(size ?? 0, response);
    }
  }, PROGRESS_INTERVAL_MS);
  const cancelTask = () => task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    return parseResponse((await task).info());
  } finally {
    response = null;
    clearInterval(timer);
    signal.removeEventListener('abort', cancelTask);
  }
};
