import {
  AutoRenewStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  Type,
} from '@apple/app-store-server-library';
import {z} from 'zod';

import type {Renewal, StoreTransaction} from '../types';

// The library types every field as optional. These are always set for a subscription.
const transactionSchema = z.object({
  environment: z.string(),
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: z.string(),
  purchaseDate: z.int(),
  expiresDate: z.int(),
  signedDate: z.int(),
});

function readRenewal(payload: JWSRenewalInfoDecodedPayload): Renewal {
  const {isInBillingRetryPeriod, gracePeriodExpiresDate = null} = payload;
  return {
    state: isInBillingRetryPeriod ? 'billingRetry' : 'normal',
    willRenew: payload.autoRenewStatus === AutoRenewStatus.ON,
    graceUntil: isInBillingRetryPeriod ? gracePeriodExpiresDate : null,
    reportedAt: z.int().parse(payload.signedDate),
  };
}

/** Returns null unless `payload` is of an auto-renewable subscription. */
export function readTransaction(
  payload: JWSTransactionDecodedPayload,
  renewalPayload: JWSRenewalInfoDecodedPayload | null,
): StoreTransaction | null {
  if (payload.type !== Type.AUTO_RENEWABLE_SUBSCRIPTION) {
    return null;
  }
  const fields = transactionSchema.parse(payload);
  return {
    store: 'apple',
    id: fields.transactionId,
    // The prefix keeps a sandbox purchase from changing a paid one with the same id.
    subscriptionId: `${fields.environment}:${fields.originalTransactionId}`,
    previousSubscriptionId: null,
    accountToken: payload.appAccountToken?.toLowerCase() ?? null,
    productId: fields.productId,
    purchasedAt: fields.purchaseDate,
    expiresAt: fields.expiresDate,
    refundedAt: payload.revocationDate ?? null,
    reportedAt: fields.signedDate,
    renewal: renewalPayload && readRenewal(renewalPayload),
  };
}
