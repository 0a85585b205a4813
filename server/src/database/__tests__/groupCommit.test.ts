import Sqlite from 'better-sqlite3';

import {createDatabase} from '../database';

function createFixture() {
  const statements = [];
  const connection = new Sqlite(':memory:', {
    verbose: sql => statements.push(sql),
  });
  connection.exec(`CREATE TABLE notes (
    text TEXT PRIMARY KEY,
    parent TEXT REFERENCES notes DEFERRABLE INITIALLY DEFERRED)`);
  const database = createDatabase(connection);
  onTestFinished(database.close);
  const insertNote = (text, parent = null) =>
    database.modify('INSERT INTO notes VALUES (?, ?)', [text, parent]);
  return {
    connection,
    statements,
    insertNote,
    listTexts: () =>
      database.selectAll('SELECT text FROM notes').map(row => row.text),
    async writeGroup(...works) {
      const results = await Promise.allSettled(
        works.map(database.writeInGroup),
      );
      return results.map(({status}) => status);
    },
  };
}

test('concurrent writes resolve after one shared commit', async () => {
  const {writeGroup, insertNote, statements} = createFixture();

  await writeGroup(
    () => insertNote('a'),
    () => insertNote('b'),
  );

  expect(statements.filter(sql => sql === 'COMMIT')).toHaveLength(1);
});

test('a write that throws is rolled back alone', async () => {
  const {writeGroup, insertNote, listTexts} = createFixture();

  const statuses = await writeGroup(
    () => insertNote('a'),
    () => ['b', 'a'].forEach(text => insertNote(text)),
    () => insertNote('c'),
  );

  expect(statuses).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(listTexts()).toEqual(['a', 'c']);
});

test('a failed commit rejects every write of its group', async () => {
  const {writeGroup, insertNote} = createFixture();

  const statuses = await writeGroup(
    () => insertNote('a'),
    () => insertNote('b', 'missing'),
  );

  expect(statuses).toEqual(['rejected', 'rejected']);
});

test('a rollback of the whole transaction acknowledges no write', async () => {
  const {connection, writeGroup, insertNote, listTexts} = createFixture();

  const statuses = await writeGroup(
    () => insertNote('a'),
    () => connection.exec("INSERT OR ROLLBACK INTO notes VALUES ('a', NULL)"),
    () => insertNote('c'),
  );

  expect(statuses).toEqual(['rejected', 'rejected', 'rejected']);
  expect(listTexts()).toEqual([]);
});
