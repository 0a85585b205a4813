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
    <View style={tw`-my-2 flex-row justify-center gap-6`}>
      {ROUTE_NAMES.map(name => (
        <Touchable
          key={name}
          role="link"
          style={tw`min-h-12 shrink justify-center`}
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
  );
}
