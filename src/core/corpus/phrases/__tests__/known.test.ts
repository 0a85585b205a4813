import {
  countPhrases,
  deletePhrase,
  findPhraseByLemma,
  getNextCard,
  getReviewSummary,
  gradeCard,
  listMarkedSentences,
  markKnown,
  savePhrase,
  unmarkKnown,
} from '@core/corpus';
import {insertRecords} from '@core/db';
import {GRADES} from '@core/scheduler';
import {parseLocalTime, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';
import {buildCard} from '@dev/testing/records';

const TIME = parseLocalTime('2027-03-04T12:00+08:00');
const TIDE = {lemma: 'tide'};

let database;
let source;

beforeEach(async () => {
  database = await openTestDatabase();
  ({source} = await seedSource(database, {
    sentences: ['The tide rose.'],
    phrases: [TIDE],
  }));
});

const getCard = () => getNextCard(database, TIME, 20);

test('a known Phrase has no marks', async () => {
  await markKnown(database, TIDE, 1);
  expect(await listMarkedSentences(database, source.id, [0, 1])).toMatchObject([
    {marks: []},
  ]);
});

test('undoing makes a Phrase without a Card a suggestion again', async () => {
  await markKnown(database, TIDE, 1);
  await unmarkKnown(database, 'tide', 2);
  expect(await findPhraseByLemma(database, 'tide')).toMatchObject({
    state: 'suggested',
    origin: 'auto',
  });
});

test('a word outside the corpus can be known', async () => {
  await markKnown(database, {lemma: 'rise'}, 1);
  expect(await countPhrases(database, {state: 'known'})).toBe(1);
});

test('undoing removes such a word from the list again', async () => {
  await markKnown(database, {lemma: 'rise'}, 1);
  await unmarkKnown(database, 'rise', 2);
  expect(await findPhraseByLemma(database, 'rise')).toBeNull();
});

test('a Phrase that was just deleted can be known', async () => {
  await deletePhrase(database, (await findPhraseByLemma(database, 'tide')).id);
  await markKnown(database, TIDE, 1);
  expect(await countPhrases(database, {state: 'known'})).toBe(1);
});

test('a Card that arrives for a known Phrase stays out of the queue', async () => {
  await markKnown(database, TIDE, 1);
  const {id: phraseId} = await findPhraseByLemma(database, 'tide');
  await database.write(transaction =>
    insertRecords(transaction, 'card', [buildCard({phraseId})]),
  );
  expect(await getCard()).toBeNull();
});

describe('a reviewed Phrase that becomes known', () => {
  let schedule;

  beforeEach(async () => {
    await savePhrase(database, TIDE, 1);
    await gradeCard(
      database,
      {card: await getCard(), grade: GRADES.again, durationMs: 900},
      TIME,
    );
    ({schedule} = await getCard());
    await markKnown(database, TIDE, 2);
  });

  test('leaves the queue', async () => {
    expect(await getReviewSummary(database, TIME, 20)).toMatchObject({
      remainingCount: 0,
      reviewedCount: 1,
    });
  });

  test('returns with its schedule after an undo', async () => {
    await unmarkKnown(database, 'tide', 3);
    expect(await getCard()).toMatchObject({schedule, phrase: {state: 'saved'}});
  });

  test('returns with its schedule when it is saved again', async () => {
    await savePhrase(database, TIDE, 3);
    expect(await getCard()).toMatchObject({schedule});
  });
});
