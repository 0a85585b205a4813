import type {Database} from '../database/database';
import {getRevision} from '../records/revisions';
import type {UserScope} from '../records/userScope';
import type {Cursor} from './cursor';

export function createInitialCursor(database: Database): Cursor {
  const row = database.selectOne('SELECT epoch FROM sync_epoch');
  return {epoch: String(row?.epoch), revisions: {}};
}

/** Invalidates every cursor. Call it on a database that was restored from a backup. */
export function rotateEpoch(database: Database): void {
  database.write(() => {
    database.modify('UPDATE sync_epoch SET epoch = lower(hex(randomblob(8)))');
    database.modify('UPDATE revisions SET epoch_revision = revision');
    database.modify('DELETE FROM edited_fields');
  });
}

export function isCursorValid(scope: UserScope, cursor: Cursor): boolean {
  return (
    cursor.epoch === createInitialCursor(scope.database).epoch &&
    Math.max(...Object.values(cursor.revisions)) <= getRevision(scope)
  );
}

/**
 * Returns the operation with which a device that had pulled up to `revision`
 * of the previous epoch sends its rows. It may overwrite stored rows unless the
 * backup, or a device that has already recovered, was more recent.
 */
export function beginRecovery(
  {database, userId}: UserScope,
  revision: number,
): 'insert' | 'upsert' {
  const changedRowCount = database.modify(
    `INSERT INTO revisions (user_id, revision, epoch_revision) VALUES (?, 0, ?)
     ON CONFLICT DO UPDATE SET epoch_revision = excluded.epoch_revision
     WHERE epoch_revision <= excluded.epoch_revision`,
    [userId, revision],
  );
  return changedRowCount > 0 ? 'upsert' : 'insert';
}
