import {
  deleteSource,
  getNextCard,
  gradeCard,
  savePhrase,
  undoGrade,
} from '@core/corpus';
import {insertRecords} from '@core/db';
import {getStudyDay, GRADES, MINUTE_MS} from '@core/scheduler';
import {buildContext, parseLocalTime, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';
import {createTestPlatform} from '@dev/testing/platform';
import {buildActivity, buildCard, buildPhrase} from '@dev/testing/records';

import {
  getDailyTasks,
  getDate,
  getRetentionPercent,
  getStats,
  getStreak,
  summarizeRange,
} from '..';

const TIME = parseLocalTime('2027-03-10T07:30+08:00');
const TODAY = getStudyDay(TIME);
const DAILY_NEW_LIMIT = 20;

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function addCards(count, fields = {}) {
  const phrases = Array.from({length: count}, (_, index) =>
    buildPhrase({lemma: `word${index}`, state: 'saved'}),
  );
  const cards = phrases.map(({id}) => buildCard({phraseId: id, ...fields}));
  return database.write(async transaction => {
    await insertRecords(transaction, 'phrase', phrases);
    await insertRecords(transaction, 'card', cards);
  });
}

async function gradeCards(count, grade = GRADES.good, time = TIME) {
  let logId;
  for (let index = 0; index < count; index++) {
    const card = await getNextCard(database, time, DAILY_NEW_LIMIT);
    logId = await gradeCard(database, {card, grade, durationMs: 1000}, time);
  }
  return logId;
}

function addActivities(dayOffsets, fields = {readingMs: MINUTE_MS}) {
  const activities = dayOffsets.map(offset =>
    buildActivity({studyDay: TODAY + offset, ...fields}),
  );
  return database.write(transaction =>
    insertRecords(transaction, 'activity', activities),
  );
}

async function loadSummary(range, time = TIME) {
  return summarizeRange(await getStats(database, time, DAILY_NEW_LIMIT), range);
}

async function getTask(name) {
  const tasks = await getDailyTasks(database, TIME, DAILY_NEW_LIMIT);
  return tasks.find(task => task.name === name);
}

const formatDay = studyDay => getDate(studyDay).toISOString().slice(0, 10);

describe('totals', () => {
  test.each([
    ['Shanghai after midnight UTC', '2027-03-10T08:30+08:00'],
    ['Los Angeles on 9 March', '2027-03-09T16:30-08:00'],
    ['Shanghai on 11 March', '2027-03-11T07:00+08:00'],
  ])('reviews stay on 10 March in %s', async (_, isoTime) => {
    await addCards(100);
    await gradeCards(20);
    const {periods} = await loadSummary('week', parseLocalTime(isoTime));
    expect(
      periods
        .filter(period => period.reviewCount > 0)
        .map(period => [formatDay(period.firstDay), period.reviewCount]),
    ).toEqual([['2027-03-10', 20]]);
  });

  test.each([
    ['week', 2],
    ['month', 4],
    ['year', 6],
  ])('a %s holds only its own days', async (range, expectedDayCount) => {
    await addActivities([0, -6, -7, -29, -30, -343, -344, 400]);
    expect(await loadSummary(range)).toMatchObject({
      activeDayCount: expectedDayCount,
      totals: {readingMs: expectedDayCount * MINUTE_MS},
    });
  });

  test('a year consists of 12 calendar months', async () => {
    const {periods} = await loadSummary('year');
    expect([0, 9, 11].map(index => formatDay(periods[index].firstDay))).toEqual(
      ['2026-04-01', '2027-01-01', '2027-03-01'],
    );
  });

  test('retention is unknown while all cards are new', async () => {
    await addCards(4);
    await gradeCards(4);
    expect(getRetentionPercent((await loadSummary('week')).totals)).toBeNull();
  });

  test('retention ignores the repeat after Again', async () => {
    await addCards(4);
    await gradeCards(4, GRADES.good, parseLocalTime('2027-03-09T07:30+08:00'));
    await gradeCards(1, GRADES.again);
    await gradeCards(4, GRADES.hard);
    expect(getRetentionPercent((await loadSummary('week')).totals)).toBe(75);
  });

  test('time and reviews outlive their Source', async () => {
    const {source, sentences, phrases} = await seedSource(database, {
      phrases: [{lemma: 'harbor'}],
    });
    await savePhrase(
      database,
      {...phrases[0], context: buildContext(sentences[0], 'harbor')},
      TIME.now,
    );
    await gradeCards(1);
    await addActivities([0], {sourceId: source.id, readingMs: 5000});
    await deleteSource(database, createTestPlatform().files, source.id);
    expect((await loadSummary('week')).totals).toMatchObject({
      reviewCount: 1,
      readingMs: 5000,
      savedCount: 1,
    });
  });
});

describe('streak', () => {
  test.each([
    ['counts the days up to today', [0, -1, -2, -4], 3],
    ['lasts while today is open', [-1, -2], 2],
    ['ends after a missed day', [-2, -3], 0],
    ['survives a move to the west', [1, 0, -1], 3],
  ])('%s', async (_, dayOffsets, expectedDayCount) => {
    await addActivities(dayOffsets);
    expect((await getStreak(database, TODAY)).dayCount).toBe(expectedDayCount);
  });

  test('keeps its longest run', async () => {
    await addActivities([0, -500, -501, -502]);
    expect((await getStreak(database, TODAY)).longestDayCount).toBe(3);
  });

  test('ignores less than a minute of reading', async () => {
    await addActivities([0], {readingMs: 59_000});
    expect((await getStreak(database, TODAY)).dayCount).toBe(0);
  });

  test("adds up a day's reading and listening", async () => {
    await addActivities([0], {readingMs: 30_000, listeningMs: 0});
    await addActivities([0], {readingMs: 0, listeningMs: 30_000});
    expect((await getStreak(database, TODAY)).dayCount).toBe(1);
  });

  test('starts with one grade', async () => {
    await addCards(1);
    await gradeCards(1);
    expect((await getStreak(database, TODAY)).dayCount).toBe(1);
  });

  test('ignores an undone grade', async () => {
    await addCards(1);
    await undoGrade(database, await gradeCards(1));
    expect((await getStreak(database, TODAY)).dayCount).toBe(0);
  });
});

test('a day older than the calendar counts as data', async () => {
  await addActivities([-500], {readingMs: 1000});
  expect((await getStats(database, TIME, DAILY_NEW_LIMIT)).hasData).toBe(true);
});

describe('forecast', () => {
  const listCounts = async field =>
    (await getStats(database, TIME, DAILY_NEW_LIMIT)).forecast.map(
      day => day[field],
    );

  test('puts each card on its due day, and an overdue one on today', async () => {
    await addCards(3);
    await gradeCards(2, GRADES.easy);
    await gradeCards(1, GRADES.good, parseLocalTime('2027-03-01T09:00+08:00'));
    expect(await listCounts('dueCount')).toEqual([1, 0, 0, 0, 2, 0, 0]);
  });

  test('spreads new cards by the daily limit', async () => {
    await addCards(50);
    await gradeCards(5);
    expect(await listCounts('newCount')).toEqual([15, 20, 10, 0, 0, 0, 0]);
  });
});

describe('daily tasks', () => {
  test('count grades against the queue', async () => {
    await addCards(8);
    await gradeCards(3);
    expect(await getTask('review')).toMatchObject({
      doneCount: 3,
      targetCount: 8,
    });
  });

  test('add up the reading and listening of today', async () => {
    await addActivities([0, 0, -1, 1], {
      readingMs: 100_000,
      listeningMs: 50_000,
    });
    expect((await getTask('study')).doneCount).toBe(5);
  });

  test('count the expressions saved since 04:00', async () => {
    await addCards(2, {createdAt: Date.parse('2027-03-10T04:00+08:00')});
    await addCards(1, {createdAt: Date.parse('2027-03-10T03:59+08:00')});
    expect((await getTask('save')).doneCount).toBe(2);
  });

  test('do not count a word list as saved expressions', async () => {
    await addCards(9, {createdAt: TIME.now, isImported: true});
    expect((await getTask('save')).doneCount).toBe(0);
  });
});
