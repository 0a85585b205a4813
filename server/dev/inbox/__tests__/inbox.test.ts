import supertest from 'supertest';

import {createSmtpMailer} from '../../../src/mail/mailer';
import {startTestServer} from '../../testing/startTestServer';
import {startInbox} from '../inbox';

let inbox;
let server;

beforeEach(async () => {
  inbox = await startInbox({port: 0, onMessage() {}});
  server = await startTestServer({
    startJobs: false,
    mailer: createSmtpMailer({
      smtpUrl: inbox.smtpUrl,
      mailFrom: 'sign-in@phrasetrail.test',
    }),
  });
});
afterEach(() => Promise.all([server.close(), inbox.close()]));

const requestCode = (email, lang) =>
  supertest(server.url).post('/auth/code/request').send({email, lang});

async function listMessages(query) {
  return (await supertest(inbox.url).get('/messages').query(query)).body;
}

test.each(['zh', 'en'])('a code sent over SMTP in %s signs in', async lang => {
  const email = 'mei+1@example.com';
  await requestCode(email, lang);
  const [{code}] = await listMessages({to: email});
  const response = await supertest(server.url)
    .post('/auth/code/verify')
    .send({email, code});
  expect(response.body.user.email).toBe(email);
});

describe('with mail for two addresses', () => {
  beforeEach(async () => {
    await requestCode('mei@example.com', 'en');
    await requestCode('lin@example.com', 'en');
  });

  test('messages are listed newest first', async () => {
    expect(await listMessages({})).toMatchObject([
      {to: 'lin@example.com'},
      {to: 'mei@example.com'},
    ]);
  });

  test('messages can be filtered by recipient', async () => {
    expect(await listMessages({to: 'mei@example.com'})).toMatchObject([
      {to: 'mei@example.com'},
    ]);
  });
});
