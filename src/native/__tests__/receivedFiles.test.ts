import {Platform} from 'react-native';

import {fileStore} from '../fileStore';
import {getFileUrl} from '../paths';
import {createReceivedFile, deleteStaleFiles} from '../receivedFiles';

jest.mock('react-native', () => ({Platform: {}}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('@dev/testing/reactNativeFs').createFakeReactNativeFs(),
);
jest.mock('../specs/NativeIncomingShares', () => {
  const {constants, copyFile} = require('node:fs/promises');
  return {
    copyDocument: (uri, path) =>
      copyFile(new URL(uri), path, constants.COPYFILE_EXCL),
  };
});

const ORIGINAL_PATH = 'Inbox/第1课 100% #2.txt';
const DOCUMENT = {uri: getFileUrl(ORIGINAL_PATH), name: 'notes.txt', size: 4};

beforeEach(async () => {
  Platform.OS = 'ios';
  await fileStore.writeText(ORIGINAL_PATH, 'text');
});

afterEach(() => fileStore.delete(''));

test('can be copied again after iOS has emptied its directory', async () => {
  const file = createReceivedFile(DOCUMENT);
  await file.copyTo('sources/1/staged');
  await fileStore.delete('Inbox');

  await file.copyTo('sources/2/staged');

  expect(await fileStore.readText('sources/2/staged')).toBe('text');
});

test('replaces a file at the target path', async () => {
  await fileStore.writeText('staged', 'outdated');

  await createReceivedFile(DOCUMENT).copyTo('staged');

  expect(await fileStore.readText('staged')).toBe('text');
});

test('leaves the original alone on Android', async () => {
  Platform.OS = 'android';

  await createReceivedFile(DOCUMENT).copyTo('staged');

  expect(await fileStore.readText(ORIGINAL_PATH)).toBe('text');
});

test('reports a missing original when it is copied', async () => {
  await fileStore.delete(ORIGINAL_PATH);
  const file = createReceivedFile(DOCUMENT);

  await expect(file.copyTo('staged')).rejects.toThrow('ENOENT');
});

test('deletes the files of an earlier launch', async () => {
  await fileStore.writeText('received/earlier/1', 'text');

  await deleteStaleFiles();

  expect(await fileStore.listDirectory('received')).toEqual([]);
});

test('keeps the file that launched the app', async () => {
  const file = createReceivedFile(DOCUMENT);
  await file.copyTo('first');

  await deleteStaleFiles();

  await expect(file.copyTo('second')).resolves.toBeUndefined();
});
