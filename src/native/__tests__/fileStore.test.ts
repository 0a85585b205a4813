import {writeFileSync} from 'node:fs';

import {fileStore} from '../fileStore';
import {getAbsolutePath} from '../paths';

jest.mock('react-native-blob-util', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('@dev/testing/reactNativeFs').createFakeReactNativeFs(),
);

afterAll(() => fileStore.delete(''));

test.each(['', 'plain', '语迹 “café” 😀'])(
  'reads back the text %j',
  async text => {
    await fileStore.writeText('note.txt', text);

    expect(await fileStore.readText('note.txt')).toBe(text);
  },
);

test('reads every byte value unchanged', async () => {
  const bytes = Array.from({length: 256}, (_, index) => index);
  writeFileSync(getAbsolutePath('bytes.bin'), Uint8Array.from(bytes));

  expect([...(await fileStore.readBytes('bytes.bin'))]).toEqual(bytes);
});

test('creates parent directories on write', async () => {
  await fileStore.writeText('a/b/c.txt', '语');

  expect(await fileStore.getSize('a/b/c.txt')).toBe(3);
});

test('takes %, # and Chinese in a name literally', async () => {
  await fileStore.writeText('names/第1课 100%25 #2.txt', 'text');

  expect(await fileStore.listDirectory('names')).toEqual([
    '第1课 100%25 #2.txt',
  ]);
});

test('reports no size for a missing file', async () => {
  expect(await fileStore.getSize('missing')).toBeNull();
});

test('lists no entries for a missing directory', async () => {
  expect(await fileStore.listDirectory('missing')).toEqual([]);
});

test('ignores the deletion of a missing file', async () => {
  await expect(fileStore.delete('missing')).resolves.toBeUndefined();
});

test('replaces the target of a move', async () => {
  await fileStore.writeText('source.txt', 'new');
  await fileStore.writeText('target.txt', 'old');

  await fileStore.move('source.txt', 'target.txt');

  expect(await fileStore.readText('target.txt')).toBe('new');
});

test('keeps the target when the source of a move is missing', async () => {
  await fileStore.writeText('target.txt', 'old');

  await expect(fileStore.move('missing', 'target.txt')).rejects.toMatchObject({
    code: 'ENOENT',
  });

  expect(await fileStore.readText('target.txt')).toBe('old');
});

test('a directory has no size, so it does not pass for a file', async () => {
  await fileStore.writeText('book/chapter.xhtml', 'tide');
  expect(await fileStore.getSize('book')).toBeNull();
});
