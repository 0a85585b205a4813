import type {Config} from '../config';
import type {UserScope} from '../records/userScope';

/** Returns how many more Sources the user may add. */
export function getRemainingSourceCount({
  database,
  userId,
  config,
}: UserScope & {config: Config}): number {
  const row = database.selectOne(
    'SELECT count(*) AS source_count FROM sources WHERE user_id = ?',
    [userId],
  );
  return Math.max(0, config.maxSourcesPerUser - Number(row?.source_count));
}
