import {
  addToReviewNow,
  getNextCard,
  getReviewCard,
  getReviewSummary,
  gradeCard,
  savePhrase,
  undoGrade,
} from '@core/corpus';
import {computeSchedule, GRADES} from '@core/scheduler';
import {countRows, parseLocalTime, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

let database;
let time;
let dailyNewLimit;

function setTime(isoTime) {
  time = parseLocalTime(isoTime);
}

beforeEach(async () => {
  database = await openTestDatabase();
  dailyNewLimit = 20;
  setTime('2027-03-04T12:00+08:00');
});

const getCard = () => getNextCard(database, time, dailyNewLimit);
const getSummary = () => getReviewSummary(database, time, dailyNewLimit);
const submitGrade = (card, grade) =>
  gradeCard(database, {card, grade, durationMs: 900}, time);
const gradeNextCard = async grade => submitGrade(await getCard(), grade);

async function saveLemmas(...lemmas) {
  for (const lemma of lemmas) {
    await savePhrase(database, {lemma}, time.now);
  }
}

/** Grades every Card Good and returns the lemmas in queue order. */
async function drainQueue() {
  const lemmas = [];
  for (let card = await getCard(); card; card = await getCard()) {
    lemmas.push(card.phrase.lemma);
    await submitGrade(card, GRADES.good);
  }
  return lemmas;
}

test('a new account has an empty queue', async () => {
  expect(await getCard()).toBeNull();
  expect(await getSummary()).toMatchObject({
    remainingCount: 0,
    daysUntilNextCard: null,
  });
});

test('the stored schedule of a new Card equals the fold of no logs', async () => {
  await saveLemmas('tide');
  expect((await getCard()).schedule).toEqual(computeSchedule([]));
});

test('a Card links to its stored Sentence', async () => {
  const {sentences} = await seedSource(database, {
    phrases: [{lemma: 'harbor'}],
  });
  await saveLemmas('harbor');
  expect((await getCard()).context.sentenceId).toBe(sentences[0].id);
});

test('the summary counts the new Cards beyond the daily limit', async () => {
  dailyNewLimit = 1;
  await saveLemmas('tide', 'reef', 'dune');
  expect(await getSummary()).toMatchObject({newCount: 1, waitingNewCount: 2});
});

test('a finished queue reports when the next Card is due', async () => {
  await saveLemmas('tide');
  await gradeNextCard(GRADES.easy);
  expect((await getSummary()).daysUntilNextCard).toBe(4);
});

test('an interval across a daylight saving change ends on its calendar day', async () => {
  await saveLemmas('tide');
  await gradeNextCard(GRADES.easy);
  setTime('2027-03-08T22:30-05:00');
  await gradeNextCard(GRADES.good);
  setTime('2027-03-17T22:45-04:00');
  expect(await drainQueue()).toEqual([]);
  setTime('2027-03-18T07:00-04:00');
  expect(await drainQueue()).toEqual(['tide']);
});

describe('with a relearning, a due and a new Card', () => {
  beforeEach(async () => {
    await saveLemmas('relearning', 'due', 'new');
    await gradeNextCard(GRADES.good);
    await gradeNextCard(GRADES.good);
    setTime('2027-03-05T12:00+08:00');
    await gradeNextCard(GRADES.again);
  });

  test('the summary counts each kind', async () => {
    expect(await getSummary()).toEqual({
      newCount: 1,
      relearningCount: 1,
      dueCount: 1,
      remainingCount: 3,
      waitingNewCount: 0,
      reviewedCount: 1,
      daysUntilNextCard: 0,
    });
  });

  test('the relearning Card comes last before its 10 minutes have passed', async () => {
    setTime('2027-03-05T12:09+08:00');
    expect(await drainQueue()).toEqual(['due', 'new', 'relearning']);
  });

  test('the relearning Card comes first after its 10 minutes', async () => {
    setTime('2027-03-05T12:10+08:00');
    expect(await drainQueue()).toEqual(['relearning', 'due', 'new']);
  });

  test('Phrases added to review come first, the latest request ahead', async () => {
    setTime('2027-03-05T12:10+08:00');
    await addToReviewNow(database, {lemma: 'earlier'}, time.now - 1);
    await addToReviewNow(database, {lemma: 'later'}, time.now);
    expect((await drainQueue()).slice(0, 3)).toEqual([
      'later',
      'earlier',
      'relearning',
    ]);
  });
});

describe('the daily new-card limit', () => {
  test('is not granted again by midnight UTC or a move west', async () => {
    await saveLemmas(
      ...Array.from({length: 100}, (_, index) => `word${index}`),
    );
    setTime('2027-03-10T07:30+08:00');
    expect(await drainQueue()).toHaveLength(20);
    setTime('2027-03-10T08:30+08:00');
    expect(await getSummary()).toMatchObject({newCount: 0, reviewedCount: 20});
    setTime('2027-03-09T16:30-08:00');
    expect(await getSummary()).toMatchObject({newCount: 0, reviewedCount: 0});
    setTime('2027-03-11T07:00+08:00');
    expect((await getSummary()).newCount).toBe(20);
  });

  test('neither blocks nor counts a Phrase added to review', async () => {
    dailyNewLimit = 1;
    await saveLemmas('tide', 'mast');
    await addToReviewNow(database, {lemma: 'keel'}, time.now);
    expect((await getSummary()).newCount).toBe(2);
    expect(await drainQueue()).toEqual(['keel', 'tide']);
  });

  test('is not refunded when a studied Card is added to review', async () => {
    dailyNewLimit = 1;
    await saveLemmas('tide', 'mast');
    await drainQueue();
    await addToReviewNow(database, {lemma: 'tide'}, time.now);
    expect(await drainQueue()).toEqual(['tide']);
  });
});

describe('grading a Card with interval 4 and ease 2.5', () => {
  let card;

  beforeEach(async () => {
    await saveLemmas('tide', 'mast');
    await gradeNextCard(GRADES.easy);
    await gradeNextCard(GRADES.easy);
    setTime('2027-03-08T12:00+08:00');
    card = await getCard();
  });

  test('a double tap on Good advances it once and leaves the next Card', async () => {
    const logIds = await Promise.all([
      submitGrade(card, GRADES.good),
      submitGrade(card, GRADES.good),
    ]);
    expect(logIds).toEqual([expect.any(String), null]);
    const {schedule} = await getReviewCard(database, card.phraseId);
    expect(schedule).toMatchObject({reps: 2, intervalDays: 10});
    expect(await drainQueue()).toEqual(['mast']);
  });

  test('undo deletes the log and restores the Card', async () => {
    await undoGrade(database, await submitGrade(card, GRADES.again));
    expect(await getCard()).toEqual(card);
    expect(await countRows(database, 'review_logs')).toBe(2);
  });

  test('Good ends relearning after the clock is set back', async () => {
    await submitGrade(card, GRADES.again);
    setTime('2027-03-08T09:00+08:00');
    await submitGrade(
      await getReviewCard(database, card.phraseId),
      GRADES.good,
    );
    expect((await getSummary()).relearningCount).toBe(0);
  });
});
