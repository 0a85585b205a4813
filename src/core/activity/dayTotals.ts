import type {Queryable, TableName} from '@core/db';
import {MAX_STUDY_DAY_SHIFT, MINUTE_MS} from '@core/scheduler';

/** The tables whose commits can change a result of this module. */
export const ACTIVITY_TABLES: readonly TableName[] = [
  'activities',
  'review_logs',
  'archived_review_logs',
  'cards',
  'phrases',
  'occurrences',
  'sentences',
  'sources',
];

export interface Totals {
  /** All grades. */
  reviewCount: number;
  /** The first grades of Cards. */
  newCount: number;
  /** Each Card's first grade on a study day after that of its previous grade. */
  recallCount: number;
  passedRecallCount: number;
  readingMs: number;
  listeningMs: number;
  /** The Cards that the learner saved, without those from word lists. */
  savedCount: number;
}

export interface DayTotals extends Totals {
  studyDay: number;
}

/** A day's grades and study time. */
type RecordedDay = Omit<DayTotals, 'savedCount'>;

export const EMPTY_TOTALS: Totals = {
  reviewCount: 0,
  newCount: 0,
  recallCount: 0,
  passedRecallCount: 0,
  readingMs: 0,
  listeningMs: 0,
  savedCount: 0,
};

export function sumTotals(days: Totals[]): Totals {
  const totals = {...EMPTY_TOTALS};
  for (const field of Object.keys(totals) as (keyof Totals)[]) {
    totals[field] = days.reduce((sum, day) => sum + day[field], 0);
  }
  return totals;
}

/** Returns the whole minutes of reading and listening. */
export function getStudyMinutes({
  readingMs,
  listeningMs,
}: Pick<Totals, 'readingMs' | 'listeningMs'>): number {
  return Math.floor((readingMs + listeningMs) / MINUTE_MS);
}

export function isActiveDay(day: RecordedDay): boolean {
  return day.reviewCount > 0 || getStudyMinutes(day) > 0;
}

/** Returns null if no Card was due for recall. */
export function getRetentionPercent(totals: Totals): number | null {
  return totals.recallCount > 0
    ? Math.round((100 * totals.passedRecallCount) / totals.recallCount)
    : null;
}

/** Lists the days that have records, in order. After a move to the west, the last can be later than `today`. */
export async function listRecordedDays(
  queryable: Queryable,
  today: number,
  firstDay = 0,
): Promise<RecordedDay[]> {
  const range = [firstDay, today + MAX_STUDY_DAY_SHIFT];
  return queryable.selectAll<RecordedDay>(
    `SELECT study_day AS studyDay, sum(review_count) AS reviewCount, sum(new_count) AS newCount,
      sum(recall_count) AS recallCount, sum(passed_recall_count) AS passedRecallCount,
      sum(reading_ms) AS readingMs, sum(listening_ms) AS listeningMs
    FROM (
      SELECT study_day, review_count, new_count, recall_count, passed_recall_count, 0 AS reading_ms, 0 AS listening_ms
      FROM review_totals WHERE study_day BETWEEN ? AND ? AND review_count > 0
      UNION ALL
      SELECT study_day, 0, 0, 0, 0, sum(reading_ms), sum(listening_ms)
      FROM activities WHERE study_day BETWEEN ? AND ? GROUP BY study_day
    )
    GROUP BY study_day ORDER BY study_day`,
    [...range, ...range],
  );
}

/** Lists the days of the whole history for which `isActiveDay` holds, in order. */
export async function listActiveDays(
  queryable: Queryable,
  today: number,
): Promise<number[]> {
  const lastDay = today + MAX_STUDY_DAY_SHIFT;
  // One JSON array is faster to read than a row for each day.
  const row = await queryable.selectOne(
    `SELECT json_group_array(study_day ORDER BY study_day) AS active_days FROM (
      SELECT study_day FROM review_totals WHERE study_day <= ? AND review_count > 0
      UNION
      SELECT study_day FROM activities WHERE study_day <= ?
      GROUP BY study_day HAVING sum(reading_ms + listening_ms) >= ${MINUTE_MS}
    )`,
    [lastDay, lastDay],
  );
  return JSON.parse(String(row?.active_days));
}

export async function hasRecordedDay(
  queryable: Queryable,
  today: number,
): Promise<boolean> {
  const lastDay = today + MAX_STUDY_DAY_SHIFT;
  const row = await queryable.selectOne(
    `SELECT 1 FROM review_totals WHERE study_day <= ? AND review_count > 0
    UNION ALL SELECT 1 FROM activities WHERE study_day <= ? LIMIT 1`,
    [lastDay, lastDay],
  );
  return row !== null;
}
