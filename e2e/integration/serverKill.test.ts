import {once} from 'node:events';
import {readdirSync, statSync} from 'node:fs';
import {request as createRequest} from 'node:http';
import {join} from 'node:path';

import {getPartialDirectory} from '../../server/src/files/paths';
import {
  expectLongTextExtracted,
  importLongText,
  startCrashFixture,
  waitForFirstRow,
} from './support/crashFixture';
import {createBookFile} from './support/fileFixture';

function listPartialFileSizes({dataDirectory}) {
  const directory = getPartialDirectory(dataDirectory);
  return readdirSync(directory).map(
    name => statSync(join(directory, name)).size,
  );
}

/** Sends the first bytes of an upload, and kills the server once they are on its disk. */
async function killDuringUpload(server, {url, headers}, firstBytes) {
  const request = createRequest(url, {method: 'PUT', headers});
  const disconnection = once(request, 'error');
  request.write(firstBytes);
  await expect
    .poll(() => listPartialFileSizes(server))
    .toEqual([firstBytes.length]);
  await server.stop('SIGKILL');
  await disconnection;
}

test('an upload that SIGKILL interrupts is sent again and leaves no partial file', async () => {
  const {server, phone, expectNothingLost} = await startCrashFixture();
  const file = createBookFile('Interrupted');
  const id = await phone.importFile(file);
  phone.interceptOnce('upload', async (request, upload) => {
    await killDuringUpload(server, request, file.content.subarray(0, 500));
    return upload(request);
  });
  await phone.syncFiles();
  expect(await phone.getFileStatus(id)).toBe('uploadWaiting');

  await server.start();
  await phone.syncFiles();

  const tablet = await expectNothingLost();
  await tablet.ensureFile(id);
  expect(await tablet.readFile(id)).toEqual(await phone.readFile(id));
  expect(listPartialFileSizes(server)).toEqual([]);
});

test('a job that SIGKILL interrupts stores each Occurrence once', async () => {
  const {server, phone, expectNothingLost} = await startCrashFixture();
  const id = await importLongText(phone);
  const sync = phone.sync();
  await waitForFirstRow(server, 'occurrences', id);
  await server.stop('SIGKILL');
  await sync;

  await server.start();

  await expectLongTextExtracted(await expectNothingLost(), id);
});

test('a sync that SIGKILL interrupts stores each Sentence once', async () => {
  const {server, phone, getSyncStatus, expectNothingLost} =
    await startCrashFixture();
  const id = await importLongText(phone);
  const sync = phone.sync();
  await waitForFirstRow(server, 'sentences', id);
  await server.stop('SIGKILL');
  await sync;
  expect(getSyncStatus().phase).toBe('offline');
  expect(getSyncStatus().pendingChangeCount).toBeGreaterThan(0);

  await server.start();
  await phone.sync();

  await expectLongTextExtracted(await expectNothingLost(), id);
});
