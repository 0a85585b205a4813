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
): Pick<User, 'memberUntil' | 'subscription'> {
  const user = scope.database.selectOne<{grantedUntil: number | null}>(
    'SELECT member_until AS grantedUntil FROM users WHERE id = ?',
    [scope.userId],
  );
  const grantedUntil = user?.grantedUntil ?? null;
  const entitlement = findEntitlement(scope, scope.getTime());
  return {
    memberUntil: entitlement
      ? Math.max(entitlement.accessUntil, grantedUntil ?? 0)
      : grantedUntil,
    subscription: entitlement?.subscription ?? null,
  };
}

export function hasMembership(scope: MembershipScope): boolean {
  return isMember(getMembership(scope), scope.getTime());
}
