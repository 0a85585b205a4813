import {
  countPhrases,
  createFolder,
  deleteFolder,
  deletePhrase,
  editPhrase,
  moveSource,
  savePhrases,
} from '@core/corpus';
import {deleteRecords} from '@core/db';
import {countRows, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

let database;
let folderId;
let harbor;

function seedWords(lemmas, sourceFolderId = folderId) {
  return seedSource(database, {
    folderId: sourceFolderId,
    sentences: [lemmas.join(' ')],
    phrases: lemmas.map(lemma => ({lemma})),
  });
}

beforeEach(async () => {
  database = await openTestDatabase();
  folderId = await createFolder(database, 'Sea', 0);
  harbor = await seedWords(['quay', 'tide']);
  await seedWords(['tide', 'tiller']);
  await seedWords(['timber'], null);
});

afterEach(() => database.close());

test('a Phrase in two Sources of a Folder counts once', async () => {
  expect(await countPhrases(database, {folderId})).toBe(3);
});

test('a search, a Source and a Folder intersect', async () => {
  const filter = {folderId, sourceId: harbor.source.id, searchText: 'ti'};

  expect(await countPhrases(database, filter)).toBe(1);
});

test('a moved Source leaves only the shared Phrases in its old Folder', async () => {
  const newFolderId = await createFolder(database, 'Land', 0);

  await moveSource(database, harbor.source.id, newFolderId);

  expect(await countPhrases(database, {folderId})).toBe(2);
  expect(await countPhrases(database, {folderId: newFolderId})).toBe(2);
});

test('a deleted Source stops counting before it is purged', async () => {
  await database.write(transaction =>
    deleteRecords(transaction, 'source', [harbor.source.id]),
  );

  expect(await countRows(database, 'folder_phrases')).toBe(2);
  expect(await countPhrases(database)).toBe(3);
});

test("a Source's row that is deleted without a mark leaves its Folder", async () => {
  await database.write(transaction =>
    transaction.modify('sources', 'DELETE FROM sources'),
  );

  expect(await countRows(database, 'folder_phrases')).toBe(0);
});

test('a deleted Folder has no Phrases', async () => {
  await deleteFolder(database, folderId);

  expect(await countPhrases(database, {folderId})).toBe(0);
});

test('merged Phrases count once in a Folder', async () => {
  await editPhrase(database, harbor.phrases[0].id, {lemma: 'tiller'}, 1);

  expect(await countPhrases(database, {folderId})).toBe(2);
});

test('a Phrase that is pending deletion is in no count', async () => {
  await deletePhrase(database, harbor.phrases[1].id);

  expect(await countPhrases(database)).toBe(3);
  expect(await countPhrases(database, {folderId})).toBe(2);
  expect(await countPhrases(database, {searchText: 'ti'})).toBe(2);
});

describe('a state', () => {
  beforeEach(() =>
    savePhrases(
      database,
      [{lemma: 'quay'}, {lemma: 'tiller'}, {lemma: 'timber'}],
      1,
    ),
  );

  test.each([
    ['alone', () => ({}), 3],
    ['in a Folder', () => ({folderId}), 2],
    ['in a Source', () => ({sourceId: harbor.source.id}), 1],
    ['in a search of a Folder', () => ({folderId, searchText: 'ti'}), 1],
  ])('is counted %s', async (_, getFilter, expected) => {
    expect(await countPhrases(database, {...getFilter(), state: 'saved'})).toBe(
      expected,
    );
  });

  test('leaves out a Phrase that is pending deletion', async () => {
    await deletePhrase(database, harbor.phrases[0].id);

    expect(await countPhrases(database, {state: 'saved'})).toBe(2);
    expect(await countPhrases(database, {folderId, state: 'saved'})).toBe(1);
  });
});
