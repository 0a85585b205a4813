import type {StoreName} from './schemas';

export type RenewalState = 'normal' | 'billingRetry' | 'paused';

/** What follows a transaction's period, as of `reportedAt`. */
export interface Renewal {
  state: RenewalState;
  willRenew: boolean;
  graceUntil: number | null;
  reportedAt: number;
}

/** A store's verified statement about one paid period, as of `reportedAt`. Times are Unix milliseconds. */
export interface StoreTransaction {
  store: StoreName;
  id: string;
  subscriptionId: string;
  /** The subscription that this one replaces, after a plan change or a resubscription. */
  previousSubscriptionId: string | null;
  /** The user id that the app gave to the store. Null for a purchase outside the app. */
  accountToken: string | null;
  productId: string;
  purchasedAt: number;
  expiresAt: number;
  refundedAt: number | null;
  reportedAt: number;
  /** Null if the statement does not cover renewal. */
  renewal: Renewal | null;
}

export interface NotificationRequest {
  payload: string;
  authorization?: string;
}

export interface StoreNotification {
  transaction: StoreTransaction;
  /** Present while the store waits for confirmation that the purchase was granted. */
  acknowledgePurchase?(): Promise<void>;
}

export interface Store {
  /** Returns null for a purchase that ended and of which the store keeps no details. */
  verifyReceipt(receipt: string): Promise<StoreTransaction | null>;
  /** Returns null for an authentic notification that reports no transaction. */
  verifyNotification(
    request: NotificationRequest,
  ): Promise<StoreNotification | null>;
}

/** Has a key for each configured store. */
export type Stores = Partial<Record<StoreName, Store>>;
