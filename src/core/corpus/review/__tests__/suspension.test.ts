import {
  addToReviewNow,
  deletePhrase,
  getNextCard,
  getReviewCard,
  gradeCard,
  listSuspendedPhrases,
  markKnown,
  savePhrase,
  setCardSuspended,
} from '@core/corpus';
import {GRADES} from '@core/scheduler';
import {parseLocalTime} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

const TIME = parseLocalTime('2027-03-04T12:00+08:00');

let database;
let phraseId;

const getCard = () => getNextCard(database, TIME, 20);

beforeEach(async () => {
  database = await openTestDatabase();
  phraseId = await savePhrase(database, {lemma: 'tide'}, TIME.now);
});

test('a resumed Card keeps its schedule', async () => {
  await gradeCard(
    database,
    {card: await getCard(), grade: GRADES.easy, durationMs: 0},
    TIME,
  );
  await setCardSuspended(database, phraseId, true);
  await setCardSuspended(database, phraseId, false);
  expect((await getReviewCard(database, phraseId)).schedule.intervalDays).toBe(
    4,
  );
});

describe('a suspended Card', () => {
  beforeEach(() => setCardSuspended(database, phraseId, true));

  test('is not in the queue', async () => {
    expect(await getCard()).toBeNull();
  });

  test('is listed', async () => {
    expect(await listSuspendedPhrases(database)).toMatchObject([
      {lemma: 'tide'},
    ]);
  });

  test('is resumed by "Add to review now"', async () => {
    await addToReviewNow(database, {lemma: 'tide'}, TIME.now);
    expect(await getCard()).toMatchObject({phraseId});
  });

  test('is not listed once its Phrase is known', async () => {
    await markKnown(database, {lemma: 'tide'}, TIME.now);
    expect(await listSuspendedPhrases(database)).toEqual([]);
  });

  test('is not listed once its Phrase is deleted', async () => {
    await deletePhrase(database, phraseId);
    expect(await listSuspendedPhrases(database)).toEqual([]);
  });
});
