import {isMembershipProductId} from '@phrasetrail/corpus';
import {Linking, Platform} from 'react-native';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type ProductSubscription,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';

import type {
  PurchaseResult,
  StoreClient,
  StoreProduct,
  StorePurchase,
} from '@core/platform';

const PLAY_SUBSCRIPTIONS_URL =
  'https://play.google.com/store/account/subscriptions';

/** The library reports these outcomes as errors. */
const RESULTS_BY_ERROR_CODE: Partial<Record<ErrorCode, PurchaseResult>> = {
  [ErrorCode.UserCancelled]: {status: 'cancelled'},
  [ErrorCode.DeferredPayment]: {status: 'pending'},
  [ErrorCode.Pending]: {status: 'pending'},
  [ErrorCode.AlreadyOwned]: {status: 'alreadyOwned'},
  [ErrorCode.DuplicatePurchase]: {status: 'alreadyOwned'},
};

async function fetchSubscriptions(productIds: readonly string[]) {
  const products = await fetchProducts({skus: [...productIds], type: 'subs'});
  return (products ?? []) as ProductSubscription[];
}

/** Play lists a base plan as an offer with one pricing phase. A trial or a discount adds another. */
function findBasePlan(product: ProductSubscription) {
  return product.subscriptionOffers?.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function toStoreProduct(product: ProductSubscription): StoreProduct {
  const {displayPrice, price = null} = findBasePlan(product) ?? product;
  return {id: product.id, displayPrice, price, currency: product.currency};
}

function isPaid({productId, purchaseState}: Purchase): boolean {
  return isMembershipProductId(productId) && purchaseState === 'purchased';
}

function isAcknowledged(purchase: Purchase): boolean {
  return (
    'isAcknowledgedAndroid' in purchase &&
    purchase.isAcknowledgedAndroid === true
  );
}

function toStorePurchase(purchase: Purchase): StorePurchase {
  return {
    receipt: purchase.purchaseToken ?? '',
    async finish() {
      if (!isAcknowledged(purchase)) {
        await finishTransaction({purchase, isConsumable: false});
      }
    },
  };
}

async function openPaymentSheet(sku: string, accountToken: string) {
  if (Platform.OS === 'ios') {
    const apple = {sku, appAccountToken: accountToken};
    return requestPurchase({type: 'subs', request: {apple}});
  }
  const [product] = await fetchSubscriptions([sku]);
  const offerToken = product && findBasePlan(product)?.offerTokenAndroid;
  if (!offerToken) {
    throw new Error(`The subscription ${sku} has no base plan`);
  }
  const google = {
    skus: [sku],
    subscriptionOffers: [{sku, offerToken}],
    obfuscatedAccountId: accountToken,
  };
  return requestPurchase({type: 'subs', request: {google}});
}

/** The library delivers the outcome to its listeners, and its promise also resolves after a failure. */
function purchaseSubscription(productId: string, accountToken: string) {
  const listeners: {remove(): void}[] = [];
  return new Promise<PurchaseResult>((resolve, reject) => {
    function handlePurchase(purchase: Purchase) {
      if (purchase.productId === productId) {
        resolve(
          isPaid(purchase)
            ? {status: 'purchased', purchase: toStorePurchase(purchase)}
            : {status: 'pending'},
        );
      }
    }
    function handleError(error: {code: ErrorCode}) {
      const result = RESULTS_BY_ERROR_CODE[error.code];
      return result ? resolve(result) : reject(error);
    }
    listeners.push(
      // StoreKit answers a subscriber with a transaction that it has reported before.
      purchaseUpdatedListener(handlePurchase, {dedupeTransactionIOS: false}),
      purchaseErrorListener(handleError),
    );
    openPaymentSheet(productId, accountToken).catch(handleError);
  }).finally(() => listeners.forEach(listener => listener.remove()));
}

export const storeClient: StoreClient = {
  name: Platform.OS === 'ios' ? 'apple' : 'google',
  async connect() {
    if (!(await initConnection())) {
      throw new Error('initConnection resolved with false');
    }
  },
  async listProducts(productIds) {
    return (await fetchSubscriptions(productIds)).map(toStoreProduct);
  },
  requestPurchase: purchaseSubscription,
  async listUnfinishedPurchases() {
    const purchases: Purchase[] =
      Platform.OS === 'ios'
        ? await getPendingTransactionsIOS()
        : await getAvailablePurchases();
    return purchases
      .filter(purchase => isPaid(purchase) && !isAcknowledged(purchase))
      .map(toStorePurchase);
  },
  async restorePurchases() {
    await restorePurchases();
    return (await getAvailablePurchases()).filter(isPaid).map(toStorePurchase);
  },
  subscribeToPurchases(listener) {
    const subscription = purchaseUpdatedListener(purchase => {
      if (isPaid(purchase)) {
        listener();
      }
    });
    return () => subscription.remove();
  },
  openSubscriptionSettings: () =>
    Platform.OS === 'ios'
      ? deepLinkToSubscriptions()
      : Linking.openURL(PLAY_SUBSCRIPTIONS_URL),
};
