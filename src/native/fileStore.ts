import {
  exists,
  hash,
  mkdir,
  moveFile,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose, utf8toStringLoose} from '@exodus/bytes/utf8.js';

import type {FileStore} from '@core/platform';

import {downloadToFile} from './download';
import {getAbsolutePath, splitPath} from './paths';

function createParentDirectory(path: string): Promise<void> {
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
  async getSize(path) {
    const absolutePath = getAbsolutePath(path);
    return (await exists(absolutePath))
      ? (await stat(absolutePath)).size
      : null;
  },
  computeSha256: path => hash(getAbsolutePath(path), 'sha256'),
  async listDirectory(path) {
    const absolutePath = getAbsolutePath(path);
    return (await exists(absolutePath)) ? readdir(absolutePath) : [];
  },
  readBytes,
  readText: async path => utf8toStringLoose(await readBytes(path)),
  async writeText(path, text) {
    await createParentDirectory(path);
    const base64 = toBase64(utf8fromStringLoose(text));
    await writeFile(getAbsolutePath(path), base64, 'base64');
  },
  move: (sourcePath, targetPath) =>
    moveIntoStore(getAbsolutePath(sourcePath), targetPath),
  delete: deletePath,
  download: downloadToFile,
};
