import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {Button, Icon, LoadingState, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import {useServices} from '@core/services';

import type {EntryStatus} from '../logic/useEntry';

const CAUSES = {
  notFound: {icon: SearchX, isRetryable: false},
  generating: {icon: Sparkles, isRetryable: false},
  invalidText: {icon: SearchX, isRetryable: false},
  needsConnection: {icon: CloudOff, isRetryable: true},
  needsSignIn: {icon: LogIn, isRetryable: false},
  failed: {icon: CircleAlert, isRetryable: true},
};

interface Props {
  status: EntryStatus | 'invalidText';
  onRetry(): void;
}

/** Says why there is no definition, and what the learner can do. */
export function MissingDefinition({status, onRetry}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['lookup', 'common']);
  const lexiconState = useStore(useServices().coreLexicon.store);
  if (status === 'loading') {
    return <LoadingState />;
  }
  const cause = status === 'found' ? 'notFound' : status;
  const {icon, isRetryable} = CAUSES[cause];
  const isServerUnavailable =
    cause === 'needsConnection' || cause === 'needsSignIn';
  return (
    <View
      role="status"
      testID={`lookup-${cause}`}
      style={tw`grow items-center justify-center gap-1 rounded-md bg-surface-muted px-4 py-3`}
    >
      <View style={tw`flex-row items-center gap-2`}>
        <Icon icon={icon} color="text-secondary" />
        <Text variant="label" style={tw`shrink text-center`}>
          {t(`${cause}.title`)}
        </Text>
      </View>
      <Text color="text-secondary" style={tw`text-center`}>
        {isServerUnavailable && lexiconState.status === 'downloading'
          ? t('downloading', {percent: Math.floor(lexiconState.progress * 100)})
          : t(`${cause}.message`)}
      </Text>
      {isRetryable && (
        <Button
          variant="text"
          icon={RotateCw}
          label={t('common:retry')}
          style={tw`-mb-2`}
          onPress={() => onRetry()}
        />
      )}
    </View>
  );
}
