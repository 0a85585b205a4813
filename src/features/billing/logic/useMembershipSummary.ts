import {useTranslation} from 'react-i18next';

import {getFreeLimits} from '@core/billing';
import {countSources} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';
import {MINUTE_MS} from '@core/scheduler';
import {
  useIsMember,
  useRequireMembership,
  useSessionState,
} from '@core/services';

import {getMembershipStatus, isSuspended} from './membershipStatus';
import {useManageSubscription} from './useSubscription';

/** `onPress` is undefined for a membership that no store manages. */
export function useMembershipSummary() {
  const {t} = useTranslation('billing');
  const session = useSessionState();
  const isMember = useIsMember();
  const requireMembership = useRequireMembership();
  const manageSubscription = useManageSubscription();
  const {data: sourceCount = 0} = useDatabaseQuery({
    queryKey: ['billing', 'sourceCount'],
    tables: ['sources'],
    read: countSources,
  });
  const user = session.status === 'signedIn' ? session.user : null;
  const status = user ? getMembershipStatus(user, isMember) : 'free';
  const limits = getFreeLimits(session);
  const remainingMs = user?.remainingTranscriptionMs ?? limits.transcriptionMs;

  function getAction() {
    if (!isMember && !isSuspended(status)) {
      return () => requireMembership({kind: 'upgrade'});
    }
    return user?.subscription ? manageSubscription : undefined;
  }

  return {
    status,
    description: t(`card.${status}.description`, {
      sourceCount,
      maxSourceCount: limits.sourceCount,
      minutes: Math.floor(remainingMs / MINUTE_MS),
      // `memberUntil` also covers the time in which the store retries a payment.
      date:
        status === 'renewing'
          ? user?.subscription?.expiresAt
          : user?.memberUntil,
    }),
    onPress: getAction(),
  };
}
