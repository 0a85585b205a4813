import {DAY_MS} from '@core/scheduler';

import {isActiveDay, sumTotals, type Totals} from './dayTotals';
import type {Stats} from './stats';

export const STATS_RANGES = ['week', 'month', 'year'] as const;
export type StatsRange = (typeof STATS_RANGES)[number];

const PERIOD_COUNTS = {week: 7, month: 30, year: 12};

/** A day, or a calendar month in the range `year`. */
interface Period extends Totals {
  firstDay: number;
}

export interface RangeSummary {
  range: StatsRange;
  periods: Period[];
  totals: Totals;
  dayCount: number;
  activeDayCount: number;
}

/** Returns the date of `studyDay` at midnight UTC. */
export function getDate(studyDay: number): Date {
  return new Date(studyDay * DAY_MS);
}

function getFirstDayOfMonth(studyDay: number, monthOffset: number): number {
  const date = getDate(studyDay);
  return (
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset, 1) /
    DAY_MS
  );
}

export function summarizeRange(
  {days, lastDay}: Stats,
  range: StatsRange,
): RangeSummary {
  const periodCount = PERIOD_COUNTS[range];
  function getPeriodStart(periodIndex: number): number {
    const offset = periodIndex - periodCount + 1;
    return range === 'year'
      ? getFirstDayOfMonth(lastDay, offset)
      : lastDay + offset;
  }
  const listDays = (startDay: number, endDay: number) =>
    days.filter(({studyDay}) => studyDay >= startDay && studyDay < endDay);

  const rangeDays = listDays(getPeriodStart(0), lastDay + 1);
  return {
    range,
    periods: Array.from({length: periodCount}, (_, index) => ({
      ...sumTotals(listDays(getPeriodStart(index), getPeriodStart(index + 1))),
      firstDay: getPeriodStart(index),
    })),
    totals: sumTotals(rangeDays),
    dayCount: rangeDays.length,
    activeDayCount: rangeDays.filter(isActiveDay).length,
  };
}
