import {listUserTables} from '../accountDeletion/repository';
import type {Database} from './database';

const NUMBER_BYTES = 8;

/** Returns the SQL expression for the size of the row `rowName` of a table. */
function buildSizeExpression(
  database: Database,
  tableName: string,
  rowName: string,
): string {
  return database
    .selectAll<{name: string; type: string}>(
      'SELECT name, type FROM pragma_table_info(?)',
      [tableName],
    )
    .map(({name, type}) =>
      type === 'TEXT' || type === 'BLOB'
        ? `ifnull(octet_length(${rowName}.${name}), 0)`
        : NUMBER_BYTES,
    )
    .join(' + ');
}

/** Sets `users.row_bytes` to the size of each user's rows in all tables. */
export function recountRowBytes(database: Database): void {
  const tableSizes = listUserTables(database).map(
    tableName =>
      `(SELECT ifnull(sum(${buildSizeExpression(database, tableName, tableName)}), 0)
        FROM ${tableName} WHERE user_id = users.id)`,
  );
  database.modify(`UPDATE users SET row_bytes = ${tableSizes.join(' + ')}`);
}

/**
 * Keeps `users.row_bytes` current. The triggers are temporary and derive from
 * the schema, so a new table or column counts without further work.
 */
export function trackRowBytes(database: Database): void {
  // Otherwise INSERT OR REPLACE fires no trigger for the row that it deletes.
  database.modify('PRAGMA recursive_triggers = ON');
  for (const tableName of listUserTables(database)) {
    const newSize = buildSizeExpression(database, tableName, 'new');
    const oldSize = buildSizeExpression(database, tableName, 'old');
    const triggers = [
      {event: 'insert', rowName: 'new', difference: newSize},
      {
        event: 'update',
        rowName: 'new',
        difference: `${newSize} - (${oldSize})`,
      },
      {event: 'delete', rowName: 'old', difference: `-(${oldSize})`},
    ];
    for (const {event, rowName, difference} of triggers) {
      database.modify(
        `CREATE TEMP TRIGGER ${tableName}_${event}_bytes AFTER ${event} ON ${tableName} BEGIN
           UPDATE users SET row_bytes = row_bytes + ${difference} WHERE id = ${rowName}.user_id;
         END`,
      );
    }
  }
}
