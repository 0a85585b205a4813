import {MAX_URI_LENGTH} from '@phrasetrail/corpus';
import {buildAbsoluteURL} from 'url-toolkit';

import {encodeLink} from './extractLink';

const LONE_SURROGATE = /\p{Cs}/u;

/**
 * Returns null unless the result is an HTTP URL within `MAX_URI_LENGTH`.
 * React Native's `URL` does not resolve relative paths.
 */
export function resolveUrl(href: string, baseUrl: string): string | null {
  if (href.length > MAX_URI_LENGTH || LONE_SURROGATE.test(href)) {
    return null;
  }
  const url = buildAbsoluteURL(baseUrl, encodeLink(href.trim()));
  return /^https?:\/\//.test(url) && url.length <= MAX_URI_LENGTH ? url : null;
}
