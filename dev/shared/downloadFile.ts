import type {TransferRequest} from '@core/platform';

export interface WritableFile {
  write(chunk: Uint8Array<ArrayBuffer>): Promise<unknown>;
  close(): Promise<void>;
}

function getTotalBytes({headers}: Response): number | null {
  // The Content-Length of an encoded response does not count the decoded bytes.
  return headers.has('Content-Length') && !headers.has('Content-Encoding')
    ? Number(headers.get('Content-Length'))
    : null;
}

/** Closes `file`, also after a failure. */
export async function writeResponseBody(
  response: Response,
  file: WritableFile,
  onProgress: (receivedBytes: number) => void,
): Promise<void> {
  let receivedBytes = 0;
  try {
    for await (const chunk of response.body ?? []) {
      await file.write(chunk);
      receivedBytes += chunk.byteLength;
      onProgress(receivedBytes);
    }
  } finally {
    await file.close();
  }
}

/**
 * Implements `FileStore.download` with `fetch`, for Node and the browser. As on
 * a phone, only a 2xx response is written, and a failure leaves a partial file.
 */
export async function downloadFile(
  {url, path, headers, signal, onProgress}: TransferRequest,
  openFile: (path: string) => Promise<WritableFile>,
): Promise<{statusCode: number}> {
  const response = await fetch(url, {headers, signal});
  if (!response.ok) {
    await response.body?.cancel();
    return {statusCode: response.status};
  }

  const totalBytes = getTotalBytes(response);
  await writeResponseBody(response, await openFile(path), receivedBytes =>
    onProgress?.(receivedBytes, totalBytes),
  );
  return {statusCode: response.status};
}
