import {
  getRecordIds,
  groupIntoTransactions,
  type PulledChange,
} from '@phrasetrail/corpus';

import {createTimeSlicer} from '@core/async';
import {refreshSchedules} from '@core/corpus';
import {BULK_INSERT_ROW_COUNT, type Database, type Transaction} from '@core/db';

import {applyChange} from './applyChange';

/**
 * Only the server can resolve a delete or a merge against other changes. So a
 * pulled one waits for all unsent changes, and an unsent one holds back all pulled rows.
 */
async function hasBlockingChanges(
  transaction: Transaction,
  pulledChanges: PulledChange[],
): Promise<boolean> {
  const isUpsertOnly = pulledChanges.every(
    change => change.operation === 'upsert',
  );
  const row = await transaction.selectOne(
    `SELECT 1 FROM changes ${isUpsertOnly ? 'WHERE is_destructive' : ''} LIMIT 1`,
  );
  return row !== null;
}

async function findCardIds(
  transaction: Transaction,
  logIds: string[],
): Promise<string[]> {
  if (logIds.length === 0) {
    return [];
  }
  const rows = await transaction.selectAll<{cardId: string}>(
    'SELECT DISTINCT card_id AS cardId FROM review_logs WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(logIds)],
  );
  return rows.map(row => row.cardId);
}

async function applyChanges(
  transaction: Transaction,
  changes: PulledChange[],
): Promise<boolean> {
  if (await hasBlockingChanges(transaction, changes)) {
    return false;
  }
  const logIds = changes
    .filter(change => change.entity === 'reviewLog')
    .flatMap(getRecordIds);
  const oldCardIds = await findCardIds(transaction, logIds);
  for (const change of changes) {
    await applyChange(transaction, change);
  }
  const newCardIds = await findCardIds(transaction, logIds);
  await refreshSchedules(transaction, [...oldCardIds, ...newCardIds]);
  return true;
}

/**
 * Applies a pulled page in short transactions. Resolves with false if it stopped
 * early, in which case the page must be pulled again after the next push.
 */
export async function applyPage(
  database: Database,
  changes: PulledChange[],
  signal: AbortSignal,
): Promise<boolean> {
  const yieldIfDue = createTimeSlicer();
  // ReviewLogs commit with the Cards before them, so that no query sees a partial schedule.
  const groups = groupIntoTransactions(
    changes,
    BULK_INSERT_ROW_COUNT,
    change => change.entity !== 'reviewLog',
  );
  for (const group of groups) {
    if (
      signal.aborted ||
      !(await database.write(transaction => applyChanges(transaction, group)))
    ) {
      return false;
    }
    await yieldIfDue();
  }
  return true;
}
