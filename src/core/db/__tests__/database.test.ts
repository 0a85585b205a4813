import {openTestDatabase} from '@dev/testing/database';

import {findRecord, insertSyncedRecords} from '..';

const folder = {id: 'folder-1', name: '美剧', sortMode: 'added', createdAt: 1};

function insertFolderAndFail(database) {
  return database.write(async transaction => {
    await insertSyncedRecords(transaction, 'folder', [folder]);
    throw new Error('write failed');
  });
}

test('a failed write leaves no change-log row', async () => {
  const database = await openTestDatabase();

  await expect(insertFolderAndFail(database)).rejects.toThrow('write failed');

  expect(await database.selectAll('SELECT * FROM changes')).toEqual([]);
});

test('a concurrent read does not see an uncommitted write', async () => {
  const database = await openTestDatabase();

  const [, read] = await Promise.allSettled([
    insertFolderAndFail(database),
    findRecord(database, 'folder', folder.id),
  ]);

  expect(read).toEqual({status: 'fulfilled', value: null});
});

test('a commit reports the tables that it changed', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write(transaction =>
    insertSyncedRecords(transaction, 'folder', [folder]),
  );

  expect(listener).toHaveBeenCalledWith(
    new Set(['folders', 'sources', 'changes']),
  );
});
