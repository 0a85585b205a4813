import {setImmediate} from 'node:timers/promises';

import {downloadFile, mkdir, stopDownload} from '@dr.pogodin/react-native-fs';

import {downloadToFile} from '../download';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
  stopDownload: jest.fn(),
}));

const JOB_ID = 7;
const REQUEST = {url: 'https://api.test/lexicon', path: 'lexicon/core.db'};

/** Starts a download whose native promise never settles. */
async function startPendingDownload(overrides = {}) {
  downloadFile.mockReturnValue({jobId: JOB_ID, promise: new Promise(() => {})});
  const result = downloadToFile({...REQUEST, ...overrides});
  await setImmediate();
  return {result, options: downloadFile.mock.lastCall[0]};
}

beforeEach(() => {
  jest.resetAllMocks();
  downloadFile.mockReturnValue({
    jobId: JOB_ID,
    promise: Promise.resolve({statusCode: 200}),
  });
});

test('resolves with the HTTP status', async () => {
  expect(await downloadToFile(REQUEST)).toEqual({statusCode: 200});
});

test('resolves with an error status as soon as its headers arrive', async () => {
  const {result, options} = await startPendingDownload();

  options.begin({statusCode: 401});

  expect(await result).toEqual({statusCode: 401});
});

test('rejects on a network error', async () => {
  downloadFile.mockImplementation(() => ({
    jobId: JOB_ID,
    promise: Promise.reject(new Error('Connection refused')),
  }));

  await expect(downloadToFile(REQUEST)).rejects.toThrow('Connection refused');
});

test('rejects when iOS reports an interrupted download only as resumable', async () => {
  const {result, options} = await startPendingDownload();

  options.resumable({jobId: JOB_ID});

  await expect(result).rejects.toThrow('interrupted');
});

test('stops the job on abort', async () => {
  const controller = new AbortController();
  const {result} = await startPendingDownload({signal: controller.signal});

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
  expect(stopDownload).toHaveBeenCalledWith(JOB_ID);
});

test('starts no job after an abort', async () => {
  await expect(
    downloadToFile({...REQUEST, signal: AbortSignal.abort()}),
  ).rejects.toThrow('aborted');

  expect(downloadFile).not.toHaveBeenCalled();
});

test('ignores an abort after completion', async () => {
  const controller = new AbortController();
  await downloadToFile({...REQUEST, signal: controller.signal});

  controller.abort();

  expect(stopDownload).not.toHaveBeenCalled();
});

test.each([
  [100, 100],
  [-1, null],
])(
  'reports a content length of %d as the total %j',
  async (contentLength, expectedTotal) => {
    const onProgress = jest.fn();
    const {options} = await startPendingDownload({onProgress});

    options.progress({bytesWritten: 40, contentLength});

    expect(onProgress).toHaveBeenCalledWith(40, expectedTotal);
  },
);

test('excludes the target directory from backups', async () => {
  await downloadToFile(REQUEST);

  expect(mkdir).toHaveBeenCalledWith('/documents/lexicon', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('never excludes the document directory from backups', async () => {
  await downloadToFile({...REQUEST, path: 'core.db'});

  expect(mkdir).not.toHaveBeenCalled();
});
