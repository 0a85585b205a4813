import {useNavigation} from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';

import {Button, EmptyState, IconBadge, Notice} from '@ui/components';

import type {PendingStatus} from '../logic/usePendingStatus';

const APPEARANCES = {
  extracting: {icon: Sparkles, tone: 'accent'},
  downloading: {icon: CloudDownload, tone: 'accent'},
  needsConnection: {icon: CloudOff, tone: 'yellow'},
  needsSignIn: {icon: LogIn, tone: 'yellow'},
} as const;

interface Props {
  status: PendingStatus;
}

/** Says above a list that it is not complete yet. */
export function PendingNotice({status}: Props) {
  const {t} = useTranslation('phrases');
  const navigation = useNavigation();
  const signInAction = {
    label: t('pending.signIn'),
    onPress: () => navigation.navigate('SignIn'),
  };
  return (
    <Notice
      {...APPEARANCES[status]}
      message={t(`pending.${status}.notice`)}
      action={status === 'needsSignIn' ? signInAction : undefined}
    />
  );
}

/** Replaces a list whose first Phrases have not arrived. */
export function PendingState({status}: Props) {
  const {t} = useTranslation('phrases');
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<IconBadge {...APPEARANCES[status]} size="large" />}
      title={t(`pending.${status}.title`)}
      message={t(`pending.${status}.message`)}
    >
      {status === 'needsSignIn' && (
        <Button
          label={t('pending.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <Button
        variant="secondary"
        label={t('pending.openLibrary')}
        onPress={() => navigation.navigate('Tabs', {screen: 'Library'})}
      />
    </EmptyState>
  );
}
