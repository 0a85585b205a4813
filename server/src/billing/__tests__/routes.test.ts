import {randomUUID} from 'node:crypto';

import {hasMembership} from '../../users/membership';
import {
  getDayTime,
  getFailure,
  MONTHLY,
  startBillingServer,
} from './billingFixture';

let server;
let account;

async function startSession(options) {
  server = await startBillingServer(options);
  account = await server.createAccount();
}

afterEach(() => server.close());

const isMember = () =>
  hasMembership({...server.dependencies, userId: account.id});

function sendPeriod(store, endDay, subscriptionId = randomUUID()) {
  const receipt = JSON.stringify({
    subscriptionId,
    productId: MONTHLY,
    accountToken: account.id,
    purchasedAt: getDayTime(endDay - 30),
    expiresAt: getDayTime(endDay),
  });
  return account.sendReceipt(store, receipt);
}

describe('with both stores', () => {
  beforeEach(() => startSession());

  test('both are listed', async () => {
    const {body} = await account.client.get('/billing/stores');
    expect(body).toEqual({stores: ['apple', 'google']});
  });

  test('a purchase lifts the limits that the server enforces', async () => {
    await sendPeriod('google', 30);
    expect(isMember()).toBe(true);
  });

  test('a subscription that expired 40 days ago is accepted and grants nothing', async () => {
    expect((await sendPeriod('apple', -40)).status).toBe(200);
    expect(isMember()).toBe(false);
  });

  test('an expired transaction does not replace the renewal sent before it', async () => {
    await sendPeriod('apple', 20, 'subscription');
    const {body} = await sendPeriod('apple', -40, 'subscription');
    expect(body.memberUntil).toBe(getDayTime(20));
  });

  test('of two subscriptions, the one that ends last counts', async () => {
    await sendPeriod('google', 25);
    const {body} = await sendPeriod('apple', 5);
    expect(body.subscription).toMatchObject({
      store: 'google',
      expiresAt: getDayTime(25),
    });
  });

  test('an expired purchase does not end a membership granted without one', async () => {
    server.dependencies.database.modify('UPDATE users SET member_until = ?', [
      getDayTime(100),
    ]);
    expect((await sendPeriod('apple', -40)).body.memberUntil).toBe(
      getDayTime(100),
    );
  });
});

describe('without store settings', () => {
  const FAILURE = [501, 'store_not_configured'];

  beforeEach(() =>
    startSession({stores: undefined, config: {logLevel: 'silent'}}),
  );

  test('no store is listed', async () => {
    expect((await account.client.get('/billing/stores')).body).toEqual({
      stores: [],
    });
  });

  test.each(['apple', 'google'])(
    'a fake %s receipt is refused',
    async store => {
      expect(getFailure(await sendPeriod(store, 30))).toEqual(FAILURE);
    },
  );

  test.each([
    ['apple', {signedPayload: ''}],
    ['google', {message: {data: ''}}],
  ])('a notification of %s is refused', async (store, body) => {
    expect(getFailure(await server.postNotification(store, body))).toEqual(
      FAILURE,
    );
  });
});
