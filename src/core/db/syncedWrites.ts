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
import {
  BULK_INSERT_ROW_COUNT,
  type Database,
  type Transaction,
} from './database';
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
  // The search index writes a segment for each statement.
  for (const batch of splitIntoBatches(records, BULK_INSERT_ROW_COUNT)) {
    await insertRecords(transaction, entity, batch);
  }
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

async function deleteSyncedBatch(
  transaction: Transaction,
  entity: EntityName,
  ids: string[],
  options?: Pick<DeleteChange, 'isUndo'>,
): Promise<void> {
  await logExtractedPhrases(transaction, entity === 'phrase' ? ids : []);
  await deleteRecords(transaction, entity, ids);
  await transaction.modify(
    'deletions',
    'INSERT OR IGNORE INTO deletions (entity, id) SELECT ?, value FROM json_each(?)',
    [entity, JSON.stringify(ids)],
  );
  await appendChange(transaction, {
    operation: 'delete',
    entity,
    ids,
    ...options,
  });
}

export async function deleteSyncedRecords(
  transaction: Transaction,
  entity: EntityName,
  ids: string[],
): Promise<void> {
  for (const batch of splitIntoBatches(ids)) {
    await deleteSyncedBatch(transaction, entity, batch);
  }
}

/** Unlike other deletes of Phrases, this one lets the server suggest their lemmas again. */
export async function deleteImportedPhrases(
  transaction: Transaction,
  ids: string[],
): Promise<void> {
  for (const batch of splitIntoBatches(ids)) {
    await deleteSyncedBatch(transaction, 'phrase', batch, {isUndo: true});
  }
}

/** For a Source this sets `is_deleted`, and `purgeDeletedSources` removes the rows. */
export function deleteSyncedRecord(
  transaction: Transaction,
  entity: EntityName,
  id: string,
): Promise<void> {
  return deleteSyncedBatch(transaction, entity, [id]);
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
      if (rows.length > 0) {
        await deleteSyncedBatch(
          transaction,
          'sentence',
          rows.map(row => row.id),
        );
      }
      return rows.length;
    });
    await yieldIfDue();
  } while (deletedCount === BATCH_SIZE);
}
