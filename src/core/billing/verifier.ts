import {type ApiClient, ApiError} from '@core/api';
import {createSerialQueue} from '@core/async';
import type {StoreClient, StorePurchase} from '@core/platform';
import type {User} from '@core/session';

import {BillingError, type BillingErrorCode} from './billingError';
import type {StoreCalls} from './storeCalls';

/** The answers that a repeated request would not change. */
const REFUSAL_CODES: Partial<Record<string, BillingErrorCode>> = {
  invalid_receipt: 'invalidReceipt',
  purchase_owned_by_another_account: 'ownedByAnotherAccount',
  store_not_configured: 'storeNotConfigured',
};

interface Options {
  api: ApiClient;
  store: StoreCalls;
  storeName: StoreClient['name'];
  signal: AbortSignal;
  saveUser(user: User): Promise<void>;
}

function toBillingError(error: unknown): BillingError {
  const code = error instanceof ApiError ? REFUSAL_CODES[error.code] : null;
  return new BillingError(code ?? 'unverified', error);
}

/** Returns a function that sends purchases to the server, and finishes each once the server has accepted it. */
export function createVerifier({
  api,
  store,
  storeName,
  signal,
  saveUser,
}: Options) {
  const enqueueTask = createSerialQueue();
  // The store reports a new purchase both as a result and as an event.
  const finishedReceipts = new Set<string>();

  async function verifyPurchase(purchase: StorePurchase) {
    const {receipt} = purchase;
    const user = await api.request('post', '/billing/purchases', {
      body: {store: storeName, receipt},
      signal,
    });
    await saveUser(user);
    if (!finishedReceipts.has(receipt)) {
      await store.finishPurchase(purchase);
      finishedReceipts.add(receipt);
    }
  }

  /** A refused purchase does not stop the others. It rejects with a retryable error if there is one. */
  return async function verifyPurchases(purchases: StorePurchase[]) {
    const errors: BillingError[] = [];
    for (const purchase of purchases) {
      await enqueueTask(() => verifyPurchase(purchase)).catch(error =>
        errors.push(toBillingError(error)),
      );
    }
    if (errors.length > 0) {
      throw errors.find(({code}) => code === 'unverified') ?? errors[0];
    }
  };
}
