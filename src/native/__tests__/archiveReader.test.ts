import {cancel, listContents, subscribe, unzip} from 'react-native-zip-archive';

import {CorruptArchiveError} from '@core/platform';

import {archiveReader} from '../archiveReader';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));
jest.mock('react-native-zip-archive', () => ({
  cancel: jest.fn(),
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
}));

const REQUEST = {path: 'a.epub', directory: 'book'};

beforeEach(() => {
  jest.resetAllMocks();
  subscribe.mockReturnValue({remove: jest.fn()});
});

test('progress events reach the request', async () => {
  const onProgress = jest.fn();
  unzip.mockImplementation(() => subscribe.mock.lastCall[0]({progress: 0.25}));
  await archiveReader.extract({...REQUEST, onProgress});
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('paths are resolved in the document directory', async () => {
  await archiveReader.extract(REQUEST);
  expect(unzip).toHaveBeenCalledWith('/documents/a.epub', '/documents/book');
});

test('a file that cannot be listed is corrupt', async () => {
  listContents.mockRejectedValue(new Error('failed to open zip file'));
  await expect(archiveReader.listEntries('a.epub')).rejects.toThrow(
    CorruptArchiveError,
  );
});

test('an entry that cannot be read is corrupt', async () => {
  unzip.mockRejectedValue(new Error('failed to read zip entry'));
  await expect(archiveReader.extract(REQUEST)).rejects.toThrow(
    CorruptArchiveError,
  );
});

test.each([
  'write failed: ENOSPC (No space left on device)',
  'failed to write extracted file',
])('"%s" is not blamed on the archive', async message => {
  const error = new Error(message);
  unzip.mockRejectedValue(error);
  await expect(archiveReader.extract(REQUEST)).rejects.toBe(error);
});

test('an abort cancels the running extraction', async () => {
  const controller = new AbortController();
  unzip.mockImplementation(
    () =>
      new Promise((_resolve, reject) => {
        cancel.mockImplementation(() =>
          reject(new Error('Operation cancelled')),
        );
        controller.abort();
      }),
  );
  await expect(
    archiveReader.extract({...REQUEST, signal: controller.signal}),
  ).rejects.toThrow('aborted');
});

test('aborting a waiting extraction does not cancel the running one', async () => {
  const controller = new AbortController();
  unzip.mockImplementation(async () => controller.abort());
  await Promise.allSettled([
    archiveReader.extract(REQUEST),
    archiveReader.extract({...REQUEST, signal: controller.signal}),
  ]);
  expect(cancel).not.toHaveBeenCalled();
});
