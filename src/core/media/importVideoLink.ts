import {utf8toStringLoose} from '@exodus/bytes/utf8.js';

import {throwIfAborted} from '@core/async';
import type {Importer, ImportRequest} from '@core/corpus';
import {
  decodeText,
  MATROSKA_EXTENSION,
  type ParsedDocument,
  parseSubtitles,
  removeExtension,
} from '@core/formats';
import {
  getLinkHost,
  LinkError,
  type LinkPlatform,
  resolveUrl,
} from '@core/links';
import type {Platform} from '@core/platform';

import {parseHlsPlaylist} from './hlsPlaylist';
import {importMediaLink, type LinkedMedia} from './importMediaLink';
import {type Probe, probeLink} from './probeLink';
import {isRestrictedSite} from './restrictedSites';
import {parseVideoPage} from './videoPage';

const VIDEO_EXTENSIONS = ['mp4', 'mov', MATROSKA_EXTENSION];
const MAX_CANDIDATE_COUNT = 5;

type MediaPlatform = LinkPlatform & Pick<Platform, 'unplayableExtensions'>;
type TextProbe = Exclude<Probe, {kind: 'media'}>;

interface Context {
  platform: MediaPlatform;
  signal?: AbortSignal;
}

function assertUnrestricted(url: string): void {
  if (isRestrictedSite(url)) {
    throw new LinkError(
      'restrictedSite',
      `The host ${getLinkHost(url)} has no public media URLs.`,
    );
  }
}

/** A multivariant playlist is followed once, because its variants are media playlists. */
async function readHlsDuration(
  {platform, signal}: Context,
  {url, bytes}: TextProbe,
): Promise<number> {
  const playlist = parseHlsPlaylist(utf8toStringLoose(bytes));
  if ('durationSec' in playlist) {
    return playlist.durationSec;
  }
  const variantUrl = resolveUrl(playlist.variantHref, url);
  const probe = variantUrl
    ? await probeLink(platform, variantUrl, signal)
    : null;
  const variant =
    probe?.kind === 'playlist' &&
    parseHlsPlaylist(utf8toStringLoose(probe.bytes));
  if (!variant || !('durationSec' in variant)) {
    throw new LinkError(
      'noVideo',
      'The first variant is not a media playlist.',
    );
  }
  return variant.durationSec;
}

/** Keeps `url` rather than the target of its redirects, which is often signed and expires. */
async function describeMedia(
  context: Context,
  url: string,
  probe: Probe,
): Promise<LinkedMedia> {
  if (probe.kind !== 'media') {
    return {
      mediaLink: {url, isHls: true},
      type: 'video',
      title: getLinkHost(url),
      durationSec: await readHlsDuration(context, probe),
    };
  }
  const {extension, contentType, fileName, durationSec} = probe;
  if (context.platform.unplayableExtensions.includes(extension)) {
    throw new LinkError(
      'unplayableVideo',
      `The platform cannot play .${extension} files.`,
    );
  }
  const isVideo =
    VIDEO_EXTENSIONS.includes(extension) && !contentType.startsWith('audio/');
  return {
    mediaLink: {url, isHls: false},
    type: isVideo ? 'video' : 'podcast',
    title: removeExtension(fileName) || fileName,
    durationSec,
  };
}

/** Resolves with the first playable candidate, or rejects with the cause of the first failure. */
async function findPlayableMedia(
  context: Context,
  urls: string[],
): Promise<LinkedMedia> {
  let firstError: unknown;
  for (const url of urls.slice(0, MAX_CANDIDATE_COUNT)) {
    try {
      assertUnrestricted(url);
      const probe = await probeLink(context.platform, url, context.signal);
      if (probe.kind !== 'other') {
        return await describeMedia(context, url, probe);
      }
    } catch (error) {
      throwIfAborted(context.signal);
      firstError ??= error;
    }
  }
  throw firstError ?? new LinkError('noVideo', 'The page declares no media.');
}

async function fetchTranscript(
  {platform, signal}: Context,
  url: string,
): Promise<ParsedDocument | null> {
  const probe = await probeLink(platform, url, signal);
  return probe.kind === 'other' && probe.isComplete
    ? parseSubtitles(decodeText(probe.bytes), {signal})
    : null;
}

async function describePage(
  context: Context,
  {url, bytes}: TextProbe,
): Promise<LinkedMedia> {
  // A short link may have redirected here.
  assertUnrestricted(url);
  const {title, mediaUrls, frameUrls, coverUrl, subtitlesUrl} = parseVideoPage(
    decodeText(bytes),
    url,
  );
  // An embedded player of a restricted site gives the more exact cause.
  const media = await findPlayableMedia(context, [
    ...mediaUrls,
    ...frameUrls.filter(isRestrictedSite),
  ]);
  // The video is playable without its subtitles.
  const transcript = subtitlesUrl
    ? await fetchTranscript(context, subtitlesUrl).catch(() => null)
    : null;
  return {...media, title: title || media.title, coverUrl, transcript};
}

/** Imports the media file, the HLS stream or the page's declared video at `url`. */
export async function importVideoLink(
  dependencies: {platform: MediaPlatform; importer: Importer},
  {url, ...request}: Omit<ImportRequest, 'input' | 'uri'> & {url: string},
): Promise<string> {
  assertUnrestricted(url);
  const context = {platform: dependencies.platform, signal: request.signal};
  const probe = await probeLink(context.platform, url, context.signal);
  const media =
    probe.kind === 'other'
      ? await describePage(context, probe)
      : await describeMedia(context, url, probe);
  return importMediaLink(dependencies, {...request, uri: url, media});
}
