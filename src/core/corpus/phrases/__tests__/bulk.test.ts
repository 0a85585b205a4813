import {countRows, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

import {
  changePhrases,
  countPhrases,
  getPhrase,
  listPhraseIds,
  listPhrases,
  PHRASE_SORT_MODES,
} from '../..';

const LEMMAS = Array.from({length: 60}, (_, index) => `word${index}`);

let database;
let source;
let phraseIds;

beforeEach(async () => {
  database = await openTestDatabase();
  const seed = await seedSource(database, {
    sentences: LEMMAS.map(lemma => `We learned ${lemma} today.`),
    phrases: LEMMAS.map(lemma => ({lemma})),
  });
  ({source} = seed);
  phraseIds = seed.phrases.map(phrase => phrase.id);
});

const applyAction = (action, ids = phraseIds, options?) =>
  changePhrases(database, {action, phraseIds: ids}, 1, options);

test('saving gives each Phrase a Card with its sentence', async () => {
  await applyAction('save');

  expect(await countRows(database, 'cards')).toBe(60);
  expect(await getPhrase(database, phraseIds[59])).toMatchObject({
    state: 'saved',
    card: {context: {text: 'We learned word59 today.'}},
  });
});

test('the result omits Phrases that are unchanged or deleted', async () => {
  await applyAction('save', [phraseIds[0]]);
  await applyAction('delete', [phraseIds[1]]);

  expect(await applyAction('save', phraseIds.slice(0, 3))).toEqual([
    phraseIds[2],
  ]);
});

test('unmarking restores saved and suggested Phrases', async () => {
  await applyAction('save', phraseIds.slice(0, 2));

  await applyAction('unmarkKnown', await applyAction('markKnown'));

  expect(await countPhrases(database, {state: 'saved'})).toBe(2);
  expect(await countPhrases(database, {state: 'suggested'})).toBe(58);
});

test('deleting removes the Cards and Occurrences too', async () => {
  await applyAction('save');

  await applyAction('delete', phraseIds.slice(1));

  expect(await countRows(database, 'cards')).toBe(1);
  expect(await countRows(database, 'occurrences')).toBe(1);
});

test('an abort keeps the committed batch and reports it', async () => {
  const controller = new AbortController();

  const changedIds = await applyAction('markKnown', phraseIds, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(changedIds).toEqual(phraseIds.slice(0, 25));
  expect(await countPhrases(database, {state: 'known'})).toBe(25);
});

test.each(PHRASE_SORT_MODES)(
  'the ids by %s are those of all pages of the list',
  async sortMode => {
    const query = {sourceId: source.id, searchText: 'word', sortMode};
    const firstPage = await listPhrases(database, query);
    const lastPage = await listPhrases(database, query, firstPage.nextCursor);

    expect(await listPhraseIds(database, query)).toEqual(
      [...firstPage.items, ...lastPage.items].map(({id}) => id),
    );
  },
);
