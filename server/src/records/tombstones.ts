import {type EntityName, TABLES} from '@phrasetrail/corpus';

import {hasRecord} from './repository';
import {reserveRevisions} from './revisions';
import type {UserScope} from './userScope';

/**
 * `deleted` is final, `pruned` marks an orphaned suggestion that an insert
 * restores, and `merged` redirects later changes to `targetId`.
 */
export type Tombstone =
  {cause: 'deleted' | 'pruned'} | {cause: 'merged'; targetId: string};

export function findTombstone(
  {database, userId}: UserScope,
  entity: EntityName,
  id: string,
): Tombstone | null {
  return database.selectOne<Tombstone>(
    `SELECT cause, target_id AS targetId FROM tombstones
     WHERE user_id = ? AND entity = ? AND id = ?`,
    [userId, entity, id],
  );
}

/** Deletes the record, if it exists, and stores `tombstone` for its id. */
export function replaceWithTombstone(
  scope: UserScope,
  entity: EntityName,
  id: string,
  tombstone: Tombstone,
): void {
  const {database, userId} = scope;
  const targetId = tombstone.cause === 'merged' ? tombstone.targetId : null;
  database.modify(
    `DELETE FROM ${TABLES[entity].name} WHERE user_id = ? AND id = ?`,
    [userId, id],
  );
  database.modify(
    `REPLACE INTO tombstones (user_id, revision, entity, id, cause, target_id)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [userId, reserveRevisions(scope, 1), entity, id, tombstone.cause, targetId],
  );
}

export function deleteTombstone(
  {database, userId}: UserScope,
  entity: EntityName,
  id: string,
): void {
  database.modify(
    'DELETE FROM tombstones WHERE user_id = ? AND entity = ? AND id = ?',
    [userId, entity, id],
  );
}

/** True if `id`, or the record that it was merged into, is a pruned suggestion. */
export function isPruned(
  scope: UserScope,
  entity: EntityName,
  id: string,
): boolean {
  const tombstone = findTombstone(scope, entity, id);
  return tombstone?.cause === 'merged'
    ? isPruned(scope, entity, tombstone.targetId)
    : tombstone?.cause === 'pruned';
}

/** Follows merges from `id` to an existing record. Returns null if there is none. */
export function resolveId(
  scope: UserScope,
  entity: EntityName,
  id: string,
): string | null {
  if (hasRecord(scope, entity, id)) {
    return id;
  }
  const tombstone = findTombstone(scope, entity, id);
  return tombstone?.cause === 'merged'
    ? resolveId(scope, entity, tombstone.targetId)
    : null;
}
