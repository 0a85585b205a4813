import type {DownloadPublicUrl} from '@core/platform';

import {savePublicResponse} from '../../shared/publicDownload';
import {openWritableFile} from '../files/opfs';
import {PROXY_PATH, REMOTE_RESPONSE_HEADER} from './protocol.mts';

export const downloadPublicUrl: DownloadPublicUrl = async request => {
  const {url, headers, path, signal} = request;
  const response = await fetch(PROXY_PATH, {
    method: 'POST',
    body: JSON.stringify({url, headers}),
    signal,
  });
  const description = JSON.parse(
    decodeURIComponent(response.headers.get(REMOTE_RESPONSE_HEADER) ?? ''),
  );
  const file = await openWritableFile(path);
  return savePublicResponse(request, response, file, description);
};
