import {
  type EntityName,
  splitIntoBatches,
  type SqlRow,
  TABLES,
} from '@phrasetrail/corpus';

import type {UserScope} from '../records/userScope';
import type {Cursor} from './cursor';
import {listFirstCardIds} from './firstCards';
import {type Batch, convertRows, SCAN_ROW_COUNT} from './streams';

/**
 * A schedule is right only with all of its Card's ReviewLogs. So a new device gets the
 * existing ones, its history, Card by Card and not from their stream.
 */

const CARD_COUNT = 30;
const MAX_LOG_COUNT = 6000;

/** Leaves the ReviewLogs up to `latestRevision` to the history, if the device has yet to pull any. */
export function startHistory(cursor: Cursor, latestRevision: number): Cursor {
  return cursor.revisions.reviewLog === undefined
    ? {
        ...cursor,
        revisions: {...cursor.revisions, reviewLog: latestRevision},
        historyRevision: latestRevision,
      }
    : cursor;
}

/** Lists the next Cards in descending order of their last ReviewLog in the history. */
function listNextCards(
  {database, userId}: UserScope,
  {historyRevision = 0, revisions}: Cursor,
): {lastLogs: SqlRow[]; nextRevision: number} {
  const firstUnscannedLog = database.selectOne<{revision: number}>(
    `SELECT revision FROM review_logs WHERE user_id = ? AND revision <= ?
     ORDER BY revision DESC LIMIT 1 OFFSET ${SCAN_ROW_COUNT}`,
    [userId, historyRevision],
  );
  const unscannedRevision = firstUnscannedLog?.revision ?? 0;
  const lastLogs = database.selectAll(
    `SELECT card_id, revision FROM review_logs AS logs
     WHERE user_id = ? AND revision > ? AND revision <= ? AND NOT EXISTS (
       SELECT 1 FROM review_logs INDEXED BY review_logs_by_card
       WHERE user_id = logs.user_id AND card_id = logs.card_id
         AND revision > logs.revision AND revision <= ?)
     ORDER BY revision DESC LIMIT ${CARD_COUNT + 1}`,
    [userId, unscannedRevision, historyRevision, revisions.reviewLog ?? 0],
  );
  return {
    lastLogs: lastLogs.slice(0, CARD_COUNT),
    nextRevision: Number(lastLogs[CARD_COUNT]?.revision ?? unscannedRevision),
  };
}

function selectRows(
  {database, userId}: UserScope,
  entity: EntityName,
  column: string,
  ids: unknown[],
): SqlRow[] {
  return database.selectAll(
    `SELECT * FROM ${TABLES[entity].name}
     WHERE user_id = ? AND ${column} IN (SELECT value FROM json_each(?)) LIMIT ${MAX_LOG_COUNT}`,
    [userId, JSON.stringify(ids)],
  );
}

/** Reads the next Cards, each with its Phrase and all of its ReviewLogs. */
export async function readHistoryBatch(
  scope: UserScope,
  cursor: Cursor,
  now: number,
): Promise<Batch> {
  const isFirstBatch = cursor.historyRevision === cursor.revisions.reviewLog;
  const firstCardIds = isFirstBatch ? await listFirstCardIds(scope, now) : [];
  const {lastLogs, nextRevision} = listNextCards(scope, cursor);
  const cardIds = [
    ...new Set([...lastLogs.map(log => log.card_id), ...firstCardIds]),
  ];
  const allLogs = selectRows(scope, 'reviewLog', 'card_id', cardIds);
  if (allLogs.length === MAX_LOG_COUNT) {
    // These ReviewLogs exceed a page, so their stream must start from its beginning.
    const revisions = {...cursor.revisions, reviewLog: 0};
    return {
      rows: [],
      changes: [],
      cursor: {epoch: cursor.epoch, revisions},
    };
  }
  const batch: Batch = {
    rows: [],
    changes: [],
    cursor: {...cursor, historyRevision: nextRevision},
  };
  // A phone commits ReviewLogs together with the one change of Cards before them.
  for (const ids of splitIntoBatches(cardIds)) {
    const cards = selectRows(scope, 'card', 'id', ids);
    const phraseIds = cards.map(card => card.phrase_id);
    const phrases = selectRows(scope, 'phrase', 'id', phraseIds);
    const logs = allLogs.filter(log => ids.includes(log.card_id));
    batch.rows.push(...phrases, ...cards, ...logs);
    batch.changes.push(
      ...convertRows('phrase', phrases),
      ...convertRows('card', cards),
      ...convertRows('reviewLog', logs),
    );
  }
  return batch;
}
