import {decodeJwt, UnsecuredJWT} from 'jose';
import supertest from 'supertest';

import {startIdentityServer} from '../../../dev/testing/startIdentityServer';
import {startTestServer} from '../../../dev/testing/startTestServer';
import {RETRY_INTERVAL_MS} from '../../accountDeletion/accountCleaner';
import {providerConfigSchema} from '../providers/config';

const EMAIL = 'mei@gmail.com';
const INVALID = {status: 400, body: {code: 'invalid_identity_token'}};
let identityServer;
let server;

beforeEach(async () => {
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  identityServer = await startIdentityServer();
  server = await startTestServer({
    startJobs: false,
    identityProviders: identityServer.identityProviders,
    config: {logLevel: 'silent'},
  });
});
afterEach(async () => {
  await server.close();
  await identityServer.close();
  vi.useRealTimers();
});

const postCredential = (provider, credential) =>
  supertest(server.url).post(`/auth/${provider}`).send(credential);
const signIn = async (provider, claims?, signer?) =>
  postCredential(
    provider,
    await identityServer.issueCredential(provider, claims, signer),
  );
const getUserId = async (provider, claims?) =>
  (await signIn(provider, claims)).body.user.id;

describe.each([
  ['apple', 'google'],
  ['google', 'apple'],
])('%s', (provider, otherProvider) => {
  test('a valid token starts a session', async () => {
    const {accessToken} = (await signIn(provider)).body;
    const response = await supertest(server.url)
      .get('/me')
      .auth(accessToken, {type: 'bearer'});
    expect(response.body.email).toBe(EMAIL);
  });

  test.each([
    ['another issuer', {iss: 'https://issuer.test'}],
    ['another audience', {aud: 'another.app'}],
    ['a past expiry', {exp: 1_700_000_000}],
    ['no expiry', {exp: undefined}],
    ['no subject', {sub: undefined}],
  ])('a token with %s is refused', async (_name, claims) => {
    expect(await signIn(provider, claims)).toMatchObject(INVALID);
  });

  test('a token signed with another key is refused', async () => {
    expect(await signIn(provider, {}, otherProvider)).toMatchObject(INVALID);
  });

  test.each([
    ['unsigned', token => new UnsecuredJWT(decodeJwt(token)).encode()],
    ['truncated', token => token.slice(0, 30)],
  ])('a token that is %s is refused', async (_name, alterToken) => {
    const credential = await identityServer.issueCredential(provider);
    credential.identityToken = alterToken(credential.identityToken);
    expect(await postCredential(provider, credential)).toMatchObject(INVALID);
  });

  test.each([true, 'true'])(
    'email_verified %j links the account',
    async flag => {
      const {user} = await server.signIn(EMAIL);
      expect(
        await getUserId(provider, {
          email: 'Mei@Gmail.com',
          email_verified: flag,
        }),
      ).toBe(user.id);
    },
  );

  test.each([false, 'false', undefined])(
    'email_verified %j is refused',
    async flag => {
      await server.signIn(EMAIL);
      const {body} = await signIn(provider, {email_verified: flag});
      expect(body.code).toBe('email_not_verified');
    },
  );

  test.each(['lin@gmail.com', undefined])(
    'a known subject keeps its account with the email %s',
    async email => {
      await server.signIn('lin@gmail.com');
      const userId = await getUserId(provider);
      expect(await getUserId(provider, {email})).toBe(userId);
    },
  );

  test('an equal subject of the other provider is another user', async () => {
    const userId = await getUserId(otherProvider, {email: 'lin@gmail.com'});
    expect(await getUserId(provider)).not.toBe(userId);
  });

  test('an outage of the key server is not blamed on the token', async () => {
    identityServer.state.isDown = true;
    expect((await signIn(provider)).body.code).toBe('provider_unavailable');
  });

  test('a server without the provider says so', async () => {
    server.dependencies.identityProviders[provider] = null;
    expect((await signIn(provider)).body.code).toBe('provider_not_configured');
  });
});

describe('a Google account with a mailbox elsewhere', () => {
  const email = 'mei@example.com';

  test('creates an account', async () => {
    expect((await signIn('google', {email})).body.user.email).toBe(email);
  });

  test('does not join an existing account', async () => {
    await server.signIn(email);
    expect((await signIn('google', {email})).body.code).toBe(
      'email_code_required',
    );
  });

  test('joins an existing account if Google hosts the domain', async () => {
    const {user} = await server.signIn(email);
    expect(await getUserId('google', {email, hd: 'example.com'})).toBe(user.id);
  });
});

describe('an Apple credential', () => {
  test.each(['0'.repeat(64), undefined])(
    'with the nonce claim %s is refused',
    async nonce => {
      expect(await signIn('apple', {nonce})).toMatchObject(INVALID);
    },
  );

  test('with the hash from the token as its nonce is refused', async () => {
    const credential = await identityServer.issueCredential('apple');
    credential.nonce = decodeJwt(credential.identityToken).nonce;
    expect(await postCredential('apple', credential)).toMatchObject(INVALID);
  });

  test('works once', async () => {
    const credential = await identityServer.issueCredential('apple');
    await postCredential('apple', credential).expect(200);
    expect(await postCredential('apple', credential)).toMatchObject(INVALID);
  });

  test('with the code of another user is refused', async () => {
    const credential = await identityServer.issueCredential('apple');
    const {authorizationCode} = await identityServer.issueCredential('apple', {
      sub: 'lin',
    });
    expect(
      await postCredential('apple', {...credential, authorizationCode}),
    ).toMatchObject(INVALID);
  });
});

describe('deleting an account that signed in with Apple', () => {
  let credentials;
  beforeEach(async () => {
    credentials = (await signIn('apple')).body;
  });

  async function deleteAccount() {
    await supertest(server.url)
      .delete('/me')
      .auth(credentials.accessToken, {type: 'bearer'})
      .expect(200);
    await server.dependencies.accountCleaner.runCleanup();
  }

  test('revokes the refresh token', async () => {
    await deleteAccount();
    expect(identityServer.state.activeRefreshTokens.size).toBe(0);
  });

  test('retries the revocation after an outage', async () => {
    const {state} = identityServer;
    state.isDown = true;
    await deleteAccount();
    expect(state.activeRefreshTokens.size).toBe(1);

    state.isDown = false;
    vi.advanceTimersByTime(RETRY_INTERVAL_MS);
    await expect.poll(() => state.activeRefreshTokens.size).toBe(0);
  });

  test('lets the same Apple ID start a new account', async () => {
    await deleteAccount();
    expect(await getUserId('apple')).not.toBe(credentials.user.id);
  });
});

test('partial Apple settings are refused by name', () => {
  const {error} = providerConfigSchema.safeParse({
    APPLE_SIGN_IN_CLIENT_ID: 'test.phrasetrail',
    APPLE_SIGN_IN_TEAM_ID: 'TEAM012345',
  });
  expect(error.issues.flatMap(({path}) => path)).toEqual([
    'APPLE_SIGN_IN_KEY_ID',
    'APPLE_SIGN_IN_KEY_FILE',
  ]);
});
