import {DEFAULT_FREE_LIMITS, isMember} from '@phrasetrail/corpus';

import type {SessionState, User} from '@core/session';

export interface Entitlement {
  /** Null without a subscription. */
  productId: string | null;
  active: boolean;
  /** In Unix milliseconds, with any grace period. */
  expiresAt: number | null;
}

export function findUser(session: SessionState): User | null {
  return session.status === 'signedIn' ? session.user : null;
}

export function getEntitlement(
  session: SessionState,
  now: number,
): Entitlement {
  const user = findUser(session);
  return {
    productId: user?.subscription?.productId ?? null,
    // The server's verdict corrects a clock that is behind. `now` ends the membership offline.
    active: user !== null && user.isMember && isMember(user, now),
    expiresAt: user?.memberUntil ?? null,
  };
}

export function getFreeLimits(session: SessionState): User['freeLimits'] {
  return findUser(session)?.freeLimits ?? DEFAULT_FREE_LIMITS;
}

export function getMaxSourceCount(session: SessionState, now: number): number {
  return getEntitlement(session, now).active
    ? Infinity
    : getFreeLimits(session).sourceCount;
}
