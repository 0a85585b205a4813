import {MAX_FILE_BYTES} from '@phrasetrail/corpus';

import {CONTENT, startFileFixture} from './fileFixture';

test('a complete upload marks the Source as uploaded', async () => {
  const {uploadFile, readSource} = await startFileFixture();
  await uploadFile();
  expect(readSource().isFileUploaded).toBe(true);
});

test('an upload with another SHA-256 is refused and leaves no file', async () => {
  const {uploadFile, listFiles} = await startFileFixture();
  expect((await uploadFile(Buffer.alloc(CONTENT.length))).status).toBe(422);
  expect(listFiles()).toEqual([]);
});

test('a chunked upload that ends early is refused', async () => {
  const {request, statusCode} = (await startFileFixture()).beginUpload();
  request.end();
  expect(await statusCode).toBe(422);
});

test('a chunked upload is refused as soon as it exceeds its size', async () => {
  const {request, statusCode} = (await startFileFixture()).beginUpload();
  request.write(CONTENT);
  expect(await statusCode).toBe(422);
});

test('a Content-Length over 2 GB is refused before the body arrives', async () => {
  const {beginUpload} = await startFileFixture();
  const {statusCode} = beginUpload({'Content-Length': MAX_FILE_BYTES + 1});
  expect(await statusCode).toBe(413);
});

test('a Source that states a file over 2 GB is rejected', async () => {
  const {addSource, readSource} = await startFileFixture();
  const file = {...readSource().file, size: MAX_FILE_BYTES + 1};
  expect(readSource(await addSource({file}))).toBeNull();
});

test('an interrupted upload does not count and leaves no file', async () => {
  const {beginUpload, waitForPartialFile, listFiles, readSource} =
    await startFileFixture();
  const {request} = beginUpload();
  await waitForPartialFile();
  request.destroy();
  await expect.poll(listFiles).toEqual([]);
  expect(readSource().isFileUploaded).toBe(false);
});

test('a phone cannot insert a Source as uploaded', async () => {
  const {addSource, readSource} = await startFileFixture();
  const sourceId = await addSource({isFileUploaded: true});
  expect(readSource(sourceId).isFileUploaded).toBe(false);
});

test('an update changes neither the file nor its flag', async () => {
  const {uploadFile, pushChange, readSource, sourceId} =
    await startFileFixture();
  await uploadFile();
  const {file} = readSource();
  const fields = {title: 'Waves', file: null, isFileUploaded: false};
  await pushChange({operation: 'update', id: sourceId, fields});
  expect(readSource()).toMatchObject({
    title: 'Waves',
    file,
    isFileUploaded: true,
  });
});

describe('with storage for one file', () => {
  const config = {maxStorageBytesPerUser: CONTENT.length};

  test('a second file is refused', async () => {
    const {uploadFile, addSource} = await startFileFixture(config);
    await uploadFile();
    expect((await uploadFile(CONTENT, await addSource())).status).toBe(403);
  });

  test('an upload in progress reserves its size', async () => {
    const {beginUpload, waitForPartialFile, uploadFile, addSource} =
      await startFileFixture(config);
    beginUpload();
    await waitForPartialFile();
    expect((await uploadFile(CONTENT, await addSource())).status).toBe(403);
  });

  test('a repeated upload succeeds', async () => {
    const {uploadFile} = await startFileFixture(config);
    await uploadFile();
    expect((await uploadFile()).status).toBe(200);
  });

  test('a deletion makes room', async () => {
    const {uploadFile, addSource, sendRequest, sourceId} =
      await startFileFixture(config);
    await uploadFile();
    await sendRequest('DELETE', `/sources/${sourceId}`);
    expect((await uploadFile(CONTENT, await addSource())).status).toBe(200);
  });
});
