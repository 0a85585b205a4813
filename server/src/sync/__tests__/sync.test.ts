import supertest from 'supertest';
import {v7 as createId} from 'uuid';

import {startTestServer} from '../../../dev/testing/startTestServer';
import {
  buildCardRecord,
  buildPhraseRecord,
} from '../../../dev/testing/studyRecords';

let server;
beforeAll(async () => {
  server = await startTestServer({startJobs: false});
});
afterAll(() => server.close());

async function createClient() {
  const {accessToken} = await server.signIn(`${createId()}@example.com`);
  const postSync = (changes = [], cursor = null) =>
    supertest(server.url)
      .post('/sync')
      .auth(accessToken, {type: 'bearer'})
      .send({
        cursor,
        shouldPull: true,
        changes: changes.map(change => ({changeId: createId(), change})),
      });
  const syncChanges = async (changes?, cursor?) =>
    (await postSync(changes, cursor).expect(200)).body;
  return {postSync, syncChanges};
}

function buildInsert(entity, ...records) {
  return {operation: 'insert', entity, records};
}

function buildFolder(fields = {}) {
  return {
    id: createId(),
    name: '美剧',
    sortMode: 'added',
    createdAt: 0,
    ...fields,
  };
}

function buildPhrase(fields = {}) {
  return buildPhraseRecord('give in', {kind: 'phrasalVerb', ...fields});
}

function getRecords(response) {
  return response.changes.flatMap(change => change.records ?? []);
}

describe('ownership', () => {
  test('a request without a token is refused', async () => {
    const response = await supertest(server.url).post('/sync').send({});

    expect(response.status).toBe(401);
  });

  test.each([
    [
      'update',
      ({id}) => ({
        operation: 'update',
        entity: 'phrase',
        id,
        fields: {lemma: 'changed'},
      }),
    ],
    [
      'overwrite',
      phrase => ({
        operation: 'upsert',
        entity: 'phrase',
        records: [{...phrase, lemma: 'changed'}],
      }),
    ],
    ['delete', ({id}) => ({operation: 'delete', entity: 'phrase', ids: [id]})],
    ['add a Card to', ({id}) => buildInsert('card', buildCardRecord(id))],
  ])('a user cannot %s the Phrase of another', async (_action, buildChange) => {
    const [owner, otherUser] = [await createClient(), await createClient()];
    const phrase = buildPhrase();
    await owner.syncChanges([buildInsert('phrase', phrase)]);

    const response = await otherUser.syncChanges([buildChange(phrase)]);

    expect(getRecords(response)).not.toContainEqual(phrase);
    expect((await owner.syncChanges()).changes).toEqual([
      {operation: 'upsert', entity: 'phrase', records: [phrase]},
    ]);
  });
});

describe('validation', () => {
  test.each([
    ['an unknown operation', {operation: 'truncate', entity: 'folder'}],
    ['an unknown entity', {operation: 'delete', entity: 'users', ids: []}],
    [
      'a name over the limit',
      buildInsert('folder', buildFolder({name: 'a'.repeat(61)})),
    ],
    ['an id that is not a UUID', buildInsert('folder', buildFolder({id: '1'}))],
    ['a blank lemma', buildInsert('phrase', buildPhrase({lemma: ' '}))],
    [
      'more than one batch',
      buildInsert('folder', ...Array.from({length: 101}, () => buildFolder())),
    ],
  ])('a change with %s is rejected alone', async (_description, change) => {
    const {syncChanges} = await createClient();
    const folder = buildFolder();

    const response = await syncChanges([change, buildInsert('folder', folder)]);

    expect(response.rejectedChangeIds).toHaveLength(1);
    expect(getRecords(response)).toEqual([folder]);
  });

  test('a request with too many changes is refused', async () => {
    const {postSync} = await createClient();

    expect((await postSync(Array(501).fill({}))).status).toBe(400);
  });

  test('lemmas are normalized before they are compared', async () => {
    const {syncChanges} = await createClient();

    const response = await syncChanges([
      buildInsert('phrase', buildPhrase(), buildPhrase({lemma: ' Give  In'})),
    ]);

    expect(getRecords(response)).toMatchObject([{lemma: 'give in'}]);
  });

  test('a malformed cursor starts a recovery that overwrites nothing', async () => {
    const {syncChanges} = await createClient();

    expect(await syncChanges([], 'not a cursor')).toMatchObject({
      recovery: 'insert',
      changes: [],
    });
  });
});

describe('pull', () => {
  test('returns only rows that are newer than the cursor', async () => {
    const {syncChanges} = await createClient();
    const {cursor} = await syncChanges([buildInsert('folder', buildFolder())]);
    const folder = buildFolder();
    await syncChanges([buildInsert('folder', folder)]);

    expect(getRecords(await syncChanges([], cursor))).toEqual([folder]);
  });

  test('returns a suggestion that has a Card before that Card', async () => {
    const {syncChanges} = await createClient();
    const phrase = buildPhrase({state: 'suggested', origin: 'auto'});
    const {cursor} = await syncChanges([]);

    const {changes} = await syncChanges(
      [
        buildInsert('phrase', phrase),
        buildInsert('card', buildCardRecord(phrase.id)),
      ],
      cursor,
    );

    expect(changes.map(change => change.entity)).toEqual(['phrase', 'card']);
  });

  test('ends a page of long rows early and compresses it', async () => {
    const {postSync} = await createClient();
    const buildLongPhrase = () =>
      buildPhrase({lemma: createId(), definitionEn: 'a'.repeat(4000)});
    const buildBatch = () =>
      buildInsert('phrase', ...Array.from({length: 100}, buildLongPhrase));

    const {body, headers} = await postSync(Array.from({length: 3}, buildBatch));

    expect([getRecords(body).length, body.hasMore]).toEqual([200, true]);
    expect(headers['content-encoding']).toBe('gzip');
  });
});

test.each([
  ['saved', true],
  ['known', false],
])('a %s Phrase sets hasPendingJobs to %s', async (state, expected) => {
  const {syncChanges} = await createClient();

  const response = await syncChanges([
    buildInsert('phrase', buildPhrase({state})),
  ]);

  expect(response.hasPendingJobs).toBe(expected);
});
