import supertest from 'supertest';

import {startTestServer} from '../../../dev/testing/startTestServer';

let server;

beforeAll(async () => {
  server = await startTestServer({startJobs: false});
});
afterAll(() => server.close());

async function createClient(email) {
  const {accessToken} = await server.signIn(email);
  return supertest.agent(server.url).auth(accessToken, {type: 'bearer'});
}

test('a new user has the default settings', async () => {
  const client = await createClient('new@example.com');
  expect((await client.get('/me')).body).toEqual({
    id: expect.any(String),
    email: 'new@example.com',
    explanationLang: 'zh',
    autoPronounce: false,
    voice: 'en-US',
    dailyNewLimit: 20,
    transcriptionModel: 'local',
    level: null,
    reminderTime: null,
    isMember: false,
    memberUntil: null,
    subscription: null,
    freeLimits: {
      sourceCount: server.dependencies.config.maxSourcesPerUser,
      transcriptionMs: 30 * 60_000,
    },
    remainingTranscriptionMs: 30 * 60_000,
  });
});

test('an update keeps the settings that it does not name', async () => {
  const client = await createClient('partial@example.com');
  await client.patch('/me').send({autoPronounce: true, voice: 'en-GB'});
  await client.patch('/me').send({explanationLang: 'en', dailyNewLimit: 200});
  expect((await client.get('/me')).body).toMatchObject({
    explanationLang: 'en',
    autoPronounce: true,
    voice: 'en-GB',
    dailyNewLimit: 200,
  });
});

test('an update does not affect another user', async () => {
  const client = await createClient('first@example.com');
  const otherClient = await createClient('second@example.com');
  await client.patch('/me').send({dailyNewLimit: 1});
  expect((await otherClient.get('/me')).body.dailyNewLimit).toBe(20);
});

test.each(['07:05', null])(
  'reminderTime %j replaces the stored one',
  async reminderTime => {
    const client = await createClient('reminder@example.com');
    await client.patch('/me').send({reminderTime: '21:00'});
    await client.patch('/me').send({reminderTime});
    expect((await client.get('/me')).body.reminderTime).toBe(reminderTime);
  },
);

test.each(['24:00', '9:00', '21:00:00', '', 2100])(
  'reminderTime %j is refused',
  async reminderTime => {
    const client = await createClient('reminder@example.com');
    expect((await client.patch('/me').send({reminderTime})).status).toBe(400);
  },
);

test('an update cannot change the email', async () => {
  const client = await createClient('fixed@example.com');
  const response = await client.patch('/me').send({email: 'other@example.com'});
  expect(response.body.email).toBe('fixed@example.com');
});

test.each([0, 201, 1.5, '20', null])(
  'dailyNewLimit %j is refused',
  async dailyNewLimit => {
    const client = await createClient('limits@example.com');
    expect((await client.patch('/me').send({dailyNewLimit})).status).toBe(400);
  },
);
