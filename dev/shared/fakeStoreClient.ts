import {MEMBERSHIP_PRODUCT_IDS} from '@phrasetrail/corpus';
import dayjs from 'dayjs';

import type {KeyValueStore, StoreClient, StorePurchase} from '@core/platform';

const [YEARLY_ID, MONTHLY_ID] = MEMBERSHIP_PRODUCT_IDS;
const PRODUCTS = [
  {id: MONTHLY_ID, displayPrice: '¥22', price: 22, currency: 'CNY'},
  {id: YEARLY_ID, displayPrice: '¥168', price: 168, currency: 'CNY'},
];
const TRANSACTIONS_KEY = 'transactions';

/** With `timeOut` a purchase never settles, and with `unavailable` no connection does. */
type Behavior =
  'succeed' | 'cancel' | 'fail' | 'timeOut' | 'pending' | 'unavailable';

/** The JSON of this is the receipt that the development server accepts. */
interface Receipt {
  subscriptionId: string;
  productId: string;
  accountToken: string | null;
  purchasedAt: number;
  expiresAt: number;
}

interface Transaction {
  receipt: string;
  finishCount: number;
}

/** A store that charges nothing. Its transactions are in `storage`, so they outlive the app. */
export function createFakeStoreClient(storage: KeyValueStore) {
  const listeners = new Set<() => void>();
  const pendingOrders: Partial<Receipt>[] = [];
  let behavior: Behavior = 'succeed';

  async function listTransactions(): Promise<Transaction[]> {
    return JSON.parse((await storage.getItem(TRANSACTIONS_KEY)) ?? '[]');
  }

  function saveTransactions(transactions: Transaction[]) {
    return storage.setItem(TRANSACTIONS_KEY, JSON.stringify(transactions));
  }

  function toPurchase({receipt}: Transaction): StorePurchase {
    async function finish() {
      await saveTransactions(
        (await listTransactions()).map(stored =>
          stored.receipt === receipt
            ? {receipt, finishCount: stored.finishCount + 1}
            : stored,
        ),
      );
    }
    return {receipt, finish};
  }

  /** Records a payment without notifying the app. */
  async function addTransaction(fields: Partial<Receipt> = {}) {
    const period = fields.productId === MONTHLY_ID ? 'month' : 'year';
    const receipt = JSON.stringify({
      subscriptionId: crypto.randomUUID(),
      productId: YEARLY_ID,
      accountToken: null,
      purchasedAt: Date.now(),
      expiresAt: dayjs().add(1, period).valueOf(),
      ...fields,
    } satisfies Receipt);
    const transaction = {receipt, finishCount: 0};
    await saveTransactions([...(await listTransactions()), transaction]);
    return toPurchase(transaction);
  }

  async function completeOrder(order: Partial<Receipt>) {
    const purchase = await addTransaction(order);
    listeners.forEach(listener => listener());
    return purchase;
  }

  const client: StoreClient = {
    name: 'apple',
    connect: () =>
      behavior === 'unavailable' ? new Promise(() => {}) : Promise.resolve(),
    listProducts: async ids => PRODUCTS.filter(({id}) => ids.includes(id)),
    async requestPurchase(productId, accountToken) {
      const order = {productId, accountToken};
      switch (behavior) {
        case 'succeed':
          return {status: 'purchased', purchase: await completeOrder(order)};
        case 'cancel':
          return {status: 'cancelled'};
        case 'pending':
          pendingOrders.push(order);
          return {status: 'pending'};
        case 'fail':
          throw new Error('The fake store declined the payment');
        default:
          return new Promise<never>(() => {});
      }
    },
    listUnfinishedPurchases: async () =>
      (await listTransactions())
        .filter(({finishCount}) => finishCount === 0)
        .map(toPurchase),
    restorePurchases: async () => (await listTransactions()).map(toPurchase),
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSubscriptionSettings() {},
  };

  return {
    ...client,
    addTransaction,
    listTransactions,
    setBehavior(value: Behavior) {
      behavior = value;
    },
    async approvePendingPurchases() {
      for (const order of pendingOrders.splice(0)) {
        await completeOrder(order);
      }
    },
  };
}
