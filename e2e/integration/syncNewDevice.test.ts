import {ENTITY_NAMES, getRecordIds} from '@phrasetrail/corpus';

import {getNextCard, gradeCard, undoGrade} from '@core/corpus';
import {DAY_MS} from '@core/scheduler';
import {buildCard, buildPhrase} from '@dev/testing/records';

import {insertRecords} from '../../server/src/records/repository';
import {
  advanceCursor,
  decodeCursor,
  encodeCursor,
} from '../../server/src/sync/cursor';
import {pullPage} from '../../server/src/sync/pull';
import {deleteLemma, editLemma, GOOD} from './support/actions';
import {dropRequest, forwardRequest} from './support/device';
import {startSyncFixture} from './support/syncFixture';

const TIME = {now: 20_000 * DAY_MS, utcOffsetMinutes: 0};

/** Stores a new Card, and `cardCount` due ones that were graded in turn. The default fills two pages. */
async function startFixture({cardCount = 300, logsPerCard = 4} = {}) {
  const fixture = await startSyncFixture();
  const phrases = Array.from({length: cardCount + 1}, (_, index) =>
    buildPhrase({lemma: `word${index}`, state: 'saved', origin: 'manual'}),
  );
  const cards = phrases.map(({id}) => buildCard({phraseId: id}));
  const logs = Array.from({length: cardCount * logsPerCard}, (_, index) => ({
    id: crypto.randomUUID(),
    cardId: cards[index % cardCount].id,
    grade: GOOD,
    reviewedAt: index,
    studyDay: Math.floor(index / cardCount),
    durationMs: 3000,
  }));
  const {database} = fixture.server.dependencies;
  const userId = fixture.phone.session.store.getState().user.id;
  database.write(() => {
    insertRecords({database, userId}, 'phrase', phrases);
    insertRecords({database, userId}, 'card', cards);
    insertRecords({database, userId}, 'reviewLog', logs);
  });
  return {...fixture, logs, scope: {database, userId}};
}

async function pullFirstPage(device) {
  device.interceptOnce(forwardRequest);
  device.interceptOnce(dropRequest);
  await device.trySync();
  expect(device.getStatus().isFirstDownload).toBe(true);
}

test('a grade after the first page reaches the server', async () => {
  const {phone, logs, expectConvergence} = await startFixture();
  await pullFirstPage(phone);

  const card = await getNextCard(phone.database, TIME, 20);
  await gradeCard(phone.database, {card, grade: GOOD, durationMs: 1}, TIME);

  expect((await expectConvergence()).reviewLog).toHaveLength(logs.length + 1);
});

test('no commit leaves a Card with a part of its ReviewLogs', async () => {
  const {phone} = await startFixture();
  const reads = [];
  phone.database.subscribe(() =>
    reads.push(
      phone.database.selectAll(
        "SELECT DISTINCT reps FROM cards JOIN phrases ON phrases.id = phrase_id WHERE lemma <> 'word300'",
      ),
    ),
  );

  await phone.sync();

  const rows = (await Promise.all(reads)).flat();
  expect(new Set(rows.map(row => row.reps))).toEqual(new Set([4]));
});

describe('new Cards', () => {
  /** On this day, none of the fixture's Cards is due yet. */
  const FIRST_DAY = {now: 4 * DAY_MS, utcOffsetMinutes: 0};

  /** Stores Cards that precede the fixture's new one, the last of them first. */
  function storeCards(scope, count) {
    const phrases = Array.from({length: count}, () =>
      buildPhrase({
        lemma: crypto.randomUUID(),
        state: 'saved',
        origin: 'manual',
      }),
    );
    const cards = phrases.map(({id}, index) =>
      buildCard({phraseId: id, createdAt: -1 - index}),
    );
    scope.database.write(() => {
      insertRecords(scope, 'phrase', phrases);
      insertRecords(scope, 'card', cards);
    });
    return cards;
  }

  test('the first page has the next new Card', async () => {
    const {phone, scope} = await startFixture();
    const cards = storeCards(scope, 600);

    await pullFirstPage(phone);

    const card = await getNextCard(phone.database, FIRST_DAY, 20);
    expect(card.id).toBe(cards.at(-1).id);
  });

  test('none arrives before the Cards that were started today', async () => {
    const {phone, scope, server, logs} = await startFixture();
    const reviewedAt = server.dependencies.getTime();
    const todaysLogs = storeCards(scope, 250).map(card => ({
      ...logs[0],
      id: crypto.randomUUID(),
      cardId: card.id,
      reviewedAt,
    }));
    scope.database.write(() => insertRecords(scope, 'reviewLog', todaysLogs));
    const reads = [];
    phone.database.subscribe(() =>
      reads.push(
        phone.database.selectAll(
          "SELECT sum(last_reviewed_at = ?) AS count FROM cards HAVING sum(queue = 'new') > 0",
          [reviewedAt],
        ),
      ),
    );

    await pullFirstPage(phone);

    const rows = (await Promise.all(reads)).flat();
    expect(new Set(rows.map(row => row.count))).toEqual(new Set([250]));
  });
});

test('a parent that is written during a page precedes its child', async () => {
  const {phone, scope, server} = await startFixture();
  await phone.sync();
  const cursor = decodeCursor(phone.exchanges.at(-1).response.cursor);
  const phrase = buildPhrase({lemma: 'tide', state: 'saved', origin: 'manual'});
  const card = buildCard({phraseId: phrase.id});

  const page = pullPage(
    {...server.dependencies, ...scope},
    advanceCursor(cursor, 'card', 0),
    ENTITY_NAMES,
  );
  insertRecords(scope, 'phrase', [phrase]);
  insertRecords(scope, 'card', [card]);

  const ids = (await page).changes.flatMap(getRecordIds);
  expect(ids.filter(id => id === phrase.id || id === card.id)).toEqual([
    phrase.id,
    card.id,
  ]);
});

test('each ReviewLog is sent once', async () => {
  const {phone, logs} = await startFixture();

  await phone.sync();

  const pulledLogs = phone.exchanges
    .flatMap(({response}) => response.changes)
    .filter(change => change.entity === 'reviewLog')
    .flatMap(change => change.records);
  expect(pulledLogs).toHaveLength(logs.length);
});

test('ReviewLogs that exceed a page all arrive', async () => {
  const {phone} = await startFixture({cardCount: 30, logsPerCard: 201});

  await phone.sync();

  expect(
    await phone.database.selectOne('SELECT sum(reps) AS reps FROM cards'),
  ).toEqual({reps: 30 * 201});
});

test('a cursor from before the history completes its download', async () => {
  const {phone, expectConvergence} = await startFixture();
  await phone.sync();
  const {epoch, revisions} = decodeCursor(
    phone.exchanges.at(-1).response.cursor,
  );
  const {phrase, card} = revisions;
  await phone.database.write(async transaction => {
    await transaction.modify('review_logs', 'DELETE FROM review_logs');
    await transaction.modify('sync_state', 'UPDATE sync_state SET cursor = ?', [
      encodeCursor({epoch, revisions: {phrase, card}}),
    ]);
  });

  await expectConvergence();
});

// The first page has word299 and lacks word0.
test.each([
  ['deletes a pulled Phrase', tablet => deleteLemma(tablet, 'word299')],
  [
    'merges a pulled Phrase into a later one',
    tablet => editLemma(tablet, 'word0', {lemma: 'word299'}),
  ],
  [
    'merges a later Phrase into a pulled one',
    tablet => editLemma(tablet, 'word299', {lemma: 'word0'}),
  ],
  [
    'undoes the last grade of a later Card',
    (tablet, logs) => undoGrade(tablet.database, logs[900].id),
  ],
])('the download converges if another device %s', async (_, editRecords) => {
  const {phone, tablet, logs, expectConvergence} = await startFixture();
  await tablet.sync();
  await pullFirstPage(phone);

  await editRecords(tablet, logs);
  await tablet.sync();

  await expectConvergence();
});
