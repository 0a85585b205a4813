import Award from 'lucide-react-native/icons/award';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, Icon, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';

import {useMembershipSummary} from '../logic/useMembershipSummary';

export function MembershipCard() {
  const {tw} = useTheme();
  const {t} = useTranslation('billing');
  const {status, description, onPress} = useMembershipSummary();
  return (
    <Card
      contentStyle={tw`flex-row flex-wrap items-center justify-end gap-2.5 bg-yellow p-3.5`}
    >
      <View
        style={tw`size-11 items-center justify-center rounded-full bg-on-brand`}
      >
        <Icon icon={Award} size={22} color="ink" />
      </View>
      <View testID="membership-summary" accessible style={tw`min-w-36 flex-1`}>
        <Text variant="subheading" color="ink">
          {t(`card.${status}.title`)}
        </Text>
        <Text variant="caption" color="ink">
          {description}
        </Text>
      </View>
      {onPress && (
        <Touchable
          accessibilityRole="button"
          testID="membership-button"
          style={tw`min-h-12 justify-center rounded-full bg-brand px-4`}
          onPress={onPress}
        >
          <Text variant="label" color="on-brand">
            {t(`card.${status}.action`)}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}
