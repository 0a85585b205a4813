/** `memberUntil` and `now` are Unix milliseconds. A phone applies this to its stored user, so it holds offline. */
export function isMember(
  {memberUntil}: {memberUntil: number | null},
  now: number,
): boolean {
  return memberUntil !== null && now < memberUntil;
}

/** A server may set another `sourceCount`, and reports its limits with the user. */
export const DEFAULT_FREE_LIMITS = {
  sourceCount: 3,
  transcriptionMs: 30 * 60_000,
};

/** The auto-renewing subscriptions, with the same ids in both stores. */
export const MEMBERSHIP_PRODUCT_IDS = [
  'phrasetrail.membership.yearly',
  'phrasetrail.membership.monthly',
] as const;

export function isMembershipProductId(productId: string): boolean {
  return MEMBERSHIP_PRODUCT_IDS.some(id => id === productId);
}
