import {isMember} from '@phrasetrail/corpus';

import {findEntitlement} from '../billing/entitlement';
import type {UserScope} from '../records/userScope';
import type {User} from './schemas';

export interface MembershipScope extends UserScope {
  getTime(): number;
}

/** Combines the user's subscriptions with `users.member_until`, a membership granted without a purchase. */
export function getMembership(
  scope: MembershipScope,
): Pick<User, 'isMember' | 'memberUntil' | 'subscription'> {
  const user = scope.database.selectOne<{grantedUntil: number | null}>(
    'SELECT member_until AS grantedUntil FROM users WHERE id = ?',
    [scope.userId],
  );
  const grantedUntil = user?.grantedUntil ?? null;
  const now = scope.getTime();
  const entitlement = findEntitlement(scope, now);
  const memberUntil = entitlement
    ? Math.max(entitlement.accessUntil, grantedUntil ?? 0)
    : grantedUntil;
  return {
    isMember: isMember({memberUntil}, now),
    memberUntil,
    subscription: entitlement?.subscription ?? null,
  };
}

export function hasMembership(scope: MembershipScope): boolean {
  return getMembership(scope).isMember;
}
