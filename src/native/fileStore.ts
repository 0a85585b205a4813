import {
  copyFile,
  exists,
  getFSInfo,
  hash,
  mkdir,
  moveFile,
  read,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose, utf8toStringLoose} from '@exodus/bytes/utf8.js';

import type {ByteRange, FileStore} from '@core/platform';

import {downloadToFile} from './download';
import {getAbsolutePath, getFileUrl, splitPath} from './paths';
import {uploadFromFile} from './upload';

export function createParentDirectory(path: string): Promise<void> {
  return mkdir(getAbsolutePath(splitPath(path).directory));
}

async function deletePath(path: string): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

// Contents cross the native boundary as base64. @exodus/bytes converts them
// with Hermes's native atob, btoa and TextEncoder; react-native-fs would do it
// in JavaScript.
async function readBytes(path: string): Promise<Uint8Array> {
  return fromBase64(await readFile(getAbsolutePath(path), 'base64'));
}

async function readRange(
  path: string,
  {offset, length}: ByteRange,
): Promise<Uint8Array> {
  const absolutePath = getAbsolutePath(path);
  const byteCount = Math.min(length, (await stat(absolutePath)).size - offset);
  // Android rejects a read at the end of the file, and iOS reads everything for a length of 0.
  return byteCount > 0
    ? fromBase64(await read(absolutePath, byteCount, offset, 'base64'))
    : new Uint8Array();
}

async function writeBase64(path: string, base64: string): Promise<void> {
  await createParentDirectory(path);
  await writeFile(getAbsolutePath(path), base64, 'base64');
}

/** Moves a file to the FileStore's `targetPath`, replacing any file there. */
export async function moveIntoStore(
  absoluteSourcePath: string,
  targetPath: string,
): Promise<void> {
  // Rejects for a missing source before the target is deleted.
  await stat(absoluteSourcePath);
  await createParentDirectory(targetPath);
  // iOS does not move a file over an existing one.
  await deletePath(targetPath);
  await moveFile(absoluteSourcePath, getAbsolutePath(targetPath));
}

export const fileStore: FileStore = {
  getUri: getFileUrl,
  getFreeBytes: async () => (await getFSInfo()).freeSpace,
  async getSize(path) {
    const absolutePath = getAbsolutePath(path);
    const stats = (await exists(absolutePath))
      ? await stat(absolutePath)
      : null;
    return stats && !stats.isDirectory() ? stats.size : null;
  },
  computeSha256: path => hash(getAbsolutePath(path), 'sha256'),
  async listDirectory(path) {
    const absolutePath = getAbsolutePath(path);
    return (await exists(absolutePath)) ? readdir(absolutePath) : [];
  },
  readBytes: (path, range) =>
    range ? readRange(path, range) : readBytes(path),
  readText: async path => utf8toStringLoose(await readBytes(path)),
  writeText: (path, text) =>
    writeBase64(path, toBase64(utf8fromStringLoose(text))),
  writeBase64,
  move: (sourcePath, targetPath) =>
    moveIntoStore(getAbsolutePath(sourcePath), targetPath),
  async copy(sourcePath, targetPath) {
    await createParentDirectory(targetPath);
    await deletePath(targetPath);
    await copyFile(getAbsolutePath(sourcePath), getAbsolutePath(targetPath));
  },
  delete: deletePath,
  download: downloadToFile,
  upload: uploadFromFile,
};
