import {createReadStream} from 'node:fs';

import axios from 'axios';

import type {TransferRequest} from '@core/platform';

/** Implements `FileStore.upload`. As on a phone, the body is chunked and has no Content-Length. */
export async function uploadFile(
  {url, headers, signal, onProgress}: TransferRequest,
  filePath: string,
): Promise<{statusCode: number}> {
  const {status} = await axios.put(url, createReadStream(filePath), {
    headers: {...headers, 'Content-Type': 'application/octet-stream'},
    signal,
    // Following redirects would buffer the whole body.
    maxRedirects: 0,
    validateStatus: null,
    onUploadProgress: ({loaded}) => onProgress?.(loaded, null),
  });
  return {statusCode: status};
}
