import {generateKeyPairSync} from 'node:crypto';

import {getDayTime, getFailure, NOW} from './billingFixture';
import {buildLineItem, buildPurchase, startGoogleServer} from './googleFixture';

const UNACKNOWLEDGED = {acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING'};
const PENDING = {
  ...UNACKNOWLEDGED,
  subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
  startTime: undefined,
};

let server;
let account;

beforeAll(async () => {
  server = await startGoogleServer();
});
beforeEach(async () => {
  account = await server.createAccount();
});
afterAll(() => server.close());

const addPurchase = changes =>
  server.addPurchase(buildPurchase(account.id, changes));
const sendToken = token => account.sendReceipt('google', token);

describe('a purchase token', () => {
  test('makes the buyer a member until it expires', async () => {
    expect((await sendToken(addPurchase())).body.subscription.expiresAt).toBe(
      getDayTime(20),
    );
  });

  test('may have an expiry time with nanoseconds', async () => {
    const lineItem = {
      ...buildLineItem(20),
      expiryTime: '2026-06-21T00:00:00.045123456Z',
    };
    const {body} = await sendToken(addPurchase({lineItems: [lineItem]}));
    expect(body.subscription.expiresAt).toBe(getDayTime(20) + 45);
  });

  test('of another account is refused', async () => {
    const otherAccount = await server.createAccount();
    const response = await otherAccount.sendReceipt('google', addPurchase());
    expect(getFailure(response)).toEqual([
      409,
      'purchase_owned_by_another_account',
    ]);
  });

  test('of another product is refused', async () => {
    const token = addPurchase({
      lineItems: [buildLineItem(20, 'other.monthly')],
    });
    expect(getFailure(await sendToken(token))).toEqual([
      400,
      'invalid_receipt',
    ]);
  });

  test('is refused while its payment is pending', async () => {
    expect(getFailure(await sendToken(addPurchase(PENDING)))).toEqual([
      409,
      'purchase_pending',
    ]);
  });

  test.each(['..', '../../orders', 'token:revoke', 'token?fields=kind'])(
    'of the form %s never reaches Google',
    async token => {
      server.fetchSpy.mockClear();
      expect(getFailure(await sendToken(token))).toEqual([
        400,
        'invalid_receipt',
      ]);
      expect(server.fetchSpy).not.toHaveBeenCalled();
    },
  );
});

describe('a failure at Google', () => {
  test.each([
    [400, [400, 'invalid_receipt']],
    [404, [400, 'invalid_receipt']],
    [401, [503, 'store_unavailable']],
    [403, [503, 'store_unavailable']],
    [429, [503, 'store_unavailable']],
    [500, [503, 'store_unavailable']],
  ])('with status %i gives %j', async (status, expected) => {
    expect(getFailure(await sendToken(server.addPurchase(status)))).toEqual(
      expected,
    );
  });

  test('with status 410, for a long expired token, gives a free user', async () => {
    const {status, body} = await sendToken(server.addPurchase(410));
    expect([status, body.memberUntil]).toEqual([200, null]);
  });

  test('to respond gives 503, and a retry succeeds', async () => {
    const token = addPurchase();
    // The first request also fetches the access token.
    await sendToken(addPurchase(PENDING));
    server.fetchSpy.mockRejectedValueOnce(new TypeError('fetch failed'));
    expect(getFailure(await sendToken(token))).toEqual([
      503,
      'store_unavailable',
    ]);
    expect((await sendToken(token)).body.subscription.expiresAt).toBe(
      getDayTime(20),
    );
  });

  test('to accept the service account is not blamed on the receipt', async () => {
    const {config, fetch} = server.playServer;
    const serviceAccount = {
      ...config.serviceAccount,
      email: 'unknown@phrasetrail.test',
    };
    const store = server.createStore(fetch, {...config, serviceAccount});
    await expect(store.verifyReceipt(addPurchase())).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });

  test('is logged with its status and without the token', async () => {
    const token = server.addPurchase(502);
    await sendToken(token);
    expect(server.logLines.join()).toContain('Status 502');
    expect(server.logLines.join()).not.toContain(token);
  });
});

describe('a push', () => {
  const {privateKey: otherKey} = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });

  test('grants membership before the phone sends the token', async () => {
    await server.sendNotification(addPurchase());
    expect((await account.getUser()).subscription.expiresAt).toBe(
      getDayTime(20),
    );
  });

  test('without a token is refused', async () => {
    const response = await server.sendPush({
      ...server.buildPush(addPurchase()),
      authorization: null,
    });
    expect(getFailure(response)).toEqual([401, 'invalid_notification']);
  });

  test.each([
    {name: 'another signing key', key: otherKey},
    {name: 'another issuer', claims: {iss: 'https://issuer.test'}},
    {name: 'another audience', claims: {aud: 'https://other.test'}},
    {
      name: 'another service account',
      claims: {email: 'other@phrasetrail.test'},
    },
    {name: 'an unverified email', claims: {email_verified: false}},
    {name: 'an expired token', claims: {exp: NOW / 1000 - 1}},
  ])('with $name is refused', async ({claims, key}) => {
    const response = await server.sendPush({
      ...server.buildPush(addPurchase()),
      authorization: await server.signAuthorization(claims, key),
    });
    expect(getFailure(response)).toEqual([401, 'invalid_notification']);
  });

  test.each([
    ['a test', {testNotification: {version: '1.0'}}],
    [
      'another app',
      {
        packageName: 'test.other',
        subscriptionNotification: {purchaseToken: 'unknown'},
      },
    ],
    [
      'a voided one-time product',
      {voidedPurchaseNotification: {purchaseToken: 'unknown', productType: 2}},
    ],
    ['an unknown format', {packageName: undefined}],
  ])('of %s gets 200, so that it is not sent again', async (_name, fields) => {
    const {status} = await server.sendPush({
      payload: server.encodeMessage(fields),
    });
    expect(status).toBe(200);
  });

  test('fails while Google does, so that it is sent again', async () => {
    const response = await server.sendNotification(server.addPurchase(500));
    expect(getFailure(response)).toEqual([503, 'store_unavailable']);
  });

  test('of a voided subscription ends the membership', async () => {
    const purchaseToken = addPurchase();
    await sendToken(purchaseToken);
    server.playServer.purchases.set(
      purchaseToken,
      buildPurchase(account.id, {
        subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
      }),
    );
    await server.sendPush({
      payload: server.encodeMessage({
        voidedPurchaseNotification: {purchaseToken, productType: 1},
      }),
    });
    expect((await account.getUser()).subscription.status).toBe('expired');
  });
});

describe('acknowledgement', () => {
  const countAcknowledgements = token =>
    server.playServer.acknowledgedTokens.filter(other => other === token)
      .length;

  test('happens once for a purchase that the phone never finishes', async () => {
    const token = addPurchase(UNACKNOWLEDGED);
    const responses = [
      await server.sendNotification(token),
      await server.sendNotification(token),
    ];
    expect(responses.map(({status}) => status)).toEqual([200, 200]);
    expect(countAcknowledgements(token)).toBe(1);
  });

  test.each([
    [
      'has no owner',
      {...UNACKNOWLEDGED, externalAccountIdentifiers: undefined},
    ],
    ['is not paid for', PENDING],
  ])('is withheld from a purchase that %s', async (_name, changes) => {
    const token = addPurchase(changes);
    expect((await server.sendNotification(token)).status).toBe(200);
    expect(countAcknowledgements(token)).toBe(0);
  });
});
