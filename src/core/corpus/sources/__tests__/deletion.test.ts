import {
  countPhrases,
  countSources,
  deleteSource,
  editPhrase,
  getNextCard,
  getPhrase,
  getSentence,
  getSource,
  listOccurrences,
  purgeDeletedSources,
  savePhrase,
  setPhraseFavorite,
} from '@core/corpus';
import {getLocalTime} from '@core/scheduler';
import {countRows, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';
import {createTestPlatform} from '@dev/testing/platform';

let database;
let source;
let sentence;
let phrase;

beforeEach(async () => {
  database = await openTestDatabase();
  ({
    source,
    sentences: [sentence],
    phrases: [phrase],
  } = await seedSource(database, {
    sentences: Array(250).fill('The tide rose.'),
    phrases: [{lemma: 'tide'}],
  }));
});

function deleteWithoutPurge() {
  const failingFiles = {delete: () => Promise.reject(new Error('I/O error'))};
  return deleteSource(database, failingFiles, source.id);
}

test('a deleted Source is invisible before it is purged', async () => {
  await deleteWithoutPurge();
  expect(await countSources(database)).toBe(0);
  expect(await getSource(database, source.id)).toBeNull();
  expect(await getSentence(database, sentence.id)).toBeNull();
});

test('a suggestion that occurs only in the deleted Source disappears', async () => {
  await deleteWithoutPurge();
  expect(await getPhrase(database, phrase.id)).toBeNull();
  expect(await countPhrases(database)).toBe(0);
});

test('a suggestion keeps its Occurrences in other Sources', async () => {
  await seedSource(database, {
    sentences: ['A low tide.'],
    phrases: [{lemma: 'tide'}],
  });
  await deleteWithoutPurge();
  expect(await getPhrase(database, phrase.id)).toMatchObject({
    occurrenceCount: 1,
    sourceCount: 1,
  });
  expect((await listOccurrences(database, phrase.id)).items).toMatchObject([
    {text: 'A low tide.'},
  ]);
});

test.each([
  ['saved', () => savePhrase(database, phrase, 1)],
  ['edited', () => editPhrase(database, phrase.id, {definitionZh: '潮'}, 1)],
  ['favorite', () => setPhraseFavorite(database, phrase.id, true)],
])('a Phrase that is %s outlives its Source', async (_name, changePhrase) => {
  await changePhrase();
  await deleteWithoutPurge();
  expect(await getPhrase(database, phrase.id)).toMatchObject({
    origin: 'manual',
    occurrenceCount: 0,
  });
});

test('a Card keeps its context', async () => {
  await savePhrase(database, phrase, 1);
  await deleteWithoutPurge();
  expect(await getNextCard(database, getLocalTime(2), 20)).toMatchObject({
    context: {text: 'The tide rose.', sourceTitle: source.title},
  });
});

test('a later purge removes the remaining rows and files', async () => {
  const {files} = createTestPlatform();
  await files.writeText(`sources/${source.id}/cache`, 'bytes');
  await deleteWithoutPurge();
  await purgeDeletedSources(database, files);
  expect(await files.listDirectory('sources')).toEqual([]);
  for (const table of ['sources', 'sentences', 'occurrences']) {
    expect(await countRows(database, table)).toBe(0);
  }
});
