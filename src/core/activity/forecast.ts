import {getReviewSummary} from '@core/corpus';
import type {Queryable} from '@core/db';
import {getStudyDay, type LocalTime} from '@core/scheduler';

const FORECAST_DAY_COUNT = 7;

export interface ForecastDay {
  studyDay: number;
  dueCount: number;
  newCount: number;
}

/** Lists today's remaining Cards and those scheduled for the next days, without the repeats that future grades add. */
export async function listForecastDays(
  queryable: Queryable,
  time: LocalTime,
  dailyNewLimit: number,
): Promise<ForecastDay[]> {
  const today = getStudyDay(time);
  const summary = await getReviewSummary(queryable, time, dailyNewLimit);
  const rows = await queryable.selectAll<Omit<ForecastDay, 'newCount'>>(
    `SELECT due_day AS studyDay, count(*) AS dueCount FROM cards
    WHERE queue = 'review' AND due_day > ? AND due_day < ? GROUP BY due_day`,
    [today, today + FORECAST_DAY_COUNT],
  );
  const days = [
    {
      studyDay: today,
      dueCount: summary.dueCount + summary.relearningCount,
      newCount: summary.newCount,
    },
  ];
  let {waitingNewCount} = summary;
  while (days.length < FORECAST_DAY_COUNT) {
    const studyDay = today + days.length;
    const newCount = Math.min(waitingNewCount, dailyNewLimit);
    waitingNewCount -= newCount;
    days.push({
      studyDay,
      dueCount: rows.find(row => row.studyDay === studyDay)?.dueCount ?? 0,
      newCount,
    });
  }
  return days;
}
