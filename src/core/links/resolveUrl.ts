import {buildAbsoluteURL} from 'url-toolkit';

import {encodeLink} from './extractLink';

/** Returns null unless the result is an HTTP URL. React Native's `URL` does not resolve relative paths. */
export function resolveUrl(href: string, baseUrl: string): string | null {
  const url = buildAbsoluteURL(baseUrl, encodeLink(href.trim()));
  return /^https?:\/\//.test(url) ? url : null;
}
