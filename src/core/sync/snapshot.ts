import {
  decodeRow,
  ENTITY_NAMES,
  type EntityName,
  type RecordsChange,
  splitIntoBatches,
  TABLES,
} from '@phrasetrail/corpus';

import {createTimeSlicer} from '@core/async';
import {appendChange, type Database} from '@core/db';

type Operation = RecordsChange['operation'];

async function selectIds(
  database: Database,
  sql: string,
  parameters: string[] = [],
): Promise<string[]> {
  const rows = await database.selectAll<{id: string}>(sql, parameters);
  return rows.map(row => row.id);
}

/** Reads and logs each batch in one transaction, so that later edits follow it in the log. */
async function logRecords(
  database: Database,
  operation: Operation,
  entity: EntityName,
  ids: string[],
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  for (const batch of splitIntoBatches(ids)) {
    await database.write(async transaction => {
      const rows = await transaction.selectAll(
        `SELECT records.* FROM json_each(?) AS ids
         JOIN ${TABLES[entity].name} AS records ON records.id = ids.value ORDER BY ids.key`,
        [JSON.stringify(batch)],
      );
      const records = rows.map(row => decodeRow(entity, row));
      await appendChange(transaction, {operation, entity, records});
    });
    await yieldIfDue();
  }
}

/** For each entity that a Source owns, the query of the ids that belong to one Source. */
const SOURCE_ID_QUERIES = new Map<EntityName, string>([
  ['source', 'SELECT id FROM sources WHERE id = ?'],
  [
    'sentence',
    'SELECT id FROM sentences WHERE source_id = ? ORDER BY sentence_index',
  ],
  [
    'occurrence',
    'SELECT id FROM occurrences WHERE sentence_id IN (SELECT id FROM sentences WHERE source_id = ?)',
  ],
]);

async function logSource(
  database: Database,
  operation: Operation,
  sourceId: string,
): Promise<void> {
  for (const [entity, sql] of SOURCE_ID_QUERIES) {
    await logRecords(
      database,
      operation,
      entity,
      await selectIds(database, sql, [sourceId]),
    );
  }
  await database.write(transaction =>
    transaction.modify(
      'sources',
      'UPDATE sources SET is_refused = 0 WHERE id = ?',
      [sourceId],
    ),
  );
}

/** Queues the oldest refused Source again. Resolves with false if there is none. */
export async function logRefusedSource(database: Database): Promise<boolean> {
  const [sourceId] = await selectIds(
    database,
    'SELECT id FROM sources WHERE is_refused AND NOT is_deleted ORDER BY created_at, id LIMIT 1',
  );
  if (sourceId !== undefined) {
    await logSource(database, 'insert', sourceId);
  }
  return sourceId !== undefined;
}

async function logDeletions(
  database: Database,
  entity: EntityName,
): Promise<void> {
  const deletedIds = await selectIds(
    database,
    'SELECT id FROM deletions WHERE entity = ? AND NOT is_undo',
    [entity],
  );
  // An undone record exists again if the server kept it for another device's work.
  const undoneIds = await selectIds(
    database,
    `SELECT id FROM deletions WHERE entity = ? AND is_undo
       AND id NOT IN (SELECT id FROM ${TABLES[entity].name})`,
    [entity],
  );
  const batches = [
    ...splitIntoBatches(deletedIds).map(ids => ({ids})),
    ...splitIntoBatches(undoneIds).map(ids => ({ids, isUndo: true})),
  ];
  for (const batch of batches) {
    await database.write(transaction =>
      appendChange(transaction, {operation: 'delete', entity, ...batch}),
    );
  }
}

/** Queues this device's deletes and all of its rows, for a server that has lost some. */
export async function logSnapshot(
  database: Database,
  operation: Operation,
): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    await logDeletions(database, entity);
  }
  for (const entity of ENTITY_NAMES.filter(
    name => !SOURCE_ID_QUERIES.has(name),
  )) {
    const ids = await selectIds(
      database,
      `SELECT id FROM ${TABLES[entity].name}`,
    );
    await logRecords(database, operation, entity, ids);
  }
  const sourceIds = await selectIds(
    database,
    'SELECT id FROM sources WHERE NOT is_refused AND NOT is_deleted ORDER BY created_at, id',
  );
  for (const sourceId of sourceIds) {
    await logSource(database, operation, sourceId);
  }
}
