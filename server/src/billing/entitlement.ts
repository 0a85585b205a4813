import type {UserScope} from '../records/userScope';
import type {Subscription} from './schemas';
import {
  listCurrentTransactions,
  type TransactionRow,
} from './transactionRepository';

interface Entitlement {
  accessUntil: number;
  subscription: Subscription;
}

function getAccessEnd(row: TransactionRow): number {
  const periodEnd = Math.max(row.expiresAt, row.graceUntil ?? 0);
  return Math.min(periodEnd, row.refundedAt ?? Infinity);
}

function getStatus(row: TransactionRow, now: number): Subscription['status'] {
  if (row.refundedAt !== null) {
    return 'refunded';
  }
  const hasAccess = now < getAccessEnd(row);
  switch (row.renewalState) {
    case 'billingRetry':
      return hasAccess ? 'gracePeriod' : 'onHold';
    case 'paused':
      return 'paused';
    case 'normal':
      return hasAccess ? 'active' : 'expired';
  }
}

function describeSubscription(row: TransactionRow, now: number): Subscription {
  const status = getStatus(row, now);
  const hasEnded = status === 'expired' || status === 'refunded';
  return {
    store: row.store,
    productId: row.productId,
    status,
    expiresAt: status === 'active' ? row.expiresAt : getAccessEnd(row),
    willRenew: row.willRenew === 1 && !hasEnded,
  };
}

/** Of the user's subscriptions, the one whose access ends last decides. */
export function findEntitlement(
  scope: UserScope,
  now: number,
): Entitlement | null {
  const [row] = listCurrentTransactions(scope).sort(
    (first, second) => getAccessEnd(second) - getAccessEnd(first),
  );
  return row
    ? {
        accessUntil: getAccessEnd(row),
        subscription: describeSubscription(row, now),
      }
    : null;
}
