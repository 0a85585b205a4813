import {changePhrases} from '@core/corpus';
import {
  deleteRecords,
  insertRecords,
  openDatabase,
  renameSyncedPhrase,
} from '@core/db';
import {MIGRATIONS} from '@core/db/migrations';
import {openTestDatabase} from '@dev/testing/database';
import {createTestPlatform} from '@dev/testing/platform';
import {buildPhrase, buildReviewLog} from '@dev/testing/records';

import {listRecordedDays} from '../dayTotals';

/** Pairs of a study day and a grade. */
const HISTORY = [
  [10, 1],
  [10, 3],
  [11, 3],
  [14, 1],
  [14, 3],
];
const EXPECTED_DAYS = [
  {studyDay: 10, reviewCount: 2, newCount: 1, recallCount: 0},
  {
    studyDay: 11,
    reviewCount: 1,
    newCount: 0,
    recallCount: 1,
    passedRecallCount: 1,
  },
  {
    studyDay: 14,
    reviewCount: 2,
    newCount: 0,
    recallCount: 1,
    passedRecallCount: 0,
  },
];

function buildLogs(cardId) {
  return HISTORY.map(([studyDay, grade], reviewedAt) =>
    buildReviewLog({cardId, studyDay, grade, reviewedAt}),
  );
}

/** `id` is also the id and the lemma of the Phrase. */
function insertCard(database, id, logs) {
  return database.write(async transaction => {
    await insertRecords(transaction, 'phrase', [
      buildPhrase({id, lemma: id, state: 'saved'}),
    ]);
    await transaction.modify(
      'cards',
      "INSERT INTO cards (id, phrase_id, mode, is_suspended, created_at) VALUES (?, ?, 'recall', 0, 0)",
      [id, id],
    );
    await insertRecords(transaction, 'reviewLog', logs);
  });
}

test('only the first grade of a later day counts as a recall', async () => {
  const database = await openTestDatabase();
  await insertCard(database, 'fog', buildLogs('fog'));
  expect(await listRecordedDays(database, 20)).toMatchObject(EXPECTED_DAYS);
});

test('the order of arrival does not matter', async () => {
  const database = await openTestDatabase();
  await insertCard(database, 'fog', buildLogs('fog').reverse());
  expect(await listRecordedDays(database, 20)).toMatchObject(EXPECTED_DAYS);
});

test('the next grade takes the role of a deleted one', async () => {
  const database = await openTestDatabase();
  const logs = buildLogs('fog');
  await insertCard(database, 'fog', logs);
  await database.write(transaction =>
    deleteRecords(transaction, 'reviewLog', [logs[3].id]),
  );
  expect(await listRecordedDays(database, 20, 14)).toMatchObject([
    {reviewCount: 1, recallCount: 1, passedRecallCount: 1},
  ]);
});

test('merged Cards count as one history', async () => {
  const database = await openTestDatabase();
  await insertCard(database, 'fog', buildLogs('fog').slice(0, 2));
  await insertCard(database, 'fogs', buildLogs('fogs').slice(2));
  await database.write(transaction =>
    renameSyncedPhrase(transaction, 'fogs', 'fog'),
  );
  expect(await listRecordedDays(database, 20)).toMatchObject(EXPECTED_DAYS);
});

test('a deleted Phrase keeps its grades and their kinds', async () => {
  const database = await openTestDatabase();
  await insertCard(database, 'fog', buildLogs('fog'));
  const change = {action: 'delete', phraseIds: ['fog']};
  await changePhrases(database, change, 1);
  expect(await database.selectAll('SELECT id FROM cards')).toEqual([]);
  expect(await listRecordedDays(database, 20)).toMatchObject(EXPECTED_DAYS);
});

test('the grades in a database of schema version 6 are counted', async () => {
  const {databases} = createTestPlatform();
  const oldDatabase = await openDatabase(
    databases,
    'old',
    MIGRATIONS.slice(0, 6),
  );
  await insertCard(oldDatabase, 'fog', buildLogs('fog'));
  await oldDatabase.close();
  const database = await openDatabase(databases, 'old');
  expect(await listRecordedDays(database, 20)).toMatchObject(EXPECTED_DAYS);
  await database.close();
});
