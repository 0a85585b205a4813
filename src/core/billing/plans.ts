import {MEMBERSHIP_PRODUCT_IDS} from '@phrasetrail/corpus';

import type {StoreProduct} from '@core/platform';

import {BillingError} from './billingError';
import type {StoreCalls} from './storeCalls';

export interface Plan extends StoreProduct {
  period: 'year' | 'month';
}

const PERIODS = {
  'phrasetrail.membership.yearly': 'year',
  'phrasetrail.membership.monthly': 'month',
} as const;

export async function fetchPlans(store: StoreCalls): Promise<Plan[]> {
  const products = await store.listProducts(MEMBERSHIP_PRODUCT_IDS);
  const plans = MEMBERSHIP_PRODUCT_IDS.flatMap(productId => {
    const product = products.find(({id}) => id === productId);
    return product ? [{...product, period: PERIODS[productId]}] : [];
  });
  if (plans.length === 0) {
    throw new BillingError('storeUnavailable');
  }
  return plans;
}
