import {
  findPhraseByLemma,
  getSourceVocabulary,
  listPhrases,
  markKnown,
  savePhrase,
  savePhrases,
} from '@core/corpus';
import {seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

let database;
let source;

beforeEach(async () => {
  database = await openTestDatabase();
  await seedSource(database, {
    sentences: ['They set off early.'],
    phrases: [{lemma: 'set off', usefulness: 60}],
  });
  ({source} = await seedSource(database, {
    wordCount: 50,
    sentences: [
      'We set off at dawn.',
      'The keel creaked.',
      'A gale hit the keel.',
      'The keel held.',
    ],
    phrases: [
      {lemma: 'set off', meaningZh: '出发'},
      {lemma: 'keel', usefulness: 20},
      {lemma: 'gale', usefulness: 22},
    ],
  }));
});

const getVocabulary = () => getSourceVocabulary(database, source);
const getLemmas = phrases => phrases.map(({lemma}) => lemma);

test('a count decides only between Phrases of similar usefulness', async () => {
  expect(getLemmas((await getVocabulary()).suggestions)).toEqual([
    'set off',
    'keel',
    'gale',
  ]);
});

test('the known share leaves out each Occurrence of a suggestion', async () => {
  expect((await getVocabulary()).knownPercent).toBe(90);
});

test('a known Phrase raises the known share', async () => {
  await markKnown(database, {lemma: 'keel'}, 1);
  expect((await getVocabulary()).knownPercent).toBe(96);
});

test('a saved Phrase does not count as known', async () => {
  await savePhrase(database, {lemma: 'keel'}, 1);
  expect((await getVocabulary()).knownPercent).toBe(90);
});

test('only a Phrase saved from another Source is met again', async () => {
  await savePhrases(database, [{lemma: 'set off'}, {lemma: 'keel'}], 1);
  expect(await getVocabulary()).toMatchObject({
    recurringCount: 1,
    recurringPhrases: [{lemma: 'set off'}],
  });
});

test('a suggestion is saved with its sentence in this Source', async () => {
  await savePhrases(database, (await getVocabulary()).suggestions, 1);
  const {card} = await findPhraseByLemma(database, 'set off');
  expect(card.context).toMatchObject({
    text: 'We set off at dawn.',
    meaningZh: '出发',
  });
});

test('each context is the first, also late in a long Source', async () => {
  ({source} = await seedSource(database, {
    sentences: [
      'A mast rose.',
      ...Array(600).fill('It rained.'),
      'The mast hit a reef.',
      'The reef held.',
    ],
    phrases: [
      {lemma: 'mast', usefulness: 2},
      {lemma: 'reef', usefulness: 1},
    ],
  }));
  const {suggestions} = await getVocabulary();
  expect(suggestions.map(({context}) => context.text)).toEqual([
    'A mast rose.',
    'The mast hit a reef.',
  ]);
});

test('known Phrases come last in the order by usefulness', async () => {
  await markKnown(database, {lemma: 'set off'}, 1);
  const {items} = await listPhrases(database, {sortMode: 'usefulness'});
  expect(getLemmas(items)).toEqual(['keel', 'gale', 'set off']);
});
