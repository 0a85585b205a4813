import {
  countSources,
  deletePhrase,
  findPhraseByLemma,
  getNextCard,
  getReviewSummary,
  markKnown,
  savePhrase,
} from '@core/corpus';
import {createCsvWriter} from '@core/export/csv';
import {decodeText} from '@core/formats';
import {countRows, parseLocalTime, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';
import {createFakeDictionary} from '@dev/testing/lookup';
import {importList} from '@dev/testing/wordLists';

import {listWordLists} from '..';
import {WORDS_PER_TRANSACTION} from '../repository';

const TIME = parseLocalTime('2026-03-02T10:00+08:00');

let database;
const findPhrase = (lemma: string) => findPhraseByLemma(database, lemma);
const getLastResult = async () => (await listWordLists(database))[0].result;

beforeEach(async () => {
  database = await openTestDatabase();
});

test('a CSV from Excel on Chinese Windows gives the Phrases of the clean file, each once', async () => {
  // "港口" and "潮汐" in GBK.
  const [harbor, tide] = ['\xb8\xdb\xbf\xda', '\xb3\xb1\xcf\xab'];
  const bytes = Buffer.from(
    `WORD;Definition\r\nharbor;${harbor}\r\n;\r\ntide;${tide}\r\nharbor;${harbor}\r\n`,
    'latin1',
  );
  const cleanDatabase = await openTestDatabase();
  const sql =
    'SELECT text, lemma, definition_zh, state FROM phrases ORDER BY id';

  await importList(database, decodeText(bytes));
  await importList(cleanDatabase, 'word,definition\nharbor,港口\ntide,潮汐');

  expect(await database.selectAll(sql)).toHaveLength(2);
  expect(await database.selectAll(sql)).toEqual(
    await cleanDatabase.selectAll(sql),
  );
});

test.each(['anki', 'table'])(
  'reads the %s export of this app',
  async format => {
    const writer = createCsvWriter(format, {contextMeaning: ''});
    await writer.addEntry({
      headword: '-ward',
      pronunciation: '/wərd/',
      definition: '=toward\n向……',
      sentence: '',
      spans: [],
      contextMeaning: '',
      translation: '',
      sourceTitle: '',
    });

    await importList(database, decodeText((await writer.finishFile()).bytes));

    expect(await findPhrase('-ward')).toMatchObject({
      reading: 'wərd',
      definitionZh: '=toward\n向……',
    });
  },
);

test('the result accounts for every row', async () => {
  await savePhrase(database, {lemma: 'quay'}, 1000);

  await importList(database, 'word,definition\ntide,\nTide,\nquay,\n,港口');

  expect(await getLastResult()).toEqual({
    added: {count: 1, examples: ['tide']},
    repeated: {count: 1, examples: ['Tide']},
    existing: {count: 1, examples: ['quay']},
    noWord: {count: 1, examples: ['港口']},
  });
});

test('a repeated word gets the definitions of all its rows', async () => {
  await importList(database, 'bow,船头\nbow,鞠躬');

  expect((await findPhrase('bow')).definitionZh).toBe('船头\n鞠躬');
});

test('only a missing definition comes from the lexicon', async () => {
  const lexicon = createFakeDictionary({tide: ['潮汐'], quay: ['码头']});

  await importList(database, 'word,definition\ntide,\nquay,埠头', {lexicon});

  expect((await findPhrase('tide')).definitionZh).toBe('n. 潮汐');
  expect((await findPhrase('quay')).definitionZh).toBe('埠头');
});

test('a suggestion takes the definition of the list and keeps its Occurrences', async () => {
  await seedSource(database, {
    phrases: [{lemma: 'harbor', definitionZh: '海港'}],
  });

  await importList(database, 'harbor,港口');

  expect(await findPhrase('harbor')).toMatchObject({
    state: 'saved',
    definitionZh: '港口',
    occurrenceCount: 1,
  });
});

test('a saved Phrase keeps its definition and its Card', async () => {
  await savePhrase(database, {lemma: 'tide', definitionZh: '我的释义'}, 1000);
  const savedPhrase = await findPhrase('tide');

  await importList(database, 'tide,潮汐');

  expect(await findPhrase('tide')).toEqual(savedPhrase);
});

test('a word that is pending deletion is added again', async () => {
  await deletePhrase(
    database,
    await savePhrase(database, {lemma: 'tide'}, 1000),
  );

  await importList(database, 'tide,潮汐');

  expect(await findPhrase('tide')).toMatchObject({origin: 'imported'});
});

test('a list to learn skips a known word', async () => {
  await markKnown(database, {lemma: 'tide'}, 1000);

  await importList(database, 'tide');

  expect((await findPhrase('tide')).state).toBe('known');
  expect(await getLastResult()).toHaveProperty('alreadyKnown.count', 1);
});

test('a known list creates no Card', async () => {
  await importList(database, 'tide', {state: 'known'});

  expect(await findPhrase('tide')).toMatchObject({state: 'known', card: null});
});

test('a known list skips a word that the learner saved', async () => {
  await savePhrase(database, {lemma: 'tide'}, 1000);

  await importList(database, 'tide', {state: 'known'});

  expect((await findPhrase('tide')).state).toBe('saved');
  expect(await getLastResult()).toHaveProperty('stillLearning.count', 1);
});

test('imported words enter review within the daily limit', async () => {
  await importList(database, 'tide\nquay\nkeel');

  expect(await getReviewSummary(database, TIME, 2)).toMatchObject({
    newCount: 2,
    waitingNewCount: 1,
  });
});

test.each(['mast', 'keel'])(
  '"%s", saved after the import, is reviewed before the list',
  async lemma => {
    await importList(database, 'tide\nquay\nkeel');

    await savePhrase(database, {lemma}, 9000);

    expect((await getNextCard(database, TIME, 20)).phrase.lemma).toBe(lemma);
  },
);

test('the Cards of a long list have its order', async () => {
  const words = Array.from(
    {length: WORDS_PER_TRANSACTION + 1},
    (_, index) => `tide${index}`,
  ).reverse();

  await importList(database, words.join('\n'));

  const rows = await database.selectAll(
    'SELECT lemma FROM cards JOIN phrases ON phrases.id = phrase_id ORDER BY cards.id',
  );
  expect(rows.map(row => row.lemma)).toEqual(words);
});

test('a list is not a Source', async () => {
  await importList(database, 'tide');

  expect(await countSources(database)).toBe(0);
});

test('a cancelled import leaves nothing', async () => {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };

  await expect(importList(database, 'tide\nquay', options)).rejects.toThrow(
    'aborted',
  );

  expect(await countRows(database, 'phrases')).toBe(0);
  expect(await countRows(database, 'word_lists')).toBe(0);
});
