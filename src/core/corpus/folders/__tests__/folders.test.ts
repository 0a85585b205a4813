import {
  createFolder,
  deleteFolder,
  getSource,
  listFolders,
  moveSource,
  renameFolder,
  setFolderSortMode,
} from '@core/corpus';
import {seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

let database;
let folderId;

beforeEach(async () => {
  database = await openTestDatabase();
  folderId = await createFolder(database, '  通勤 ', 1);
});

test('a name is trimmed', async () => {
  expect(await listFolders(database)).toMatchObject([{name: '通勤'}]);
});

test('a name can have 60 characters', async () => {
  await renameFolder(database, folderId, '书'.repeat(60));
  expect(await listFolders(database)).toMatchObject([{name: '书'.repeat(60)}]);
});

test.each(['', ' \u3000', 'x'.repeat(61)])(
  'the name %j is refused',
  async name => {
    const error = {code: 'invalidFolderName'};
    await expect(createFolder(database, name, 2)).rejects.toMatchObject(error);
    await expect(renameFolder(database, folderId, name)).rejects.toMatchObject(
      error,
    );
  },
);

test('each Folder keeps its own sort mode', async () => {
  await createFolder(database, 'Novels', 2);
  await setFolderSortMode(database, folderId, 'title');
  expect(await listFolders(database)).toMatchObject([
    {sortMode: 'title'},
    {sortMode: 'added'},
  ]);
});

test('a Folder counts the Sources moved into it', async () => {
  await seedSource(database);
  const {source} = await seedSource(database);
  await moveSource(database, source.id, folderId);
  expect(await listFolders(database)).toMatchObject([{sourceCount: 1}]);
});

test('deleting a Folder keeps its Sources', async () => {
  const {source} = await seedSource(database, {folderId});
  await deleteFolder(database, folderId);
  expect(await getSource(database, source.id)).toMatchObject({folderId: null});
});

test('a move into a deleted Folder is refused', async () => {
  const {source} = await seedSource(database);
  await deleteFolder(database, folderId);
  await expect(moveSource(database, source.id, folderId)).rejects.toMatchObject(
    {code: 'notFound'},
  );
});
