import {
  buildCardRecord,
  buildPhraseRecord,
} from '../../../dev/testing/studyRecords';
import {openDatabase} from '../../database/openDatabase';
import {insertRecords} from '../../records/repository';
import {DAY_MS} from '../../time';
import {findOrCreateUser} from '../../users/repository';
import {listFirstCardIds} from '../firstCards';

const NOW = 100 * DAY_MS;

let scope;
beforeEach(() => {
  const database = openDatabase(':memory:');
  scope = {
    database,
    userId: findOrCreateUser(database, 'mei@example.com', 0).id,
  };
  return database.close;
});

function storeCard({state = 'saved', reviewTimes = [], ...fields} = {}) {
  const phrase = buildPhraseRecord(crypto.randomUUID(), {state});
  const card = {...buildCardRecord(phrase.id), ...fields};
  const logs = reviewTimes.map(reviewedAt => ({
    id: crypto.randomUUID(),
    cardId: card.id,
    grade: 3,
    reviewedAt,
    studyDay: reviewedAt / DAY_MS,
    durationMs: 3000,
  }));
  insertRecords(scope, 'phrase', [phrase]);
  insertRecords(scope, 'card', [card]);
  insertRecords(scope, 'reviewLog', logs);
  return card.id;
}

test('new Cards are listed as prioritized, saved by age, and imported', async () => {
  const importedId = storeCard({createdAt: 1, isImported: true});
  const newerId = storeCard({createdAt: 3});
  const olderId = storeCard({createdAt: 2});
  const prioritizedId = storeCard({createdAt: 4, prioritizedAt: 4});

  expect(await listFirstCardIds(scope, NOW)).toEqual([
    prioritizedId,
    olderId,
    newerId,
    importedId,
  ]);
});

test('a recently started Card precedes the new ones, even if it is suspended', async () => {
  const newId = storeCard();
  const startedId = storeCard({isSuspended: true, reviewTimes: [NOW - DAY_MS]});

  expect(await listFirstCardIds(scope, NOW)).toEqual([startedId, newId]);
});

test.each([
  ['is suspended', {isSuspended: true}],
  ['has a known Phrase', {state: 'known'}],
  ['was started three days ago', {reviewTimes: [NOW - 3 * DAY_MS, NOW]}],
])('a Card that %s is left out', async (_, fields) => {
  const newId = storeCard();
  storeCard(fields);

  expect(await listFirstCardIds(scope, NOW)).toEqual([newId]);
});
