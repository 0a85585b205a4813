import {decodeJwt, UnsecuredJWT} from 'jose';
import supertest from 'supertest';

import {startTestServer} from '../../../dev/testing/startTestServer';
import {DAY_MS, MINUTE_MS} from '../../time';
import {signAccessToken} from '../accessToken';

const EMAIL = 'mei@example.com';
let server;
let now = Date.UTC(2027, 0, 1);
let firstTokens;

beforeAll(async () => {
  server = await startTestServer({startJobs: false, getTime: () => now});
});
beforeEach(async () => {
  firstTokens = await server.signIn(EMAIL);
});
afterAll(() => server.close());

const refreshTokens = ({refreshToken}) =>
  supertest(server.url).post('/auth/refresh').send({refreshToken});
const signOut = ({refreshToken}) =>
  supertest(server.url).post('/auth/sign-out').send({refreshToken});
const getUser = ({accessToken}) =>
  supertest(server.url).get('/me').auth(accessToken, {type: 'bearer'});

async function getNextTokens(tokens) {
  return (await refreshTokens(tokens).expect(200)).body;
}

describe('an access token', () => {
  test('expires after 15 minutes', async () => {
    now += 15 * MINUTE_MS;
    expect((await getUser(firstTokens)).status).toBe(401);
  });

  test('is refused if signed with another secret', async () => {
    const {sid} = decodeJwt(firstTokens.accessToken);
    const accessToken = await signAccessToken('b'.repeat(32), sid, now);
    expect((await getUser({accessToken})).status).toBe(401);
  });

  test('is refused without a signature', async () => {
    const accessToken = new UnsecuredJWT(
      decodeJwt(firstTokens.accessToken),
    ).encode();
    expect((await getUser({accessToken})).status).toBe(401);
  });
});

describe('a refresh token', () => {
  test('is not stored', () => {
    const rows = server.dependencies.database.selectAll(
      'SELECT * FROM refresh_tokens',
    );
    expect(JSON.stringify(rows)).not.toContain(firstTokens.refreshToken);
  });

  test('gives an access token of the same user', async () => {
    now += DAY_MS;
    const response = await getUser(await getNextTokens(firstTokens));
    expect(response.body).toEqual(firstTokens.user);
  });

  test('works again after a lost response', async () => {
    await getNextTokens(firstTokens);
    now += 30 * DAY_MS;
    const secondTokens = await getNextTokens(firstTokens);
    expect((await refreshTokens(secondTokens)).status).toBe(200);
  });

  test('stays valid when a delayed duplicate of its request arrives', async () => {
    const secondTokens = await getNextTokens(firstTokens);
    await getNextTokens(firstTokens);
    expect((await refreshTokens(secondTokens)).status).toBe(200);
  });

  test('revokes the session if reused after its successor', async () => {
    const thirdTokens = await getNextTokens(await getNextTokens(firstTokens));
    expect((await refreshTokens(firstTokens)).body.code).toBe('token_reused');
    expect((await getUser(thirdTokens)).status).toBe(401);
  });

  test('cannot start two chains of successors', async () => {
    const secondTokens = await getNextTokens(firstTokens);
    const siblingTokens = await getNextTokens(firstTokens);
    await getNextTokens(secondTokens);
    expect((await refreshTokens(siblingTokens)).body.code).toBe('token_reused');
  });
});

describe('a session', () => {
  test('expires after 180 days without a refresh', async () => {
    now += 180 * DAY_MS;
    expect((await refreshTokens(firstTokens)).body.code).toBe(
      'session_expired',
    );
  });

  test('is extended by each refresh', async () => {
    now += 179 * DAY_MS;
    const secondTokens = await getNextTokens(firstTokens);
    now += 179 * DAY_MS;
    expect((await refreshTokens(secondTokens)).status).toBe(200);
  });
});

describe('signing out', () => {
  test('revokes both tokens', async () => {
    await signOut(firstTokens);
    expect((await getUser(firstTokens)).status).toBe(401);
    expect((await refreshTokens(firstTokens)).status).toBe(401);
  });

  test('leaves other devices signed in', async () => {
    await signOut(await server.signIn(EMAIL));
    expect((await getUser(firstTokens)).status).toBe(200);
  });

  test('can be repeated', async () => {
    await signOut(firstTokens);
    expect((await signOut(firstTokens)).status).toBe(200);
  });
});
