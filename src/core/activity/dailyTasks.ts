import {getReviewSummary} from '@core/corpus';
import type {Queryable} from '@core/db';
import {getStudyDay, type LocalTime} from '@core/scheduler';

import {getStudyMinutes, listRecordedDays} from './dayTotals';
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
  const {reviewedCount, remainingCount} = await getReviewSummary(
    queryable,
    time,
    dailyNewLimit,
  );
  const [day] = await listRecordedDays(queryable, today, today);
  const [savedCount = 0] = await listSavedCounts(
    queryable,
    [today],
    time.utcOffsetMinutes,
  );
  return [
    {
      name: 'review',
      doneCount: reviewedCount,
      targetCount: reviewedCount + remainingCount,
    },
    {
      name: 'study',
      doneCount: day?.studyDay === today ? getStudyMinutes(day) : 0,
      targetCount: TARGET_STUDY_MINUTES,
    },
    {name: 'save', doneCount: savedCount, targetCount: TARGET_SAVED_COUNT},
  ];
}
