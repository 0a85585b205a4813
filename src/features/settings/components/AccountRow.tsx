import {useNavigation} from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@ui/components';
import {useSessionState} from '@core/services';

export function AccountRow() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const session = useSessionState();
  return session.status === 'signedIn' ? (
    <ListRow
      testID="account-row"
      icon={UserRound}
      label={t('account.label')}
      value={session.user.email}
      onPress={() => navigation.navigate('Account')}
    />
  ) : (
    <ListRow
      testID="sign-in-row"
      icon={UserRound}
      tone="primary"
      label={t('account.signIn')}
      description={t('account.guestMessage')}
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}
