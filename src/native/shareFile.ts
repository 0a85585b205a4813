import {
  CachesDirectoryPath,
  mkdir,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {toBase64} from '@exodus/bytes/base64.js';
import Share from 'react-native-share';

import type {ShareFile} from '@core/platform';

import {createFileUrl} from './paths';

// The library's Android FileProvider serves the cache directory, but not the document directory.
const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;

export async function deleteSharedFiles(): Promise<void> {
  await mkdir(SHARED_DIRECTORY);
  for (const name of await readdir(SHARED_DIRECTORY)) {
    await unlink(`${SHARED_DIRECTORY}/${name}`);
  }
}

export const shareFile: ShareFile = async ({name, mimeType, bytes}) => {
  const path = `${SHARED_DIRECTORY}/${name}`;
  // A file stays until the next call, because its receiver can read it after `open` resolves.
  await deleteSharedFiles();
  await writeFile(path, toBase64(bytes), 'base64');
  await Share.open({
    url: createFileUrl(path),
    type: mimeType,
    failOnCancel: false,
  });
};
