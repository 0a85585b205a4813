import {z} from 'zod';

import {DAY_MS} from '../../time';
import type {RenewalState, StoreTransaction} from '../types';

// Google retries a failed renewal this long before it sends any notification.
const SILENT_GRACE_PERIOD_MS = DAY_MS;

const timestampSchema = z.iso.datetime({offset: true}).transform(Date.parse);
const accountSchema = z.object({
  obfuscatedExternalAccountId: z.string().optional(),
});

/** The used fields of SubscriptionPurchaseV2. Google omits a field that is false or empty. */
export const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: timestampSchema.optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountSchema.optional(),
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountSchema.optional(),
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: timestampSchema.optional(),
      autoRenewingPlan: z
        .object({autoRenewEnabled: z.boolean().optional()})
        .optional(),
    }),
  ),
});

export type SubscriptionPurchase = z.output<typeof subscriptionPurchaseSchema>;

/** The states of a subscription that was paid for. CANCELED only means that it does not renew. */
const PAID_STATES: Record<string, {hasAccess: boolean; renewal: RenewalState}> =
  {
    SUBSCRIPTION_STATE_ACTIVE: {hasAccess: true, renewal: 'normal'},
    SUBSCRIPTION_STATE_CANCELED: {hasAccess: true, renewal: 'normal'},
    SUBSCRIPTION_STATE_IN_GRACE_PERIOD: {
      hasAccess: true,
      renewal: 'billingRetry',
    },
    SUBSCRIPTION_STATE_ON_HOLD: {hasAccess: false, renewal: 'billingRetry'},
    SUBSCRIPTION_STATE_PAUSED: {hasAccess: false, renewal: 'paused'},
    SUBSCRIPTION_STATE_EXPIRED: {hasAccess: false, renewal: 'normal'},
  };

interface Query {
  purchaseToken: string;
  now: number;
  reportedAt: number;
}

/** Returns null for a purchase that was never paid for, which replaces no subscription either. */
export function readTransaction(
  purchase: SubscriptionPurchase,
  {purchaseToken, now, reportedAt}: Query,
): StoreTransaction | null {
  const {lineItems, outOfAppPurchaseContext: resubscription} = purchase;
  const state = PAID_STATES[purchase.subscriptionState];
  // A deferred plan change lists both plans, and the next one has no expiryTime yet.
  const [lineItem] = lineItems.toSorted(
    (first, second) => (second.expiryTime ?? 0) - (first.expiryTime ?? 0),
  );
  if (!state || lineItem?.expiryTime === undefined) {
    return null;
  }
  const {productId, expiryTime} = lineItem;
  const willRenew = lineItems.some(
    item => item.autoRenewingPlan?.autoRenewEnabled,
  );
  const hasSilentGrace =
    willRenew && purchase.subscriptionState === 'SUBSCRIPTION_STATE_ACTIVE';
  const account =
    purchase.externalAccountIdentifiers ??
    resubscription?.expiredExternalAccountIdentifiers;
  return {
    store: 'google',
    // Renewals keep the purchase token and extend its one transaction.
    id: purchaseToken,
    subscriptionId: purchaseToken,
    previousSubscriptionId:
      purchase.linkedPurchaseToken ??
      resubscription?.expiredPurchaseToken ??
      null,
    accountToken: account?.obfuscatedExternalAccountId ?? null,
    productId,
    purchasedAt: purchase.startTime ?? now,
    expiresAt: state.hasAccess ? expiryTime : Math.min(expiryTime, now),
    // Google reports a revoked purchase as expired.
    refundedAt: null,
    reportedAt,
    renewal: {
      state: state.renewal,
      willRenew,
      // A reported grace period is part of expiryTime.
      graceUntil: hasSilentGrace ? expiryTime + SILENT_GRACE_PERIOD_MS : null,
      reportedAt,
    },
  };
}
