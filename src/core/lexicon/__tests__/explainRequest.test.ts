import {NetworkError} from '@core/api';
import {
  deletePhrase,
  editPhrase,
  getPhrase,
  listOccurrences,
  savePhrase,
  setContextMeaning,
} from '@core/corpus';
import {buildContext, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';
import {createFakeLexiconApi} from '@dev/testing/lookup';

import {handleExplainRequest} from '..';

let api, database, context, phraseId;

beforeEach(async () => {
  api = createFakeLexiconApi({spring: ['弹簧', '春天']});
  database = await openTestDatabase();
  const {sentences} = await seedSource(database, {
    sentences: ['A rusty spring snapped.'],
  });
  context = buildContext(sentences[0], 'spring');
  phraseId = await savePhrase(database, {lemma: 'spring', context}, 1);
});

function sendRequest(overrides?) {
  return handleExplainRequest(
    {phraseId, savedLemma: 'spring', context, ...overrides},
    {api, database, signal: new AbortController().signal},
  );
}

it('fills the missing definition', async () => {
  await sendRequest();

  expect((await getPhrase(database, phraseId)).definitionZh).toBe(
    'n. 弹簧；春天',
  );
});

it('fills the meaning of the Occurrence and of its Card', async () => {
  await sendRequest();

  const {items} = await listOccurrences(database, phraseId);
  const {card} = await getPhrase(database, phraseId);
  expect([items[0].meaningZh, card.context.meaningZh]).toEqual([
    '弹簧',
    '弹簧',
  ]);
});

it('fills the meaning of a Card whose text is not a stored Sentence', async () => {
  api = createFakeLexiconApi({bolt: ['螺栓']});
  context = {text: 'One bolt held.', spans: [[4, 8]]};
  phraseId = await savePhrase(database, {lemma: 'bolt', context}, 2);

  await sendRequest();

  expect((await getPhrase(database, phraseId)).card.context.meaningZh).toBe(
    '螺栓',
  );
});

it('keeps a definition that the learner wrote meanwhile', async () => {
  await editPhrase(database, phraseId, {definitionZh: '发条'}, 2);

  await sendRequest();

  expect((await getPhrase(database, phraseId)).definitionZh).toBe('发条');
});

it('keeps a meaning that the learner chose meanwhile', async () => {
  await setContextMeaning(database, 'spring', context, {
    meaningZh: '春天',
    meaningEn: null,
  });

  await sendRequest();

  expect((await getPhrase(database, phraseId)).card.context.meaningZh).toBe(
    '春天',
  );
});

it('finds a merged Phrase by its lemma', async () => {
  await sendRequest({phraseId: 'replaced-id'});

  expect((await getPhrase(database, phraseId)).definitionZh).toContain('弹簧');
});

it('sends no request for a deleted Phrase', async () => {
  const request = jest.spyOn(api, 'request');
  await deletePhrase(database, phraseId);

  await sendRequest();

  expect(request).not.toHaveBeenCalled();
});

it('rejects without a connection, so that the queue retries', async () => {
  api.isConnected = false;

  await expect(sendRequest()).rejects.toThrow(NetworkError);
});
