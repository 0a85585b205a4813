import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';

function LegalLink({
  route,
  label,
}: {
  route: 'Terms' | 'PrivacyPolicy';
  label: string;
}) {
  const {tw} = useTheme();
  const navigation = useNavigation();
  return (
    // The negative margin gives one line of text a full-size touch target.
    <Touchable
      role="link"
      style={tw`-my-3 min-h-12 justify-center`}
      onPress={() => navigation.navigate(route)}
    >
      <Text variant="captionStrong" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalLinks() {
  const {tw} = useTheme();
  const {t} = useTranslation('auth');
  return (
    <View style={tw`flex-row flex-wrap items-center justify-center gap-x-1`}>
      <Text variant="caption" color="text-muted">
        {t('legal.consent')}
      </Text>
      <View
        style={tw`shrink flex-row flex-wrap items-center justify-center gap-x-1`}
      >
        <LegalLink route="Terms" label={t('legal.terms')} />
        <Text variant="caption" color="text-muted">
          {t('legal.and')}
        </Text>
        <LegalLink route="PrivacyPolicy" label={t('legal.privacyPolicy')} />
      </View>
    </View>
  );
}
