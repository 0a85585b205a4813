import {useNavigation} from '@react-navigation/native';
import Clipboard from 'lucide-react-native/icons/clipboard';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  IconBadge,
  LoadingState,
  TrailIllustration,
} from '@ui/components';
import {usePullToSync} from '@core/services';

export function EmptyLibrary() {
  const {t} = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<TrailIllustration />}
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <Button
        icon={Plus}
        label={t('common:importMaterial')}
        onPress={() => navigation.navigate('Import', {folderId: null})}
      />
      <Button
        variant="secondary"
        icon={Clipboard}
        label={t('empty.paste')}
        onPress={() => navigation.navigate('PasteText', {folderId: null})}
      />
    </EmptyState>
  );
}

export function EmptyFolder({folderId}: {folderId: string}) {
  const {t} = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<IconBadge icon={FolderOpen} tone="yellow" size="large" />}
      title={t('folder.emptyTitle')}
      message={t('folder.emptyMessage')}
    >
      <Button
        icon={Plus}
        label={t('common:importMaterial')}
        onPress={() => navigation.navigate('Import', {folderId})}
      />
    </EmptyState>
  );
}

/** Stands in for the list until a new device knows whether the account has Sources. */
export function FirstDownload({isInterrupted}: {isInterrupted: boolean}) {
  const {t} = useTranslation(['library', 'common']);
  const {refreshing, onRefresh} = usePullToSync();
  return isInterrupted ? (
    <EmptyState
      illustration={<IconBadge icon={CloudOff} tone="yellow" size="large" />}
      title={t('firstDownload.interruptedTitle')}
      message={t('firstDownload.interruptedMessage')}
    >
      <Button
        icon={RotateCw}
        label={t('common:retry')}
        isLoading={refreshing}
        onPress={onRefresh}
      />
    </EmptyState>
  ) : (
    <EmptyState
      illustration={
        <IconBadge icon={CloudDownload} tone="accent" size="large" />
      }
      title={t('firstDownload.title')}
      message={t('firstDownload.message')}
    >
      <LoadingState />
    </EmptyState>
  );
}
