import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanText from 'lucide-react-native/icons/scan-text';
import UserRound from 'lucide-react-native/icons/user-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTransferActions} from '@features/sourceFile';
import {Notice} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Source} from '@core/corpus';
import {
  useAccount,
  useConnectionState,
  useIsStorageFull,
  useRequireMembership,
} from '@core/services';

import {getMissingTextReason} from './textStatus';

const APPEARANCES = {
  scan: {icon: ScanText, tone: 'neutral'},
  unextractable: {icon: CircleAlert, tone: 'neutral'},
  failed: {icon: CircleAlert, tone: 'coral'},
  uploadStopped: {icon: CircleAlert, tone: 'yellow'},
  sourceLimit: {icon: CircleAlert, tone: 'yellow'},
  preparing: {icon: Hourglass, tone: 'accent'},
  guest: {icon: UserRound, tone: 'yellow'},
  offline: {icon: WifiOff, tone: 'yellow'},
} as const;

export function MissingTextNotice({source}: {source: Source}) {
  const {tw} = useTheme();
  const {t} = useTranslation(['pdf', 'common', 'billing']);
  const navigation = useNavigation();
  const requireMembership = useRequireMembership();
  const isStorageFull = useIsStorageFull();
  const {importer} = useAccount();
  const {retryUpload} = useTransferActions(source.id);
  const reason = getMissingTextReason(source, useConnectionState());
  const retry = useMutation({
    mutationFn: () => importer.retrySource(source.id),
  });

  function getAction() {
    switch (reason) {
      case 'failed':
        return {label: t('common:retry'), onPress: () => retry.mutate()};
      case 'uploadStopped':
        return {label: t('common:retry'), onPress: retryUpload};
      case 'sourceLimit':
        return isStorageFull
          ? undefined
          : {
              label: t('billing:upgrade'),
              onPress: () =>
                requireMembership({kind: 'refusedSource', title: source.title}),
            };
      case 'guest':
        return {
          label: t('signIn'),
          onPress: () => navigation.navigate('SignIn'),
        };
    }
  }

  return (
    <View style={tw`px-4 pb-2`}>
      <Notice
        {...APPEARANCES[reason]}
        message={t(`missingText.${reason}`)}
        action={getAction()}
      />
    </View>
  );
}
