import CreditCard from 'lucide-react-native/icons/credit-card';
import {useTranslation} from 'react-i18next';

import {useManageSubscription} from '@features/billing';
import {Notice} from '@ui/components';
import type {User} from '@core/session';

/** Also shows without a known renewal, because the stored user may predate a purchase. */
export function SubscriptionNotice({subscription}: Pick<User, 'subscription'>) {
  const {t} = useTranslation(['settings', 'billing']);
  const manageSubscription = useManageSubscription();
  return subscription?.willRenew ? (
    <Notice
      icon={CreditCard}
      message={t('deletion.renewalWarning', {
        store: t(`billing:stores.${subscription.store}`),
      })}
      action={{
        label: t('deletion.cancelSubscription'),
        onPress: manageSubscription,
      }}
    />
  ) : (
    <Notice icon={CreditCard} message={t('deletion.subscriptionHint')} />
  );
}
