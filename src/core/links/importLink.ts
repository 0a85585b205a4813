import type {ApiClient} from '@core/api';
import type {Importer, ImportRequest} from '@core/corpus';
import {createId} from '@core/db';
import {readFileHeader} from '@core/formats';
import type {FileStore} from '@core/platform';

import {
  downloadLink,
  type LinkPlatform,
  type LinkProgress,
} from './downloadLink';
import {assertPageSize, assertReadableContent, isWebPage} from './linkContent';
import {getLinkFileName, getLinkHost} from './linkNames';
import {parseArticle} from './parseArticle';

const DOWNLOAD_DIRECTORY = 'links';

export interface LinkImportRequest extends Omit<
  ImportRequest,
  'input' | 'uri'
> {
  url: string;
  onProgress?(progress: LinkProgress): void;
}

interface Dependencies {
  platform: LinkPlatform;
  api: ApiClient;
  importer: Importer;
}

async function fetchInput(
  {platform, api}: Dependencies,
  {url, signal, onProgress}: LinkImportRequest,
  path: string,
): Promise<ImportRequest['input']> {
  const {files} = platform;
  const response = await downloadLink(platform, {
    url,
    path,
    signal,
    onProgress,
    assertAcceptable: assertReadableContent,
  });
  const size = (await files.getSize(path)) ?? 0;
  if (!isWebPage(response, await readFileHeader(files, path))) {
    return {
      name: getLinkFileName(url, response),
      size,
      copyTo: targetPath => files.move(path, targetPath),
    };
  }
  assertPageSize(size);
  const page = {
    bytes: await files.readBytes(path),
    contentType: response.headers['content-type'] ?? null,
  };
  const {title, author, ...content} = await parseArticle(api, page, signal);
  return {document: {...content, title: title ?? getLinkHost(url)}, author};
}

/** Imports the article or the file at `request.url`, and resolves as `importSource` does. */
export async function importLink(
  dependencies: Dependencies,
  request: LinkImportRequest,
): Promise<string> {
  const {url, title, folderId, signal} = request;
  const path = `${DOWNLOAD_DIRECTORY}/${createId()}`;
  try {
    const input = await fetchInput(dependencies, request, path);
    return await dependencies.importer.importSource({
      input,
      uri: url,
      title,
      folderId,
      signal,
    });
  } finally {
    await dependencies.platform.files.delete(path);
  }
}

/** Deletes what the app's last exit interrupted. Call it once at start. */
export function deleteLinkDownloads(files: FileStore): Promise<void> {
  return files.delete(DOWNLOAD_DIRECTORY);
}
