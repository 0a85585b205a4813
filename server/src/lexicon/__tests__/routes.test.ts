import request from 'supertest';

import {createFakeLexicon} from '../../../dev/fakes/lexicon';
import {startTestServer} from '../../../dev/testing/startTestServer';

let server;
let accessToken;

beforeAll(async () => {
  const lexicon = createFakeLexicon([
    {
      lemma: 'manifest',
      reading: 'ˈmænəfest',
      sensesZh: [{partOfSpeech: 'v', glosses: ['显示', '表明']}],
    },
  ]);
  server = await startTestServer({lexicon, startJobs: false});
  ({accessToken} = await server.signIn('mei@example.com'));
  return () => server.close();
});

const getWord = word =>
  request(server.url)
    .get(`/lexicon/${word}`)
    .auth(accessToken, {type: 'bearer'});

it('answers an inflected form with its headword, reading and sense', async () => {
  expect((await getWord('Manifested')).body).toMatchObject({
    headword: 'manifest',
    reading: 'ˈmænəfest',
    sense: 'v. 显示；表明',
  });
});

it('answers 404 for an unknown word', async () => {
  expect((await getWord('harbor')).status).toBe(404);
});

it('refuses a word that is longer than a lemma', async () => {
  expect((await getWord('a'.repeat(101))).status).toBe(400);
});

it('requires a user for a word', async () => {
  expect((await request(server.url).get('/lexicon/manifest')).status).toBe(401);
});
