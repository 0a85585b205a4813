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

export const shareFile: ShareFile = async ({name, mimeType, bytes}) => {
  // The library's Android FileProvider serves the cache directory, but not the document directory.
  const directory = `${CachesDirectoryPath}/shared`;
  const path = `${directory}/${name}`;
  await mkdir(directory);
  // A file stays until the next call, because its receiver can read it after `open` resolves.
  for (const previousName of await readdir(directory)) {
    await unlink(`${directory}/${previousName}`);
  }
  await writeFile(path, toBase64(bytes), 'base64');
  await Share.open({
    url: createFileUrl(path),
    type: mimeType,
    failOnCancel: false,
  });
};
