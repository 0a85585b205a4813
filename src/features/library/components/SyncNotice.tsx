import {useNavigation} from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import {useTranslation} from 'react-i18next';

import {Notice} from '@ui/components';
import {useIsStorageFull, usePullToSync} from '@core/services';

import type {SyncSummary} from '../logic/useSyncSummary';

/** Renders nothing while sync needs no attention. */
export function SyncNotice({connection, hasUnsentChanges}: SyncSummary) {
  const {t} = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const {refreshing, onRefresh} = usePullToSync();
  const isStorageFull = useIsStorageFull();

  if (connection === 'guest') {
    return (
      <Notice
        tone="accent"
        icon={LogIn}
        message={t('sync.guest')}
        action={{
          label: t('sync.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }
  if (connection === 'failed' || isStorageFull) {
    return (
      <Notice
        tone="coral"
        icon={CloudAlert}
        message={t(
          connection === 'failed' ? 'sync.failed' : 'sync.storageFull',
        )}
        action={{
          label: t(refreshing ? 'sync.retrying' : 'common:retry'),
          onPress: onRefresh,
        }}
      />
    );
  }
  if (connection === 'offline' && hasUnsentChanges) {
    return <Notice icon={CloudOff} message={t('sync.offline')} />;
  }
  return null;
}
