import type {StoreClient, StorePurchase} from '@core/platform';

import {BillingError} from './billingError';

/** On a phone without Google's services, a call never settles. */
const QUERY_TIMEOUT_MS = 8000;
/** Leaves time to enter a password or a card. */
const PROMPT_TIMEOUT_MS = 120_000;

/** Also stops waiting when `signal` aborts. */
function withTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(handleTimeout, signal.aborted ? 0 : timeoutMs);
    function cleanUp() {
      clearTimeout(timer);
      signal.removeEventListener('abort', handleTimeout);
    }
    function handleTimeout() {
      cleanUp();
      reject(new BillingError('timeout'));
    }
    signal.addEventListener('abort', handleTimeout);
    promise.finally(cleanUp).then(resolve, reject);
  });
}

export type StoreCalls = ReturnType<typeof createStoreCalls>;

/** Gives each call to the store a connection, a timeout and a `BillingError`. */
export function createStoreCalls(client: StoreClient, signal: AbortSignal) {
  async function runQuery<Result>(query: () => Promise<Result>) {
    try {
      const result = client.connect().then(query);
      return await withTimeout(result, QUERY_TIMEOUT_MS, signal);
    } catch (error) {
      throw new BillingError('storeUnavailable', error);
    }
  }

  /** `prompt` waits for the learner, so only the connection has the short timeout. */
  async function runPrompt<Result>(prompt: () => Promise<Result>) {
    await runQuery(async () => undefined);
    const result = prompt().catch(error => {
      throw new BillingError('storeFailed', error);
    });
    return withTimeout(result, PROMPT_TIMEOUT_MS, signal);
  }

  return {
    listProducts: (productIds: readonly string[]) =>
      runQuery(() => client.listProducts(productIds)),
    listUnfinishedPurchases: () =>
      runQuery(() => client.listUnfinishedPurchases()),
    finishPurchase: (purchase: StorePurchase) =>
      runQuery(() => purchase.finish()),
    requestPurchase: (productId: string, accountToken: string) =>
      runPrompt(() => client.requestPurchase(productId, accountToken)),
    restorePurchases: () => runPrompt(() => client.restorePurchases()),
  };
}
