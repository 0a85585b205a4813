import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Card,
  IconBadge,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  StackHeader,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';
import {useSessionState} from '@core/services';

import {SignOutRow} from '../components/SignOutRow';

export function AccountScreen({navigation}: ScreenProps<'Account'>) {
  const {tw} = useTheme();
  const {t} = useTranslation('settings');
  const session = useSessionState();
  if (session.status !== 'signedIn') {
    return null;
  }
  return (
    <Screen testID="account-screen">
      <StackHeader title={t('account.label')} />
      <ScreenScrollView>
        <Card contentStyle={tw`items-center gap-3 py-6`}>
          <IconBadge icon={UserRound} tone="accent" size="large" />
          <View style={tw`gap-1 self-stretch`}>
            <Text
              selectable
              variant="subheading"
              maxFontSizeMultiplier={1.15}
              style={tw`text-center`}
            >
              {session.user.email}
            </Text>
            <Text
              variant="caption"
              color="text-secondary"
              style={tw`text-center`}
            >
              {t('account.message')}
            </Text>
          </View>
        </Card>
        <ListGroup>
          <SignOutRow />
        </ListGroup>
        <ListGroup>
          <ListRow
            isDestructive
            testID="delete-account-row"
            icon={Trash}
            label={t('deletion.label')}
            description={t('deletion.description')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
