import {
  countPhrases,
  createFolder,
  listOccurrences,
  listPhrases,
  PHRASE_SORT_MODES,
  savePhrase,
} from '@core/corpus';
import {buildContext, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function listAllPages(listPage, query) {
  const items = [];
  let cursor = null;
  do {
    const page = await listPage(database, query, cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

async function listLemmas(query) {
  const phrases = await listAllPages(listPhrases, {
    sortMode: 'alphabetical',
    ...query,
  });
  expect(await countPhrases(database, query)).toBe(phrases.length);
  return phrases.map(phrase => phrase.lemma);
}

const seedManualPhrases = phrases =>
  seedSource(database, {
    phrases: phrases.map(phrase => ({origin: 'manual', ...phrase})),
  });

test('a new account has no Phrases', async () => {
  expect(await listLemmas({})).toEqual([]);
});

describe('filters and sort modes', () => {
  let folderId;
  let source;

  beforeEach(async () => {
    folderId = await createFolder(database, 'Sea', 1);
    ({source} = await seedSource(database, {
      sentences: ['A mast and a tide.', 'A mast.'],
      phrases: [
        {lemma: 'mast', state: 'saved', updatedAt: 3},
        {lemma: 'tide', isFavorite: true, updatedAt: 1},
      ],
    }));
    await seedSource(database, {
      folderId,
      sentences: ['A tide.', 'A tide and a keel.'],
      phrases: [
        {lemma: 'tide'},
        {lemma: 'keel', kind: 'snippet', updatedAt: 2},
      ],
    });
  });

  test.each([
    [{sortMode: 'count'}, ['tide', 'mast', 'keel']],
    [{sortMode: 'recent'}, ['mast', 'keel', 'tide']],
    [{sortMode: 'alphabetical'}, ['keel', 'mast', 'tide']],
    [{state: 'saved'}, ['mast']],
    [{isFavorite: true}, ['tide']],
    [{isSnippet: true}, ['keel']],
    [{state: 'saved', isFavorite: true}, []],
  ])('%j lists %j', async (query, expectedLemmas) => {
    expect(await listLemmas(query)).toEqual(expectedLemmas);
  });

  test("a Folder lists its Sources' Phrases", async () => {
    expect(await listLemmas({folderId})).toEqual(['keel', 'tide']);
  });

  test("a Source's Phrases sort by their count in that Source", async () => {
    const {items} = await listPhrases(database, {
      sourceId: source.id,
      sortMode: 'count',
    });
    expect(items).toMatchObject([
      {lemma: 'mast', filteredOccurrenceCount: 2, occurrenceCount: 2},
      {lemma: 'tide', filteredOccurrenceCount: 1, occurrenceCount: 3},
    ]);
  });
});

describe('search', () => {
  beforeEach(() =>
    seedManualPhrases([
      {lemma: 'break the ice', definitionZh: '打破僵局'},
      {
        lemma: 'glacier',
        definitionZh: 'n.冰川',
        definitionEn: 'a river of ice',
      },
      {lemma: 'ice', definitionZh: '冰；冰块'},
      {lemma: 'give up', text: 'gave up', definitionZh: '（彻底）放弃'},
      {lemma: "o'clock", definitionEn: '点钟'},
      {lemma: 't-shirt', definitionZh: 'T恤衫'},
      {lemma: 'café'},
    ]),
  );

  test('lists the exact lemma, then other lemmas, then definitions', async () => {
    expect(await listLemmas({searchText: 'ice'})).toEqual([
      'ice',
      'break the ice',
      'glacier',
    ]);
  });

  test.each([
    ['GLA', ['glacier']],
    ['ｇｌａ', ['glacier']],
    ['gave', ['give up']],
    [' give  u', ['give up']],
    ['break ice', ['break the ice']],
    ['riv', ['glacier']],
    ['ri', []],
    ['o’cl', ["o'clock"]],
    ['t-sh', ['t-shirt']],
    ['cafe', ['café']],
    ['冰', ['glacier', 'ice']],
    ['僵局', ['break the ice']],
    ['局僵', []],
    ['弃', ['give up']],
    ['点钟', ["o'clock"]],
    ['T恤', ['t-shirt']],
  ])('%j finds %j', async (searchText, expectedLemmas) => {
    expect(await listLemmas({searchText})).toEqual(expectedLemmas);
  });

  test.each([
    '"',
    '*',
    '%',
    '😀',
    'ice OR gave',
    'lemma:ice',
    'x") OR ("ice',
    'x\0y',
  ])('%j is text, not query syntax', async searchText => {
    expect(await listLemmas({searchText})).toEqual([]);
  });
});

describe.each(PHRASE_SORT_MODES)('pages sorted by %s', sortMode => {
  const lemmas = Array.from(
    {length: 170},
    (_, index) => `${index % 2 ? 'sail' : 'oar'}${index}`,
  );
  let source;

  beforeEach(async () => {
    ({source} = await seedSource(database, {
      sentences: [lemmas.join(' '), lemmas.slice(60, 130).join(' ')],
      phrases: lemmas.map(lemma => ({lemma, definitionEn: 'used to sail'})),
    }));
  });

  test.each([
    ['the corpus', () => ({})],
    ['a search', () => ({searchText: 'sail'})],
    ['a Source', () => ({sourceId: source.id})],
  ])('hold each Phrase of %s once', async (_name, getFilter) => {
    const listedLemmas = await listLemmas({sortMode, ...getFilter()});
    expect(listedLemmas.sort()).toEqual([...lemmas].sort());
  });
});

describe('Occurrences', () => {
  test("begin with the Card's own and continue in reading order", async () => {
    const seed = {
      sentences: Array(25).fill('A tide.'),
      phrases: [{lemma: 'tide'}],
    };
    const sentences = [
      ...(await seedSource(database, seed)).sentences,
      ...(await seedSource(database, seed)).sentences,
    ];
    const [cardSentence] = sentences.splice(30, 1);
    const phraseId = await savePhrase(
      database,
      {lemma: 'tide', context: buildContext(cardSentence, 'tide')},
      1,
    );
    const occurrences = await listAllPages(listOccurrences, phraseId);
    expect(occurrences.map(({sentenceId}) => sentenceId)).toEqual(
      [cardSentence, ...sentences].map(({id}) => id),
    );
  });

  test('have their Source, Section and adjacent Sentences', async () => {
    const {phrases} = await seedSource(database, {
      title: 'Log',
      sentences: ['It was late.', 'The tide rose.', 'We set off.'],
      sections: [
        {title: 'Dusk', firstSentenceIndex: 0},
        {title: 'Night', firstSentenceIndex: 1},
      ],
      phrases: [{lemma: 'tide'}],
    });
    expect(
      (await listOccurrences(database, phrases[0].id)).items,
    ).toMatchObject([
      {
        sourceTitle: 'Log',
        sectionTitle: 'Night',
        previousText: 'It was late.',
        text: 'The tide rose.',
        nextText: 'We set off.',
      },
    ]);
  });
});
