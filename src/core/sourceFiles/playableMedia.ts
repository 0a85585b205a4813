import {
  getLocalFile,
  getSourceFilePath,
  isServedByLink,
  type SourceSummary,
} from '@core/corpus';
import {getExtension} from '@core/formats';
import type {Platform} from '@core/platform';

export type PlayableMedia =
  | {uri: string; isHls: boolean; isLocal: boolean}
  | {reason: 'notDownloaded' | 'missing' | 'unplayable' | 'offline'};

/** True if the phone cannot open the container, which another platform may have imported. */
export function isUnplayable(
  {unplayableExtensions}: Pick<Platform, 'unplayableExtensions'>,
  source: SourceSummary,
): boolean {
  return unplayableExtensions.includes(
    getExtension(getLocalFile(source)?.name ?? ''),
  );
}

export function getPlayableMedia(
  platform: Pick<Platform, 'files' | 'unplayableExtensions'>,
  source: SourceSummary,
): PlayableMedia {
  if (isUnplayable(platform, source)) {
    return {reason: 'unplayable'};
  }
  if (source.cacheState === 'cached') {
    const uri = platform.files.getUri(getSourceFilePath(source));
    return {uri, isHls: false, isLocal: true};
  }
  if (source.mediaLink && isServedByLink(source)) {
    const {url, isHls} = source.mediaLink;
    return {uri: url, isHls, isLocal: false};
  }
  return {reason: source.isFileUploaded ? 'notDownloaded' : 'missing'};
}
