import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';

/** Resolves a FileStore `path`. react-native-fs takes the result literally, without percent-decoding. */
export function getAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

export function createFileUrl(absolutePath: string): string {
  const segments = absolutePath.split('/');
  return `file://${segments.map(encodeURIComponent).join('/')}`;
}

export function getFileUrl(path: string): string {
  return createFileUrl(getAbsolutePath(path));
}

/** On iOS, /var is a symbolic link to /private/var, and a URL can name either. */
export function isSameFileUrl(firstUrl: string, secondUrl: string): boolean {
  const normalizeUrl = (url: string) =>
    url.replace('file:///private/', 'file:///');
  return normalizeUrl(firstUrl) === normalizeUrl(secondUrl);
}

export function parseFileUrl(url: string): string {
  return decodeURIComponent(url.replace(/^file:\/\//, ''));
}

/** `directory` is empty if `path` has only one segment. */
export function splitPath(path: string): {directory: string; name: string} {
  const separatorIndex = path.lastIndexOf('/');
  return {
    directory: path.slice(0, Math.max(separatorIndex, 0)),
    name: path.slice(separatorIndex + 1),
  };
}
