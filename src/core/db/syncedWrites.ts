import type {
  EntityName,
  RecordFields,
  RecordsByEntity,
} from '@phrasetrail/corpus';

import type {Transaction} from './database';
import {deleteRecord, insertRecords, updateRecord} from './records';

/** Each function writes a record and its change-log row in the same transaction. */

async function appendChange(
  transaction: Transaction,
  change: object,
): Promise<void> {
  await transaction.modify(
    'changes',
    'INSERT INTO changes (payload) VALUES (?)',
    [JSON.stringify(change)],
  );
}

export async function insertSyncedRecords<Entity extends EntityName>(
  transaction: Transaction,
  entity: Entity,
  records: RecordsByEntity[Entity][],
): Promise<void> {
  await insertRecords(transaction, entity, records);
  await appendChange(transaction, {operation: 'insert', entity, records});
}

export async function updateSyncedRecord<Entity extends EntityName>(
  transaction: Transaction,
  entity: Entity,
  id: string,
  fields: RecordFields<Entity>,
): Promise<void> {
  await updateRecord(transaction, entity, id, fields);
  await appendChange(transaction, {operation: 'update', entity, id, fields});
}

export async function deleteSyncedRecord(
  transaction: Transaction,
  entity: EntityName,
  id: string,
): Promise<void> {
  await deleteRecord(transaction, entity, id);
  await appendChange(transaction, {operation: 'delete', entity, id});
}
