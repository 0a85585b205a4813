import {createI18n} from '@core/i18n/createI18n';

import {buildWeeks} from '../logic/calendar';
import {getAxisMaximum} from '../logic/chart';
import {formatBarValue} from '../logic/labels';

const MONDAY = Date.UTC(2027, 2, 1) / 86_400_000;

function buildDays(firstDay, reviewCounts) {
  return reviewCounts.map((reviewCount, index) => ({
    studyDay: firstDay + index,
    reviewCount,
    readingMs: 0,
    listeningMs: 0,
  }));
}

test.each([
  [0, 2],
  [0.3, 2],
  [7, 8],
  [61, 70],
  [1234, 1300],
])('the axis for a maximum of %d ends at %d', (value, expectedMaximum) => {
  expect(getAxisMaximum(value)).toBe(expectedMaximum);
});

test.each([
  [0, '0'],
  [0.7, '< 1'],
  [3.9, '3'],
])('a bar of %d has the label %s', (value, expectedLabel) => {
  const t = createI18n('en').getFixedT(null, 'stats');
  expect(formatBarValue(t, value)).toBe(expectedLabel);
});

test('calendar weeks start on Monday', () => {
  const weeks = buildWeeks(buildDays(MONDAY - 3, Array(13).fill(0)), 2);
  expect(weeks.map(week => [week[0].day.studyDay, week.length])).toEqual([
    [MONDAY, 7],
    [MONDAY + 7, 3],
  ]);
});

test('an outlier does not flatten the calendar levels', () => {
  const [week] = buildWeeks(buildDays(MONDAY, [0, 5, 20, 5000]), 1);
  expect(week.map(cell => cell.level)).toEqual([0, 1, 2, 3]);
});
