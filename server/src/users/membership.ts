import {isMember} from '@phrasetrail/corpus';

import {findCurrentSubscription} from '../billing/currentSubscription';
import type {UserScope} from '../records/userScope';
import type {User} from './schemas';

export interface MembershipScope extends UserScope {
  getTime(): number;
}

/** Combines the user's subscriptions with `users.member_until`, a membership granted without a purchase. */
export function getMembership(
  scope: MembershipScope,
): Pick<User, 'memberUntil' | 'subscription'> {
  const user = scope.database.selectOne<{grantedUntil: number | null}>(
    'SELECT member_until AS grantedUntil FROM users WHERE id = ?',
    [scope.userId],
  );
  const grantedUntil = user?.grantedUntil ?? null;
  const subscription = findCurrentSubscription(scope, scope.getTime());
  return {
    memberUntil: subscription
      ? Math.max(subscription.expiresAt, grantedUntil ?? 0)
      : grantedUntil,
    subscription,
  };
}

export function hasMembership(scope: MembershipScope): boolean {
  return isMember(getMembership(scope), scope.getTime());
}
