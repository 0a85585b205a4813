import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {getPartialDirectory} from '../paths';
import {reconcileStorage} from '../storage';
import {CONTENT, startFileFixture} from './fileFixture';

async function startWithUpload() {
  const fixture = await startFileFixture();
  await fixture.uploadFile();
  return fixture;
}

test('a download has the uploaded bytes and their Content-Length', async () => {
  const {sendRequest, filePath} = await startWithUpload();
  const response = await sendRequest('GET', filePath);
  expect(response.headers.get('Content-Length')).toBe(String(CONTENT.length));
  expect(await response.text()).toBe(CONTENT.toString());
});

test('a Range request gets that part', async () => {
  const {sendRequest, filePath} = await startWithUpload();
  const response = await sendRequest('GET', filePath, {
    headers: {Range: 'bytes=12-15'},
  });
  expect(response.status).toBe(206);
  expect(await response.text()).toBe('2345');
});

test('a range outside the file is refused', async () => {
  const {sendRequest, filePath} = await startWithUpload();
  const response = await sendRequest('GET', filePath, {
    headers: {Range: 'bytes=9000-'},
  });
  expect(response.status).toBe(416);
});

test('a file cannot be downloaded during its upload', async () => {
  const {beginUpload, waitForPartialFile, sendRequest, filePath} =
    await startFileFixture();
  beginUpload();
  await waitForPartialFile();
  expect((await sendRequest('GET', filePath)).status).toBe(404);
});

test.each([
  ['GET', '/file'],
  ['PUT', '/file'],
  ['GET', '/file-status'],
  ['DELETE', ''],
])(
  "%s /sources/{id}%s does not find another user's Source",
  async (method, suffix) => {
    const {server, sendRequest, sourceId, listFiles} = await startWithUpload();
    const {accessToken} = await server.signIn('lin@example.com');
    const response = await sendRequest(
      method,
      `/sources/${sourceId}${suffix}`,
      {
        headers: {Authorization: `Bearer ${accessToken}`},
      },
    );
    expect(await response.json()).toMatchObject({code: 'source_not_found'});
    expect(listFiles()).toHaveLength(1);
  },
);

test('DELETE removes the Source and its file', async () => {
  const {sendRequest, sourceId, listFiles, readSource} =
    await startWithUpload();
  await sendRequest('DELETE', `/sources/${sourceId}`);
  expect(readSource()).toBeNull();
  expect(listFiles()).toEqual([]);
});

test('a repeated DELETE succeeds', async () => {
  const {sendRequest, sourceId} = await startWithUpload();
  await sendRequest('DELETE', `/sources/${sourceId}`);
  expect((await sendRequest('DELETE', `/sources/${sourceId}`)).status).toBe(
    200,
  );
});

test('a synced delete ends an upload and removes its partial file', async () => {
  const {beginUpload, waitForPartialFile, pushChange, sourceId, listFiles} =
    await startFileFixture();
  const {statusCode} = beginUpload();
  await waitForPartialFile();
  await pushChange({operation: 'delete', ids: [sourceId]});
  expect(await statusCode).toBe(404);
  expect(listFiles()).toEqual([]);
});

test('a start deletes the partial files of a crash', async () => {
  const {server, listFiles} = await startFileFixture();
  const directory = getPartialDirectory(
    server.dependencies.config.dataDirectory,
  );
  mkdirSync(directory);
  writeFileSync(join(directory, 'partial'), CONTENT);
  await reconcileStorage(server.dependencies);
  expect(listFiles()).toEqual([]);
});

test('a start clears the flag of a lost file', async () => {
  const {server, storedPath, readSource} = await startWithUpload();
  rmSync(storedPath);
  await reconcileStorage(server.dependencies);
  expect(readSource().isFileUploaded).toBe(false);
});
