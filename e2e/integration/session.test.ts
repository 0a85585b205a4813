import {NetworkError, SignInRequiredError} from '@core/api';
import {createMemoryKeyValueStore} from '@dev/testing/platformFakes';

import {dropConnection, EMAIL, startSessionFixture} from './sessionFixture';

const SIGNED_IN = {status: 'signedIn', user: {email: EMAIL}};
let fixture;

beforeEach(async () => {
  fixture = await startSessionFixture();
});
afterEach(() => fixture.close());

async function getStateAfterRestart() {
  const {session} = await fixture.launchApp();
  return session.store.getState();
}

describe('restoring', () => {
  test('needs no network', async () => {
    expect(await getStateAfterRestart()).toMatchObject(SIGNED_IN);
    expect(fixture.requests).toEqual([]);
  });

  test('gives the updated user', async () => {
    const {user} = fixture.session.store.getState();
    await fixture.session.updateUser({...user, voice: 'en-GB'});
    expect((await getStateAfterRestart()).user.voice).toBe('en-GB');
  });

  test('ignores the keychain of an earlier installation', async () => {
    fixture.platform.storage = createMemoryKeyValueStore();
    expect(await getStateAfterRestart()).toEqual({
      status: 'signedOut',
      isForced: false,
      lastEmail: null,
    });
  });

  test('asks for a sign-in if the keychain is empty', async () => {
    fixture.platform.secureStorage = createMemoryKeyValueStore();
    expect(await getStateAfterRestart()).toEqual({
      status: 'signedOut',
      isForced: true,
      lastEmail: EMAIL,
    });
  });
});

describe('with a locked keychain', () => {
  let readSpy;

  beforeEach(() => {
    readSpy = vi
      .spyOn(fixture.platform.secureStorage, 'getItem')
      .mockRejectedValue(new Error('Keychain is locked'));
  });

  test('the learner stays signed in', async () => {
    expect(await getStateAfterRestart()).toMatchObject(SIGNED_IN);
  });

  test('calls fail until it is unlocked', async () => {
    const {api} = await fixture.launchApp();
    await expect(api.request('get', '/me')).rejects.toThrow(NetworkError);
    readSpy.mockRestore();
    expect((await api.request('get', '/me')).email).toBe(EMAIL);
  });
});

describe('signing out', () => {
  test('revokes the session on the server', async () => {
    await fixture.session.signOut();
    await expect.poll(fixture.countSessions).toBe(0);
  });

  test('works offline', async () => {
    fixture.interceptOnce('/auth/sign-out', dropConnection);
    await fixture.session.signOut();
    expect(await getStateAfterRestart()).toEqual({
      status: 'signedOut',
      isForced: false,
      lastEmail: EMAIL,
    });
  });

  test('is not undone by a late update of the user', async () => {
    const {user} = fixture.session.store.getState();
    await fixture.session.signOut();
    await fixture.session.updateUser(user);
    expect(fixture.session.store.getState().status).toBe('signedOut');
  });
});

describe('a guest', () => {
  beforeEach(async () => {
    await fixture.session.signOut();
    await fixture.session.continueAsGuest();
  });

  test('is still a guest after a restart', async () => {
    expect(await getStateAfterRestart()).toEqual({status: 'guest'});
  });

  test('sends no call that needs a user', async () => {
    await expect(fixture.api.request('get', '/me')).rejects.toThrow(
      SignInRequiredError,
    );
    expect(fixture.countRequests('/me')).toBe(0);
  });

  test('is still a guest after a refused code', async () => {
    await expect(
      fixture.session.verifyCode(EMAIL, '123456'),
    ).rejects.toMatchObject({code: 'code_expired'});
    expect(fixture.session.store.getState()).toEqual({status: 'guest'});
  });

  test('can sign in', async () => {
    await fixture.signIn(EMAIL);
    expect(fixture.session.store.getState()).toMatchObject(SIGNED_IN);
  });
});
