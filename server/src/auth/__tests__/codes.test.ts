import supertest from 'supertest';

import {startTestServer} from '../../../dev/testing/startTestServer';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../time';

const EMAIL = 'mei@example.com';
let server;
let now;

beforeEach(async () => {
  now = Date.UTC(2027, 0, 1);
  server = await startTestServer({
    startJobs: false,
    getTime: () => now,
    config: {logLevel: 'silent'},
  });
});
afterEach(() => server.close());

const requestCode = (body = {}) =>
  supertest(server.url)
    .post('/auth/code/request')
    .send({email: EMAIL, ...body});
const verifyCode = (code, email = EMAIL) =>
  supertest(server.url).post('/auth/code/verify').send({email, code});

async function receiveCode() {
  await requestCode();
  return server.readCode(EMAIL);
}

async function sendIncorrectCodes(attemptCount) {
  const incorrectCode =
    server.readCode(EMAIL) === '000000' ? '111111' : '000000';
  const errorCodes = [];
  for (let index = 0; index < attemptCount; index++) {
    errorCodes.push((await verifyCode(incorrectCode)).body.code);
  }
  return errorCodes;
}

async function reachDailyLimit() {
  for (let index = 0; index < 10; index++) {
    await requestCode();
    now += MINUTE_MS;
  }
}

describe('requesting a code', () => {
  test('the response gives the resend wait and the length', async () => {
    expect((await requestCode()).body).toEqual({
      resendAfterSeconds: 60,
      codeLength: 6,
    });
  });

  test.each([
    ['en', /verification code is \d{6}$/],
    ['zh', /验证码：\d{6}$/],
  ])('the subject of the mail in %s has the code', async (lang, pattern) => {
    await requestCode({lang});
    expect(server.mails[0].subject).toMatch(pattern);
  });

  test.each([
    'mei',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('invalid address %# gets no mail', async email => {
    expect((await requestCode({email})).body.message).toMatch(/^body\.email/);
    expect(server.mails).toEqual([]);
  });

  test('an early resend is told the remaining wait', async () => {
    await requestCode();
    now += 45 * SECOND_MS;
    expect(await requestCode()).toMatchObject({
      status: 429,
      headers: {'retry-after': '15'},
      body: {code: 'resend_too_soon'},
    });
  });

  test('concurrent requests send one mail', async () => {
    await Promise.all([requestCode(), requestCode(), requestCode()]);
    expect(server.mails).toHaveLength(1);
  });

  test('a request can be repeated at once after an SMTP failure', async () => {
    vi.spyOn(server.dependencies.mailer, 'send').mockRejectedValueOnce(
      new Error('Connection refused'),
    );
    expect(await requestCode()).toMatchObject({
      status: 503,
      body: {code: 'mail_not_sent'},
    });
    expect((await requestCode()).status).toBe(200);
  });

  test('an SMTP failure does not reset the attempts made meanwhile', async () => {
    vi.spyOn(server.dependencies.mailer, 'send').mockImplementationOnce(
      async mail => {
        server.mails.push(mail);
        await sendIncorrectCodes(1);
        throw new Error('Timeout');
      },
    );
    await requestCode();
    expect((await requestCode()).body.code).toBe('resend_too_soon');
  });
});

describe('verifying a code', () => {
  test('a code works once', async () => {
    const code = await receiveCode();
    const responses = await Promise.all([verifyCode(code), verifyCode(code)]);
    expect(responses.map(({status}) => status).sort()).toEqual([200, 400]);
  });

  test('a code expires after 10 minutes', async () => {
    const code = await receiveCode();
    now += 10 * MINUTE_MS;
    expect((await verifyCode(code)).body.code).toBe('code_expired');
  });

  test('a code does not work for another address', async () => {
    const response = await verifyCode(await receiveCode(), 'lin@example.com');
    expect(response.status).toBe(400);
  });

  test('a resend replaces the earlier code', async () => {
    const firstCode = await receiveCode();
    do {
      now += MINUTE_MS;
    } while ((await receiveCode()) === firstCode);
    expect((await verifyCode(firstCode)).body.code).toBe('code_incorrect');
  });

  test('the stored hash depends on the secret', async () => {
    const code = await receiveCode();
    server.dependencies.config.authSecret = 'b'.repeat(32);
    expect((await verifyCode(code)).body.code).toBe('code_incorrect');
  });

  test('the correct code works on the fifth attempt', async () => {
    const code = await receiveCode();
    await sendIncorrectCodes(4);
    expect((await verifyCode(code)).status).toBe(200);
  });

  test('the fifth incorrect attempt reports that none are left', async () => {
    await requestCode();
    expect((await sendIncorrectCodes(5)).slice(3)).toEqual([
      'code_incorrect',
      'too_many_attempts',
    ]);
  });

  test('the correct code is refused after five incorrect attempts', async () => {
    const code = await receiveCode();
    await sendIncorrectCodes(5);
    expect((await verifyCode(code)).body.code).toBe('too_many_attempts');
  });

  test.each([' Mei@Example.COM ', 'ｍｅｉ＠example.com'])(
    '"%s" signs in to the same account',
    async email => {
      const {user} = await server.signIn(EMAIL);
      await requestCode({email});
      const response = await verifyCode(server.readCode(EMAIL), email);
      expect(response.body.user).toEqual(user);
    },
  );
});

describe('after someone has used up the short codes of the day', () => {
  beforeEach(reachDailyLimit);

  test('the next code has 12 digits', async () => {
    expect(await receiveCode()).toMatch(/^\d{12}$/);
  });

  test('incorrect attempts do not lock the owner out', async () => {
    const code = await receiveCode();
    await sendIncorrectCodes(20);
    expect((await verifyCode(code)).status).toBe(200);
  });

  test('the latest code works for as long as a new one is refused', async () => {
    const code = await receiveCode();
    now += 30 * MINUTE_MS - SECOND_MS;
    expect((await requestCode()).body.code).toBe('too_many_codes');
    expect((await verifyCode(code)).status).toBe(200);
  });

  test('another long code is mailed after 30 minutes', async () => {
    await requestCode();
    now += 30 * MINUTE_MS;
    expect((await requestCode()).body.codeLength).toBe(12);
  });

  test('codes are short again after a day', async () => {
    now += DAY_MS;
    expect(await receiveCode()).toHaveLength(6);
  });
});
