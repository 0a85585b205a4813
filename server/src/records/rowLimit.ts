import type {Config} from '../config';
import type {UserScope} from './userScope';

/** The share of the row limit that new Sources, uploads and embeddings may fill. The rest is for study data. */
const SOURCE_SHARE = 0.9;

export type LimitConfig = Pick<Config, 'maxRowBytesPerUser'>;
type LimitScope = UserScope & {config: LimitConfig};

function hasRowBytes(
  {database, userId}: UserScope,
  byteCount: number,
): boolean {
  const row = database.selectOne(
    'SELECT 1 FROM users WHERE id = ? AND row_bytes >= ?',
    [userId, byteCount],
  );
  return row !== null;
}

/** True if the account takes no new Source, upload or embedding. Grades, Phrases and edits still sync. */
export function isStorageFull(scope: LimitScope): boolean {
  return hasRowBytes(scope, SOURCE_SHARE * scope.config.maxRowBytesPerUser);
}

/** True if the user's rows in all tables, cached completions included, fill `maxRowBytesPerUser`. */
export function isAtRowLimit(scope: LimitScope): boolean {
  return hasRowBytes(scope, scope.config.maxRowBytesPerUser);
}
