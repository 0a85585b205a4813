import ReactNativeBlobUtil from 'react-native-blob-util';

import {uploadFromFile} from '../upload';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));
jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  wrap: path => `wrapped:${path}`,
}));

function startUpload(options = {}) {
  let resolveTask;
  let rejectTask;
  const task: any = new Promise((resolve, reject) => {
    resolveTask = resolve;
    rejectTask = reject;
  });
  task.uploadProgress = () => task;
  task.cancel = () => rejectTask(new Error('canceled'));
  ReactNativeBlobUtil.fetch.mockReturnValue(task);
  return {
    result: uploadFromFile({
      url: 'https://api.test/file',
      path: 'book.epub',
      ...options,
    }),
    sendResponse: status => resolveTask({info: () => ({status})}),
  };
}

test('sends the file in chunks, so that iOS streams it', () => {
  startUpload();
  expect(ReactNativeBlobUtil.fetch).toHaveBeenLastCalledWith(
    'PUT',
    'https://api.test/file',
    expect.objectContaining({'Transfer-Encoding': 'chunked'}),
    'wrapped:/documents/book.epub',
  );
});

test('resolves with an error status', async () => {
  const {result, sendResponse} = startUpload();
  sendResponse(401);
  expect(await result).toEqual({statusCode: 401});
});

test('an abort cancels the native task', async () => {
  const controller = new AbortController();
  const {result} = startUpload({signal: controller.signal});
  controller.abort();
  await expect(result).rejects.toThrow('canceled');
});
