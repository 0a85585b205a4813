import {createBilling, getEntitlement, getMaxSourceCount} from '@core/billing';
import {createSession} from '@core/session';
import {createTestPlatform} from '@dev/testing/platform';

describe('plans', () => {
  let platform;
  let billing;

  beforeEach(() => {
    jest.useFakeTimers();
    platform = createTestPlatform();
    billing = createBilling({
      platform,
      userId: null,
      ...createSession(platform),
    });
  });

  afterEach(() => jest.useRealTimers());

  test('have the store’s prices, the yearly plan first', async () => {
    expect(await billing.getPlans()).toMatchObject([
      {period: 'year', displayPrice: '¥168'},
      {period: 'month', displayPrice: '¥22'},
    ]);
  });

  test('are unavailable within 10 s if the store never answers', async () => {
    platform.storeClient.setBehavior('unavailable');
    const errorCode = billing.getPlans().catch(({code}) => code);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await errorCode).toBe('storeUnavailable');
  });

  test('are unavailable in a storefront that sells none', async () => {
    platform.storeClient.listProducts = async () => [];

    await expect(billing.getPlans()).rejects.toThrow('storeUnavailable');
  });

  test('are no longer awaited after the account closes', async () => {
    platform.storeClient.setBehavior('unavailable');
    const errorCode = billing.getPlans().catch(({code}) => code);

    await billing.close();

    expect(await errorCode).toBe('storeUnavailable');
  });
});

test('a stored membership holds until it expires', () => {
  const session = {
    status: 'signedIn',
    user: {isMember: true, memberUntil: 1000},
  };

  expect(getEntitlement(session, 999).active).toBe(true);
  expect(getEntitlement(session, 1000).active).toBe(false);
});

test('a clock that is behind does not keep a membership that the server has ended', () => {
  const user = {isMember: false, memberUntil: 1000};

  expect(getEntitlement({status: 'signedIn', user}, 999).active).toBe(false);
});

test('a free account has the limit that its server reports', () => {
  const user = {memberUntil: null, freeLimits: {sourceCount: 10}};

  expect(getMaxSourceCount({status: 'signedIn', user}, 0)).toBe(10);
});

test('a user stored without the billing fields gets their defaults', async () => {
  const platform = createTestPlatform();
  const state = {status: 'signedIn', user: {id: 'mei', memberUntil: null}};
  const tokens = {accessToken: 'access', refreshToken: 'refresh'};
  await platform.storage.setItem('session.state', JSON.stringify(state));
  await platform.secureStorage.setItem(
    'session.tokens',
    JSON.stringify({userId: 'mei', tokens}),
  );
  const {session} = createSession(platform);

  await session.restore();

  expect(session.store.getState().user).toMatchObject({
    subscription: null,
    freeLimits: {sourceCount: 3},
  });
});
