import {getReviewSummary} from '@core/corpus';
import type {Queryable} from '@core/db';
import {getStudyDay, type LocalTime} from '@core/scheduler';

import {EMPTY_TOTALS, getStudyMinutes, listRecordedDays} from './dayTotals';
import {listSavedCounts} from './savedCounts';

const TARGET_STUDY_MINUTES = 15;
const TARGET_SAVED_COUNT = 5;

export interface DailyTask {
  name: 'review' | 'study' | 'save';
  /** It can exceed `targetCount`. */
  doneCount: number;
  /** 0 on a day without Cards to review. */
  targetCount: number;
}

export async function getDailyTasks(
  queryable: Queryable,
  time: LocalTime,
  dailyNewLimit: number,
): Promise<DailyTask[]> {
  const today = getStudyDay(time);
  const {remainingCount} = await getReviewSummary(
    queryable,
    time,
    dailyNewLimit,
  );
  const [day] = await listRecordedDays(queryable, today, today);
  const totals = day?.studyDay === today ? day : EMPTY_TOTALS;
  const [savedCount = 0] = await listSavedCounts(
    queryable,
    [today],
    time.utcOffsetMinutes,
  );
  return [
    {
      name: 'review',
      doneCount: totals.reviewCount,
      targetCount: totals.reviewCount + remainingCount,
    },
    {
      name: 'study',
      doneCount: getStudyMinutes(totals),
      targetCount: TARGET_STUDY_MINUTES,
    },
    {name: 'save', doneCount: savedCount, targetCount: TARGET_SAVED_COUNT},
  ];
}
