import {rotateEpoch} from '../../../server/src/sync/epoch';

/** Copies every table, and returns a function that restores the copy and changes the epoch. */
export function createBackup(database) {
  const tableNames = database
    .selectAll("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .map(row => row.name);
  for (const name of tableNames) {
    database.modify(
      `CREATE TEMP TABLE backup_${name} AS SELECT * FROM ${name}`,
    );
  }
  return function restoreBackup() {
    database.modify('PRAGMA foreign_keys = OFF');
    for (const name of tableNames) {
      database.modify(`DELETE FROM ${name}`);
      database.modify(`INSERT INTO ${name} SELECT * FROM backup_${name}`);
    }
    database.modify('PRAGMA foreign_keys = ON');
    rotateEpoch(database);
  };
}
