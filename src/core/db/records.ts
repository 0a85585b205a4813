import {
  decodeRow,
  encodeFields,
  type EntityName,
  getPresentColumns,
  type RecordFields,
  type RecordsByEntity,
  splitIntoBatches,
  TABLES,
} from '@phrasetrail/corpus';

import type {Queryable, Transaction} from './database';

/** Record access that bypasses the change log. A learner's edit goes through `syncedWrites`. */

export async function findRecord<Entity extends EntityName>(
  queryable: Queryable,
  entity: Entity,
  id: string,
): Promise<RecordsByEntity[Entity] | null> {
  const row = await queryable.selectOne(
    `SELECT * FROM ${TABLES[entity].name} WHERE id = ?`,
    [id],
  );
  return row && decodeRow(entity, row);
}

export async function insertRecords<Entity extends EntityName>(
  transaction: Transaction,
  entity: Entity,
  records: readonly RecordsByEntity[Entity][],
): Promise<void> {
  const {name, columns} = TABLES[entity];
  const columnNames = columns.map(column => column.name).join(', ');
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  for (const batch of splitIntoBatches(records)) {
    await transaction.modify(
      name,
      `INSERT INTO ${name} (${columnNames}) VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap(record => encodeFields(columns, record)),
    );
  }
}

export async function updateRecord<Entity extends EntityName>(
  transaction: Transaction,
  entity: Entity,
  id: string,
  fields: RecordFields<Entity>,
): Promise<void> {
  const {name} = TABLES[entity];
  const columns = getPresentColumns(entity, fields);
  const assignments = columns.map(column => `${column.name} = ?`).join(', ');
  await transaction.modify(
    name,
    `UPDATE ${name} SET ${assignments} WHERE id = ?`,
    [...encodeFields(columns, fields), id],
  );
}

export async function deleteRecord(
  transaction: Transaction,
  entity: EntityName,
  id: string,
): Promise<void> {
  const {name} = TABLES[entity];
  await transaction.modify(name, `DELETE FROM ${name} WHERE id = ?`, [id]);
}
