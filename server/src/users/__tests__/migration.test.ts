import supertest from 'supertest';

import {createOldDataDirectory} from '../../../dev/testing/createOldDataDirectory';
import {startTestServer} from '../../../dev/testing/startTestServer';

async function signInOldUser() {
  const dataDirectory = createOldDataDirectory(
    6,
    `INSERT INTO users (id, email, explanation_lang, auto_pronounce, voice, daily_new_limit, created_at)
     VALUES ('mei', 'mei@example.com', 'zh', 1, 'en-GB', 35, 0)`,
  );
  const server = await startTestServer({config: {dataDirectory}});
  onTestFinished(server.close);
  const {accessToken, user} = await server.signIn('mei@example.com');
  const client = supertest
    .agent(server.url)
    .auth(accessToken, {type: 'bearer'});
  return {client, user};
}

test('a user of schema version 6 keeps their settings and has no reminder', async () => {
  const {user} = await signInOldUser();

  expect(user).toMatchObject({
    id: 'mei',
    voice: 'en-GB',
    dailyNewLimit: 35,
    reminderTime: null,
  });
});

test('a user of schema version 6 can set a reminder', async () => {
  const {client} = await signInOldUser();

  await client.patch('/me').send({reminderTime: '07:30'});

  expect((await client.get('/me')).body.reminderTime).toBe('07:30');
});
