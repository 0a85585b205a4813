import {findRecord, openDatabase} from '@core/db';
import {MIGRATIONS} from '@core/db/migrations';
import {openNodeConnection} from '@dev/node/databaseDriver';

test('a Card of schema version 6 opens as not imported', async () => {
  const connection = openNodeConnection(':memory:');
  const driver = {open: async () => connection};
  await openDatabase(driver, 'test', MIGRATIONS.slice(0, 6));
  await connection.execute(
    `INSERT INTO phrases (id, text, lemma, kind, definition_zh, definition_en, state, origin, is_favorite, created_at, updated_at)
     VALUES ('phrase', 'tide', 'tide', 'word', '', '', 'saved', 'manual', 0, 1, 1)`,
  );
  await connection.execute(
    "INSERT INTO cards (id, phrase_id, mode, is_suspended, created_at) VALUES ('card', 'phrase', 'recall', 1, 1)",
  );

  const database = await openDatabase(driver, 'test');

  expect(await findRecord(database, 'card', 'card')).toMatchObject({
    isSuspended: true,
    isImported: false,
  });
});
