import {acceptNotification, acceptPurchase} from '../service';
import {getDayTime, MONTHLY, NOW, YEARLY} from './billingFixture';
import {buildLineItem, buildPurchase, startGoogleServer} from './googleFixture';
import {database, listOutcomes, userId} from './orderFixture';

const EXPIRED = {subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED'};

let server;

beforeAll(async () => {
  server = await startGoogleServer();
});
afterAll(() => server.close());

function createReceiptDelivery(receipt) {
  const {stores} = server.dependencies;
  return () =>
    acceptPurchase({database, stores}, userId, {store: 'google', receipt});
}

function createPushDelivery(token) {
  const {stores} = server.dependencies;
  return () =>
    acceptNotification({database, stores}, 'google', server.buildPush(token));
}

describe('after a purchase', () => {
  let account;
  let token;

  beforeEach(async () => {
    account = await server.createAccount();
    token = server.addPurchase(buildPurchase(account.id));
    await account.sendReceipt('google', token);
  });

  function reportChange(changes) {
    server.playServer.purchases.set(token, buildPurchase(account.id, changes));
    return server.sendNotification(token);
  }

  test.each([
    ['IN_GRACE_PERIOD', 7, 'gracePeriod', 7],
    ['ON_HOLD', -1, 'onHold', -1],
    ['PAUSED', -1, 'paused', -1],
    ['CANCELED', -1, 'expired', -1],
    ['EXPIRED', -1, 'expired', -1],
    ['EXPIRED', 20, 'expired', 0],
  ])(
    'the state %s with expiry on day %i gives %s',
    async (state, expiryDay, status, endDay) => {
      await reportChange({
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        lineItems: [buildLineItem(expiryDay)],
      });
      expect(await account.getUser()).toMatchObject({
        memberUntil: getDayTime(endDay),
        subscription: {store: 'google', status},
      });
    },
  );

  test('a renewal grants its period and the silent grace day after it', async () => {
    await reportChange({lineItems: [buildLineItem(50)]});
    expect(await account.getUser()).toMatchObject({
      memberUntil: getDayTime(51),
      subscription: {
        status: 'active',
        expiresAt: getDayTime(50),
        willRenew: true,
      },
    });
  });

  test('a cancellation keeps the paid period', async () => {
    await reportChange({
      subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
      lineItems: [{...buildLineItem(20), autoRenewingPlan: {}}],
    });
    expect(await account.getUser()).toMatchObject({
      memberUntil: getDayTime(20),
      subscription: {status: 'active', willRenew: false},
    });
  });

  test('a recovered payment ends the hold', async () => {
    await reportChange({subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD'});
    await reportChange({lineItems: [buildLineItem(30)]});
    expect((await account.getUser()).subscription.status).toBe('active');
  });

  test('a response from before a revocation cannot undo it by arriving later', async () => {
    server.fetchSpy.mockImplementationOnce(async (url, init) => {
      const staleResponse = await server.playServer.fetch(url, init);
      await reportChange(EXPIRED);
      return staleResponse;
    });
    const {body} = await account.sendReceipt('google', token);
    expect(body.subscription.status).toBe('expired');
  });

  test('an upgrade by another account ends the replaced membership', async () => {
    const otherAccount = await server.createAccount();
    await server.sendNotification(
      server.addPurchase(
        buildPurchase(otherAccount.id, {linkedPurchaseToken: token}),
      ),
    );
    const {body} = await account.sendReceipt('google', token);
    expect(body.memberUntil).toBeNull();
  });

  test('a resubscription in the Play Store reaches the same account', async () => {
    await reportChange(EXPIRED);
    const newToken = server.addPurchase(
      buildPurchase(undefined, {
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        outOfAppPurchaseContext: {expiredPurchaseToken: token},
        lineItems: [buildLineItem(30)],
      }),
    );
    await server.sendNotification(newToken);
    expect((await account.getUser()).subscription.expiresAt).toBe(
      getDayTime(30),
    );
  });
});

test.each([
  {
    name: 'an upgrade',
    changes: {},
    expected: {productId: YEARLY, status: 'active', expiresAt: getDayTime(365)},
  },
  {
    name: 'a revoked upgrade',
    changes: EXPIRED,
    expected: {productId: YEARLY, status: 'expired', expiresAt: NOW},
  },
  {
    name: 'an upgrade with a pending payment',
    changes: {subscriptionState: 'SUBSCRIPTION_STATE_PENDING'},
    expected: {productId: MONTHLY, status: 'active'},
  },
  {
    name: 'an upgrade that was never paid for',
    changes: {
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
    },
    expected: {productId: MONTHLY, status: 'active'},
  },
  {
    name: 'a deferred plan change',
    changes: {
      lineItems: [
        {productId: YEARLY, autoRenewingPlan: {autoRenewEnabled: true}},
        {...buildLineItem(20), autoRenewingPlan: {}},
      ],
    },
    expected: {productId: MONTHLY, expiresAt: getDayTime(20), willRenew: true},
  },
])(
  '$name without account tokens gives one result in every order of arrival',
  async ({changes, expected}) => {
    const oldToken = server.addPurchase(buildPurchase(undefined));
    const newToken = server.addPurchase(
      buildPurchase(undefined, {
        linkedPurchaseToken: oldToken,
        lineItems: [buildLineItem(365, YEARLY)],
        ...changes,
      }),
    );
    const deliveries = [
      createReceiptDelivery(oldToken),
      ...[oldToken, newToken].map(createPushDelivery),
    ];
    expect(await listOutcomes(deliveries, NOW)).toMatchObject([expected]);
  },
);

test('two plan changes in a row reach the first owner in every order of arrival', async () => {
  const firstToken = server.addPurchase(buildPurchase(userId));
  const secondToken = server.addPurchase(
    buildPurchase(undefined, {
      linkedPurchaseToken: firstToken,
      lineItems: [buildLineItem(365, YEARLY)],
    }),
  );
  const thirdToken = server.addPurchase(
    buildPurchase(undefined, {
      linkedPurchaseToken: secondToken,
      lineItems: [buildLineItem(300)],
    }),
  );
  const deliveries = [firstToken, secondToken, thirdToken].map(
    createPushDelivery,
  );
  expect(await listOutcomes(deliveries, NOW)).toMatchObject([
    {expiresAt: getDayTime(300)},
  ]);
});
