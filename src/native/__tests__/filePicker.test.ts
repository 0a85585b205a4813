import {pick} from '@react-native-documents/picker';

import {filePicker} from '../filePicker';
import {fileStore} from '../fileStore';
import {getAbsolutePath} from '../paths';
import IncomingShares from '../specs/NativeIncomingShares';

jest.mock('react-native', () => ({Platform: {OS: 'android'}}));
jest.mock('../specs/NativeIncomingShares', () => ({copyDocument: jest.fn()}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('@dev/testing/reactNativeFs').createFakeReactNativeFs(),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  types: {plainText: 'text/plain'},
}));

function pickDocument(overrides = {}) {
  pick.mockResolvedValue([
    {uri: 'content://documents/7', name: 'notes.txt', size: 4, ...overrides},
  ]);
  return filePicker.pickFile('text');
}

afterEach(() => fileStore.delete(''));

test('resolves with null when the learner cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await filePicker.pickFile('text')).toBeNull();
});

test('rejects with any other picker error', async () => {
  pick.mockRejectedValue({code: 'NULL_PRESENTER'});

  await expect(filePicker.pickFile('text')).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

test('keeps %, # and Chinese in the name', async () => {
  const file = await pickDocument({name: '第1课 100% #2.txt'});

  expect(file.name).toBe('第1课 100% #2.txt');
});

test('gives an unnamed file the extension of its kind', async () => {
  const file = await pickDocument({name: null});

  expect(file.name).toMatch(/\.txt$/);
});

test('copies the picked document into the FileStore', async () => {
  const file = await pickDocument();

  await file.copyTo('sources/1.txt');

  expect(IncomingShares.copyDocument).toHaveBeenLastCalledWith(
    'content://documents/7',
    getAbsolutePath('sources/1.txt'),
  );
});

test.each([
  [{name: 'java.lang.SecurityException'}, 1],
  [{message: 'open failed: EACCES (Permission denied)'}, 1],
  [{code: 'NSCocoaErrorDomain:257'}, 1],
  [
    {userInfo: {NSUnderlyingError: {domain: 'NSPOSIXErrorDomain', code: '13'}}},
    1,
  ],
  [
    {userInfo: {NSUnderlyingError: {domain: 'NSPOSIXErrorDomain', code: '28'}}},
    0,
  ],
  [{message: 'Permission to Feel.epub: open failed: ENOENT (No such file)'}, 0],
])('the copy error %j reports %i denials', async (properties, callCount) => {
  const copyError = Object.assign(new Error('Copy failed'), properties);
  IncomingShares.copyDocument.mockRejectedValueOnce(copyError);
  const listener = jest.fn();
  filePicker.subscribeToDenials(listener);
  // A denial of an earlier test is delivered on subscription.
  listener.mockClear();
  const file = await pickDocument();

  await expect(file.copyTo('sources/1.txt')).rejects.toThrow(copyError);
  expect(listener).toHaveBeenCalledTimes(callCount);
});
