import fc from 'fast-check';

import {buildReviewLog} from '@dev/testing/records';

import {computeSchedule, GRADES, previewInterval} from '..';

const {again, good, easy} = GRADES;
const getNoon = studyDay => (studyDay + 0.5) * 86_400_000;

/** Each review is [studyDay, grade]. */
function buildLogs(reviews) {
  return reviews.map(([studyDay, grade]) =>
    buildReviewLog({
      cardId: 'card',
      grade,
      studyDay,
      reviewedAt: getNoon(studyDay),
    }),
  );
}

const foldReviews = (...reviews) => computeSchedule(buildLogs(reviews));

function previewGrades(schedule, studyDay) {
  const time = {now: getNoon(studyDay), utcOffsetMinutes: 0};
  return Object.values(GRADES)
    .map(grade => previewInterval(schedule, grade, time))
    .map(({count, unit}) => `${count} ${unit}`);
}

test('a Card without logs is new, with ease 2.5', () => {
  expect(foldReviews()).toMatchObject({state: 'new', ease: 2.5, reps: 0});
});

test.each([
  ['hard', 1],
  ['good', 1],
  ['easy', 4],
])('a first %s gives an interval of %d', (name, intervalDays) => {
  expect(foldReviews([10, GRADES[name]])).toMatchObject({
    state: 'review',
    intervalDays,
    dueDay: 10 + intervalDays,
  });
});

test.each([
  ['hard', 4.8, 9],
  ['good', 10, 14],
  ['easy', 13, 17],
])(
  '%s on interval 4 and ease 2.5 gives %d days',
  (name, intervalDays, dueDay) => {
    expect(foldReviews([0, easy], [4, GRADES[name]])).toMatchObject({
      intervalDays,
      dueDay,
      ease: 2.5,
    });
  },
);

test('Again resets the interval, lowers the ease and is due in 10 minutes', () => {
  expect(foldReviews([0, easy], [4, again])).toMatchObject({
    state: 'learning',
    intervalDays: 1,
    ease: 2.3,
    relearnAt: getNoon(4) + 600_000,
  });
});

test('repeated Again grades are one lapse', () => {
  expect(foldReviews([0, easy], [4, again], [4, again]).lapses).toBe(1);
});

test('the ease never drops below 1.3', () => {
  expect(foldReviews(...Array(9).fill([0, again])).ease).toBe(1.3);
});

test('the first Good gives 1 day also after an Again', () => {
  expect(foldReviews([0, again], [0, good])).toMatchObject({
    intervalDays: 1,
    lapses: 0,
  });
});

test('Good after a lapse multiplies the reset interval', () => {
  expect(foldReviews([0, easy], [4, again], [4, good])).toMatchObject({
    intervalDays: 2.3,
    ease: 2.3,
    lapses: 1,
    dueDay: 6,
  });
});

test('consecutive passing grades on one study day advance the Card once', () => {
  expect(foldReviews([0, easy], [4, good], [4, good]).intervalDays).toBe(10);
});

test('moving west and back does not advance the Card again', () => {
  const logs = buildLogs([
    [0, easy],
    [4, good],
    [4, good],
    [4, good],
  ]);
  logs[2].studyDay = 3;
  expect(computeSchedule(logs).intervalDays).toBe(10);
});

test('the interval is at most 100 years', () => {
  const reviews = Array.from({length: 40}, (_, day) => [day, easy]);
  expect(foldReviews(...reviews).intervalDays).toBe(36_500);
});

test('the schedule does not depend on the order in which logs arrive', () => {
  const review = fc.tuple(fc.nat(5), fc.integer({min: 1, max: 4}));
  fc.assert(
    fc.property(fc.array(review), reviews => {
      const logs = buildLogs(reviews);
      expect(computeSchedule([...logs].reverse())).toEqual(
        computeSchedule(logs),
      );
    }),
    {seed: 1},
  );
});

test("the preview shows each grade's next interval", () => {
  expect(previewGrades(foldReviews([0, easy]), 4)).toEqual([
    '10 minute',
    '5 day',
    '10 day',
    '13 day',
  ]);
});

test('the preview keeps the due day of a Card that already passed today', () => {
  expect(previewGrades(foldReviews([0, easy]), 0)).toEqual([
    '10 minute',
    '4 day',
    '4 day',
    '4 day',
  ]);
});
