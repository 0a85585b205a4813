import {cpSync, mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join, relative} from 'node:path';

import {startTestServer} from '../../server/dev/testing/startTestServer';
import {startFileFixture} from './support/fileFixture';
import {createMatroskaFile} from './support/mediaFixture';

const LESSON = createMatroskaFile('lesson.mkv', {});

/**
 * Starts a server on a copy of the data as a kill at `killPoint` leaves it.
 * Resolves with the path of the Source's file there.
 */
async function restartAfterKill(killPoint: 'beforeCommit' | 'afterCommit') {
  const {server, phone, getServerPath} = await startFileFixture();
  const {config, database, jobQueue} = server.dependencies;
  const id = await phone.account.importer.importSource({
    input: await phone.pickFile(LESSON),
    confirmConversion: async () => true,
  });
  await phone.syncFiles();

  const dataDirectory = mkdtempSync(join(tmpdir(), 'phrasetrail-restart-'));
  onTestFinished(() => rmSync(dataDirectory, {recursive: true}));
  function copyDataAt(point) {
    if (
      point === killPoint &&
      readdirSync(dataDirectory).length === 0 &&
      database.selectOne('SELECT 1 FROM sources WHERE conversion IS NULL')
    ) {
      cpSync(config.dataDirectory, dataDirectory, {recursive: true});
    }
  }
  const {write} = database;
  vi.spyOn(database, 'write').mockImplementation(operation => {
    const result = write(() => {
      const value = operation();
      copyDataAt('beforeCommit');
      return value;
    });
    copyDataAt('afterCommit');
    return result;
  });
  jobQueue.start();
  await jobQueue.waitUntilIdle();

  const {close} = await startTestServer({
    startJobs: false,
    config: {dataDirectory},
  });
  onTestFinished(close);
  return join(dataDirectory, relative(config.dataDirectory, getServerPath(id)));
}

test('a kill before the commit of a conversion keeps the Matroska file', async () => {
  const path = await restartAfterKill('beforeCommit');
  expect(readFileSync(path).equals(Buffer.from(LESSON.content))).toBe(true);
});

test('a kill after the commit of a conversion keeps only its output', async () => {
  const path = await restartAfterKill('afterCommit');
  expect(readFileSync(path).toString('ascii', 4, 8)).toBe('ftyp');
  expect(readdirSync(dirname(path))).toEqual(['file', 'subtitles.json']);
});
