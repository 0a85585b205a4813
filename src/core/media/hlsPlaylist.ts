import {LinkError} from '@core/links';

const VARIANT = /^#EXT-X-STREAM-INF:.*[\r\n]+([^#\s].*)/m;
const SEGMENT_DURATION = /^#EXTINF: *(\d{1,6}(?:\.\d+)?)(?!\d)/gm;
/** Both players decrypt the key format `identity` themselves. */
const DRM_KEY = /^#EXT-X-(SESSION-)?KEY:.*KEYFORMAT="(?!identity")/m;
const COMPLETE_PLAYLIST = /^#EXT-X-(ENDLIST|PLAYLIST-TYPE:VOD)/m;

/** `header` has one character for each byte, so a byte order mark has three. */
export function isHlsPlaylist(header: string): boolean {
  return (
    /^(\xef\xbb\xbf)?\s*#EXTM3U/.test(header) && header.includes('#EXT-X-')
  );
}

/** Returns the first variant of a multivariant playlist, or the duration of a media playlist (RFC 8216). */
export function parseHlsPlaylist(
  text: string,
): {variantHref: string} | {durationSec: number} {
  if (DRM_KEY.test(text)) {
    throw new LinkError(
      'protectedStream',
      'The playlist has a DRM key format.',
    );
  }
  const variantHref = VARIANT.exec(text)?.[1];
  if (variantHref) {
    return {variantHref};
  }
  if (!COMPLETE_PLAYLIST.test(text)) {
    throw new LinkError('liveStream', 'The playlist has no EXT-X-ENDLIST tag.');
  }
  const durationSec = [...text.matchAll(SEGMENT_DURATION)].reduce(
    (sum, [, seconds]) => sum + Number(seconds),
    0,
  );
  return {durationSec};
}
