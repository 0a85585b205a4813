import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {openEmbeddings} from '../openEmbeddings';

const lexicon = openLexicon(LEXICON_DIRECTORY);
const embeddings = openEmbeddings(lexicon);

afterAll(() => {
  embeddings.close();
  lexicon.close();
});

function createTerm(lemma, definitions = {}) {
  return {lemma, definitionZh: '', definitionEn: '', ...definitions};
}

async function listSimilarLemmas(text, definitions?) {
  const links = await embeddings.findSimilarLemmas(
    createTerm(text, definitions),
  );
  return links.map(({lemma}) => lemma);
}

test.each([
  ['put off', 'postpone'],
  ['postpone', 'put off'],
  ['huge', 'enormous'],
  ['on purpose', 'deliberately'],
  ['salaries', 'wage'],
])('"%s" links to "%s"', async (lemma, expected) => {
  expect(await listSimilarLemmas(lemma)).toContain(expected);
});

test.each([
  ['put off', 'put on'],
  ['give up', 'give'],
  ['spill the beans', 'bean'],
])(
  '"%s" does not link to "%s", which only shares a word',
  async (lemma, other) => {
    expect(await listSimilarLemmas(lemma)).not.toContain(other);
  },
);

test.each([{definitionZh: '把事情推迟'}, {definitionEn: 'to delay or defer'}])(
  'a phrase outside the lexicon links by its definition %j',
  async definitions => {
    expect(await listSimilarLemmas('punt it to friday', definitions)).toContain(
      'postpone',
    );
  },
);

test.each(['zzqx vvk', 'constructor zz', '😀'])(
  '"%s" without a definition has no links',
  async lemma => {
    expect(await listSimilarLemmas(lemma)).toEqual([]);
  },
);

test('the index and a direct comparison give the same score', async () => {
  const [{lemma, score}] = await embeddings.findSimilarLemmas(
    createTerm('put off'),
  );
  expect(
    embeddings.scoreTerms(createTerm(lemma), createTerm('put off')),
  ).toBeCloseTo(score, 5);
});

test.each([
  ['borrow', 'lend'],
  ['hot', 'chilly'],
  ['turn on', 'turn off'],
  ['willing', 'reluctant'],
])('"%s" and "%s" are opposites', (left, right) => {
  expect(embeddings.areOpposites(left, right)).toBe(true);
});

test.each([
  ['huge', 'vast'],
  ['fill in', 'fill out'],
  ['flammable', 'inflammable'],
  ['valuable', 'invaluable'],
])('"%s" and "%s" are not opposites', (left, right) => {
  expect(embeddings.areOpposites(left, right)).toBe(false);
});

test('missing files fail the first query and not the start', () => {
  const missing = openEmbeddings({
    coreFile: {filePath: '/missing/build/core.sqlite'},
  });
  expect(() => missing.isIndexed('huge')).toThrow('build:lexicon');
});
