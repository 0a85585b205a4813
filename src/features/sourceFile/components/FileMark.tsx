import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActionTag, ProgressBar, RoundButton, Tag, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {FileSource} from '@core/corpus';

import {formatFileSize} from '../logic/formatFileSize';
import {
  useFileStatus,
  useTransferActions,
  useTransferProgress,
} from '../logic/useSourceFile';

interface Props {
  source: FileSource;
}

function TransferProgress({source, label}: Props & {label: string}) {
  const {tw} = useTheme();
  const {t} = useTranslation('sourceFile');
  const progress = useTransferProgress(source.id);
  const {cancelTransfer} = useTransferActions(source.id);
  return (
    <View style={tw`w-full flex-row items-center`}>
      <View style={tw`flex-1 gap-1`}>
        <Text variant="caption" color="text-muted">
          {label} {Math.round(progress * 100)}%
        </Text>
        <ProgressBar progress={progress} label={label} />
      </View>
      <RoundButton
        icon={X}
        iconColor="text-muted"
        label={t('cancelTransfer')}
        style={tw`-my-2`}
        onPress={cancelTransfer}
      />
    </View>
  );
}

function StoppedUpload({source}: Props) {
  const {t} = useTranslation(['sourceFile', 'common']);
  const {retryUpload} = useTransferActions(source.id);
  const {transferError} = source;
  const isCancelled = transferError === 'cancelled';
  const cause =
    isCancelled || transferError === 'storageLimit' ? transferError : 'failed';
  return (
    <ActionTag
      tone={isCancelled ? 'neutral' : 'coral'}
      icon={CloudOff}
      label={t(`uploadStopped.${cause}`)}
      actionLabel={t(isCancelled ? 'upload' : 'common:retry')}
      onPress={retryUpload}
    />
  );
}

function StoppedDownload({source}: Props) {
  const {t} = useTranslation(['sourceFile', 'common']);
  const {downloadFile} = useTransferActions(source.id);
  const isDiskFull = source.transferError === 'diskFull';
  return (
    <ActionTag
      tone="coral"
      icon={CircleAlert}
      label={t(isDiskFull ? 'status.diskFull' : 'status.downloadFailed')}
      actionLabel={t('common:retry')}
      onPress={downloadFile}
    />
  );
}

/** The state of a Source's file, for a wrapping row of tags. */
export function FileMark({source}: Props) {
  const {t} = useTranslation('sourceFile');
  const status = useFileStatus(source);
  switch (status) {
    case 'uploading':
    case 'downloading':
      return <TransferProgress source={source} label={t(`status.${status}`)} />;
    case 'uploadStopped':
      return <StoppedUpload source={source} />;
    case 'downloadFailed':
      return <StoppedDownload source={source} />;
    case 'uploadWaiting':
      return <Tag icon={Smartphone} label={t('status.uploadWaiting')} />;
    case 'remote':
      return (
        <Tag
          icon={Cloud}
          label={t('status.remote', {size: formatFileSize(source.file.size)})}
        />
      );
    case 'missing':
      return (
        <Tag tone="coral" icon={CircleAlert} label={t('status.missing')} />
      );
    default:
      return <Tag tone="accent" icon={Check} label={t('status.cached')} />;
  }
}
