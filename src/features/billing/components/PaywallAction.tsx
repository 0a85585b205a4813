import {useTranslation} from 'react-i18next';

import {Button} from '@ui/components';
import type {PaywallReason, Plan} from '@core/billing';
import {useSessionState} from '@core/services';

import {isSuspended} from '../logic/membershipStatus';
import {useSignInFromPaywall} from '../logic/signInCheckpoint';
import type {useCheckout, usePlans} from '../logic/useCheckout';
import {useManageSubscription, useSubscription} from '../logic/useSubscription';

interface Props {
  reason: PaywallReason;
  plan: Plan | undefined;
  plansQuery: ReturnType<typeof usePlans>;
  checkout: ReturnType<typeof useCheckout>;
}

/** The Paywall's main button: the next step toward a membership. */
export function PaywallAction({reason, plan, plansQuery, checkout}: Props) {
  const {t} = useTranslation(['billing', 'common']);
  const isGuest = useSessionState().status === 'guest';
  const status = useSubscription()?.status;
  const signIn = useSignInFromPaywall(reason);
  const manageSubscription = useManageSubscription();

  if (isGuest) {
    return <Button label={t('signIn')} onPress={signIn} />;
  }
  if (isSuspended(status)) {
    return (
      <Button label={t(`resume.${status}`)} onPress={manageSubscription} />
    );
  }
  if (plansQuery.isError) {
    return (
      <Button label={t('common:retry')} onPress={() => plansQuery.refetch()} />
    );
  }
  if (!plan) {
    return <Button disabled label={t('subscribe')} />;
  }
  return (
    <Button
      testID="purchase-button"
      label={
        checkout.isPurchasing
          ? t('purchasing')
          : t(`plans.${plan.period}.purchase`, {price: plan.displayPrice})
      }
      isLoading={checkout.isPurchasing}
      disabled={checkout.isRestoring}
      onPress={() => checkout.startPurchase(plan.id)}
    />
  );
}
