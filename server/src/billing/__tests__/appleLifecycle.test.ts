import {findOrCreateUser} from '../../users/repository';
import {createAppleStore} from '../apple/appleStore';
import {acceptNotification, acceptPurchase} from '../service';
import {
  buildFirstTransaction,
  buildNextTransaction,
  buildRefund,
  setSignedDay,
  signer,
} from './appleFixture';
import {getDayTime, MONTHLY, YEARLY} from './billingFixture';
import {database, listOutcomes, userId} from './orderFixture';

const store = createAppleStore(signer.config);

/** Signs and verifies a message once, and returns a function that delivers the result. */
async function createDelivery([type, transaction, renewal]) {
  if (type === 'receipt') {
    const receipt = await signer.signTransaction(transaction);
    const result = await store.verifyReceipt(receipt);
    const stores = {apple: {verifyReceipt: () => result}};
    return () =>
      acceptPurchase({database, stores}, userId, {store: 'apple', receipt});
  }
  const payload = await signer.signNotification(type, transaction, renewal);
  const result = await store.verifyNotification({payload});
  const stores = {apple: {verifyNotification: () => result}};
  return () => acceptNotification({database, stores}, 'apple', {payload});
}

const RENEWAL_OFF = {autoRenewStatus: 0};
const RETRY = {isInBillingRetryPeriod: true};
const GRACE = {...RETRY, gracePeriodExpiresDate: getDayTime(46)};

const first = buildFirstTransaction(userId, 0, 30);
const second = buildNextTransaction(first, 30, 60);
const recovery = buildNextTransaction(first, 50, 80);
const upgrade = {...buildNextTransaction(first, 10, 375), productId: YEARLY};
const otherUserId = findOrCreateUser(database, 'second@example.com', 0).id;

const PURCHASE = [
  ['receipt', first],
  ['SUBSCRIBED', first],
];
const RENEWAL = [...PURCHASE, ['DID_RENEW', setSignedDay(second, 29.5)]];
const CANCELLATION = [
  ...PURCHASE,
  ['DID_CHANGE_RENEWAL_STATUS', setSignedDay(first, 5), RENEWAL_OFF],
];
const GRACE_PERIOD = [
  ...PURCHASE,
  ['DID_FAIL_TO_RENEW', setSignedDay(first, 30), GRACE],
];
const HOLD = [
  ...GRACE_PERIOD,
  ['GRACE_PERIOD_EXPIRED', setSignedDay(first, 46), GRACE],
];
const REFUND = [...PURCHASE, ['REFUND', buildRefund(first, 5), RENEWAL_OFF]];
const UPGRADE = [
  ...PURCHASE,
  ['DID_CHANGE_RENEWAL_PREF', upgrade],
  ['receipt', {...setSignedDay(first, 11), isUpgraded: true}],
];

test.each([
  {
    name: 'a purchase',
    messages: PURCHASE,
    day: 1,
    expected: {status: 'active', endDay: 30, willRenew: true},
  },
  {
    name: 'a period that ends without a notification',
    messages: PURCHASE,
    day: 30,
    expected: {status: 'expired', endDay: 30, willRenew: false},
  },
  {
    name: 'a renewal',
    messages: [...RENEWAL, ['receipt', second]],
    day: 31,
    expected: {status: 'active', endDay: 60, willRenew: true},
  },
  {
    name: 'a renewal and a newly signed receipt of the period before',
    messages: [...RENEWAL, ['receipt', setSignedDay(first, 40)]],
    day: 41,
    expected: {status: 'active', endDay: 60, willRenew: true},
  },
  {
    name: 'a cancellation and a later receipt',
    messages: [...CANCELLATION, ['receipt', setSignedDay(first, 6)]],
    day: 7,
    expected: {status: 'active', endDay: 30, willRenew: false},
  },
  {
    name: 'a cancellation that is undone',
    messages: [
      ...CANCELLATION,
      ['DID_CHANGE_RENEWAL_STATUS', setSignedDay(first, 6)],
    ],
    day: 7,
    expected: {status: 'active', endDay: 30, willRenew: true},
  },
  {
    name: 'an expiry',
    messages: [
      ...CANCELLATION,
      ['EXPIRED', setSignedDay(first, 30), RENEWAL_OFF],
    ],
    day: 31,
    expected: {status: 'expired', endDay: 30, willRenew: false},
  },
  {
    name: 'a grace period',
    messages: [...GRACE_PERIOD, ['receipt', setSignedDay(first, 32)]],
    day: 33,
    expected: {status: 'gracePeriod', endDay: 46, willRenew: true},
  },
  {
    name: 'a failed payment without a grace period',
    messages: [
      ...PURCHASE,
      ['DID_FAIL_TO_RENEW', setSignedDay(first, 30), RETRY],
    ],
    day: 31,
    expected: {status: 'onHold', endDay: 30, willRenew: true},
  },
  {
    name: 'a grace period that ends',
    messages: HOLD,
    day: 47,
    expected: {status: 'onHold', endDay: 46, willRenew: true},
  },
  {
    name: 'a recovered payment',
    messages: [...HOLD, ['DID_RENEW', recovery], ['receipt', recovery]],
    day: 51,
    expected: {status: 'active', endDay: 80, willRenew: true},
  },
  {
    name: 'a recovered payment whose notification is lost',
    messages: [...HOLD, ['receipt', recovery]],
    day: 51,
    expected: {status: 'active', endDay: 80, willRenew: true},
  },
  {
    name: 'a billing retry that ends',
    messages: [...HOLD, ['EXPIRED', setSignedDay(first, 90), RENEWAL_OFF]],
    day: 91,
    expected: {status: 'expired', endDay: 30, willRenew: false},
  },
  {
    name: 'a refund',
    messages: REFUND,
    day: 6,
    expected: {status: 'refunded', endDay: 5, willRenew: false},
  },
  {
    name: 'a refund signed in the same millisecond as a receipt',
    messages: [...REFUND, ['receipt', setSignedDay(first, 5)]],
    day: 6,
    expected: {status: 'refunded', endDay: 5, willRenew: false},
  },
  {
    name: 'a reversed refund',
    messages: [...REFUND, ['REFUND_REVERSED', setSignedDay(first, 8)]],
    day: 9,
    expected: {status: 'active', endDay: 30, willRenew: true},
  },
  {
    name: 'a refund of an earlier period',
    messages: [...RENEWAL, ['REFUND', buildRefund(first, 35)]],
    day: 36,
    expected: {status: 'active', endDay: 60, willRenew: true},
  },
  {
    name: 'an extended period',
    messages: [
      ...PURCHASE,
      [
        'RENEWAL_EXTENDED',
        {...setSignedDay(first, 5), expiresDate: getDayTime(37)},
      ],
    ],
    day: 31,
    expected: {status: 'active', endDay: 37, willRenew: true},
  },
  {
    name: 'an upgrade',
    messages: UPGRADE,
    day: 12,
    productId: YEARLY,
    expected: {status: 'active', endDay: 375, willRenew: true},
  },
  {
    name: 'a refunded upgrade',
    messages: [
      ...UPGRADE,
      ['receipt', upgrade],
      ['REFUND', buildRefund(upgrade, 12)],
    ],
    day: 13,
    productId: YEARLY,
    expected: {status: 'refunded', endDay: 12, willRenew: false},
  },
  {
    name: 'a new purchase on the lapsed subscription of another account',
    messages: [
      ['SUBSCRIBED', {...first, appAccountToken: otherUserId}],
      ['SUBSCRIBED', recovery],
      ['receipt', recovery],
    ],
    day: 51,
    expected: {status: 'active', endDay: 80, willRenew: true},
  },
])(
  '$name gives $expected.status in every order of arrival',
  async ({messages, day, productId = MONTHLY, expected}) => {
    const {status, endDay, willRenew} = expected;
    const deliveries = await Promise.all(messages.map(createDelivery));
    expect(await listOutcomes(deliveries, getDayTime(day))).toEqual([
      {
        store: 'apple',
        productId,
        status,
        expiresAt: getDayTime(endDay),
        willRenew,
      },
    ]);
  },
);
