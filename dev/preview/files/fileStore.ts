import type {FileStore} from '@core/platform';

import {downloadFile} from '../../shared/downloadFile';
import {getFileUrl} from './fileUrls';
import {
  getDirectoryHandle,
  getFile,
  getFileHandle,
  ignoreMissingEntry,
  openWritableFile,
  readFileBytes,
  splitPath,
  writeFile,
} from './opfs';
import {uploadFile} from './uploadFile';

declare global {
  // Browsers implement `move`, but TypeScript's DOM library omits it.
  interface FileSystemFileHandle {
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

export const fileStore: FileStore = {
  getUri: getFileUrl,
  async getFreeBytes() {
    const {quota = Infinity, usage = 0} = await navigator.storage.estimate();
    return quota - usage;
  },
  getSize: async path =>
    (await ignoreMissingEntry(getFile(path)))?.size ?? null,
  async computeSha256(path) {
    const content = await (await getFile(path)).arrayBuffer();
    const digest = await crypto.subtle.digest('SHA-256', content);
    return [...new Uint8Array(digest)]
      .map(byte => byte.toString(16).padStart(2, '0'))
      .join('');
  },
  async listDirectory(path) {
    const directory = await ignoreMissingEntry(getDirectoryHandle(path));
    const names = [];
    for await (const name of directory?.keys() ?? []) {
      names.push(name);
    }
    return names;
  },
  readBytes: readFileBytes,
  readText: async path => (await getFile(path)).text(),
  writeText: (path, text) => writeFile(path, new Blob([text])),
  async writeBase64(path, base64) {
    const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
    await writeFile(path, new Blob([bytes]));
  },
  async move(sourcePath, targetPath) {
    const {parentPath, name} = splitPath(targetPath);
    const file = await getFileHandle(sourcePath);
    await file.move(await getDirectoryHandle(parentPath, {create: true}), name);
  },
  copy: async (sourcePath, targetPath) =>
    writeFile(targetPath, await getFile(sourcePath)),
  async delete(path) {
    const {parentPath, name} = splitPath(path);
    await ignoreMissingEntry(
      getDirectoryHandle(parentPath).then(directory =>
        directory.removeEntry(name, {recursive: true}),
      ),
    );
  },
  download: request => downloadFile(request, openWritableFile),
  upload: uploadFile,
};
