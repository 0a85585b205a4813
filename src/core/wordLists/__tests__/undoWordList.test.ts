import {
  editPhrase,
  findPhraseByLemma,
  gradeCard,
  markKnown,
  savePhrase,
  setPhraseFavorite,
} from '@core/corpus';
import {countRows, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';
import {importList} from '@dev/testing/wordLists';

import {listWordLists, undoUnfinishedWordLists, undoWordList} from '..';
import {setWordListResult, WORDS_PER_TRANSACTION} from '../repository';

let database;
const findPhrase = (lemma: string) => findPhraseByLemma(database, lemma);

beforeEach(async () => {
  database = await openTestDatabase();
});

test('removes every word that the list added', async () => {
  const words = Array.from(
    {length: WORDS_PER_TRANSACTION + 1},
    (_, index) => `tide${index}`,
  );
  const listId = await importList(database, words.join('\n'));

  expect(await undoWordList(database, listId)).toBe(0);

  expect(await countRows(database, 'phrases')).toBe(0);
  expect(await listWordLists(database)).toEqual([]);
});

test('reports progress after each transaction', async () => {
  const words = Array.from(
    {length: WORDS_PER_TRANSACTION + 1},
    (_, index) => `tide${index}`,
  );
  const listId = await importList(database, words.join('\n'));
  const onProgress = jest.fn();

  await undoWordList(database, listId, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test.each(['saved', 'known'])(
  'restores a suggestion that a %s list changed',
  async state => {
    await seedSource(database, {
      phrases: [{lemma: 'harbor', definitionZh: '海港'}],
    });
    const suggestion = await findPhrase('harbor');

    await undoWordList(
      database,
      await importList(database, 'harbor,港口', {state}),
    );

    expect(await findPhrase('harbor')).toEqual(suggestion);
  },
);

test('restores a saved Phrase whose definition the list filled', async () => {
  await savePhrase(database, {lemma: 'tide'}, 1000);
  const savedPhrase = await findPhrase('tide');

  await undoWordList(database, await importList(database, 'tide,潮汐'));

  expect(await findPhrase('tide')).toEqual(savedPhrase);
});

test.each([
  [
    'reviewed',
    ({card}) =>
      gradeCard(
        database,
        {card, grade: 3, durationMs: 1},
        {now: 9000, utcOffsetMinutes: 0},
      ),
  ],
  ['saved', phrase => savePhrase(database, phrase, 9000)],
  ['edited', ({id}) => editPhrase(database, id, {definitionZh: '潮'}, 9000)],
  ['favorited', ({id}) => setPhraseFavorite(database, id, true)],
  ['marked known', phrase => markKnown(database, phrase, 9000)],
])(
  'keeps a word that the learner has since %s',
  async (_name, changePhrase) => {
    const listId = await importList(database, 'tide\nquay');
    await changePhrase(await findPhrase('tide'));

    expect(await undoWordList(database, listId)).toBe(1);

    expect(await database.selectAll('SELECT lemma FROM phrases')).toEqual([
      {lemma: 'tide'},
    ]);
  },
);

test.each([
  ['earlier', 0, 1],
  ['later', 1, 0],
])(
  'a word of two lists stays until both are undone, the %s first',
  async (_name, firstIndex, secondIndex) => {
    const listIds = [
      await importList(database, 'tide'),
      await importList(database, 'tide', {state: 'known', now: 6000}),
    ];

    await undoWordList(database, listIds[firstIndex]);
    expect(await countRows(database, 'phrases')).toBe(1);

    await undoWordList(database, listIds[secondIndex]);
    expect(await countRows(database, 'phrases')).toBe(0);
  },
);

test('the next start undoes only an unfinished import', async () => {
  await importList(database, 'tide');
  await setWordListResult(database, await importList(database, 'quay'), null);

  await undoUnfinishedWordLists(database);

  expect(await database.selectAll('SELECT lemma FROM phrases')).toEqual([
    {lemma: 'tide'},
  ]);
});
