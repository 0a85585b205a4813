import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import BookX from 'lucide-react-native/icons/book-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {
  Button,
  EmptyState,
  IconBadge,
  LoadingState,
  ProgressBar,
  ScreenScrollView,
} from '@ui/components';
import {CorpusError, type Source} from '@core/corpus';
import {useAccount} from '@core/services';

const BADGES = {
  deleted: {icon: BookX, tone: 'neutral'},
  failed: {icon: CircleAlert, tone: 'coral'},
  inputMissing: {icon: CircleAlert, tone: 'coral'},
  storing: {icon: Hourglass, tone: 'accent'},
  downloading: {icon: CloudDownload, tone: 'accent'},
  offline: {icon: WifiOff, tone: 'yellow'},
} as const;

interface Props {
  sourceId: string;
  /** Null if it is deleted. */
  source: Source | null;
}

/** Explains why this device does not have the Source's Sentences. */
export function UnavailableSource({sourceId, source}: Props) {
  const {t} = useTranslation(['reader', 'common']);
  const navigation = useNavigation();
  const {importer, syncEngine} = useAccount();
  const importProgress = useStore(importer.progressStore)[sourceId];
  const syncPhase = useStore(syncEngine.store, status => status.phase);
  const hasFailed = source?.status === 'failed';
  const retryMutation = useMutation({
    meta: {isErrorHandled: true},
    mutationFn: () =>
      hasFailed ? importer.retrySource(sourceId) : syncEngine.syncNow(),
  });

  function getReason(): keyof typeof BADGES {
    const {error} = retryMutation;
    if (!source) {
      return 'deleted';
    }
    if (hasFailed) {
      return error instanceof CorpusError ? 'inputMissing' : 'failed';
    }
    if (importProgress !== undefined) {
      return 'storing';
    }
    if (syncPhase !== 'idle' && syncPhase !== 'syncing') {
      return 'offline';
    }
    return source.isDownloading ? 'downloading' : 'storing';
  }

  const reason = getReason();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<IconBadge {...BADGES[reason]} size="large" />}
        title={t(`unavailable.${reason}.title`)}
        message={t(`unavailable.${reason}.message`)}
      >
        {reason === 'storing' && importProgress !== undefined && (
          <ProgressBar progress={importProgress} label={t('common:loading')} />
        )}
        {reason === 'downloading' && <LoadingState />}
        {(reason === 'failed' || reason === 'offline') && (
          <Button
            label={t('common:retry')}
            icon={RotateCw}
            isLoading={retryMutation.isPending}
            onPress={() => retryMutation.mutate()}
          />
        )}
        {(reason === 'deleted' || reason === 'inputMissing') && (
          <Button label={t('goBack')} onPress={() => navigation.goBack()} />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
