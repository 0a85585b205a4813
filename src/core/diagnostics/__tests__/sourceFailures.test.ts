import {createMemoryCrashReporter} from '@dev/shared/memoryCrashReporter';
import {seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

import {watchSourceFailures} from '..';

const FAIL_EXTRACTION = "UPDATE sources SET error_code = 'extractionFailed'";

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await seedSource(database);
});

afterEach(() => database.close());

function modifySources(sql) {
  return database.write(transaction => transaction.modify('sources', sql));
}

async function collectFailures(...statements) {
  const crashReporter = createMemoryCrashReporter();
  const watcher = await watchSourceFailures(database, crashReporter);
  for (const sql of statements) {
    await modifySources(sql);
  }
  await watcher.close();
  return crashReporter.jobFailures;
}

test.each([
  ['sourceProcessing', 'extractionFailed', FAIL_EXTRACTION],
  [
    'mediaConversion',
    'corrupt',
    `UPDATE sources SET conversion = '{"state":"failed","errorCode":"corrupt"}'`,
  ],
  [
    'upload',
    'storageLimit',
    "UPDATE sources SET cache_state = 'cached', transfer_error = 'storageLimit'",
  ],
  [
    'download',
    'diskFull',
    "UPDATE sources SET cache_state = 'failed', transfer_error = 'diskFull'",
  ],
  [
    'transcriptDownload',
    'failed',
    "INSERT INTO transcript_requests SELECT id, '[]', 1 FROM sources",
  ],
])('a failed %s is recorded', async (job, cause, sql) => {
  expect(await collectFailures(sql)).toEqual([{job, cause}]);
});

test('a failure is recorded once', async () => {
  expect(
    await collectFailures(
      FAIL_EXTRACTION,
      "UPDATE sources SET title = 'Notes'",
    ),
  ).toHaveLength(1);
});

test('a failure from an earlier launch is not recorded', async () => {
  await modifySources(FAIL_EXTRACTION);

  expect(await collectFailures()).toEqual([]);
});

test('a cancelled transfer is not recorded', async () => {
  expect(
    await collectFailures("UPDATE sources SET transfer_error = 'cancelled'"),
  ).toEqual([]);
});
