import type {Database} from '../database/database';
import type {UserScope} from '../records/userScope';
import type {RenewalState, StoreTransaction} from './types';

export interface TransactionRow extends Pick<
  StoreTransaction,
  'store' | 'productId' | 'expiresAt' | 'refundedAt'
> {
  renewalState: RenewalState;
  willRenew: 0 | 1;
  graceUntil: number | null;
}

/** Keeps the newest report of the transaction and of its renewal, so the order of arrival has no effect. */
export function mergeTransaction(
  database: Database,
  transaction: StoreTransaction,
): void {
  const {store, subscriptionId, id, renewal} = transaction;
  database.modify(
    `INSERT INTO subscription_transactions
       (store, subscription_id, id, product_id, purchased_at, expires_at, refunded_at, reported_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET
       product_id = excluded.product_id, purchased_at = excluded.purchased_at,
       expires_at = excluded.expires_at, refunded_at = excluded.refunded_at,
       reported_at = excluded.reported_at
     WHERE (excluded.reported_at, excluded.refunded_at IS NOT NULL)
       > (reported_at, refunded_at IS NOT NULL)`,
    [
      store,
      subscriptionId,
      id,
      transaction.productId,
      transaction.purchasedAt,
      transaction.expiresAt,
      transaction.refundedAt,
      transaction.reportedAt,
    ],
  );
  if (renewal) {
    database.modify(
      `UPDATE subscription_transactions
       SET renewal_state = ?, will_renew = ?, grace_until = ?, renewal_reported_at = ?
       WHERE store = ? AND subscription_id = ? AND id = ? AND renewal_reported_at < ?`,
      [
        renewal.state,
        Number(renewal.willRenew),
        renewal.graceUntil,
        renewal.reportedAt,
        store,
        subscriptionId,
        id,
        renewal.reportedAt,
      ],
    );
  }
}

/** Lists the latest transaction of each subscription that the user owns and that no other replaces. */
export function listCurrentTransactions({
  database,
  userId,
}: UserScope): TransactionRow[] {
  return database.selectAll<TransactionRow>(
    `SELECT latest.store, product_id AS productId, expires_at AS expiresAt,
       refunded_at AS refundedAt, renewal_state AS renewalState,
       will_renew AS willRenew, grace_until AS graceUntil
     FROM subscriptions AS owned
     JOIN subscription_transactions AS latest ON latest.rowid = (
       SELECT rowid FROM subscription_transactions
       WHERE store = owned.store AND subscription_id = owned.id
       ORDER BY purchased_at DESC, expires_at DESC, id DESC LIMIT 1)
     WHERE owned.user_id = ? AND NOT EXISTS (
       SELECT 1 FROM subscriptions WHERE store = owned.store AND previous_id = owned.id)
     ORDER BY owned.store, owned.id`,
    [userId],
  );
}

/** Lists every stored transaction, with the owner of its subscription as `accountToken`. */
export function listAllTransactions(database: Database): StoreTransaction[] {
  const rows = database.selectAll<
    Omit<StoreTransaction, 'renewal'> &
      TransactionRow & {renewalReportedAt: number}
  >(
    `SELECT stored.store, stored.id, subscription_id AS subscriptionId,
       previous_id AS previousSubscriptionId, user_id AS accountToken,
       product_id AS productId, purchased_at AS purchasedAt, expires_at AS expiresAt,
       refunded_at AS refundedAt, reported_at AS reportedAt,
       renewal_state AS renewalState, will_renew AS willRenew,
       grace_until AS graceUntil, renewal_reported_at AS renewalReportedAt
     FROM subscription_transactions AS stored
     JOIN subscriptions ON subscriptions.store = stored.store AND subscriptions.id = subscription_id`,
  );
  return rows.map(
    ({renewalState, willRenew, graceUntil, renewalReportedAt, ...fields}) => ({
      ...fields,
      renewal: {
        state: renewalState,
        willRenew: willRenew === 1,
        graceUntil,
        reportedAt: renewalReportedAt,
      },
    }),
  );
}
