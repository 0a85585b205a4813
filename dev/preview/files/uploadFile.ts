import axios from 'axios';

import type {TransferRequest} from '@core/platform';

import {getFile} from './opfs';

export async function uploadFile({
  url,
  path,
  headers,
  signal,
  onProgress,
}: TransferRequest): Promise<{statusCode: number}> {
  const {status} = await axios.put(url, await getFile(path), {
    headers: {...headers, 'Content-Type': 'application/octet-stream'},
    signal,
    validateStatus: null,
    onUploadProgress: ({loaded, total}) => onProgress?.(loaded, total ?? null),
  });
  return {statusCode: status};
}
