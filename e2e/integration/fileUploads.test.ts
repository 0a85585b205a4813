import {once} from 'node:events';
import {existsSync, readFileSync, rmSync} from 'node:fs';

import {deleteSource, getSourceFilePath} from '@core/corpus';

import {
  createBookFile,
  createPdfFile,
  startFileFixture,
  startWithUploadedBook,
} from './support/fileFixture';

async function startWithStalledUpload(serverOptions?) {
  const fixture = await startFileFixture(serverOptions);
  const stalledRequest = fixture.phone.stallOnce('upload');
  const sourceId = await fixture.phone.importFile();
  await fixture.phone.sync();
  return {...fixture, sourceId, request: await stalledRequest};
}

test('an imported book reaches the server unchanged', async () => {
  const {phone, sourceId, getServerPath} = await startWithUploadedBook();
  expect(readFileSync(getServerPath(sourceId))).toEqual(
    Buffer.from(createBookFile().content),
  );
  expect(await phone.getFileStatus(sourceId)).toBe('cached');
});

test('an upload reports its progress as a fraction', async () => {
  const {phone, sourceId, request} = await startWithStalledUpload();
  request.onProgress(createBookFile().content.length / 2);
  expect(phone.account.sourceFiles.progressStore.getState()[sourceId]).toBe(
    0.5,
  );
});

test('extraction does not wait for the upload', async () => {
  const {server, phone, sourceId} = await startWithStalledUpload({
    startJobs: true,
  });
  await server.dependencies.jobQueue.waitUntilIdle();
  await phone.sync();
  expect(await phone.getSource(sourceId)).toMatchObject({
    status: 'ready',
    isFileUploaded: false,
  });
});

test('a queued request does not wait for the upload', async () => {
  const {requestQueue} = (await startWithStalledUpload()).phone.account;
  await requestQueue.enqueue('updateUser', {dailyNewLimit: 7});
  await requestQueue.flush();
  expect(requestQueue.listPending('updateUser')).toEqual([]);
});

test("a PDF does not wait for a book's upload", async () => {
  const {phone} = await startWithStalledUpload();
  const pdfId = await phone.importFile(await createPdfFile('Harbor.pdf'));
  await phone.sync();
  await expect.poll(() => phone.getFileStatus(pdfId)).toBe('cached');
});

test('an upload that the app exit interrupts completes after the next start', async () => {
  const {phone, sourceId} = await startWithStalledUpload();
  await phone.restart();
  await phone.syncFiles();
  expect(await phone.getFileStatus(sourceId)).toBe('cached');
});

test('a cancelled upload stays cancelled after a restart', async () => {
  const {phone, sourceId, getServerPath} = await startWithStalledUpload();
  await phone.account.sourceFiles.cancelTransfer(sourceId);
  await phone.restart();
  await phone.syncFiles();
  expect(await phone.getFileStatus(sourceId)).toBe('uploadStopped');
  expect(existsSync(getServerPath(sourceId))).toBe(false);
});

test('Retry completes a cancelled upload', async () => {
  const {phone, sourceId} = await startWithStalledUpload();
  await phone.account.sourceFiles.cancelTransfer(sourceId);
  await phone.account.sourceFiles.retryUpload(sourceId);
  await phone.syncFiles();
  expect(await phone.getFileStatus(sourceId)).toBe('cached');
});

test('an upload stops after three lost connections', async () => {
  const {phone} = await startFileFixture();
  phone.files.upload = vi.fn().mockRejectedValue(new Error('Connection reset'));
  const sourceId = await phone.importFile(await createPdfFile('Harbor.pdf'));
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await phone.syncFiles();
  }
  expect(phone.files.upload).toHaveBeenCalledTimes(3);
  expect((await phone.getSource(sourceId)).transferError).toBe('network');
});

test('a file over the storage limit is not sent', async () => {
  const {phone} = await startFileFixture({
    config: {maxStorageBytesPerUser: 10},
  });
  vi.spyOn(phone.files, 'upload');
  const sourceId = await phone.importFile(await createPdfFile('Harbor.pdf'));
  await phone.syncFiles();
  expect(phone.files.upload).not.toHaveBeenCalled();
  expect((await phone.getSource(sourceId)).transferError).toBe('storageLimit');
});

test('a token that expires before the upload is refreshed', async () => {
  let now = Date.now();
  const {phone} = await startFileFixture({getTime: () => now});
  const {upload} = phone.files;
  phone.files.upload = vi.fn(upload).mockImplementationOnce(request => {
    now += 24 * 60 * 60 * 1000;
    return upload(request);
  });
  await phone.importFile(await createPdfFile('Harbor.pdf'));
  await phone.syncFiles();
  expect(
    phone.files.upload.mock.settledResults.map(({value}) => value.statusCode),
  ).toEqual([401, 200]);
});

test("a guest's book and cover are uploaded after sign-in", async () => {
  const guest = await (await startFileFixture()).addGuestDevice();
  const sourceId = await guest.importFile();
  await guest.signIn();
  await guest.syncFiles();
  expect(await guest.getSource(sourceId)).toMatchObject({
    cacheState: 'cached',
    isFileUploaded: true,
    isCoverUploaded: true,
  });
});

test('a file that the server lost is uploaded again', async () => {
  const {phone, tablet, sourceId, getServerPath} =
    await startWithUploadedBook();
  rmSync(getServerPath(sourceId));
  await tablet.ensureFile(sourceId);
  await phone.syncFiles();
  expect(existsSync(getServerPath(sourceId))).toBe(true);
});

test('a file that was damaged before its upload counts as missing', async () => {
  const {phone} = await startFileFixture();
  const source = await phone.getSource(await phone.importFile());
  await phone.files.writeText(
    getSourceFilePath(source),
    'x'.repeat(source.file.size),
  );
  await phone.syncFiles();
  expect(await phone.getFileStatus(source.id)).toBe('missing');
});

test('deleting a Source aborts its upload', async () => {
  const {phone, sourceId, request} = await startWithStalledUpload();
  await Promise.all([
    once(request.signal, 'abort'),
    deleteSource(phone.account.database, phone.files, sourceId),
  ]);
  expect(request.signal.aborted).toBe(true);
});

test('deleting a Source frees its file on the server and on both devices', async () => {
  const {phone, tablet, sourceId, getServerPath} =
    await startWithUploadedBook();
  await tablet.ensureFile(sourceId);
  await deleteSource(phone.account.database, phone.files, sourceId);
  await phone.sync();
  await tablet.sync();
  expect(existsSync(getServerPath(sourceId))).toBe(false);
  expect(await phone.files.listDirectory('sources')).toEqual([]);
  expect(await tablet.files.listDirectory('sources')).toEqual([]);
});
