import {ApiError, NetworkError, SignInRequiredError} from '@core/api';

import {
  dropConnection,
  dropResponse,
  EMAIL,
  respondWithHtml,
  startSessionFixture,
} from './sessionFixture';

const OTHER_EMAIL = 'lin@example.com';
const FORCED_SIGN_OUT = {status: 'signedOut', isForced: true, lastEmail: EMAIL};
let fixture;

beforeEach(async () => {
  fixture = await startSessionFixture();
  fixture.expireAccessTokens();
});
afterEach(() => fixture.close());

const getUser = (api = fixture.api) => api.request('get', '/me');

test('concurrent calls share one refresh', async () => {
  await Promise.all([getUser(), getUser(), getUser()]);
  expect(fixture.countRequests('/auth/refresh')).toBe(1);
});

test('a 401 that arrives after the refresh causes no second one', async () => {
  const suspension = fixture.suspendRequest('/me');
  const slowCall = getUser();
  const forwardRequest = await suspension;
  await getUser();
  forwardRequest();
  await slowCall;
  expect(fixture.countRequests('/auth/refresh')).toBe(1);
});

test('a refused refresh forces a sign-out', async () => {
  fixture.revokeSessions();
  await expect(getUser()).rejects.toThrow(SignInRequiredError);
  expect(fixture.session.store.getState()).toEqual(FORCED_SIGN_OUT);
});

test('a second 401 forces a sign-out', async () => {
  fixture.interceptOnce('/me', respondWithHtml(401));
  fixture.interceptOnce('/me', respondWithHtml(401));
  await expect(getUser()).rejects.toThrow(SignInRequiredError);
  expect(fixture.session.store.getState()).toEqual(FORCED_SIGN_OUT);
});

test.each([
  ['a dropped connection', dropConnection, NetworkError],
  ['a lost response', dropResponse, NetworkError],
  ['a captive portal', respondWithHtml(200), NetworkError],
  ['status 429', respondWithHtml(429), ApiError],
  ['status 503', respondWithHtml(503), ApiError],
])(
  'the session survives %s on refresh',
  async (_name, interceptor, errorClass) => {
    fixture.interceptOnce('/auth/refresh', interceptor);
    await expect(getUser()).rejects.toThrow(errorClass);
    expect((await getUser()).email).toBe(EMAIL);
  },
);

describe('after several refreshes and a restart', () => {
  async function refreshAndRestart() {
    for (let index = 0; index < 3; index++) {
      await getUser();
      fixture.expireAccessTokens();
    }
    return fixture.launchApp();
  }

  test('the stored tokens work', async () => {
    const {api} = await refreshAndRestart();
    expect((await getUser(api)).email).toBe(EMAIL);
  });

  test('the stored tokens work even if keychain writes failed', async () => {
    vi.spyOn(fixture.platform.secureStorage, 'setItem').mockRejectedValue(
      new Error('Keychain is locked'),
    );
    const {api} = await refreshAndRestart();
    expect((await getUser(api)).email).toBe(EMAIL);
  });
});

describe('after a change of account', () => {
  test.each(['/me', '/auth/refresh'])(
    'a call that was waiting for %s fails and leaves the new session alone',
    async path => {
      const suspension = fixture.suspendRequest(path);
      const call = fixture.api.request('patch', '/me', {
        body: {dailyNewLimit: 1},
      });
      const forwardRequest = await suspension;
      await fixture.session.signOut();
      await fixture.signIn(OTHER_EMAIL);
      forwardRequest();
      await expect(call).rejects.toThrow(SignInRequiredError);
      expect(await getUser()).toMatchObject({
        email: OTHER_EMAIL,
        dailyNewLimit: 20,
      });
    },
  );

  test('a late successful refresh does not replace the new tokens', async () => {
    const suspension = fixture.suspendRequest('/auth/refresh');
    const call = getUser();
    const forwardRequest = await suspension;
    await fixture.signIn(OTHER_EMAIL);
    forwardRequest();
    await expect(call).rejects.toThrow(SignInRequiredError);
    expect((await getUser()).email).toBe(OTHER_EMAIL);
  });

  test('the client of the previous user sends nothing', async () => {
    const client = fixture.api.forUser(
      fixture.session.store.getState().user.id,
    );
    await fixture.signIn(OTHER_EMAIL);
    await expect(getUser(client)).rejects.toThrow(SignInRequiredError);
    expect(fixture.countRequests('/me')).toBe(0);
  });
});
