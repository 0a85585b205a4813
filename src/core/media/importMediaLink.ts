import {MAX_COVER_BYTES} from '@phrasetrail/corpus';

import type {Importer, ImportRequest, MediaLinkInput} from '@core/corpus';
import {readFileHeader} from '@core/formats';
import {downloadLink, type LinkPlatform, withDownloadPath} from '@core/links';

const IMAGE_SIGNATURES = Object.entries({
  jpg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  gif: /^GIF8/,
  webp: /^RIFF[\s\S]{4}WEBP/,
});

export type LinkedMedia = Omit<MediaLinkInput, 'coverPath'> & {
  coverUrl?: string | null;
};

/** Resolves with a path in `directory` whose extension names the image's format. */
async function downloadCover(
  platform: LinkPlatform,
  url: string,
  directory: string,
  signal?: AbortSignal,
): Promise<string | null> {
  const {files} = platform;
  const path = `${directory}/cover`;
  await downloadLink(platform, {
    url,
    path,
    signal,
    assertAcceptable(_response, byteCount) {
      if (byteCount > MAX_COVER_BYTES) {
        throw new Error(`The cover exceeds ${MAX_COVER_BYTES} bytes.`);
      }
    },
  });
  const header = await readFileHeader(files, path);
  const [extension] =
    IMAGE_SIGNATURES.find(([, signature]) => signature.test(header)) ?? [];
  if (!extension) {
    return null;
  }
  await files.move(path, `${path}.${extension}`);
  return `${path}.${extension}`;
}

/** Creates a Source that streams `media`, without requesting it. A cover that fails is left out. */
export function importMediaLink(
  {platform, importer}: {platform: LinkPlatform; importer: Importer},
  {
    media: {coverUrl, ...media},
    ...request
  }: Omit<ImportRequest, 'input'> & {media: LinkedMedia},
): Promise<string> {
  return withDownloadPath(platform.files, async directory => {
    const coverPath = coverUrl
      ? await downloadCover(
          platform,
          coverUrl,
          directory,
          request.signal,
        ).catch(() => null)
      : null;
    return importer.importSource({...request, input: {...media, coverPath}});
  });
}
