import type {
  DeleteChange,
  EntityName,
  RecordsChange,
  UpdateChange,
} from '@phrasetrail/corpus';
import {v7 as createId} from 'uuid';

import type {Transaction} from './database';

/** Queues `change` for the server. It must commit with the write that it describes. */
export async function appendChange<Entity extends EntityName>(
  transaction: Transaction,
  change: RecordsChange<Entity> | UpdateChange<Entity> | DeleteChange,
  changeId = createId(),
): Promise<void> {
  const isUpdate = change.operation === 'update';
  const isDestructive =
    change.operation === 'delete' || (isUpdate && 'lemma' in change.fields);
  const payload = JSON.stringify(change);
  await transaction.modify(
    'changes',
    `INSERT INTO changes (change_id, is_destructive, updated_id, payload_length, payload)
     VALUES (?, ?, ?, ?, ?) ON CONFLICT (change_id) DO NOTHING`,
    [
      changeId,
      Number(isDestructive),
      isUpdate ? change.id : null,
      payload.length,
      payload,
    ],
  );
}
