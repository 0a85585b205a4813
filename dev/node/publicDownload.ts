import {mkdir, open} from 'node:fs/promises';
import {dirname, join} from 'node:path';

import type {DownloadPublicUrl} from '@core/platform';

import {savePublicResponse} from '../shared/publicDownload';

export function createNodePublicDownload(
  documentDirectory: string,
): DownloadPublicUrl {
  return async request => {
    const {url, headers, path, signal} = request;
    const filePath = join(documentDirectory, path);
    await mkdir(dirname(filePath), {recursive: true});
    const response = await fetch(url, {headers, signal});
    return savePublicResponse(request, response, await open(filePath, 'w'), {
      statusCode: response.status,
      finalUrl: response.url,
      headers: Object.fromEntries(response.headers),
    });
  };
}
