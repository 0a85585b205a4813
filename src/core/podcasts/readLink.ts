import {downloadLink, type LinkPlatform, withDownloadPath} from '@core/links';
import type {PublicResponse} from '@core/platform';

/** Downloads to a file that exists until `readFile` settles. */
export function readLink<Result>(
  platform: LinkPlatform,
  download: Omit<Parameters<typeof downloadLink>[1], 'path'>,
  readFile: (path: string, response: PublicResponse) => Promise<Result>,
): Promise<Result> {
  return withDownloadPath(platform.files, async path =>
    readFile(path, await downloadLink(platform, {...download, path})),
  );
}
