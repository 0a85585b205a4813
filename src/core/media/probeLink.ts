import {MAX_ARTICLE_BYTES} from '@phrasetrail/corpus';

import {assertFileSize} from '@core/corpus';
import {
  detectMediaExtension,
  isUnsupportedMedia,
  readDurationSec,
  readFileHeader,
} from '@core/formats';
import {
  downloadLink,
  getLinkFileName,
  getTotalBytes,
  LinkError,
  type LinkPlatform,
  withDownloadPath,
} from '@core/links';
import type {PublicResponse} from '@core/platform';

import {isHlsPlaylist} from './hlsPlaylist';

const MEDIA_PREFIX_BYTES = 256 * 1024;
const MEDIA_TYPE = /^\s*(?!.*mpegurl)(video\/|audio\/|.*octet-stream)/i;

/** `url` is the address after redirects. */
export type Probe =
  | {
      kind: 'media';
      extension: string;
      contentType: string;
      fileName: string;
      durationSec: number | null;
    }
  | {
      kind: 'playlist' | 'other';
      url: string;
      bytes: Uint8Array;
      isComplete: boolean;
    };

/** Ends a download once enough of its body has arrived. */
class PrefixReceivedError extends Error {
  constructor(readonly response: PublicResponse) {
    super('The prefix of the body has arrived.');
  }
}

async function downloadPrefix(
  platform: LinkPlatform,
  request: {url: string; path: string; signal?: AbortSignal},
) {
  try {
    const response = await downloadLink(platform, {
      ...request,
      assertAcceptable: (_response, byteCount) => assertFileSize(byteCount),
      onProgress({receivedBytes}, partialResponse) {
        const isMedia =
          MEDIA_TYPE.test(partialResponse.headers['content-type'] ?? '') &&
          !request.url.includes('.m3u8');
        if (
          receivedBytes > (isMedia ? MEDIA_PREFIX_BYTES : MAX_ARTICLE_BYTES)
        ) {
          throw new PrefixReceivedError(partialResponse);
        }
      },
    });
    return {response, isComplete: true};
  } catch (error) {
    if (error instanceof PrefixReceivedError) {
      return {response: error.response, isComplete: false};
    }
    throw error;
  }
}

/** Tells by its content what `url` serves, without downloading the whole of a media file. */
export function probeLink(
  platform: LinkPlatform,
  url: string,
  signal?: AbortSignal,
): Promise<Probe> {
  const {files} = platform;
  return withDownloadPath(files, async (path): Promise<Probe> => {
    const {response, isComplete} = await downloadPrefix(platform, {
      url,
      path,
      signal,
    });
    const header = await readFileHeader(files, path);
    if (isUnsupportedMedia(header)) {
      throw new LinkError('unplayableVideo', 'The container is not supported.');
    }
    const extension = detectMediaExtension(header);
    if (!extension) {
      const bytes = await files.readBytes(path, {
        offset: 0,
        length: MAX_ARTICLE_BYTES,
      });
      return {
        kind: isHlsPlaylist(header) ? 'playlist' : 'other',
        url: response.finalUrl ?? url,
        bytes,
        isComplete,
      };
    }
    const size = isComplete
      ? await files.getSize(path)
      : getTotalBytes(response);
    return {
      kind: 'media',
      extension,
      contentType: response.headers['content-type'] ?? '',
      fileName: getLinkFileName(url, response),
      durationSec: size ? await readDurationSec(files, path, size) : null,
    };
  });
}
