import {
  decodeRow,
  encodeFields,
  type EntityName,
  getPresentColumns,
  type RecordFields,
  type RecordsByEntity,
  TABLES,
} from '@phrasetrail/corpus';

import {reserveRevisions} from './revisions';
import type {UserScope} from './userScope';

/** Each write assigns a new revision, so devices pull the row. Call them in `database.write`. */

/** Returns the records whose fields equal all those of `filter`. */
export function findRecords<Entity extends EntityName>(
  {database, userId}: UserScope,
  entity: Entity,
  filter: RecordFields<Entity>,
): RecordsByEntity[Entity][] {
  const columns = getPresentColumns(entity, filter);
  const conditions = columns.map(column => ` AND ${column.name} = ?`).join('');
  return database
    .selectAll(
      `SELECT * FROM ${TABLES[entity].name} WHERE user_id = ?${conditions}`,
      [userId, ...encodeFields(columns, filter)],
    )
    .map(row => decodeRow(entity, row));
}

export function findRecord<Entity extends EntityName>(
  {database, userId}: UserScope,
  entity: Entity,
  id: string,
): RecordsByEntity[Entity] | null {
  const row = database.selectOne(
    `SELECT * FROM ${TABLES[entity].name} WHERE user_id = ? AND id = ?`,
    [userId, id],
  );
  return row && decodeRow(entity, row);
}

export function hasRecord(
  {database, userId}: UserScope,
  entity: EntityName,
  id: string,
): boolean {
  const row = database.selectOne(
    `SELECT 1 FROM ${TABLES[entity].name} WHERE user_id = ? AND id = ?`,
    [userId, id],
  );
  return row !== null;
}

export function insertRecords<Entity extends EntityName>(
  scope: UserScope,
  entity: Entity,
  records: readonly RecordsByEntity[Entity][],
): void {
  const {name, columns} = TABLES[entity];
  const sql = `INSERT INTO ${name} (user_id, revision, ${columns.map(column => column.name).join(', ')})
    VALUES (?, ?, ${columns.map(() => '?').join(', ')})`;
  const firstRevision = reserveRevisions(scope, records.length);
  for (const [index, record] of records.entries()) {
    scope.database.modify(sql, [
      scope.userId,
      firstRevision + index,
      ...encodeFields(columns, record),
    ]);
  }
}

export function updateRecord<Entity extends EntityName>(
  scope: UserScope,
  entity: Entity,
  id: string,
  fields: RecordFields<Entity>,
): void {
  const columns = getPresentColumns(entity, fields);
  const assignments = columns.map(column => `, ${column.name} = ?`).join('');
  scope.database.modify(
    `UPDATE ${TABLES[entity].name} SET revision = ?${assignments} WHERE user_id = ? AND id = ?`,
    [
      reserveRevisions(scope, 1),
      ...encodeFields(columns, fields),
      scope.userId,
      id,
    ],
  );
}

/** Makes every device pull the unchanged record again. */
export function touchRecord(
  scope: UserScope,
  entity: EntityName,
  id: string,
): void {
  updateRecord(scope, entity, id, {});
}
