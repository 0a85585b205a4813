import {
  getReviewCard,
  getReviewResults,
  gradeCard,
  savePhrase,
} from '@core/corpus';
import {getStudyDay, GRADES} from '@core/scheduler';
import {parseLocalTime, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

const YESTERDAY = parseLocalTime('2027-03-03T12:00+08:00');
const TODAY = parseLocalTime('2027-03-04T12:00+08:00');

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function gradeLemma(
  lemma,
  {grade = GRADES.good, time = TODAY, durationMs = 0} = {},
) {
  const phraseId = await savePhrase(database, {lemma}, time.now);
  const card = await getReviewCard(database, phraseId);
  await gradeCard(database, {card, grade, durationMs}, time);
}

const getResults = (scope?) =>
  getReviewResults(database, getStudyDay(TODAY), scope);

test('a Card that passes after Again counts once, as missed', async () => {
  await gradeLemma('tide', {grade: GRADES.again});
  await gradeLemma('tide');
  expect(await getResults()).toMatchObject({
    cardCount: 1,
    missedPhrases: [{lemma: 'tide'}],
  });
});

test('a miss of an earlier day does not count', async () => {
  await gradeLemma('tide', {grade: GRADES.again, time: YESTERDAY});
  await gradeLemma('tide');
  expect((await getResults()).missedPhrases).toEqual([]);
});

test('only a Card with its first grade today counts as started', async () => {
  await gradeLemma('tide', {time: YESTERDAY});
  await gradeLemma('tide');
  await gradeLemma('reef');
  expect(await getResults()).toMatchObject({cardCount: 2, startedCount: 1});
});

test('a Card that was left open counts for one minute', async () => {
  await gradeLemma('tide', {durationMs: 3_600_000});
  await gradeLemma('reef', {durationMs: 5000});
  expect((await getResults()).durationMs).toBe(65_000);
});

test('a grade outside the scope does not count', async () => {
  const {source} = await seedSource(database, {phrases: [{lemma: 'harbor'}]});
  await gradeLemma('harbor');
  await gradeLemma('tide');
  expect((await getResults({kind: 'source', id: source.id})).cardCount).toBe(1);
});
