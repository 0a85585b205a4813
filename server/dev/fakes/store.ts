import {z} from 'zod';

import {
  createInvalidNotificationError,
  createInvalidReceiptError,
} from '../../src/billing/errors';
import type {StoreName} from '../../src/billing/schemas';
import type {Store, Stores} from '../../src/billing/types';

const receiptSchema = z.object({
  subscriptionId: z.string(),
  productId: z.string(),
  accountToken: z.string().nullable(),
  purchasedAt: z.int(),
  expiresAt: z.int(),
});

function parseReceipt(receipt: string) {
  try {
    return receiptSchema.parse(JSON.parse(receipt));
  } catch {
    throw createInvalidReceiptError('it is not a receipt of the fake store');
  }
}

/** Accepts the unsigned JSON receipts of the app's fake store, which sends no notifications. */
export function createFakeStore(store: StoreName): Store {
  return {
    async verifyReceipt(receipt) {
      const fields = parseReceipt(receipt);
      return {
        ...fields,
        store,
        id: `${fields.purchasedAt}-${fields.expiresAt}`,
        previousSubscriptionId: null,
        refundedAt: null,
        reportedAt: fields.purchasedAt,
        renewal: null,
      };
    },
    async verifyNotification() {
      throw createInvalidNotificationError('the fake store sends none');
    },
  };
}

export const FAKE_STORES: Stores = {
  apple: createFakeStore('apple'),
  google: createFakeStore('google'),
};
