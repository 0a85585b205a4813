import {NetworkError} from '@core/api';
import {
  commitPhraseDeletion,
  deletePhrase,
  editPhrase,
  savePhrase,
  undoPhraseDeletion,
} from '@core/corpus';
import {countRows, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

import {findInitialLemma, getNetwork, refreshLinks} from '..';

const DEFINITIONS = {definitionZh: '推迟', definitionEn: 'to do later'};

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function storeLinks(center, lemmas, now = 1) {
  const neighbors = lemmas.map(lemma => ({
    lemma,
    score: 0.8,
    isOpposite: false,
    ...DEFINITIONS,
  }));
  const request = jest.fn(async () => ({...DEFINITIONS, neighbors}));
  await refreshLinks({api: {request}, database}, center, now);
  return request;
}

async function listLemmas(center) {
  return (await getNetwork(database, center)).neighbors?.map(
    ({lemma}) => lemma,
  );
}

test('Links that were never loaded differ from an empty list', async () => {
  await storeLinks('kettle', []);
  expect((await getNetwork(database, 'kettle')).neighbors).toEqual([]);
  expect((await getNetwork(database, 'put off')).neighbors).toBeNull();
});

test("a refresh replaces the Links, in the server's order", async () => {
  await storeLinks('put off', ['delay']);
  await storeLinks('put off', ['postpone', 'defer']);
  expect(await listLemmas('put off')).toEqual(['postpone', 'defer']);
});

test('a failed refresh keeps the stored Links', async () => {
  await storeLinks('put off', ['delay']);
  const api = {request: () => Promise.reject(new NetworkError())};
  await expect(refreshLinks({api, database}, 'put off', 2)).rejects.toThrow(
    NetworkError,
  );
  expect(await listLemmas('put off')).toEqual(['delay']);
});

test("a request has the learner's own definition", async () => {
  const body = {lemma: 'punt it', ...DEFINITIONS};
  await savePhrase(database, body, 1);
  expect(await storeLinks('punt it', [])).toHaveBeenCalledWith(
    'post',
    '/links',
    {body},
  );
});

test('a neighbor has the learning state of its Phrase', async () => {
  await storeLinks('put off', ['delay', 'postpone', 'defer']);
  await seedSource(database, {
    sentences: ['Do not delay.'],
    phrases: [{lemma: 'delay', state: 'known'}],
  });
  await savePhrase(database, {lemma: 'postpone'}, 1);
  const {neighbors} = await getNetwork(database, 'put off');
  expect(neighbors.map(({learningState}) => learningState)).toEqual([
    'mastered',
    'learning',
    'new',
  ]);
});

test('deleting a Phrase removes its Links in both directions', async () => {
  const phraseId = await savePhrase(database, {lemma: 'postpone'}, 1);
  await storeLinks('put off', ['postpone']);
  await storeLinks('postpone', ['put off']);
  await deletePhrase(database, phraseId);
  await commitPhraseDeletion(database, phraseId);
  expect(await countRows(database, 'links')).toBe(0);
});

test('a pending deletion hides a Link until it is undone', async () => {
  const phraseId = await savePhrase(database, {lemma: 'postpone'}, 1);
  await storeLinks('put off', ['postpone']);
  await deletePhrase(database, phraseId);
  expect(await listLemmas('put off')).toEqual([]);
  await undoPhraseDeletion(database, phraseId);
  expect(await listLemmas('put off')).toEqual(['postpone']);
});

test('editing a lemma removes the Links of the old one', async () => {
  const phraseId = await savePhrase(database, {lemma: 'pospone'}, 1);
  await storeLinks('put off', ['pospone']);
  await editPhrase(database, phraseId, {lemma: 'postpone'}, 2);
  expect(await listLemmas('put off')).toEqual([]);
});

test('an empty corpus has no initial lemma', async () => {
  expect(await findInitialLemma(database)).toBeNull();
});

test('the initial lemma is the last one that got Links', async () => {
  await savePhrase(database, {lemma: 'harbor'}, 1);
  await storeLinks('put off', ['delay'], 2);
  await storeLinks('kettle', [], 3);
  expect(await findInitialLemma(database)).toBe('put off');
});
