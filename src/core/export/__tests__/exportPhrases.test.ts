import Papa from 'papaparse';

import {
  createFolder,
  deletePhrase,
  savePhrase,
  saveSnippet,
} from '@core/corpus';
import {deleteSyncedRecord} from '@core/db';
import {decodeText, listWords, readWordTable} from '@core/formats';
import {buildContext, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';
import {buildExportRequest} from '@dev/testing/export';

import {exportPhrases} from '..';

const TURN_DOWN = {
  lemma: 'turn down',
  forms: ['turned ... down'],
  reading: 'tɜːrn daʊn',
  definitionZh: 'v. 拒绝\nv. 调低',
  definitionEn: 'v. refuse',
  meaningZh: '拒绝',
};

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

const exportFile = (fields?, options?) =>
  exportPhrases(
    {database},
    buildExportRequest({format: 'table', ...fields}),
    options,
  );
const exportText = async fields =>
  Buffer.from((await exportFile(fields)).bytes).toString();
const exportTable = async (fields?) =>
  Papa.parse(await exportText(fields), {header: true, skipEmptyLines: true})
    .data;
const exportNotes = async () =>
  Papa.parse(await exportText({format: 'anki'}), {
    delimiter: ',',
    comments: '#',
    skipEmptyLines: true,
  }).data;
const exportWords = async fields =>
  (await exportTable(fields)).map(row => row.word);

const seedOffer = (fields?) =>
  seedSource(database, {
    title: 'The Offer',
    sentences: [
      {text: 'She turned the offer down.', translation: '她拒绝了。'},
    ],
    phrases: [TURN_DOWN],
    ...fields,
  });
const saveWord = (lemma, definitionZh = '') =>
  savePhrase(database, {lemma, definitionZh}, 1);

describe('the Phrases of an export', () => {
  test('are those that match the filter, in its order', async () => {
    await seedOffer();
    await saveWord('tide');
    await saveWord('ebb');

    expect(
      await exportWords({query: {state: 'saved', sortMode: 'alphabetical'}}),
    ).toEqual(['ebb', 'tide']);
  });

  test('are the selected ones that still exist', async () => {
    const phraseIds = [await saveWord('tide'), await saveWord('ebb')];
    await saveWord('wave');
    await deletePhrase(database, phraseIds[1]);

    expect(await exportWords({phraseIds})).toEqual(['tide']);
  });
});

describe('the sentence of an entry', () => {
  async function saveFromSecondSource() {
    const {source, sentences} = await seedOffer({
      sentences: ['He turned it down.'],
    });
    const context = buildContext(sentences[0], 'turned ... down');
    await savePhrase(database, {lemma: 'turn down', context}, 1);
    return source;
  }

  test("is the Card's, even after its Source is deleted", async () => {
    await seedOffer();
    const {id} = await saveFromSecondSource();
    await database.write(transaction =>
      deleteSyncedRecord(transaction, 'source', id),
    );

    expect(await exportTable()).toMatchObject([
      {sentence: 'He turned it down.'},
    ]);
  });

  test.each(['sourceId', 'folderId'])(
    'is from the %s of the filter',
    async field => {
      const folderId = await createFolder(database, 'Work', 1);
      const {source} = await seedOffer({folderId});
      await saveFromSecondSource();
      const query = {
        [field]: {sourceId: source.id, folderId}[field],
        sortMode: 'count',
      };

      expect(await exportTable({query})).toMatchObject([
        {sentence: 'She turned the offer down.'},
      ]);
    },
  );

  test('does not repeat a snippet', async () => {
    const [{id: sentenceId, text}] = (await seedOffer({phrases: []})).sentences;
    await saveSnippet(
      database,
      {
        start: {sentenceId, charOffset: 0},
        end: {sentenceId, charOffset: text.length},
      },
      1,
    );

    expect(await exportTable()).toMatchObject([{word: text, sentence: ''}]);
  });
});

describe('a spreadsheet', () => {
  test('has one column per detail', async () => {
    await seedOffer();

    expect(await exportTable()).toEqual([
      {
        word: 'turn down',
        definition: 'v. 拒绝\nv. 调低',
        pronunciation: '/tɜːrn daʊn/',
        sentence: 'She turned the offer down.',
        'meaning in context': '拒绝',
        translation: '她拒绝了。',
        source: 'The Offer',
      },
    ]);
  });

  test('imports as a word list', async () => {
    await seedOffer();

    const table = readWordTable(decodeText((await exportFile()).bytes));

    expect((await listWords(table, table.likelyColumns)).words).toMatchObject([
      {word: 'turn down', definition: 'v. 拒绝\nv. 调低'},
    ]);
  });

  test('has definitions in the explanation language', async () => {
    await seedOffer();

    expect(await exportTable({language: 'en'})).toMatchObject([
      {definition: 'v. refuse'},
    ]);
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-ing', "'-ing"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['＝1', "'＝1"],
    ['\t\r \u200b=1', "'=1"],
    ['a","=1', 'a","=1'],
  ])('keeps %j from running as a formula', async (text, definition) => {
    await saveWord('tide', text);

    expect(await exportTable()).toMatchObject([
      {definition, pronunciation: ''},
    ]);
  });
});

describe('an Anki file', () => {
  test('declares its separator, HTML and tags in file headers', async () => {
    expect(await exportText({format: 'anki'})).toBe(
      '\ufeff#separator:Comma\r\n#html:true\r\n#tags column:3\r\n',
    );
  });

  test('has a front, a back with the marked sentence, and a tag', async () => {
    await seedOffer();

    expect(await exportNotes()).toEqual([
      [
        'turn down',
        '/tɜːrn daʊn/<br>v. 拒绝<br>v. 调低<br><br>She <b>turned</b> the offer <b>down</b>.<br>她拒绝了。<br>句中义：拒绝<br><small>— The Offer</small>',
        'Phrasetrail::The_Offer',
      ],
    ]);
  });

  test("escapes HTML in the learner's text", async () => {
    await saveWord('r&d', '<img src=x>');

    expect(await exportNotes()).toEqual([
      ['r&amp;d', '&lt;img src=x&gt;', 'Phrasetrail'],
    ]);
  });

  test('writes the sign that starts a formula as an entity', async () => {
    await saveWord('sum', '=1+1');

    expect(await exportNotes()).toEqual([['sum', '&#61;1+1', 'Phrasetrail']]);
  });

  test('keeps a front that starts with # from being a comment', async () => {
    await seedOffer({phrases: [{lemma: '#1', state: 'saved'}]});

    expect((await exportNotes()).map(([front]) => front)).toEqual(['#1']);
  });
});

test('the file name has only the words of the title', async () => {
  const labels = {title: '../六级 100% #2', formatName: '表格'};

  expect((await exportFile({labels})).name).toBe(
    'Phrasetrail-六级-100-2-表格-20270310.csv',
  );
});

test('an abort rejects before the next batch', async () => {
  const phrases = Array.from({length: 250}, (_, index) => ({
    lemma: `word${index}`,
    state: 'saved',
  }));
  await seedOffer({phrases});
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  await expect(
    exportFile({}, {signal: controller.signal, onProgress}),
  ).rejects.toThrow('aborted');
  expect(onProgress).toHaveBeenCalledTimes(1);
});
