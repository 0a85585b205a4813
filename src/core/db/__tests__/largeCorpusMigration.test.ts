import {listSeenOccurrences} from '@core/activity';
import {
  countPhrases,
  createFolder,
  getReviewSummary,
  listPhrases,
} from '@core/corpus';
import {getLocalTime} from '@core/scheduler';
import {seedSource} from '@dev/testing/corpus';
import {createTestPlatform} from '@dev/testing/platform';
import {buildActivity} from '@dev/testing/records';

import {insertRecords, openDatabase} from '..';
import {MIGRATIONS} from '../migrations';

const SEED = {
  sentences: ['The tide rose.', 'The tide fell.'],
  phrases: [{lemma: 'tide'}],
};

let databases;
let database;

async function openAtVersion(version = MIGRATIONS.length) {
  await database?.close();
  database = await openDatabase(
    databases,
    'account',
    MIGRATIONS.slice(0, version),
  );
}

beforeEach(() => {
  databases = createTestPlatform().databases;
});

afterEach(() => database.close());

test('a Folder of schema version 6 keeps its Phrases', async () => {
  await openAtVersion(6);
  const folderId = await createFolder(database, 'Sea', 0);
  await seedSource(database, {...SEED, folderId});

  await openAtVersion();

  expect(await countPhrases(database, {folderId})).toBe(1);
});

test('a Folder of schema version 6 keeps its Cards', async () => {
  await openAtVersion(6);
  const folderId = await createFolder(database, 'Sea', 0);
  await seedSource(database, {...SEED, folderId});
  await database.write(transaction =>
    transaction.modify(
      'cards',
      "INSERT INTO cards (id, phrase_id, mode, is_suspended, created_at) SELECT 'card', id, 'recall', 0, 0 FROM phrases",
    ),
  );

  await openAtVersion();

  expect(
    await getReviewSummary(database, getLocalTime(0), 20, {
      kind: 'folder',
      id: folderId,
    }),
  ).toMatchObject({newCount: 1});
});

test('a Phrase of schema version 6 is found by its first letters', async () => {
  await openAtVersion(6);
  await seedSource(database, SEED);

  await openAtVersion();

  const {items} = await listPhrases(database, {
    searchText: 'ti',
    sortMode: 'count',
  });
  expect(items).toMatchObject([{lemma: 'tide'}]);
});

test('an Activity of schema version 9 keeps its seen ranges', async () => {
  await openAtVersion(9);
  const {source, phrases} = await seedSource(database, SEED);
  await database.write(transaction =>
    insertRecords(transaction, 'activity', [
      buildActivity({sourceId: source.id, seenRanges: [[1, 2]]}),
    ]),
  );

  await openAtVersion();

  expect(await listSeenOccurrences(database, phrases[0].id)).toMatchObject([
    {text: 'The tide fell.'},
  ]);
});
