import type {Queryable} from '@core/db';

import {listActiveDays} from './dayTotals';

export interface Streak {
  /** Consecutive active days up to today, or up to yesterday while today is not active. */
  dayCount: number;
  longestDayCount: number;
  includesToday: boolean;
}

export async function getStreak(
  queryable: Queryable,
  today: number,
): Promise<Streak> {
  let lastActiveDay = -Infinity;
  let dayCount = 0;
  let longestDayCount = 0;
  for (const studyDay of await listActiveDays(queryable, today)) {
    dayCount = studyDay === lastActiveDay + 1 ? dayCount + 1 : 1;
    longestDayCount = Math.max(longestDayCount, dayCount);
    lastActiveDay = studyDay;
  }
  return {
    dayCount: lastActiveDay >= today - 1 ? dayCount : 0,
    longestDayCount,
    includesToday: lastActiveDay >= today,
  };
}
