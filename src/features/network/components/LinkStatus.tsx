import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import Waypoints from 'lucide-react-native/icons/waypoints';
import {useTranslation} from 'react-i18next';

import {Notice} from '@ui/components';

import type {useNetwork} from '../logic/queries';

const FAILURE_APPEARANCES = {
  offline: {icon: CloudOff, tone: 'yellow'},
  locked: {icon: Lock, tone: 'yellow'},
  failed: {icon: CircleAlert, tone: 'coral'},
} as const;

/** Says why `query` has no neighbors to show. */
export function LinkStatus({query}: {query: ReturnType<typeof useNetwork>}) {
  const {t} = useTranslation(['network', 'common']);
  const {network, failure, refetch} = query;
  if (network?.neighbors) {
    return <Notice icon={SearchX} tone="neutral" message={t('status.empty')} />;
  }
  return failure ? (
    <Notice
      {...FAILURE_APPEARANCES[failure]}
      message={t(`status.${failure}`)}
      action={{label: t('common:retry'), onPress: refetch}}
    />
  ) : (
    <Notice icon={Waypoints} tone="neutral" message={t('status.loading')} />
  );
}
