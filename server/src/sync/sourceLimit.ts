import type {Config} from '../config';
import {isStorageFull} from '../records/rowLimit';
import {hasMembership, type MembershipScope} from '../users/membership';

/** Returns how many more Sources the user may add. For a member it is the largest safe integer, as JSON has no Infinity. */
export function getRemainingSourceCount(
  scope: MembershipScope & {config: Config},
): number {
  if (isStorageFull(scope)) {
    return 0;
  }
  if (hasMembership(scope)) {
    return Number.MAX_SAFE_INTEGER;
  }
  const {database, userId, config} = scope;
  const row = database.selectOne(
    'SELECT count(*) AS source_count FROM sources WHERE user_id = ?',
    [userId],
  );
  return Math.max(0, config.maxSourcesPerUser - Number(row?.source_count));
}
