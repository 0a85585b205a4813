import {latin1toString} from '@exodus/bytes/single-byte.js';

import type {FileStore} from '@core/platform';

const HEADER_LENGTH = 1024;

/** Resolves with one character for each byte in `range`, for matching a format's signatures. */
export async function readByteString(
  files: FileStore,
  path: string,
  range: {offset: number; length: number},
): Promise<string> {
  return latin1toString(await files.readBytes(path, range));
}

export function readFileHeader(
  files: FileStore,
  path: string,
): Promise<string> {
  return readByteString(files, path, {offset: 0, length: HEADER_LENGTH});
}
