import {isMember} from '@phrasetrail/corpus';

import type {UserScope} from '../records/userScope';

export interface MembershipScope extends UserScope {
  getTime(): number;
}

export function hasMembership({
  database,
  userId,
  getTime,
}: MembershipScope): boolean {
  const user = database.selectOne<{memberUntil: number | null}>(
    'SELECT member_until AS memberUntil FROM users WHERE id = ?',
    [userId],
  );
  return user !== null && isMember(user, getTime());
}
