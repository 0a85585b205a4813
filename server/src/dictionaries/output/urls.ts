import {posix} from 'node:path';
import {unescape as decodePercents} from 'node:querystring';
import {toUSVString} from 'node:util';

const ENTRY_SCHEME = /^(entry|bword):\/*/i;
const FILE_SCHEME = /^(sound|file):/i;
const ABSOLUTE_URL = /^([a-z][a-z\d+.-]*:|\/\/)/i;
const AUDIO_EXTENSION = /\.(mp3|wav|spx|og[ga]|opus|m4a|aac|flac)$/i;
const EMBEDDED_FILE = /^data:(image|font|application)\/[^"<>\\\r\n\f]*$/i;

/** Returns the stored path of the file that `url` names, or null if there is none. */
export type FindResource = (
  url: string,
  baseDirectory?: string,
) => string | null;

function formatUrl(scheme: 'entry' | 'resource' | 'sound', value: string) {
  return `${scheme}:${encodeURIComponent(toUSVString(value))}`;
}

/** MDict ignores case, and accepts either slash. */
export function normalizePath(path: string): string {
  return posix
    .normalize(`/${path.trim().replaceAll('\\', '/')}`)
    .slice(1)
    .normalize('NFC')
    .toLowerCase();
}

/** Returns the paths that `url` may mean, the most likely first. A remote URL has none. */
export function listCandidatePaths(url: string, baseDirectory = ''): string[] {
  if (url === '' || (ABSOLUTE_URL.test(url) && !FILE_SCHEME.test(url))) {
    return [];
  }
  const path = normalizePath(url.replace(FILE_SCHEME, ''));
  const decodedPath = normalizePath(
    decodePercents(path.replace(/[?#].*/s, '')),
  );
  const paths = new Set([
    posix.join(baseDirectory, decodedPath),
    path,
    // Files that are picked one by one have no directory.
    posix.basename(decodedPath),
  ]);
  return [...paths];
}

/** Rewrites the URL of a picture or a font. Null means that it must be dropped. */
export function rewriteFileUrl(url: string, findResource: FindResource) {
  if (EMBEDDED_FILE.test(url)) {
    return url;
  }
  const path = findResource(url);
  return path && formatUrl('resource', path);
}

export function rewriteSoundUrl(url: string, findRecording: FindResource) {
  const path = findRecording(url);
  return path && formatUrl('sound', path);
}

export function rewriteLinkUrl(url: string, findRecording: FindResource) {
  const isEntryUrl = ENTRY_SCHEME.test(url);
  if (!isEntryUrl && (ABSOLUTE_URL.test(url) || AUDIO_EXTENSION.test(url))) {
    return rewriteSoundUrl(url, findRecording);
  }
  const target = url.replace(ENTRY_SCHEME, '');
  if (target.startsWith('#')) {
    return target;
  }
  const word = decodePercents(target.replace(/#.+|\/$/s, '')).trim();
  return word ? formatUrl('entry', word) : null;
}
