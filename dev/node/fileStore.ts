import {createHash} from 'node:crypto';
import {createReadStream, existsSync, statSync} from 'node:fs';
import {
  copyFile,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  statfs,
  writeFile,
} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {pathToFileURL} from 'node:url';

import type {ByteRange, FileStore} from '@core/platform';

import {downloadFile} from '../shared/downloadFile';
import {uploadFile} from './uploadFile';

async function readRange(filePath: string, {offset, length}: ByteRange) {
  return length > 0
    ? buffer(
        createReadStream(filePath, {start: offset, end: offset + length - 1}),
      )
    : Buffer.alloc(0);
}

export function createNodeFileStore(documentDirectory: string): FileStore {
  const resolvePath = (path: string) => join(documentDirectory, path);

  async function prepareWritablePath(path: string) {
    await mkdir(dirname(resolvePath(path)), {recursive: true});
    return resolvePath(path);
  }

  return {
    getUri: path => pathToFileURL(resolvePath(path)).href,
    async getFreeBytes() {
      const {bavail, bsize} = await statfs(documentDirectory);
      return bavail * bsize;
    },
    async getSize(path) {
      // As on a phone, a path that is too long or leads through a file does not exist.
      const stats = existsSync(resolvePath(path))
        ? statSync(resolvePath(path), {throwIfNoEntry: false})
        : null;
      return stats?.isFile() ? stats.size : null;
    },
    async computeSha256(path) {
      const hash = createHash('sha256');
      for await (const chunk of createReadStream(resolvePath(path))) {
        hash.update(chunk);
      }
      return hash.digest('hex');
    },
    listDirectory: async path =>
      existsSync(resolvePath(path)) ? readdir(resolvePath(path)) : [],
    // A plain Uint8Array, as on a phone: Buffer's `slice` and `toString` differ.
    readBytes: async (path, range) =>
      new Uint8Array(
        await (range
          ? readRange(resolvePath(path), range)
          : readFile(resolvePath(path))),
      ),
    readText: path => readFile(resolvePath(path), 'utf8'),
    writeText: async (path, text) =>
      writeFile(await prepareWritablePath(path), text),
    writeBase64: async (path, base64) =>
      writeFile(await prepareWritablePath(path), base64, 'base64'),
    move: async (sourcePath, targetPath) =>
      rename(resolvePath(sourcePath), await prepareWritablePath(targetPath)),
    copy: async (sourcePath, targetPath) =>
      copyFile(resolvePath(sourcePath), await prepareWritablePath(targetPath)),
    delete: path => rm(resolvePath(path), {recursive: true, force: true}),
    upload: request => uploadFile(request, resolvePath(request.path)),
    download: request =>
      downloadFile(request, async path =>
        open(await prepareWritablePath(path), 'w'),
      ),
  };
}
