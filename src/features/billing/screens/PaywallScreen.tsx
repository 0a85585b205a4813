import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StackHeader,
  Text,
} from '@ui/components';
import {showSnackbar} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';
import {useIsMember, useServices, useSessionState} from '@core/services';

import {Benefits} from '../components/Benefits';
import {CheckoutNotice} from '../components/CheckoutNotice';
import {LegalLinks} from '../components/LegalLinks';
import {PaywallAction} from '../components/PaywallAction';
import {PaywallHeading} from '../components/PaywallHeading';
import {LoadingPlans, PlanPicker} from '../components/PlanPicker';
import {useCheckout, usePlans} from '../logic/useCheckout';

export function PaywallScreen({navigation, route}: ScreenProps<'Paywall'>) {
  const {reason} = route.params;
  const {tw} = useTheme();
  const {t} = useTranslation('billing');
  const {membershipGate, platform} = useServices();
  const isSignedIn = useSessionState().status === 'signedIn';
  const isMember = useIsMember();
  const isFocused = useIsFocused();
  const checkout = useCheckout();
  const plansQuery = usePlans();
  const [planId, setPlanId] = useState<string>();
  const plans = plansQuery.data;
  const plan = plans?.find(({id}) => id === planId) ?? plans?.[0];
  const status =
    checkout.status ?? (plansQuery.isError ? 'storeUnavailable' : undefined);

  useEffect(() => membershipGate.settleRequests, [membershipGate]);

  // A membership also arrives from an approved purchase or from another device.
  const handleActivation = useEffectEvent(() => {
    platform.haptics.trigger('success');
    showSnackbar({message: t('activated')});
    navigation.goBack();
  });
  useEffect(() => {
    if (isMember && isFocused) {
      handleActivation();
    }
  }, [isMember, isFocused]);

  return (
    <Screen testID="paywall-screen">
      <StackHeader backAction="close">
        {isSignedIn && (
          <Button
            testID="restore-button"
            variant="text"
            label={t('restore')}
            isLoading={checkout.isRestoring}
            disabled={checkout.isPurchasing}
            style={tw`-mr-2.5 shrink`}
            onPress={checkout.startRestore}
          />
        )}
      </StackHeader>
      <ScreenScrollView contentContainerStyle={tw`pb-3 pt-1`}>
        <PaywallHeading reason={reason} />
        <Benefits />
        {plansQuery.isPending && <LoadingPlans />}
        {plans && (
          <>
            <PlanPicker
              plans={plans}
              selectedPlan={plan}
              isDisabled={checkout.isPurchasing}
              onSelect={setPlanId}
            />
            <Text variant="caption" color="text-muted" style={tw`px-1`}>
              {t('terms', {store: t(`stores.${platform.storeClient.name}`)})}
            </Text>
          </>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {status && <CheckoutNotice status={status} />}
        <PaywallAction
          reason={reason}
          plan={plan}
          plansQuery={plansQuery}
          checkout={checkout}
        />
        <LegalLinks />
      </ScreenFooter>
    </Screen>
  );
}
