import type {PublicDownloadRequest, PublicResponse} from '@core/platform';

import {type WritableFile, writeResponseBody} from './downloadFile';

/** Completes `Platform.downloadPublicUrl` after `fetch`, for Node and the browser. */
export async function savePublicResponse(
  {onProgress}: PublicDownloadRequest,
  response: Response,
  file: WritableFile,
  description: PublicResponse,
): Promise<PublicResponse> {
  onProgress(0, description);
  await writeResponseBody(response, file, receivedBytes =>
    onProgress(receivedBytes, description),
  );
  return description;
}
