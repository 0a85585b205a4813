export {type Billing, createBilling, type PurchaseOutcome} from './billing';
export {BillingError, type BillingErrorCode} from './billingError';
export {getEntitlement, getFreeLimits, getMaxSourceCount} from './entitlement';
export {
  createMembershipGate,
  type MembershipGate,
  type PaywallReason,
} from './membershipGate';
export type {Plan} from './plans';
