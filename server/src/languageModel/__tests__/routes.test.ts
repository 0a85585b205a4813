import request from 'supertest';

import {startModelServer} from '../../../dev/testing/startModelServer';
import {startTestServer} from '../../../dev/testing/startTestServer';

const SELECTION = {text: 'Hang on.', precedingText: '', followingText: ''};
const UNKNOWN_WORD = {text: 'blorp', context: 'It went blorp.', lang: 'zh'};
const EXPLANATION = {
  definitionZh: '冒泡声',
  definitionEn: 'a bubbling sound',
  meaningZh: '咕嘟一声',
  meaningEn: 'one such sound',
};

async function startFixture(getReply) {
  const {config, requests} = await startModelServer(getReply);
  const server = await startTestServer({
    startJobs: false,
    config: {languageModel: getReply && config},
  });
  onTestFinished(server.close);
  async function signIn(email) {
    const {accessToken} = await server.signIn(email);
    return async (path, body) =>
      (
        await request(server.url)
          .post(path)
          .auth(accessToken, {type: 'bearer'})
          .send(body)
      ).body;
  }
  return {requests, signIn, postJson: await signIn('mei@example.com')};
}

describe('/translate', () => {
  const replyWithTranslation = () => ({content: {1: '等一下。'}});

  test('returns the translation', async () => {
    const {postJson} = await startFixture(replyWithTranslation);
    expect(await postJson('/translate', SELECTION)).toEqual({
      translation: '等一下。',
      isEnabled: true,
    });
  });

  test('answers a repeated request from the cache', async () => {
    const {postJson, requests} = await startFixture(replyWithTranslation);
    await postJson('/translate', SELECTION);
    await postJson('/translate', SELECTION);
    expect(requests).toHaveLength(1);
  });

  test('shares no cached result between users', async () => {
    const {postJson, signIn, requests} =
      await startFixture(replyWithTranslation);
    const postAsOtherUser = await signIn('lin@example.com');
    await postJson('/translate', SELECTION);
    await postAsOtherUser('/translate', SELECTION);
    expect(requests).toHaveLength(2);
  });

  test.each([
    ['without Chinese', 'Hang on.'],
    ['with a control character', '等\u0000'],
    ['that reaches the length limit', '等'.repeat(28)],
  ])('drops a result %s', async (_name, text) => {
    const {postJson} = await startFixture(() => ({content: {1: text}}));
    expect(await postJson('/translate', SELECTION)).toEqual({
      translation: null,
      isEnabled: true,
    });
  });

  test('is disabled without a configured model', async () => {
    const {postJson} = await startFixture(null);
    expect(await postJson('/translate', SELECTION)).toEqual({
      translation: null,
      isEnabled: false,
    });
  });
});

describe('/explain', () => {
  const replyWithExplanation = () => ({content: EXPLANATION});

  test('explains an unknown word with the model', async () => {
    const {postJson} = await startFixture(replyWithExplanation);
    expect(await postJson('/explain', UNKNOWN_WORD)).toMatchObject({
      origin: 'model',
      definition: '冒泡声',
      contextMeaning: '咕嘟一声',
    });
  });

  test('explains a long sentence', async () => {
    const {postJson} = await startFixture(replyWithExplanation);
    const text = `The ferry was ${'very '.repeat(30)}late.`;
    expect(
      await postJson('/explain', {text, context: text, lang: 'en'}),
    ).toMatchObject({definition: EXPLANATION.definitionEn});
  });

  test('does not ask the model about a word of the lexicon', async () => {
    const {postJson, requests} = await startFixture(replyWithExplanation);
    await postJson('/explain', {...UNKNOWN_WORD, text: 'went'});
    expect(requests).toEqual([]);
  });

  test('falls back to the components while the model is stalled', async () => {
    const {postJson} = await startFixture(() => new Promise(() => {}));
    expect(
      await postJson('/explain', {
        ...UNKNOWN_WORD,
        text: 'pizzaless',
        maxWaitMs: 0,
      }),
    ).toMatchObject({origin: 'components'});
  });

  test('reuses a generation that outlasted an earlier request', async () => {
    const {postJson, requests} = await startFixture(replyWithExplanation);
    await postJson('/explain', {...UNKNOWN_WORD, maxWaitMs: 0});
    await postJson('/explain', UNKNOWN_WORD);
    expect(requests).toHaveLength(1);
  });

  test('reports a word that the model does not know', async () => {
    const {postJson} = await startFixture(() => ({
      content: {...EXPLANATION, definitionZh: ''},
    }));
    expect(await postJson('/explain', UNKNOWN_WORD)).toMatchObject({
      code: 'word_not_found',
    });
  });
});
