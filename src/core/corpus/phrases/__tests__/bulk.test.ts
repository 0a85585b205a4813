import {countRows, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

import {
  changePhrases,
  countPhrases,
  editPhrase,
  getPhrase,
  gradeCard,
  listPhraseIds,
  listPhrases,
  PHRASE_SORT_MODES,
  undoBulkSave,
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

async function applyAction(action, ids = phraseIds, options?) {
  const change = {action, phraseIds: ids};
  const {previousPhrases} = await changePhrases(database, change, 1, options);
  return previousPhrases.map(({id}) => id);
}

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

describe('the undo of a save', () => {
  const saveAll = () => changePhrases(database, {action: 'save', phraseIds}, 2);
  const getFirstPhrase = () => getPhrase(database, phraseIds[0]);

  test.each([
    ['a suggestion', []],
    ['a known Phrase', ['markKnown']],
    ['a known Phrase with a Card', ['save', 'markKnown']],
    ['a Phrase that was already saved', ['save']],
  ])('leaves %s as it was', async (_, earlierActions) => {
    for (const action of earlierActions) {
      await applyAction(action, [phraseIds[0]]);
    }
    const expectedPhrase = await getFirstPhrase();

    await undoBulkSave(database, await saveAll());

    expect(await getFirstPhrase()).toEqual(expectedPhrase);
  });

  test('keeps only the Phrase that was graded since', async () => {
    const result = await saveAll();
    const {card} = await getFirstPhrase();
    await gradeCard(
      database,
      {card, grade: 3, durationMs: 1},
      {now: 3, utcOffsetMinutes: 0},
    );

    await undoBulkSave(database, result);

    expect(await countPhrases(database, {state: 'saved'})).toBe(1);
    expect(await countRows(database, 'review_logs')).toBe(1);
  });

  test('keeps a Phrase that was edited since', async () => {
    const result = await saveAll();
    await editPhrase(database, phraseIds[0], {definitionZh: '词'}, 3);

    await undoBulkSave(database, result);

    expect((await getFirstPhrase()).state).toBe('saved');
  });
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
