import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';

const ROUTE_NAMES = ['Terms', 'PrivacyPolicy'] as const;

export function LegalLinks() {
  const {tw} = useTheme();
  const {t} = useTranslation('billing');
  const navigation = useNavigation();
  return (
    <View
      style={tw`-mb-2 flex-row flex-wrap items-start justify-center gap-x-3`}
    >
      <Text variant="caption" color="text-muted" style={tw`pt-1`}>
        {t('renewal')}
      </Text>
      <View style={tw`flex-row gap-3`}>
        {ROUTE_NAMES.map(name => (
          <Touchable
            key={name}
            accessibilityRole="link"
            style={tw`-mt-2 min-h-12 min-w-12 pt-3`}
            onPress={() => navigation.navigate(name)}
          >
            <Text
              variant="caption"
              color="text-muted"
              style={tw`text-center underline`}
            >
              {t(`links.${name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
