import type {UserScope} from './userScope';

export function getRevision({database, userId}: UserScope): number {
  const row = database.selectOne<{revision: number}>(
    'SELECT revision FROM revisions WHERE user_id = ?',
    [userId],
  );
  return row?.revision ?? 0;
}

/** Reserves `count` consecutive revisions and returns the first. */
export function reserveRevisions(scope: UserScope, count: number): number {
  const revision = getRevision(scope);
  scope.database.modify(
    `INSERT INTO revisions (user_id, revision) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET revision = excluded.revision`,
    [scope.userId, revision + count],
  );
  return revision + 1;
}
