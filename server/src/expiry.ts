import {deleteCodesUpTo} from './auth/codeRepository';
import {deleteSessionsUpTo} from './auth/sessionRepository';
import {SESSION_IDLE_TIMEOUT_MS} from './auth/sessionService';
import type {Dependencies} from './dependencies';
import {DAY_MS, SECOND_MS} from './time';

/** A later replay counts as a late edit, like that of any device that was offline for so long. */
const APPLIED_CHANGE_LIFETIME_MS = 180 * DAY_MS;
/** Bounds the time for which one run blocks requests. */
const MAX_CHANGE_COUNT_PER_RUN = 500;
export const EXPIRY_INTERVAL_MS = 10 * SECOND_MS;

function deleteExpiredRows({database, getTime}: Dependencies): void {
  const now = getTime();
  database.write(() => {
    deleteSessionsUpTo(database, now - SESSION_IDLE_TIMEOUT_MS);
    deleteCodesUpTo(database, now - DAY_MS);
    database.modify(
      'DELETE FROM applied_changes WHERE applied_at <= ? LIMIT ?',
      [now - APPLIED_CHANGE_LIFETIME_MS, MAX_CHANGE_COUNT_PER_RUN],
    );
  });
}

/** Deletes expired rows at an interval, until the returned function is called. */
export function startExpiry(dependencies: Dependencies): () => void {
  const timer = setInterval(() => {
    try {
      deleteExpiredRows(dependencies);
    } catch (error) {
      dependencies.logger.error({err: error}, 'Deleting expired rows failed');
    }
  }, EXPIRY_INTERVAL_MS);
  return () => clearInterval(timer);
}
