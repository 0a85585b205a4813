import type {
  MergeChange,
  OccurrenceRecord,
  PulledChange,
  SourceRecord,
  UpdateChange,
} from '@phrasetrail/corpus';

import {
  deleteRecords,
  findRecord,
  insertRecords,
  moveOccurrences,
  type Transaction,
  upsertRecords,
} from '@core/db';

async function reapplyUnsentUpdates<Item extends {id: string}>(
  transaction: Transaction,
  records: Item[],
): Promise<Item[]> {
  const rows = await transaction.selectAll<{payload: string}>(
    'SELECT payload FROM changes WHERE updated_id IN (SELECT value FROM json_each(?)) ORDER BY sequence',
    [JSON.stringify(records.map(record => record.id))],
  );
  const fieldsById = new Map<string, object>();
  for (const {payload} of rows) {
    const {id, fields}: UpdateChange = JSON.parse(payload);
    fieldsById.set(id, {...fieldsById.get(id), ...fields});
  }
  return records.map(record => ({...record, ...fieldsById.get(record.id)}));
}

/** Marks a Source that is new, or has new Sentences or Occurrences, as downloading. */
async function upsertSources(
  transaction: Transaction,
  sources: SourceRecord[],
): Promise<void> {
  const incomplete = await transaction.selectAll<{id: string}>(
    `SELECT value ->> 0 AS id FROM json_each(?) WHERE NOT EXISTS (
       SELECT 1 FROM sources WHERE sources.id = value ->> 0 AND sentence_count = value ->> 1
         AND (status = 'ready' OR value ->> 2 <> 'ready'))`,
    [
      JSON.stringify(
        sources.map(({id, sentenceCount, status}) => [
          id,
          sentenceCount,
          status,
        ]),
      ),
    ],
  );
  await upsertRecords(transaction, 'source', sources);
  await transaction.modify(
    'sources',
    'UPDATE sources SET is_downloading = 1 WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(incomplete.map(source => source.id))],
  );
}

/** A pulled Occurrence replaces a local one of the same Phrase at the same offset. */
async function deleteDuplicateOccurrences(
  transaction: Transaction,
  occurrences: OccurrenceRecord[],
): Promise<void> {
  const keys = occurrences.map(({id, sentenceId, phraseId, charStart}) => [
    id,
    sentenceId,
    phraseId,
    charStart,
  ]);
  await transaction.modify(
    'occurrences',
    `DELETE FROM occurrences WHERE rowid IN (
       SELECT occurrences.rowid FROM json_each(?) CROSS JOIN occurrences
       WHERE occurrences.id <> value ->> 0 AND sentence_id = value ->> 1
         AND phrase_id = value ->> 2 AND char_start = value ->> 3)`,
    [JSON.stringify(keys)],
  );
}

/**
 * The server sends the merged Phrase's children again, but the Occurrences in a
 * refused Source exist only here. The target may arrive later, so a copy holds them.
 */
async function applyMerge(
  transaction: Transaction,
  {id, targetId}: MergeChange,
): Promise<void> {
  const phrase = await findRecord(transaction, 'phrase', id);
  if (phrase) {
    await insertRecords(
      transaction,
      'phrase',
      [{...phrase, id: targetId}],
      'ON CONFLICT DO NOTHING',
    );
    await moveOccurrences(transaction, id, targetId);
    await deleteRecords(transaction, 'phrase', [id]);
  }
}

export async function applyChange(
  transaction: Transaction,
  change: PulledChange,
): Promise<void> {
  if (change.operation === 'merge') {
    return applyMerge(transaction, change);
  }
  if (change.operation === 'delete') {
    return deleteRecords(transaction, change.entity, change.ids);
  }
  if (change.entity === 'source') {
    return upsertSources(
      transaction,
      await reapplyUnsentUpdates(transaction, change.records),
    );
  }
  if (change.entity === 'occurrence') {
    await deleteDuplicateOccurrences(transaction, change.records);
  }
  const records = await reapplyUnsentUpdates<(typeof change.records)[number]>(
    transaction,
    change.records,
  );
  return upsertRecords(transaction, change.entity, records);
}
