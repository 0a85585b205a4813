import {
  commitPhraseDeletion,
  commitPhraseDeletions,
  countPhrases,
  deletePhrase,
  getNextCard,
  getPhrase,
  getSource,
  savePhrase,
  undoPhraseDeletion,
} from '@core/corpus';
import {getLocalTime} from '@core/scheduler';
import {countRows, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

let database;
let source;
let phraseId;

beforeEach(async () => {
  database = await openTestDatabase();
  ({source} = await seedSource(database, {phrases: [{lemma: 'harbor'}]}));
  phraseId = await savePhrase(database, {lemma: 'harbor'}, 1);
});

test('a deleted Phrase disappears from every query at once', async () => {
  await deletePhrase(database, phraseId);
  expect(await getPhrase(database, phraseId)).toBeNull();
  expect(await countPhrases(database)).toBe(0);
  expect((await getSource(database, source.id)).phraseCount).toBe(0);
  expect(await getNextCard(database, getLocalTime(2), 20)).toBeNull();
});

test('an undone deletion loses nothing and sends nothing', async () => {
  const phrase = await getPhrase(database, phraseId);
  const changeCount = await countRows(database, 'changes');
  await deletePhrase(database, phraseId);
  await undoPhraseDeletion(database, phraseId);
  await commitPhraseDeletion(database, phraseId);
  expect(await getPhrase(database, phraseId)).toEqual(phrase);
  expect(await countRows(database, 'changes')).toBe(changeCount);
});

test.each([
  ['when the undo period ends', () => commitPhraseDeletion(database, phraseId)],
  ['at the next start', () => commitPhraseDeletions(database)],
])(
  'the Phrase, its Occurrences and its Card are removed %s',
  async (_name, commitDeletion) => {
    await deletePhrase(database, phraseId);
    await commitDeletion();
    for (const table of ['phrases', 'occurrences', 'cards']) {
      expect(await countRows(database, table)).toBe(0);
    }
  },
);

test('committing one deletion leaves another undoable', async () => {
  const otherId = await savePhrase(database, {lemma: 'calm'}, 1);
  await deletePhrase(database, phraseId);
  await deletePhrase(database, otherId);
  await commitPhraseDeletion(database, phraseId);
  await undoPhraseDeletion(database, otherId);
  expect(await getPhrase(database, otherId)).not.toBeNull();
});

test('saving the lemma during the undo period cancels the deletion', async () => {
  await deletePhrase(database, phraseId);
  await savePhrase(database, {lemma: 'harbor'}, 2);
  await commitPhraseDeletion(database, phraseId);
  expect(await getPhrase(database, phraseId)).not.toBeNull();
});

test('a new Phrase does not inherit the search terms of a deleted one', async () => {
  await deletePhrase(database, phraseId);
  await commitPhraseDeletion(database, phraseId);
  await savePhrase(database, {lemma: 'calm'}, 2);
  expect(await countPhrases(database, {searchText: 'harbor'})).toBe(0);
});
