import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '@ui/overlays';
import {useServices, useSessionState} from '@core/services';

export function useSubscription() {
  const session = useSessionState();
  return session.status === 'signedIn' ? session.user.subscription : null;
}

/** Returns a function that opens the store's subscriptions, or names the store if this phone cannot. */
export function useManageSubscription(): () => void {
  const {t} = useTranslation('billing');
  const {storeClient} = useServices().platform;
  const storeName = useSubscription()?.store ?? storeClient.name;
  const showHint = () =>
    showSnackbar({message: t('manageHint', {store: t(`stores.${storeName}`)})});
  const {mutate: openSettings} = useMutation({
    mutationFn: () => storeClient.openSubscriptionSettings(),
    meta: {isErrorHandled: true},
    onError: showHint,
  });
  return storeName === storeClient.name ? () => openSettings() : showHint;
}
