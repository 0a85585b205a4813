import type {ApiClient} from '@core/api';
import {assertCapacity, type Importer, type ImportRequest} from '@core/corpus';
import {readFileHeader} from '@core/formats';

import {
  downloadLink,
  type LinkPlatform,
  type LinkProgress,
} from './downloadLink';
import {withDownloadPath} from './downloadPaths';
import {assertPageSize, assertReadableContent, isWebPage} from './linkContent';
import {getLinkFileName, getLinkHost} from './linkNames';
import {parseArticle} from './parseArticle';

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
  const freeBytes = await files.getFreeBytes();
  const response = await downloadLink(platform, {
    url,
    path,
    signal,
    onProgress,
    assertAcceptable(partialResponse, byteCount) {
      assertReadableContent(partialResponse, byteCount);
      assertCapacity(freeBytes, byteCount);
    },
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
export function importLink(
  dependencies: Dependencies,
  request: LinkImportRequest,
): Promise<string> {
  const {url, title, folderId, signal} = request;
  return withDownloadPath(dependencies.platform.files, async path => {
    const input = await fetchInput(dependencies, request, path);
    return dependencies.importer.importSource({
      input,
      uri: url,
      title,
      folderId,
      signal,
    });
  });
}
