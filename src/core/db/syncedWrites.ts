import {
  BATCH_SIZE,
  decodeRow,
  type DeleteChange,
  type EntityName,
  type RecordFields,
  type RecordsByEntity,
  splitIntoBatches,
} from '@phrasetrail/corpus';

import {createTimeSlicer} from '@core/async';

import {appendChange} from './changeLog';
import type {Database, Transaction} from './database';
import {deleteRecords, insertRecords, updateRecord} from './records';

/** Each function writes a record and its change-log row in the same transaction. */

/**
 * The server may have pruned an extracted Phrase that this device still has.
 * Sending it ahead of a change that names it restores it in that case.
 */
async function logExtractedPhrases(
  transaction: Transaction,
  phraseIds: string[],
): Promise<void> {
  if (phraseIds.length === 0) {
    return;
  }
  const rows = await transaction.selectAll(
    "SELECT * FROM phrases WHERE id IN (SELECT value FROM json_each(?)) AND origin = 'auto'",
    [JSON.stringify(phraseIds)],
  );
  const records = rows.map(row => decodeRow('phrase', row));
  if (records.length > 0) {
    await appendChange(transaction, {
      operation: 'insert',
      entity: 'phrase',
      records,
    });
  }
}

export async function insertSyncedRecords<Entity extends EntityName>(
  transaction: Transaction,
  entity: Entity,
  records: RecordsByEntity[Entity][],
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  // One statement, because the search index writes a segment for each.
  await insertRecords(transaction, entity, records);
  for (const batch of splitIntoBatches(records)) {
    await logExtractedPhrases(
      transaction,
      batch.flatMap(record => ('phraseId' in record ? [record.phraseId] : [])),
    );
    await appendChange(transaction, {
      operation: 'insert',
      entity,
      records: batch,
    });
  }
}

/** To change the lemma of a Phrase, use `renameSyncedPhrase`. */
export async function updateSyncedRecord<Entity extends EntityName>(
  transaction: Transaction,
  entity: Entity,
  id: string,
  fields: RecordFields<Entity>,
): Promise<void> {
  await logExtractedPhrases(transaction, entity === 'phrase' ? [id] : []);
  await updateRecord(transaction, entity, id, fields);
  await appendChange(transaction, {operation: 'update', entity, id, fields});
}

export async function deleteSyncedRecords(
  transaction: Transaction,
  entity: EntityName,
  ids: string[],
  options?: Pick<DeleteChange, 'isUndo'>,
): Promise<void> {
  if (ids.length === 0) {
    return;
  }
  for (const batch of splitIntoBatches(ids)) {
    await logExtractedPhrases(transaction, entity === 'phrase' ? batch : []);
    await appendChange(transaction, {
      operation: 'delete',
      entity,
      ids: batch,
      ...options,
    });
  }
  await transaction.modify(
    'deletions',
    'INSERT OR REPLACE INTO deletions (entity, is_undo, id) SELECT ?, ?, value FROM json_each(?)',
    [entity, options?.isUndo ? 1 : 0, JSON.stringify(ids)],
  );
  // One statement, because the search index merges its segments after each.
  await deleteRecords(transaction, entity, ids);
}

/** For a Source this sets `is_deleted`, and `purgeDeletedSources` removes the rows. */
export function deleteSyncedRecord(
  transaction: Transaction,
  entity: EntityName,
  id: string,
): Promise<void> {
  return deleteSyncedRecords(transaction, entity, [id]);
}

/** Deletes the Sentences of `sourceId` with their Occurrences, one batch per transaction. */
export async function deleteSyncedSentences(
  database: Database,
  sourceId: string,
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  let deletedCount;
  do {
    deletedCount = await database.write(async transaction => {
      const rows = await transaction.selectAll<{id: string}>(
        'SELECT id FROM sentences WHERE source_id = ? ORDER BY sentence_index DESC LIMIT ?',
        [sourceId, BATCH_SIZE],
      );
      await deleteSyncedRecords(
        transaction,
        'sentence',
        rows.map(row => row.id),
      );
      return rows.length;
    });
    await yieldIfDue();
  } while (deletedCount === BATCH_SIZE);
}
