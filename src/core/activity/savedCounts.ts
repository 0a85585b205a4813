import type {Queryable} from '@core/db';
import {DAY_MS, getStudyDayStart} from '@core/scheduler';

/** Resolves with the number of Cards that were saved on each of `studyDays`. */
export async function listSavedCounts(
  queryable: Queryable,
  studyDays: number[],
  utcOffsetMinutes: number,
): Promise<number[]> {
  const startTimes = studyDays.map(studyDay =>
    getStudyDayStart(studyDay, utcOffsetMinutes),
  );
  const rows = await queryable.selectAll<{savedCount: number}>(
    `SELECT (
      SELECT count(*) FROM cards
      WHERE is_imported = 0 AND created_at >= value AND created_at < value + ${DAY_MS}
    ) AS savedCount
    FROM json_each(?) ORDER BY key`,
    [JSON.stringify(startTimes)],
  );
  return rows.map(row => row.savedCount);
}
