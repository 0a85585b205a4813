import {randomUUID} from 'node:crypto';

import supertest from 'supertest';

import {createFakeEmbeddings} from '../../../dev/fakes/embeddings';
import {startTestServer} from '../../../dev/testing/startTestServer';
import {buildPhraseRecord} from '../../../dev/testing/studyRecords';
import {enableTestMembers} from '../../../dev/testMembers';
import {insertRecords} from '../../records/repository';
import {getRemainingSourceCount} from '../../sync/sourceLimit';
import {getTranscriptionLimitMs} from '../../transcription/allowance';

const CLOSE_WORDS =
  'vast immense enormous colossal gigantic massive large mammoth great grand broad bulky tiny'.split(
    ' ',
  );
const SCORES = {
  ...Object.fromEntries(
    CLOSE_WORDS.map((word, index) => [word, 0.95 - index / 100]),
  ),
  huge: 1,
  immensity: 0.94,
  hefty: 0.75,
  wide: 0.74,
};

let server;

beforeAll(async () => {
  server = await startTestServer({
    startJobs: false,
    embeddings: createFakeEmbeddings(SCORES, ['tiny']),
  });
  enableTestMembers(server.dependencies.database);
});
afterAll(() => server.close());

async function createAccount(prefix = 'member') {
  const {accessToken, user} = await server.signIn(
    `${prefix}-${randomUUID()}@example.com`,
  );
  const scope = {...server.dependencies, userId: user.id};
  const requestLinks = (lemma = 'huge') =>
    supertest(server.url)
      .post('/links')
      .auth(accessToken, {type: 'bearer'})
      .send({lemma});
  return {
    scope,
    requestLinks,
    async listLemmas() {
      const {body} = await requestLinks().expect(200);
      return body.neighbors.map(({lemma}) => lemma);
    },
    addPhrases: (...lemmas) =>
      insertRecords(
        scope,
        'phrase',
        lemmas.map(lemma =>
          buildPhraseRecord(lemma, {definitionZh: '我的释义'}),
        ),
      ),
  };
}

test('a free learner gets a 402', async () => {
  const {body} = await (await createAccount('free')).requestLinks().expect(402);
  expect(body.code).toBe('membership_required');
});

test('an expired member gets a 402', async () => {
  const {scope, requestLinks} = await createAccount();
  scope.database.modify('UPDATE users SET member_until = 1 WHERE id = ?', [
    scope.userId,
  ]);
  expect((await requestLinks()).status).toBe(402);
});

test('a member has no limit on Sources', async () => {
  const {scope} = await createAccount();
  expect(getRemainingSourceCount(scope)).toBe(Number.MAX_SAFE_INTEGER);
});

test('a member has no limit on cloud transcription', async () => {
  expect(getTranscriptionLimitMs((await createAccount()).scope)).toBe(Infinity);
});

test.each([' ', 'a'.repeat(101)])('the lemma "%s" is refused', async lemma => {
  const {requestLinks} = await createAccount();
  expect((await requestLinks(lemma)).status).toBe(400);
});

test('there are at most 12 neighbors', async () => {
  expect(await (await createAccount()).listLemmas()).toHaveLength(12);
});

test('the closest entries come first, one per word family', async () => {
  const lemmas = await (await createAccount()).listLemmas();
  expect(lemmas.slice(0, 11)).toEqual(CLOSE_WORDS.slice(0, 11));
});

test('closer synonyms do not displace the best opposite', async () => {
  expect(await (await createAccount()).listLemmas()).toContain('tiny');
});

test("the user's Phrases come first, from any page of the corpus", async () => {
  const {addPhrases, listLemmas} = await createAccount();
  addPhrases(
    'hefty',
    'grand',
    ...Array.from({length: 250}, (_, index) => `a${index}`),
  );
  expect((await listLemmas()).slice(0, 3)).toEqual(['grand', 'hefty', 'vast']);
});

test.each([
  ['below 0.75', 'wide'],
  ['that is the center', 'huge'],
])('a Phrase %s is left out', async (_, lemma) => {
  const {addPhrases, listLemmas} = await createAccount();
  addPhrases(lemma);
  expect(await listLemmas()).not.toContain(lemma);
});

test("another user's Phrases have no effect", async () => {
  (await createAccount()).addPhrases('hefty');
  expect(await (await createAccount()).listLemmas()).not.toContain('hefty');
});

test('a deleted Phrase is not suggested from the lexicon', async () => {
  const {scope, listLemmas} = await createAccount();
  scope.database.modify(
    "INSERT INTO former_lemmas (user_id, lemma) VALUES (?, 'vast')",
    [scope.userId],
  );
  expect(await listLemmas()).not.toContain('vast');
});

test('an opposite is labelled', async () => {
  const {addPhrases, requestLinks} = await createAccount();
  addPhrases('tiny');
  expect((await requestLinks()).body.neighbors.slice(0, 2)).toMatchObject([
    {lemma: 'tiny', isOpposite: true},
    {lemma: 'vast', isOpposite: false},
  ]);
});
