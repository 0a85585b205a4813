import type {Queryable} from '@core/db';
import {DAY_MS, getStudyDayStart} from '@core/scheduler';

/**
 * Resolves with the number of Cards that were saved on each of `studyDays`.
 * A Card without a `savedDay` counts on the day of its creation at `utcOffsetMinutes`.
 */
export async function listSavedCounts(
  queryable: Queryable,
  studyDays: number[],
  utcOffsetMinutes: number,
): Promise<number[]> {
  const rows = await queryable.selectAll<{savedCount: number}>(
    `SELECT (
      SELECT count(*) FROM cards WHERE is_imported = 0 AND saved_day = study_day
    ) + (
      SELECT count(*) FROM cards WHERE is_imported = 0 AND saved_day IS NULL
        AND created_at >= start_time AND created_at < start_time + ${DAY_MS}
    ) AS savedCount
    FROM (SELECT key, value AS study_day, value * ${DAY_MS} + ? AS start_time FROM json_each(?))
    ORDER BY key`,
    [getStudyDayStart(0, utcOffsetMinutes), JSON.stringify(studyDays)],
  );
  return rows.map(row => row.savedCount);
}
