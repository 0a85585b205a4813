import {buildPhraseRecord} from '../../../dev/testing/studyRecords';
import {openDatabase} from '../../database/openDatabase';
import {openEmbeddings} from '../../embeddings/openEmbeddings';
import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {insertRecords} from '../../records/repository';
import {findOrCreateUser} from '../../users/repository';
import {findOwnTerms} from '../ownTerms';

const NO_DEFINITIONS = {definitionZh: '', definitionEn: ''};
const CENTER = {lemma: 'huge', ...NO_DEFINITIONS};
const SYNONYM = buildPhraseRecord('mega-sized zorb', {
  definitionZh: '巨大的；庞大的',
  definitionEn: 'enormous, vast, immense in size',
});
/** Outside the index, and sorted on both sides of the Phrases under test. */
const UNRELATED_PHRASES = Array.from({length: 2400}, (_, index) =>
  buildPhraseRecord(`${index % 2 === 0 ? 'a' : 'z'}qq${index}`, {
    definitionZh: '勺子',
    definitionEn: 'a spoon for soup',
  }),
);

const lexicon = openLexicon(LEXICON_DIRECTORY);
const embeddings = openEmbeddings(lexicon);

afterEach(() => vi.restoreAllMocks());
afterAll(() => {
  embeddings.close();
  lexicon.close();
});

async function listLinkedLemmas(phrases) {
  const database = openDatabase(':memory:');
  const user = findOrCreateUser(database, 'member@example.com', 0);
  const context = {database, embeddings, userId: user.id};
  insertRecords(context, 'phrase', phrases);
  const similarLemmas = embeddings.findSimilarLemmas(CENTER);
  const terms = await findOwnTerms(context, CENTER, similarLemmas);
  database.close();
  return terms.map(({lemma}) => lemma);
}

test('a Phrase outside the index links in a small account', async () => {
  expect(await listLinkedLemmas([SYNONYM])).toEqual([SYNONYM.lemma]);
});

test.each([
  ['in the index', buildPhraseRecord('enormous')],
  ['outside the index', SYNONYM],
  ['without definitions', buildPhraseRecord('humongous', NO_DEFINITIONS)],
])('a Phrase %s links in a large account', async (_, phrase) => {
  expect(await listLinkedLemmas([...UNRELATED_PHRASES, phrase])).toEqual([
    phrase.lemma,
  ]);
});

test('a request embeds at most 1,000 Phrases', async () => {
  const scoreTerms = vi.spyOn(embeddings, 'scoreTerms');
  await listLinkedLemmas(UNRELATED_PHRASES);
  expect(scoreTerms).toHaveBeenCalledTimes(1000);
});

test('a snippet with an indexed lemma is left out', async () => {
  const snippet = buildPhraseRecord('enormous', {kind: 'snippet'});
  expect(await listLinkedLemmas([snippet])).toEqual([]);
});
