import type {DatabaseDriver} from '@core/platform';

import {createDatabase, type Database} from './database';
import {type Migration, MIGRATIONS} from './migrations';

/** It holds the table of 50,000 Phrases. op-sqlite's default is 2,000 KiB. */
const PAGE_CACHE_KIB = 32_768;

/** Opens the database file `name` and applies the migrations that it lacks. */
export async function openDatabase(
  driver: Pick<DatabaseDriver, 'open'>,
  name: string,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Database> {
  const connection = await driver.open(name);
  await connection.execute('PRAGMA journal_mode = WAL');
  await connection.execute('PRAGMA foreign_keys = ON');
  await connection.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  const database = createDatabase(connection);

  const [row] = await connection.execute('PRAGMA user_version');
  const storedVersion = Number(row?.user_version);
  if (storedVersion > migrations.length) {
    await database.close();
    throw new Error(
      `Database schema version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (const [offset, statements] of migrations
    .slice(storedVersion)
    .entries()) {
    await database.write(async () => {
      for (const statement of statements) {
        await connection.execute(statement);
      }
      await connection.execute(
        `PRAGMA user_version = ${storedVersion + offset + 1}`,
      );
    });
  }
  return database;
}
