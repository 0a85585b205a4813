import {createHash} from 'node:crypto';

import {buildMdx} from '../../../dev/testing/buildMdict';
import {startDictionaryServer} from './dictionaryFixture';

const FILES = {'harbor.mdx': buildMdx([['tide', '潮']])};

test('a converted Dictionary is listed and can be downloaded', async () => {
  const server = await startDictionaryServer();
  const id = await server.importFiles(FILES);
  await server.runJobs();
  const response = await server.sendRequest('GET', `/${id}/file`);
  const bytes = Buffer.from(await response.arrayBuffer());
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  expect(await server.listDictionaries()).toMatchObject([
    {
      id,
      name: 'Harbor Dictionary',
      entryCount: 1,
      file: {size: bytes.length, sha256},
    },
  ]);
});

test('a result beyond the storage limit fails and leaves no file', async () => {
  const server = await startDictionaryServer({
    config: {maxStorageBytesPerUser: 5000},
  });
  const id = await server.importFiles(FILES);
  await server.runJobs();
  expect(await server.getDictionary(id)).toMatchObject({
    state: 'failed',
    errorCode: 'storageLimit',
  });
  expect(server.listFiles()).toEqual([]);
});
