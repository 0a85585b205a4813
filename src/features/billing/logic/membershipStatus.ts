import type {User} from '@core/session';

export type MembershipStatus =
  | 'free'
  | 'renewing'
  | 'ending'
  | 'gracePeriod'
  | 'onHold'
  | 'paused'
  | 'expired';

/** The store still holds such a subscription, so it is resumed there and not bought again. */
export function isSuspended(status?: string): status is 'onHold' | 'paused' {
  return status === 'onHold' || status === 'paused';
}

export function getMembershipStatus(
  {subscription, memberUntil}: Pick<User, 'subscription' | 'memberUntil'>,
  isMember: boolean,
): MembershipStatus {
  const status = subscription?.status;
  if (isMember && status === 'gracePeriod') {
    return status;
  }
  if (isMember) {
    return subscription?.willRenew ? 'renewing' : 'ending';
  }
  if (isSuspended(status)) {
    return status;
  }
  return memberUntil ? 'expired' : 'free';
}
