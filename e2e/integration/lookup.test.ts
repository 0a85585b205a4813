import {createCoreLexicon, createLookupService} from '@core/lexicon';
import {createSession} from '@core/session';
import {createTestPlatform} from '@dev/testing/platform';

import {createFakeExplainer} from '../../server/dev/fakes/explainer';
import {startTestServer} from '../../server/dev/testing/startTestServer';

const EMAIL = 'mei@example.com';

async function startFixture({isGuest = false, explainer = undefined} = {}) {
  const server = await startTestServer({startJobs: false, explainer});
  const platform = createTestPlatform({apiBaseUrl: server.url});
  const {api, session} = createSession(platform);
  await session.restore();
  if (!isGuest) {
    await session.requestCode(EMAIL, 'en');
    await session.verifyCode(EMAIL, server.readCode(EMAIL));
  }
  const coreLexicon = createCoreLexicon(platform, api);
  onTestFinished(async () => {
    await coreLexicon.close();
    await server.close();
  });
  await coreLexicon.update();
  return createLookupService({api, getProviders: () => [coreLexicon]});
}

it('answers a guest from the downloaded core lexicon', async () => {
  const {lookUpText} = await startFixture({isGuest: true});
  expect((await lookUpText({text: 'hesitated'})).matches).toMatchObject([
    {
      source: 'core',
      entry: {
        lemma: 'hesitate',
        reading: 'ˈhezəteɪt',
        sensesZh: [{partOfSpeech: 'v'}],
        sensesEn: [{partOfSpeech: 'v'}],
      },
    },
  ]);
});

it('asks a guest to sign in for a rare word', async () => {
  const {lookUpText} = await startFixture({isGuest: true});
  expect((await lookUpText({text: 'banewort'})).status).toBe('needsSignIn');
});

it.each([
  ['broke the ice', 'core'],
  ['banewort', 'server'],
  ['pizzaless', 'explanation'],
])('answers "%s" from the source %s', async (text, source) => {
  const {lookUpText} = await startFixture();
  expect((await lookUpText({text})).matches).toMatchObject([{source}]);
});

it('offers the base form before a rare headword', async () => {
  const {lookUpText} = await startFixture();
  const {matches} = await lookUpText({
    text: 'said',
    context: {sentence: 'Mei said no.', span: [4, 8]},
  });
  expect(matches.map(({entry}) => entry.lemma)).toEqual(['say', 'said']);
});

it('reports notFound after the explainer has no answer', async () => {
  const explainer = createFakeExplainer();
  const {lookUpText} = await startFixture({explainer});
  expect((await lookUpText({text: 'blorp/50% x?y'})).status).toBe('notFound');
  expect(explainer.requests).toMatchObject([{text: 'blorp/50% x?y'}]);
});

it('ranks context meanings in both languages', async () => {
  const {lookUpLemma, getContextMeanings} = await startFixture();
  const {matches} = await lookUpLemma('spring');
  const {meanings} = await getContextMeanings(matches[0].entry, {
    sentence: 'The spring in the lock broke.',
    span: [4, 10],
  });
  expect(meanings[0]).toMatchObject({
    meaningZh: '弹簧',
    meaningEn: expect.stringContaining('coil'),
  });
});
