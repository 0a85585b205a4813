import {
  BATCH_SIZE,
  type Change,
  groupIntoTransactions,
} from '@phrasetrail/corpus';
import Sqlite from 'better-sqlite3';

import {getRevision} from '../records/revisions';
import {resolveId} from '../records/tombstones';
import {applyChange} from './applyChange';
import type {Cursor} from './cursor';
import {startExtractions} from './rules/sources';
import type {SyncContext} from './rules/types';
import {changeSchema, type SyncRequest} from './schemas';

type IdentifiedChange = Change & {changeId: string};

function rejectChange(
  context: SyncContext,
  changeId: string,
  cause: string,
): void {
  context.rejectedChangeIds.push(changeId);
  context.logger.warn(
    {userId: context.userId, changeId, cause},
    'Change rejected',
  );
}

function parseChanges(
  context: SyncContext,
  envelopes: SyncRequest['changes'],
): IdentifiedChange[] {
  return envelopes.flatMap(({changeId, change}) => {
    const result = changeSchema.safeParse(change);
    if (result.success) {
      return [{...result.data, changeId}];
    }
    const [issue] = result.error.issues;
    rejectChange(context, changeId, `${issue?.path.join('.')}: ${issue?.code}`);
    return [];
  });
}

/** Records `changeId` as applied. Returns false if it already was. */
function markApplied(
  {database, userId, getTime}: SyncContext,
  changeId: string,
): boolean {
  const insertedRowCount = database.modify(
    'INSERT OR IGNORE INTO applied_changes (user_id, change_id, applied_at) VALUES (?, ?, ?)',
    [userId, changeId, getTime()],
  );
  return insertedRowCount === 1;
}

/** A replay has no effect, except on a record that the server refused the first time. */
function applyOnce(context: SyncContext, change: IdentifiedChange): void {
  const {changeId} = change;
  if (change.operation === 'upsert' && !markApplied(context, changeId)) {
    applyChange(context, {...change, operation: 'insert'});
    return;
  }
  const isReplayedUpdate =
    change.operation === 'update' &&
    resolveId(context, change.entity, change.id) !== null &&
    !markApplied(context, changeId);
  if (!isReplayedUpdate) {
    applyChange(context, change);
  }
}

function applyOrReject(context: SyncContext, change: IdentifiedChange): void {
  try {
    context.database.write(() => applyOnce(context, change));
  } catch (error) {
    // A constraint fails on every retry. Any other error, such as a full disk, fails the request.
    if (
      error instanceof Sqlite.SqliteError &&
      error.code.startsWith('SQLITE_CONSTRAINT')
    ) {
      rejectChange(context, change.changeId, error.code);
    } else {
      throw error;
    }
  }
}

function hasAllSentences(
  {database, userId}: SyncContext,
  cursor: Cursor,
): boolean {
  const row = database.selectOne(
    'SELECT 1 FROM sentences WHERE user_id = ? AND revision > ?',
    [userId, cursor.revisions.sentence ?? 0],
  );
  return row === null;
}

/**
 * Applies the changes in order. The returned cursor skips the Sentences that
 * they wrote, unless a rule altered one or the device has yet to pull earlier ones.
 */
export async function pushChanges(
  context: SyncContext,
  envelopes: SyncRequest['changes'],
  startCursor: Cursor,
): Promise<Cursor> {
  const cursor = {...startCursor, revisions: {...startCursor.revisions}};
  const changes = parseChanges(context, envelopes);
  for (const group of groupIntoTransactions(changes, BATCH_SIZE)) {
    await context.database.writeInGroup(() => {
      const canSkipSentences = hasAllSentences(context, cursor);
      group.forEach(change => applyOrReject(context, change));
      startExtractions(context);
      if (canSkipSentences && !context.hasAlteredSentences) {
        cursor.revisions.sentence = getRevision(context);
      }
    });
  }
  return cursor;
}
