import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, statfsSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import Sqlite from 'better-sqlite3';

import {countRows} from '@dev/testing/corpus';

import {DATABASE_FILE_NAME} from '../../../server/src/dataDirectory';
import {findPhrase, gradeLemma, saveLemma} from './actions';
import {startBuiltServer} from './builtServer';
import {createBookFile, createDevice} from './fileFixture';

/** Enough for several sync requests and several transactions of a job. */
const SENTENCE_COUNT = 3000;

/** If set, the tests fill this file system instead of limiting the file size of the server's process. */
const {SMALL_FILE_SYSTEM} = process.env;
const MAX_FILE_SYSTEM_BYTES = 256 * 1024 ** 2;

function setFileSizeLimit(server, limit) {
  execFileSync('prlimit', [
    `--pid=${server.getProcessId()}`,
    `--fsize=${limit}:`,
  ]);
}

/** Makes the server's writes fail, until the returned function is called. */
export function fillDisk(server) {
  if (!SMALL_FILE_SYSTEM) {
    setFileSizeLimit(server, 0);
    return () => setFileSizeLimit(server, 'unlimited');
  }
  const {blocks, bsize} = statfsSync(server.dataDirectory);
  expect(blocks * bsize).toBeLessThan(MAX_FILE_SYSTEM_BYTES);
  const path = join(server.dataDirectory, 'filler');
  expect(() => writeFileSync(path, Buffer.alloc(blocks * bsize))).toThrow(
    'ENOSPC',
  );
  return () => rmSync(path);
}

function selectServerValue({dataDirectory}, sql, parameters = []) {
  const path = join(dataDirectory, DATABASE_FILE_NAME);
  const connection = new Sqlite(path, {readonly: true});
  try {
    return connection.prepare(sql).pluck().get(parameters);
  } finally {
    connection.close();
  }
}

export function countJobs(server) {
  return selectServerValue(server, 'SELECT count(*) FROM jobs');
}

export async function waitForFirstRow(server, tableName, sourceId) {
  await expect
    .poll(
      () =>
        selectServerValue(
          server,
          `SELECT 1 FROM ${tableName} WHERE source_id = ?`,
          [sourceId],
        ),
      {interval: 5},
    )
    .toBe(1);
}

export function importLongText(phone) {
  const sentences = Array.from(
    {length: SENTENCE_COUNT},
    (_, index) => `She was meticulous about lamp ${index}.`,
  );
  const content = Buffer.from(sentences.join('\n\n'));
  return phone.importFile({name: 'Lamps.txt', content});
}

export async function expectLongTextExtracted(device, sourceId) {
  expect(await device.getSource(sourceId)).toMatchObject({status: 'ready'});
  expect(await findPhrase(device.account, 'meticulous')).toMatchObject({
    occurrenceCount: SENTENCE_COUNT,
  });
}

function createServerSettings() {
  if (!SMALL_FILE_SYSTEM) {
    return {};
  }
  const directory = mkdtempSync(join(SMALL_FILE_SYSTEM, 'data-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  return {DATA_DIRECTORY: directory};
}

/** Starts a server process that has acknowledged a book with its file, a saved Phrase and a grade. */
export async function startCrashFixture() {
  const server = await startBuiltServer(createServerSettings());

  async function addDevice() {
    const device = await createDevice(server);
    onTestFinished(() => device.account.close());
    await device.signIn();
    return device;
  }

  async function waitForJobs() {
    await expect.poll(() => countJobs(server)).toBe(0);
  }

  const phone = await addDevice();
  const bookId = await phone.importFile(createBookFile('Acknowledged'));
  await saveLemma(phone.account, 'hold on');
  await gradeLemma(phone.account, 'hold on');
  await phone.syncFiles();
  await waitForJobs();

  return {
    server,
    phone,
    getSyncStatus: () => phone.account.syncEngine.store.getState(),
    /** Returns a new device, which has only what the server holds. */
    async expectNothingLost() {
      await waitForJobs();
      expect(selectServerValue(server, 'PRAGMA integrity_check')).toBe('ok');
      const tablet = await addDevice();
      await tablet.syncFiles();
      await tablet.ensureFile(bookId);
      expect(await tablet.readFile(bookId)).toEqual(
        await phone.readFile(bookId),
      );
      expect(await findPhrase(tablet.account, 'hold on')).toMatchObject({
        state: 'saved',
      });
      expect(await countRows(tablet.account.database, 'review_logs')).toBe(1);
      return tablet;
    },
  };
}
