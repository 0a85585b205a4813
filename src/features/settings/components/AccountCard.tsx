import {useNavigation} from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, Icon, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';

/** `email` is null for a guest. */
export function AccountCard({email}: {email: string | null}) {
  const {tw} = useTheme();
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Card
      contentStyle={tw`flex-row flex-wrap items-center justify-end gap-3 bg-yellow p-3.5`}
    >
      <View
        style={tw`size-11 items-center justify-center rounded-full bg-on-brand`}
      >
        <Icon icon={UserRound} size={22} color="ink" />
      </View>
      <View style={tw`min-w-36 flex-1`}>
        <Text variant="subheading" color="ink">
          {email ?? t('account.guest')}
        </Text>
        <Text variant="caption" color="ink">
          {t(email === null ? 'account.guestMessage' : 'account.message')}
        </Text>
      </View>
      {email === null && (
        <Touchable
          role="button"
          style={tw`min-h-12 justify-center rounded-full bg-brand px-5`}
          onPress={() => navigation.navigate('SignIn')}
        >
          <Text variant="label" color="on-brand">
            {t('account.signIn')}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}
