import {
  BATCH_SIZE,
  decodeRow,
  type EntityName,
  type PulledChange,
  type SqlRow,
  TABLES,
} from '@phrasetrail/corpus';

import {getRevision} from '../records/revisions';
import type {UserScope} from '../records/userScope';
import type {Cursor} from './cursor';
import {IS_SUGGESTION} from './suggestions';

const MAX_PAGE_ROW_COUNT = 1000;
const MAX_PAGE_TEXT_LENGTH = 512 * 1024;

/** The rows of one table that match `condition`, in the order of their revisions. */
interface Stream {
  /** Absent for tombstones, which are of any entity. */
  entity?: EntityName;
  tableName: string;
  condition: string;
  convertRows(rows: SqlRow[]): PulledChange[];
}

export interface Page {
  changes: PulledChange[];
  cursor: Cursor;
  hasMore: boolean;
}

function defineStream(entity: EntityName, condition = 'TRUE'): Stream {
  return {
    entity,
    tableName: TABLES[entity].name,
    condition,
    convertRows(rows) {
      const records = rows.map(row => decodeRow(entity, row));
      return [{operation: 'upsert', entity, records} as PulledChange];
    },
  };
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

/** Parents come before their children, and what review needs before the bulk. */
const STREAMS: Record<EntityName | 'tombstone' | 'suggestion', Stream> = {
  tombstone: {
    tableName: 'tombstones',
    condition: 'TRUE',
    convertRows: convertTombstones,
  },
  folder: defineStream('folder'),
  feed: defineStream('feed'),
  source: defineStream('source'),
  phrase: defineStream('phrase', `NOT (${IS_SUGGESTION})`),
  card: defineStream('card'),
  reviewLog: defineStream('reviewLog'),
  archivedReviewLog: defineStream('archivedReviewLog'),
  activity: defineStream('activity'),
  suggestion: defineStream('phrase', IS_SUGGESTION),
  sentence: defineStream('sentence'),
  occurrence: defineStream('occurrence'),
};

function getTextLength(rows: SqlRow[]): number {
  return rows
    .flatMap(row => Object.values(row))
    .reduce<number>(
      (length, value) =>
        length + (typeof value === 'string' ? value.length : 0),
      0,
    );
}

/**
 * Reads the next page after `startCursor`. A stream begins only when the earlier
 * ones are drained, and nothing yields in between, so no row precedes its parent.
 * The stream of an entity outside `entityNames` keeps its revision.
 */
export function pullPage(
  scope: UserScope,
  startCursor: Cursor,
  entityNames: string[],
): Page {
  const streams = Object.entries(STREAMS).filter(
    ([, {entity}]) => !entity || entityNames.includes(entity),
  );
  const latestRevision = getRevision(scope);
  const revisions = {...startCursor.revisions};
  const cursor = {...startCursor, revisions};
  const changes: PulledChange[] = [];
  let rowCount = 0;
  let textLength = 0;

  for (const [name, stream] of streams) {
    while ((revisions[name] ?? 0) < latestRevision) {
      if (
        rowCount >= MAX_PAGE_ROW_COUNT ||
        textLength >= MAX_PAGE_TEXT_LENGTH
      ) {
        return {changes, cursor, hasMore: true};
      }
      const rows = scope.database.selectAll(
        `SELECT * FROM ${stream.tableName}
         WHERE user_id = ? AND revision > ? AND ${stream.condition}
         ORDER BY revision LIMIT ${BATCH_SIZE}`,
        [scope.userId, revisions[name] ?? 0],
      );
      revisions[name] = Number(
        rows[BATCH_SIZE - 1]?.revision ?? latestRevision,
      );
      if (rows.length > 0) {
        changes.push(...stream.convertRows(rows));
        rowCount += rows.length;
        textLength += getTextLength(rows);
      }
    }
  }
  return {changes, cursor, hasMore: false};
}
