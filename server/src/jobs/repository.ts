import {v7 as createId} from 'uuid';

import type {Database} from '../database/database';
import type {JobKind} from './types';

export interface Job {
  id: string;
  kind: JobKind;
  subjectId: string;
  attemptCount: number;
}

function encodeIds(jobs: Job[]): string {
  return JSON.stringify(jobs.map(job => job.id));
}

/** Does nothing if an equal job is waiting for its first attempt. */
export function insertJob(
  database: Database,
  userId: string,
  kind: JobKind,
  subjectId: string,
): void {
  database.modify(
    `INSERT INTO jobs (id, user_id, kind, subject_id) VALUES (?, ?, ?, ?)
     ON CONFLICT DO NOTHING`,
    [createId(), userId, kind, subjectId],
  );
}

export function hasJobs(database: Database, userId: string): boolean {
  const sql = 'SELECT 1 FROM jobs WHERE user_id = ? LIMIT 1';
  return database.selectOne(sql, [userId]) !== null;
}

export function listUserIdsWithJobs(database: Database): string[] {
  const sql =
    'SELECT user_id AS userId FROM jobs GROUP BY user_id ORDER BY min(id)';
  return database.selectAll<{userId: string}>(sql).map(row => row.userId);
}

export function listOldestJobs(
  database: Database,
  userId: string,
  kinds: JobKind[],
  limit: number,
): Job[] {
  return database.selectAll<Job>(
    `SELECT id, kind, subject_id AS subjectId, attempt_count AS attemptCount
     FROM jobs
     WHERE user_id = ? AND kind IN (SELECT value FROM json_each(?))
     ORDER BY id LIMIT ?`,
    [userId, JSON.stringify(kinds), limit],
  );
}

/** A job whose count returns to 0 replaces an equal job that was queued meanwhile. */
export function addToAttemptCounts(
  database: Database,
  jobs: Job[],
  increment: 1 | -1,
): void {
  database.modify(
    `UPDATE OR REPLACE jobs SET attempt_count = attempt_count + ?
     WHERE id IN (SELECT value FROM json_each(?))`,
    [increment, encodeIds(jobs)],
  );
}

export function deleteJobs(database: Database, jobs: Job[]): void {
  database.modify(
    'DELETE FROM jobs WHERE id IN (SELECT value FROM json_each(?))',
    [encodeIds(jobs)],
  );
}

export function deleteJobsOfUser(database: Database, userId: string): void {
  database.modify('DELETE FROM jobs WHERE user_id = ?', [userId]);
}
