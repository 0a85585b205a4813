import {mkdir} from '@dr.pogodin/react-native-fs';

import {downloadPublicUrl} from '../publicDownload';

let mockTask;
jest.mock('react-native-blob-util', () => ({
  config: () => ({fetch: () => mockTask}),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
}));
jest.mock('../fileStore', () => ({fileStore: {getSize: async () => 300}}));
jest.useFakeTimers();

const INFO = {
  taskId: 'own',
  status: 200,
  headers: {'Content-Type': 'text/html'},
};
const RESPONSE = {statusCode: 200, headers: {'content-type': 'text/html'}};

async function startDownload() {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const stateChange = jest.fn();
  let finishTask;
  let cancel;
  mockTask = new Promise((resolve, reject) => {
    finishTask = () => resolve({info: () => INFO});
    cancel = () => reject(new Error('canceled'));
  });
  Object.assign(mockTask, {taskId: 'own', stateChange, cancel});
  const result = downloadPublicUrl({
    url: 'https://news.example/',
    path: 'links/page',
    headers: {},
    signal: controller.signal,
    onProgress,
  });
  await jest.advanceTimersByTimeAsync(0);
  return {
    result,
    controller,
    onProgress,
    finishTask,
    emitState: stateChange.mock.calls[0][0],
  };
}

test('resolves with lowercase header names', async () => {
  const {result, finishTask} = await startDownload();
  finishTask();
  expect(await result).toEqual(RESPONSE);
});

test("reports the file's size with the response of its own task", async () => {
  const {emitState, onProgress} = await startDownload();
  emitState(INFO);
  emitState({...INFO, taskId: 'other', status: 404});
  await jest.advanceTimersByTimeAsync(200);
  expect(onProgress.mock.calls).toEqual([[300, RESPONSE]]);
});

test('cancels the task when the signal aborts', async () => {
  const {result, controller} = await startDownload();
  controller.abort();
  await expect(result).rejects.toThrow('canceled');
});

test('excludes the target directory from backups', async () => {
  await startDownload();
  expect(mkdir).toHaveBeenCalledWith('/documents/links', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
