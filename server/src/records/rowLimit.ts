import type {Config} from '../config';
import type {UserScope} from './userScope';

/** True if the user's rows in all tables, cached completions included, fill `maxRowBytesPerUser`. */
export function isAtRowLimit({
  config,
  database,
  userId,
}: UserScope & {config: Config}): boolean {
  const row = database.selectOne(
    'SELECT 1 FROM users WHERE id = ? AND row_bytes >= ?',
    [userId, config.maxRowBytesPerUser],
  );
  return row !== null;
}
