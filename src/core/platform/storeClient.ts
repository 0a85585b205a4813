import type {Unsubscribe} from './device';

export interface StoreProduct {
  id: string;
  /** The price as the store formats it for the learner's storefront. */
  displayPrice: string;
  price: number | null;
  /** An ISO 4217 code. */
  currency: string;
}

export interface StorePurchase {
  /** Apple's signed transaction or Google's purchase token. */
  receipt: string;
  /** Tells the store that the purchase was delivered. Until then it stays unfinished. */
  finish(): Promise<void>;
}

export type PurchaseResult =
  | {status: 'purchased'; purchase: StorePurchase}
  /** A `pending` purchase waits for a parent's approval or a slow payment. */
  | {status: 'cancelled' | 'pending' | 'alreadyOwned'};

/** The subscriptions of the App Store or of Google Play. Any call may never settle. */
export interface StoreClient {
  name: 'apple' | 'google';
  /** Call it before each of the next four methods, because the connection can drop. */
  connect(): Promise<void>;
  listProducts(productIds: readonly string[]): Promise<StoreProduct[]>;
  /** Opens the payment sheet. The store writes `accountToken`, a UUID, into the purchase. */
  requestPurchase(
    productId: string,
    accountToken: string,
  ): Promise<PurchaseResult>;
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Lists the store account's purchases. The store may ask for its password. */
  restorePurchases(): Promise<StorePurchase[]>;
  /** Reports that a purchase or a renewal has been paid. */
  subscribeToPurchases(listener: () => void): Unsubscribe;
  openSubscriptionSettings(): Promise<void>;
}
