import {isMembershipProductId} from '@phrasetrail/corpus';

import type {Database} from '../database/database';
import type {Dependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {createInvalidReceiptError} from './errors';
import type {Purchase, StoreName} from './schemas';
import {
  assignToBuyer,
  assignUnowned,
  findOwnerId,
  mergeSubscription,
} from './subscriptionRepository';
import {mergeTransaction} from './transactionRepository';
import type {
  NotificationRequest,
  Store,
  Stores,
  StoreTransaction,
} from './types';

type BillingDependencies = Pick<Dependencies, 'database' | 'stores'>;

function getStore(stores: Stores, storeName: StoreName): Store {
  const store = stores[storeName];
  if (!store) {
    throw new ApiError(
      501,
      'store_not_configured',
      `The server has no settings for store ${storeName}`,
    );
  }
  return store;
}

function findPreviousOwnerId(
  database: Database,
  {store, previousSubscriptionId}: StoreTransaction,
): string | null {
  return previousSubscriptionId === null
    ? null
    : findOwnerId(database, {store, subscriptionId: previousSubscriptionId});
}

/**
 * Stores `transaction` and returns the owner of its subscription: the buyer,
 * or else the owner of the subscription that it replaces, or else `senderId`.
 */
export function recordTransaction(
  database: Database,
  transaction: StoreTransaction,
  senderId: string | null,
): string | null {
  return database.write(() => {
    mergeSubscription(database, transaction);
    mergeTransaction(database, transaction);
    assignToBuyer(database, transaction);
    const ownerId =
      findOwnerId(database, transaction) ??
      findPreviousOwnerId(database, transaction) ??
      senderId;
    if (ownerId !== null) {
      assignUnowned(database, transaction, ownerId);
    }
    return ownerId;
  });
}

export async function acceptPurchase(
  {database, stores}: BillingDependencies,
  userId: string,
  {store, receipt}: Purchase,
): Promise<void> {
  const transaction = await getStore(stores, store).verifyReceipt(receipt);
  if (!transaction) {
    return;
  }
  if (!isMembershipProductId(transaction.productId)) {
    throw createInvalidReceiptError('productId is not a membership product');
  }
  if (recordTransaction(database, transaction, userId) !== userId) {
    throw new ApiError(
      409,
      'purchase_owned_by_another_account',
      'The subscription belongs to another account',
    );
  }
}

export async function acceptNotification(
  {database, stores}: BillingDependencies,
  storeName: StoreName,
  request: NotificationRequest,
): Promise<void> {
  const store = getStore(stores, storeName);
  const notification = await store.verifyNotification(request);
  if (
    !notification ||
    !isMembershipProductId(notification.transaction.productId)
  ) {
    return;
  }
  if (recordTransaction(database, notification.transaction, null) !== null) {
    await notification.acknowledgePurchase?.();
  }
}
