import {randomUUID} from 'node:crypto';

import {MAX_DICTIONARIES_PER_USER} from '@phrasetrail/corpus';

import {DAY_MS} from '../../time';
import {startDictionaryServer} from './dictionaryFixture';

const FILES = {'harbor.csv': 'tide,潮', 'harbor.css': 'b{top:0}'};
const ID = randomUUID();

const readBody = async request => (await request).json();

test('the conversion starts with the last file', async () => {
  const server = await startDictionaryServer();
  await server.declareFiles(FILES, ID);
  await server.uploadFile(ID, 1, FILES['harbor.css']);
  expect((await server.getDictionary(ID)).state).toBe('uploading');
  await server.uploadFile(ID, 0, FILES['harbor.csv']);
  expect((await server.getDictionary(ID)).state).toBe('converting');
});

test('an incomplete set of files fails before any upload', async () => {
  const server = await startDictionaryServer();
  expect(await readBody(server.declareFiles({'a.ifo': ''}))).toMatchObject({
    state: 'failed',
    errorCode: 'missingStarDictFile',
  });
});

test.each([
  [0, 'file_mismatch'],
  [2, 'file_not_declared'],
])('an undeclared body at index %i is refused with %s', async (index, code) => {
  const server = await startDictionaryServer();
  await server.declareFiles(FILES, ID);
  expect(await readBody(server.uploadFile(ID, index, 'tide,海'))).toMatchObject(
    {code},
  );
  expect(server.listFiles()).toEqual([]);
});

test('declared files count against the storage limit', async () => {
  const server = await startDictionaryServer({
    config: {maxStorageBytesPerUser: 20},
  });
  await server.declareFiles(FILES);
  expect(
    await readBody(server.declareFiles({'a.csv': 'sea,海'})),
  ).toMatchObject({code: 'storage_limit'});
});

test('the number of dictionaries is limited', async () => {
  const server = await startDictionaryServer();
  for (let index = 0; index < MAX_DICTIONARIES_PER_USER; index++) {
    await server.declareFiles({'a.csv': `w${index},海`});
  }
  expect(await readBody(server.declareFiles(FILES))).toMatchObject({
    code: 'dictionary_limit',
  });
});

test('a new import replaces an unfinished upload of the same files', async () => {
  const server = await startDictionaryServer();
  await server.declareFiles(FILES, ID);
  expect(await server.importFiles(FILES)).not.toBe(ID);
  expect((await server.sendRequest('GET', `/${ID}`)).status).toBe(404);
});

test('an upload that was abandoned for a day is deleted', async () => {
  let time = Date.now();
  const server = await startDictionaryServer({getTime: () => time});
  await server.declareFiles(FILES, ID);
  await server.uploadFile(ID, 0, FILES['harbor.csv']);
  time += DAY_MS + 1;
  await (await server.signIn('li@example.com')).declareFiles(FILES);
  expect(server.listFiles()).toEqual([]);
});

test('another user can neither read nor delete a Dictionary', async () => {
  const server = await startDictionaryServer();
  const id = await server.importFiles(FILES);
  const other = await server.signIn('li@example.com');
  await other.sendRequest('DELETE', `/${id}`);
  expect((await other.sendRequest('GET', `/${id}`)).status).toBe(404);
  expect(server.listFiles()).toHaveLength(2);
});
