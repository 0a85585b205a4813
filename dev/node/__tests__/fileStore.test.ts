import {once} from 'node:events';
import {createServer} from 'node:http';

import {createTestPlatform} from '@dev/testing/platform';

const server = createServer((request, response) => {
  response.statusCode = request.url === '/file' ? 200 : 404;
  response.end('content');
});
const getUrl = path => `http://127.0.0.1:${server.address().port}${path}`;

let files;

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));
beforeEach(() => {
  ({files} = createTestPlatform());
});

test('a write creates the parent directories', async () => {
  await files.writeText('a/b/note.txt', '语迹');
  expect(await files.readText('a/b/note.txt')).toBe('语迹');
});

test('a missing file has no size', async () => {
  expect(await files.getSize('missing/note.txt')).toBeNull();
});

test('a missing directory has no entries', async () => {
  expect(await files.listDirectory('missing')).toEqual([]);
});

test('a move replaces the target', async () => {
  await files.writeText('source', 'new');
  await files.writeText('target', 'old');
  await files.move('source', 'target');
  expect(await files.readText('target')).toBe('new');
});

test('a download writes the body and reports its progress', async () => {
  const onProgress = jest.fn();
  await files.download({url: getUrl('/file'), path: 'a/file', onProgress});
  expect(await files.readText('a/file')).toBe('content');
  expect(onProgress).toHaveBeenLastCalledWith(7, 7);
});

test('a download resolves with an error status and writes nothing', async () => {
  const result = await files.download({url: getUrl('/other'), path: 'file'});
  expect(result).toEqual({statusCode: 404});
  expect(await files.getSize('file')).toBeNull();
});
