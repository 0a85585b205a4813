import {truncateText} from '@phrasetrail/text';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import {getFreeLimits, type PaywallReason} from '@core/billing';
import {useSessionState} from '@core/services';

const MAX_QUOTED_TITLE_LENGTH = 48;

export function PaywallHeading({reason}: {reason: PaywallReason}) {
  const {tw} = useTheme();
  const {t} = useTranslation('billing');
  const {sourceCount} = getFreeLimits(useSessionState());
  const title =
    'title' in reason
      ? truncateText(reason.title, MAX_QUOTED_TITLE_LENGTH)
      : '';
  return (
    <View style={tw`gap-1.5`}>
      <Text role="heading" variant="title">
        {t('title')}
      </Text>
      <Text testID="paywall-reason" color="text-secondary">
        {t(`reasons.${reason.kind}`, {count: sourceCount, title})}
      </Text>
    </View>
  );
}
