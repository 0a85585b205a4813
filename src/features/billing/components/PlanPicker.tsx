import {useTranslation} from 'react-i18next';
import {ActivityIndicator, useWindowDimensions, View} from 'react-native';

import {Card, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Plan} from '@core/billing';

import {formatMonthlyPrice} from '../logic/monthlyPrice';

/** In points at the default text size. Narrower cards are stacked. */
const MIN_PLAN_WIDTH = 128;

function PlanDetails({plan}: {plan: Plan}) {
  const {t, i18n} = useTranslation('billing');
  const {period, price, currency, displayPrice} = plan;

  function getCaption(): string {
    if (period === 'month' || price === null) {
      return t(`plans.${period}.renewal`);
    }
    return t('plans.perMonth', {
      price: formatMonthlyPrice({price, currency, displayPrice}, i18n.language),
    });
  }

  return (
    <>
      <Text variant="label">{t(`plans.${period}.title`)}</Text>
      <Text variant="heading">{displayPrice}</Text>
      <Text variant="caption" color="text-secondary">
        {getCaption()}
      </Text>
    </>
  );
}

interface Props {
  plans: Plan[];
  selectedPlan: Plan | undefined;
  isDisabled: boolean;
  onSelect(planId: string): void;
}

export function PlanPicker({plans, selectedPlan, isDisabled, onSelect}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('billing');
  const flexBasis = MIN_PLAN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View
      role="radiogroup"
      aria-label={t('plans.label')}
      style={tw`flex-row flex-wrap gap-3`}
    >
      {plans.map(plan => (
        <Touchable
          key={plan.id}
          testID={`plan-${plan.period}`}
          role="radio"
          aria-checked={plan === selectedPlan}
          disabled={isDisabled && plan !== selectedPlan}
          style={[tw`shrink grow`, {flexBasis}]}
          onPress={() => onSelect(plan.id)}
        >
          {plan === selectedPlan ? (
            <Card style={tw`grow`} contentStyle={tw`bg-yellow-soft p-3.5`}>
              <PlanDetails plan={plan} />
            </Card>
          ) : (
            <View
              style={tw`mb-1 grow rounded-lg border border-divider bg-surface p-[15px]`}
            >
              <PlanDetails plan={plan} />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

export function LoadingPlans() {
  const {tw, colors} = useTheme();
  const {t} = useTranslation('billing');
  return (
    <View
      style={tw`min-h-26 items-center justify-center gap-2 rounded-lg bg-surface-muted p-3.5`}
    >
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="caption" color="text-secondary">
        {t('plans.loading')}
      </Text>
    </View>
  );
}
