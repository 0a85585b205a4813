import {buildPhraseRecord} from '../../../dev/testing/studyRecords';
import {openDatabase} from '../../database/openDatabase';
import {openEmbeddings} from '../../embeddings/openEmbeddings';
import {compareLinks} from '../../embeddings/searchMatrices';
import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {createLogger} from '../../logger';
import {insertRecords, updateRecord} from '../../records/repository';
import {isAtRowLimit} from '../../records/rowLimit';
import {findOrCreateUser} from '../../users/repository';
import {findOwnTerms} from '../ownTerms';
import {createPhraseIndex} from '../phraseIndex';

const CENTER = {lemma: 'huge', definitionZh: '', definitionEn: ''};
const RELATED = {
  definitionZh: '巨大的；庞大的',
  definitionEn: 'enormous, vast, immense in size',
};
const UNRELATED = {definitionZh: '勺子', definitionEn: 'a spoon for soup'};
const SYNONYM = buildPhraseRecord('mega-sized zorb', RELATED);

const lexicon = openLexicon(LEXICON_DIRECTORY);
const embeddings = openEmbeddings(lexicon);

afterEach(() => vi.restoreAllMocks());
afterAll(() => {
  embeddings.close();
  lexicon.close();
});

function createAccount(phrases) {
  const database = openDatabase(':memory:');
  onTestFinished(database.close);
  const userId = findOrCreateUser(database, 'member@example.com', 0).id;
  const config = {maxRowBytesPerUser: Infinity};
  const logger = createLogger('error');
  const context = {config, database, embeddings, logger, userId};
  insertRecords(context, 'phrase', phrases);
  return {...context, phraseIndex: createPhraseIndex(context)};
}

async function listLinkedLemmas(account) {
  const indexedLemmas = await embeddings.findSimilarLemmas(CENTER);
  const terms = await findOwnTerms(account, CENTER, indexedLemmas);
  return terms.map(({lemma}) => lemma);
}

async function createEmbeddedAccount(phrases) {
  const account = createAccount(phrases);
  await listLinkedLemmas(account);
  return account;
}

test.each([
  ['in the index', buildPhraseRecord('enormous', {})],
  ['outside the lexicon', SYNONYM],
  ['outside the index', buildPhraseRecord('humongous', {})],
  ['that is an inflection', buildPhraseRecord('vastest', {})],
])('a Phrase %s links', async (_, phrase) => {
  expect(await listLinkedLemmas(createAccount([phrase]))).toEqual([
    phrase.lemma,
  ]);
});

test('the answer is the best 12 of a comparison with each of 600 Phrases', async () => {
  const words = ['spoon', 'wide', 'large', 'vast', 'enormous'];
  const glosses = ['勺子', '宽', '大', '庞大的', '巨大的'];
  const phrases = Array.from({length: 600}, (_, index) => {
    const [a, b, c, d] = index.toString(5).padStart(4, '0');
    return buildPhraseRecord(`zorb${index}`, {
      definitionZh: `${glosses[a]}；${glosses[b]}`,
      definitionEn: `${words[c]} ${words[d]}`,
    });
  });
  const expected = phrases
    .map(phrase => ({...phrase, score: embeddings.scoreTerms(CENTER, phrase)}))
    .sort(compareLinks)
    .slice(0, 12)
    .map(({lemma}) => lemma);

  expect(await listLinkedLemmas(createAccount(phrases))).toEqual(expected);
});

test.each(['enormous', SYNONYM.lemma])(
  'the snippet "%s" is left out',
  async lemma => {
    const snippet = buildPhraseRecord(lemma, {...RELATED, kind: 'snippet'});
    expect(await listLinkedLemmas(createAccount([snippet]))).toEqual([]);
  },
);

test("another user's definition of a lemma has no effect", async () => {
  const account = await createEmbeddedAccount([SYNONYM]);
  const userId = findOrCreateUser(account.database, 'lin@example.com', 0).id;
  const otherAccount = {...account, userId};
  insertRecords(otherAccount, 'phrase', [{...SYNONYM, ...UNRELATED}]);

  expect(await listLinkedLemmas(otherAccount)).toEqual([]);
});

test('concurrent searches each get the whole answer', async () => {
  const account = createAccount([SYNONYM]);
  expect(await Promise.all([account, account].map(listLinkedLemmas))).toEqual([
    [SYNONYM.lemma],
    [SYNONYM.lemma],
  ]);
});

describe('after a search', () => {
  test('a new Phrase links', async () => {
    const account = await createEmbeddedAccount([
      buildPhraseRecord('zorb', UNRELATED),
    ]);
    insertRecords(account, 'phrase', [SYNONYM]);

    expect(await listLinkedLemmas(account)).toEqual([SYNONYM.lemma]);
  });

  test.each([
    ['a related definition adds the Link', UNRELATED, RELATED, ['zorb']],
    ['an unrelated definition removes the Link', RELATED, UNRELATED, []],
    ['a new lemma keeps the Link', RELATED, {lemma: 'zorbic'}, ['zorbic']],
  ])('%s', async (_, definitions, fields, expected) => {
    const phrase = buildPhraseRecord('zorb', definitions);
    const account = await createEmbeddedAccount([phrase]);
    updateRecord(account, 'phrase', phrase.id, fields);

    expect(await listLinkedLemmas(account)).toEqual(expected);
  });

  test('a deleted Phrase has no Link', async () => {
    const account = await createEmbeddedAccount([SYNONYM]);
    account.database.modify('DELETE FROM phrases');

    expect(await listLinkedLemmas(account)).toEqual([]);
  });

  test('a restart and a new state embed no Phrase again', async () => {
    const account = await createEmbeddedAccount([SYNONYM]);
    updateRecord(account, 'phrase', SYNONYM.id, {state: 'known'});
    const embedTerm = vi.spyOn(embeddings, 'embedTerm');

    await listLinkedLemmas({
      ...account,
      phraseIndex: createPhraseIndex(account),
    });

    expect(embedTerm.mock.calls).toEqual([[CENTER]]);
  });

  test('a new lexicon embeds the Phrases again', async () => {
    const account = await createEmbeddedAccount([SYNONYM]);
    vi.spyOn(embeddings, 'getVersion').mockReturnValue('next');
    const embedTerm = vi.spyOn(embeddings, 'embedTerm');

    await listLinkedLemmas({
      ...account,
      phraseIndex: createPhraseIndex(account),
    });

    expect(embedTerm.mock.calls).toMatchObject([[RELATED], [CENTER]]);
  });
});

describe('the storage limit', () => {
  const readRowBytes = ({database}) =>
    database.selectOne('SELECT row_bytes FROM users').row_bytes;

  test('counts each byte of a vector', async () => {
    const account = await createEmbeddedAccount([SYNONYM]);
    const previousBytes = readRowBytes(account);

    account.database.modify(
      'UPDATE phrase_embeddings SET vector = zeroblob(length(vector) + 100)',
    );

    expect(readRowBytes(account)).toBe(previousBytes + 100);
  });

  test('is not reached by embedding a nearly full account', async () => {
    const account = createAccount([SYNONYM]);
    account.config.maxRowBytesPerUser = readRowBytes(account) + 1;

    await listLinkedLemmas(account);

    expect(isAtRowLimit(account)).toBe(false);
  });

  test('defers a Link only until there is room', async () => {
    const account = createAccount([SYNONYM]);
    account.config.maxRowBytesPerUser = 1;
    await listLinkedLemmas(account);

    account.config.maxRowBytesPerUser = Infinity;

    expect(await listLinkedLemmas(account)).toEqual([SYNONYM.lemma]);
  });
});

test.each(['phrases', 'users'])(
  'a search succeeds if %s are deleted while it embeds',
  async tableName => {
    const {database, phraseIndex, userId} = createAccount([SYNONYM]);

    const search = phraseIndex.findSimilarLemmas(userId, CENTER);
    database.modify(`DELETE FROM ${tableName}`);

    expect(await search).toEqual([]);
  },
);
