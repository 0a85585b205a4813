import type {Database} from '../database/database';
import type {StoreTransaction} from './types';

type SubscriptionKey = Pick<StoreTransaction, 'store' | 'subscriptionId'>;

export function mergeSubscription(
  database: Database,
  {store, subscriptionId, previousSubscriptionId}: StoreTransaction,
): void {
  // Google stops naming an expired predecessor once the purchase is acknowledged.
  database.modify(
    `INSERT INTO subscriptions (store, id, previous_id) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET previous_id = coalesce(previous_id, excluded.previous_id)`,
    [store, subscriptionId, previousSubscriptionId],
  );
}

export function findOwnerId(
  database: Database,
  {store, subscriptionId}: SubscriptionKey,
): string | null {
  const row = database.selectOne<{userId: string | null}>(
    'SELECT user_id AS userId FROM subscriptions WHERE store = ? AND id = ?',
    [store, subscriptionId],
  );
  return row?.userId ?? null;
}

/**
 * Gives the subscription to the account that `accountToken` names, unless a
 * later purchase named another. Apple keeps one subscription id for an Apple
 * Account, also when it subscribes again from a different account of ours.
 */
export function assignToBuyer(
  database: Database,
  {store, subscriptionId, accountToken, purchasedAt}: StoreTransaction,
): void {
  database.modify(
    `UPDATE subscriptions SET user_id = users.id, owner_purchased_at = ?
     FROM users
     WHERE users.id = ? AND NOT users.is_deleted AND store = ? AND subscriptions.id = ?
       AND (owner_purchased_at IS NULL OR owner_purchased_at < ?)`,
    [purchasedAt, accountToken, store, subscriptionId, purchasedAt],
  );
}

/** Gives `userId` the subscription and its consecutive successors, where they have no owner. */
export function assignUnowned(
  database: Database,
  {store, subscriptionId}: SubscriptionKey,
  userId: string,
): void {
  database.modify(
    `WITH RECURSIVE chain (store, id) AS (
       VALUES (?, ?)
       UNION
       SELECT successor.store, successor.id
       FROM chain CROSS JOIN subscriptions AS successor
       WHERE successor.store = chain.store AND successor.previous_id = chain.id
         AND successor.user_id IS NULL)
     UPDATE subscriptions SET user_id = ?
     WHERE (store, id) IN chain AND user_id IS NULL`,
    [store, subscriptionId, userId],
  );
}
