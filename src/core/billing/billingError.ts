export type BillingErrorCode =
  /** The phone cannot reach its store, or the store sells no plan there. */
  | 'storeUnavailable'
  /** The server cannot verify this store's purchases. */
  | 'storeNotConfigured'
  /** The server did not answer, and nothing was paid. */
  | 'serverUnavailable'
  /** The store reported an error. */
  | 'storeFailed'
  /** The store gave no result in time. It may still give one. */
  | 'timeout'
  /** The server has not accepted a paid purchase yet, and gets it again. */
  | 'unverified'
  | 'invalidReceipt'
  | 'ownedByAnotherAccount';

/** The app translates `code` for display. */
export class BillingError extends Error {
  override readonly name = 'BillingError';

  constructor(
    readonly code: BillingErrorCode,
    readonly cause?: unknown,
  ) {
    super(`Billing failed with code ${code}`);
  }
}
