import {countPhrases} from '@core/corpus';
import type {Queryable} from '@core/db';
import {getStudyDay, type LocalTime} from '@core/scheduler';

import {
  type DayTotals,
  EMPTY_TOTALS,
  hasRecordedDay,
  listRecordedDays,
} from './dayTotals';
import {type ForecastDay, listForecastDays} from './forecast';
import {listSavedCounts} from './savedCounts';
import {getStreak, type Streak} from './streak';

/** The calendar's 54 weeks, which cover any 12 months. */
const HISTORY_DAY_COUNT = 54 * 7;

export interface Stats {
  /** Consecutive days up to `lastDay`. */
  days: DayTotals[];
  /** Today, or a later day that has records from before a move to the west. */
  lastDay: number;
  streak: Streak;
  forecast: ForecastDay[];
  phraseCount: number;
  /** False until the learner has studied or has a Card to review. */
  hasData: boolean;
}

export async function getStats(
  queryable: Queryable,
  time: LocalTime,
  dailyNewLimit: number,
): Promise<Stats> {
  const today = getStudyDay(time);
  const recordedDays = await listRecordedDays(
    queryable,
    today,
    today - HISTORY_DAY_COUNT + 1,
  );
  const recordsByDay = new Map(recordedDays.map(day => [day.studyDay, day]));
  const lastDay = Math.max(today, recordedDays.at(-1)?.studyDay ?? today);
  const studyDays = Array.from(
    {length: HISTORY_DAY_COUNT},
    (_, index) => lastDay - HISTORY_DAY_COUNT + 1 + index,
  );
  const savedCounts = await listSavedCounts(
    queryable,
    studyDays,
    time.utcOffsetMinutes,
  );
  const forecast = await listForecastDays(queryable, time, dailyNewLimit);
  return {
    // Spreads take longer than the queries.
    days: studyDays.map((studyDay, index) =>
      Object.assign({studyDay}, EMPTY_TOTALS, recordsByDay.get(studyDay), {
        savedCount: savedCounts[index] ?? 0,
      }),
    ),
    lastDay,
    streak: await getStreak(queryable, today),
    forecast,
    phraseCount: await countPhrases(queryable, {}),
    hasData:
      (await hasRecordedDay(queryable, today)) ||
      forecast.some(day => day.dueCount + day.newCount > 0),
  };
}
