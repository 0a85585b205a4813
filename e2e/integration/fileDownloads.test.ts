import {rmSync} from 'node:fs';

import {getSourceCoverPath} from '@core/corpus';

import {
  COVER,
  createBookFile,
  startFileFixture,
  startWithUploadedBook,
} from './support/fileFixture';

async function startWithStalledDownload() {
  const {tablet, sourceId} = await startWithUploadedBook();
  const stalledRequest = tablet.stallOnce('download');
  void tablet.ensureFile(sourceId);
  await tablet.files.writeText((await stalledRequest).path, 'PK');
  return {tablet, sourceId};
}

test('a second device gets the cover and the author without the book', async () => {
  const {tablet, sourceId} = await startWithUploadedBook();
  const source = await tablet.getSource(sourceId);
  expect(source).toMatchObject({author: 'Ada Marsh', cacheState: 'none'});
  expect(await tablet.files.readBytes(getSourceCoverPath(source))).toEqual(
    COVER,
  );
});

test('a second device downloads and unpacks the book on demand', async () => {
  const {tablet, sourceId} = await startWithUploadedBook();
  await tablet.ensureFile(sourceId);
  expect(await tablet.getFileStatus(sourceId)).toBe('cached');
  expect(
    await tablet.files.readText(`sources/${sourceId}/book/OPS/chapter1.xhtml`),
  ).toContain('Nobody gave up.');
});

test('two requests share one download', async () => {
  const {tablet, sourceId} = await startWithUploadedBook();
  vi.spyOn(tablet.files, 'download');
  await Promise.all([tablet.ensureFile(sourceId), tablet.ensureFile(sourceId)]);
  expect(tablet.files.download).toHaveBeenCalledTimes(1);
});

test.each([
  ['a truncated download', 10],
  ['an error page of the same size', createBookFile().content.length],
])('%s fails and is deleted', async (_name, size) => {
  const {tablet, sourceId} = await startWithUploadedBook();
  tablet.interceptOnce('download', async ({path}) => {
    await tablet.files.writeText(path, 'x'.repeat(size));
    return {statusCode: 200};
  });
  await tablet.ensureFile(sourceId);
  expect((await tablet.getSource(sourceId)).cacheState).toBe('failed');
  expect(await tablet.files.listDirectory(`sources/${sourceId}`)).toEqual([
    'cover.png',
  ]);
});

test('Retry completes a download that lost its connection', async () => {
  const {tablet, sourceId} = await startWithUploadedBook();
  tablet.interceptOnce('download', () =>
    Promise.reject(new Error('Connection reset')),
  );
  await tablet.ensureFile(sourceId);
  expect((await tablet.getSource(sourceId)).transferError).toBe('network');
  await tablet.ensureFile(sourceId);
  expect(await tablet.getFileStatus(sourceId)).toBe('cached');
});

test('a disk that fills during a download is reported as full', async () => {
  const {tablet, sourceId} = await startWithUploadedBook();
  tablet.interceptOnce('download', async () => {
    tablet.files.getFreeBytes = async () => 0;
    throw new Error('Write failed');
  });
  await tablet.ensureFile(sourceId);
  expect((await tablet.getSource(sourceId)).transferError).toBe('diskFull');
});

test('a cancelled download leaves no partial file', async () => {
  const {tablet, sourceId} = await startWithStalledDownload();
  await tablet.account.sourceFiles.cancelTransfer(sourceId);
  expect(await tablet.getFileStatus(sourceId)).toBe('remote');
  expect(await tablet.files.listDirectory(`sources/${sourceId}`)).toEqual([
    'cover.png',
  ]);
});

test('a download that the app exit interrupts completes after the next start', async () => {
  const {tablet, sourceId} = await startWithStalledDownload();
  await tablet.restart();
  await expect.poll(() => tablet.getFileStatus(sourceId)).toBe('cached');
});

test('a start detects a file that the phone lost', async () => {
  const {phone, sourceId} = await startWithUploadedBook();
  await phone.restart(() => phone.files.delete('sources'));
  await phone.syncFiles();
  expect(await phone.getFileStatus(sourceId)).toBe('remote');
});

test('a file that both sides lost is missing', async () => {
  const {phone, sourceId, getServerPath} = await startWithUploadedBook();
  rmSync(getServerPath(sourceId));
  await phone.files.delete('sources');
  await phone.ensureFile(sourceId);
  await phone.sync();
  expect(await phone.getFileStatus(sourceId)).toBe('missing');
});

test('a file that another device has yet to upload is not missing', async () => {
  const {phone, tablet} = await startFileFixture();
  void phone.stallOnce('upload');
  const sourceId = await phone.importFile();
  await phone.sync();
  await tablet.sync();
  await tablet.ensureFile(sourceId);
  expect(await tablet.getFileStatus(sourceId)).toBe('onOtherDevice');
});
