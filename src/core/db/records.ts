import {
  decodeRow,
  encodeFields,
  type EntityName,
  getPresentColumns,
  type RecordFields,
  type RecordsByEntity,
  TABLES,
} from '@phrasetrail/corpus';

import type {Queryable, Transaction} from './database';
import {getTablesAffectedByDelete} from './tableNames';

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

/** `conflictClause` is an SQL `ON CONFLICT` clause. Without one, a duplicate id is an error. */
export async function insertRecords<Entity extends EntityName>(
  transaction: Transaction,
  entity: Entity,
  records: readonly RecordsByEntity[Entity][],
  conflictClause = '',
): Promise<void> {
  const {name, columns} = TABLES[entity];
  const columnNames = columns.map(column => column.name).join(', ');
  const values = columns.map((_, index) => `value ->> ${index}`).join(', ');
  // One JSON parameter is faster than binding each value. SQLite requires a WHERE before ON CONFLICT.
  await transaction.modify(
    name,
    `INSERT INTO ${name} (${columnNames}) SELECT ${values} FROM json_each(?) WHERE true ${conflictClause}`,
    [JSON.stringify(records.map(record => encodeFields(columns, record)))],
  );
}

/** Inserts or overwrites `records`. An identical row is not written, so no trigger fires. */
export function upsertRecords<Entity extends EntityName>(
  transaction: Transaction,
  entity: Entity,
  records: readonly RecordsByEntity[Entity][],
): Promise<void> {
  const names = TABLES[entity].columns
    .map(column => column.name)
    .filter(name => name !== 'id');
  const stored = `(${names.join(', ')})`;
  const incoming = `(${names.map(name => `excluded.${name}`).join(', ')})`;
  return insertRecords(
    transaction,
    entity,
    records,
    `ON CONFLICT (id) DO UPDATE SET ${stored} = ${incoming} WHERE ${stored} IS NOT ${incoming}`,
  );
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

/** A Source is only marked, because its rows are too many for one transaction. */
export async function deleteRecords(
  transaction: Transaction,
  entity: EntityName,
  ids: readonly string[],
): Promise<void> {
  const {name} = TABLES[entity];
  const action =
    entity === 'source'
      ? 'UPDATE sources SET is_deleted = 1'
      : `DELETE FROM ${name}`;
  await transaction.modify(
    getTablesAffectedByDelete(name),
    `${action} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}
