import {useMutation, useQuery} from '@tanstack/react-query';

import {
  BillingError,
  type BillingErrorCode,
  type PurchaseOutcome,
} from '@core/billing';
import {useAccount} from '@core/services';

export type CheckoutStatus =
  Exclude<PurchaseOutcome, 'active'> | BillingErrorCode | 'restoreFailed';

/** The messages of the other codes speak of a payment. */
const RESTORE_ERROR_CODES: BillingErrorCode[] = [
  'storeUnavailable',
  'storeNotConfigured',
  'invalidReceipt',
  'ownedByAnotherAccount',
];

function getErrorCode(error: Error): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'storeFailed';
}

export function usePlans() {
  const {billing} = useAccount();
  return useQuery({queryKey: ['billing', 'plans'], queryFn: billing.getPlans});
}

/** Buys or restores. `status` is the outcome of the last attempt that gave no membership. */
export function useCheckout() {
  const {billing} = useAccount();
  const meta = {isErrorHandled: true, job: 'purchase'} as const;
  const purchase = useMutation({mutationFn: billing.purchase, meta});
  const restore = useMutation({mutationFn: billing.restore, meta});

  function getStatus(): CheckoutStatus | undefined {
    if (purchase.error) {
      return getErrorCode(purchase.error);
    }
    if (restore.error) {
      const code = getErrorCode(restore.error);
      return RESTORE_ERROR_CODES.includes(code) ? code : 'restoreFailed';
    }
    if (restore.data?.active === false) {
      return 'inactive';
    }
    return purchase.data === 'active' ? undefined : purchase.data;
  }

  return {
    status: getStatus(),
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    startPurchase(planId: string) {
      restore.reset();
      purchase.mutate(planId);
    },
    startRestore() {
      purchase.reset();
      restore.mutate();
    },
  };
}
