import {MEMBERSHIP_PRODUCT_IDS} from '@phrasetrail/corpus';
import {Platform} from 'react-native';
import * as iap from 'react-native-iap';

import {storeClient} from '../storeClient';

jest.mock('react-native', () => ({Platform: {OS: 'ios'}}));
jest.mock('react-native-iap', () => ({
  ErrorCode: {
    UserCancelled: 'user-cancelled',
    DeferredPayment: 'deferred-payment',
    AlreadyOwned: 'already-owned',
  },
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  requestPurchase: jest.fn(async () => []),
  purchaseUpdatedListener: jest.fn(() => ({remove() {}})),
  purchaseErrorListener: jest.fn(() => ({remove() {}})),
}));

const [productId] = MEMBERSHIP_PRODUCT_IDS;
const PURCHASE = {productId, purchaseState: 'purchased', purchaseToken: 'paid'};

function createOffer(offerTokenAndroid, price, phaseCount) {
  return {
    offerTokenAndroid,
    price,
    displayPrice: `$${price}`,
    pricingPhasesAndroid: {pricingPhaseList: Array(phaseCount).fill({})},
  };
}

function purchaseWithEvent(subscribe, event) {
  const result = storeClient.requestPurchase(productId, 'user-id');
  subscribe.mock.lastCall[0](event);
  return result;
}

describe('on iOS', () => {
  test('a purchase carries the account token and stays unfinished', async () => {
    const result = await purchaseWithEvent(
      iap.purchaseUpdatedListener,
      PURCHASE,
    );

    expect(result).toMatchObject({purchase: {receipt: 'paid'}});
    expect(iap.requestPurchase).toHaveBeenLastCalledWith({
      type: 'subs',
      request: {apple: {sku: productId, appAccountToken: 'user-id'}},
    });
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'alreadyOwned'],
  ])('the error %s is the result %s', async (code, status) => {
    expect(await purchaseWithEvent(iap.purchaseErrorListener, {code})).toEqual({
      status,
    });
  });

  test('any other error rejects', async () => {
    const error = {code: 'network-error'};

    await expect(
      purchaseWithEvent(iap.purchaseErrorListener, error),
    ).rejects.toBe(error);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    const subscriptionOffers = [
      createOffer('trial', 0, 2),
      createOffer('base', 24, 1),
    ];
    iap.fetchProducts.mockResolvedValue([{id: productId, subscriptionOffers}]);
  });

  test('a product has the price of its base plan', async () => {
    expect(await storeClient.listProducts([productId])).toMatchObject([
      {displayPrice: '$24'},
    ]);
  });

  test('a purchase names the base plan and the account', async () => {
    await purchaseWithEvent(iap.purchaseUpdatedListener, PURCHASE);

    expect(iap.requestPurchase.mock.lastCall[0].request.google).toEqual({
      skus: [productId],
      subscriptionOffers: [{sku: productId, offerToken: 'base'}],
      obfuscatedAccountId: 'user-id',
    });
  });

  test('only a paid, unacknowledged purchase is unfinished', async () => {
    iap.getAvailablePurchases.mockResolvedValue([
      {...PURCHASE, purchaseState: 'pending'},
      {...PURCHASE, isAcknowledgedAndroid: true},
      PURCHASE,
    ]);

    expect(await storeClient.listUnfinishedPurchases()).toHaveLength(1);
  });

  test('a purchase is finished as non-consumable', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    const [purchase] = await storeClient.listUnfinishedPurchases();

    await purchase.finish();

    expect(iap.finishTransaction.mock.calls).toEqual([
      [{purchase: PURCHASE, isConsumable: false}],
    ]);
  });
});
