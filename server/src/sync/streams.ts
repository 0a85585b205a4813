import {
  BATCH_SIZE,
  decodeRow,
  type EntityName,
  type PulledChange,
  splitIntoBatches,
  type SqlRow,
  TABLES,
} from '@phrasetrail/corpus';

import type {UserScope} from '../records/userScope';
import {advanceCursor, type Cursor} from './cursor';
import {IS_SUGGESTION} from './suggestions';

/** Bounds the time of a query whose condition rejects most rows. */
export const SCAN_ROW_COUNT = 500;

/** The rows of one table that match `condition`, in the order of their revisions. */
interface Stream {
  /** Absent for tombstones, which are of any entity. */
  entity?: EntityName;
  condition?: string;
}

export type StreamName = EntityName | 'tombstone' | 'suggestion';

export interface Batch {
  rows: SqlRow[];
  changes: PulledChange[];
  /** The cursor that follows the batch. */
  cursor: Cursor;
}

/** Parents come before their children, and what review needs before the bulk. */
export const STREAMS: Record<StreamName, Stream> = {
  tombstone: {},
  folder: {entity: 'folder'},
  feed: {entity: 'feed'},
  source: {entity: 'source'},
  phrase: {entity: 'phrase', condition: `NOT (${IS_SUGGESTION})`},
  card: {entity: 'card'},
  reviewLog: {entity: 'reviewLog'},
  archivedReviewLog: {entity: 'archivedReviewLog'},
  activity: {entity: 'activity'},
  suggestion: {entity: 'phrase', condition: IS_SUGGESTION},
  sentence: {entity: 'sentence'},
  occurrence: {entity: 'occurrence'},
};

export function convertRows(
  entity: EntityName,
  rows: SqlRow[],
): PulledChange[] {
  return splitIntoBatches(rows.map(row => decodeRow(entity, row))).map(
    records => ({operation: 'upsert', entity, records}) as PulledChange,
  );
}

function convertTombstones(rows: SqlRow[]): PulledChange[] {
  const changes: PulledChange[] = [];
  for (const row of rows) {
    const entity = row.entity as EntityName;
    const id = String(row.id);
    const previous = changes.at(-1);
    if (entity === 'phrase' && row.cause === 'merged') {
      changes.push({
        operation: 'merge',
        entity,
        id,
        targetId: String(row.target_id),
      });
    } else if (previous?.operation === 'delete' && previous.entity === entity) {
      previous.ids.push(id);
    } else {
      changes.push({operation: 'delete', entity, ids: [id]});
    }
  }
  return changes;
}

function getTableName(entity?: EntityName): string {
  return entity ? TABLES[entity].name : 'tombstones';
}

const SELECT_TABLE_REVISIONS = `SELECT ${Object.entries(STREAMS)
  .map(
    ([name, {entity}]) =>
      `(SELECT ifnull(max(revision), 0) FROM ${getTableName(entity)} WHERE user_id = scope.id) AS ${name}`,
  )
  .join(', ')} FROM (SELECT ? AS id) AS scope`;

/** Lists the streams whose table has no row after `cursor`. One query is faster than reading each. */
export function listUnchangedStreams(
  {database, userId}: UserScope,
  {revisions}: Cursor,
): string[] {
  return Object.entries(
    database.selectOne(SELECT_TABLE_REVISIONS, [userId]) ?? {},
  )
    .filter(([name, revision]) => Number(revision) <= (revisions[name] ?? 0))
    .map(([name]) => name);
}

export function readStreamBatch(
  {database, userId}: UserScope,
  name: StreamName,
  cursor: Cursor,
  latestRevision: number,
): Batch {
  const {entity, condition} = STREAMS[name];
  const newerRows = `${getTableName(entity)} WHERE user_id = ? AND revision > ?`;
  const parameters = [userId, cursor.revisions[name] ?? 0];
  const lastScannedRow = condition
    ? database.selectOne(
        `SELECT revision FROM ${newerRows} ORDER BY revision LIMIT 1 OFFSET ${SCAN_ROW_COUNT}`,
        parameters,
      )
    : null;
  const maxRevision = lastScannedRow?.revision ?? latestRevision;
  const rows = database.selectAll(
    `SELECT * FROM ${newerRows} AND revision <= ? AND ${condition ?? 'TRUE'}
     ORDER BY revision LIMIT ${BATCH_SIZE}`,
    [...parameters, maxRevision],
  );
  const revision = Number(rows[BATCH_SIZE - 1]?.revision ?? maxRevision);
  return {
    rows,
    changes: entity ? convertRows(entity, rows) : convertTombstones(rows),
    cursor: advanceCursor(cursor, name, revision),
  };
}
